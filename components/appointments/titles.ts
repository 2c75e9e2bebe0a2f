export { appointmentTypeName } from '@/services/i18n/appointmentTypes';

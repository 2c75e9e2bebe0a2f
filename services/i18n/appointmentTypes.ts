import { t } from '.';
import { BUILT_IN_TYPES } from '@/types/appointments';
import type { AppointmentType } from '@/types/health';

export const appointmentTypeName = ({ id, name, builtIn }: AppointmentType): string =>
  builtIn ? t(`health.types.names.${BUILT_IN_TYPES.find((type) => type === id) ?? 'other'}`) : (name ?? '');

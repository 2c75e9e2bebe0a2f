import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { EmptyState } from './EmptyState';

export const Gone = (): ReactElement => <EmptyState icon={CircleAlert} title={t('common.errors.gone')} />;

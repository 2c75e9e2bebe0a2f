import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { EmptyState } from '../EmptyState';
import { RECORD_ICONS } from '../icons';

export const ActivityGone = (): ReactElement => (
  <EmptyState icon={RECORD_ICONS.partnered} title={t('common.errors.gone')} />
);

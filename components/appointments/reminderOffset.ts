import { MINUTES_PER_DAY } from '@/constants/time';
import { t } from '@/services/i18n';

export const reminderOffsetText = (minutes: number | null): string => {
  if (minutes === null) return t('health.reminder.none');
  if (minutes === 0) return t('health.reminder.atTime');
  if (minutes % MINUTES_PER_DAY === 0) return t('health.reminder.days', { count: minutes / MINUTES_PER_DAY });
  return minutes % 60 === 0
    ? t('health.reminder.hours', { count: minutes / 60 })
    : t('health.reminder.minutes', { count: minutes });
};

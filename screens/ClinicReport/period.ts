import { EARLIEST_DAY } from '@/constants/limits';
import { t } from '@/services/i18n';
import type { Day } from '@/types/time';

export const PERIODS = ['weeks', 'quarter', 'year', 'all', 'custom'] as const;
export type Period = (typeof PERIODS)[number];

const LENGTHS = { weeks: 28, quarter: 92, year: 366, all: Infinity };

export const firstDayOf = (period: Exclude<Period, 'custom'>, today: Day): Day =>
  Math.max(EARLIEST_DAY, today - LENGTHS[period] + 1);

export const periodErrors = (
  first: Day | null,
  last: Day | null,
  today: Day,
): { first?: string; last?: string } => {
  if (first === null) return { first: t('common.errors.incompleteDate') };
  if (first < EARLIEST_DAY) return { first: t('common.errors.tooEarly') };
  if (first > today) return { first: t('health.report.ahead') };
  if (last === null) return { last: t('common.errors.incompleteDate') };
  return last < first ? { last: t('health.report.reversed') } : {};
};

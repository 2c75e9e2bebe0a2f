import { DAY, MINUTE } from '@/constants/time';

/** SQL for an activity's date where it happened, so that later travel never moves it. */
export const ACTIVITY_DAY = `((at + utcOffset * ${MINUTE}) / ${DAY})`;

/** A condition for the activities from day `$first` to day `$last`. The bounds on `at` are for the index. */
export const ACTIVITY_IN_DAYS = `at >= ($first - 1) * ${DAY} AND at < ($last + 2) * ${DAY}
  AND ${ACTIVITY_DAY} BETWEEN $first AND $last`;

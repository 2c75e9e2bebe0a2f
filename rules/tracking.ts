/** D3: which days are due. */
import type { MedicationKind, TrackingPeriod } from '@/types/medication';
import type { Day, MinuteOfDay, Present } from '@/types/time';
import { dayOf, instantOf } from './time';

export const periodOn = (periods: TrackingPeriod[], day: Day): TrackingPeriod | undefined =>
  periods.find((period) => period.firstDay <= day && day <= (period.lastDay ?? Infinity));

/** Today if today's last dose time is still ahead, else tomorrow. */
export const firstDueDay = (times: MinuteOfDay[], { now, zone }: Present): Day => {
  const today = dayOf(now, zone);
  return instantOf(today, Math.max(...times), zone) > now ? today : today + 1;
};

const endingBy = (periods: TrackingPeriod[], lastDay: Day): TrackingPeriod[] =>
  periods
    .filter((period) => period.firstDay <= lastDay)
    .map((period) => ({ ...period, lastDay: Math.min(period.lastDay ?? lastDay, lastDay) }));

export const startTracking = (
  periods: TrackingPeriod[],
  medication: MedicationKind,
  firstDay: Day,
): TrackingPeriod[] => [
  ...endingBy(periods, firstDay - 1),
  { medication, firstDay, lastDay: null, presumedTaken: false },
];

/** Ends today if today's first dose time has passed, else yesterday. */
export const stopTracking = (
  periods: TrackingPeriod[],
  times: MinuteOfDay[],
  { now, zone }: Present,
): TrackingPeriod[] => {
  const today = dayOf(now, zone);
  return endingBy(periods, instantOf(today, Math.min(...times), zone) <= now ? today : today - 1);
};

/** Moves "Track from". Earlier days can be presumed taken up to yesterday; today always needs its own log. */
export const moveTrackingStart = (
  periods: TrackingPeriod[],
  start: Day,
  earlierDaysTaken: boolean,
  today: Day,
): TrackingPeriod[] => {
  const [first] = periods;
  if (!first) return periods;
  if (start >= first.firstDay) {
    return periods
      .filter((period) => (period.lastDay ?? Infinity) >= start)
      .map((period) => ({ ...period, firstDay: Math.max(period.firstDay, start) }));
  }
  const dueFrom = earlierDaysTaken ? Math.max(start, Math.min(today, first.firstDay)) : start;
  const added = [
    { ...first, firstDay: start, lastDay: dueFrom - 1, presumedTaken: true },
    { ...first, firstDay: dueFrom, lastDay: first.firstDay - 1, presumedTaken: false },
  ];
  return [...added.filter((period) => period.firstDay <= period.lastDay), ...periods];
};

/** D5 to D7: missed days and adherence. */
import { HOUR } from '@/constants/time';
import type { Regimen } from '@/types/medication';
import type { Adherence, DayState, FourWeeks } from '@/types/situation';
import type { Day, Present } from '@/types/time';
import { creditEnds, timesOn } from './daily';
import { lastWhere } from './lists';
import { dayOf, daysBetween } from './time';
import { periodOn } from './tracking';

export const OVERVIEW_DAYS = 28;

/** D7: offsets further apart than this many minutes mean travel, not a clock change. */
export const TRAVEL_OFFSET_MINUTES = 60;

const lostToTravel = ({ intakes }: Regimen, day: Day): boolean => {
  const before = lastWhere(intakes, (intake) => intake.day === day - 1);
  const after = intakes.find((intake) => intake.day === day + 1);
  return (
    before !== null &&
    after !== undefined &&
    after.takenAt - before.takenAt <= 36 * HOUR &&
    Math.abs(after.utcOffset - before.utcOffset) > TRAVEL_OFFSET_MINUTES
  );
};

/** `regimen.intakes` must hold the intakes of `day` and of the day on each side. */
export const dayState = (regimen: Regimen, day: Day, { now, zone }: Present): DayState => {
  const period = periodOn(regimen.periods, day);
  if (period?.presumedTaken) return 'taken';
  const slots = new Set(regimen.intakes.filter((intake) => intake.day === day).map((intake) => intake.slot));
  if (slots.size > 0) return slots.size < timesOn(regimen, day).length ? 'partial' : 'taken';
  if (!period || lostToTravel(regimen, day)) return 'not_due';
  const today = dayOf(now, zone);
  const open = day >= today || (day === today - 1 && now < creditEnds(regimen, day, zone));
  return open ? 'pending' : 'missed';
};

const tally = (states: DayState[]): Adherence => {
  const taken = states.filter((state) => state === 'taken' || state === 'partial').length;
  const missed = states.filter((state) => state === 'missed').length;
  return {
    taken,
    missed,
    percent: taken + missed === 0 ? null : Math.round((100 * taken) / (taken + missed)),
  };
};

/** D6: the 28 days that end on the latest settled day. */
export const fourWeeks = (whole: Regimen, present: Present): FourWeeks => {
  // An on-demand pill says nothing about adherence, unless its day was due.
  const intakes = whole.intakes.filter(({ role, day }) => role === 'daily' || periodOn(whole.periods, day));
  const regimen = { ...whole, intakes };
  const today = dayOf(present.now, present.zone);
  const last = [today, today - 1].find((day) => dayState(regimen, day, present) !== 'pending') ?? today - 2;
  const days = daysBetween(last - OVERVIEW_DAYS + 1, last).map((day) => ({
    day,
    state: dayState(regimen, day, present),
  }));
  return { ...tally(days.map(({ state }) => state)), days };
};

/**
 * Adherence over any span, from the days that have an intake. `regimen.intakes` need hold only
 * those around a change of offset, which D7 reads.
 */
export const adherenceBetween = (
  regimen: Regimen,
  takenDays: ReadonlySet<Day>,
  first: Day,
  last: Day,
  present: Present,
): Adherence & { missedDays: Day[] } => {
  const days = daysBetween(first, Math.min(last, dayOf(present.now, present.zone)));
  const states = days.map((day) => (takenDays.has(day) ? 'taken' : dayState(regimen, day, present)));
  return { ...tally(states), missedDays: days.filter((_, index) => states[index] === 'missed') };
};

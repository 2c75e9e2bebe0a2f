/** D1, D4 and D8: a daily medication's doses, and which of them an intake is for. */
import { HOUR, MINUTE, MINUTES_PER_DAY } from '@/constants/time';
import type { DoseRef, Intake, Regimen } from '@/types/medication';
import type { Dose } from '@/types/situation';
import type { Day, Instant, MinuteOfDay, Present, Zone } from '@/types/time';
import { lastWhere, lowestBy } from './lists';
import { dayOf, instantOf } from './time';
import { periodOn } from './tracking';

const MIN_MINUTES_BETWEEN_DOSES = 8 * 60;

/** Two dose times must be 8 h apart, across midnight too. */
export const timesAreSpaced = ([first, second]: MinuteOfDay[]): boolean => {
  if (first === undefined || second === undefined) return true;
  const gap = Math.abs(second - first);
  return Math.min(gap, MINUTES_PER_DAY - gap) >= MIN_MINUTES_BETWEEN_DOSES;
};

/** Days before the first schedule follow the first schedule. */
export const timesOn = ({ schedules }: Pick<Regimen, 'schedules'>, day: Day): MinuteOfDay[] =>
  (lastWhere(schedules, (schedule) => schedule.fromDay <= day) ?? schedules[0])?.times ?? [];

export const dosesOn = (regimen: Regimen, day: Day, zone: Zone): Dose[] =>
  timesOn(regimen, day).map((minute, slot) => ({ day, slot, at: instantOf(day, minute, zone) }));

export const sameDose = (a: DoseRef, b: DoseRef): boolean => a.day === b.day && a.slot === b.slot;

export const isDue = (regimen: Regimen, day: Day): boolean => periodOn(regimen.periods, day) !== undefined;

export const intakesFor = (regimen: Regimen, dose: DoseRef): Intake[] =>
  regimen.intakes.filter((intake) => sameDose(intake, dose));

/** D8: after a long flight west the same date comes round again, and so does its dose. */
export const isLogged = (regimen: Regimen, dose: Dose, { now, zone }: Present): boolean => {
  const intakes = intakesFor(regimen, dose);
  if (intakes.length === 0) return periodOn(regimen.periods, dose.day)?.presumedTaken ?? false;
  const offset = zone.offsetAt(now);
  const loggedFarEast = intakes.every((intake) => intake.utcOffset - offset > 12 * 60);
  const latest = regimen.intakes.at(-1)?.takenAt ?? -Infinity;
  return !(loggedFarEast && dose.at - latest >= 12 * HOUR);
};

export const isOwed = (regimen: Regimen, dose: Dose, present: Present): boolean =>
  isDue(regimen, dose.day) && !isLogged(regimen, dose, present);

/**
 * D1(a): until when an intake on the next day is still for this day's last dose. When the dose
 * times changed overnight that ends halfway to the next dose, or one pill would leave both open.
 */
export const creditEnds = (regimen: Regimen, day: Day, zone: Zone): Instant => {
  const times = timesOn(regimen, day);
  const nextTimes = timesOn(regimen, day + 1);
  const last = instantOf(day, Math.max(...times), zone);
  const grace = times.length > 1 ? 6 * HOUR : 12 * HOUR;
  if (nextTimes === times) return last + grace;
  const gap = (MINUTES_PER_DAY + Math.min(...nextTimes) - Math.max(...times)) * MINUTE;
  return last + Math.min(grace, gap / 2);
};

/** D1: the dose that an intake at `present.now` is for. */
export const pickDose = (regimen: Regimen, present: Present): Dose => {
  const { now, zone } = present;
  const today = dayOf(now, zone);
  const doses = dosesOn(regimen, today, zone);
  const nearest = lowestBy(doses, (dose) => Math.abs(dose.at - now));
  if (!nearest) throw new Error('A daily medication has no dose time');

  const before = dosesOn(regimen, today - 1, zone).at(-1);
  if (
    before &&
    now < creditEnds(regimen, before.day, zone) &&
    (isDue(regimen, before.day) || isLogged(regimen, before, present))
  ) {
    return before;
  }

  const [after] = dosesOn(regimen, today + 1, zone);
  const reach = doses.length === 1 && isLogged(regimen, nearest, present) ? 6 * HOUR : 2 * HOUR;
  return after && after.at - now <= reach ? after : nearest;
};

/** The unlogged due doses from `first` to the end of `lastDay`. */
export const owedDoses = (regimen: Regimen, first: DoseRef, lastDay: Day, present: Present): Dose[] => {
  const owed: Dose[] = [];
  for (let day = first.day; day <= lastDay; day++) {
    const doses = dosesOn(regimen, day, present.zone).slice(day === first.day ? first.slot : 0);
    owed.push(...doses.filter((dose) => isOwed(regimen, dose, present)));
  }
  return owed;
};

/** D4. */
export const nextDose = (regimen: Regimen, present: Present): Dose | null => {
  const picked = pickDose(regimen, present);
  // Tracking may start on a day that is still ahead.
  const starts =
    regimen.periods.find((period) => (period.lastDay ?? Infinity) >= picked.day)?.firstDay ?? picked.day;
  const first = starts > picked.day ? { day: starts, slot: 0 } : picked;
  return owedDoses(regimen, first, first.day + 3, present)[0] ?? null;
};

/** Sorts a month's records into days. An intake belongs to its dose's day, an activity to its date where it happened. */
import type { CalendarDay, MedicationMark, MonthRecords, TimelineEntry } from '@/types/calendar';
import type { Intake, Regimen } from '@/types/medication';
import type { DayState } from '@/types/situation';
import type { Day, Instant, Present, Zone } from '@/types/time';
import { dayState } from './adherence';
import { dosesOn, intakesFor, isLogged } from './daily';
import { dayAtOffset, dayOf, daysBetween } from './time';
import { periodOn } from './tracking';

/** A clock that stays on one offset, to read a record as it was where it was made. */
export const zoneAtOffset = (utcOffset: number): Zone => ({ name: '', offsetAt: () => utcOffset });

/** D2: its dose was logged already, and had not come due again by D8. */
const isExtra = (regimen: Regimen, intake: Intake): boolean => {
  if (intake.role !== 'daily' || intakesFor(regimen, intake)[0] === intake) return false;
  const zone = zoneAtOffset(intake.utcOffset);
  const dose = dosesOn(regimen, intake.day, zone)[intake.slot];
  const before = { ...regimen, intakes: regimen.intakes.slice(0, regimen.intakes.indexOf(intake)) };
  return !dose || isLogged(before, dose, { now: intake.takenAt, zone });
};

const timed = (key: string, at: Instant, zone: Zone): Pick<TimelineEntry, 'key' | 'at' | 'utcOffset'> => ({
  key,
  at,
  utcOffset: zone.offsetAt(at),
});

/** What a due day says about the doses that have no intake. */
const gapsOn = (regimen: Regimen, day: Day, state: DayState, { now, zone }: Present): TimelineEntry[] => {
  const period = periodOn(regimen.periods, day);
  if (!period) return [];
  const medication = regimen.kind;
  const doses = dosesOn(regimen, day, zone);
  const open = doses.filter((dose) => intakesFor(regimen, dose).length === 0);
  const [first] = open;
  if (first && (period.presumedTaken || state === 'not_due')) {
    const type = period.presumedTaken ? 'presumed' : 'travel';
    return open.length < doses.length ? [] : [{ ...timed(medication, first.at, zone), type, medication }];
  }
  if (state === 'taken') return [];
  return open
    .filter(({ at }) => at <= now)
    .map((dose) => ({
      ...timed(`${medication}-${dose.slot}`, dose.at, zone),
      type: 'unlogged',
      medication,
      dose,
      missed: state === 'missed',
    }));
};

const medicationDay = (regimen: Regimen, day: Day, present: Present): Omit<CalendarDay, 'day'> => {
  const state = dayState(regimen, day, present);
  const taken = regimen.intakes
    .filter((intake) => intake.day === day)
    .map((intake): TimelineEntry => {
      const { id, takenAt, utcOffset } = intake;
      return { key: id, at: takenAt, utcOffset, type: 'intake', intake, extra: isExtra(regimen, intake) };
    });
  const medications: MedicationMark[] =
    state === 'pending' || state === 'not_due'
      ? []
      : [{ medication: regimen.kind, state: state === 'taken' && taken.length === 0 ? 'presumed' : state }];
  return { medications, entries: [...taken, ...gapsOn(regimen, day, state, present)] };
};

const otherEntries = (month: MonthRecords, day: Day, zone: Zone): TimelineEntry[] => [
  ...month.refills
    .filter(({ addedAt }) => dayOf(addedAt, zone) === day)
    .map((refill) => ({ ...timed(refill.id, refill.addedAt, zone), type: 'refill' as const, refill })),
  ...month.encounters
    .filter(({ at, utcOffset }) => dayAtOffset(at, utcOffset) === day)
    .map((encounter) => {
      const { id, at, utcOffset } = encounter;
      return { key: id, at, utcOffset, type: 'activity' as const, encounter };
    }),
  ...month.appointments
    .filter(({ at }) => dayOf(at, zone) === day)
    .map((appointment) => ({
      ...timed(appointment.id, appointment.at, zone),
      type: 'appointment' as const,
      appointment,
    })),
];

export const calendarDays = (month: MonthRecords, present: Present): CalendarDay[] =>
  daysBetween(month.first, month.last).map((day) => {
    const parts = month.regimens.map((regimen) => medicationDay(regimen, day, present));
    const entries = [...parts.flatMap((part) => part.entries), ...otherEntries(month, day, present.zone)];
    return {
      day,
      medications: parts.flatMap((part) => part.medications),
      entries: entries.sort((a, b) => a.at - b.at),
    };
  });

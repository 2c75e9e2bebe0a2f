import { DAY, MINUTE } from '@/constants/time';
import type { Day, Instant, MinuteOfDay, Zone } from '@/types/time';

export const dayAtOffset = (at: Instant, utcOffset: number): Day =>
  Math.floor((at + utcOffset * MINUTE) / DAY);

export const dayOf = (at: Instant, zone: Zone): Day => dayAtOffset(at, zone.offsetAt(at));

export const minuteOf = (at: Instant, zone: Zone): MinuteOfDay =>
  Math.floor((at + zone.offsetAt(at) * MINUTE - dayOf(at, zone) * DAY) / MINUTE);

/** D9: a wall time that the day skips falls after the jump, and one that occurs twice is the first. */
export const instantOf = (day: Day, minute: MinuteOfDay, zone: Zone): Instant => {
  const wall = day * DAY + minute * MINUTE;
  const before = zone.offsetAt(wall - DAY);
  const after = zone.offsetAt(wall + DAY);
  const holds = (offset: number): boolean => zone.offsetAt(wall - offset * MINUTE) === offset;
  return wall - (before !== after && !holds(before) && holds(after) ? after : before) * MINUTE;
};

/** Every day from `first` to `last`, both included. */
export const daysBetween = (first: Day, last: Day): Day[] =>
  Array.from({ length: Math.max(0, last - first + 1) }, (_, index) => first + index);

/** 0 is Sunday. */
export const weekdayOf = (day: Day): number => (((day + 4) % 7) + 7) % 7;

export const startOfWeek = (day: Day, firstWeekday: number): Day =>
  day - ((weekdayOf(day) - firstWeekday + 7) % 7);

/** The first day of the month that lies `months` after the month of `day`. */
export const startOfMonth = (day: Day, months = 0): Day => {
  const date = new Date(day * DAY);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + months, 1) / DAY;
};

/** As YYYY-MM-DD. */
export const isoDate = (day: Day): string => new Date(day * DAY).toISOString().slice(0, 10);

export const dayFromIso = (date: string): Day => Date.parse(`${date}T00:00:00Z`) / DAY;

/** A zone by its IANA name, from the system's own zone data. */
export const namedZone = (name: string): Zone => {
  const format = new Intl.DateTimeFormat('en-US', {
    timeZone: name,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
  const lookUp = (at: Instant): number => {
    const [month = 1, date = 1, year = 0, hour = 0, minute = 0] = (format.format(at).match(/\d+/g) ?? []).map(
      Number,
    );
    // Some engines write midnight as 24.
    return Date.UTC(year, month - 1, date, hour % 24, minute) / MINUTE - Math.floor(at / MINUTE);
  };
  // Intl is slow, and a week that begins and ends on one offset has no other.
  const WEEK = 7 * DAY;
  const atWeekStart = new Map<number, number>();
  const weekOffset = (week: number): number => {
    const offset = atWeekStart.get(week) ?? lookUp(week * WEEK);
    atWeekStart.set(week, offset);
    return offset;
  };
  return {
    name,
    offsetAt: (at) => {
      const week = Math.floor(at / WEEK);
      return weekOffset(week) === weekOffset(week + 1) ? weekOffset(week) : lookUp(at);
    },
  };
};

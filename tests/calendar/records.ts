import { MINUTE } from '@/constants/time';
import { loadMonth } from '@/db/calendar';
import { appointments } from '@/db/tables';
import { calendarDays } from '@/rules/calendar';
import { dayFromIso } from '@/rules/time';
import { readDatabase } from '@/services/database';
import { saveActivity } from '@/store/activities';
import { commit } from '@/store/commit';
import { saveIntake } from '@/store/intakes';
import { readClock } from '../support/clock';

export const take = (medication, at, more = {}) =>
  saveIntake({ medication, takenAt: Date.parse(at), pills: 1, ...more });

export const logSoloAt = (at) => saveActivity({ at: Date.parse(at), solo: true, participants: [] });

export const book = (at, status = 'planned') =>
  commit((db) =>
    appointments.put(db, [{ id: `${at} ${status}`, typeId: 'sti_screening', at: Date.parse(at), status }]),
  );

/** A row for `intakes.put`, taken at `minute` of its day on a clock at `utcOffset`. */
export const intakeRow = (medication, day, minute, utcOffset, more = {}) => ({
  id: `${medication} ${day} ${minute}`,
  medication,
  takenAt: (day * 1440 + minute - utcOffset) * MINUTE,
  utcOffset,
  day,
  slot: 0,
  pills: 1,
  pillsSubtracted: 0,
  source: 'app',
  role: 'daily',
  ...more,
});

export const monthOf = async (date) => {
  const present = readClock();
  return calendarDays(await readDatabase((db) => loadMonth(db, dayFromIso(date), present.zone)), present);
};

export const dayOn = async (date) => (await monthOf(date)).find(({ day }) => day === dayFromIso(date));

import { instantOf, startOfMonth } from '@/rules/time';
import type { MonthRecords } from '@/types/calendar';
import { MEDICATION_KINDS } from '@/types/medication';
import type { Day, Zone } from '@/types/time';
import { ACTIVITY_IN_DAYS } from './activityDays';
import { encountersJson } from './encounters';
import { type Regimens, regimensJson } from './regimens';
import { type Db, jsonArray, jsonBoolean, jsonObject, selectJson } from './sql';
import { refills } from './tables';

const APPOINTMENT = jsonObject({
  id: 'a.id',
  at: 'a.at',
  status: 'a.status',
  type: jsonObject({ id: 'a.typeId', name: 'a.typeName', builtIn: jsonBoolean('a.builtIn') }),
  office: 'a.office',
});

const MONTH = jsonObject({
  // D7 reads the day on each side.
  regimens: regimensJson('day BETWEEN $first - 1 AND $last + 1'),
  refills: refills.list('WHERE addedAt >= $from AND addedAt < $to'),
  encounters: encountersJson(`WHERE ${ACTIVITY_IN_DAYS}`),
  appointments: jsonArray(
    APPOINTMENT,
    `SELECT visit.id, at, status, typeId, type.name AS typeName, builtIn, office.name AS office
     FROM appointments visit JOIN appointmentTypes type ON type.id = typeId
     LEFT JOIN offices office ON office.id = officeId
     WHERE at >= $from AND at < $to`,
    'a',
  ),
});

type Rows = Omit<MonthRecords, 'first' | 'last' | 'regimens'> & { regimens: Regimens };

/** The month that `day` is in, in one query. */
export const loadMonth = async (db: Db, day: Day, zone: Zone): Promise<MonthRecords> => {
  const first = startOfMonth(day);
  const last = startOfMonth(day, 1) - 1;
  const rows = await selectJson<Rows>(db, MONTH, {
    $first: first,
    $last: last,
    $from: instantOf(first, 0, zone),
    $to: instantOf(last + 1, 0, zone),
  });
  return { ...rows, first, last, regimens: MEDICATION_KINDS.flatMap((kind) => rows.regimens[kind] ?? []) };
};

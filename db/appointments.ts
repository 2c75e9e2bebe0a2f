import type { AppointmentRecord, AppointmentSide, DatedReading, PlacedOffice } from '@/types/appointments';
import type { AppointmentType, LabKind } from '@/types/health';
import type { Instant } from '@/types/time';
import { type Db, jsonArray, jsonObject, type Params, selectJson } from './sql';
import { appointments, appointmentTypes, labValues, offices, places, testResults } from './tables';

const OFFICE = jsonObject({
  ...offices.fields('o'),
  place: `json((SELECT ${jsonObject(places.fields('p'))} FROM places p WHERE p.id = o.placeId))`,
});

const RECORD = jsonObject({
  ...appointments.fields('a'),
  type: `json((SELECT ${jsonObject(appointmentTypes.fields('k'))} FROM appointmentTypes k WHERE k.id = a.typeId))`,
  office: `json((SELECT ${OFFICE} FROM offices o WHERE o.id = a.officeId))`,
  results: testResults.list('WHERE appointmentId = a.id ORDER BY rowid'),
  labs: labValues.list('WHERE appointmentId = a.id ORDER BY kind'),
});

const selectRecords = (db: Db, clause: string, params: Params): Promise<AppointmentRecord[]> =>
  selectJson(db, jsonArray(RECORD, `SELECT * FROM appointments ${clause}`, 'a'), params);

export const readAppointment = async (db: Db, id: string): Promise<AppointmentRecord | null> =>
  (await selectRecords(db, 'WHERE id = ?', [id]))[0] ?? null;

const SIDES: Record<AppointmentSide, string> = {
  upcoming: "WHERE at >= $today AND status <> 'done' ORDER BY at",
  past: "WHERE at < $today OR status = 'done' ORDER BY at DESC",
};

/** Nearest first. One of today's stays upcoming until it is done. */
export const listAppointments = (
  db: Db,
  side: AppointmentSide,
  startOfToday: Instant,
  limit: number,
): Promise<AppointmentRecord[]> =>
  selectRecords(db, `${SIDES[side]} LIMIT $limit`, { $today: startOfToday, $limit: limit });

export const listAppointmentTypes = (db: Db): Promise<AppointmentType[]> =>
  appointmentTypes.all(db, 'ORDER BY builtIn DESC, name COLLATE NOCASE, rowid');

export const listOffices = (db: Db): Promise<PlacedOffice[]> =>
  selectJson(db, jsonArray(OFFICE, 'SELECT * FROM offices ORDER BY name COLLATE NOCASE', 'o'));

export const readOffice = (db: Db, id: string): Promise<PlacedOffice | null> =>
  selectJson(db, `(SELECT ${OFFICE} FROM offices o WHERE id = ?)`, [id]);

export type LabSeries = { kind: LabKind; readings: DatedReading[] };

const LABS_TAKEN =
  "appointments a CROSS JOIN labValues l ON l.appointmentId = a.id WHERE a.status <> 'cancelled'";
const { kind, value, below, appointmentId } = labValues.fields('v');
const SHOWN_KIND = `coalesce($kind,
  (SELECT kind FROM ${LABS_TAKEN} AND kind = 'viral_load' LIMIT 1),
  (SELECT kind FROM ${LABS_TAKEN} LIMIT 1), 'viral_load')`;

/** The latest `limit` values, oldest first. Without `wanted`, it is the viral load, or else a kind that has values. */
export const loadLabSeries = (db: Db, wanted: LabKind | null, limit?: number): Promise<LabSeries> =>
  selectJson(
    db,
    jsonObject({
      kind: SHOWN_KIND,
      readings: jsonArray(
        jsonObject({ kind, value, below, appointmentId, at: 'v.at' }),
        `SELECT * FROM (
           SELECT l.*, a.at FROM ${LABS_TAKEN} AND l.kind = ${SHOWN_KIND} ORDER BY a.at DESC LIMIT $limit
         ) ORDER BY at`,
        'v',
      ),
    }),
    { $kind: wanted, $limit: limit ?? -1 },
  );

import type { Db } from './sql';
import type { Table } from './table';
import * as tables from './tables';

const { profileTable, reminderMarks } = tables;

/** What an export holds besides the profile, parents before their children. */
const EXPORTED = {
  medications: tables.medications,
  schedules: tables.schedules,
  trackingPeriods: tables.trackingPeriods,
  prepPhases: tables.prepPhases,
  intakes: tables.intakes,
  refills: tables.refills,
  presses: tables.presses,
  places: tables.places,
  partners: tables.partners,
  partnerPhotos: tables.partnerPhotos,
  activities: tables.activities,
  activityPartners: tables.activityPartners,
  kinkTags: tables.kinkTags,
  dismissals: tables.dismissals,
  appointmentTypes: tables.appointmentTypes,
  offices: tables.offices,
  appointments: tables.appointments,
  testResults: tables.testResults,
  labValues: tables.labValues,
};

type RowOf<T> = T extends Table<infer Row> ? Row : never;
export type AllRows = { profile: RowOf<typeof profileTable> } & {
  [Name in keyof typeof EXPORTED]: RowOf<(typeof EXPORTED)[Name]>[];
};

const ENTRIES = Object.entries(EXPORTED) as unknown as [keyof typeof EXPORTED, Table<object>][];
const ROWS_PER_STATEMENT = 2000;

type OnProgress = (fraction: number) => void;

export const readAllRows = async (db: Db, onProgress: OnProgress): Promise<AllRows> => {
  const rows: Record<string, unknown> = { profile: await profileTable.first(db) };
  for (const [index, [name, table]] of ENTRIES.entries()) {
    rows[name] = await table.all(db, 'ORDER BY rowid');
    onProgress((index + 1) / ENTRIES.length);
  }
  return rows as AllRows;
};

export type RecordCounts = Record<'intakes' | 'activities' | 'partners' | 'appointments', number>;

const countRows = async (db: Db, table: string): Promise<number> =>
  (await db.getFirstAsync<{ count: number }>(`SELECT count(*) AS count FROM ${table}`))?.count ?? 0;

export const countRecords = async (db: Db): Promise<RecordCounts> => ({
  intakes: await countRows(db, 'intakes'),
  activities: await countRows(db, 'activities'),
  partners: await countRows(db, 'partners'),
  appointments: await countRows(db, 'appointments'),
});

/** Rows that the database's own constraints refuse, or that repeat a key. */
export class InconsistentRowsError extends Error {}

/** Replaces everything. Call it inside a transaction. */
export const replaceAllRows = async (db: Db, rows: AllRows, onProgress: OnProgress): Promise<void> => {
  await reminderMarks.remove(db);
  for (const [, table] of [...ENTRIES].reverse()) await table.remove(db);
  await profileTable.update(db, rows.profile, '');

  // A bad row is found by counting, since in a browser a failed statement does not say why it failed.
  await db.execAsync('PRAGMA defer_foreign_keys = ON');
  const total = ENTRIES.reduce((sum, [name]) => sum + rows[name].length, 0);
  let done = 0;
  for (const [name, table] of ENTRIES) {
    for (let start = 0; start < rows[name].length; start += ROWS_PER_STATEMENT) {
      const batch = rows[name].slice(start, start + ROWS_PER_STATEMENT);
      await table.put(db, batch, 'IGNORE');
      done += batch.length;
      onProgress(done / total);
    }
    if ((await countRows(db, table.name)) !== rows[name].length) throw new InconsistentRowsError();
  }
  if ((await countRows(db, 'pragma_foreign_key_check')) > 0) throw new InconsistentRowsError();
};

export const photoPathsIn = ({
  profile,
  partnerPhotos,
}: Pick<AllRows, 'profile' | 'partnerPhotos'>): string[] => [
  ...new Set([...(profile.photoPath ? [profile.photoPath] : []), ...partnerPhotos.map(({ path }) => path)]),
];

import type { Connection } from '../sql';
import { DIARY } from './001/diary';
import { DOSES } from './001/doses';
import { HEALTH } from './001/health';

/** Migration n takes the database from version n - 1 to n. A released migration never changes. */
const MIGRATIONS = [DOSES + DIARY + HEALTH];

export const SCHEMA_VERSION = MIGRATIONS.length;

export class NewerDatabaseError extends Error {}

export const migrate = async (db: Connection): Promise<void> => {
  const version =
    (await db.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > SCHEMA_VERSION) throw new NewerDatabaseError();
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index >= version)
      await db.withTransactionAsync(() => db.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
};

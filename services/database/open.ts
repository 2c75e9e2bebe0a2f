import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '@/db/sql';
import { DatabaseProblem } from './problem';
import { DATABASE_FILES, DATABASE_NAME, PRAGMAS } from './settings';
import { createKey, deleteFile, deleteKey, fileExists, readKey } from './vault';

/** A new key is stored before the file is made, so a file without a key is never this app's own doing. */
const obtainKey = async (): Promise<string> => {
  const key = await readKey();
  if (key !== null) return key;
  if (fileExists(DATABASE_NAME)) throw new DatabaseProblem('missingKey');
  return createKey();
};

/** Opens the file and runs `prepare` on it. If that fails, the file is closed again. */
export const openConnection = async (prepare: (db: Connection) => Promise<void>): Promise<Connection> => {
  const key = await obtainKey();
  const db = await openDatabaseAsync(DATABASE_NAME);
  try {
    // In this form SQLCipher takes the bytes as they are, with no slow derivation at each launch.
    await db.execAsync(`PRAGMA key = "x'${key}'"`);
    // Plain SQLite ignores the key and would store everything readable.
    if (!(await db.getFirstAsync('PRAGMA cipher_version'))) throw new DatabaseProblem('unsupported');
    await db.execAsync(
      `PRAGMA journal_mode = WAL; PRAGMA journal_size_limit = 0; PRAGMA busy_timeout = 5000; ${PRAGMAS}`,
    );
    await prepare(db);
    return db;
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
};

/** The key goes last, so an interruption never leaves a file without one. */
export const deleteStorage = async (): Promise<void> => {
  DATABASE_FILES.filter(fileExists).forEach(deleteFile);
  await deleteKey();
};

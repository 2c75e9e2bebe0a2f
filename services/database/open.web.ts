/** A browser keeps the database unencrypted in the origin's private file system, which one tab can hold at a time. */
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '@/db/sql';
import { keepStorage } from './persistence';
import { DatabaseProblem } from './problem';
import { DATABASE_FILES, DATABASE_NAME, PRAGMAS } from './settings';

/** After a reload the old page holds on for a moment, so a tab waits two seconds before it calls itself the second. */
const CLAIM_TRIES = 80;
const CLAIM_PAUSE = 25;
const RELOADS = 'databaseReloads';
const MAX_RELOADS = 5;
const RELOAD_PAUSE = 500;
const FILES_HELD = /NoModificationAllowedError|Invalid VFS state/;

const pause = (ms: number): Promise<void> => new Promise((resolve) => setTimeout(resolve, ms));
const forever = (): Promise<never> => new Promise(() => undefined);

/** The lock is held until the page goes. */
const tryClaim = (): Promise<boolean> =>
  new Promise((resolve, reject) => {
    navigator.locks
      .request(DATABASE_NAME, { ifAvailable: true }, (lock) => {
        resolve(lock !== null);
        return lock && forever();
      })
      .catch(reject);
  });

const claimTab = async (): Promise<void> => {
  if (!navigator.locks || !navigator.storage?.getDirectory) throw new DatabaseProblem('unsupported');
  for (let tries = 0; tries < CLAIM_TRIES; tries++) {
    if (await tryClaim()) return;
    await pause(CLAIM_PAUSE);
  }
  throw new DatabaseProblem('otherTab');
};

/** A refusal lasts until a reload, because by then the other tab may have changed the settings that this one read. */
let claim: Promise<void> | undefined;

/**
 * The old page's worker can hold the files a little longer than that page held the lock. expo-sqlite's
 * worker tries them only once, so the next try needs a new page.
 */
const reloadIfHeld = async (error: unknown): Promise<never> => {
  if (/SecurityError/.test(String(error))) throw new DatabaseProblem('unsupported');
  const reloads = Number(sessionStorage.getItem(RELOADS));
  if (!FILES_HELD.test(String(error)) || reloads >= MAX_RELOADS) throw error;
  sessionStorage.setItem(RELOADS, String(reloads + 1));
  await pause(RELOAD_PAUSE);
  location.reload();
  return forever();
};

/** Opens the file and runs `prepare` on it. If that fails, the file is closed again. */
export const openConnection = async (prepare: (db: Connection) => Promise<void>): Promise<Connection> => {
  await (claim ??= claimTab());
  const db = await openDatabaseAsync(DATABASE_NAME).catch(reloadIfHeld);
  try {
    // Only `execAsync` passes on SQLite's reason here, so it is the first to read the file.
    await db.execAsync(`${PRAGMAS}; SELECT count(*) FROM sqlite_master`);
    await prepare(db);
  } catch (error) {
    await db.closeAsync();
    throw error;
  }
  sessionStorage.removeItem(RELOADS);
  void keepStorage();
  return db;
};

export const deleteStorage = async (): Promise<void> => {
  await (claim ??= claimTab());
  for (const name of DATABASE_FILES) await deleteDatabaseAsync(name).catch(reloadIfHeld);
};

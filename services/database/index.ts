/** The one connection. All access is queued, because a transaction absorbs any query that overlaps it. */
import AsyncStorage from '@react-native-async-storage/async-storage';
import { migrate } from '@/db/migrations';
import type { Connection, Db } from '@/db/sql';
import { createQueue } from '../queue';
import { deleteStorage, openConnection } from './open';
import { DatabaseProblem } from './problem';

const ERASING = 'erasing';

const enqueue = createQueue();
let connection: Connection | null = null;

const connect = async (): Promise<Connection> => {
  if (connection) return connection;
  // Unreadable settings must not keep anyone from their doses.
  if (await AsyncStorage.getItem(ERASING).catch(() => null)) throw new DatabaseProblem('erasing');
  connection = await openConnection(migrate);
  return connection;
};

const disconnect = async (): Promise<void> => {
  const open = connection;
  connection = null;
  await open?.closeAsync();
};

/** A task must use the `db` it is given: calling back into this module would wait for itself. */
export const readDatabase = <T>(task: (db: Db) => Promise<T>): Promise<T> =>
  enqueue(async () => task(await connect()));

/** Runs the task in one transaction. Only `store/commit` calls this. */
export const writeDatabase = <T>(task: (db: Db) => Promise<T>): Promise<T> =>
  enqueue(async () => {
    const db = await connect();
    let result: T | undefined;
    await db.withTransactionAsync(async () => {
      result = await task(db);
    });
    return result as T;
  });

/** Reads the whole file, for a failure that came without SQLite's reason, as a query's does in a browser. */
export const findsDamage = (): Promise<boolean> =>
  readDatabase((db) => db.getFirstAsync<{ quick_check: string }>('PRAGMA quick_check(1)')).then(
    (row) => row?.quick_check !== 'ok',
    () => false,
  );

/** The next read or write opens it again. */
export const closeDatabase = (): Promise<void> => enqueue(disconnect);

/**
 * The point of no return in deleting everything. Tasks queued before it finish. Later ones are
 * refused, also after a restart, until `unsealDatabase`.
 */
export const sealDatabase = (): Promise<void> =>
  enqueue(async () => {
    await disconnect();
    await AsyncStorage.setItem(ERASING, 'yes');
  });

/** Deletes the sealed database with its side files and its key. */
export const destroyDatabase = (): Promise<void> => enqueue(deleteStorage);

/** The seal is one of the stored settings, and the last trace, so all of them go with it. */
export const unsealDatabase = (): Promise<void> => enqueue(() => AsyncStorage.clear());

/** The one connection. All access is queued, because a transaction absorbs any query that overlaps it. */
import { migrate } from '@/db/migrations';
import type { Connection, Db } from '@/db/sql';
import { createQueue } from '../queue';
import { openConnection } from './open';

const enqueue = createQueue();
let connection: Connection | null = null;

const connect = async (): Promise<Connection> => {
  if (connection) return connection;
  const opened = await openConnection();
  try {
    await migrate(opened);
  } catch (error) {
    await opened.closeAsync();
    throw error;
  }
  connection = opened;
  return opened;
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

/** The next read or write opens it again. */
export const closeDatabase = (): Promise<void> =>
  enqueue(async () => {
    const open = connection;
    connection = null;
    await open?.closeAsync();
  });

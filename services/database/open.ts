import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '@/db/sql';

export const openConnection = async (): Promise<Connection> => {
  const db = await openDatabaseAsync('tend.db');
  await db.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON; PRAGMA busy_timeout = 5000');
  return db;
};

import { openDatabaseAsync } from 'expo-sqlite';
import type { Connection } from '@/db/sql';

export const openConnection = async (): Promise<Connection> => {
  const db = await openDatabaseAsync('tend.db');
  await db.execAsync('PRAGMA foreign_keys = ON');
  return db;
};

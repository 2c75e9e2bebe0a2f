import type { SQLiteDatabase } from 'expo-sqlite';

export type Db = Pick<SQLiteDatabase, 'execAsync' | 'runAsync' | 'getFirstAsync' | 'getAllAsync'>;
export type Connection = Db & Pick<SQLiteDatabase, 'withTransactionAsync' | 'closeAsync'>;

export type SqlValue = string | number | null;
/** Positional for `?`, or named for `$name`. Users' text always goes here, never into the SQL. */
export type Params = SqlValue[] | Record<`$${string}`, SqlValue>;

/**
 * Reads one SQL expression that yields JSON. Rows cross from SQLite to JavaScript far faster as
 * one string than one by one, and several lists fit in one round trip.
 */
export const selectJson = async <T>(db: Db, expression: string, params: Params = []): Promise<T> => {
  const row = await db.getFirstAsync<{ json: string | null }>(`SELECT ${expression} AS json`, params);
  return JSON.parse(row?.json ?? 'null') as T;
};

export const jsonBoolean = (expression: string): string =>
  `json(CASE ${expression} WHEN 1 THEN 'true' WHEN 0 THEN 'false' ELSE 'null' END)`;

/** A JSON object from SQL expressions. */
export const jsonObject = (fields: Record<string, string>): string =>
  `json_object(${Object.entries(fields)
    .map(([name, expression]) => `'${name}', ${expression}`)
    .join(', ')})`;

/** A JSON array with `item` for each row of `query`, in its order. `item` reads the row as `alias`. */
export const jsonArray = (item: string, query: string, alias: string): string =>
  `json((SELECT json_group_array(${item}) FROM (${query}) AS ${alias}))`;

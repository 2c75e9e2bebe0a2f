import { type Db, jsonArray, jsonBoolean, jsonObject, type Params, selectJson } from './sql';

/** How a field is stored: as it is, as 0 or 1, or as JSON text. */
type Storage = 'plain' | 'boolean' | 'json';

/** Typed access to one table. A `clause` is the SQL after the table's name. */
export type Table<Row> = {
  name: string;
  /** SQL for each field of the row called `alias`, for `jsonObject`. */
  fields: (alias: string) => Record<keyof Row, string>;
  /** SQL for a JSON array of the matching rows. */
  list: (clause?: string) => string;
  all: (db: Db, clause?: string, params?: Params) => Promise<Row[]>;
  first: (db: Db, clause?: string, params?: Params) => Promise<Row | null>;
  /** Inserts the rows in one statement; with `key`, a row that has the same key is updated. */
  put: (db: Db, rows: Row[], invalid?: 'ABORT' | 'IGNORE') => Promise<void>;
  update: (db: Db, changes: Partial<Row>, clause: string, params?: (string | number)[]) => Promise<void>;
  remove: (db: Db, clause?: string, params?: Params) => Promise<void>;
};

export const defineTable = <Row extends object>(
  name: string,
  storage: Record<keyof Row & string, Storage>,
  key?: string,
): Table<Row> => {
  const columns = Object.keys(storage) as (keyof Row & string)[];
  const fields = (alias: string): Record<keyof Row, string> => {
    const read = (column: keyof Row & string): string => {
      const value = `${alias}.${column}`;
      return { plain: value, boolean: jsonBoolean(value), json: `json(${value})` }[storage[column]];
    };
    return Object.fromEntries(columns.map((column) => [column, read(column)])) as Record<keyof Row, string>;
  };
  const list = (clause = ''): string =>
    jsonArray(jsonObject(fields('r')), `SELECT * FROM ${name} ${clause}`, 'r');
  const all = (db: Db, clause = '', params: Params = []): Promise<Row[]> =>
    selectJson(db, list(clause), params);
  const upsert = key
    ? `ON CONFLICT (${key}) DO UPDATE SET ${columns.map((c) => `${c} = excluded.${c}`).join(', ')}`
    : '';

  return {
    name,
    fields,
    list,
    all,
    first: async (db, clause = '', params = []) => (await all(db, `${clause} LIMIT 1`, params))[0] ?? null,
    put: async (db, rows, invalid = 'ABORT') => {
      if (rows.length === 0) return;
      const values = columns.map((_, index) => `value ->> ${index}`).join(', ');
      await db.runAsync(
        `INSERT OR ${invalid} INTO ${name} (${columns.join(', ')}) SELECT ${values} FROM json_each(?) WHERE true ${upsert}`,
        [JSON.stringify(rows.map((row) => columns.map((column) => row[column])))],
      );
    },
    update: async (db, changes, clause, params = []) => {
      const changed = columns.filter((column) => changes[column] !== undefined);
      if (changed.length === 0) return;
      await db.runAsync(
        `UPDATE ${name} SET ${changed.map((c, index) => `${c} = ?1 ->> ${index}`).join(', ')} ${clause}`,
        [JSON.stringify(changed.map((column) => changes[column])), ...params],
      );
    },
    remove: async (db, clause = '', params = []) => {
      await db.runAsync(`DELETE FROM ${name} ${clause}`, params);
    },
  };
};

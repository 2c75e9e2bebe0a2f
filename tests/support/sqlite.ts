// Real SQLite (sql.js) behind the part of the expo-sqlite API that the app uses.
const initSqlJs = require('sql.js');

const engine = initSqlJs();

export const sqlite = {
  /** Each database by name. It outlives closing, as a file does. */
  files: new Map(),
  /** Called before each statement. Throw from it to inject a fault. */
  beforeStatement: null,
  reset() {
    this.files.forEach((file) => file.close());
    this.files.clear();
    this.beforeStatement = null;
  },
};

export const openDatabaseAsync = async (name) => {
  const SQL = await engine;
  if (!sqlite.files.has(name)) sqlite.files.set(name, new SQL.Database());
  const file = sqlite.files.get(name);

  const execAsync = async (sql) => {
    sqlite.beforeStatement?.(sql);
    file.exec(sql);
  };
  const getAllAsync = async (sql, params = []) => {
    sqlite.beforeStatement?.(sql);
    const statement = file.prepare(sql);
    try {
      statement.bind(params);
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
  return {
    execAsync,
    getAllAsync,
    getFirstAsync: async (sql, params) => (await getAllAsync(sql, params))[0] ?? null,
    runAsync: async (sql, params) => {
      await getAllAsync(sql, params);
      return { changes: file.getRowsModified() };
    },
    withTransactionAsync: async (task) => {
      try {
        await execAsync('BEGIN');
        await task();
        await execAsync('COMMIT');
      } catch (error) {
        file.exec('ROLLBACK');
        throw error;
      }
    },
    closeAsync: async () => {},
  };
};

export const deleteDatabaseAsync = async (name) => {
  sqlite.files.get(name)?.close();
  sqlite.files.delete(name);
};

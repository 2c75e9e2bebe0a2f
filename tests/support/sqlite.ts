// Real SQLite (sql.js) behind the part of the expo-sqlite API that the app uses. It checks keys and encrypts nothing.
const initSqlJs = require('sql.js');

const engine = initSqlJs();

export const sqlite = {
  /** Each database by name. It outlives closing, as a file does. */
  files: new Map(),
  /** Called before each statement. Throw from it to inject a fault. */
  beforeStatement: null,
  /** What the keystore holds. */
  key: null,
  /** The key that each file was made with. As in SQLCipher, no other key reads it. */
  fileKeys: new WeakMap(),
  /** False plays a build without SQLCipher. */
  hasCipher: true,
  reset() {
    this.files.forEach((file) => file.close());
    this.files.clear();
    Object.assign(this, { beforeStatement: null, key: null, hasCipher: true });
  },
};

export const openDatabaseAsync = async (name) => {
  const SQL = await engine;
  if (!sqlite.files.has(name)) sqlite.files.set(name, new SQL.Database());
  const file = sqlite.files.get(name);

  let key = null;

  const admit = (sql) => {
    sqlite.beforeStatement?.(sql);
    key = /^PRAGMA key = "x'([0-9a-f]{64})'"$/.exec(sql)?.[1] ?? key;
    if (/^PRAGMA (key|cipher_version)/.test(sql)) return;
    if (!sqlite.fileKeys.has(file)) sqlite.fileKeys.set(file, key);
    if (sqlite.fileKeys.get(file) !== key) throw new Error('file is not a database');
  };
  const execAsync = async (sql) => {
    admit(sql);
    file.exec(sql);
  };
  const getAllAsync = async (sql, params = []) => {
    admit(sql);
    if (sql === 'PRAGMA cipher_version' && sqlite.hasCipher) return [{ cipher_version: '4' }];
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

/** Stands in for services/database/vault. */
export const vault = {
  fileExists: (name) => sqlite.files.has(name),
  deleteFile: (name) => {
    sqlite.files.get(name).close();
    sqlite.files.delete(name);
  },
  readKey: async () => sqlite.key,
  createKey: async () => (sqlite.key = require('node:crypto').randomBytes(32).toString('hex')),
  deleteKey: async () => {
    sqlite.key = null;
  },
};

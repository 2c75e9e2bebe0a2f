export const DATABASE_NAME = 'tend.db';

/** The database and the side files that SQLite may keep beside it. */
export const DATABASE_FILES = ['', '-wal', '-shm', '-journal'].map((suffix) => DATABASE_NAME + suffix);

/** `secure_delete` overwrites a deleted row, which would otherwise stay in the file's free pages. */
export const PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON';

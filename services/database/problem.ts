import { NewerDatabaseError } from '@/db/migrations';

export type Problem = 'missingKey' | 'damaged' | 'newer' | 'otherTab' | 'unsupported' | 'erasing' | 'unknown';

export class DatabaseProblem extends Error {
  constructor(readonly problem: Problem) {
    super(problem);
  }
}

/** SQLite's texts for SQLITE_NOTADB, which a wrong key also gives, and SQLITE_CORRUPT. expo-sqlite passes on no code. */
const DAMAGE = /file is not a database|disk image is malformed|malformed database schema/;

/** Why the database could not be read. */
export const problemOf = (error: unknown): Problem => {
  if (error instanceof DatabaseProblem) return error.problem;
  if (error instanceof NewerDatabaseError) return 'newer';
  return DAMAGE.test(String(error)) ? 'damaged' : 'unknown';
};

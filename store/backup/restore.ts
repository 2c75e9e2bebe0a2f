import { countRecords, InconsistentRowsError, type RecordCounts, replaceAllRows } from '@/db/backup';
import { unusedPhotoPaths } from '@/db/photos';
import { type Archive, openArchive } from '@/services/backup/archive';
import { decrypt, isEncrypted } from '@/services/backup/cipher';
import { BackupProblem } from '@/services/backup/problem';
import { readDatabase } from '@/services/database';
import { listPhotos, writePhoto } from '@/services/photos/files';
import { commit } from '../commit';
import { withPhotoFiles } from '../photos';
import { setPreferences } from '../preferences';
import { type OnProgress, stage } from './progress';

export type CheckedBackup = { archive: Archive; here: RecordCounts; inFile: RecordCounts };

/** Ends the trial run's transaction, so that it is rolled back. */
class TrialOver extends Error {
  constructor(readonly counts: RecordCounts) {
    super();
  }
}

/** Reads and checks the whole file, and tries its rows against the database's constraints. It changes nothing. */
export const checkBackup = async (
  file: Uint8Array,
  secret: string,
  onProgress: OnProgress,
): Promise<CheckedBackup> => {
  const archive = await openArchive(
    isEncrypted(file) ? await decrypt(file, secret, stage(onProgress, 0, 0.3)) : file,
  );
  await archive.eachPhoto(async () => undefined, stage(onProgress, 0.3, 0.5));
  const here = await readDatabase(countRecords);
  const outcome = await commit(async (db) => {
    await replaceAllRows(db, archive.data.records, stage(onProgress, 0.5, 1));
    throw new TrialOver(await countRecords(db));
  }).catch((error: unknown) => error);
  if (outcome instanceof TrialOver) return { archive, here, inFile: outcome.counts };
  throw outcome instanceof InconsistentRowsError ? new BackupProblem('damaged') : outcome;
};

/**
 * All or nothing: the new photos go in beside the old ones, one transaction replaces the rows,
 * and only then are the photos that nothing names removed.
 */
export const restoreBackup = ({ data, eachPhoto }: Archive, onProgress: OnProgress): Promise<void> =>
  withPhotoFiles([], async () => {
    // A name is one photo for good, so a file in use is never written over.
    const present = await listPhotos();
    const inUse = new Set(present);
    for (const path of await readDatabase((db) => unusedPhotoPaths(db, present))) inUse.delete(path);
    await eachPhoto(
      async (path, bytes) => (inUse.has(path) ? undefined : writePhoto(path, bytes)),
      stage(onProgress, 0, 0.4),
    );
    await commit((db) => replaceAllRows(db, data.records, stage(onProgress, 0.4, 1)));
    setPreferences(data.preferences);
  });

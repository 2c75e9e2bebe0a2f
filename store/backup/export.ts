import { type AllRows, readAllRows } from '@/db/backup';
import { dayOf, isoDate } from '@/rules/time';
import { packArchive } from '@/services/backup/archive';
import { encrypt, type Secret } from '@/services/backup/cipher';
import { type BackupData, FORMAT, FORMAT_VERSION, portablePreferences } from '@/services/backup/schema';
import { readClock } from '@/services/clock';
import { readDatabase } from '@/services/database';
import { listPhotos, readPhoto } from '@/services/photos/files';
import { shareFile } from '@/services/sharing';
import { usePreferences } from '../preferences';
import { type OnProgress, stage } from './progress';

/** A photo whose file the device has lost must not stand in the way of saving everything else. */
const withPhotosAtHand = (rows: AllRows, atHand: Set<string | null>): AllRows => ({
  ...rows,
  profile: atHand.has(rows.profile.photoPath) ? rows.profile : { ...rows.profile, photoPath: null },
  partnerPhotos: rows.partnerPhotos.filter(({ path }) => atHand.has(path)),
});

/** Hands everything to the share sheet: encrypted under `secret`, or readable when that is null. */
export const exportAll = async (secret: Secret | null, onProgress: OnProgress): Promise<void> => {
  const { now, zone } = readClock();
  const rows = await readDatabase((db) => readAllRows(db, stage(onProgress, 0, 0.3)));
  const data: BackupData = {
    format: FORMAT,
    version: FORMAT_VERSION,
    exportedAt: now,
    preferences: portablePreferences.parse(usePreferences.getState()),
    records: withPhotosAtHand(rows, new Set(await listPhotos())),
  };
  const zip = packArchive(data, readPhoto, stage(onProgress, 0.3, 1));
  const name = `tend-${isoDate(dayOf(now, zone))}.zip`;
  await (secret
    ? shareFile(`${name}.age`, 'application/octet-stream', encrypt(zip, secret))
    : shareFile(name, 'application/zip', zip));
};

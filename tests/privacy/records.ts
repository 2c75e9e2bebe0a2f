import { generateHistory, HISTORIES } from '@/bench/history';
import { readAllRows, replaceAllRows } from '@/db/backup';
import { readDatabase } from '@/services/database';
import { commit } from '@/store/commit';
import { outputsSettled } from '@/store/outputs';
import { readClock } from '../support/clock';
import { freshInstall } from '../support/device';

export const allRows = () => readDatabase((db) => readAllRows(db, () => {}));

/** A new install with a month of records. `edit` may change them first. */
export const installWithRecords = async (edit = () => {}) => {
  await freshInstall();
  const rows = generateHistory(HISTORIES.month, 'prep', readClock(), 1);
  edit(rows);
  await commit((db) => replaceAllRows(db, rows, () => {}));
  await outputsSettled();
};

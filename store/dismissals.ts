import { dismissals } from '@/db/tables';
import type { Dismissal } from '@/types/situation';
import { commit } from './commit';

export const dismissWarnings = (dismissed: Dismissal[]): Promise<void> =>
  commit((db) => dismissals.put(db, dismissed));

export const restoreWarnings = (dismissed: Dismissal[]): Promise<void> =>
  commit(async (db) => {
    for (const { activityId, kind } of dismissed) {
      await dismissals.remove(db, 'WHERE activityId = ? AND kind = ?', [activityId, kind]);
    }
  });

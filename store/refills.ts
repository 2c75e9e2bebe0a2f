import { addToPillCount } from '@/db/regimens';
import { refills } from '@/db/tables';
import type { Refill } from '@/types/medication';
import { currentEvaluated } from './app';
import { commit } from './commit';
import { deleteRefill } from './medications';

/** Returns how to undo it. The counter stops at 0, so the undo gives back only what was taken off. */
export const removeRefill = async (refill: Refill): Promise<() => Promise<void>> => {
  const pillsLeft = currentEvaluated().records.regimens[refill.medication]?.pillsLeft ?? 0;
  await deleteRefill(refill.id);
  return () =>
    commit(async (db) => {
      await refills.put(db, [refill]);
      await addToPillCount(db, refill.medication, Math.min(pillsLeft, refill.pills));
    });
};

import { useMemo } from 'react';
import { type Outcome, outcomeOf } from '@/rules/outcome';
import { useEvaluated, usePresent } from '@/store/app';
import type { Encounter } from '@/types/diary';
import type { Instant } from '@/types/time';

/** What the activity means now. It moves each minute, so keep the component that uses it small. */
export const useOutcome = (encounter: Encounter): { outcome: Outcome; now: Instant } => {
  const records = useEvaluated((evaluated) => evaluated.records);
  const present = usePresent();
  return useMemo(
    () => ({ outcome: outcomeOf(records, encounter, present), now: Math.max(present.now, encounter.at) }),
    [records, encounter, present],
  );
};

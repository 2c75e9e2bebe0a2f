import { useMemo } from 'react';
import { creditEnds, dosesOn } from '@/rules/daily';
import { instantOf } from '@/rules/time';
import { type Evaluated, useEvaluated, usePresent } from '@/store/app';
import type { Instant, Present } from '@/types/time';
import { useZone } from './useFormat';

const lastTurn = ({ records, situation: { today }, zone }: Evaluated): Instant => {
  const { now } = usePresent.getState();
  const turns = Object.values(records.regimens)
    .filter(({ schedules }) => schedules.length > 0)
    .flatMap((regimen) => [
      creditEnds(regimen, today - 1, zone),
      ...dosesOn(regimen, today, zone).map(({ at }) => at),
    ]);
  return Math.max(instantOf(today, 0, zone), ...turns.filter((at) => at <= now));
};

/**
 * The present, moving only when time alone changes the history: at midnight, at a dose time and
 * when yesterday becomes missed. A screen that reads it is not redrawn each minute.
 */
export const useDosePresent = (): Present => {
  const now = useEvaluated(lastTurn);
  const zone = useZone();
  return useMemo(() => ({ now, zone }), [now, zone]);
};

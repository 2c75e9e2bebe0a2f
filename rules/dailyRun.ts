/** P6 and P7: protection that rests on a run of daily pills. */
import { DAY } from '@/constants/time';
import type { PrepPhase, Regimen } from '@/types/medication';
import type { Day, Instant } from '@/types/time';
import { lastWhere } from './lists';

export const LEAD_IN = 7 * DAY;
export const MAX_RUN_GAP = 7 * DAY;

/** The first phase also covers the times before set-up. */
export const phaseAt = ({ phases }: Regimen, at: Instant): PrepPhase | undefined =>
  lastWhere(phases, (phase) => phase.at <= at) ?? phases[0];

/** P7: the latest set-up, by that time, at which the user was already taking it daily. */
export const presumptionAt = ({ phases }: Regimen, at: Instant): PrepPhase | null =>
  lastWhere(phases, (phase) => phase.alreadyTaking && (phase.at <= at || phase === phases[0]));

/** When the run that is alive at `at` began: -Infinity under P7, and null when there is none. */
export const runStartAt = (prep: Regimen, at: Instant): Instant | null => {
  const presumed = presumptionAt(prep, at);
  let start: Instant | null = presumed ? -Infinity : null;
  let last = presumed?.at ?? -Infinity;
  for (const { takenAt } of prep.intakes) {
    if (takenAt > at) break;
    if (takenAt - last > MAX_RUN_GAP) start = takenAt;
    last = Math.max(last, takenAt);
  }
  return at - last > MAX_RUN_GAP ? null : start;
};

/** `today` is the local date at `at`. */
export const runProtectsAt = (prep: Regimen, at: Instant, today: Day): boolean => {
  const start = runStartAt(prep, at);
  if (start === null || at - start < LEAD_IN) return false;
  const presumedBefore = presumptionAt(prep, at)?.firstDueDay ?? -Infinity;
  const taken = (day: Day): boolean =>
    day < presumedBefore || prep.intakes.some((intake) => intake.day === day && intake.takenAt <= at);
  const last = taken(today) ? today : today - 1;
  const count = [0, 1, 2, 3, 4, 5, 6].filter((back) => taken(last - back)).length;
  return count >= (prep.pillsAfterSex === 7 ? 6 : 4);
};

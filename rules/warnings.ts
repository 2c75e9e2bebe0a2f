/** W4 to W8: PrEP warnings. */
import { DAY, HOUR } from '@/constants/time';
import type { Encounter } from '@/types/diary';
import type { Intake, Regimen } from '@/types/medication';
import { type Dismissal, type Records, type Warning, WARNING_KINDS } from '@/types/situation';
import type { Instant, Present } from '@/types/time';
import { presumptionAt } from './dailyRun';
import { untrustedIn } from './exposure';
import { followUpsAfter, lastCountedPill } from './followUps';
import { lastWhere } from './lists';
import { type Course, courseAt, stateAt } from './protection';
import { dayAtOffset, dayOf } from './time';

export const PEP_WINDOW = 72 * HOUR;
export const RETEST_DAYS = 45;
export const WARNING_LIFETIME = 90 * DAY;

export const isDismissed = (dismissals: Dismissal[], activityId: string, kind: Dismissal['kind']): boolean =>
  dismissals.some((dismissal) => dismissal.activityId === activityId && dismissal.kind === kind);

/** The first instant at which over `maxGap` has passed without a pill, before `closing` was taken. */
const firstLapse = (
  from: Instant,
  pills: Intake[],
  closing: Intake | undefined,
  maxGap: number,
): Instant | null => {
  let previous = from;
  for (const pill of pills) {
    if (pill.takenAt - previous > maxGap) break;
    if (pill === closing) return null;
    previous = Math.max(previous, pill.takenAt);
  }
  return previous + maxGap + 1;
};

/** W5: when a protected exposure lacks its pills, which may lie ahead. `course` is null for a daily run. */
const lateFrom = (prep: Regimen, at: Instant, course: Course | null): Instant | null => {
  const before = lastWhere(prep.intakes, ({ takenAt }) => takenAt <= at)?.takenAt ?? -Infinity;
  const after = prep.intakes.filter(({ takenAt }) => takenAt > at);
  const nth = prep.pillsAfterSex - 1;
  if (!course) {
    const from = Math.max(before, presumptionAt(prep, at)?.at ?? -Infinity);
    return firstLapse(from, after, after[nth], 60 * HOUR);
  }
  if (at - before > 26 * HOUR) return at;
  return firstLapse(before, after, followUpsAfter(lastCountedPill(course), after)[nth], 36 * HOUR);
};

const warningFor = (
  prep: Regimen,
  courses: Course[],
  exposure: Encounter,
  records: Records,
  { now, zone }: Present,
): Warning | null => {
  const { id, at, condom } = exposure;
  const day = dayAtOffset(at, exposure.utcOffset);
  const { state, basis } = stateAt(prep, courses, at, day);
  const cause = state === 'protected' ? 'late_dose' : 'unprotected';
  const lapse =
    cause === 'unprotected' ? at : lateFrom(prep, at, basis === 'course' ? courseAt(courses, at) : null);
  if (lapse === null) return null;

  const arisesAt = Math.max(at, lapse);
  const pepDeadline = at + PEP_WINDOW;
  const retestDay = day + RETEST_DAYS;
  const pastPep = Math.max(now, arisesAt) >= pepDeadline;
  const tested = records.lastHivResultAt !== null && dayOf(records.lastHivResultAt, zone) >= retestDay;
  if (pastPep && (condom === true || tested || now >= at + WARNING_LIFETIME)) return null;

  const kind = pastPep ? 'test' : condom === true ? 'condom' : cause;
  const untrusted = untrustedIn(exposure);
  return {
    kind,
    cause,
    activityId: id,
    activityAt: at,
    arisesAt,
    pepDeadline,
    retestDay,
    nextTestDay: Math.max(
      dayOf(now, zone),
      (records.lastHivResultAt ?? -Infinity) > at ? retestDay : -Infinity,
    ),
    undetectable:
      untrusted.length > 0 && untrusted.every(({ hivStatus }) => hivStatus === 'positive_undetectable'),
    dismissed: isDismissed(records.dismissals, id, kind),
  };
};

/** The warning of each exposure that has one, or will have without further pills; most urgent first. */
export const warningsFor = (
  prep: Regimen,
  courses: Course[],
  exposures: Encounter[],
  records: Records,
  present: Present,
): Warning[] =>
  exposures
    .flatMap((exposure) => warningFor(prep, courses, exposure, records, present) ?? [])
    .sort(
      (a, b) => WARNING_KINDS.indexOf(a.kind) - WARNING_KINDS.indexOf(b.kind) || a.activityAt - b.activityAt,
    );

/** P1, P2 and P6: PrEP courses and the protection state. */
import { HOUR } from '@/constants/time';
import type { Intake, Regimen } from '@/types/medication';
import type { Protection } from '@/types/situation';
import type { Day, Instant, Present, Zone } from '@/types/time';
import { LEAD_IN, MAX_RUN_GAP, phaseAt, runProtectsAt, runStartAt } from './dailyRun';
import { lastWhere } from './lists';
import { dayOf, instantOf } from './time';

export const LOADING_PILLS = 2;
const LOADING_WAIT = 2 * HOUR;
export const COURSE_GAP = 48 * HOUR;

export type Course = {
  loading: Intake;
  /** The loading dose's time, or the time of the switch from daily that made it one. */
  since: Instant;
  /** It carries daily protection on, so there is no wait. */
  carried: boolean;
  /** The intakes after the loading dose. */
  later: Intake[];
};

export const courseEnd = (course: Course): Instant =>
  (course.later.at(-1) ?? course.loading).takenAt + COURSE_GAP;

/** The course that is running at `at`, with only the intakes up to then. */
export const courseAt = (courses: Course[], at: Instant): Course | null => {
  const found = lastWhere(courses, (course) => course.since <= at);
  const course = found && { ...found, later: found.later.filter((intake) => intake.takenAt <= at) };
  return course && at < courseEnd(course) ? course : null;
};

type Verdict = Pick<Protection, 'state' | 'basis' | 'from'>;
const UNPROTECTED: Verdict = { state: 'not_protected', basis: null, from: null };

const courseVerdict = (course: Course, at: Instant): Verdict => {
  const from = course.carried ? course.since : course.since + LOADING_WAIT;
  return { state: at < from ? 'not_yet_protected' : 'protected', basis: 'course', from };
};

/** The state at an instant, by the mode in force then. `day` is the local date at `at`. */
export const stateAt = (prep: Regimen, courses: Course[], at: Instant, day: Day): Verdict => {
  const course = courseAt(courses, at);
  if (phaseAt(prep, at)?.mode === 'on_demand') return course ? courseVerdict(course, at) : UNPROTECTED;

  if (runProtectsAt(prep, at, day)) return { state: 'protected', basis: 'daily', from: null };
  if (course && at - course.loading.takenAt < LEAD_IN) return courseVerdict(course, at);
  const start = runStartAt(prep, at);
  const leadingIn = start !== null && at - start < LEAD_IN;
  return leadingIn ? { state: 'not_yet_protected', basis: 'daily', from: start + LEAD_IN } : UNPROTECTED;
};

/** P1: every course in the regimen's intakes, oldest first. */
export const coursesOf = (prep: Regimen, zone: Zone): Course[] => {
  const switches = prep.phases.filter(
    (phase, index) => phase.mode === 'on_demand' && prep.phases[index - 1]?.mode === 'daily',
  );
  const events = [
    ...prep.intakes.map((intake) => ({ at: intake.takenAt, intake })),
    ...switches.map(({ at }) => ({ at, intake: null })),
  ].sort((a, b) => a.at - b.at);

  const courses: Course[] = [];
  let last: Intake | null = null;
  for (const { at, intake } of events) {
    const current = courses.at(-1);
    if (intake) {
      if (current && at < courseEnd(current)) current.later.push(intake);
      else if (intake.pills >= LOADING_PILLS)
        courses.push({ loading: intake, since: at, carried: false, later: [] });
      last = intake;
    } else if (last && stateAt(prep, courses, at - 1, dayOf(at - 1, zone)).state === 'protected') {
      courses.push({ loading: last, since: at, carried: true, later: [] });
    }
  }
  return courses;
};

/** The state now, with when it ends if no further pill is taken. */
export const protectionNow = (prep: Regimen, courses: Course[], { now, zone }: Present): Protection => {
  const stateWhen = (at: Instant): Verdict => stateAt(prep, courses, at, dayOf(at, zone));
  const verdict = stateWhen(now);
  if (verdict.state !== 'protected' && verdict.basis !== 'course') return { ...verdict, until: null };

  // Without further pills, protection can only end at one of these instants.
  const course = courseAt(courses, now);
  const today = dayOf(now, zone);
  const ends = [
    ...(course ? [courseEnd(course), course.loading.takenAt + LEAD_IN] : []),
    ...[1, 2, 3, 4, 5, 6, 7, 8].map((ahead) => instantOf(today + ahead, 0, zone)),
    (prep.intakes.at(-1)?.takenAt ?? now) + MAX_RUN_GAP + 1,
  ];
  const after = Math.max(now, verdict.from ?? now);
  const until = ends.sort((a, b) => a - b).find((at) => at > after && stateWhen(at).state !== 'protected');
  return { ...verdict, until: until ?? null };
};

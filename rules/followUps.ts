/** P3 and P4: the pills that an on-demand course still owes. */
import { DAY, HOUR } from '@/constants/time';
import type { Intake, Regimen } from '@/types/medication';
import type { CourseProgress } from '@/types/situation';
import type { Instant } from '@/types/time';
import { type Course, courseEnd } from './protection';

export const FOLLOW_UP_SPACING = 12 * HOUR;
export const FOLLOW_UP_GRACE = 2 * HOUR;
const MIN_FOLLOW_UPS = 2;

/** The intakes that count as follow-ups after a counted pill. */
export const followUpsAfter = (counted: Intake, later: Intake[]): Intake[] => {
  const followUps: Intake[] = [];
  for (const intake of later) {
    if (intake.takenAt - (followUps.at(-1) ?? counted).takenAt >= FOLLOW_UP_SPACING) followUps.push(intake);
  }
  return followUps;
};

export const lastCountedPill = (course: Course): Intake =>
  followUpsAfter(course.loading, course.later).at(-1) ?? course.loading;

/** `exposureTimes` is ascending. */
export const courseProgress = (
  prep: Regimen,
  course: Course,
  exposureTimes: Instant[],
  now: Instant,
): CourseProgress => {
  const start = course.loading.takenAt;
  const followUps = followUpsAfter(course.loading, course.later);
  const past = exposureTimes.filter((at) => at <= now);
  const exposures = past.filter((at) => at >= start);

  // Sex shortly before a switch from daily still needs its pills, which the daily ones count towards.
  const latest = (course.carried ? past : exposures).at(-1);
  const counted = [
    ...(course.carried ? prep.intakes.filter(({ takenAt }) => takenAt <= start) : []),
    ...followUps,
  ];
  const owedForSex =
    latest === undefined ? 0 : prep.pillsAfterSex - counted.filter(({ takenAt }) => takenAt > latest).length;
  const pillsOwed = Math.max(MIN_FOLLOW_UPS - followUps.length, owedForSex, 0);

  const last = (followUps.at(-1) ?? course.loading).takenAt;
  const wholeDays = Math.floor((last + FOLLOW_UP_SPACING - start) / DAY) + 1;
  const due = Math.min(start + wholeDays * DAY, last + DAY + FOLLOW_UP_GRACE);

  return {
    loading: course.loading,
    pills: course.later.map((intake) => ({ intake, counted: followUps.includes(intake) })),
    exposures,
    owed: Array.from({ length: pillsOwed }, (_, index) => due + index * DAY),
    overdue: pillsOwed > 0 && now > due + FOLLOW_UP_GRACE,
    endsAt: courseEnd(course),
  };
};

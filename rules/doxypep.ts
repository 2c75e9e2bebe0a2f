/** X1 and X2: the DoxyPEP window and spacing. */
import { HOUR } from '@/constants/time';
import type { Encounter } from '@/types/diary';
import type { Intake, Regimen } from '@/types/medication';
import type { Dismissal, DoxyWindow } from '@/types/situation';
import type { Instant } from '@/types/time';
import { lastWhere } from './lists';
import { isDismissed } from './warnings';

export const DOXY_WINDOW = 72 * HOUR;
export const DOXY_SPACING = 24 * HOUR;

export const openWindows = (
  doxy: Regimen,
  exposures: Encounter[],
  dismissals: Dismissal[],
  now: Instant,
): DoxyWindow[] => {
  const lastDose = doxy.intakes.at(-1)?.takenAt ?? -Infinity;
  return exposures
    .filter(({ at }) => at > lastDose && now < at + DOXY_WINDOW)
    .map(({ id, at }) => ({
      activityId: id,
      activityAt: at,
      deadline: at + DOXY_WINDOW,
      dismissed: isDismissed(dismissals, id, 'doxypep'),
    }));
};

export const doxyNotBefore = (doxy: Regimen, now: Instant): Instant | null => {
  const allowed = (doxy.intakes.at(-1)?.takenAt ?? -Infinity) + DOXY_SPACING;
  return allowed > now ? allowed : null;
};

/** X1: a dose in the 12 h before an exposure, which suggests that the exposure's time is too late. */
export const doseJustBefore = (doxy: Regimen, at: Instant): Intake | null =>
  lastWhere(doxy.intakes, ({ takenAt }) => takenAt < at && at - takenAt < 12 * HOUR);

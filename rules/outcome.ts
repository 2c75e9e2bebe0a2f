/** What one activity means under W and X, whether it is stored or still a draft. */
import type { Encounter } from '@/types/diary';
import type { Intake } from '@/types/medication';
import type { DoxyWindow, Records, Situation, Warning } from '@/types/situation';
import type { Instant, Present } from '@/types/time';
import { doseJustBefore, DOXY_WINDOW, openWindows } from './doxypep';
import { type Exemption, exemptionOf, isExposure } from './exposure';
import { evaluate, shownRegimen } from './situation';
import { WARNING_LIFETIME } from './warnings';

/**
 * Why there is no PrEP warning. Only `covered` (the pills around it were taken) and `continuing`
 * (so far they were) say anything about protection.
 */
export type NoWarning = 'covered' | 'continuing' | 'condomEnded' | 'tested' | 'tooOld' | 'untracked';

export type PrepOutcome = { type: 'warning'; warning: Warning } | { type: NoWarning };

export type DoxyOutcome =
  { type: 'open'; window: DoxyWindow; notBefore: Instant | null } | { type: 'taken' | 'ended'; at: Instant };

export type Outcome =
  | { exemption: Exemption }
  | {
      exemption: null;
      /** Null when the user lives with HIV (W3). */
      prep: PrepOutcome | null;
      /** When each pill is due that the running course owes, if the activity is part of that course. */
      followUps: Instant[];
      pillOverdue: boolean;
      /** Null while DoxyPEP is hidden. */
      doxy: DoxyOutcome | null;
    };

const withEncounter = (records: Records, encounter: Encounter): Records => ({
  ...records,
  encounters: [...records.encounters.filter(({ id }) => id !== encounter.id), encounter].sort(
    (a, b) => a.at - b.at,
  ),
});

const prepOutcome = (
  records: Records,
  situation: Situation,
  encounter: Encounter,
  present: Present,
): PrepOutcome | null => {
  if (records.profile.hivStatus === 'positive') return null;
  if (!shownRegimen(records, 'prep')) return { type: 'untracked' };
  // The records do not hold the pills from that long ago.
  if (present.now >= encounter.at + WARNING_LIFETIME) return { type: 'tooOld' };
  const warning = situation.warnings.find(({ activityId }) => activityId === encounter.id);
  if (warning) return { type: 'warning', warning };

  // A condom or a test ends a warning without PrEP having covered anything, so ask again without them.
  const bare = evaluate(
    { ...records, encounters: [{ ...encounter, condom: null }], lastHivResultAt: null },
    present,
  );
  if (bare.warnings.length > 0) return { type: encounter.condom ? 'condomEnded' : 'tested' };
  return { type: bare.looming.length > 0 ? 'continuing' : 'covered' };
};

const doxyOutcome = (records: Records, situation: Situation, { id, at }: Encounter): DoxyOutcome | null => {
  const doxy = shownRegimen(records, 'doxypep');
  if (!doxy) return null;
  const window = situation.doxyWindows.find(({ activityId }) => activityId === id);
  if (window) return { type: 'open', window, notBefore: situation.doxyNotBefore };
  const deadline = at + DOXY_WINDOW;
  const dose = doxy.intakes.find(({ takenAt }) => takenAt >= at && takenAt < deadline);
  return dose ? { type: 'taken', at: dose.takenAt } : { type: 'ended', at: deadline };
};

/** The encounter replaces any stored one with its id. `shown` may lag a moment behind an activity of just now. */
export const outcomeOf = (stored: Records, encounter: Encounter, shown: Present): Outcome => {
  const exemption = exemptionOf(encounter);
  if (exemption) return { exemption };
  const present = { ...shown, now: Math.max(shown.now, encounter.at) };
  const records = withEncounter(stored, encounter);
  const situation = evaluate(records, present);
  const prep = prepOutcome(records, situation, encounter, present);
  return {
    exemption,
    prep,
    followUps: prep && situation.course?.exposures.includes(encounter.at) ? situation.course.owed : [],
    pillOverdue: situation.pillOverdue,
    doxy: doxyOutcome(records, situation, encounter),
  };
};

/** X1: the dose to ask about before saving. An edit that leaves an exposure's time alone has been asked before. */
export const doseToAskAbout = (records: Records, encounter: Encounter, now: Instant): Intake | null => {
  const doxy = shownRegimen(records, 'doxypep');
  const asked = records.encounters.some(
    (old) => old.id === encounter.id && old.at === encounter.at && isExposure(old),
  );
  if (!doxy || asked || !isExposure(encounter)) return null;
  return openWindows(doxy, [encounter], [], now).length > 0 ? doseJustBefore(doxy, encounter.at) : null;
};

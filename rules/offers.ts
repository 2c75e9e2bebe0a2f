/** When a surface outside the app may offer Confirm: only while `judgeConfirm` would log that very dose. */
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { type DoseRef, MEDICATION_KINDS, type MedicationKind, type Regimen } from '@/types/medication';
import type { PlannedReminder } from '@/types/reminder';
import type { Records, Situation } from '@/types/situation';
import type { Instant, Present, Zone } from '@/types/time';
import { attribute, judgeConfirm } from './confirm';
import { sameDose } from './daily';
import { FOLLOW_UP_GRACE, FOLLOW_UP_SPACING } from './followUps';
import { shownRegimen } from './situation';

export type Offer = {
  /** The reminder whose Confirm logs the same dose. */
  reminder: PlannedReminder;
  dueAt: Instant;
  from: Instant;
  until: Instant;
  showUntil: Instant;
  /** The pill that has to be taken first, without which the course has ended. */
  after: PlannedReminder | null;
};

type Test = (at: Instant) => boolean;

const withIntakeAt = (regimen: Regimen, takenAt: Instant, zone: Zone): Regimen => ({
  ...regimen,
  intakes: [
    ...regimen.intakes,
    {
      ...attribute(regimen, 1, { now: takenAt, zone }),
      id: 'assumed',
      medication: regimen.kind,
      takenAt,
      utcOffset: zone.offsetAt(takenAt),
      pills: 1,
      pillsSubtracted: 0,
      source: 'widget',
    },
  ],
});

/** Whether a press logs `dose`, whichever of these histories it turns out to follow. */
const logsIn =
  (histories: Regimen[], dose: DoseRef | null, zone: Zone): Test =>
  (now) =>
    histories.every((regimen) => {
      const verdict = judgeConfirm(regimen, 'widget', { now, zone });
      return verdict.type === 'log' && (!dose || sameDose(verdict.dose, dose));
    });

/** How many minutes from `anchor` towards `limit` the test keeps holding. A right `guess` saves the search. */
const reach = (holds: Test, anchor: Instant, limit: Instant, guess: number): number => {
  const step = Math.sign(limit - anchor) * MINUTE;
  let [good, bad] = [0, Math.floor(Math.abs(limit - anchor) / MINUTE) + 1];
  const probe = (minutes: number): void => {
    if (minutes <= good || minutes >= bad) return;
    if (holds(anchor + minutes * step)) good = minutes;
    else bad = minutes;
  };
  probe(guess);
  probe(guess + 1);
  while (bad - good > 1) probe(Math.floor((good + bad) / 2));
  return good;
};

/** The stretch between the bounds in which the test holds, around `dueAt` or the first hour after it. */
const windowAround = (
  holds: Test,
  dueAt: Instant,
  [earliest, latest]: [Instant, Instant],
  alike: Offer | undefined,
): Pick<Offer, 'from' | 'until'> => {
  let anchor = Math.max(dueAt, earliest);
  while (anchor < latest && !holds(anchor)) anchor += HOUR;
  if (anchor >= latest) return { from: dueAt, until: dueAt };
  const [back, ahead] = alike ? [alike.dueAt - alike.from, alike.until - alike.dueAt] : [0, 0];
  return {
    from: anchor - reach(holds, anchor, earliest, Math.round(back / MINUTE)) * MINUTE,
    until: anchor + reach(holds, anchor, latest, Math.round(ahead / MINUTE)) * MINUTE,
  };
};

const lastIntakeAt = ({ intakes }: Regimen): Instant => intakes.at(-1)?.takenAt ?? -Infinity;

/** The dose before may go unconfirmed, or be confirmed at the last moment, and the offer holds either way. */
const dailyOffers = (regimen: Regimen, reminders: PlannedReminder[], zone: Zone): Offer[] => {
  const offers: Offer[] = [];
  for (const reminder of reminders) {
    const { at, confirm } = reminder;
    const before = offers.at(-1);
    const histories = before ? [regimen, withIntakeAt(regimen, before.until - 1, zone)] : [regimen];
    const earliest = Math.max(at - DAY, before?.until ?? -Infinity, lastIntakeAt(regimen));
    const alike = offers.findLast(({ dueAt }) => at - dueAt >= DAY);
    const holds = logsIn(histories, confirm?.dose ?? null, zone);
    const window = windowAround(holds, at, [earliest, at + DAY], alike);
    offers.push({ reminder, dueAt: at, ...window, showUntil: window.until, after: null });
  }
  return offers;
};

/** A pill taken outside these bounds moves the pills after it, which only the app can plan again. */
const followUpOffers = (
  prep: Regimen,
  reminders: PlannedReminder[],
  endsAt: Instant,
  zone: Zone,
): Offer[] => {
  let history = prep;
  return reminders.map((reminder, index) => {
    const { at } = reminder;
    const after = reminders[index - 1] ?? null;
    const showUntil = after ? at + DAY - FOLLOW_UP_GRACE : endsAt;
    const latest = Math.min(at + FOLLOW_UP_SPACING - FOLLOW_UP_GRACE, showUntil);
    const window = windowAround(logsIn([history], null, zone), at, [at - FOLLOW_UP_GRACE, latest], undefined);
    history = withIntakeAt(history, window.until - 1, zone);
    return { reminder, dueAt: at, ...window, showUntil, after };
  });
};

/** One dose closes every open window, so there is one offer, and it counts down to the earliest deadline. */
const doxyOffers = (
  doxy: Regimen,
  reminders: PlannedReminder[],
  situation: Situation,
  zone: Zone,
): Offer[] => {
  const [reminder] = reminders;
  const [first] = situation.doxyWindows;
  const last = situation.doxyWindows.at(-1);
  if (!reminder || !first || !last) return [];
  const bounds: [Instant, Instant] = [first.activityAt, last.deadline];
  const window = windowAround(logsIn([doxy], null, zone), first.activityAt, bounds, undefined);
  return [{ reminder, dueAt: first.deadline, ...window, showUntil: last.deadline, after: null }];
};

/** An offer for every dose in the plan, soonest first. A loading dose is never planned, so never offered. */
export const planOffers = (
  records: Records,
  situation: Situation,
  plan: PlannedReminder[],
  { now, zone }: Present,
): Offer[] => {
  const offersFor = (kind: MedicationKind): Offer[] => {
    const regimen = shownRegimen(records, kind);
    if (!regimen) return [];
    const reminders = plan.filter(({ confirm }) => confirm?.medication === kind);
    if (regimen.mode === 'daily') return dailyOffers(regimen, reminders, zone);
    if (kind === 'doxypep') return doxyOffers(regimen, reminders, situation, zone);
    return situation.course ? followUpOffers(regimen, reminders, situation.course.endsAt, zone) : [];
  };
  return MEDICATION_KINDS.flatMap(offersFor)
    .filter(({ showUntil }) => showUntil > now)
    .sort((a, b) => a.dueAt - b.dueAt);
};

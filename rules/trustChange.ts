/** W2: what trusting a partner, or no longer trusting them, would change. */
import type { Encounter } from '@/types/diary';
import type { Records, Situation, WarningKind } from '@/types/situation';
import type { Instant, Present } from '@/types/time';
import { evaluate } from './situation';

/** A PrEP warning or a DoxyPEP window. An activity has at most one of each. */
export type Notice = { kind: WarningKind | 'doxypep'; activityId: string; activityAt: Instant };

export type TrustChange = {
  cleared: Notice[];
  raised: Notice[];
  /** Those about this partner's activities that stay, because someone else there is not trusted. */
  kept: Notice[];
  /** The on-demand follow-up pills, where their number changes. */
  pillsOwed: { before: number; after: number } | null;
};

const noticesOf = ({ warnings, doxyWindows }: Situation): Notice[] =>
  [...warnings, ...doxyWindows.map((window) => ({ ...window, kind: 'doxypep' as const }))].map(
    ({ kind, activityId, activityAt }) => ({ kind, activityId, activityAt }),
  );

const without = (notices: Notice[], others: Notice[]): Notice[] =>
  notices.filter(
    ({ kind, activityId }) => !others.some((other) => other.kind === kind && other.activityId === activityId),
  );

export const trustChange = (
  records: Records,
  partnerId: string,
  trusted: boolean,
  present: Present,
): TrustChange => {
  const theirs = new Set<string>();
  const retrust = (encounter: Encounter): Encounter => {
    if (!encounter.participants.some((person) => person.partnerId === partnerId)) return encounter;
    theirs.add(encounter.id);
    const participants = encounter.participants.map((person) =>
      person.partnerId === partnerId ? { ...person, trusted } : person,
    );
    return { ...encounter, participants };
  };
  const before = evaluate(records, present);
  const after = evaluate({ ...records, encounters: records.encounters.map(retrust) }, present);
  const [was, will] = [noticesOf(before), noticesOf(after)];
  const pills = { before: before.course?.owed.length ?? 0, after: after.course?.owed.length ?? 0 };
  return {
    cleared: without(was, will),
    raised: without(will, was),
    kept: trusted ? will.filter(({ activityId }) => theirs.has(activityId)) : [],
    pillsOwed: pills.before === pills.after ? null : pills,
  };
};

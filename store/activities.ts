import { dequal } from 'dequal';
import type { Db } from '@/db/sql';
import { activities, activityPartners, dismissals, presses } from '@/db/tables';
import { newId } from '@/services/ids';
import type { Activity, ActivityPartner, Participant } from '@/types/diary';
import type { IntakeSource } from '@/types/medication';
import type { Instant, Present, Zone } from '@/types/time';
import { commit } from './commit';
import { requireFound, requirePast } from './refusal';

export type ActivityDraft = Pick<Activity, 'at' | 'solo'> &
  Partial<Pick<Activity, 'id' | 'condom' | 'placeId' | 'notes' | 'healthWanted'>> & {
    participants: Omit<Participant, 'name'>[];
  };

const linksOf = (activityId: string, { solo, participants }: ActivityDraft): ActivityPartner[] =>
  (solo ? [] : participants).map(({ partnerId, trusted, hivStatus }, position) => ({
    activityId,
    position,
    partnerId,
    keptTrusted: partnerId === null && trusted,
    keptHivStatus: partnerId === null ? hivStatus : 'unknown',
  }));

const writeActivity = async (db: Db, { now, zone }: Present, draft: ActivityDraft): Promise<string> => {
  requirePast(draft.at, now, 'at');
  const old = draft.id ? requireFound(await activities.first(db, 'WHERE id = ?', [draft.id])) : null;
  const activity: Activity = {
    condom: null,
    placeId: null,
    notes: null,
    healthWanted: false,
    savedToHealth: false,
    healthSampleId: null,
    ...old,
    ...draft,
    id: old?.id ?? newId(),
    utcOffset: old?.at === draft.at ? old.utcOffset : zone.offsetAt(draft.at),
  };
  const { id } = activity;
  const links = linksOf(id, draft);
  if (old) {
    const oldLinks = await activityPartners.all(db, 'WHERE activityId = ? ORDER BY position', [id]);
    // W8: a dismissal was about the activity as it was.
    if (
      !dequal([old.at, old.solo, old.condom, oldLinks], [activity.at, activity.solo, activity.condom, links])
    ) {
      await dismissals.remove(db, 'WHERE activityId = ?', [id]);
    }
    await activityPartners.remove(db, 'WHERE activityId = ?', [id]);
  }
  await activities.put(db, [activity]);
  await activityPartners.put(db, links);
  return id;
};

/** Returns the activity's id. A field that is left out keeps its value. */
export const saveActivity = (draft: ActivityDraft): Promise<string> =>
  commit((db, present) => writeActivity(db, present, draft));

export type SoloPress = { id: string; source: IntakeSource; at?: Instant; zone?: Zone };

/** Returns the new activity's id, or null for a press that has been handled before. */
export const logSolo = (press?: SoloPress): Promise<string | null> =>
  commit(async (db, { now, zone }) => {
    const at = Math.min(press?.at ?? now, now);
    if (press) {
      if (await presses.first(db, 'WHERE id = ?', [press.id])) return null;
      await presses.put(db, [
        { id: press.id, at, source: press.source, medication: null, unanswered: false },
      ]);
    }
    return writeActivity(db, { now, zone: press?.zone ?? zone }, { at, solo: true, participants: [] });
  });

export const deleteActivity = (id: string): Promise<void> =>
  commit((db) => activities.remove(db, 'WHERE id = ?', [id]));

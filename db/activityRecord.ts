import type { Activity, Participant, Place } from '@/types/diary';
import type { KinkChoice } from '@/types/kinks';
import { participantsJson } from './encounters';
import { readKinks } from './kinks';
import { readPlace } from './places';
import { type Db, jsonObject, selectJson } from './sql';
import { activities } from './tables';

export type ActivityRecord = Activity & {
  participants: Participant[];
  kinks: KinkChoice[];
  place: Place | null;
};

const WITH_PARTICIPANTS = jsonObject({ ...activities.fields('a'), participants: participantsJson('a') });

/** An activity with everything that belongs to it. */
export const readActivity = async (db: Db, id: string): Promise<ActivityRecord | null> => {
  const activity = await selectJson<Omit<ActivityRecord, 'kinks' | 'place'> | null>(
    db,
    `(SELECT ${WITH_PARTICIPANTS} FROM activities a WHERE a.id = ?)`,
    [id],
  );
  if (!activity) return null;
  return {
    ...activity,
    kinks: await readKinks(db, { activityId: id }),
    place: activity.placeId === null ? null : await readPlace(db, activity.placeId),
  };
};

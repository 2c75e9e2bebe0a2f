import type { Encounter } from '@/types/diary';
import { jsonArray, jsonBoolean, jsonObject } from './sql';
import { activities } from './tables';

/** SQL for the `Participant[]` of the activity called `alias`. W2: trust is read as it stands now. */
export const participantsJson = (alias: string): string =>
  jsonArray(
    jsonObject({
      partnerId: 'p.partnerId',
      name: 'p.name',
      trusted: jsonBoolean('p.trusted'),
      hivStatus: 'p.hivStatus',
    }),
    `SELECT link.partnerId, partner.name,
       coalesce(partner.trusted, link.keptTrusted) AS trusted,
       coalesce(partner.hivStatus, link.keptHivStatus) AS hivStatus
     FROM activityPartners link LEFT JOIN partners partner ON partner.id = link.partnerId
     WHERE link.activityId = ${alias}.id ORDER BY link.position`,
    'p',
  );

/** SQL for each field of the activity called `alias` as an `Encounter`, for `jsonObject`. */
export const encounterFields = (alias: string): Record<keyof Encounter, string> => {
  const { id, at, utcOffset, solo, condom } = activities.fields(alias);
  return { id, at, utcOffset, solo, condom, participants: participantsJson(alias) };
};

/** SQL for the `Encounter[]` of the activities that match `clause`. */
export const encountersJson = (clause: string): string =>
  jsonArray(jsonObject(encounterFields('a')), `SELECT * FROM activities ${clause}`, 'a');

import type { Encounter } from '@/types/diary';
import type { KinkMatch } from '@/types/kinks';
import type { Instant } from '@/types/time';
import { encounterFields } from './encounters';
import { idsWithKink, kinkParams } from './kinks';
import { type Db, jsonArray, jsonObject, selectJson, type SqlValue } from './sql';

/** Whatever is left out or null matches everything. `from` is included and `until` is not. */
export type ActivityFilter = {
  partnerId?: string | null;
  placeId?: string | null;
  solo?: boolean | null;
  from?: Instant | null;
  until?: Instant | null;
  kink?: KinkMatch | null;
};

export type ListedActivity = Encounter & { placeLabel: string | null };

type Condition = [sql: string, params: Record<`$${string}`, SqlValue>];

const LISTED = jsonObject({
  ...encounterFields('a'),
  placeLabel: '(SELECT label FROM places WHERE id = a.placeId)',
});

/** Up to `limit` activities, newest first, that come after `last` in that order. */
export const listActivities = (
  db: Db,
  { partnerId, placeId, solo, from, until, kink }: ActivityFilter,
  limit: number,
  last?: Pick<Encounter, 'at' | 'id'>,
): Promise<ListedActivity[]> => {
  const candidates: (Condition | false)[] = [
    partnerId != null && [
      'id IN (SELECT activityId FROM activityPartners WHERE partnerId = $partner)',
      { $partner: partnerId },
    ],
    placeId != null && ['placeId = $place', { $place: placeId }],
    solo != null && ['solo = $solo', { $solo: Number(solo) }],
    from != null && ['at >= $from', { $from: from }],
    until != null && ['at < $until', { $until: until }],
    kink != null && [`id IN (${idsWithKink('activityId')})`, kinkParams(kink)],
    last != null && ['(at, id) < ($lastAt, $lastId)', { $lastAt: last.at, $lastId: last.id }],
  ];
  const conditions = candidates.filter((condition) => condition !== false);
  const where = conditions.map(([sql]) => sql).join(' AND ') || 'true';
  return selectJson(
    db,
    jsonArray(LISTED, `SELECT * FROM activities WHERE ${where} ORDER BY at DESC, id DESC LIMIT $limit`, 'a'),
    Object.assign({ $limit: limit }, ...conditions.map(([, params]) => params)),
  );
};

export type SoloCounts = { week: number; total: number };

export const countSolo = (db: Db, weekFrom: Instant, weekUntil: Instant): Promise<SoloCounts> =>
  selectJson(
    db,
    jsonObject({
      week: '(SELECT count(*) FROM activities WHERE solo = 1 AND at >= ? AND at < ?)',
      total: '(SELECT count(*) FROM activities WHERE solo = 1)',
    }),
    [weekFrom, weekUntil],
  );

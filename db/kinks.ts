import { mergeKinks } from '@/rules/kinks';
import type { KinkTag } from '@/types/diary';
import type { KinkChoice, KinkMatch } from '@/types/kinks';
import type { Db, SqlValue } from './sql';
import { kinkTags } from './tables';

export type KinkHolder = { partnerId: string } | { activityId: string };

const holderClause = (holder: KinkHolder): [clause: string, params: string[]] =>
  'partnerId' in holder
    ? ['WHERE partnerId = ?', [holder.partnerId]]
    : ['WHERE activityId = ?', [holder.activityId]];

/** In the order in which they were chosen. */
export const readKinks = async (db: Db, holder: KinkHolder): Promise<KinkChoice[]> => {
  const [clause, params] = holderClause(holder);
  const tags = await kinkTags.all(db, `${clause} ORDER BY rowid`, params);
  return tags.map(({ term, who }) => ({ term, who }));
};

/** Replaces the holder's kinks. Call it inside the holder's commit, after its row is written. */
export const writeKinks = async (db: Db, holder: KinkHolder, choices: KinkChoice[]): Promise<void> => {
  await kinkTags.remove(db, ...holderClause(holder));
  await kinkTags.put(
    db,
    mergeKinks(choices).map((tag) => ({ activityId: null, partnerId: null, ...holder, ...tag })),
  );
};

/** Every term in use, once. It hops through the index from key to key, so it never reads all the tags. */
export const usedKinks = (db: Db): Promise<Pick<KinkTag, 'term' | 'termKey'>[]> =>
  db.getAllAsync(
    `WITH RECURSIVE used(found) AS (
       SELECT min(termKey) FROM kinkTags
       UNION ALL
       SELECT (SELECT min(termKey) FROM kinkTags WHERE termKey > found) FROM used WHERE found IS NOT NULL)
     SELECT found AS termKey, (SELECT term FROM kinkTags WHERE termKey = found LIMIT 1) AS term
     FROM used WHERE found IS NOT NULL`,
  );

/** SQL for the ids of the activities or partners that match, for `id IN (…)`. It takes `kinkParams`. */
export const idsWithKink = (column: 'activityId' | 'partnerId'): string =>
  `SELECT ${column} FROM kinkTags
   WHERE termKey = $kinkKey AND ($kinkSide = 'either' OR who IN ($kinkSide, 'mutual'))`;

export const kinkParams = ({ termKey, side }: KinkMatch): Record<`$${string}`, SqlValue> => ({
  $kinkKey: termKey,
  $kinkSide: side,
});

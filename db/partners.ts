import { searchKey } from '@/rules/text';
import type { Gender, Partner, PartnerHivStatus } from '@/types/diary';
import type { Instant } from '@/types/time';
import { type Db, jsonArray, jsonObject, type Params, selectJson } from './sql';
import { partners } from './tables';

/** `photoPath` is the first of their photos. */
export type PicturedPartner = Partner & { photoPath: string | null };
export type PartnerSummary = PicturedPartner & { activityCount: number; lastAt: Instant | null };

export type PartnerFilter = {
  search?: string;
  trusted?: boolean;
  gender?: Gender;
  hivStatus?: PartnerHivStatus;
};

/** How many activities decide who is recent. */
const RECENT_ACTIVITIES = 200;

const PICTURED = {
  ...partners.fields('p'),
  photoPath: '(SELECT path FROM partnerPhotos WHERE partnerId = p.id AND position = 0)',
};

const SUMMARY = {
  ...PICTURED,
  activityCount: '(SELECT count(*) FROM activityPartners WHERE partnerId = p.id)',
  lastAt: `(SELECT max(a.at) FROM activityPartners link JOIN activities a ON a.id = link.activityId
            WHERE link.partnerId = p.id)`,
};

const selectSummaries = (db: Db, clause: string, params: Params): Promise<PartnerSummary[]> =>
  selectJson(db, jsonArray(jsonObject(SUMMARY), `SELECT * FROM partners ${clause}`, 'p'), params);

export const readPartner = async (db: Db, id: string): Promise<PartnerSummary | null> =>
  (await selectSummaries(db, 'WHERE id = ?', [id]))[0] ?? null;

/** The first `limit` matches by name. */
export const listPartners = (db: Db, filter: PartnerFilter, limit: number): Promise<PartnerSummary[]> =>
  selectSummaries(
    db,
    `WHERE instr(nameKey, $key) AND trusted = coalesce($trusted, trusted)
       AND gender = coalesce($gender, gender) AND hivStatus = coalesce($status, hivStatus)
     ORDER BY nameKey, id LIMIT $limit`,
    {
      $key: searchKey(filter.search ?? ''),
      $trusted: filter.trusted === undefined ? null : Number(filter.trusted),
      $gender: filter.gender ?? null,
      $status: filter.hivStatus ?? null,
      $limit: limit,
    },
  );

/** For pickers: the partners whose name contains the text. An exact match is first, then whoever was last met or added. */
export const recentPartners = (db: Db, search: string, limit: number): Promise<PicturedPartner[]> =>
  selectJson(
    db,
    jsonArray(
      jsonObject(PICTURED),
      `SELECT partners.* FROM partners LEFT JOIN (
         SELECT link.partnerId, max(a.at) AS at
         FROM (SELECT id, at FROM activities WHERE solo = 0 ORDER BY at DESC LIMIT ${RECENT_ACTIVITIES}) a
         CROSS JOIN activityPartners link ON link.activityId = a.id GROUP BY link.partnerId
       ) met ON met.partnerId = partners.id
       WHERE instr(nameKey, $key)
       ORDER BY nameKey = $key DESC, coalesce(met.at, createdAt) DESC, nameKey, id LIMIT $limit`,
      'p',
    ),
    { $key: searchKey(search), $limit: limit },
  );

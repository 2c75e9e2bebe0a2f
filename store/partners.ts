import { activityPartners, partners } from '@/db/tables';
import { searchKey } from '@/rules/text';
import { newId } from '@/services/ids';
import type { Partner } from '@/types/diary';
import { commit } from './commit';
import { requireFound } from './refusal';

export type PartnerDraft = Pick<Partner, 'name' | 'gender' | 'hivStatus' | 'trusted' | 'info'> & {
  id?: string;
};

/** Returns the partner's id. */
export const savePartner = (draft: PartnerDraft): Promise<string> =>
  commit(async (db, { now }) => {
    const old = draft.id ? requireFound(await partners.first(db, 'WHERE id = ?', [draft.id])) : null;
    const partner = {
      ...draft,
      id: old?.id ?? newId(),
      nameKey: searchKey(draft.name),
      createdAt: old?.createdAt ?? now,
    };
    await partners.put(db, [partner]);
    return partner.id;
  });

/** W2: their activities keep an unknown partner with the trust they had, so no warning changes. */
export const deletePartner = (id: string): Promise<void> =>
  commit(async (db) => {
    const { trusted, hivStatus } = requireFound(await partners.first(db, 'WHERE id = ?', [id]));
    await activityPartners.update(
      db,
      { keptTrusted: trusted, keptHivStatus: hivStatus },
      'WHERE partnerId = ?',
      [id],
    );
    await partners.remove(db, 'WHERE id = ?', [id]);
  });

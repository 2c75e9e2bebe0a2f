import { readPlace } from '@/db/places';
import { activities, offices, places } from '@/db/tables';
import { searchKey } from '@/rules/text';
import { t } from '@/services/i18n';
import { commit } from './commit';
import { Refusal, requireFound } from './refusal';

export const renamePlace = (id: string, label: string): Promise<void> =>
  commit(async (db) => {
    const place = requireFound(await readPlace(db, id));
    await places.put(db, [{ ...place, label: label.trim(), labelKey: searchKey(label) }]);
  });

/** Its activities stay, without a place. Resolves with how to undo it. */
export const deletePlace = (id: string): Promise<() => Promise<void>> =>
  commit(async (db) => {
    const place = requireFound(await readPlace(db, id));
    if (await offices.first(db, 'WHERE placeId = ?', [id]))
      throw new Refusal(t('places.detail.usedByOffice'));
    const visits = await db.getAllAsync<{ id: string }>('SELECT id FROM activities WHERE placeId = ?', [id]);
    await places.remove(db, 'WHERE id = ?', [id]);
    return () =>
      commit(async (later) => {
        await places.put(later, [place]);
        await activities.update(
          later,
          { placeId: id },
          "WHERE placeId IS NULL AND id IN (SELECT value ->> 'id' FROM json_each(?))",
          [JSON.stringify(visits)],
        );
      });
  });

import { type Db, jsonArray, selectJson } from './sql';
import { partnerPhotos } from './tables';

export const partnerPhotoPaths = async (db: Db, partnerId: string): Promise<string[]> =>
  (await partnerPhotos.all(db, 'WHERE partnerId = ? ORDER BY position', [partnerId])).map(({ path }) => path);

export const writePartnerPhotos = async (db: Db, partnerId: string, paths: string[]): Promise<void> => {
  await partnerPhotos.remove(db, 'WHERE partnerId = ?', [partnerId]);
  await partnerPhotos.put(
    db,
    paths.map((path, position) => ({ path, partnerId, position })),
  );
};

/** Those of the paths that neither a partner nor the profile refers to. */
export const unusedPhotoPaths = (db: Db, paths: string[]): Promise<string[]> =>
  selectJson(
    db,
    jsonArray(
      'file.value',
      `SELECT value FROM json_each(?)
       EXCEPT SELECT path FROM partnerPhotos EXCEPT SELECT photoPath FROM profile`,
      'file',
    ),
    [JSON.stringify(paths)],
  );

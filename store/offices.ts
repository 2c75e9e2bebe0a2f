import { readOffice } from '@/db/appointments';
import { writePlace } from '@/db/places';
import { appointments, offices } from '@/db/tables';
import { newId } from '@/services/ids';
import type { PlacedOffice } from '@/types/appointments';
import type { PlaceChoice } from '@/types/places';
import { commit } from './commit';
import { requireFound } from './refusal';

export type OfficeDraft = { id?: string; name: string; place: PlaceChoice };
export type DeletedOffice = { office: PlacedOffice; appointmentIds: string[] };

/** Returns the office's id. */
export const saveOffice = ({ id = newId(), name, place }: OfficeDraft): Promise<string> =>
  commit(async (db) => {
    await offices.put(db, [{ id, name: name.trim(), placeId: await writePlace(db, place) }]);
    return id;
  });

/** Its appointments stay, without an office. Returns what `restoreOffice` needs to undo it. */
export const deleteOffice = (id: string): Promise<DeletedOffice> =>
  commit(async (db) => {
    const office = requireFound(await readOffice(db, id));
    const visits = await appointments.all(db, 'WHERE officeId = ?', [id]);
    await offices.remove(db, 'WHERE id = ?', [id]);
    return { office, appointmentIds: visits.map((visit) => visit.id) };
  });

export const restoreOffice = ({ office, appointmentIds }: DeletedOffice): Promise<void> =>
  commit(async (db) => {
    await offices.put(db, [{ ...office, placeId: await writePlace(db, office.place) }]);
    await appointments.update(
      db,
      { officeId: office.id },
      'WHERE officeId IS NULL AND id IN (SELECT value FROM json_each(?))',
      [JSON.stringify(appointmentIds)],
    );
  });

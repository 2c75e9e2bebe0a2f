import { TRAVEL_OFFSET_MINUTES } from '@/rules/adherence';
import type { MedicationKind, Regimen } from '@/types/medication';
import type { Day } from '@/types/time';
import { type Regimens, regimensJson } from './regimens';
import { type Db, jsonArray, jsonObject, selectJson } from './sql';

export type DoseHistory = { regimen: Regimen; takenDays: Set<Day> };

/** What `adherenceBetween` needs for any span, without reading each intake. */
export const loadDoseHistory = async (db: Db, kind: MedicationKind): Promise<DoseHistory | null> => {
  const aroundTravel = `m.kind = $kind AND EXISTS (
    SELECT 1 FROM intakes other
    WHERE other.medication = $kind AND other.day IN (intakes.day - 2, intakes.day + 2)
      AND abs(other.utcOffset - intakes.utcOffset) > ${TRAVEL_OFFSET_MINUTES})`;
  const { regimens, days } = await selectJson<{ regimens: Regimens; days: Day[] }>(
    db,
    jsonObject({
      regimens: regimensJson(aroundTravel),
      days: jsonArray('d.day', 'SELECT DISTINCT day FROM intakes WHERE medication = $kind', 'd'),
    }),
    { $kind: kind },
  );
  const regimen = regimens[kind];
  return regimen ? { regimen, takenDays: new Set(days) } : null;
};

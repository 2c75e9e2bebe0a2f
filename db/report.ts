import { adherenceBetween } from '@/rules/adherence';
import { timesOn } from '@/rules/daily';
import { dayOf, daysBetween, instantOf } from '@/rules/time';
import { periodOn } from '@/rules/tracking';
import { MEDICATION_KINDS, type MedicationKind } from '@/types/medication';
import type { Report, ReportedMedication, ReportRequest } from '@/types/report';
import type { Present } from '@/types/time';
import { loadDoseHistory } from './adherence';
import { type Db, jsonArray, jsonObject, selectJson } from './sql';
import type { Table } from './table';
import { labValues, testResults } from './tables';

const inPeriod = <Row>(table: Table<Row>): string =>
  jsonArray(
    jsonObject({ ...table.fields('f'), at: 'f.at' }),
    `SELECT finding.*, a.at FROM appointments a JOIN ${table.name} finding ON finding.appointmentId = a.id
     WHERE a.at >= $from AND a.at < $until AND a.status <> 'cancelled' ORDER BY a.at, finding.rowid`,
    'f',
  );

const FINDINGS = jsonObject({
  name: '(SELECT name FROM profile)',
  labs: inPeriod(labValues),
  results: inPeriod(testResults),
});

const loadMedication = async (
  db: Db,
  kind: MedicationKind,
  { first, last, withHidden }: ReportRequest,
  present: Present,
): Promise<ReportedMedication | null> => {
  const history = await loadDoseHistory(db, kind);
  if (!history || !(history.regimen.enabled || withHidden)) return null;
  const { regimen, takenDays } = history;
  const { enabled, name, mode, pillsPerDose, withFood, periods } = regimen;
  const doses = await selectJson<number>(
    db,
    '(SELECT count(*) FROM intakes WHERE medication = ? AND day BETWEEN ? AND ?)',
    [kind, first, last],
  );
  return {
    kind,
    enabled,
    name,
    mode,
    pillsPerDose,
    withFood,
    doses,
    times: timesOn(regimen, dayOf(present.now, present.zone) + 1),
    adherence: adherenceBetween(regimen, takenDays, first, last, present),
    presumedDays: daysBetween(first, last).filter(
      (day) => !takenDays.has(day) && periodOn(periods, day)?.presumedTaken,
    ).length,
  };
};

const FIRST_RECORD = jsonObject({
  day: `(SELECT min(day) FROM (
    SELECT min(firstDay) AS day FROM trackingPeriods
    UNION ALL SELECT (SELECT min(day) FROM intakes WHERE medication = kind) FROM medications))`,
  at: '(SELECT min(at) FROM appointments)',
});

/** The period ends today at the latest, and starts no earlier than the first record. */
export const loadReport = async (db: Db, request: ReportRequest, present: Present): Promise<Report> => {
  const { now, zone } = present;
  const last = Math.min(request.last, dayOf(now, zone));
  const earliest = await selectJson<{ day: number | null; at: number | null }>(db, FIRST_RECORD);
  const first = Math.max(
    request.first,
    Math.min(last, earliest.day ?? last, dayOf(earliest.at ?? now, zone)),
  );
  const medications: ReportedMedication[] = [];
  for (const kind of MEDICATION_KINDS) {
    const medication = await loadMedication(db, kind, { ...request, first, last }, present);
    if (medication) medications.push(medication);
  }
  const findings = await selectJson<Pick<Report, 'name' | 'labs' | 'results'>>(db, FINDINGS, {
    $from: instantOf(first, 0, zone),
    $until: Math.min(instantOf(last + 1, 0, zone), now + 1),
  });
  return { first, last, medications, ...findings };
};

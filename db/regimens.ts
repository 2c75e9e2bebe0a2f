import { DAY } from '@/constants/time';
import { COURSE_GAP } from '@/rules/protection';
import type { MedicationKind, Regimen } from '@/types/medication';
import type { Day, Instant } from '@/types/time';
import { type Db, jsonObject, type Params, selectJson } from './sql';
import { intakes, medications, prepPhases, schedules, trackingPeriods } from './tables';

/** How far the rules look back from an instant: a daily run's lead-in and its longest gap. */
export const RULE_LOOKBACK = 15 * DAY;

/** An on-demand course can outlast any window, so reading starts before the chain of pills that crosses `$from`. */
const courseStart = (from: string): string => `(
  SELECT takenAt - ${RULE_LOOKBACK} FROM intakes i
  WHERE medication = 'prep' AND takenAt <= ${from} AND NOT EXISTS (
    SELECT 1 FROM intakes p
    WHERE p.medication = 'prep' AND p.takenAt < i.takenAt AND p.takenAt > i.takenAt - ${COURSE_GAP})
  ORDER BY takenAt DESC LIMIT 1)`;

const prepModeAt = (at: string): string =>
  `coalesce(
  (SELECT mode FROM prepPhases WHERE at <= ${at} ORDER BY rowid DESC LIMIT 1),
  (SELECT mode FROM prepPhases ORDER BY rowid LIMIT 1))`;

/** The intakes from `from` on that the rules need, and always the latest one however old. */
export const intakesFrom = (from: string): string => `takenAt >= min(
  ${from},
  coalesce((SELECT max(takenAt) FROM intakes WHERE medication = m.kind), ${from}),
  coalesce(CASE WHEN m.kind = 'prep' AND ${prepModeAt(from)} = 'on_demand' THEN ${courseStart(from)} END, ${from}))`;

/** SQL for every regimen by kind, each with the intakes that meet `condition`. */
export const regimensJson = (condition: string): string => {
  const regimen = jsonObject({
    ...medications.fields('m'),
    schedules: schedules.list('WHERE medication = m.kind ORDER BY fromDay'),
    periods: trackingPeriods.list('WHERE medication = m.kind ORDER BY firstDay'),
    phases: prepPhases.list("WHERE m.kind = 'prep' ORDER BY rowid"),
    intakes: intakes.list(`WHERE medication = m.kind AND ${condition} ORDER BY takenAt, rowid`),
  });
  return `json((SELECT json_group_object(m.kind, ${regimen}) FROM medications m))`;
};

export type Regimens = Partial<Record<MedicationKind, Regimen>>;

const load = (db: Db, condition: string, params: Params): Promise<Regimens> =>
  selectJson(db, regimensJson(condition), params);

/** A regimen with the intakes that the rules need to judge one at `at`. */
export const loadRegimenAround = async (
  db: Db,
  kind: MedicationKind,
  at: Instant,
): Promise<Regimen | undefined> => {
  const params = { $kind: kind, $from: at - RULE_LOOKBACK, $to: at + RULE_LOOKBACK };
  return (await load(db, `m.kind = $kind AND ${intakesFrom('$from')} AND takenAt <= $to`, params))[kind];
};

/** Every regimen with what `dayState` needs for the days from `first` to `last`. */
export const loadRegimensForDays = (db: Db, first: Day, last: Day): Promise<Regimens> =>
  load(db, 'day BETWEEN $first AND $last', { $first: first - 1, $last: last + 1 });

/** Stores what differs between two states of a regimen, as `rules/setUp` returns them. */
export const storeRegimen = async (db: Db, before: Regimen | undefined, after: Regimen): Promise<void> => {
  await medications.put(db, [after]);
  await schedules.remove(db, 'WHERE medication = ?', [after.kind]);
  await schedules.put(db, after.schedules);
  await trackingPeriods.remove(db, 'WHERE medication = ?', [after.kind]);
  await trackingPeriods.put(db, after.periods);
  if (after.kind === 'prep') {
    await prepPhases.remove(db);
    await prepPhases.put(db, after.phases);
  }
  await intakes.put(
    db,
    after.intakes.filter((intake, index) => intake !== before?.intakes[index]),
  );
};

export const addToPillCount = async (db: Db, kind: MedicationKind, pills: number): Promise<void> => {
  await db.runAsync('UPDATE medications SET pillsLeft = max(0, pillsLeft + ?) WHERE kind = ?', [pills, kind]);
};

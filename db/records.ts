import { DAY, MINUTE } from '@/constants/time';
import { OVERVIEW_DAYS } from '@/rules/adherence';
import { WARNING_LIFETIME } from '@/rules/warnings';
import type { Records } from '@/types/situation';
import type { Instant } from '@/types/time';
import { encountersJson } from './encounters';
import { intakesFrom, regimensJson, RULE_LOOKBACK } from './regimens';
import { type Db, jsonObject, selectJson } from './sql';
import { appointments, dismissals, presses, profileTable, reminderMarks } from './tables';

const ENCOUNTERS_FROM = `($now - ${WARNING_LIFETIME})`;
const PREP_FROM = `(${ENCOUNTERS_FROM} - ${RULE_LOOKBACK})`;
const OTHERS_FROM = `($now - ${(OVERVIEW_DAYS + 5) * DAY})`;
const MAX_APPOINTMENTS = 60;

const RECORDS = jsonObject({
  profile: `json((SELECT ${jsonObject(profileTable.fields('profile'))} FROM profile))`,
  regimens: regimensJson(intakesFrom(`iif(m.kind = 'prep', ${PREP_FROM}, ${OTHERS_FROM})`)),
  encounters: encountersJson(`WHERE solo = 0 AND at > ${ENCOUNTERS_FROM} ORDER BY at, id`),
  dismissals: dismissals.list(
    `WHERE activityId IN (SELECT id FROM activities WHERE solo = 0 AND at > ${ENCOUNTERS_FROM})`,
  ),
  lastHivResultAt: `(
    SELECT max(at) FROM appointments a JOIN testResults r ON r.appointmentId = a.id
    WHERE a.at BETWEEN ${ENCOUNTERS_FROM} AND $now AND a.status <> 'cancelled'
      AND r.test = 'hiv' AND NOT r.custom AND r.result IN ('negative', 'positive'))`,
  appointments: appointments.list(
    `WHERE at > $now AND status = 'planned' AND reminderMinutesBefore IS NOT NULL
     ORDER BY at - reminderMinutesBefore * ${MINUTE} LIMIT ${MAX_APPOINTMENTS}`,
  ),
  unansweredPresses: presses.list('WHERE unanswered ORDER BY at'),
  marks: reminderMarks.list('ORDER BY at, id'),
});

/** Everything that the rules read, in one query. */
export const loadRecords = (db: Db, now: Instant): Promise<Records> => selectJson(db, RECORDS, { $now: now });

// Plays a scenario through the app's own commands. The format is in tests/scenarios/README.md.
import { DAY } from '@/constants/time';
import { loadDoseHistory } from '@/db/adherence';
import { intakes, partners } from '@/db/tables';
import { adherenceBetween, fourWeeks } from '@/rules/adherence';
import { isLowStock } from '@/rules/stock';
import { isoDate } from '@/rules/time';
import { readDatabase } from '@/services/database';
import { deleteActivity, saveActivity } from '@/store/activities';
import { currentEvaluated } from '@/store/app';
import { confirmDose, deleteIntake, saveIntake } from '@/store/intakes';
import { addRefill, hideMedication, saveMedication } from '@/store/medications';
import { deletePartner, savePartner } from '@/store/partners';
import { updateProfile } from '@/store/profile';
import { Refusal } from '@/store/refusal';
import { clock, readClock } from '../support/clock';
import { freshInstall, openAppAt } from '../support/device';
import { notifications } from '../support/notifications';

const iso = (at) => (at == null ? null : new Date(at).toISOString().replace('.000Z', 'Z'));
const given = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));
const minutesOf = (time) => Number(time.slice(0, 2)) * 60 + Number(time.slice(3));

const medicationFacts = async (regimen, situation) => {
  const { kind } = regimen;
  const present = readClock();
  const history = await readDatabase((db) => loadDoseHistory(db, kind));
  const first = regimen.periods[0]?.firstDay ?? situation.today;
  const { missedDays } = adherenceBetween(
    history.regimen,
    history.takenDays,
    first,
    situation.today,
    present,
  );
  const reminders = notifications
    .pending()
    .filter(({ confirm, at }) => confirm?.medication === kind && at < present.now + DAY);
  return Object.entries({
    intakes: (await readDatabase((db) => intakes.all(db, 'WHERE medication = ?', [kind]))).length,
    pillsLeft: regimen.pillsLeft,
    lowStock: isLowStock(regimen),
    nextDose: iso(situation.standings.find((standing) => standing.kind === kind)?.nextDoseAt),
    adherence: regimen.mode === 'daily' ? fourWeeks(regimen, present).percent : null,
    missedDays: missedDays.map(isoDate),
    reminders: kind === 'doxypep' ? null : reminders.map(({ at }) => iso(at)),
  }).map(([fact, value]) => [`${kind}.${fact}`, value]);
};

export const currentFacts = async () => {
  const { records, situation } = currentEvaluated();
  const perMedication = await Promise.all(
    Object.values(records.regimens).map((one) => medicationFacts(one, situation)),
  );
  const onDemand = records.regimens.prep?.enabled && records.regimens.prep.mode === 'on_demand';
  return {
    ...Object.fromEntries(perMedication.flat()),
    'prep.state': situation.protection?.state ?? null,
    'prep.pillsOwed': onDemand ? (situation.course?.owed.length ?? 0) : null,
    'prep.overdue': onDemand ? (situation.course?.overdue ?? false) : null,
    'doxypep.deadline': iso(situation.doxyWindows[0]?.deadline),
    'doxypep.notBefore': iso(situation.doxyNotBefore),
  };
};

const partnerById = (id) => readDatabase((db) => partners.first(db, 'WHERE id = ?', [id ?? null]));

/** Each takes the step and the scenario's labels, and returns the id of what it made. */
const ACTIONS = {
  status: ({ hiv }) => updateProfile({ hivStatus: hiv }),
  setup: ({ med, mode, times, pills, pillsPerDose, repeatEveryMin, pillsAfterSex, alreadyTaking }) =>
    saveMedication(
      med,
      given({
        mode,
        times: times?.map(minutesOf),
        pillsLeft: pills,
        pillsPerDose,
        repeatEveryMin,
        pillsAfterSex,
        alreadyTaking,
      }),
    ),
  hide: ({ med }) => hideMedication(med),
  show: ({ med }) => saveMedication(med, {}),
  confirm: async ({ med, source = 'app' }) => {
    const outcome = await confirmDose({ medication: med, source });
    const asked = outcome.type === 'ask' && source === 'app';
    return (asked ? await confirmDose({ medication: med, source, dose: outcome.dose }) : outcome).intake?.id;
  },
  log: async ({ med, when, pills }) => {
    const usual = currentEvaluated().records.regimens[med]?.pillsPerDose;
    return (
      await saveIntake({
        medication: med,
        takenAt: when ? Date.parse(when) : clock.now,
        pills: pills ?? usual,
      })
    ).id;
  },
  deleteIntake: async ({ id }, ids) => void (await deleteIntake(ids.get(`intake ${id}`) ?? id)),
  refill: async ({ med, pills }) =>
    void (await addRefill(med, pills ?? currentEvaluated().records.regimens[med].refillSize)),
  partner: async ({ id, trusted, hiv }, ids) => {
    const blank = { name: id, gender: 'undisclosed', hivStatus: 'unknown', trusted: false, info: null };
    return savePartner({
      ...blank,
      ...(await partnerById(ids.get(`partner ${id}`))),
      ...given({ trusted, hivStatus: hiv }),
    });
  },
  deletePartner: async ({ id }, ids) => void (await deletePartner(ids.get(`partner ${id}`) ?? id)),
  activity: async ({ id, when, partners: labels = [], solo = false, condom = null }, ids) => {
    const known = await Promise.all(labels.map((label) => partnerById(ids.get(`partner ${label}`))));
    const participants = known.map((partner) => ({
      partnerId: partner?.id ?? null,
      trusted: false,
      hivStatus: 'unknown',
    }));
    return saveActivity({
      id: ids.get(`activity ${id}`),
      at: when ? Date.parse(when) : clock.now,
      solo,
      condom,
      participants,
    });
  },
  deleteActivity: async ({ id }, ids) => {
    await deleteActivity(ids.get(`activity ${id}`) ?? id);
    ids.delete(`activity ${id}`);
  },
  zone: () => undefined,
};

/** Returns the facts at each `check` step. */
export const play = async ({ zone, steps }) => {
  await freshInstall(steps[0]?.at, zone);
  const ids = new Map();
  const reports = [];
  for (const step of steps) {
    if (step.do === 'zone') clock.setZone(step.zone);
    const { situation } = await openAppAt(step.at);
    if (step.do === 'check') {
      const labelOf = (id) => [...ids].find(([, stored]) => stored === id)[0].slice('activity '.length);
      const warnings = situation.warnings
        .map(({ kind, activityId }) => `${kind}:${labelOf(activityId)}`)
        .sort();
      reports.push({ ...(await currentFacts()), warnings });
      continue;
    }
    if (!ACTIONS[step.do]) throw new Error(`Unknown step "${step.do}"`);
    try {
      const made = await ACTIONS[step.do](step, ids);
      const noun = step.do === 'confirm' || step.do === 'log' ? 'intake' : step.do;
      if (made) ids.set(`${noun} ${step.id ?? made}`, made);
    } catch (error) {
      // The app turned the step down, as it would for a user.
      if (!(error instanceof Refusal)) throw error;
    }
  }
  return reports;
};

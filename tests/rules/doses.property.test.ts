import fc from 'fast-check';
import { DAY, HOUR, MINUTE } from '@/constants/time';
import { intakes } from '@/db/tables';
import { dayOf, instantOf } from '@/rules/time';
import { readDatabase } from '@/services/database';
import { currentEvaluated } from '@/store/app';
import { confirmDose, deleteIntake, saveIntake } from '@/store/intakes';
import { addRefill, hideMedication, saveMedication } from '@/store/medications';
import { INTAKE_SOURCES } from '@/types/medication';
import { clock } from '../support/clock';
import { freshInstall, openAppAt } from '../support/device';
import { notifications } from '../support/notifications';
import { holds } from '../support/property';

const zone = fc.constantFrom(
  'Europe/Berlin',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'America/Santiago',
);
const minute = fc.integer({ min: 0, max: 47 }).map((half) => half * 30);
const times = fc.oneof(
  minute.map((one) => [one]),
  fc.tuple(minute, fc.integer({ min: 8, max: 16 })).map(([one, hours]) => [one, (one + hours * 60) % 1440]),
);
const action = fc.oneof(
  {
    weight: 10,
    arbitrary: fc.record({ do: fc.constant('confirm'), source: fc.constantFrom(...INTAKE_SOURCES) }),
  },
  fc.record({
    do: fc.constant('log'),
    hoursAgo: fc.integer({ min: 0, max: 60 }),
    pills: fc.integer({ min: 1, max: 3 }),
  }),
  fc.record({ do: fc.constant('delete'), index: fc.nat() }),
  fc.record({ do: fc.constant('zone'), zone }),
  fc.record({ do: fc.constant('retime'), times }),
  fc.record({ do: fc.constantFrom('hide', 'show', 'show', 'refill') }),
);
const wait = fc.oneof(fc.integer({ min: 0, max: 20 }), fc.integer({ min: 20, max: 16 * 60 }));
const history = fc.record({
  zone,
  // Each lies just before a clock change in some of the zones.
  start: fc.constantFrom(
    '2027-03-12T05:00:00Z',
    '2027-03-26T11:00:00Z',
    '2027-04-01T20:00:00Z',
    '2027-10-29T16:30:00Z',
  ),
  setUp: fc.record({
    times,
    pillsLeft: fc.nat(9),
    pillsPerDose: fc.constantFrom(1, 2),
    repeatEveryMin: fc.constantFrom(null, 5, 60),
  }),
  steps: fc.array(fc.record({ wait, action }), { minLength: 12, maxLength: 30 }),
});

const stored = () => readDatabase((db) => intakes.all(db, 'ORDER BY takenAt'));
const art = () => currentEvaluated().records.regimens.art;

const ACTIONS = {
  confirm: async ({ source }) => {
    const outcome = await confirmDose({ medication: 'art', source });
    return outcome.type === 'ask' && source === 'app'
      ? confirmDose({ medication: 'art', source, dose: outcome.dose })
      : outcome;
  },
  log: ({ hoursAgo, pills }) =>
    saveIntake({ medication: 'art', takenAt: clock.now - hoursAgo * HOUR, pills }),
  delete: ({ index }, before) => before.length > 0 && deleteIntake(before[index % before.length].id),
  zone: (step) => clock.setZone(step.zone),
  retime: (step) => saveMedication('art', { times: step.times }),
  hide: () => hideMedication('art'),
  show: () => saveMedication('art', {}),
  refill: () => addRefill('art', 5),
};

/** Checks after every step of random histories. */
const always = (check) =>
  holds(
    history,
    async ({ zone: name, start, setUp, steps }) => {
      await freshInstall(start, name);
      await saveMedication('art', setUp);
      let supplied = setUp.pillsLeft;
      for (const step of steps) {
        await openAppAt(clock.now + step.wait * MINUTE);
        const before = await stored();
        const outcome = await ACTIONS[step.action.do](step.action, before);
        if (step.action.do === 'refill') supplied += 5;
        await openAppAt(clock.now);
        await check({ before, after: await stored(), outcome, action: step.action, supplied });
      }
    },
    10,
  );

/** The one case in which a logged dose is rightly due again: it was logged over 12 hours further east. */
const loggedHere = (all, { day, slot }) =>
  all.some(
    (one) =>
      one.day === day && one.slot === slot && one.utcOffset - clock.zone.offsetAt(clock.now) <= 12 * 60,
  );

test('Confirm never doubles a dose', () =>
  always(({ before, after, outcome, action: { do: kind } }) => {
    if (kind !== 'confirm') return;
    expect(after).toHaveLength(before.length + (outcome.type === 'logged' ? 1 : 0));
    if (outcome.type !== 'logged') return;
    expect(loggedHere(before, outcome.intake)).toBe(false);
    expect(before.filter(({ takenAt }) => clock.now - takenAt < 2 * HOUR)).toEqual([]);
  }));

test('no logged dose is reminded, and nothing is while hidden', () =>
  always(({ after }) => {
    const doses = [...notifications.pending(), ...notifications.onShow.values()].flatMap(
      ({ confirm }) => confirm?.dose ?? [],
    );
    expect(doses.filter((dose) => !art().enabled || loggedHere(after, dose))).toEqual([]);
  }));

test('no due dose lacks a reminder, within the limit of 60', () =>
  always(({ after }) => {
    const pending = notifications.pending();
    expect(pending.length).toBeLessThanOrEqual(60);
    if (!art().enabled) return;
    const { fromDay, times: minutes } = art().schedules.at(-1);
    const today = dayOf(clock.now, clock.zone);
    const owed = Array.from({ length: minutes.length === 1 ? 30 : 20 }, (_, ahead) => today + ahead)
      .filter((day) => day >= fromDay && day >= art().periods.at(-1).firstDay)
      .flatMap((day) => minutes.map((time, slot) => ({ day, slot, at: instantOf(day, time, clock.zone) })))
      .filter(
        ({ day, slot, at }) => at > clock.now && !after.some((one) => one.day === day && one.slot === slot),
      );
    expect(owed.filter(({ at }) => !pending.some((request) => request.at === at && request.confirm))).toEqual(
      [],
    );
    expect(pending.at(-1).at - clock.now).toBeGreaterThan(19 * DAY);
  }));

test('stock never goes below 0, and every pill is accounted for', () =>
  always(({ after, supplied }) => {
    expect(art().pillsLeft).toBeGreaterThanOrEqual(0);
    expect(art().pillsLeft).toBe(
      after.reduce((left, { pillsSubtracted }) => left - pillsSubtracted, supplied),
    );
  }));

test('replanning twice changes nothing', () =>
  always(async () => {
    const { changes } = notifications;
    await openAppAt(clock.now);
    expect(notifications.changes).toBe(changes);
  }));

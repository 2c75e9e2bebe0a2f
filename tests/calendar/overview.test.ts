import fc from 'fast-check';
import { loadOverview, loadSinceStart } from '@/db/overview';
import { loadRegimensForDays } from '@/db/regimens';
import { intakes, trackingPeriods } from '@/db/tables';
import { dayState } from '@/rules/adherence';
import { dayFromIso, daysBetween } from '@/rules/time';
import { readDatabase } from '@/services/database';
import { commit } from '@/store/commit';
import { hideMedication, saveMedication } from '@/store/medications';
import { readClock } from '../support/clock';
import { freshInstall, openAppAt } from '../support/device';
import { holds } from '../support/property';
import { book, intakeRow, logSoloAt, take } from './records';

const START = dayFromIso('2027-03-01');
const overview = () => readDatabase((db) => loadOverview(db, readClock()));
const sinceStart = (kind) => readDatabase((db) => loadSinceStart(db, kind, readClock()));
const takeOn = (medication, days) =>
  commit((db) =>
    intakes.put(
      db,
      days.map((day) => intakeRow(medication, START + day, 9 * 60, 60)),
    ),
  );

beforeEach(() => freshInstall('2027-03-01T07:00:00+01:00'));

test('the four weeks forget old missed days, and since the start keeps them', async () => {
  await saveMedication('art', {});
  await openAppAt('2027-04-10T08:00:00+02:00');
  await takeOn('art', daysBetween(10, 39));
  const { daily, counts } = await overview();
  expect(daily).toMatchObject([
    {
      kind: 'art',
      recent: { taken: 28, missed: 0, percent: 100 },
    },
  ]);
  expect(await sinceStart('art')).toEqual({ taken: 30, missed: 10, percent: 75, firstDay: START });
  expect(counts.doses).toBe(28);
});

test('a pill on the day of set-up counts, though that day was not due', async () => {
  await openAppAt('2027-03-01T12:00:00+01:00');
  await saveMedication('art', {});
  await take('art', '2027-03-01T12:00:00+01:00');
  await openAppAt('2027-03-03T08:00:00+01:00');
  expect(await sinceStart('art')).toEqual({
    taken: 1,
    missed: 1,
    percent: 50,
    firstDay: START,
  });
});

test('on-demand pills before and between daily stretches are left out of adherence', async () => {
  await saveMedication('prep', { mode: 'on_demand' });
  await openAppAt('2027-03-10T08:00:00+01:00');
  await take('prep', '2027-03-02T18:00:00+01:00', { pills: 2 });
  await take('prep', '2027-03-03T18:00:00+01:00');
  expect((await overview()).daily).toEqual([]);

  await saveMedication('prep', { mode: 'daily' });
  await openAppAt('2027-03-12T08:00:00+01:00');
  await take('prep', '2027-03-10T09:00:00+01:00');
  await saveMedication('prep', { mode: 'on_demand' });

  await openAppAt('2027-03-20T08:00:00+01:00');
  await take('prep', '2027-03-15T18:00:00+01:00', { pills: 2 });
  await take('prep', '2027-03-20T07:00:00+01:00', { pills: 2 });
  await saveMedication('prep', { mode: 'daily' });
  // 10 March and today are taken, and 11 March is missed.
  expect((await overview()).daily[0].recent).toMatchObject({ taken: 2, missed: 1 });
  expect(await sinceStart('prep')).toEqual({
    taken: 2,
    missed: 1,
    percent: 67,
    firstDay: START + 9,
  });
});

test('a hidden medication has no figure and no doses in the count', async () => {
  await saveMedication('art', {});
  await take('art', '2027-03-01T07:00:00+01:00');
  await hideMedication('art');
  expect(await overview()).toEqual({ daily: [], counts: { doses: 0, activities: 0, checkUps: 0 } });
});

test('activities and check-ups count from the first of the 28 days until now', async () => {
  await logSoloAt('2027-02-01T23:59:00+01:00');
  await logSoloAt('2027-02-02T00:00:00+01:00');
  await logSoloAt('2027-03-01T06:00:00+01:00');
  await book('2027-02-01T23:59:00+01:00', 'done');
  await book('2027-02-02T00:00:00+01:00', 'done');
  await book('2027-02-10T10:00:00+01:00', 'cancelled');
  await book('2027-03-01T07:01:00+01:00');
  expect((await overview()).counts).toEqual({ doses: 0, activities: 2, checkUps: 1 });
});

const LENGTH = 60;
const pill = fc.record({
  minute: fc.integer({ min: 0, max: 1439 }),
  utcOffset: fc.constantFrom(60, 60, 120, 540, -480),
  slot: fc.constantFrom(0, 1),
});
const history = fc.record({
  times: fc.constantFrom([9 * 60], [23 * 60], [8 * 60, 20 * 60]),
  days: fc.array(fc.uniqueArray(pill, { maxLength: 2, selector: ({ minute }) => minute }), {
    minLength: LENGTH,
    maxLength: LENGTH,
  }),
  edges: fc.uniqueArray(fc.integer({ min: 0, max: LENGTH - 1 }), { minLength: 5, maxLength: 5 }),
  presumedTaken: fc.boolean(),
  hour: fc.integer({ min: 0, max: 23 }),
});

test('since the start agrees with the state of each day, through pauses and travel', async () => {
  let daysLostToTravel = 0;
  await holds(
    history,
    async ({ times, days, edges, presumedTaken, hour }) => {
      await freshInstall('2027-03-01T00:00:00+01:00');
      await saveMedication('art', { times });
      const [a, b, c, d, e] = [...edges].sort((x, y) => x - y).map((edge) => START + edge);
      await commit(async (db) => {
        await trackingPeriods.remove(db);
        await trackingPeriods.put(db, [
          { medication: 'art', firstDay: a, lastDay: b, presumedTaken },
          { medication: 'art', firstDay: c, lastDay: d, presumedTaken: false },
          { medication: 'art', firstDay: e, lastDay: null, presumedTaken: false },
        ]);
        const rows = days.flatMap((pills, index) =>
          pills.map(({ minute, utcOffset, slot }) =>
            intakeRow('art', START + index, minute, utcOffset, { slot: slot % times.length }),
          ),
        );
        await intakes.put(db, rows);
      });
      await openAppAt(`2027-04-30T${String(hour).padStart(2, '0')}:00:00+02:00`);

      const present = readClock();
      const { art } = await readDatabase((db) => loadRegimensForDays(db, START, START + LENGTH));
      const states = daysBetween(START, START + LENGTH).map((day) => dayState(art, day, present));
      const count = (...wanted) => states.filter((state) => wanted.includes(state)).length;
      daysLostToTravel += states.slice(e - START).filter((state) => state === 'not_due').length;
      expect(await readDatabase((db) => loadSinceStart(db, 'art', present))).toMatchObject({
        taken: count('taken', 'partial'),
        missed: count('missed'),
      });
    },
    40,
  );
  expect(daysLostToTravel).toBeGreaterThan(0);
});

import { loadActivityTotals, loadRanking } from '@/db/statistics';
import { places } from '@/db/tables';
import { dayFromIso, isoDate } from '@/rules/time';
import { readDatabase } from '@/services/database';
import { saveActivity } from '@/store/activities';
import { commit } from '@/store/commit';
import { deletePartner, savePartner } from '@/store/partners';
import { clock } from '../support/clock';
import { freshInstall } from '../support/device';
import { logSoloAt } from './records';

const meet = (partnerIds, placeId = null) =>
  saveActivity({
    at: clock.now,
    solo: false,
    placeId,
    participants: partnerIds.map((partnerId) => ({ partnerId, trusted: false, hivStatus: 'unknown' })),
  });
const partner = (name) =>
  savePartner({ name, gender: 'undisclosed', hivStatus: 'unknown', trusted: false, info: null });
const ranking = async (subject, limit) => {
  const { entries, more } = await readDatabase((db) => loadRanking(db, subject, limit));
  return { more, lines: entries.map(({ name, count }) => `${name} ${count}`) };
};

beforeEach(() => freshInstall('2027-03-15T12:00:00+01:00'));

test('months are counted by the date where it happened, and totals cover all time', async () => {
  await logSoloAt('2026-03-31T23:59:00+02:00');
  await logSoloAt('2026-04-01T00:00:00+02:00');
  await logSoloAt('2027-02-28T23:59:00+01:00');
  await logSoloAt('2027-03-01T00:00:00+01:00');
  await meet([null]);
  clock.setZone('America/Los_Angeles');

  const { months, ...totals } = await readDatabase((db) => loadActivityTotals(db, dayFromIso('2027-03-15')));
  expect(totals).toEqual({ partnered: 1, solo: 4 });
  expect(isoDate(months[0].month)).toBe('2026-04-01');
  expect(months.map(({ count }) => count)).toEqual([1, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1, 2]);
});

test('partners rank by count and then by name, without unknown or deleted ones', async () => {
  const [zoe, ali, bo, gone] = await Promise.all(['Zoë', 'ali', "Bo'; --", 'Gone', 'Never met'].map(partner));
  await meet([zoe, bo, null]);
  await meet([zoe, ali, gone]);
  await deletePartner(gone);
  expect(await ranking('partners', 2)).toEqual({ more: true, lines: ['Zoë 2', 'ali 1'] });
  expect(await ranking('partners', 3)).toEqual({ more: false, lines: ['Zoë 2', 'ali 1', "Bo'; -- 1"] });
});

test('places rank by count, without those that no activity has', async () => {
  const rows = ['Home', 'Lisbon', 'Clinic'].map((id) => ({ id, label: id, labelKey: id, lat: 0, lon: 0 }));
  await commit((db) => places.put(db, rows));
  for (const placeId of ['Home', 'Lisbon', 'Lisbon', null]) await meet([], placeId);
  expect(await ranking('places', 5)).toEqual({ more: false, lines: ['Lisbon 2', 'Home 1'] });
});

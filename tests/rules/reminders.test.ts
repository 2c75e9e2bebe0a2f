import { DAY, HOUR } from '@/constants/time';
import { saveActivity } from '@/store/activities';
import { currentEvaluated } from '@/store/app';
import { dismissWarnings } from '@/store/dismissals';
import { confirmDose } from '@/store/intakes';
import { addRefill, correctPillCount, saveMedication } from '@/store/medications';
import { savePartner } from '@/store/partners';
import { setPreferences } from '@/store/preferences';
import { clock } from '../support/clock';
import { freshInstall, openAppAt } from '../support/device';
import { notifications } from '../support/notifications';

const START = Date.parse('2027-03-01T07:00:00+01:00');
const sex = (at, participants = []) => saveActivity({ at, solo: false, participants });

/** Opens the app every `everyHours` for `hours`, and returns the hours after START at which that topic fired. */
const firedOver = async (topic, hours, everyHours = 0.5) => {
  const end = clock.now + hours * HOUR;
  while (clock.now < end) await openAppAt(clock.now + everyHours * HOUR);
  notifications.pending();
  return notifications.fired.filter(({ id }) => id.startsWith(topic)).map(({ at }) => (at - START) / HOUR);
};

beforeEach(() => freshInstall(START));

test('a DoxyPEP window is reminded after 2, 22, 48 and 68 hours', async () => {
  await saveMedication('doxypep', {});
  await sex(START);
  expect(await firedOver('window', 80, 5)).toEqual([2, 22, 48, 68]);
});

test('window reminders that the 24 h spacing forbids become one, when it allows', async () => {
  await saveMedication('doxypep', {});
  await confirmDose({ medication: 'doxypep', source: 'app' });
  await openAppAt(START + HOUR);
  await sex(START + HOUR);
  expect(await firedOver('window', 80, 5)).toEqual([24, 49, 69]);
});

test('an unprotected exposure is reminded once, an hour after it is logged', async () => {
  await saveMedication('prep', { mode: 'on_demand' });
  await sex(START - 10 * HOUR);
  expect(await firedOver('warning', 6)).toEqual([1]);
});

test('sex in the 2 h wait is reminded with the app closed', async () => {
  await saveMedication('prep', { mode: 'on_demand' });
  await confirmDose({ medication: 'prep', source: 'app' });
  await openAppAt(START + HOUR);
  await sex(START + HOUR);
  await openAppAt(START + 1.5 * HOUR);
  expect(await firedOver('warning', 60, 60)).toEqual([2]);
});

test('a warning that time alone raises is reminded once, whether or not the app is opened', async () => {
  for (const everyHours of [60, 1.5]) {
    await freshInstall(START);
    await saveMedication('prep', { mode: 'on_demand' });
    await confirmDose({ medication: 'prep', source: 'app' });
    await openAppAt(START + 4 * HOUR);
    await sex(START + 4 * HOUR);
    expect((await firedOver('warning', 60, everyHours)).map(Math.round)).toEqual([37]);
  }
});

test('a warning that a change of trust raises is reminded too', async () => {
  await saveMedication('prep', { mode: 'on_demand' });
  const partner = { name: 'Kai', gender: 'man', hivStatus: 'unknown', info: null };
  const id = await savePartner({ ...partner, trusted: true });
  await sex(START, [{ partnerId: id, trusted: true, hivStatus: 'unknown' }]);
  await openAppAt(START + 5 * HOUR);
  await savePartner({ ...partner, id, trusted: false });
  expect(await firedOver('warning', 4)).toEqual([6]);
});

test('a dismissed warning is not reminded', async () => {
  await saveMedication('prep', { mode: 'on_demand' });
  await dismissWarnings([{ activityId: await sex(START), kind: 'unprotected' }]);
  expect(await firedOver('warning', 3)).toEqual([]);
});

test('low stock is reminded once, an hour after the next dose time, and again after it runs low anew', async () => {
  await saveMedication('art', { pillsLeft: 7 });
  expect(await firedOver('stock', 60, 4)).toEqual([3]);
  await addRefill('art', 30);
  await correctPillCount('art', 2);
  expect(await firedOver('stock', 48, 4)).toEqual([3, 75]);
});

test('low stock is not reminded while the counter is hidden', async () => {
  setPreferences({ showPillCounter: false });
  await saveMedication('art', { pillsLeft: 0 });
  expect(await firedOver('stock', 30, 10)).toEqual([]);
});

test('reminders end with a notice to open the app, never in silence', async () => {
  await saveMedication('art', { repeatEveryMin: 10 });
  await openAppAt(START);
  const pending = notifications.pending();
  expect(pending.at(-1).reminderId).toBe('notice');
  expect(pending.at(-2).at - START).toBeGreaterThan(30 * DAY);
});

test('a course that outlasts the recent records is still a course', async () => {
  await saveMedication('prep', { mode: 'on_demand' });
  for (let day = 0; day < 130; day++) {
    clock.set(START + day * DAY);
    await confirmDose({ medication: 'prep', source: 'app' });
  }
  expect(currentEvaluated().situation.course.loading.takenAt).toBe(START);
  expect(currentEvaluated().situation.protection.state).toBe('protected');
});

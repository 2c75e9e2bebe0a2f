import { HOUR } from '@/constants/time';
import { activityPartners, dismissals, partners, places } from '@/db/tables';
import { draftOf, storedValues } from '@/screens/ActivityEditor/values';
import { readDatabase } from '@/services/database';
import { healthStore } from '@/services/healthStore';
import { deleteActivity, saveActivity } from '@/store/activities';
import { currentEvaluated } from '@/store/app';
import { commit } from '@/store/commit';
import { dismissWarnings } from '@/store/dismissals';
import { showSnack, useFeedback } from '@/store/feedback';
import { removeHealthSample } from '@/store/healthSamples';
import { saveMedication } from '@/store/medications';
import { deletePartner } from '@/store/partners';
import { clock } from '../support/clock';
import { freshInstall } from '../support/device';
import { log, meet, stored, STRANGER } from './support';

const HOME = { label: 'Home', coordinates: '52.5, 13.4' };
const all = (table) => readDatabase((db) => table.all(db));
const warnings = () => currentEvaluated().situation.warnings;

/** Saves the activity as its editor would, with those fields changed. */
const edit = async (id, changes = {}) => {
  const values = { ...storedValues(await stored(id)), ...changes };
  return saveActivity(draftOf(id, values.at, values));
};

/** The health store works through its changes in order, so this one ends after all earlier ones. */
const samplesSettled = () => removeHealthSample({ id: 'none', healthSampleId: null });
const samples = new Map();

beforeEach(async () => {
  await freshInstall();
  await saveMedication('prep', { mode: 'on_demand' });
  samples.clear();
  showSnack(null);
  jest.spyOn(healthStore, 'access').mockResolvedValue('granted');
  jest.spyOn(healthStore, 'remove').mockImplementation(async (id) => void samples.delete(id));
  jest.spyOn(healthStore, 'write').mockImplementation(async ({ id, at, condom }) => {
    samples.set(id, { at, condom });
    return `sample of ${id}`;
  });
});

test('a future time is refused, and its new partner and place are not stored', async () => {
  const draft = { participants: [{ ...STRANGER, name: 'Noa' }], place: HOME };
  await expect(log({ ...draft, at: clock.now + 1 })).rejects.toMatchObject({ field: 'at' });
  expect([await all(partners), await all(places)]).toEqual([[], []]);

  const { participants, place } = await stored(await log(draft));
  expect(participants).toEqual([{ ...STRANGER, partnerId: (await all(partners))[0].id, name: 'Noa' }]);
  expect(place).toMatchObject({ label: 'Home', lat: 52.5 });
});

test("a deleted partner's trust and status survive an edit", async () => {
  const sam = await meet('Sam', { trusted: true, hivStatus: 'positive_undetectable' });
  const id = await log({ participants: [sam] });
  await deletePartner(sam.partnerId);
  await edit(id, { at: clock.now - HOUR, notes: 'Later' });
  expect((await stored(id)).participants).toEqual([{ ...sam, partnerId: null, name: null }]);
  expect(warnings()).toEqual([]);
});

test('a field that a draft leaves out keeps its value', async () => {
  const id = await log({ condom: true, notes: 'Kept', place: HOME, kinks: [{ term: 'Toys', who: 'me' }] });
  const before = await stored(id);
  await log({ id });
  expect(await stored(id)).toEqual(before);
});

test.each([
  ['time', () => ({ at: clock.now - HOUR }), false],
  ['partners', () => ({ participants: [STRANGER, STRANGER] }), false],
  ['condom', () => ({ condom: false }), false],
  ['notes, kinks and place', () => ({ notes: 'x', kinks: [{ term: 'Toys', who: 'me' }], place: HOME }), true],
])('W8: after editing the %s', async (_, changes, dismissed) => {
  const id = await log({ participants: [STRANGER] });
  await dismissWarnings([{ activityId: id, kind: 'unprotected' }]);
  await edit(id, changes());
  expect(warnings()).toMatchObject([{ activityId: id, kind: 'unprotected', dismissed }]);
});

test('undoing a delete restores partners, kinks, place, dismissals and the health sample', async () => {
  const id = await log({
    participants: [await meet('Sam'), { ...STRANGER, trusted: true }],
    kinks: [
      { term: 'Wax', who: 'partner' },
      { term: 'Toys', who: 'me' },
    ],
    place: HOME,
    notes: 'Notes',
    healthWanted: true,
  });
  await dismissWarnings([{ activityId: id, kind: 'unprotected' }]);
  await samplesSettled();
  const everything = async () => [
    await stored(id),
    await all(activityPartners),
    await all(dismissals),
    warnings(),
    samples.size,
  ];
  const before = await everything();
  expect(before[0].savedToHealth).toBe(true);

  const undo = await deleteActivity(id);
  await samplesSettled();
  expect(await everything()).toEqual([null, [], [], [], 0]);
  await undo();
  await samplesSettled();
  expect(await everything()).toEqual(before);
});

test('undo works after the partner and the place have been deleted too', async () => {
  const sam = await meet('Sam', { trusted: true });
  const id = await log({ participants: [sam], place: HOME });
  const undo = await deleteActivity(id);
  await deletePartner(sam.partnerId);
  await commit((db) => places.remove(db));
  await undo();
  expect(await stored(id)).toMatchObject({ place: null, participants: [{ partnerId: null, trusted: true }] });
});

test('edits carry over to the health sample, and a refusal never fails the save', async () => {
  const id = await log({ healthWanted: true });
  await samplesSettled();
  await edit(id, { condom: true });
  await samplesSettled();
  expect(samples.get(id)).toEqual({ at: clock.now, condom: true });

  healthStore.write.mockRejectedValueOnce(new Error('Refused'));
  await edit(id, { at: clock.now - HOUR });
  await samplesSettled();
  expect(await stored(id)).toMatchObject({ at: clock.now - HOUR, savedToHealth: false });
  expect(useFeedback.getState().snack.message).toMatch(/^The activity is saved, but/);

  await edit(id, { healthWanted: false });
  await samplesSettled();
  expect(samples.size).toBe(0);
});

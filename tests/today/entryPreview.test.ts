import { dayFromIso } from '@/rules/time';
import { previewEntry } from '@/screens/IntakeEditor/preview';
import { currentEvaluated } from '@/store/app';
import { saveIntake } from '@/store/intakes';
import { saveMedication } from '@/store/medications';
import { clock } from '../support/clock';
import { freshInstall, openAppAt } from '../support/device';

const at = (time) => Date.parse(`2027-03-${time}:00+01:00`);
const MARCH_2 = dayFromIso('2027-03-02');

const setUp = async (kind, changes) => {
  await freshInstall();
  await saveMedication(kind, changes);
  await openAppAt(at('09T12:00'));
};

const preview = (kind, time, entry) =>
  previewEntry(
    currentEvaluated().records.regimens[kind],
    { edited: null, named: null, pills: 1, ...entry },
    { now: at(time), zone: clock.zone },
  );

test('an edited intake keeps its named dose until its time moves to another dose', async () => {
  await setUp('art', { times: [8 * 60, 20 * 60] });
  const morning = { day: MARCH_2, slot: 0 };
  const edited = await saveIntake({ medication: 'art', takenAt: at('02T15:00'), pills: 1, dose: morning });
  expect(preview('art', '02T15:10', { edited })).toMatchObject({ dose: morning, note: null });
  expect(preview('art', '03T20:00', { edited }).dose).toEqual({ day: MARCH_2 + 1, slot: 1 });
  expect(preview('art', '02T08:00').note).toEqual({ kind: 'extra', other: edited });
});

test('a named dose holds past midnight, and gives way when the date moves far from it', async () => {
  await setUp('art', {});
  const named = { day: MARCH_2, slot: 0 };
  expect(preview('art', '03T01:00', { named }).dose).toEqual(named);
  expect(preview('art', '06T09:00', { named }).dose).toEqual({ day: MARCH_2 + 4, slot: 0 });
});

test('on-demand pills are suggested by the course at the time of the entry', async () => {
  await setUp('prep', { mode: 'on_demand' });
  await saveIntake({ medication: 'prep', takenAt: at('02T18:00'), pills: 2 });
  expect(preview('prep', '02T22:00')).toMatchObject({ usualPills: 1, note: { kind: 'tooSoon' } });
  expect(preview('prep', '03T18:00')).toMatchObject({ usualPills: 1, note: null, dose: null });
  expect(preview('prep', '06T18:00')).toMatchObject({ usualPills: 2, note: { kind: 'noCourse' } });
});

test('DoxyPEP cautions within 24 h on either side of a dose, but not about the dose being edited', async () => {
  await setUp('doxypep', {});
  const edited = await saveIntake({ medication: 'doxypep', takenAt: at('03T10:00'), pills: 1 });
  const notes = ['02T10:00', '02T10:01', '04T09:59', '04T10:00'].map(
    (time) => preview('doxypep', time).note?.kind,
  );
  expect(notes).toEqual([undefined, 'doxySpacing', 'doxySpacing', undefined]);
  expect(preview('doxypep', '03T11:00', { edited }).note).toBeNull();
});

import { checkPlace } from '@/components/places/checkPlace';
import { listPlaceUses, searchPlaces, writePlace } from '@/db/places';
import { offices } from '@/db/tables';
import { readDatabase } from '@/services/database';
import { deleteActivity, saveActivity } from '@/store/activities';
import { commit } from '@/store/commit';
import { deletePlace, renamePlace } from '@/store/places';
import { freshInstall } from '../support/device';

const at = Date.parse('2027-02-28T22:00:00+01:00');
const store = (label, coordinates) => commit((db) => writePlace(db, { label, coordinates }));
const visit = (placeId) => saveActivity({ at, solo: true, participants: [], placeId });
const counts = async () =>
  (await readDatabase(listPlaceUses)).map((place) => [place.label, place.activityCount]);
const found = async (text) =>
  (await readDatabase((db) => searchPlaces(db, text, 5))).map(({ label }) => label);

beforeEach(() => freshInstall());

test('the same name at nearly the same spot is one place, and next door is another', async () => {
  const home = await store('Home', '52.52, 13.40');
  expect(await store(' HOME ', '52,5203; 13,4002')).toBe(home);
  expect(await store('', '52.52001, 13.40')).toBe(home);
  expect(await store('Neighbour', '52.52, 13.40')).not.toBe(home);
  expect(await store('Home', '48.14, 11.58')).not.toBe(home);
});

test('coordinates pasted as the name make a place, and a name alone says what is missing', async () => {
  await store('52.52 N 13.40 E', '');
  expect(await counts()).toEqual([['52.52000, 13.40000', 0]]);
  expect(checkPlace({ label: 'Sauna', coordinates: ' ' })).toMatch(/Choose a saved place/);
  expect(checkPlace({ label: '24/7', coordinates: '' })).toMatch(/Choose a saved place/);
  expect(checkPlace({ label: 'Sauna', coordinates: '52,13' })).toMatch(/more than one way/);
  expect(checkPlace({ label: 'x'.repeat(201), coordinates: '1, 2' })).toMatch(/at most 200/);
  await expect(store('Sauna', '')).rejects.toThrow('noCoordinates');
});

test('search ignores case and accents, takes % as text, and follows a new name', async () => {
  const id = await store('Café Größe', '1, 1');
  await store("100% Rob's 🌈", '2, 2');
  expect(await found(' CAFE')).toEqual(['Café Größe']);
  expect(await found('%')).toEqual(["100% Rob's 🌈"]);
  await renamePlace(id, ' بيت ');
  expect(await found('cafe')).toEqual([]);
  expect(await found('بيت')).toEqual(['بيت']);
});

test('a place that nothing uses is still listed, last', async () => {
  const once = await visit(await store('A hotel', '1, 1'));
  const home = await store('Home', '2, 2');
  await visit(home);
  await visit(home);
  await deleteActivity(once);
  expect(await counts()).toEqual([
    ['Home', 2],
    ['A hotel', 0],
  ]);
});

test('deleting a place can be undone, and is refused while an office is there', async () => {
  const id = await store('Home', '2, 2');
  await visit(id);
  await visit(null);
  const undo = await deletePlace(id);
  expect(await counts()).toEqual([]);
  await undo();
  expect(await counts()).toEqual([['Home', 1]]);
  await commit((db) => offices.put(db, [{ id: 'office', name: 'Dr Roy', placeId: id }]));
  await expect(deletePlace(id)).rejects.toThrow("A doctor's office is at this place");
});

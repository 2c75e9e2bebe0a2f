import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { generateHistory, HISTORIES } from '@/bench/history';
import { readAllRows, replaceAllRows } from '@/db/backup';
import { MAX_ENTRIES } from '@/services/backup/limits';
import { readDatabase } from '@/services/database';
import { BackupProblem, checkBackup, exportAll, newRecoveryKey, restoreBackup } from '@/store/backup';
import { commit } from '@/store/commit';
import { outputsSettled } from '@/store/outputs';
import { setPreferences, usePreferences } from '@/store/preferences';
import { readClock } from '../support/clock';
import { freshInstall } from '../support/device';
import { notifications } from '../support/notifications';
import { holds } from '../support/property';
import { sqlite } from '../support/sqlite';
import { device } from './support';

jest.mock('@/services/photos/files', () => require('./support').photoFiles);
jest.mock('@/services/sharing', () => require('./support').sharing);
jest.mock('expo-crypto', () => require('./support').crypto);

const ignore = () => {};
const KEY = { type: 'recovery_key', text: 'A1B2-C3D4-E5F6-G7H8-J9K0-MNPQ' };

const newPhone = async () => {
  await freshInstall();
  Object.assign(device, { photos: new Map(), beforeWrite: null });
};

/** A phone with a month of records, something in every table, and `words` in the text fields. */
const usedPhone = async (
  seed = 1,
  words = 'Zoë "Z" 🌿 שלום',
  pixels = Uint8Array.of(255, 216, seed % 256),
) => {
  await newPhone();
  const rows = generateHistory(HISTORIES.month, seed % 2 ? 'art' : 'prep', readClock(), seed);
  const [partner] = rows.partners;
  const [activity] = rows.activities;
  Object.assign(rows.profile, { name: words, photoPath: `me-${seed}.jpg` });
  Object.assign(partner, { name: words, info: words });
  Object.assign(activity, {
    notes: words,
    healthWanted: true,
    savedToHealth: true,
    healthSampleId: 'sample',
  });
  rows.partnerPhotos.push({ path: `partner-${seed}.jpg`, partnerId: partner.id, position: 0 });
  rows.dismissals.push({ activityId: activity.id, kind: 'doxypep' });
  rows.presses.push({ id: 'press', at: activity.at, source: 'widget', medication: null, unanswered: false });
  rows.appointmentTypes.push({ id: 'own', name: words, builtIn: false });
  await commit((db) => replaceAllRows(db, rows, ignore));
  device.photos.set(`me-${seed}.jpg`, pixels).set(`partner-${seed}.jpg`, Uint8Array.of(1, 2, 3));
  return rows;
};

const state = async () => ({
  rows: await readDatabase((db) => readAllRows(db, ignore)),
  photos: new Map(device.photos),
});
const exported = async (secret = null) => {
  await exportAll(secret, ignore);
  return device.shared.bytes;
};
const restore = async (file, secret = '') =>
  restoreBackup((await checkBackup(file, secret, ignore)).archive, ignore);

/** A readable export with its data changed, and no checksums to give that away. */
const edited = (file, change) => {
  const { SHA256SUMS: _, ...entries } = unzipSync(file);
  const data = JSON.parse(strFromU8(entries['data.json']));
  change(data, entries);
  return zipSync({ ...entries, 'data.json': strToU8(JSON.stringify(data)) });
};

test('export then restore reproduces every field and photo', () =>
  holds(
    fc.tuple(
      fc.nat(1000),
      fc.string({ unit: 'grapheme', minLength: 1 }),
      fc.uint8Array({ minLength: 1 }),
      fc.constantFrom(KEY, null),
    ),
    async ([seed, words, pixels, secret]) => {
      const rows = await usedPhone(seed, words, pixels);
      const before = await state();
      expect(before.rows).toEqual(rows);
      const file = await exported(secret);
      await usedPhone(seed + 1);
      await restore(file, secret?.text);
      expect(await state()).toEqual(before);
    },
    10,
  ));

test('an export holds every table and column but the reminder marks', async () => {
  const rows = await usedPhone(2);
  const labs = generateHistory(HISTORIES.month, 'art', readClock()).labValues;
  const columns = await readDatabase((db) =>
    db.getAllAsync(
      "SELECT t.name AS 'table', c.name FROM sqlite_schema t, pragma_table_info(t.name) c WHERE t.type = 'table'",
    ),
  );
  const sample = (table) =>
    table === 'profile' ? { id: 1, ...rows.profile } : table === 'labValues' ? labs[0] : rows[table]?.[0];
  const missing = columns.filter(
    ({ table, name }) => table !== 'reminderMarks' && !(name in (sample(table) ?? {})),
  );
  expect(missing).toEqual([]);
});

test('a restore brings the display settings and the reminders, and leaves the lock as it is', async () => {
  await usedPhone();
  setPreferences({ accent: 'rose', discreetTheme: 'errands', crashReportsAllowed: true });
  const file = await exported();
  await newPhone();
  setPreferences({ lockEnabled: true });
  await restore(file);
  await outputsSettled();
  expect(usePreferences.getState()).toMatchObject({
    accent: 'rose',
    discreetTheme: 'errands',
    lockEnabled: true,
    crashReportsAllowed: false,
  });
  expect(notifications.pending().length).toBeGreaterThan(30);
});

test('an encrypted export shows nothing, and opens with its key however that is typed', async () => {
  await usedPhone();
  const file = await exported(KEY);
  expect(device.shared.name).toBe('tend-2027-03-01.zip.age');
  expect(strFromU8(file, true)).not.toMatch(/data\.json|photos\//);
  expect((await checkBackup(file, ' aIb2 c3d4e5f6 g7h8-j9kO mnpq\n', ignore)).inFile.intakes).toBe(60);
  expect(newRecoveryKey()).toMatch(/^([0-9A-Z]{4}-){5}[0-9A-Z]{4}$/);
  expect(newRecoveryKey()).not.toBe(newRecoveryKey());
});

test('a readable export restores after macOS or Windows zipped it again, and stray entries are ignored', async () => {
  await usedPhone();
  const before = await state();
  const entries = Object.entries(unzipSync(await exported()));
  const junk = strToU8('junk');
  const mac = entries.flatMap(([name, bytes]) => [
    [`__MACOSX/tend 2/${name.replace(/[^/]+$/, '._$&')}`, junk],
    [`tend 2/${name}`, bytes],
  ]);
  const windows = entries.map(([name, bytes]) => [`Tend\\${name.replace('/', '\\')}`, bytes]);
  const strays = [
    ['photos/../../tend.db', junk],
    ['/photos/x.jpg', junk],
    ['photos/unnamed.jpg', junk],
  ];
  for (const variant of [[...mac, ['tend 2/.DS_Store', junk]], windows, [...entries, ...strays]]) {
    await newPhone();
    await restore(zipSync(Object.fromEntries(variant)));
    expect(await state()).toEqual(before);
  }
});

test('a photo that the device has lost does not block the export', async () => {
  await usedPhone();
  device.photos.delete('partner-1.jpg');
  const file = await exported();
  await newPhone();
  await restore(file);
  expect([...device.photos.keys()]).toEqual(['me-1.jpg']);
});

test('each bad file gets its own message and changes nothing', async () => {
  await usedPhone();
  const [plain, locked] = [await exported(), await exported(KEY)];
  await usedPhone(2);
  const before = await state();
  const tampered = unzipSync(plain);
  tampered['photos/me-1.jpg'] = Uint8Array.of(9);
  const cases = [
    ['wrong_key', locked, 'not the key'],
    ['cut_off', locked.subarray(0, locked.length - 9), KEY.text],
    ['cut_off', locked.subarray(0, 40), KEY.text],
    ['cut_off', plain.subarray(0, plain.length >> 1)],
    ['cut_off', new Uint8Array()],
    ['newer', edited(plain, (data) => Object.assign(data, { version: 2, records: [] }))],
    ['foreign', strToU8('%PDF-1.7')],
    ['foreign', zipSync({ 'notes.txt': strToU8('hello') })],
    ['foreign', zipSync({ 'data.json': strToU8('{"version":1}') })],
    ['damaged', zipSync(tampered)],
    ['damaged', edited(plain, (_, entries) => delete entries['photos/me-1.jpg'])],
    ['damaged', edited(plain, ({ records }) => (records.partnerPhotos[0].path = '../tend.jpg'))],
    ['damaged', edited(plain, ({ records }) => (records.activityPartners[0].activityId = 'nobody'))],
    ['damaged', edited(plain, ({ records }) => records.intakes.push(records.intakes[0]))],
    ['damaged', edited(plain, ({ records }) => (records.schedules = []))],
    ['too_large', edited(plain, (_, entries) => (entries['photos/me-1.jpg'] = new Uint8Array(21 * 2 ** 20)))],
    [
      'too_large',
      zipSync(
        Object.fromEntries(
          Array.from({ length: MAX_ENTRIES + 1 }, (_, index) => [`f${index}`, new Uint8Array()]),
        ),
        { level: 0 },
      ),
    ],
    ['too_large', strToU8(strFromU8(locked, true).replace(/ 10\n/, ' 20\n'), true), KEY.text],
  ];
  const kinds = [];
  for (const [, file, secret] of cases)
    kinds.push(await restore(file, secret).catch((error) => error.kind ?? error));
  expect(kinds).toEqual(cases.map(([kind]) => kind));
  expect(await state()).toEqual(before);
});

test('a mutated export restores whole or is refused whole', async () => {
  await usedPhone();
  const after = await state();
  const files = [await exported(), await exported(KEY)];
  await holds(
    fc.tuple(
      fc.nat(1),
      fc.array(fc.tuple(fc.nat(), fc.boolean(), fc.integer({ min: 1, max: 255 })), {
        minLength: 1,
        maxLength: 3,
      }),
    ),
    async ([which, flips]) => {
      await usedPhone(2);
      const before = await state();
      const file = files[which].slice();
      // Half of the changes go to the end, where a zip keeps its directory.
      for (const [at, atEnd, bits] of flips)
        file[file.length - 1 - (at % (atEnd ? 300 : file.length))] ^= bits;
      const problem = await restore(file, KEY.text).catch((error) => error);
      if (problem) expect(problem).toBeInstanceOf(BackupProblem);
      expect(await state()).toEqual(problem ? before : after);
    },
    60,
  );
});

test('a fault at any step of a restore leaves the old state or the new one, whole', async () => {
  await usedPhone();
  const after = await state();
  const { archive } = await checkBackup(await exported(), '', ignore);
  await usedPhone(2);
  const before = await state();
  let failures = 0;
  for (let failed = true; failed; failures++) {
    let steps = 0;
    device.beforeWrite = sqlite.beforeStatement = () => {
      if (steps++ === failures) throw new Error('disk I/O error');
    };
    failed = await restoreBackup(archive, ignore).then(
      () => false,
      () => true,
    );
    device.beforeWrite = sqlite.beforeStatement = null;
    const now = await state();
    expect(now.rows).toEqual((failed ? before : after).rows);
    expect([...now.photos]).toEqual(failed ? [...before.photos] : expect.arrayContaining([...after.photos]));
  }
  expect(failures).toBeGreaterThan(40);
});

describe('what version 1 stored', () => {
  const fixture = (name) => Uint8Array.from(readFileSync(`${__dirname}/../fixtures/${name}`));
  const stored = () => JSON.parse(strFromU8(unzipSync(fixture('export-v1.zip'))['data.json'])).records;

  test.each(['export-v1.zip', 'export-v1.zip.age'])('%s restores whole', async (name) => {
    await newPhone();
    await restore(fixture(name), KEY.text);
    const { rows, photos } = await state();
    expect(rows).toMatchObject(stored());
    expect(rows.intakes.length).toBeGreaterThan(30);
    expect(photos.size).toBe(2);
  });

  test('the database opens whole', async () => {
    await newPhone();
    await require('@/services/database').closeDatabase();
    const SQL = await require('sql.js')();
    const [name] = sqlite.files.keys();
    sqlite.files.set(name, new SQL.Database(fixture('database-v1.sqlite')));
    expect((await state()).rows).toMatchObject(stored());
  });
});

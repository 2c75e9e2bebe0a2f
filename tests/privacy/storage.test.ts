import * as SecureStore from 'expo-secure-store';
import { SCHEMA_VERSION } from '@/db/migrations';
import { closeDatabase, readDatabase } from '@/services/database';
import { deleteActivity, saveActivity } from '@/store/activities';
import { currentEvaluated } from '@/store/app';
import { confirmDose } from '@/store/intakes';
import { addRefill, saveMedication } from '@/store/medications';
import { deletePartner, savePartner } from '@/store/partners';
import { clock } from '../support/clock';
import { freshInstall, openAppAt } from '../support/device';
import { sqlite } from '../support/sqlite';
import { allRows, installWithRecords } from './records';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'here',
  setItemAsync: jest.fn(),
}));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

const file = () => sqlite.files.get('tend.db');

/** Fails the first statement, then the second, and so on, calling `check` after each, until `action` gets through. */
const failEachStatement = async (action, check) => {
  for (let failing = 0; ; failing++) {
    let seen = 0;
    let committed = false;
    sqlite.beforeStatement = (sql) => {
      if (seen++ === failing) throw new Error('disk I/O error');
      committed ||= sql === 'COMMIT';
    };
    const [{ status }] = await Promise.allSettled([action()]);
    sqlite.beforeStatement = null;
    if (committed) {
      expect(status).toBe('fulfilled');
      return failing;
    }
    expect(status).toBe('rejected');
    await check();
  }
};

test.each([
  ['confirming a dose', () => confirmDose({ medication: 'prep', source: 'app' })],
  ['a refill', () => addRefill('prep', 30)],
  ['changing a dose time', () => saveMedication('prep', { times: [600] })],
  [
    'saving an activity',
    ({ partners: [{ id, trusted, hivStatus }] }) =>
      saveActivity({ at: clock.now, solo: false, participants: [{ partnerId: id, trusted, hivStatus }] }),
  ],
  ['deleting an activity', ({ activities }) => deleteActivity(activities[0].id)],
  ['deleting a partner', ({ partners }) => deletePartner(partners[0].id)],
])('a fault at any statement of %s leaves the old state whole', async (_, command) => {
  await installWithRecords();
  const shown = await openAppAt('2027-03-02T09:00:00+01:00');
  const before = await allRows();
  const statements = await failEachStatement(
    () => command(before),
    async () => {
      expect(await allRows()).toEqual(before);
      expect(currentEvaluated()).toBe(shown);
    },
  );
  expect(statements).toBeGreaterThan(3);
  expect(await allRows()).not.toEqual(before);
});

describe('a migration', () => {
  const schema = () => ({
    version: file().exec('PRAGMA user_version')[0].values[0][0],
    objects: file().exec('SELECT sql FROM sqlite_master ORDER BY name')[0]?.values ?? [],
  });
  const EMPTY = { version: 0, objects: [] };
  const open = () => readDatabase(async () => {});
  let migrated;

  beforeEach(async () => {
    await freshInstall();
    migrated = schema();
    await closeDatabase();
    sqlite.reset();
  });

  test('is undone by a fault at any statement of opening', async () => {
    expect(await failEachStatement(open, () => expect(schema()).toEqual(EMPTY))).toBeGreaterThan(5);
    expect(schema()).toEqual({ ...migrated, version: SCHEMA_VERSION });
  });

  test('is undone by a fault after any statement of its script', async () => {
    let done = 0;
    let cut;
    do {
      cut = false;
      sqlite.beforeStatement = (sql) => {
        if (!sql.includes('PRAGMA user_version =')) return;
        let ran = 0;
        for (const statement of file().iterateStatements(sql)) {
          statement.step();
          cut = ran++ === done;
          if (cut) break;
        }
        throw new Error('disk I/O error');
      };
      await expect(open()).rejects.toThrow('disk I/O error');
      expect(schema()).toEqual(EMPTY);
      done++;
    } while (cut);
    expect(done).toBeGreaterThan(20);

    sqlite.beforeStatement = null;
    await open();
    expect(schema()).toEqual(migrated);
  });
});

test('a deleted row does not linger in the file', async () => {
  await freshInstall();
  const info = 'lingering '.repeat(1000);
  const id = await savePartner({
    name: 'Lingering',
    gender: 'man',
    hivStatus: 'unknown',
    trusted: false,
    info,
  });
  await deletePartner(id);
  expect(Buffer.from(file().export()).toString('latin1')).not.toMatch(/lingering/i);
});

test('each key is 256 random bits, kept on this phone and readable on its lock screen', async () => {
  const { createKey } = jest.requireActual('@/services/database/vault');
  const key = await createKey();
  expect(key).toMatch(/^[0-9a-f]{64}$/);
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('databaseKey', key, { keychainAccessible: 'here' });
  expect(await createKey()).not.toBe(key);
});

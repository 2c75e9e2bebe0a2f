import { createServer, request } from 'node:http';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { surfaces } from '@/services/surfaces';
import { buildSnapshot } from '@/services/surfaces/snapshot';
import { reportCrash, watchCrashConsent } from '@/store/crashReports';
import { addRefill } from '@/store/medications';
import { setPreferences } from '@/store/preferences';
import { DISCREET_THEMES } from '@/types/preferences';
import { clock } from '../support/clock';
import { openAppAt } from '../support/device';
import { notifications } from '../support/notifications';
import { allRows, installWithRecords } from './records';

const MARKER = /marker/i;
const TEXT_FIELDS = ['name', 'info', 'notes', 'label', 'term', 'text'];

/** Puts a marker in every field that a user can type in. */
const mark = (rows) => {
  for (const [table, content] of Object.entries(rows))
    for (const [index, row] of [content].flat().entries()) {
      for (const field of TEXT_FIELDS.filter((name) => name in row)) row[field] = `Marker ${table} ${index}`;
      if (table === 'testResults' && index === 0) Object.assign(row, { custom: true, test: 'Marker test' });
    }
  const at = clock.now + 2 * 86_400_000;
  rows.appointments.push({
    ...rows.appointments[0],
    id: 'next',
    at,
    status: 'planned',
    reminderMinutesBefore: 60,
  });
};

let logs;
beforeEach(async () => {
  logs = ['log', 'info', 'warn', 'error', 'debug'].map((level) => jest.spyOn(console, level));
  await installWithRecords(mark);
});
afterEach(async () => {
  expect(JSON.stringify(logs.map(({ mock }) => mock.calls.flat().map(String)))).not.toMatch(MARKER);
  expect(JSON.stringify(AsyncStorage.setItem.mock.calls)).not.toMatch(MARKER);
  logs.forEach((log) => log.mockRestore());
});

test.each(DISCREET_THEMES)(
  'no reminder or snapshot holds typed text with the theme %s',
  async (discreetTheme) => {
    const publish = jest.spyOn(surfaces, 'publish');
    setPreferences({ discreetTheme });
    await openAppAt(clock.now);
    expect(JSON.stringify(buildSnapshot(...publish.mock.lastCall))).not.toMatch(MARKER);
    expect(notifications.pending().length).toBeGreaterThan(10);
    expect(JSON.stringify(notifications.pending())).not.toMatch(MARKER);
  },
);

describe('crash reports', () => {
  const received = [];
  const failures = [];
  // Sentry starts one as it loads.
  const intervals = jest.spyOn(global, 'setInterval');
  const server = createServer(async (incoming, response) => {
    let body = '';
    for await (const piece of incoming) body += piece;
    received.push(`${incoming.url}\n${body}`);
    response.end('{}');
  });
  const until = async (condition) => {
    while (!condition()) await new Promise((done) => setTimeout(done, 5));
  };
  const sentry = () => require('@sentry/react-native');
  const crashAt = (line, message) =>
    Object.assign(new TypeError(message), {
      stack: `TypeError: ${message}\n    at markerScreen (/data/Marker/main.jsbundle:${line}:7)`,
    });

  beforeAll(async () => {
    await new Promise((listening) => server.listen(0, '127.0.0.1', listening));
    process.env.EXPO_PUBLIC_SENTRY_DSN = `http://key@127.0.0.1:${server.address().port}/1`;
    // The test environment's `fetch` is a stub.
    global.fetch = (url, { method, body }) =>
      new Promise((resolve, reject) => {
        request(url, { method, agent: false }, (response) =>
          resolve({ status: response.resume().statusCode, headers: new Map() }),
        )
          .on('error', (error) => {
            failures.push(error.code);
            reject(error);
          })
          .end(body);
      });
    watchCrashConsent();
  });
  afterAll(() => {
    server.close();
    intervals.mock.results.forEach(({ value }) => clearInterval(value));
  });

  test('need consent, carry only the allowlist, and are dropped when the server is gone', async () => {
    reportCrash(crashAt(1, 'Before consent'));
    expect(sentry().getClient()).toBeUndefined();

    setPreferences({ crashReportsAllowed: true });
    await until(() => sentry().getClient());
    const everything = JSON.stringify(await allRows());
    expect(everything).toMatch(MARKER);
    sentry().setUser({ username: 'Marker' });
    sentry().setExtra('rows', everything);
    sentry().addBreadcrumb({ message: 'Marker' });

    reportCrash(crashAt(2, `Marker\n    at Marker (marker.js:1:1)`));
    reportCrash(Object.assign(new Error(everything), { name: 'Marker', cause: new Error('Marker') }));
    reportCrash(JSON.parse(everything).partners[0]);
    reportCrash('Marker');
    await until(() => received.length === 4);
    expect(received.join()).not.toMatch(MARKER);
    const event = received
      .map((body) => JSON.parse(body.split('\n').at(-1)))
      .find(({ exception }) => exception.values[0].type === 'TypeError');
    expect(Object.keys(event).sort().join(' ')).toBe(
      'event_id exception level platform release sdk tags timestamp',
    );
    expect(event.exception.values[0].stacktrace.frames).toEqual([
      { filename: 'app:///main.jsbundle', lineno: 2, colno: 7, in_app: true },
    ]);

    setPreferences({ crashReportsAllowed: false });
    sentry().captureException(crashAt(3, 'After withdrawal'));
    await sentry().flush();
    expect(received).toHaveLength(4);

    await new Promise((closed) => server.close(closed));
    setPreferences({ crashReportsAllowed: true });
    reportCrash(crashAt(4, 'Nobody listens'));
    await addRefill('prep', 7);
    expect((await allRows()).refills.map(({ pills }) => pills)).toContain(7);
    await until(() => failures.length > 0);
    await sentry().flush();
    expect(failures).toEqual(['ECONNREFUSED']);
  });
});

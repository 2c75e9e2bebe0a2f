import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { HealthStoreStatus } from '@/components/healthStore/HealthStoreStatus';
import { HealthStoreToggle } from '@/components/healthStore/HealthStoreToggle';
import { activities } from '@/db/tables';
import { readDatabase } from '@/services/database';
import { healthStore } from '@/services/healthStore';
import { healthConnect } from '@/services/healthStore/healthConnect';
import { healthKit } from '@/services/healthStore/healthKit';
import { commit } from '@/store/commit';
import { useFeedback } from '@/store/feedback';
import {
  removeAllHealthSamples,
  removeHealthSample,
  requestHealthAccess,
  syncHealthSample,
  useHealthSamples,
} from '@/store/healthSamples';
import { freshInstall, openAppAt } from '../support/device';
import { sqlite } from '../support/sqlite';
import { device } from './fakes';

jest.mock('@kingstinct/react-native-healthkit', () => require('./fakes').healthKitLibrary);
jest.mock('react-native-health-connect', () => require('./fakes').healthConnectLibrary);
jest.mock('@/services/healthStore', () => ({ healthStore: {} }));

const at = Date.parse('2027-02-28T22:00:00+01:00');
const ACTIVITY = {
  id: 'one',
  at,
  utcOffset: 60,
  solo: false,
  condom: true,
  placeId: null,
  notes: 'Private words',
  healthWanted: true,
  savedToHealth: false,
  healthSampleId: null,
};
const stored = () => readDatabase((db) => activities.first(db));
const edit = (changes) => commit((db) => activities.update(db, changes, ''));
const toggle = () => screen.getByRole('switch');

describe.each([
  ['HealthKit', healthKit, { toShare: ['HKCategoryTypeIdentifierSexualActivity'] }],
  ['Health Connect', healthConnect, [{ accessType: 'write', recordType: 'SexualActivity' }]],
])('%s', (_name, adapter, writeOnly) => {
  beforeEach(async () => {
    Object.assign(healthStore, adapter);
    device.reset();
    useHealthSamples.setState(useHealthSamples.getInitialState());
    await freshInstall();
    await commit((db) => activities.put(db, [ACTIVITY]));
  });

  test('the toggle asks to write, and only when it is turned on', async () => {
    const onChange = jest.fn();
    render(<HealthStoreToggle value={false} onChange={onChange} />);
    await act(async () => {});
    expect(device.requests).toEqual([]);
    await act(async () => fireEvent.press(toggle()));
    expect(onChange).toHaveBeenCalledWith(true);
    expect(device.requests).toEqual([writeOnly]);
  });

  test('a refusal disables the toggle with an explanation, and is not asked again', async () => {
    device.answer = 'denied';
    const onChange = jest.fn();
    render(<HealthStoreToggle value={false} onChange={onChange} />);
    await act(async () => fireEvent.press(toggle()));
    expect(onChange).toHaveBeenCalledWith(false);
    expect(toggle()).toBeDisabled();
    expect(screen.getByText(/may not write/)).toBeTruthy();
    expect(await act(requestHealthAccess)).toBe(false);
    expect(device.requests).toHaveLength(1);
  });

  test('a missing store disables the toggle with an explanation', async () => {
    device.available = false;
    render(<HealthStoreToggle value={false} onChange={jest.fn()} />);
    await screen.findByText(/not available|not installed/);
    expect(toggle()).toBeDisabled();
  });

  describe('with permission', () => {
    beforeEach(() => {
      device.permission = 'granted';
    });

    test('one sample follows the activity through edits, and goes when it is no longer wanted', async () => {
      await syncHealthSample('one');
      expect(device.samples).toMatchObject([{ at, condom: true }]);
      expect(JSON.stringify(device.samples)).not.toContain('Private');
      for (const [minute, condom] of [
        [1, false],
        [2, null],
      ]) {
        await openAppAt(`2027-03-01T07:0${minute}:00+01:00`);
        await edit({ at: at - minute, condom });
        await syncHealthSample('one');
        expect(device.samples).toMatchObject([{ at: at - minute, condom }]);
        expect(await stored()).toMatchObject({ savedToHealth: true, healthSampleId: device.samples[0].id });
      }
      await edit({ healthWanted: false });
      await syncHealthSample('one');
      expect(device.samples).toEqual([]);
      expect(await stored()).toMatchObject({ savedToHealth: false, healthSampleId: null });
    });

    test.each(['throws', 'empty'])('a write that %s keeps the activity and offers a retry', async (fault) => {
      device.fault = fault;
      expect(await syncHealthSample('one')).toBe(false);
      expect(await stored()).toEqual(ACTIVITY);
      device.fault = null;
      render(<HealthStoreStatus activity={ACTIVITY} />);
      await act(async () => fireEvent.press(screen.getByText('Try again')));
      await waitFor(async () => expect(await stored()).toMatchObject({ savedToHealth: true }));
      expect(device.samples).toHaveLength(1);
    });

    test('a failed update no longer counts as saved', async () => {
      await syncHealthSample('one');
      device.fault = 'throws';
      expect(await syncHealthSample('one')).toBe(false);
      expect(await stored()).toMatchObject({ savedToHealth: false });
    });

    describe('after a crash between the write and its record', () => {
      beforeEach(async () => {
        sqlite.beforeStatement = (sql) => {
          if (sql.startsWith('UPDATE activities')) throw new Error('Killed');
        };
        await syncHealthSample('one');
        sqlite.beforeStatement = null;
        expect([device.samples.length, await stored()]).toEqual([1, ACTIVITY]);
      });

      test('retries do not duplicate', async () => {
        await Promise.all([syncHealthSample('one'), syncHealthSample('one')]);
        expect(device.samples).toMatchObject([{ id: (await stored()).healthSampleId }]);
      });

      test('deleting still removes the sample', async () => {
        await removeHealthSample(ACTIVITY);
        expect(device.samples).toEqual([]);
      });
    });

    test('a sample that cannot be removed is reported', async () => {
      await syncHealthSample('one');
      device.permission = 'denied';
      expect(await removeHealthSample(await stored())).toBe(false);
      expect(useFeedback.getState().dialog.body).toMatch(/could not be removed/);
      expect(await removeAllHealthSamples()).toBe(false);
    });

    test('removing one leaves the others, and removing all leaves none', async () => {
      await commit((db) =>
        activities.put(
          db,
          ['two', 'three'].map((id) => ({ ...ACTIVITY, id })),
        ),
      );
      await Promise.all(['one', 'two', 'three'].map(syncHealthSample));
      await removeHealthSample(await stored());
      expect(device.samples).toHaveLength(2);
      expect(await removeAllHealthSamples()).toBe(true);
      expect(device.samples).toEqual([]);
    });
  });
});

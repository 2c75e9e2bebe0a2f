import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { AccessibilityInfo, Platform } from 'react-native';
import { duringExcursion } from '@/services/lock/excursion';
import { ask, showSnack, useFeedback } from '@/store/feedback';
import { confirmIdentity, EXCURSION_GRACE, setLockEnabled } from '@/store/lock';
import { setPreferences, usePreferences } from '@/store/preferences';
import { clock } from '../support/clock';
import { freshInstall } from '../support/device';
import { answerPrompt, launchApp, moveApp, phone, settle } from './app';

jest.mock('expo-local-authentication', () => require('./app').localAuthentication);
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@/components/keyboard', () => require('./app').keyboard);
jest.mock('@/navigation', () => require('./app').navigation);

/** What a screen reader can reach. */
const diary = () => screen.queryByText('Private diary');
const press = (name) => settle(() => fireEvent.press(screen.getByRole('button', { name })));

const launchLocked = () => {
  setPreferences({ lockEnabled: true });
  return launchApp();
};
const launchUnlocked = async () => {
  await launchLocked();
  await answerPrompt(true);
};

beforeEach(async () => {
  await freshInstall();
  Object.assign(phone, { level: 3, prompts: [], broken: false });
  useFeedback.setState({ snack: null, dialog: null });
  Platform.OS = 'ios';
  jest.clearAllMocks();
});

test('Acceptance check 10: back from the background, content is hidden until authentication succeeds', async () => {
  await launchUnlocked();
  expect(diary()).toBeVisible();

  await moveApp('inactive', 'background');
  expect(diary()).toBeNull();
  expect(screen.getByText('Private diary', { includeHiddenElements: true })).not.toBeVisible();
  expect(phone.prompts).toHaveLength(1);

  await moveApp('active');
  expect(phone.prompts).toHaveLength(2);
  expect(phone.prompts[1].options.disableDeviceFallback).toBe(false);
  await moveApp('inactive');
  await answerPrompt(false);
  await moveApp('active');
  expect(diary()).toBeNull();
  expect(phone.prompts).toHaveLength(2);

  await press('Unlock');
  await answerPrompt(true);
  expect(diary()).toBeVisible();
});

test('a cold start mounts no screen before authentication, even while the setting is still being read', async () => {
  setPreferences({ lockEnabled: true });
  const { storage } = usePreferences.persist.getOptions();
  let read;
  jest.spyOn(storage, 'getItem').mockReturnValueOnce(new Promise((resolve) => (read = resolve)));
  await launchApp();
  expect(screen.queryByText(/./, { includeHiddenElements: true })).toBeNull();

  await settle(() => read({ state: { lockEnabled: true } }));
  expect(screen.getByText('Tend is locked')).toBeVisible();
  expect(screen.queryByText('Private diary', { includeHiddenElements: true })).toBeNull();
  await answerPrompt(true);
  expect(diary()).toBeVisible();
});

test('a pass that arrives after the user has left opens nothing', async () => {
  await launchLocked();
  await moveApp('inactive', 'background');
  await answerPrompt(true);
  await moveApp('active');
  expect(diary()).toBeNull();
  await answerPrompt(true);
  expect(diary()).toBeVisible();
});

test.each(['{"state":{"lockEn', '{"state":{}}', '[]'])(
  'unreadable settings (%s) lock the app',
  async (stored) => {
    await AsyncStorage.setItem('preferences', stored);
    await launchApp();
    expect(screen.getByText('Tend is locked')).toBeVisible();
    await answerPrompt(true);
    expect(screen.getByText('Your settings were reset')).toBeVisible();
    expect(JSON.parse(await AsyncStorage.getItem('preferences')).state.lockEnabled).toBe(true);
  },
);

test('a form and a dialog survive the lock, and nothing is announced under it', async () => {
  await launchUnlocked();
  fireEvent.changeText(screen.getByLabelText('Notes'), 'half a thought');
  await moveApp('background', 'active');
  await settle(() => {
    void ask({ title: 'Log PrEP?', choices: [] });
    showSnack({ message: 'ART taken', failed: true });
  });
  expect(screen.queryByText(/PrEP|ART/)).toBeNull();
  expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalled();

  await answerPrompt(true);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Log PrEP?');
  await press('Cancel');
  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('half a thought');
});

test.each([
  ['android', EXCURSION_GRACE, false],
  ['android', EXCURSION_GRACE + 1, true],
  ['android', -1, true],
  ['ios', 0, true],
])('on %s, %i ms in the background behind a picker locks: %s', async (system, stay, locks) => {
  Platform.OS = system;
  await launchUnlocked();
  let close;
  void duringExcursion(() => new Promise((resolve) => (close = resolve)));
  await moveApp('background');
  clock.set(clock.now + stay);
  await settle(close);
  await moveApp('active');
  expect(diary() === null).toBe(locks);
  if (locks) await answerPrompt(true);
});

test.each([true, false])(
  "Android's passcode screen causes no loop, however long (passed: %s)",
  async (passed) => {
    Platform.OS = 'android';
    phone.level = 1;
    await launchLocked();
    await moveApp('background');
    clock.set(clock.now + 2 * EXCURSION_GRACE);
    await answerPrompt(passed);
    await moveApp('active');
    expect(diary() !== null).toBe(passed);
    expect(phone.prompts).toHaveLength(1);
  },
);

test('a phone whose passcode was removed admits its user and says why', async () => {
  phone.level = 0;
  await launchLocked();
  expect(screen.getByText('The app lock cannot work')).toBeVisible();
  await press('Close');
  expect(diary()).toBeVisible();
});

test('a phone that does not say whether it has a passcode stays locked', async () => {
  phone.level = null;
  await launchLocked();
  await answerPrompt(false);
  expect(diary()).toBeNull();
});

test.each([true, false])('setting the lock to %s needs a pass', async (enabled) => {
  await (enabled ? launchApp() : launchUnlocked());
  for (const passed of [false, true]) {
    await settle(() => void setLockEnabled(enabled));
    await answerPrompt(passed);
    expect(usePreferences.getState().lockEnabled).toBe(passed ? enabled : !enabled);
  }
});

test('a lock that cannot be stored is not shown as on', async () => {
  const outcome = setLockEnabled(true).catch((error) => error.message);
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));
  await settle();
  await answerPrompt(true);
  expect(await outcome).toMatch('could not be saved');
  expect(usePreferences.getState().lockEnabled).toBe(false);
});

test.each([
  ['ios', enableAppSwitcherProtectionAsync],
  ['android', preventScreenCaptureAsync],
])('with the lock off, %s still shows a cover in the switcher and asks nothing', async (system, protect) => {
  Platform.OS = system;
  await launchApp();
  expect(protect).toHaveBeenCalledTimes(1);
  await moveApp('inactive');
  expect(screen.getByText('Tend')).toBeVisible();
  await moveApp('background', 'active');
  expect(screen.queryByText('Tend')).toBeNull();
  expect(await confirmIdentity()).toBe(true);
  expect(phone.prompts).toEqual([]);
});

test('a screen that crashes offers a way back, under the lock like any other', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.broken = true;
  await launchUnlocked();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await moveApp('background', 'active');
  expect(screen.queryByText('Something went wrong')).toBeNull();
  await answerPrompt(true);
  phone.broken = false;
  await press('Back to the start');
  expect(diary()).toBeVisible();
  logged.mockRestore();
});

/** The app lock and the cover. `components/privacy/LockGate` draws them. */
import { AppState, type AppStateStatus, Platform } from 'react-native';
import { create } from 'zustand';
import { MINUTE } from '@/constants/time';
import { readClock } from '@/services/clock';
import { t } from '@/services/i18n';
import { authenticator } from '@/services/lock/authenticator';
import { duringExcursion, onExcursion } from '@/services/lock/excursion';
import { hideFromSwitcher } from '@/services/lock/switcher';
import type { LockMethod } from '@/services/lock/types';
import type { Instant } from '@/types/time';
import { showSnack, tell } from './feedback';
import { loadPreferences, usePreferences } from './preferences';
import { Refusal } from './refusal';

/** How long one of the app's own pickers or share sheets may keep it in the background without locking it. */
export const EXCURSION_GRACE = MINUTE;

type LockState = {
  /** False until the stored preference has been read. */
  known: boolean;
  locked: boolean;
  /** The app has been unlocked since launch, so there are screens to keep. */
  entered: boolean;
  /** The app is not in front. */
  away: boolean;
  /** The last attempt to unlock did not pass. */
  refused: boolean;
  /** Null until the device has been asked. */
  method: LockMethod | null;
};

export const useLock = create<LockState>(() => ({
  known: false,
  locked: false,
  entered: false,
  away: false,
  refused: false,
  method: null,
}));

let prompting = false;
/** Set by each locking and spent on one prompt, so a cancelled prompt never comes back by itself. */
let promptDue = false;
let excursionFrom: Instant | null = null;
let lockings = 0;

const lockEnabled = (): boolean => usePreferences.getState().lockEnabled;

/** Takes effect at once. Resolves with whether it will also hold after a restart. */
const storePreference = async (enabled: boolean): Promise<boolean> => {
  try {
    await usePreferences.setState({ lockEnabled: enabled });
    return true;
  } catch {
    return false;
  }
};

const lock = (): void => {
  lockings += 1;
  promptDue = authenticator.promptsUnasked;
  useLock.setState({ locked: true, refused: false });
};

const admit = (): void => {
  promptDue = false;
  useLock.setState({ locked: false, entered: true, refused: false });
};

/** Null if the device does not answer, which must not be taken for a device without a screen lock. */
export const readLockMethod = async (): Promise<LockMethod | null> => {
  const method = await authenticator.method().catch(() => null);
  useLock.setState({ method });
  return method;
};

const challenge = async (
  check: () => Promise<boolean>,
): Promise<'passed' | 'refused' | 'impossible' | 'busy'> => {
  if (prompting) return 'busy';
  prompting = true;
  const lockingsBefore = lockings;
  try {
    if ((await readLockMethod()) === 'none') return 'impossible';
    // A pass that arrives after the user has left again must not open the app for whoever comes next.
    if (!(await duringExcursion(check)) || lockings !== lockingsBefore) return 'refused';
    // Time spent on the passcode screen is not time away.
    if (excursionFrom !== null) excursionFrom = readClock().now;
    return 'passed';
  } catch {
    return 'refused';
  } finally {
    prompting = false;
  }
};

const unlockBy = async (check: () => Promise<boolean>): Promise<void> => {
  promptDue = false;
  const outcome = await challenge(check);
  if (outcome === 'refused') useLock.setState({ refused: true });
  if (outcome === 'passed' || outcome === 'impossible') admit();
  if (outcome === 'impossible')
    void tell(t('privacy.lock.impossible.title'), t('privacy.lock.impossible.body'));
};

export const unlock = (): Promise<void> => unlockBy(authenticator.verify);

/** For a browser whose passkey is gone. Making a new one asks for the device's screen lock as well. */
export const unlockWithNewPasskey = (): Promise<void> => unlockBy(authenticator.enrol);

/** Asks again before something sensitive, and says so if that fails. True at once while the lock is off. */
export const confirmIdentity = async (): Promise<boolean> => {
  if (!lockEnabled()) return true;
  const outcome = await challenge(authenticator.verify);
  if (outcome === 'refused') showSnack({ message: t('privacy.lock.notConfirmed') });
  return outcome === 'passed' || outcome === 'impossible';
};

/** Turning it on needs one pass too, so nobody is shut out by a check that they cannot pass. */
export const setLockEnabled = async (enabled: boolean): Promise<void> => {
  if (enabled) {
    const outcome = await challenge(authenticator.enrol);
    if (outcome === 'refused') showSnack({ message: t('privacy.lock.notEnabled') });
    if (outcome !== 'passed') return;
  } else if (!(await confirmIdentity())) return;

  if (await storePreference(enabled)) return;
  await storePreference(!enabled);
  throw new Refusal(t('common.errors.writeFailed'));
};

const promptIfDue = (): void => {
  if (promptDue && !useLock.getState().away) void unlock();
};

const follow = (state: AppStateStatus): void => {
  useLock.setState({ away: state === 'background' || state === 'inactive' });
  if (state === 'background' && lockEnabled()) {
    // On iOS the app's own prompts only make it inactive, so the background always means that the user left.
    if (onExcursion() && Platform.OS !== 'ios') excursionFrom ??= readClock().now;
    else lock();
  }
  if (state !== 'active') return;
  const stay = excursionFrom === null ? 0 : readClock().now - excursionFrom;
  excursionFrom = null;
  // A negative stay means that the clock was set back.
  if ((stay > EXCURSION_GRACE || stay < 0) && !useLock.getState().locked) lock();
  promptIfDue();
};

/** Null if it cannot be read. The store cannot say so: it falls back on its defaults, and the default is no lock. */
const storedPreference = async (): Promise<boolean | null> => {
  const { storage, name = '' } = usePreferences.persist.getOptions();
  try {
    const stored = await storage?.getItem(name);
    if (!stored) return false;
    const { lockEnabled: value } = stored.state as { lockEnabled?: unknown };
    return typeof value === 'boolean' ? value : null;
  } catch {
    return null;
  }
};

const readPreference = async (): Promise<void> => {
  const [enabled] = await Promise.all([storedPreference(), loadPreferences().catch(() => undefined)]);
  if (enabled === null) {
    void storePreference(true);
    void tell(t('privacy.lock.unreadable.title'), t('privacy.lock.unreadable.body'));
  }
  if (enabled === false) admit();
  else lock();
  useLock.setState({ known: true });
  promptIfDue();
};

/** Locks at launch and whenever the user leaves. Returns how to stop. */
export const keepLocked = (): (() => void) => {
  // If the system refuses, the app's own cover remains.
  hideFromSwitcher().catch(() => undefined);
  follow(AppState.currentState);
  const appState = AppState.addEventListener('change', follow);
  const stopPreferences = usePreferences.subscribe((now, before) => {
    if (before.lockEnabled && !now.lockEnabled) admit();
  });
  void readPreference();
  return () => {
    appState.remove();
    stopPreferences();
    // Android may destroy the activity under a prompt, which then never answers.
    prompting = false;
    promptDue = false;
    excursionFrom = null;
    useLock.setState(useLock.getInitialState());
  };
};

/** Keeps the app right as time passes, and while it comes and goes. */
import { AppState } from 'react-native';
import { MINUTE, SECOND } from '@/constants/time';
import { evaluate, nextDeadline } from '@/rules/situation';
import { dayOf } from '@/rules/time';
import { readClock } from '@/services/clock';
import { notificationCenter } from '@/services/reminders/center';
import { surfaces } from '@/services/surfaces';
import { showEvaluated, useApp, usePresent } from './app';
import { attempt } from './feedback';
import { catchUp, pressesAreWaiting, receiveNotificationPress } from './inbox';
import { usePreferences } from './preferences';

/** Imports the inbox, reads the database and replans. Before the first success, a failure is what the app shows. */
export const wake = async (): Promise<void> => {
  try {
    await catchUp();
  } catch (error) {
    useApp.setState(useApp.getState().evaluated ? { remindersFailed: true } : { startFailure: error });
  }
};

const tick = (): void => {
  const { evaluated } = useApp.getState();
  if (!evaluated) return;
  const present = readClock();
  const { now: shownAt } = usePresent.getState();
  const sameMinute = Math.floor(present.now / MINUTE) === Math.floor(shownAt / MINUTE);
  const sameZone = present.zone === evaluated.zone;
  if (sameMinute && sameZone && present.now < nextDeadline(evaluated.situation, shownAt)) return;
  // The records in memory would show a dose that was confirmed outside the app as overdue.
  if (pressesAreWaiting()) return void wake();

  // The records in memory answer at once, so the screen moves on even if the database cannot be read.
  showEvaluated(evaluated.records, evaluate(evaluated.records, present), present, false);
  if (!sameZone || dayOf(present.now, present.zone) !== evaluated.situation.today) void wake();
};

/** Returns how to stop. */
export const keepCurrent = (): (() => void) => {
  const timer = setInterval(tick, SECOND);
  const appState = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    tick();
    void wake();
  });
  const stopPresses = notificationCenter.onConfirm((press) => {
    void attempt(() => receiveNotificationPress(press));
  });
  const stopInbox = surfaces.onPress(() => void wake());
  const stopPreferences = usePreferences.subscribe((now, before) => {
    const published = ['discreetTheme', 'showPillCounter', 'liveStatusEnabled', 'clockStyle'] as const;
    if (useApp.getState().evaluated && published.some((key) => now[key] !== before[key])) void wake();
  });
  return () => {
    clearInterval(timer);
    appState.remove();
    stopPresses();
    stopInbox();
    stopPreferences();
  };
};

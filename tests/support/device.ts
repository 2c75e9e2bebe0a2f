import AsyncStorage from '@react-native-async-storage/async-storage';
import { DEFAULT_PREFERENCES } from '@/constants/preferences';
import { closeDatabase } from '@/services/database';
import { currentEvaluated, useApp } from '@/store/app';
import { refresh } from '@/store/commit';
import { outputsSettled } from '@/store/outputs';
import { setPreferences } from '@/store/preferences';
import { clock } from './clock';
import { notifications } from './notifications';
import { sqlite } from './sqlite';

/** Moves the clock and brings the app to the foreground. Returns the records and the situation. */
export const openAppAt = async (at) => {
  await outputsSettled();
  clock.set(at);
  await refresh();
  await outputsSettled();
  return currentEvaluated();
};

/** A new install, opened at that time. */
export const freshInstall = async (at = '2027-03-01T07:00:00+01:00', zone = 'Europe/Berlin') => {
  await outputsSettled();
  await closeDatabase();
  sqlite.reset();
  notifications.reset();
  setPreferences(DEFAULT_PREFERENCES);
  await AsyncStorage.clear();
  useApp.setState(useApp.getInitialState());
  clock.setZone(zone);
  return openAppAt(at);
};

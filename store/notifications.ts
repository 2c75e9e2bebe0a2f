import { Linking } from 'react-native';
import { duringExcursion } from '@/services/lock/excursion';
import { notificationCenter } from '@/services/reminders/center';
import { useApp } from './app';
import { refresh } from './commit';

/** False in a browser, where reminders fire only while the page is open. */
export const remindersFireWhileClosed = (): boolean => notificationCenter.firesWhileClosed;

/** Asks for permission, or opens the system's settings once it may no longer ask. */
export const allowNotifications = async (): Promise<void> => {
  if (remindersFireWhileClosed() && (await notificationCenter.permission()) === 'denied')
    return Linking.openSettings();
  useApp.setState({ notificationPermission: await duringExcursion(notificationCenter.askPermission) });
  await refresh();
};

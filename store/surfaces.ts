import { Linking } from 'react-native';
import { notificationCenter } from '@/services/reminders/center';
import { surfaces } from '@/services/surfaces';
import { inboxSettled } from './inbox';
import { useSurfaces } from './outputs';

/** Removes the inbox, the snapshot, the live status and every reminder. It does not touch the database. */
export const clearSurfaces = async (): Promise<void> => {
  await inboxSettled();
  try {
    surfaces.clear();
    useSurfaces.setState({ publishFailed: false, setAside: 0, importFailed: false });
  } finally {
    await notificationCenter.clear();
  }
};

export const discardSetAside = async (): Promise<void> => {
  surfaces.discardSetAside();
  useSurfaces.setState({ setAside: 0 });
};

/** Opens Android's "Alarms and reminders" page. Coming back sets the alarms again. */
export const allowExactAlarms = (): Promise<void> =>
  Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM').catch(() => Linking.openSettings());

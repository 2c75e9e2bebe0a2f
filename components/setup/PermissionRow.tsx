import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import { useApp } from '@/store/app';
import { attempt } from '@/store/feedback';
import { allowNotifications, remindersFireWhileClosed } from '@/store/notifications';
import { Row } from '../Row';

export const askForReminders = (): Promise<boolean> => attempt(allowNotifications);

/** Whether reminders can reach the user. It is a button wherever pressing can change that. */
export const PermissionRow = (): ReactElement => {
  const permission = useApp(({ notificationPermission }) => notificationPermission) ?? 'undetermined';
  const inBrowser = !remindersFireWhileClosed();
  const granted = permission === 'granted';
  const state =
    inBrowser && (granted || permission === 'denied') ? (`${permission}InBrowser` as const) : permission;
  return (
    <Row
      icon={granted ? Bell : BellOff}
      tone={granted ? 'accent' : 'caution'}
      title={t('settings.reminders.notifications')}
      detail={t(`settings.reminders.${state}`)}
      onPress={state === 'undetermined' || state === 'denied' ? askForReminders : undefined}
    />
  );
};

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { DAY, MINUTE } from '@/constants/time';
import type { NotificationPermission, ReminderRequest } from '@/types/reminder';
import { t } from '../i18n';
import type { NotificationCenter, NotificationPress } from './types';

export const CONFIRM_CATEGORY = 'task';
export const CONFIRM_ACTION = 'confirm';
const CHANNELS = { urgent: 'reminders', calm: 'notes' };

let prepared: Promise<unknown> | null = null;

const prepare = (): Promise<unknown> => {
  prepared ??= Promise.all([
    Notifications.setNotificationCategoryAsync(CONFIRM_CATEGORY, [
      {
        identifier: CONFIRM_ACTION,
        buttonTitle: t('reminders.button'),
        options: { opensAppToForeground: true, isAuthenticationRequired: false },
      },
    ]),
    // A channel's importance cannot be raised once it exists. These do nothing on iOS.
    Notifications.setNotificationChannelAsync(CHANNELS.urgent, {
      name: t('reminders.channel.urgent'),
      importance: Notifications.AndroidImportance.HIGH,
    }),
    Notifications.setNotificationChannelAsync(CHANNELS.calm, {
      name: t('reminders.channel.calm'),
      importance: Notifications.AndroidImportance.DEFAULT,
    }),
  ]).catch((error: unknown) => {
    prepared = null;
    throw error;
  });
  return prepared;
};

// Without a handler, a reminder that fires while the app is open is not shown.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission => {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
};

/** On iOS a daily dose is set by the wall clock with no zone, so that it follows the phone while the app is closed. */
const triggerFor = ({ at, wallClock, urgent }: ReminderRequest): Notifications.NotificationTriggerInput => {
  const channelId = urgent ? CHANNELS.urgent : CHANNELS.calm;
  if (Platform.OS !== 'ios' || !wallClock)
    return { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId };
  const wall = new Date(wallClock.day * DAY + wallClock.minute * MINUTE);
  return {
    type: Notifications.SchedulableTriggerInputTypes.CALENDAR,
    repeats: false,
    year: wall.getUTCFullYear(),
    month: wall.getUTCMonth() + 1,
    day: wall.getUTCDate(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
};

/** Each notification carries its own request, so that it can be compared with the next plan. */
const requestIn = ({ content }: Notifications.NotificationRequest): ReminderRequest[] =>
  typeof content.data?.request === 'string' ? [JSON.parse(content.data.request) as ReminderRequest] : [];

const pressIn = ({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationPress | null => {
  const [request] = requestIn(notification.request);
  return actionIdentifier === CONFIRM_ACTION && request?.confirm
    ? { ...request.confirm, id: `${request.id}@${request.at}` }
    : null;
};

export const notificationCenter: NotificationCenter = {
  firesWhileClosed: true,
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  askPermission: async () => {
    // Android 13 shows no prompt until a channel exists.
    await prepare();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
  pending: async () => (await Notifications.getAllScheduledNotificationsAsync()).flatMap(requestIn),
  add: async (request) => {
    await prepare();
    await Notifications.scheduleNotificationAsync({
      identifier: request.id,
      content: {
        title: request.title,
        body: request.body,
        sound: 'default',
        data: { request: JSON.stringify(request) },
        priority: request.urgent
          ? Notifications.AndroidNotificationPriority.MAX
          : Notifications.AndroidNotificationPriority.DEFAULT,
        interruptionLevel: request.urgent ? 'timeSensitive' : 'active',
        ...(request.confirm && { categoryIdentifier: CONFIRM_CATEGORY }),
      },
      trigger: triggerFor(request),
    });
  },
  remove: (id) => Notifications.cancelScheduledNotificationAsync(id),
  shown: async () =>
    (await Notifications.getPresentedNotificationsAsync()).flatMap(({ request }) => requestIn(request)),
  dismiss: (id) => Notifications.dismissNotificationAsync(id),
  onConfirm: (listener) => {
    const report = (response: Notifications.NotificationResponse | null): void => {
      const press = response && pressIn(response);
      if (press) listener(press);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};

import type { NotificationPermission, ReminderRequest } from '@/types/reminder';
import type { NotificationCenter } from './types';

const pending = new Map<string, ReminderRequest>();
const shown = new Map<string, { request: ReminderRequest; notification: Notification }>();
let timer: ReturnType<typeof setInterval> | null = null;

const permission = async (): Promise<NotificationPermission> => {
  if (!('Notification' in window)) return 'unavailable';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
};

/** Compares with the clock each second, because a long timeout stands still while the computer sleeps. */
const fireDue = (): void => {
  for (const request of pending.values()) {
    if (request.at > Date.now()) continue;
    pending.delete(request.id);
    const notification = new Notification(request.title, {
      body: request.body,
      tag: request.id,
      requireInteraction: request.urgent,
    });
    notification.onclick = () => window.focus();
    shown.set(request.id, { request, notification });
  }
};

/** A page can notify only while it is open, and its notifications have no buttons: a click brings up Today's Confirm. */
export const notificationCenter: NotificationCenter = {
  firesWhileClosed: false,
  permission,
  askPermission: async () => {
    if ('Notification' in window) await Notification.requestPermission();
    return permission();
  },
  pending: async () => [...pending.values()],
  add: async (request) => {
    pending.set(request.id, request);
    timer ??= setInterval(fireDue, 1000);
  },
  remove: async (id) => {
    pending.delete(id);
  },
  shown: async () => [...shown.values()].map(({ request }) => request),
  dismiss: async (id) => {
    shown.get(id)?.notification.close();
    shown.delete(id);
  },
  onConfirm: () => () => undefined,
};

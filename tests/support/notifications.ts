// The in-memory scheduler: stands in for services/reminders/center. A request fires when the fake clock passes it.
import { clock } from './clock';

export const notifications = {
  permission: 'granted',
  waiting: new Map(),
  onShow: new Map(),
  /** Every request that has fired, in order. */
  fired: [],
  /** How many times a request was added or removed. */
  changes: 0,
  listeners: new Set(),
  reset() {
    Object.assign(this, {
      permission: 'granted',
      waiting: new Map(),
      onShow: new Map(),
      fired: [],
      changes: 0,
    });
  },
  /** Fires what is due, and returns what is still pending, soonest first. */
  pending() {
    const all = [...this.waiting.values()].sort((a, b) => a.at - b.at);
    for (const request of all.filter(({ at }) => at <= clock.now)) {
      this.waiting.delete(request.id);
      this.onShow.set(request.id, request);
      this.fired.push(request);
    }
    return all.filter(({ at }) => at > clock.now);
  },
};

export const notificationCenter = {
  firesWhileClosed: true,
  permission: async () => notifications.permission,
  askPermission: async () => notifications.permission,
  pending: async () => notifications.pending(),
  add: async (request) => {
    notifications.changes++;
    notifications.waiting.set(request.id, request);
  },
  remove: async (id) => {
    notifications.changes++;
    notifications.waiting.delete(id);
  },
  shown: async () => [...notifications.onShow.values()],
  dismiss: async (id) => {
    notifications.onShow.delete(id);
  },
  rearm: async () => undefined,
  askToCheck: async () => undefined,
  clear: async () => {
    notifications.waiting.clear();
    notifications.onShow.clear();
  },
  onConfirm: (listener) => {
    notifications.listeners.add(listener);
    return () => notifications.listeners.delete(listener);
  },
};

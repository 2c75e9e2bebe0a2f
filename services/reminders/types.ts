import type { ConfirmTarget, NotificationPermission, ReminderRequest } from '@/types/reminder';
import type { Instant } from '@/types/time';

/** A press of a notification's Confirm button. `id` is the same each time that press is reported. */
export type NotificationPress = ConfirmTarget & { id: string };

/** The system's notifications: expo-notifications on a phone, timers in a browser. */
export type NotificationCenter = {
  /** False where reminders fire only while the app is open. */
  firesWhileClosed: boolean;
  permission: () => Promise<NotificationPermission>;
  askPermission: () => Promise<NotificationPermission>;
  pending: () => Promise<ReminderRequest[]>;
  add: (request: ReminderRequest) => Promise<void>;
  remove: (id: string) => Promise<void>;
  /** Those that have fired and are still on show. */
  shown: () => Promise<ReminderRequest[]>;
  dismiss: (id: string) => Promise<void>;
  /** Also reports a press that launched the app. Returns how to stop listening. */
  onConfirm: (listener: (press: NotificationPress) => void) => () => void;
};

export type ReminderOptions = Pick<ReminderRequest, 'urgent' | 'confirm' | 'wallClock'>;

export type ReminderScheduler = {
  /** Makes the pending calls of this dose exactly those given. */
  schedule: (
    doseId: string,
    at: Instant,
    title: string,
    body: string,
    repeatEveryMin: number | null,
    maxRepeats: number,
    options: ReminderOptions,
  ) => Promise<'scheduled' | 'denied'>;
  cancel: (doseId: string) => Promise<void>;
  cancelRepeats: (doseId: string) => Promise<void>;
};

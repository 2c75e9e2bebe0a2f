import type { DoseRef, MedicationKind } from './medication';
import type { Instant, MinuteOfDay, Day } from './time';

/** What a reminder's Confirm button logs. `dose` is null for a pill that has no daily schedule. */
export type ConfirmTarget = { medication: MedicationKind; dose: DoseRef | null };

/** `notice` is the last in the queue, and asks the user to open the app before reminders run out. */
export type ReminderTopic = 'dose' | 'window' | 'warning' | 'stock' | 'appointment' | 'notice';

/** One thing to be reminded of, before it has words. */
export type PlannedReminder = {
  /** The same for the same dose or cause in every plan. It names no medication. */
  id: string;
  topic: ReminderTopic;
  medication: MedicationKind | null;
  at: Instant;
  repeatEveryMin: number | null;
  maxRepeats: number;
  /** Set for a daily dose, which follows the wall clock across zones. */
  wallClock: { day: Day; minute: MinuteOfDay } | null;
  confirm: ConfirmTarget | null;
};

/** One notification, ready for the system. */
export type ReminderRequest = {
  id: string;
  /** The `PlannedReminder` that it is the first call or a repeat of. */
  reminderId: string;
  at: Instant;
  wallClock: PlannedReminder['wallClock'];
  title: string;
  body: string;
  urgent: boolean;
  confirm: ConfirmTarget | null;
};

/** The time fixed for a reminder that is sent once, so that replanning never sends it again. */
export type ReminderMark = { id: string; at: Instant };

export type NotificationPermission = 'granted' | 'undetermined' | 'denied' | 'unavailable';

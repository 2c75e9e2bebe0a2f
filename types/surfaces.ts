/**
 * The files that the app shares with its widgets, control and live status. They lie outside the
 * encrypted database, so even their field names are neutral: a dose is a task, a solo activity a tally.
 * `npm run check:native` holds the Swift and Kotlin types of the same names to these fields.
 */
import type { IntakeSource } from './medication';
import type { Instant } from './time';

/** One coming dose. Each span includes its start and excludes its end. */
export type SnapshotTask = {
  /** Its first part, up to a hyphen, is the same for every dose of one medication. */
  key: string;
  title: string;
  dueAt: Instant;
  dueText: string;
  /** While Confirm would log this dose with no question. */
  offerFrom: Instant;
  offerUntil: Instant;
  showUntil: Instant;
  /** Null while the live status is off. */
  liveFrom: Instant | null;
  /** The task that has to be confirmed before this one is shown. */
  after: string | null;
};

export type SnapshotDone = { title: string; at: Instant };

export type SnapshotLabels = {
  confirm: string;
  open: string;
  idle: string;
  liveChannel: string;
  checkTitle: string;
  checkBody: string;
};

export type Snapshot = {
  /** The zone that the times were planned for. */
  zone: string;
  labels: SnapshotLabels;
  /** Soonest first. */
  tasks: SnapshotTask[];
  done: SnapshotDone | null;
};

export type WallTime = { year: number; month: number; day: number; hour: number; minute: number };

/** A notification that iOS can add without the app's JavaScript. */
export type QueuedRequest = {
  id: string;
  at: Instant;
  /** It is not added before this, which leaves room for the reminders that come sooner. */
  addFrom: Instant;
  wall: WallTime | null;
  title: string;
  body: string;
  urgent: boolean;
  category: string | null;
  /** Becomes the notification's data. `task` is the key of what its Confirm logs. */
  data: Record<string, string>;
};

export type ReminderQueue = {
  /** How many of `requests` may be pending at once. */
  room: number;
  /** Soonest first. */
  requests: QueuedRequest[];
  /** Asks the user to open the app: at its own time, or in place of the first request without room. */
  notice: QueuedRequest;
};

/** One press outside the app, in a file of its own. */
export type InboxPress = {
  id: string;
  action: 'task' | 'tally';
  taskKey: string | null;
  at: Instant;
  zone: string;
  source: Exclude<IntakeSource, 'app'>;
};

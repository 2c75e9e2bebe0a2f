/** What lives outside the app's screens, brought up to date after every commit. */
import { createQueue } from '@/services/queue';
import { applyPlan } from '@/services/reminders';
import { notificationCenter } from '@/services/reminders/center';
import type { PlannedReminder } from '@/types/reminder';
import type { Records, Situation } from '@/types/situation';
import type { Present } from '@/types/time';
import { useApp } from './app';
import { usePreferences } from './preferences';

export type Publication = {
  records: Records;
  situation: Situation;
  plan: PlannedReminder[];
  present: Present;
};

const enqueue = createQueue();
let waiting: Publication | null = null;

const publishReminders = async ({ plan, present }: Publication): Promise<void> => {
  try {
    useApp.setState({ notificationPermission: await notificationCenter.permission() });
    await applyPlan(plan, usePreferences.getState().discreetTheme, present.now);
    useApp.setState({ remindersFailed: false });
  } catch {
    useApp.setState({ remindersFailed: true });
  }
};

/** Of several publications that wait, only the latest is carried out. */
export const publishOutputs = (publication: Publication): void => {
  waiting = publication;
  void enqueue(async () => {
    const latest = waiting;
    waiting = null;
    if (latest) await publishReminders(latest);
  });
};

/** A background task waits for this before it lets the system suspend the app. */
export const outputsSettled = (): Promise<void> => enqueue(async () => undefined);

/** How a request is handed to the system, which stores it unencrypted. No part of it names a medication or a dose. */
import { DAY, MINUTE } from '@/constants/time';
import { MEDICATION_KINDS } from '@/types/medication';
import type { ConfirmTarget, ReminderRequest } from '@/types/reminder';
import type { WallTime } from '@/types/surfaces';

export const CONFIRM_CATEGORY = 'task';
export const CONFIRM_ACTION = 'confirm';
/** The notification that asks the user to check a press. Swift posts it under the same id. */
export const CHECK_ID = 'check';

export const systemId = (id: string): string => id.replace(/^dose-/, 'task-');
const ownId = (id: string): string => id.replace(/^task-/, 'dose-');

/** The medication's number, then a daily dose's day and slot, or the time of an on-demand pill. */
export const taskKey = ({ medication, dose }: ConfirmTarget, reminderId: string): string => {
  const series = MEDICATION_KINDS.indexOf(medication);
  if (dose) return `${series}-${dose.day}-${dose.slot}`;
  // All of DoxyPEP's reminders are for the one dose.
  return medication === 'doxypep' ? `${series}` : `${series}-${reminderId.split('-').at(-1)}`;
};

/** Null for text that is not a task's key. */
export const targetOf = (key: string): ConfirmTarget | null => {
  const [series, day, slot] = /^\d(-\d+){0,2}$/.test(key) ? key.split('-').map(Number) : [];
  const medication = MEDICATION_KINDS[series ?? -1];
  if (!medication) return null;
  return { medication, dose: day === undefined || slot === undefined ? null : { day, slot } };
};

/** Each notification carries its own request, so that it can be compared with the next plan. */
export const dataOf = ({ confirm, ...request }: ReminderRequest): Record<string, string> => ({
  request: JSON.stringify({ ...request, id: systemId(request.id), reminderId: systemId(request.reminderId) }),
  ...(confirm && { task: taskKey(confirm, request.reminderId) }),
});

export const requestIn = (data: Record<string, unknown> | null | undefined): ReminderRequest | null => {
  if (typeof data?.request !== 'string') return null;
  const request = JSON.parse(data.request) as Omit<ReminderRequest, 'confirm'>;
  const confirm = typeof data.task === 'string' ? targetOf(data.task) : null;
  return { ...request, id: ownId(request.id), reminderId: ownId(request.reminderId), confirm };
};

export const wallTimeOf = ({ day, minute }: NonNullable<ReminderRequest['wallClock']>): WallTime => {
  const wall = new Date(day * DAY + minute * MINUTE);
  return {
    year: wall.getUTCFullYear(),
    month: wall.getUTCMonth() + 1,
    day: wall.getUTCDate(),
    hour: wall.getUTCHours(),
    minute: wall.getUTCMinutes(),
  };
};

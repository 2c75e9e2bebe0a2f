/** Which planned reminders the system gets. iOS silently drops pending requests past 64. */
import { HOUR } from '@/constants/time';
import type { PlannedReminder, ReminderTopic } from '@/types/reminder';
import type { Instant } from '@/types/time';
import { callsAhead, plainReminder } from './reminderPlan';

export const MAX_PENDING = 60;
const DOSES_WITH_REPEATS = 2;
const QUOTAS: [ReminderTopic, number][] = [
  ['window', 4],
  ['warning', 2],
  ['stock', 3],
  ['appointment', 8],
];

/**
 * By priority: each medication's next two doses with their repeats, the nearest other reminders,
 * then later doses without repeats. When that leaves something out, a notice asks the user to open
 * the app. Reminders that are wholly past cost nothing, and stay so that their notifications do.
 */
export const withinBudget = (plan: PlannedReminder[], now: Instant): PlannedReminder[] => {
  const ahead = plan.filter((reminder) => callsAhead(reminder, now).length > 0);
  const ofTopic = (wanted: ReminderTopic): PlannedReminder[] => ahead.filter(({ topic }) => topic === wanted);
  const doses = ofTopic('dose');
  const first = [
    ...[...new Set(doses.map(({ medication }) => medication))].flatMap((kind) =>
      doses.filter(({ medication }) => medication === kind).slice(0, DOSES_WITH_REPEATS),
    ),
    ...QUOTAS.flatMap(([topic, quota]) => ofTopic(topic).slice(0, quota)),
  ];

  const room = MAX_PENDING - 1 - first.reduce((sum, reminder) => sum + callsAhead(reminder, now).length, 0);
  const rest = ahead.filter((reminder) => !first.includes(reminder));
  const later = [
    ...rest.filter(({ topic }) => topic === 'dose'),
    ...rest.filter(({ topic }) => topic !== 'dose'),
  ];
  const chosen = later.slice(0, room).map((reminder) => ({ ...reminder, maxRepeats: 0 }));

  const lastDose = chosen.findLast(({ topic }) => topic === 'dose');
  const dropped = later[room];
  const noticeAt = dropped?.topic === 'dose' && lastDose ? lastDose.at + HOUR : dropped?.at;
  return [
    ...plan.filter((reminder) => !ahead.includes(reminder)),
    ...first,
    ...chosen,
    ...(noticeAt === undefined ? [] : [plainReminder('notice', 'notice', noticeAt)]),
  ];
};

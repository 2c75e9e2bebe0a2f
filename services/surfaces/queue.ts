/** The reminders that iOS tops up from after a press, for someone who does not open the app. */
import { HOUR } from '@/constants/time';
import { ASK_AHEAD } from '@/rules/confirm';
import { MAX_PENDING } from '@/rules/reminderBudget';
import { plainReminder } from '@/rules/reminderPlan';
import type { DiscreetTheme } from '@/types/preferences';
import type { PlannedReminder, ReminderRequest } from '@/types/reminder';
import type { QueuedRequest, ReminderQueue } from '@/types/surfaces';
import type { Instant } from '@/types/time';
import { worded } from '../reminders';
import { CONFIRM_CATEGORY, dataOf, systemId, wallTimeOf } from '../reminders/payload';
import { requestsFor } from '../reminders/scheduler';

const queued = (request: ReminderRequest, addFrom: Instant): QueuedRequest => ({
  id: systemId(request.id),
  at: request.at,
  addFrom,
  wall: request.wallClock && wallTimeOf(request.wallClock),
  title: request.title,
  body: request.body,
  urgent: request.urgent,
  category: request.confirm && CONFIRM_CATEGORY,
  data: dataOf(request),
});

export const buildQueue = (plan: PlannedReminder[], theme: DiscreetTheme, now: Instant): ReminderQueue => {
  const requests = plan.flatMap((reminder) => {
    // A dose gets its repeats once it can be one of its medication's next two.
    const series = plan.filter(
      ({ topic, medication }) => topic === 'dose' && medication === reminder.medication,
    );
    const twoBefore = series[series.indexOf(reminder) - 2];
    const repeatsFrom = twoBefore ? twoBefore.at - ASK_AHEAD : 0;
    return requestsFor(...worded(reminder, theme)).map((request, n) =>
      queued(request, n === 0 ? 0 : repeatsFrom),
    );
  });

  // Only daily doses go on past the plan's end. The time in the notice's data matches no plan, so the app replaces it.
  const lastDaily = plan.findLast(({ wallClock }) => wallClock);
  const [notice] = requestsFor(...worded(plainReminder('notice', 'notice', 0), theme));
  if (!notice) throw new Error('A reminder has at least one request');
  return {
    room: MAX_PENDING - 1,
    requests: requests.filter(({ at }) => at > now).sort((a, b) => a.at - b.at),
    notice: { ...queued(notice, 0), at: lastDaily ? lastDaily.at + HOUR : 0 },
  };
};

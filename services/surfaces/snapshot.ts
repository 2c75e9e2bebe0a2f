/** Puts the plan into the discreet words and ready-made times that native code draws. */
import { HOUR } from '@/constants/time';
import { lowestBy } from '@/rules/lists';
import { type Offer, planOffers } from '@/rules/offers';
import { dayOf } from '@/rules/time';
import type { PlannedReminder } from '@/types/reminder';
import type { Snapshot, SnapshotTask } from '@/types/surfaces';
import type { Instant } from '@/types/time';
import { t } from '../i18n';
import { dayText, formatFor } from '../i18n/format';
import { taskKey } from '../reminders/payload';
import { medicationPhrase, reminderWording } from '../reminders/wording';
import type { Publication, SurfacePreferences } from './types';

/** iOS ends a Live Activity after 8 h, and it should outlast the dose time. */
const LIVE_LEAD = 7 * HOUR;

const keyOf = ({ confirm, id }: PlannedReminder): string => (confirm ? taskKey(confirm, id) : id);

export const buildSnapshot = (
  { records, situation, plan, present }: Publication,
  { discreetTheme, liveStatusEnabled, clockStyle }: SurfacePreferences,
): Snapshot => {
  const { zone } = present;
  const format = formatFor(zone, situation.today, clockStyle);
  // The text may be drawn days from now, so it never says "today".
  const dueText = (at: Instant): string => `${dayText(dayOf(at, zone), 'weekday')} ${format.time(at)}`;

  const task = ({ reminder, dueAt, from, until, showUntil, after }: Offer): SnapshotTask => ({
    key: keyOf(reminder),
    title: reminderWording(reminder, discreetTheme).title,
    dueAt,
    dueText: reminder.topic === 'window' ? t('surfaces.by', { time: dueText(dueAt) }) : dueText(dueAt),
    offerFrom: from,
    offerUntil: until,
    showUntil,
    liveFrom: liveStatusEnabled ? Math.min(from, dueAt - LIVE_LEAD) : null,
    after: after && keyOf(after),
  });

  const intakes = situation.standings.flatMap(({ lastIntake }) => lastIntake ?? []);
  const latest = lowestBy(intakes, ({ takenAt }) => -takenAt);
  return {
    zone: zone.name,
    labels: {
      confirm: t('reminders.button'),
      open: t('reminders.notice.title'),
      idle: t('surfaces.idle'),
      liveChannel: t('reminders.channel.live'),
      checkTitle: t('reminders.check.title'),
      checkBody: t('reminders.check.body'),
    },
    tasks: planOffers(records, situation, plan, present).map(task),
    done: latest && { title: medicationPhrase(latest.medication, discreetTheme), at: latest.takenAt },
  };
};

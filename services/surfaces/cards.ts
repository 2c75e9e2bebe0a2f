/** What Android's two widgets say. */
import { DAY } from '@/constants/time';
import { dayOf } from '@/rules/time';
import type { Preferences } from '@/types/preferences';
import type { InboxPress } from '@/types/surfaces';
import type { Instant } from '@/types/time';
import { boardAt } from '@/widgets/board';
import type { WidgetCard } from '@/widgets/views';
import { readClock } from '../clock';
import { t } from '../i18n';
import { dayText, formatFor } from '../i18n/format';
import { newId } from '../ids';
import { readShared } from '.';

/** The id is drawn with the button, so a double tap, or a task that Android runs again, is one press. */
export type WidgetClick = Pick<InboxPress, 'id' | 'action' | 'taskKey'>;

const button = (
  label: string,
  action: WidgetClick['action'],
  taskKey: string | null,
): WidgetCard['button'] => ({
  label,
  clickAction: 'PRESS',
  clickActionData: { id: newId(), action, taskKey } satisfies WidgetClick,
});

const timeText = (at: Instant, clockStyle: Preferences['clockStyle']): string => {
  const { now, zone } = readClock();
  const day = dayText(dayOf(at, zone), now - at < 6 * DAY ? 'weekday' : 'dayMonth');
  return `${day} ${formatFor(zone, dayOf(now, zone), clockStyle).time(at)}`;
};

export const taskCard = (clockStyle: Preferences['clockStyle']): WidgetCard => {
  const { snapshot, presses } = readShared();
  if (!snapshot) return { title: t('reminders.notice.title'), detail: null, footnote: null, button: null };
  const { now, zone } = readClock();
  const { next, offered, done, outdated } = boardAt(snapshot, presses, now, zone.name);
  const { labels } = snapshot;
  return {
    title: next?.title ?? (outdated ? labels.open : labels.idle),
    detail: next?.dueText ?? null,
    footnote: done && t('surfaces.done', { time: timeText(done.at, clockStyle), title: done.title }),
    button: next && offered ? button(labels.confirm, 'task', next.key) : null,
  };
};

/** The same under every theme. It shows a time only for the press that was just made. */
export const tallyCard = (clockStyle: Preferences['clockStyle'], addedAt: Instant | null): WidgetCard => ({
  title: t('surfaces.tally.title'),
  detail: null,
  footnote: addedAt === null ? null : t('surfaces.tally.added', { time: timeText(addedAt, clockStyle) }),
  button: button(t('surfaces.tally.add'), 'tally', null),
});

/** What a day's cell shows and says. */
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import { type Icon, RECORD_ICONS } from '@/components/icons';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import type { Colors } from '@/theme';
import type { CalendarDay, MedicationMark, TimelineEntry } from '@/types/calendar';

export type Mark = { name: string; icon: Icon; color: keyof Colors; words: string };

const STATE_MARKS: Record<MedicationMark['state'], { icon?: Icon; color: keyof Colors }> = {
  taken: { color: 'good' },
  presumed: { color: 'outline' },
  partial: { icon: Contrast, color: 'caution' },
  missed: { icon: X, color: 'danger' },
};

const COUNTED = ['partnered', 'solo', 'appointment'] as const;

const countedAs = (entry: TimelineEntry): (typeof COUNTED)[number] | null => {
  if (entry.type === 'activity') return entry.encounter.solo ? 'solo' : 'partnered';
  return entry.type === 'appointment' && entry.appointment.status !== 'cancelled' ? 'appointment' : null;
};

export const marksOf = ({ medications, entries }: CalendarDay): Mark[] => [
  ...medications.map(({ medication, state }) => ({
    name: medication,
    icon: RECORD_ICONS[medication],
    ...STATE_MARKS[state],
    words: t(`calendar.day.${state}`, { medication: t(`common.medication.${medication}`) }),
  })),
  ...COUNTED.flatMap((name): Mark[] => {
    const count = entries.filter((entry) => countedAs(entry) === name).length;
    if (count === 0) return [];
    return [{ name, icon: RECORD_ICONS[name], color: 'muted', words: t(`calendar.day.${name}`, { count }) }];
  }),
];

/** "Monday, 1 March, today: PrEP taken, 1 activity" */
export const spokenDay = ({ day }: CalendarDay, marks: Mark[], isToday: boolean): string => {
  const date = dayText(day, 'long');
  const name = isToday ? t('calendar.day.today', { date }) : date;
  if (marks.length === 0) return name;
  return t('calendar.day.label', { date: name, marks: marks.map(({ words }) => words).join(', ') });
};

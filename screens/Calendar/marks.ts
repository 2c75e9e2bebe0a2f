/** What a day's cell shows and says. */
import Contrast from 'lucide-react-native/icons/contrast';
import X from 'lucide-react-native/icons/x';
import { RECORD_ICONS } from '@/components/icons';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import type { Colors } from '@/theme';
import type { CalendarDay, MedicationMark, TimelineEntry } from '@/types/calendar';

export const MARK_ICONS = { ...RECORD_ICONS, partial: Contrast, missed: X };
export const MARK_SIZE = 13;
export const MARK_STROKE = 2.5;

export type MarkLook = { shape: keyof typeof MARK_ICONS; color: keyof Colors };
export type Mark = MarkLook & { name: string; words: string };

const STATE_LOOKS: Record<MedicationMark['state'], Partial<MarkLook> & Pick<MarkLook, 'color'>> = {
  taken: { color: 'good' },
  presumed: { color: 'outline' },
  partial: { shape: 'partial', color: 'caution' },
  missed: { shape: 'missed', color: 'danger' },
};

const COUNTED = ['partnered', 'solo', 'appointment'] as const;

const countedAs = (entry: TimelineEntry): (typeof COUNTED)[number] | null => {
  if (entry.type === 'activity') return entry.encounter.solo ? 'solo' : 'partnered';
  return entry.type === 'appointment' && entry.appointment.status !== 'cancelled' ? 'appointment' : null;
};

// Every month repeats the same few phrases, and translating them anew took a sixth of a page turn.
const phrases = new Map<string, string>();
const phrase = (key: string, translate: () => string): string => {
  const words = phrases.get(key) ?? translate();
  phrases.set(key, words);
  return words;
};

export const marksOf = ({ medications, entries }: CalendarDay): Mark[] => [
  ...medications.map(({ medication, state }) => ({
    name: medication,
    shape: medication,
    ...STATE_LOOKS[state],
    words: phrase(`${medication} ${state}`, () =>
      t(`calendar.day.${state}`, { medication: t(`common.medication.${medication}`) }),
    ),
  })),
  ...COUNTED.flatMap((name): Mark[] => {
    const count = entries.filter((entry) => countedAs(entry) === name).length;
    if (count === 0) return [];
    const words = phrase(`${name} ${count}`, () => t(`calendar.day.${name}`, { count }));
    return [{ name, shape: name, color: 'muted', words }];
  }),
];

/** "Monday, 1 March, today: PrEP taken, 1 activity" */
export const spokenDay = ({ day }: CalendarDay, marks: Mark[], isToday: boolean): string => {
  const date = dayText(day, 'long');
  const name = isToday ? t('calendar.day.today', { date }) : date;
  return marks.length === 0 ? name : `${name}: ${marks.map(({ words }) => words).join(', ')}`;
};

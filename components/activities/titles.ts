import { t } from '@/services/i18n';
import type { Encounter, Participant } from '@/types/diary';

/** Keeps a right-to-left name from reordering or right-aligning its line. Other names are left as they are. */
export const isolated = (name: string): string =>
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(name) ? `\u200e\u2068${name}\u2069` : name;

/** The names, then the unknown partners as a count. Nobody at all is one unknown partner. */
export const peopleText = (people: Pick<Participant, 'name'>[]): string => {
  const names = people.flatMap(({ name }) => (name === null ? [] : isolated(name)));
  const unknown = people.length - names.length;
  if (names.length === 0) return t('activities.unknownAlone', { count: Math.max(1, unknown) });
  return [...names, ...(unknown > 0 ? [t('activities.unknownAmong', { count: unknown })] : [])].join(', ');
};

export const encounterTitle = ({ solo, participants }: Pick<Encounter, 'solo' | 'participants'>): string =>
  solo ? t('activities.solo') : peopleText(participants);

import { PRESET_KINKS } from '@/constants/kinks';
import type { KinkTag } from '@/types/diary';
import type { KinkChoice } from '@/types/kinks';

/** Terms that differ only in case or outer spaces share a key. */
export const kinkKey = (term: string): string => term.trim().toLowerCase().normalize('NFC');

const PRESETS = new Map(PRESET_KINKS.map((term) => [kinkKey(term), term]));

/** One tag per term, in the order given and without blanks. A term that is both mine and theirs is mutual. */
export const mergeKinks = (choices: KinkChoice[]): Omit<KinkTag, 'activityId' | 'partnerId'>[] => {
  const merged = new Map<string, Omit<KinkTag, 'activityId' | 'partnerId'>>();
  for (const { term, who } of choices) {
    const termKey = kinkKey(term);
    if (termKey === '') continue;
    const earlier = merged.get(termKey);
    merged.set(termKey, {
      termKey,
      term: PRESETS.get(termKey) ?? earlier?.term ?? term.trim(),
      who: earlier && earlier.who !== who ? 'mutual' : who,
      custom: !PRESETS.has(termKey),
    });
  }
  return [...merged.values()];
};

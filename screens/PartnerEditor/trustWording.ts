import type { Notice, TrustChange } from '@/rules/trustChange';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';
import { DISMISSAL_KINDS } from '@/types/situation';

/** One phrase per kind, most urgent first. */
const phrases = (notices: Notice[], format: Format): string[] =>
  DISMISSAL_KINDS.flatMap((kind) => {
    const times = notices.filter((notice) => notice.kind === kind).map(({ activityAt }) => activityAt);
    const count = times.length;
    if (count === 0) return [];
    const what = t(`partners.trust.notices.${kind}`, { count });
    return t('partners.trust.about', { count, what, when: format.when(Math.max(...times)) });
  });

/** A line for each thing that saving will change. */
export const trustWording = (change: TrustChange, format: Format): string[] => {
  const lines = (['raised', 'cleared', 'kept'] as const).flatMap((fate) =>
    phrases(change[fate], format).map((notice) => t(`partners.trust.${fate}`, { notice })),
  );
  if (change.pillsOwed) lines.push(t('partners.trust.pills', change.pillsOwed));
  return lines.length > 0 ? lines : [t('partners.trust.nothing')];
};

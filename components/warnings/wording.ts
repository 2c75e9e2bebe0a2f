/** W4 to W7 in words: what to do, by when, and why. */
import { DAY } from '@/constants/time';
import { RETEST_DAYS } from '@/rules/warnings';
import { t } from '@/services/i18n';
import { dayText, type Format, spanText } from '@/services/i18n/format';
import type { Warning } from '@/types/situation';
import type { Instant } from '@/types/time';

export type Wording = { title: string; body: string };

/** `pillOverdue`: a PrEP pill is overdue now. Without it, "take a pill" could double a dose. */
type Context = { format: Format; now: Instant; pillOverdue: boolean };

const advice = (warning: Warning, { format, now }: Context): string => {
  const { kind, pepDeadline, retestDay, activityAt } = warning;
  if (kind !== 'test') {
    return t('warnings.pepDeadline', {
      deadline: format.when(pepDeadline),
      left: spanText(pepDeadline - now),
    });
  }
  const stage = now < activityAt + RETEST_DAYS * DAY ? 'testTwice' : 'testOnce';
  return t(`warnings.${stage}`, { days: RETEST_DAYS, day: dayText(retestDay, 'dated') });
};

export const warningWording = (warning: Warning, context: Context): Wording => {
  const { kind, cause, activityAt, undetectable } = warning;
  const takePill = context.pillOverdue && cause === 'late_dose';
  const sentences = [
    t(`warnings.cause.${cause}`, { when: context.format.when(activityAt) }),
    kind === 'condom' && t('warnings.condomUsed'),
    kind === 'condom' && takePill && t('warnings.takePill'),
    advice(warning, context),
    undetectable && t('warnings.undetectable'),
  ];
  return {
    title: t(`warnings.title.${kind === 'late_dose' && takePill ? 'overdue' : kind}`),
    body: sentences.filter(Boolean).join(' '),
  };
};

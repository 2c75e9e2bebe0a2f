import type { DoxyOutcome, Outcome, PrepOutcome } from '@/rules/outcome';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';

export type OutcomeLine = { text: string; needsAction: boolean };

type Exposed = Extract<Outcome, { exemption: null }>;

export const followUpText = ({ followUps, pillOverdue }: Exposed, format: Format): string | null => {
  const [next] = followUps;
  if (next === undefined) return null;
  const count = followUps.length;
  return pillOverdue
    ? t('warnings.followUpsOverdue', { count })
    : t('warnings.followUps', { count, next: format.when(next) });
};

const prepLine = (prep: PrepOutcome, format: Format): OutcomeLine => {
  if (prep.type !== 'warning') return { text: t(`warnings.none.${prep.type}.title`), needsAction: false };
  const { kind, pepDeadline } = prep.warning;
  return {
    text: t(`warnings.preview.${kind}`, { deadline: format.when(pepDeadline) }),
    needsAction: kind !== 'condom',
  };
};

export const doxyTitle = (doxy: DoxyOutcome, format: Format): string =>
  t(`warnings.doxy.${doxy.type}`, {
    when: format.when(doxy.type === 'open' ? doxy.window.deadline : doxy.at),
  });

const doxyLine = (doxy: DoxyOutcome, format: Format): OutcomeLine =>
  doxy.type === 'open'
    ? { text: t('warnings.preview.doxy', { deadline: format.when(doxy.window.deadline) }), needsAction: true }
    : { text: doxyTitle(doxy, format), needsAction: false };

/** An outcome in a short line for each thing that follows from it. */
export const outcomeLines = (outcome: Outcome, format: Format): OutcomeLine[] => {
  if (outcome.exemption) return [{ text: t(`warnings.none.${outcome.exemption}.title`), needsAction: false }];
  const { prep, doxy } = outcome;
  const followUps = followUpText(outcome, format);
  const lines = [
    prep && prepLine(prep, format),
    followUps === null ? null : { text: followUps, needsAction: true },
    doxy && doxyLine(doxy, format),
  ].filter((line) => line !== null);
  return lines.length > 0 ? lines : [{ text: t('warnings.none.inactive.title'), needsAction: false }];
};

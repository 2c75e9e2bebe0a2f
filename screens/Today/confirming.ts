/** What Today does with each outcome of a Confirm. */
import { announceIntake, isUndoOffered } from '@/components/intakes/announce';
import { dayOf } from '@/rules/time';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';
import { currentEvaluated } from '@/store/app';
import { ask, type DialogChoice, showSnack } from '@/store/feedback';
import { confirmDose, type ConfirmOutcome } from '@/store/intakes';
import type { DoseRef, MedicationKind } from '@/types/medication';
import type { ConfirmVerdict } from '@/types/situation';

type Verdict<Type> = Extract<ConfirmVerdict, { type: Type }>;

export type Confirming = { medication: MedicationKind; format: Format; openManualEntry: () => void };

/** The doses that an unclear Confirm may be for, earliest first. */
export const doseChoices = ({ dose, earlier }: Verdict<'ask'>, format: Format): DialogChoice<DoseRef>[] => [
  ...(earlier
    ? [{ label: t('today.confirm.earlierDose', { when: format.when(earlier.at) }), value: earlier }]
    : []),
  { label: t('today.confirm.thisDose', { when: format.when(dose.at) }), value: dose },
];

const askWhichDose = (verdict: Verdict<'ask'>, format: Format): Promise<DoseRef | null> =>
  ask({
    title: t(verdict.earlier ? 'today.confirm.askTitle' : 'today.confirm.askTitleOne'),
    body: [
      t('today.confirm.askBody', { when: format.when(verdict.dose.at) }),
      ...(verdict.last ? [t('today.confirm.lastTaken', { when: format.when(verdict.last.takenAt) })] : []),
    ].join(' '),
    choices: doseChoices(verdict, format),
  });

const refusalTitle = ({ last }: Verdict<'refuse'>, format: Format): string => {
  if (!last) return t('today.confirm.taken');
  const { situation, zone } = currentEvaluated();
  return dayOf(last.takenAt, zone) === situation.today
    ? t('today.confirm.takenAt', { time: format.time(last.takenAt) })
    : t('today.confirm.takenWhen', { when: format.when(last.takenAt) });
};

const explainRefusal = async (
  refusal: Verdict<'refuse'>,
  { medication, format, openManualEntry }: Confirming,
): Promise<void> => {
  // The second half of a double tap: the snackbar already says it, and holds the undo.
  if (refusal.reason === 'double_tap' && refusal.last && isUndoOffered(refusal.last)) return;
  const tooSoon = t(medication === 'doxypep' ? 'today.confirm.tooSoonDoxy' : 'today.confirm.tooSoonPrep');
  const manual = await ask({
    title: refusalTitle(refusal, format),
    body: [...(refusal.reason === 'too_soon' ? [tooSoon] : []), t('today.confirm.refused')].join(' '),
    choices: [{ label: t('today.confirm.manual'), value: true }],
    cancelLabel: t('common.close'),
  });
  if (manual) openManualEntry();
};

export const reportOutcome = async (
  outcome: Exclude<ConfirmOutcome, { type: 'ask' }>,
  confirming: Confirming,
): Promise<void> => {
  if (outcome.type === 'logged') announceIntake(outcome.intake, confirming.format);
  if (outcome.type === 'refuse') await explainRefusal(outcome, confirming);
  if (outcome.type === 'hidden')
    showSnack({
      message: t('today.confirm.hidden', { name: t(`common.medication.${confirming.medication}`) }),
    });
};

/** A press of a card's Confirm. It rejects when the write fails, and then nothing has been shown as taken. */
export const pressConfirm = async (
  confirming: Confirming,
  pillsShown: number,
  dose?: DoseRef,
): Promise<void> => {
  const outcome = await confirmDose({ medication: confirming.medication, source: 'app', pillsShown, dose });
  if (outcome.type !== 'ask') return reportOutcome(outcome, confirming);
  const meant = await askWhichDose(outcome, confirming.format);
  if (meant) await pressConfirm(confirming, pillsShown, meant);
};

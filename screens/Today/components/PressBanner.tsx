import { useNavigation } from '@react-navigation/native';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';
import { judgeConfirm } from '@/rules/confirm';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';
import { currentEvaluated, useEvaluated } from '@/store/app';
import { ask, attempt, type DialogChoice } from '@/store/feedback';
import { answerPress } from '@/store/intakes';
import type { DoseRef, MedicationKind, Press } from '@/types/medication';
import { type Confirming, doseChoices, reportOutcome } from '../confirming';

/** Judged again, since intakes or dose times may have changed after the press. */
const choicesFor = (press: Press, medication: MedicationKind, format: Format): DialogChoice<DoseRef>[] => {
  const { records, zone } = currentEvaluated();
  const regimen = records.regimens[medication];
  const verdict = regimen && judgeConfirm(regimen, press.source, { now: press.at, zone });
  if (verdict?.type === 'ask') return doseChoices(verdict, format);
  return verdict?.type === 'log' ? [{ label: t('today.press.log'), value: verdict.dose }] : [];
};

const settle = async (press: Press, confirming: Confirming): Promise<void> => {
  const { medication, format } = confirming;
  const choices = choicesFor(press, medication, format);
  const answer = await ask<DoseRef | 'none'>({
    title: t('today.confirm.askTitle'),
    body: t(choices.length > 0 ? 'today.press.body' : 'today.press.settled', { when: format.when(press.at) }),
    choices: [...choices, { label: t('today.press.discard'), value: 'none' }],
  });
  if (answer === null) return;
  const outcome = await answerPress(press.id, answer === 'none' ? null : answer);
  if (outcome?.type === 'ask') confirming.openManualEntry();
  else if (outcome) await reportOutcome(outcome, confirming);
};

/** The oldest Confirm from outside the app that named no clear dose. */
export const PressBanner = (): ReactElement | null => {
  const navigation = useNavigation();
  const format = useFormat();
  const press = useEvaluated(({ records }) => records.unansweredPresses[0]);
  const medication = press?.medication;
  if (!press || !medication) return null;
  const openManualEntry = (): void => navigation.navigate('IntakeEditor', { medication });
  return (
    <Banner
      announced
      tone="caution"
      icon={CircleQuestionMark}
      title={t('today.press.title', { name: t(`common.medication.${medication}`) })}
      body={t('today.press.body', { when: format.when(press.at) })}
      action={{
        label: t('today.press.choose'),
        onPress: () => void attempt(() => settle(press, { medication, format, openManualEntry })),
      }}
    />
  );
};

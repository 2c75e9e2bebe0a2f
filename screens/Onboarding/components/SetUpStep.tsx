import { type ReactElement, useEffect } from 'react';
import { SaveFooter } from '@/components/SaveFooter';
import { SetUpFields } from '@/components/setup/SetUpFields';
import { useSetUpForm } from '@/components/setup/useSetUpForm';
import { type SetUpValues, valuesOf } from '@/components/setup/values';
import { t } from '@/services/i18n';
import { currentEvaluated } from '@/store/app';
import { medicationName } from '@/store/medicationQuestions';
import { answerSetUp } from '@/store/onboarding';
import type { MedicationKind } from '@/types/medication';
import { Step, type StepProps } from './Step';

/** What each form held when it was last on show, so that going back loses no typing. */
export type Typed = Map<MedicationKind, SetUpValues>;

type Props = StepProps & { kind: MedicationKind; typed: Typed };

/** The step sets its medication up afresh each time, so a start that was moved back is entered again. */
const storedValues = (kind: MedicationKind): SetUpValues => {
  const { records, situation } = currentEvaluated();
  const regimen = records.regimens[kind];
  const start = regimen?.periods[0]?.firstDay ?? Infinity;
  return { ...valuesOf(kind, regimen), ...(start < situation.today && { trackFrom: start }) };
};

export const SetUpStep = ({ run, kind, typed }: Props): ReactElement => {
  const editor = useSetUpForm({
    regimen: undefined,
    initial: typed.get(kind) ?? storedValues(kind),
    write: (changes) => answerSetUp(kind, changes),
    // The commit has already moved the run on.
    onSaved: () => undefined,
  });
  const { getValues } = editor.form;
  useEffect(() => () => void typed.set(kind, getValues()), [typed, kind, getValues]);

  return (
    <Step
      run={run}
      title={t('setup.newTitle', { name: medicationName(kind) })}
      footer={<SaveFooter editor={editor} label={t('common.continue')} />}
    >
      <SetUpFields kind={kind} form={editor.form} regimen={undefined} />
    </Step>
  );
};

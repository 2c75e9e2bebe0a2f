import { type ReactElement, useState } from 'react';
import { useEvaluated } from '@/store/app';
import { runOf } from '@/store/onboarding';
import { MedicationsStep } from './components/MedicationsStep';
import { DiscreetStep, LockStep, RemindersStep, StatusStep, WelcomeStep } from './components/plainSteps';
import { SetUpStep, type Typed } from './components/SetUpStep';

const STEPS = {
  welcome: WelcomeStep,
  status: StatusStep,
  medications: MedicationsStep,
  discreet: DiscreetStep,
  reminders: RemindersStep,
  lock: LockStep,
};

export const OnboardingScreen = (): ReactElement => {
  const run = runOf(useEvaluated(({ records }) => records.profile));
  const [typed] = useState<Typed>(() => new Map());
  const { step } = run;
  if (step === 'art' || step === 'prep' || step === 'doxypep')
    return <SetUpStep key={step} run={run} kind={step} typed={typed} />;
  const Current = STEPS[step];
  return <Current run={run} />;
};

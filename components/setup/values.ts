/** The set-up form's values, and how they become a medication's changes. */
import { MINUTES_PER_DAY } from '@/constants/time';
import { draftOf } from '@/rules/setUp';
import { parseWholeNumber, textOrNull } from '@/rules/text';
import { firstDueDay } from '@/rules/tracking';
import type { MedicationChanges } from '@/store/medications';
import type { DoseMode, MedicationKind, Regimen } from '@/types/medication';
import type { Day, MinuteOfDay, Present } from '@/types/time';

const DEFAULT_REPEAT_MINUTES = 15;

export type SetUpValues = {
  name: string;
  mode: DoseMode;
  twice: boolean;
  time: MinuteOfDay | null;
  secondTime: MinuteOfDay | null;
  pillsPerDose: string;
  withFood: boolean;
  repeats: boolean;
  repeatEveryMin: string;
  pillsLeft: string;
  refillSize: string;
  pillsAfterSex: 2 | 7;
  alreadyTaking: boolean;
  /** `untouched` shows `trackingStart`, which for a new medication follows the dose time. */
  trackFrom: Day | null | 'untouched';
};

export const halfADayAfter = (time: MinuteOfDay): MinuteOfDay =>
  (time + MINUTES_PER_DAY / 2) % MINUTES_PER_DAY;

export const valuesOf = (kind: MedicationKind, regimen: Regimen | undefined): SetUpValues => {
  const draft = draftOf(kind, regimen);
  const [time = 0, secondTime] = draft.times;
  return {
    name: draft.name ?? '',
    mode: draft.mode,
    twice: secondTime !== undefined,
    time,
    secondTime: secondTime ?? halfADayAfter(time),
    pillsPerDose: String(draft.pillsPerDose),
    withFood: draft.withFood,
    repeats: regimen ? draft.repeatEveryMin !== null : kind !== 'doxypep',
    repeatEveryMin: String(draft.repeatEveryMin ?? DEFAULT_REPEAT_MINUTES),
    pillsLeft: String(draft.pillsLeft),
    refillSize: String(draft.refillSize),
    pillsAfterSex: draft.pillsAfterSex,
    alreadyTaking: draft.alreadyTaking,
    trackFrom: 'untouched',
  };
};

type Times = Pick<SetUpValues, 'twice' | 'time' | 'secondTime'>;

export const timesOf = ({ twice, time, secondTime }: Times): MinuteOfDay[] =>
  (twice ? [time, secondTime] : [time]).filter((minute) => minute !== null);

/** D3: the first tracked day, if "Track from" is left alone. */
export const trackingStart = (regimen: Regimen | undefined, times: Times, present: Present): Day =>
  regimen?.periods[0]?.firstDay ?? firstDueDay([0, ...timesOf(times)], present);

/** For values that passed the form's checks. `countAtOpening` is null for a new medication. */
export const changesOf = (values: SetUpValues, countAtOpening: string | null): MedicationChanges => {
  const whole = (text: string): number => parseWholeNumber(text) ?? NaN;
  const { mode, withFood, pillsAfterSex, alreadyTaking } = values;
  return {
    mode,
    withFood,
    pillsAfterSex,
    alreadyTaking,
    name: textOrNull(values.name),
    pillsPerDose: whole(values.pillsPerDose),
    refillSize: whole(values.refillSize),
    repeatEveryMin: values.repeats ? whole(values.repeatEveryMin) : null,
    ...(mode === 'daily' && { times: timesOf(values) }),
    // An untouched count is left out, or a dose confirmed while the form was open would be counted back in.
    ...(values.pillsLeft !== countAtOpening && { pillsLeft: whole(values.pillsLeft) }),
  };
};

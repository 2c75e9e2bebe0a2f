import { useState } from 'react';
import { type Editor, useEditor } from '@/hooks/useEditor';
import { dayOf } from '@/rules/time';
import { readClock } from '@/services/clock';
import { t } from '@/services/i18n';
import { dayText } from '@/services/i18n/format';
import { ask } from '@/store/feedback';
import type { MedicationChanges } from '@/store/medications';
import type { Regimen } from '@/types/medication';
import { changesOf, type SetUpValues, trackingStart } from './values';

type Options = {
  /** The medication that is being changed. Undefined for a new one. */
  regimen: Regimen | undefined;
  initial: SetUpValues;
  /** Return false to stay on the form. */
  write: (changes: MedicationChanges) => Promise<unknown>;
  onSaved?: () => void;
};

/** D3: moving the start back asks about the days that it adds. Null when the user cancels. */
const settleStart = async (
  values: SetUpValues,
  regimen: Regimen | undefined,
): Promise<Pick<MedicationChanges, 'trackFrom'> | null> => {
  const day = values.trackFrom;
  if (values.mode !== 'daily' || typeof day !== 'number') return {};
  const present = readClock();
  const addsPastDays =
    day < Math.min(trackingStart(regimen, values, present), dayOf(present.now, present.zone));
  const earlierDaysTaken =
    addsPastDays &&
    (await ask({
      title: t('setup.track.question'),
      body: t('setup.track.body', { date: dayText(day, 'dated') }),
      choices: [
        { label: t('setup.track.taken'), value: true, tone: 'primary' },
        { label: t('setup.track.notTaken'), value: false },
      ],
    }));
  return earlierDaysTaken === null ? null : { trackFrom: { day, earlierDaysTaken } };
};

/** The one form behind onboarding's set-up steps and the set-up screen. `SetUpFields` draws it. */
export const useSetUpForm = ({ regimen, initial, write, onSaved }: Options): Editor<SetUpValues> => {
  const [countAtOpening] = useState(regimen ? initial.pillsLeft : null);
  return useEditor<SetUpValues>({
    defaultValues: initial,
    onSaved,
    save: async (values) => {
      const start = await settleStart(values, regimen);
      return start !== null && write({ ...changesOf(values, countAtOpening), ...start });
    },
  });
};

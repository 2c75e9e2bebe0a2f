import { t } from '@/services/i18n';
import { ask, attempt, showSnack, tell } from '@/store/feedback';
import { isShown, owedSentence } from '@/store/medicationQuestions';
import { hideMedication } from '@/store/medications';
import { updateProfile } from '@/store/profile';
import type { OwnHivStatus } from '@/types/profile';
import { useMedicationActions } from './useMedicationActions';

const offerToHidePrep = async (): Promise<void> => {
  const agreed = await ask({
    title: t('status.notTreatment.title'),
    body: [t('status.notTreatment.body'), owedSentence('prep')].join(' ').trim(),
    choices: [{ label: t('status.notTreatment.hide'), value: true, tone: 'primary' }],
    cancelLabel: t('status.notTreatment.keep'),
  });
  if (agreed) await attempt(() => hideMedication('prep'));
};

const wantsArt = (): Promise<boolean | null> =>
  ask({
    title: t('status.offerArt.title'),
    body: t('status.offerArt.body'),
    choices: [{ label: t('status.offerArt.accept'), value: true, tone: 'primary' }],
    cancelLabel: t('status.offerArt.later'),
  });

/** Saves the status, then makes its offers. No medication changes unless the user accepts one. */
export const useOwnStatus = (): ((status: OwnHivStatus) => Promise<void>) => {
  const { add } = useMedicationActions();
  return async (hivStatus) => {
    if (!(await attempt(() => updateProfile({ hivStatus })))) return;
    const positive = hivStatus === 'positive';
    if (positive && !isShown('art')) {
      if (isShown('prep')) await offerToHidePrep();
      if (await wantsArt()) await add('art');
    } else if (!positive && isShown('art')) {
      await tell(t('status.artGoesOn.title'), t('status.artGoesOn.body'));
    } else {
      showSnack({ message: t('status.saved') });
    }
  };
};

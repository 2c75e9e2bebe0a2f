import { successHaptic } from '@/services/haptics';
import { t } from '@/services/i18n';
import type { Format } from '@/services/i18n/format';
import { showSnack, type Snack, useFeedback } from '@/store/feedback';
import { deleteIntake } from '@/store/intakes';
import type { Intake } from '@/types/medication';

let announced: { id: string; snack: Snack } | null = null;

/** Tells the user that an intake has been stored, and offers to take it back. */
export const announceIntake = ({ id, medication, pills, takenAt }: Intake, format: Format): void => {
  const message = t('intake.logged', {
    name: t(`common.medication.${medication}`),
    pills: t('common.pills', { count: pills }),
    when: format.when(takenAt),
  });
  announced = { id, snack: { message, undo: () => deleteIntake(id) } };
  successHaptic();
  showSnack(announced.snack);
};

export const isUndoOffered = ({ id }: Intake): boolean =>
  announced?.id === id && announced.snack === useFeedback.getState().snack;

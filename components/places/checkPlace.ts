import { MAX_NAME_LENGTH } from '@/constants/limits';
import { isSavedPlace, readTypedPlace } from '@/rules/places';
import { t } from '@/services/i18n';
import type { PlaceChoice } from '@/types/places';

/** The `validate` rule of a form's place: why what was typed cannot be saved. */
export const checkPlace = (choice: PlaceChoice | null): string | undefined => {
  if (choice === null || isSavedPlace(choice)) return undefined;
  const typed = readTypedPlace(choice);
  return typeof typed === 'string' ? t(`places.problems.${typed}`, { max: MAX_NAME_LENGTH }) : undefined;
};

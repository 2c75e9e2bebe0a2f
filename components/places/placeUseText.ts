import { t } from '@/services/i18n';
import type { PlaceUse } from '@/types/places';

/** "3 activities", "Doctor's office", both, or "No longer used". */
export const placeUseText = ({ activityCount, officeCount }: PlaceUse): string =>
  [
    activityCount > 0 && t('places.activities', { count: activityCount }),
    officeCount > 0 && t('places.office'),
  ]
    .filter(Boolean)
    .join(' · ') || t('places.unused');

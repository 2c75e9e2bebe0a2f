import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { useOwnStatus } from '@/hooks/useOwnStatus';
import { hasPositiveHiv } from '@/rules/appointments';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';
import type { ResultDraft } from '@/types/appointments';

type Props = { results: ResultDraft[] };

/** A positive HIV result only offers the change of status. The user makes it. */
export const StatusOffer = ({ results }: Props): ReactElement | null => {
  const changeStatus = useOwnStatus();
  const status = useEvaluated(({ records }) => records.profile.hivStatus);
  if (status === 'positive' || !hasPositiveHiv(results)) return null;
  return (
    <Banner
      announced
      title={t('health.detail.offerTitle')}
      body={t('health.detail.offerBody')}
      action={{
        label: t('health.detail.offerAction'),
        onPress: () => changeStatus('positive'),
      }}
    />
  );
};

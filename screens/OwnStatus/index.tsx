import type { ReactElement } from 'react';
import { Banner } from '@/components/Banner';
import { RECORD_ICONS } from '@/components/icons';
import { Page } from '@/components/Page';
import { Lead } from '@/components/setup/Lead';
import { StatusChoice } from '@/components/setup/StatusChoice';
import { useMedicationActions } from '@/hooks/useMedicationActions';
import { useOwnStatus } from '@/hooks/useOwnStatus';
import { shownRegimen } from '@/rules/situation';
import { t } from '@/services/i18n';
import { useEvaluated } from '@/store/app';

export const OwnStatusScreen = (): ReactElement => {
  const records = useEvaluated((evaluated) => evaluated.records);
  const changeStatus = useOwnStatus();
  const { add, hide } = useMedicationActions();
  const status = records.profile.hivStatus;
  const positive = status === 'positive';
  return (
    <Page title={t('status.title')}>
      <StatusChoice value={status} onChange={(chosen) => chosen !== status && changeStatus(chosen)} />
      <Lead small text={t('status.keeps')} />
      {positive && shownRegimen(records, 'prep') && (
        <Banner
          tone="caution"
          title={t('status.notTreatment.title')}
          body={t('status.notTreatment.body')}
          action={{ label: t('status.notTreatment.hide'), onPress: () => hide('prep') }}
        />
      )}
      {positive && !shownRegimen(records, 'art') && (
        <Banner
          icon={RECORD_ICONS.art}
          title={t('status.offerArt.title')}
          body={t('status.offerArt.body')}
          action={{ label: t('status.offerArt.accept'), onPress: () => add('art') }}
        />
      )}
    </Page>
  );
};

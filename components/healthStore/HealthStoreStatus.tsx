import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { t } from '@/services/i18n';
import {
  healthStoreName,
  requestHealthAccess,
  syncHealthSample,
  useHealthSamples,
} from '@/store/healthSamples';
import type { Activity } from '@/types/diary';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { Row } from '../Row';
import { useHealthAccess } from './useHealthAccess';

type Props = { activity: Pick<Activity, 'id' | 'healthWanted' | 'savedToHealth' | 'healthSampleId'> };

/** Where an activity's sample stands, with a retry. Nothing for an activity that has none and wants none. */
export const HealthStoreStatus = ({ activity }: Props): ReactElement | null => {
  const { id, healthWanted, savedToHealth, healthSampleId } = activity;
  const { access, obstacle } = useHealthAccess();
  const syncing = useHealthSamples((samples) => samples.syncing.includes(id));
  if (!healthWanted && healthSampleId === null) return null;

  const store = healthStoreName();
  if (syncing || (healthWanted && savedToHealth)) {
    return (
      <Card rows>
        <Row icon={HeartPulse} title={t(`healthStore.status.${syncing ? 'syncing' : 'saved'}`, { store })} />
      </Card>
    );
  }
  const retry = async (): Promise<void> => {
    if (await requestHealthAccess()) await syncHealthSample(id);
  };
  return (
    <Banner
      tone="caution"
      icon={HeartPulse}
      title={t(`healthStore.status.${healthWanted ? 'notSaved' : 'notRemoved'}`, { store })}
      body={obstacle ?? t('healthStore.status.kept')}
      action={access === 'unavailable' ? undefined : { label: t('common.retry'), onPress: retry }}
    />
  );
};

import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactElement } from 'react';
import { healthStore } from '@/services/healthStore';
import { t } from '@/services/i18n';
import { attempt } from '@/store/feedback';
import { healthStoreName, requestHealthAccess } from '@/store/healthSamples';
import { Row } from '../Row';
import { useHealthAccess } from './useHealthAccess';

/** For a `Card` with `rows`. It asks for the permission, and after that leads to where the system keeps it. */
export const HealthStoreSetting = (): ReactElement => {
  const { access, obstacle } = useHealthAccess();
  const { kind } = healthStore;
  const row = { icon: HeartPulse, title: t('healthStore.setting.title') };
  if (access === null || access === 'unavailable' || kind === 'none')
    return <Row {...row} detail={obstacle} />;
  return (
    <Row
      {...row}
      detail={t(`healthStore.setting.${access === 'denied' ? kind : access}`, { store: healthStoreName() })}
      onPress={() => attempt(access === 'undetermined' ? requestHealthAccess : healthStore.openSettings)}
    />
  );
};

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { healthStore } from '@/services/healthStore';
import type { HealthAccess } from '@/services/healthStore/types';
import { t } from '@/services/i18n';
import { healthStoreName, readHealthAccess, useHealthSamples } from '@/store/healthSamples';

/** `obstacle` says why the app cannot write. Both follow a change made in the system's settings. */
export const useHealthAccess = (): { access: HealthAccess | null; obstacle: string | null } => {
  useEffect(() => {
    void readHealthAccess();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readHealthAccess();
    });
    return () => subscription.remove();
  }, []);
  const access = useHealthSamples((samples) => samples.access);
  if (access === 'unavailable') return { access, obstacle: t(`healthStore.unavailable.${healthStore.kind}`) };
  return {
    access,
    obstacle: access === 'denied' ? t('healthStore.denied', { store: healthStoreName() }) : null,
  };
};

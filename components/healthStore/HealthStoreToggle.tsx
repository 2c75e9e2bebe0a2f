import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '@/services/i18n';
import { healthStoreName, requestHealthAccess } from '@/store/healthSamples';
import { SPACE } from '@/theme/tokens';
import { AppText } from '../AppText';
import { ToggleRow } from '../fields/ToggleRow';
import { useHealthAccess } from './useHealthAccess';

type Props = { value: boolean; onChange: (value: boolean) => void };

/** For a `Card` with `rows`. Turning it on asks for permission. It can always be turned off. */
export const HealthStoreToggle = ({ value, onChange }: Props): ReactElement => {
  const { obstacle } = useHealthAccess();
  return (
    <>
      <ToggleRow
        title={t('healthStore.toggle', { store: healthStoreName() })}
        value={value}
        disabled={obstacle !== null && !value}
        onChange={async (wanted) => onChange(wanted && (await requestHealthAccess()))}
      />
      <AppText variant="small" color="muted" style={styles.note}>
        {obstacle ?? t('healthStore.shares')}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({ note: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md } });

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '@/theme/tokens';
import { AppText } from '../AppText';

/** A sentence on the panel, above or below a card. */
export const Lead = ({ text, small }: { text: string; small?: boolean }): ReactElement => (
  <AppText variant={small ? 'small' : 'body'} color="muted" style={styles.lead}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({ lead: { paddingHorizontal: SPACE.xs } });

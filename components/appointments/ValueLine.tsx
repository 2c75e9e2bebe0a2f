import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/tokens';
import { AppText } from '../AppText';

type Props = { label: string; value: string };

/** A label and its value on one line, or on two where they do not fit. */
export const ValueLine = ({ label, value }: Props): ReactElement => (
  <View accessible style={styles.line}>
    <AppText color="muted" style={styles.text}>
      {label}
    </AppText>
    <AppText variant="strong" tabular style={styles.text}>
      {value}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACE.md },
  text: { flexShrink: 1, maxWidth: '100%' },
});

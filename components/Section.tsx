import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '@/theme/tokens';
import { AppText } from './AppText';

type Props = { title: string; note?: string; action?: ReactNode; children?: ReactNode };

export const Section = ({ title, note, action, children }: Props): ReactElement => (
  <View style={styles.section}>
    <View style={styles.head}>
      <AppText variant="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
    {children}
    {note ? (
      <AppText variant="small" color="muted" style={styles.note}>
        {note}
      </AppText>
    ) : null}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, marginTop: SPACE.sm },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm, paddingLeft: SPACE.xs },
  title: { flex: 1 },
  note: { paddingHorizontal: SPACE.xs },
});

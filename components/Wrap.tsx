import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { SPACE } from '@/theme/tokens';

/** A line of chips, badges or compact buttons that wraps. */
export const Wrap = ({ style, ...props }: ViewProps): ReactElement => (
  <View {...props} style={[styles.wrap, style]} />
);

const styles = StyleSheet.create({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
});

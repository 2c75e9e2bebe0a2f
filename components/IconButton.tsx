import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Colors } from '@/theme';
import { Glyph } from './Glyph';
import type { Icon } from './icons';
import { Touch } from './Touch';

type Props = { icon: Icon; label: string; onPress: () => void; color?: keyof Colors; disabled?: boolean };

export const IconButton = ({ icon, label, color, ...props }: Props): ReactElement => (
  <Touch {...props} aria-label={label} style={styles.button}>
    <Glyph icon={icon} color={color} />
  </Touch>
);

const styles = StyleSheet.create({ button: { alignItems: 'center', justifyContent: 'center' } });

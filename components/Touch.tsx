import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { TARGET } from '@/theme/tokens';

type Props = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

/** The base of every control: a button by default, large enough for a thumb, and dimmed while pressed. */
export const Touch = ({ style, disabled, ...props }: Props): ReactElement => (
  <Pressable
    role="button"
    disabled={disabled}
    {...props}
    style={({ pressed }) => [styles.target, disabled && styles.disabled, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.5 },
});

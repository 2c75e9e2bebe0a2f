import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { type Colors, themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import type { Icon } from './icons';
import { Touch } from './Touch';

type Kind = 'primary' | 'secondary' | 'plain' | 'danger';

type Props = {
  label: string;
  onPress: () => void;
  kind?: Kind;
  icon?: Icon;
  /** As wide as its label, and not as its parent. */
  compact?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone is unclear. It must contain the label. */
  spokenLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const INK: Record<Kind, keyof Colors> = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
};

export const Button = ({
  label,
  kind = 'primary',
  icon,
  compact,
  spokenLabel,
  style,
  ...props
}: Props): ReactElement => {
  const styles = useStyles();
  return (
    <Touch
      {...props}
      aria-label={spokenLabel}
      style={[styles.button, styles[kind], compact && styles.compact, style]}
    >
      {icon && <Glyph icon={icon} size={compact ? 18 : 20} color={INK[kind]} />}
      <AppText variant={compact ? 'label' : 'strong'} color={INK[kind]} centered style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  compact: { minHeight: 44, maxWidth: '100%', alignSelf: 'flex-start', borderRadius: RADIUS.round },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.accentTint },
  plain: {},
  danger: { backgroundColor: colors.dangerTint },
}));

import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { themedStyles } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import type { Icon } from '../icons';
import { Touch } from '../Touch';

type Props = {
  label: string;
  onPress: () => void;
  /** A `checkbox` or `radio` shows a tick while `selected`. */
  role?: 'button' | 'checkbox' | 'radio';
  selected?: boolean;
  icon?: Icon;
  spokenLabel?: string;
};

export const Chip = ({
  label,
  onPress,
  role = 'button',
  selected = false,
  icon,
  spokenLabel,
}: Props): ReactElement => {
  const styles = useStyles();
  const checkable = role !== 'button';
  const shape = selected && checkable ? Check : icon;
  const color = selected ? 'accent' : 'text';
  return (
    <Touch
      role={role}
      aria-checked={checkable ? selected : undefined}
      aria-label={spokenLabel}
      onPress={onPress}
      style={[styles.chip, selected && styles.selected]}
    >
      {shape && <Glyph icon={shape} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touch>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs + 2,
    paddingHorizontal: SPACE.lg - 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.panel,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  label: { flexShrink: 1 },
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import type { Tone } from '@/theme';
import { SPACE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Touch } from './Touch';

type Props = Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-label'> & {
  title: string;
  detail?: string | null;
  icon?: Icon;
  tone?: Tone;
  /** In place of the icon, such as a photo. */
  leading?: ReactNode;
  /** In place of the chevron; null for nothing. In a row that can be pressed it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
};

export const Row = ({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  ...props
}: Props): ReactElement => {
  const content = (
    <>
      {leading ?? (icon && <IconTile icon={icon} tone={tone} size={40} />)}
      <View style={styles.text}>
        <AppText variant="strong" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </AppText>
        {detail ? (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
      {trailing === undefined && onPress ? <Glyph icon={ChevronRight} size={20} color="muted" /> : trailing}
    </>
  );
  return onPress ? (
    <Touch {...props} onPress={onPress} style={styles.row}>
      {content}
    </Touch>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    // A disabled row's text says why, so only its control is dimmed.
    opacity: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
  text: { flex: 1, minWidth: 0 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';
import { AppText } from './AppText';
import { Glyph } from './Glyph';
import type { Icon } from './icons';

type Props = { label: string; tone?: Tone; icon?: Icon };

export const Badge = ({ label, tone, icon }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: tone ? colors[`${tone}Tint`] : colors.panel }]}>
      {icon && <Glyph icon={icon} size={14} color={tone ?? 'muted'} />}
      <AppText variant="caption" color={tone ?? 'muted'} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    maxWidth: '100%',
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.round,
  },
  label: { flexShrink: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Glyph } from '@/components/Glyph';
import type { Icon } from '@/components/icons';
import { type Tone, useTheme } from '@/theme';
import { RADIUS, SPACE } from '@/theme/tokens';

export type InsetContent = { icon: Icon; title: string; body?: string; tone?: Tone };

type Props = InsetContent & { onTint: boolean; action?: { label: string; onPress: () => void } };

/** A note inside a dose card. */
export const Inset = ({ icon, title, body, tone, onTint, action }: Props): ReactElement => {
  const { colors } = useTheme();
  const backgroundColor = onTint ? colors.card : tone ? colors[`${tone}Tint`] : colors.panel;
  return (
    <View style={[styles.inset, { backgroundColor }]}>
      <View style={styles.note}>
        <Glyph icon={icon} size={20} color={tone ?? 'muted'} />
        <View style={styles.text}>
          <AppText variant="label" color={tone ?? 'text'}>
            {title}
          </AppText>
          {body ? <AppText variant="small">{body}</AppText> : null}
        </View>
      </View>
      {action && <Button {...action} kind="secondary" compact style={styles.action} />}
    </View>
  );
};

const styles = StyleSheet.create({
  inset: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.control,
  },
  note: { flexDirection: 'row', gap: SPACE.sm, flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  text: { flex: 1, minWidth: 0 },
  action: { alignSelf: 'center' },
});

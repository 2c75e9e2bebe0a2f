import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Tone, useTheme } from '@/theme';
import { RADIUS } from '@/theme/tokens';
import { Glyph } from './Glyph';
import type { Icon } from './icons';

/** `onTint` is for a tile on a tinted card, where its own tint would vanish. */
type Props = { icon: Icon; tone?: Tone; size?: number; onTint?: boolean };

export const IconTile = ({ icon, tone = 'accent', size = 48, onTint }: Props): ReactElement => {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, backgroundColor: onTint ? colors.card : colors[`${tone}Tint`] },
      ]}
    >
      <Glyph icon={icon} color={tone} size={size / 2} />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.control, alignItems: 'center', justifyContent: 'center' },
});

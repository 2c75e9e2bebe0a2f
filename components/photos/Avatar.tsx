import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { themedStyles } from '@/theme';
import { RADIUS } from '@/theme/tokens';
import { AppText } from '../AppText';
import { Glyph } from '../Glyph';
import { PhotoImage } from './PhotoImage';

type Props = { path: string | null; name: string | null; size: number };

/** A round photo, or else the first letter of the name. */
export const Avatar = ({ path, name, size }: Props): ReactElement => {
  const styles = useStyles();
  const initial = name?.match(/[\p{L}\p{N}]/u)?.[0].toUpperCase();
  const mark = initial ? (
    <AppText
      variant="strong"
      color="accent"
      allowFontScaling={false}
      style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
    >
      {initial}
    </AppText>
  ) : (
    <Glyph icon={UserRound} color="accent" size={size / 2} />
  );
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {path ? <PhotoImage photo={{ path }} style={StyleSheet.absoluteFill} fallback={mark} /> : mark}
    </View>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.accentTint,
  },
}));

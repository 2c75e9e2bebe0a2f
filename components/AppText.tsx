import type { ReactElement } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { type Colors, themedStyles, useTheme } from '@/theme';
import { TYPE, type TypeVariant } from '@/theme/tokens';

type Props = TextProps & {
  variant?: TypeVariant;
  color?: keyof Colors;
  /** Digits of equal width, for times and counts. */
  tabular?: boolean;
  centered?: boolean;
};

const HEADINGS: TypeVariant[] = ['title', 'heading'];

export const AppText = ({
  variant = 'body',
  color = 'text',
  tabular,
  centered,
  style,
  ...props
}: Props): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Text
      role={HEADINGS.includes(variant) ? 'heading' : undefined}
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        styles[variant],
        { color: colors[color] },
        tabular && styles.tabular,
        centered && styles.centered,
        style,
      ]}
    />
  );
};

const useStyles = themedStyles(({ textScale }) => ({
  ...(Object.fromEntries(
    Object.entries(TYPE).map(([variant, { fontSize, lineHeight, fontWeight }]) => [
      variant,
      {
        fontWeight,
        // A browser would align a right-to-left name to the right.
        textAlign: 'left',
        fontSize: Math.round(fontSize * textScale),
        lineHeight: Math.round(lineHeight * textScale),
      },
    ]),
  ) as Record<TypeVariant, TextStyle>),
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
}));

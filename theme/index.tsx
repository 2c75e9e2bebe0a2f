import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { usePreferences } from '@/store/preferences';
import type { Accent, TextSize } from '@/types/preferences';
import { ACCENT_COLORS, type AccentColors, NEUTRALS, type Neutrals } from './palette';
import { TEXT_SCALE } from './tokens';

export type Colors = Neutrals & AccentColors & { onAccent: string };
export type Theme = { scheme: 'light' | 'dark'; colors: Colors; textScale: number };

/** The meanings that have a colour and a tint. */
export type Tone = 'accent' | 'good' | 'caution' | 'danger';

export const themeFor = (scheme: Theme['scheme'], accent: Accent, textSize: TextSize): Theme => ({
  scheme,
  colors: {
    ...NEUTRALS[scheme],
    ...ACCENT_COLORS[accent][scheme],
    onAccent: scheme === 'light' ? '#FFFFFF' : NEUTRALS.dark.page,
  },
  textScale: TEXT_SCALE[textSize],
});

const ThemeContext = createContext(themeFor('light', 'leaf', 'normal'));

export const Themed = ({ children }: { children: ReactNode }): ReactElement => {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = usePreferences(({ colorScheme }) => (colorScheme === 'system' ? system : colorScheme));
  const accent = usePreferences((preferences) => preferences.accent);
  const textSize = usePreferences((preferences) => preferences.textSize);
  const theme = useMemo(() => themeFor(scheme, accent, textSize), [scheme, accent, textSize]);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

export const useTheme = (): Theme => useContext(ThemeContext);

/** Makes a hook for a style sheet, which is built once per theme and shared by every instance. */
export const themedStyles = <T extends StyleSheet.NamedStyles<T>>(build: (theme: Theme) => T): (() => T) => {
  const sheets = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    const sheet = sheets.get(theme) ?? StyleSheet.create(build(theme));
    sheets.set(theme, sheet);
    return sheet;
  };
};

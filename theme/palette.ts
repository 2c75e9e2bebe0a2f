import type { Accent } from '@/types/preferences';

export type Neutrals = {
  page: string;
  panel: string;
  card: string;
  text: string;
  muted: string;
  /** Hairlines between rows. */
  line: string;
  /** The edge of a control, at 3:1 or more. */
  outline: string;
  scrim: string;
  good: string;
  goodTint: string;
  caution: string;
  cautionTint: string;
  danger: string;
  dangerTint: string;
};

export const NEUTRALS: Record<'light' | 'dark', Neutrals> = {
  light: {
    page: '#FAFBFA',
    panel: '#EEF1EC',
    card: '#FFFFFF',
    text: '#1B1E1B',
    muted: '#555C55',
    line: '#DDE2DA',
    outline: '#828A81',
    scrim: 'rgba(16, 20, 16, 0.5)',
    good: '#25692B',
    goodTint: '#E1F2E1',
    caution: '#8F4A00',
    cautionTint: '#FFF0D9',
    danger: '#B3261E',
    dangerTint: '#FCE7E5',
  },
  dark: {
    page: '#101410',
    panel: '#1A1E1A',
    card: '#242924',
    text: '#E4E8E0',
    muted: '#AAB2A9',
    line: '#343B34',
    outline: '#7A837A',
    scrim: 'rgba(0, 0, 0, 0.65)',
    good: '#8FD694',
    goodTint: '#1C3320',
    caution: '#FFBD66',
    cautionTint: '#3A2A12',
    danger: '#FF9D94',
    dangerTint: '#42211F',
  },
};

export type AccentColors = { accent: string; accentTint: string };

/** Each reaches 4.5:1 on every ground and tint, and under `onAccent`. */
export const ACCENT_COLORS: Record<Accent, Record<'light' | 'dark', AccentColors>> = {
  leaf: {
    light: { accent: '#3D6E1C', accentTint: '#E6F1DB' },
    dark: { accent: '#A5D273', accentTint: '#28351D' },
  },
  teal: {
    light: { accent: '#0A6B66', accentTint: '#DAF1EE' },
    dark: { accent: '#6FD3C9', accentTint: '#173532' },
  },
  sky: {
    light: { accent: '#1A5FA8', accentTint: '#E0EDFA' },
    dark: { accent: '#8FC2F7', accentTint: '#1B2F44' },
  },
  violet: {
    light: { accent: '#6746B0', accentTint: '#ECE6F9' },
    dark: { accent: '#C4B0F5', accentTint: '#2F2846' },
  },
  rose: {
    light: { accent: '#A82D63', accentTint: '#FAE5EE' },
    dark: { accent: '#F5A3C5', accentTint: '#412431' },
  },
  clay: {
    light: { accent: '#99471F', accentTint: '#F9E9DF' },
    dark: { accent: '#F0B08C', accentTint: '#3E2A1E' },
  },
  slate: {
    light: { accent: '#465868', accentTint: '#E4EAEF' },
    dark: { accent: '#B4C5D4', accentTint: '#273039' },
  },
};

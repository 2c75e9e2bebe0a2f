export const ACCENTS = ['leaf', 'teal', 'sky', 'violet', 'rose', 'clay', 'slate'] as const;
export type Accent = (typeof ACCENTS)[number];

export const TABS = ['Today', 'Calendar', 'Health', 'Activities', 'Profile'] as const;
export type TabName = (typeof TABS)[number];

export const DISCREET_THEMES = ['off', 'household', 'plants', 'errands'] as const;
export type DiscreetTheme = (typeof DISCREET_THEMES)[number];

export const ACTIVITY_FIELDS = ['condom', 'kinks', 'place', 'notes', 'health'] as const;
export type ActivityField = (typeof ACTIVITY_FIELDS)[number];

export const COLOR_SCHEMES = ['system', 'light', 'dark'] as const;
export const CLOCK_STYLES = ['system', '12', '24'] as const;
export const TEXT_SIZES = ['small', 'normal', 'large', 'largest'] as const;
export type TextSize = (typeof TEXT_SIZES)[number];

/** Display settings and flags. They are stored unencrypted, so nothing about health belongs here. */
export type Preferences = {
  accent: Accent;
  colorScheme: (typeof COLOR_SCHEMES)[number];
  clockStyle: (typeof CLOCK_STYLES)[number];
  /** 0 is Sunday. Null follows the device. */
  firstWeekday: number | null;
  textSize: TextSize;
  tabOrder: TabName[];
  hiddenTabs: TabName[];
  discreetTheme: DiscreetTheme;
  showPillCounter: boolean;
  showAdherence: boolean;
  hiddenActivityFields: ActivityField[];
  calendarNewestFirst: boolean;
  lockEnabled: boolean;
  liveStatusEnabled: boolean;
  crashReportsAllowed: boolean;
};

import { type Preferences, TABS } from '@/types/preferences';

export const DEFAULT_PREFERENCES: Preferences = {
  accent: 'leaf',
  colorScheme: 'system',
  clockStyle: 'system',
  firstWeekday: null,
  textSize: 'normal',
  tabOrder: [...TABS],
  hiddenTabs: [],
  discreetTheme: 'plants',
  showPillCounter: true,
  showAdherence: true,
  hiddenActivityFields: [],
  calendarNewestFirst: true,
  lockEnabled: false,
  liveStatusEnabled: true,
  crashReportsAllowed: false,
};

import type { Conventions } from './conventions';

type LocaleInfo = { getHourCycles?: () => string[]; getWeekInfo?: () => { firstDay: number } };

/** From the browser's language, since expo-localization reports neither in a browser. */
export const deviceConventions = (): Conventions => {
  const locale = new Intl.Locale(navigator.language.replace(/@.*/, '')) as LocaleInfo;
  return {
    twentyFourHours: locale.getHourCycles?.()[0]?.startsWith('h2') ?? true,
    firstWeekday: (locale.getWeekInfo?.().firstDay ?? 1) % 7,
  };
};

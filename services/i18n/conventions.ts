import { getCalendars } from 'expo-localization';

/** `firstWeekday` counts from 0 for Sunday. */
export type Conventions = { twentyFourHours: boolean; firstWeekday: number };

export const deviceConventions = (): Conventions => {
  const [{ uses24hourClock, firstWeekday }] = getCalendars();
  return { twentyFourHours: uses24hourClock ?? true, firstWeekday: (firstWeekday ?? 2) - 1 };
};

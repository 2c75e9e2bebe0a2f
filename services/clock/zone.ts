import { getCalendars } from 'expo-localization';
import { namedZone } from '@/rules/time';
import type { Zone } from '@/types/time';

let zone: Zone | null = null;

/** Asks the system by name, because Hermes caches the offset that `Date` uses and misses a zone change. */
export const deviceZone = (): Zone => {
  const name = getCalendars()[0].timeZone ?? 'UTC';
  if (zone?.name !== name) zone = namedZone(name);
  return zone;
};

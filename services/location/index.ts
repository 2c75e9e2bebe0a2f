import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { SECOND } from '@/constants/time';
import type { Point } from '@/types/places';
import { duringExcursion } from '../lock/excursion';

const PATIENCE = 20 * SECOND;
/** `maximumAge` reaches only a browser, which would otherwise answer with a position of any age. */
const FRESH = { accuracy: Accuracy.High, maximumAge: 0, mayShowUserSettingsDialog: false };

/** The only place that asks for the location permission. */
export const currentPosition = async (): Promise<Point | 'denied' | 'unavailable'> => {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await duringExcursion(requestForegroundPermissionsAsync);
    if (status !== 'granted') return 'denied';
    const fix = await Promise.race([
      getCurrentPositionAsync(FRESH),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), PATIENCE))),
    ]);
    return fix ? { lat: fix.coords.latitude, lon: fix.coords.longitude } : 'unavailable';
  } catch {
    return 'unavailable';
  } finally {
    clearTimeout(timer);
  }
};

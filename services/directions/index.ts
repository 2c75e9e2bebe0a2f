import { Linking, Platform } from 'react-native';
import type { Point } from '@/types/places';

/** Only the coordinates leave the app: an office's name could say why the user goes there. */
export const openInMaps = async ({ lat, lon }: Point): Promise<void> => {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  await Linking.openURL(Platform.OS === 'ios' ? `maps://?daddr=${point}` : `geo:${point}?q=${point}`);
};

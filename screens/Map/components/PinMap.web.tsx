import type { PinMapProps } from './PinMap';

/** Importing react-native-maps blanks a browser's page. The screen says that there is no map, and lists the places. */
export const PinMap = (_props: PinMapProps): null => null;

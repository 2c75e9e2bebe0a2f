import Constants from 'expo-constants';
import { useNetworkState } from 'expo-network';
import { Platform } from 'react-native';

export type MapObstacle = 'browser' | 'noKey' | 'offline' | 'checking';

/** Why no map can be drawn, or null when one can. */
export const useMapObstacle = (): MapObstacle | null => {
  const { isConnected, isInternetReachable } = useNetworkState();
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasAndroidMapsKey) return 'noKey';
  if (isConnected === undefined) return 'checking';
  return isConnected && isInternetReachable !== false ? null : 'offline';
};

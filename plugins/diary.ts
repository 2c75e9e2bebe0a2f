import type { ExpoConfig } from 'expo/config';

/** Photos, the current position, the map and the health store. The system shows these texts, so they stay neutral. */
export const addDiary = (config: ExpoConfig): ExpoConfig => {
  const mapsKey = process.env.TEND_ANDROID_MAPS_KEY?.trim() || undefined;
  return {
    ...config,
    // Android's map crashes without a key, so the app must know whether this build has one.
    extra: { ...config.extra, hasAndroidMapsKey: mapsKey !== undefined },
    android: {
      ...config.android,
      permissions: [
        ...(config.android?.permissions ?? []),
        'android.permission.health.WRITE_SEXUAL_ACTIVITY',
      ],
    },
    plugins: [
      ...(config.plugins ?? []),
      [
        'expo-image-picker',
        {
          photosPermission: 'Tend keeps a copy of only the photos that you choose.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: 'Tend reads your position only when you ask it to save a place.',
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      ['react-native-maps', { androidGoogleMapsApiKey: mapsKey }],
      [
        '@kingstinct/react-native-healthkit',
        {
          background: false,
          NSHealthUpdateUsageDescription: 'Tend saves only the entries that you choose.',
          // The plugin always writes this key. The app never asks to read.
          NSHealthShareUsageDescription: 'Tend does not read your health data.',
        },
      ],
      'react-native-health-connect',
    ],
  };
};

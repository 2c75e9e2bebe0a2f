// Lets this file import TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { addDiary } from './plugins/diary';
import { addPrivacy } from './plugins/privacy';
import { addSurfaces } from './plugins/surfaces';

const APP_ID = process.env.TEND_APP_ID ?? 'app.tend.companion';

const base: ExpoConfig = {
  // The name and icon appear on every notification and widget, so both are neutral.
  name: 'Tend',
  slug: 'tend',
  scheme: 'tend',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/icon-foreground.png', backgroundColor: '#3D6E1C' },
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    // Health Connect needs Android 8.
    ['expo-build-properties', { android: { minSdkVersion: 26 } }],
    ['expo-notifications', { icon: './assets/icon-small.png', color: '#3D6E1C' }],
    ['expo-splash-screen', { image: './assets/icon-foreground.png', backgroundColor: '#3D6E1C' }],
    'expo-localization',
    '@react-native-community/datetimepicker',
  ],
};

export default addPrivacy(addSurfaces(addDiary(base)));

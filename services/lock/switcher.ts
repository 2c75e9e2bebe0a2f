import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Platform } from 'react-native';
import { newId } from '../ids';

/**
 * Has the system hide the app in its switcher, which may take its picture before the app's own cover is drawn.
 * On Android this also blocks screenshots. Each new activity needs the call, and the library skips a tag it has seen.
 */
export const hideFromSwitcher = async (): Promise<void> =>
  Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(1) : preventScreenCaptureAsync(newId());

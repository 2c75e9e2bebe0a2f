import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { t } from '../i18n';
import type { Authenticator } from './types';

const verify = async (): Promise<boolean> =>
  (await authenticateAsync({ promptMessage: t('privacy.lock.prompt'), disableDeviceFallback: false }))
    .success;

export const authenticator: Authenticator = {
  promptsUnasked: true,
  method: async () => {
    // `isEnrolledAsync` would miss a phone that has only a passcode.
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) return 'none';
    return level === SecurityLevel.SECRET ? 'passcode' : 'biometric';
  },
  verify,
  enrol: verify,
};

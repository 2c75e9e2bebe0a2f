import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useEffect } from 'react';
import { BackHandler, Keyboard, Platform } from 'react-native';
import { t } from '@/services/i18n';
import { unlock, unlockWithNewPasskey, useLock } from '@/store/lock';
import { Button } from '../Button';
import { Notice } from './Notice';

/** Keeps Escape and Android's back button from the screens under the lock. Returns how to stop. */
const holdBackKeys = (): (() => void) => {
  if (Platform.OS === 'web') {
    const onKey = (event: KeyboardEvent): void =>
      event.key === 'Escape' ? event.stopPropagation() : undefined;
    window.addEventListener('keydown', onKey, true);
    return () => window.removeEventListener('keydown', onKey, true);
  }
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    BackHandler.exitApp();
    return true;
  });
  return () => subscription.remove();
};

export const LockScreen = (): ReactElement => {
  const refused = useLock((lock) => lock.refused);
  const usesPasskey = useLock(({ method }) => method === 'passkey');
  useEffect(() => {
    Keyboard.dismiss();
    return holdBackKeys();
  }, []);
  return (
    <Notice
      icon={LockKeyhole}
      title={t('privacy.lock.locked')}
      body={t(refused ? 'privacy.lock.refused' : 'privacy.lock.hint')}
    >
      {refused && usesPasskey && (
        <Button kind="plain" label={t('privacy.lock.newPasskey')} onPress={unlockWithNewPasskey} />
      )}
      <Button label={t('privacy.lock.unlock')} onPress={unlock} />
    </Notice>
  );
};

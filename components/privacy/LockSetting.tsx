import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useEffect } from 'react';
import { Platform } from 'react-native';
import { t } from '@/services/i18n';
import { attempt } from '@/store/feedback';
import { readLockMethod, setLockEnabled, useLock } from '@/store/lock';
import { usePreferences } from '@/store/preferences';
import { ToggleRow } from '../fields/ToggleRow';
import { Row } from '../Row';

/** A row for a `Card` with `rows`. */
export const LockSetting = (): ReactElement => {
  const enabled = usePreferences(({ lockEnabled }) => lockEnabled);
  const method = useLock((lock) => lock.method);
  const away = useLock((lock) => lock.away);
  // The user may come back from setting a passcode.
  useEffect(() => {
    if (!away) void readLockMethod();
  }, [away]);

  const explanation = method === 'none' && Platform.OS === 'web' ? 'noPasskey' : (method ?? 'unknown');
  const row = {
    icon: LockKeyhole,
    title: t('privacy.lock.setting'),
    detail: t(`privacy.lock.method.${explanation}`),
  };
  // A disabled switch would dim the explanation.
  if (method === 'none' && !enabled) return <Row {...row} tone="caution" />;
  return (
    <ToggleRow {...row} value={enabled} onChange={(value) => void attempt(() => setLockEnabled(value))} />
  );
};

import Leaf from 'lucide-react-native/icons/leaf';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { t } from '@/services/i18n';
import { useLock } from '@/store/lock';
import { Inert } from '../Inert';
import { LockScreen } from './LockScreen';
import { Notice } from './Notice';

type Props = { children: ReactNode };

/** The children are first mounted after unlocking. From then on they stay mounted, so a form survives the lock. */
export const LockGate = ({ children }: Props): ReactElement | null => {
  const { known, locked, entered, away } = useLock();
  if (!known) return null;
  return (
    <>
      <Inert when={locked} style={[styles.fill, locked && styles.hidden]}>
        {entered && children}
      </Inert>
      {(locked || away) && (
        <View style={StyleSheet.absoluteFill}>
          {locked ? <LockScreen /> : <Notice icon={Leaf} title={t('common.appName')} />}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // Unlike `display: none`, this keeps scroll positions. `visibility` keeps the text from a browser's search.
  hidden: { opacity: 0, ...(Platform.OS === 'web' && ({ visibility: 'hidden' } as ViewStyle)) },
});

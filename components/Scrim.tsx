import { type ReactElement, useEffect } from 'react';
import { BackHandler, Platform, Pressable, StyleSheet } from 'react-native';
import { useTheme } from '@/theme';

type Props = { onDismiss: () => void };

/** Dims what is behind a sheet or dialog. A tap on it, Android's back button or Escape dismisses. */
export const Scrim = ({ onDismiss }: Props): ReactElement => {
  useEffect(() => {
    if (Platform.OS === 'web') {
      const onKey = ({ key }: KeyboardEvent): void => (key === 'Escape' ? onDismiss() : undefined);
      window.addEventListener('keydown', onKey);
      return () => window.removeEventListener('keydown', onKey);
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.scrim }]}
    />
  );
};

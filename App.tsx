import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoot } from '@/components/keyboard';
import { Loaded } from '@/components/Loaded';
import { Overlays } from '@/components/Overlays';
import { Navigation } from '@/navigation';
import { useApp } from '@/store/app';
import { keepCurrent, wake } from '@/store/lifecycle';
import { Themed, themedStyles, useTheme } from '@/theme';
import { MAX_WIDTH } from '@/theme/tokens';

const Frame = (): ReactElement => {
  const styles = useStyles();
  const { scheme } = useTheme();
  const ready = useApp(({ evaluated }) => evaluated !== null);
  const failed = useApp(({ startFailure }) => startFailure !== null);
  return (
    <View style={styles.page}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.column}>
        <Overlays>
          <Loaded query={{ data: ready || undefined, failed, retry: wake }}>{() => <Navigation />}</Loaded>
        </Overlays>
      </View>
    </View>
  );
};

export const App = (): ReactElement => {
  useEffect(() => {
    void wake();
    return keepCurrent();
  }, []);
  return (
    <SafeAreaProvider>
      <KeyboardRoot>
        <Themed>
          <Frame />
        </Themed>
      </KeyboardRoot>
    </SafeAreaProvider>
  );
};

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_WIDTH, overflow: 'hidden' },
}));

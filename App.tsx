import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { KeyboardRoot } from '@/components/keyboard';
import { Overlays } from '@/components/Overlays';
import { ErrorBoundary } from '@/components/privacy/ErrorBoundary';
import { LockGate } from '@/components/privacy/LockGate';
import { Recovery } from '@/components/privacy/Recovery';
import { Navigation } from '@/navigation';
import { problemOf } from '@/services/database/problem';
import { t } from '@/services/i18n';
import { useApp } from '@/store/app';
import { watchCrashConsent } from '@/store/crashReports';
import { launch, useErasure } from '@/store/erase';
import { keepCurrent } from '@/store/lifecycle';
import { keepLocked } from '@/store/lock';
import { Themed, themedStyles, useTheme } from '@/theme';
import { MAX_WIDTH } from '@/theme/tokens';

const Content = (): ReactElement => {
  const styles = useStyles();
  const { colors } = useTheme();
  const erasing = useErasure(({ running }) => running);
  const ready = useApp(({ evaluated }) => evaluated !== null);
  const failure = useApp(({ startFailure }) => startFailure);
  if (ready) return <Navigation />;
  if (failure !== null && !erasing) return <Recovery problem={problemOf(failure)} />;
  return (
    <ActivityIndicator
      aria-label={t(erasing ? 'privacy.erase.running' : 'common.loading')}
      color={colors.accent}
      style={styles.waiting}
    />
  );
};

const Frame = (): ReactElement => {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <View style={styles.page}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={styles.column}>
        <LockGate>
          <ErrorBoundary>
            <Overlays>
              <Content />
            </Overlays>
          </ErrorBoundary>
        </LockGate>
      </View>
    </View>
  );
};

export const App = (): ReactElement => {
  useEffect(() => {
    void launch();
    const stops = [keepLocked(), keepCurrent(), watchCrashConsent()];
    return () => stops.forEach((stop) => stop());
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
  waiting: { flex: 1 },
}));

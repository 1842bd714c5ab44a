import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { PinGate } from '@/components/pin/PinGate';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { ColorSchemeContext } from '@/hooks/ui/use-theme';
import { AppContext, type AppDependencies, useServices } from '@/hooks/use-app-context';
import { CrashNavigator } from '@/navigation/CrashNavigator';
import { RootNavigator } from '@/navigation/RootNavigator';
import { logFailure } from '@/utils/log-failure';
import { useIsLaunched } from './use-is-launched';

SplashScreen.preventAutoHideAsync().catch(logFailure('preventSplashAutoHide'));

export function App(dependencies: AppDependencies) {
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <AppContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <ColorSchemeContext value={colorScheme}>
            <AppContent />
          </ColorSchemeContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

function AppContent() {
  const { crashReporter } = useServices();
  if (!useIsLaunched()) return null;
  return (
    <ToastProvider>
      <PinGate>
        <ErrorBoundary
          onError={(error) => crashReporter.report(error, false)}
          renderFallback={(reset) => <CrashNavigator onReopen={reset} />}
        >
          <RootNavigator />
        </ErrorBoundary>
      </PinGate>
    </ToastProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

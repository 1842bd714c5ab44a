import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '@/components/ui/ToastProvider';
import { AppContext, type AppDependencies } from '@/hooks/use-app-context';
import { useIsLaunched } from '@/hooks/use-launch';
import { RootNavigator } from '@/navigation/RootNavigator';
import { logFailure } from '@/utils/log-failure';

SplashScreen.preventAutoHideAsync().catch(logFailure('Holding the splash screen'));

export function App(dependencies: AppDependencies) {
  return (
    <AppContext value={dependencies}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar style="auto" />
          <AppContent />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

function AppContent() {
  if (!useIsLaunched()) return null;
  return (
    <ToastProvider>
      <RootNavigator />
    </ToastProvider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });

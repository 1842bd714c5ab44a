import { NavigationContainer } from '@react-navigation/native';

import { useNavigationTheme } from '@/hooks/use-navigation-theme';
import { CrashScreen } from '@/screens/CrashScreen';

import { Stack } from './stack';

/** Replaces RootNavigator after a render error. It mounts none of that navigator's screens. */
export function CrashNavigator({ onReopen }: { onReopen(): void }) {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Crash">{() => <CrashScreen onReopen={onReopen} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}

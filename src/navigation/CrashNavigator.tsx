import { NavigationContainer } from '@react-navigation/native';

import { CrashScreen } from '@/screens/account/CrashScreen';

import { Stack } from './stack';
import { useNavigationTheme } from './use-navigation-theme';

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

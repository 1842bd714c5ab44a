import { NavigationContainer } from '@react-navigation/native';
import { useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { CheckPrompt } from '@/components/check/CheckPrompt';
import { ExactAlarmRequest } from '@/components/check/ExactAlarmRequest';
import { WalkerAlertBanner } from '@/components/contacts/WalkerAlertBanner';
import { useAppStore } from '@/hooks/use-app-context';
import { selectIsExpired } from '@/stores/account/session-selectors';

import { expiredSessionScreens, settingsScreens, signedOutScreens } from './account-screens';
import { contactScreens } from './contact-screens';
import { editorScreens } from './editor-screens';
import { routeScreens } from './route-screens';
import { SessionRedirect } from './SessionRedirect';
import { sosScreens } from './sos-screens';
import { SosRedirect } from './SosRedirect';
import { navigationRef, Stack } from './stack';
import { TabNavigator } from './TabNavigator';
import { useDeepLinks } from './use-deep-links';
import { useNavigationTheme } from './use-navigation-theme';
import { WalkRedirect } from './WalkRedirect';
import { WatchRedirect } from './WatchRedirect';

export function RootNavigator() {
  const theme = useNavigationTheme();
  const isMotionReduced = useReducedMotion();
  const isSignedIn = useAppStore('session', (state) => state.session !== null);
  const isExpired = useAppStore('session', selectIsExpired);
  const [isReady, setIsReady] = useState(false);
  useDeepLinks(isReady && isSignedIn);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
      >
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {routeScreens}
            {sosScreens}
            {contactScreens}
            {editorScreens}
            {settingsScreens}
            {isExpired && expiredSessionScreens}
          </>
        ) : (
          signedOutScreens
        )}
      </Stack.Navigator>
      {isReady && isSignedIn && (
        <>
          {/* Effects run in this order, so a restored SOS opens above a restored walk. */}
          <WalkRedirect />
          <WatchRedirect />
          <SosRedirect />
          <SessionRedirect />
          <WalkerAlertBanner />
          <CheckPrompt />
          <ExactAlarmRequest />
        </>
      )}
    </NavigationContainer>
  );
}

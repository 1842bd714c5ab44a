import { CreateAccountScreen } from '@/screens/CreateAccountScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { DeleteAccountScreen } from '@/screens/DeleteAccountScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { ProfileScreen } from '@/screens/ProfileScreen';
import { ReadinessScreen } from '@/screens/ReadinessScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
import { SignInAgainScreen } from '@/screens/SignInAgainScreen';
import { SignInScreen } from '@/screens/SignInScreen';
import { WelcomeScreen } from '@/screens/WelcomeScreen';

import { Stack } from './stack';

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);

export const expiredSessionScreens = (
  <Stack.Group>
    <Stack.Screen
      name="SignInAgain"
      component={SignInAgainScreen}
      options={{ gestureEnabled: false }}
    />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
  </Stack.Group>
);

export const settingsScreens = (
  <Stack.Group>
    <Stack.Screen name="Readiness" component={ReadinessScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

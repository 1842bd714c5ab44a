import { CompleteSignUpScreen } from '@/screens/account/CompleteSignUpScreen';
import { CreateAccountScreen } from '@/screens/account/CreateAccountScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { LocationDisclosureScreen } from '@/screens/account/LocationDisclosureScreen';
import { ResetPasswordScreen } from '@/screens/account/ResetPasswordScreen';
import { SignInAgainScreen } from '@/screens/account/SignInAgainScreen';
import { SignInScreen } from '@/screens/account/SignInScreen';
import { WelcomeScreen } from '@/screens/account/WelcomeScreen';
import { HelpScreen } from '@/screens/help/HelpScreen';
import { CreditsScreen } from '@/screens/settings/CreditsScreen';
import { EmergencyProfileScreen } from '@/screens/settings/EmergencyProfileScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { ProfileScreen } from '@/screens/settings/ProfileScreen';
import { ReadinessScreen } from '@/screens/settings/ReadinessScreen';

import { Stack } from './stack';

export const signedOutScreens = (
  <Stack.Group>
    <Stack.Screen name="Welcome" component={WelcomeScreen} />
    <Stack.Screen name="Help" component={HelpScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="CompleteSignUp" component={CompleteSignUpScreen} />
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
    <Stack.Screen name="LocationDisclosure" component={LocationDisclosureScreen} />
    <Stack.Screen name="Readiness" component={ReadinessScreen} />
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="EmergencyProfile" component={EmergencyProfileScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="Credits" component={CreditsScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </Stack.Group>
);

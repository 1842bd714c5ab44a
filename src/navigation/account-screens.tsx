import { CreateAccountScreen } from '@/screens/CreateAccountScreen';
import { ResetPasswordScreen } from '@/screens/ResetPasswordScreen';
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

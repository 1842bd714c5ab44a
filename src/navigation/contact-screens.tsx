import { ContactFormScreen } from '@/screens/contacts/ContactFormScreen';
import { SafeSpacesScreen } from '@/screens/safe-spaces/SafeSpacesScreen';
import { AlertSetupScreen } from '@/screens/watch/AlertSetupScreen';
import { WatchWalkerScreen } from '@/screens/watch/WatchWalkerScreen';

import { Stack } from './stack';

export const contactScreens = (
  <Stack.Group>
    <Stack.Screen
      name="ContactForm"
      component={ContactFormScreen}
      options={{ animation: 'slide_from_bottom' }}
    />
    <Stack.Screen name="WatchWalker" component={WatchWalkerScreen} />
    <Stack.Screen name="AlertSetup" component={AlertSetupScreen} />
    <Stack.Screen name="SafeSpaces" component={SafeSpacesScreen} />
  </Stack.Group>
);

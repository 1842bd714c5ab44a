import { PinScreen } from '@/screens/sos/PinScreen';
import { PracticeSosScreen } from '@/screens/sos/PracticeSosScreen';
import { SosScreen } from '@/screens/sos/SosScreen';
import { VoiceSettingsScreen } from '@/screens/sos/VoiceSettingsScreen';

import { Stack } from './stack';

export const sosScreens = (
  <Stack.Group>
    {/* A transition would consume countdown time, and a swipe must not dismiss an SOS. */}
    <Stack.Screen
      name="Sos"
      component={SosScreen}
      options={{ animation: 'none', gestureEnabled: false }}
    />
    <Stack.Screen name="Pin" component={PinScreen} />
    <Stack.Screen name="PracticeSos" component={PracticeSosScreen} />
    <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
  </Stack.Group>
);

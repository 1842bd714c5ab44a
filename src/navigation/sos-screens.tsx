import { PracticeSosScreen } from '@/screens/PracticeSosScreen';
import { SosScreen } from '@/screens/SosScreen';
import { VoiceSettingsScreen } from '@/screens/VoiceSettingsScreen';

import { Stack } from './stack';

export const sosScreens = (
  <Stack.Group>
    {/* No transition spends the countdown's time, and no swipe dismisses an SOS. */}
    <Stack.Screen
      name="Sos"
      component={SosScreen}
      options={{ animation: 'none', gestureEnabled: false }}
    />
    <Stack.Screen name="PracticeSos" component={PracticeSosScreen} />
    <Stack.Screen name="VoiceSettings" component={VoiceSettingsScreen} />
  </Stack.Group>
);

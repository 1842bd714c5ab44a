import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

export const speechSynthesizer: SpeechSynthesizer = {
  speak: (text) => Speech.speak(text, { language: 'en-GB' }),
  stop() {
    Speech.stop().catch(logFailure('Stopping speech'));
  },
};

import * as Speech from 'expo-speech';

import type { SpeechSynthesizer } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

export const speechSynthesizer: SpeechSynthesizer = {
  // The app's own audio session is muted when the phone locks, and belongs to the voice trigger.
  speak: (text) => Speech.speak(text, { language: 'en-GB', useApplicationAudioSession: false }),
  stop() {
    Speech.stop().catch(logFailure('stopSpeech'));
  },
};

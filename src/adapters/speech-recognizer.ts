import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';

import type { SpeechFailure, SpeechRecognizer } from '@/services/device';

import { convertPermission } from './permission-status';

const LOCALE = 'en-GB';

function convertErrorCode(code: ExpoSpeechRecognitionErrorCode): SpeechFailure | null {
  switch (code) {
    case 'no-speech':
    case 'speech-timeout':
      return null;
    case 'not-allowed':
      return 'permission_denied';
    case 'service-not-allowed':
    case 'language-not-supported':
      return 'unavailable';
    default:
      return 'interrupted';
  }
}

/** Returns an English locale whose model is on the phone, or null. */
async function findOnDeviceLocale(): Promise<string | null> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;
  // It rejects when Android's recognition service cannot list its models.
  const locales = await ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => null);
  const englishLocales =
    locales?.installedLocales.filter((locale) => locale.startsWith('en')) ?? [];
  return englishLocales.includes(LOCALE) ? LOCALE : (englishLocales[0] ?? null);
}

export const speechRecognizer: SpeechRecognizer = {
  getPermission: async () =>
    convertPermission(await ExpoSpeechRecognitionModule.getPermissionsAsync()),
  requestPermission: async () =>
    convertPermission(await ExpoSpeechRecognitionModule.requestPermissionsAsync()),
  supportsOnDeviceRecognition: async () => (await findOnDeviceLocale()) !== null,

  async startListening(phrase, listener) {
    const onDeviceLocale = await findOnDeviceLocale();
    let failure: SpeechFailure | null = null;

    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
        listener.onTranscript(results[0]?.transcript ?? '', isFinal);
      }),
      // An `end` event follows every `error` event.
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        failure = convertErrorCode(error);
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        removeListeners();
        listener.onEnd(failure);
      }),
    ];

    function removeListeners() {
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
    }

    ExpoSpeechRecognitionModule.start({
      lang: onDeviceLocale ?? LOCALE,
      requiresOnDeviceRecognition: onDeviceLocale !== null,
      contextualStrings: [phrase],
      interimResults: true,
      maxAlternatives: 1,
      // Continuous mode also silences Android's start and stop tones.
      continuous: true,
      iosCategory: {
        category: 'playAndRecord',
        categoryOptions: ['defaultToSpeaker', 'allowBluetooth', 'mixWithOthers'],
        mode: 'default',
      },
    });

    return () => {
      if (subscriptions.length === 0) return;
      removeListeners();
      ExpoSpeechRecognitionModule.abort();
    };
  },
};

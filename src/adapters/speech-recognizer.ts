import { Mutex } from 'async-mutex';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';

import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
  Unsubscribe,
} from '@/services/device';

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

/**
 * Resolves once the microphone is open or the session has ended, because on iOS an earlier `abort`
 * can overtake `start` and leave the microphone on. `onClosed` also follows an abort.
 */
async function startSession(
  phrase: string,
  listener: SpeechListener,
  onClosed: () => void,
): Promise<Unsubscribe> {
  const onDeviceLocale = await findOnDeviceLocale();
  let failure: SpeechFailure | null = null;
  let isActive = true;

  function abortSession() {
    if (!isActive) return;
    isActive = false;
    ExpoSpeechRecognitionModule.abort();
  }

  return new Promise((resolve) => {
    const subscriptions = [
      ExpoSpeechRecognitionModule.addListener('audiostart', () => resolve(abortSession)),
      ExpoSpeechRecognitionModule.addListener('result', ({ results, isFinal }) => {
        if (isActive) listener.onTranscript(results[0]?.transcript ?? '', isFinal);
      }),
      // An `end` event follows every `error` event.
      ExpoSpeechRecognitionModule.addListener('error', ({ error }) => {
        failure = convertErrorCode(error);
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => {
        subscriptions.forEach((subscription) => subscription.remove());
        if (isActive) listener.onEnd(failure);
        isActive = false;
        resolve(abortSession);
        onClosed();
      }),
    ];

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
  });
}

export function createSpeechRecognizer(): SpeechRecognizer {
  // Events carry no session id, so a session must not start before the previous one's `end`.
  const sessionMutex = new Mutex();

  return {
    getPermission: async () =>
      convertPermission(await ExpoSpeechRecognitionModule.getPermissionsAsync()),
    requestPermission: async () =>
      convertPermission(await ExpoSpeechRecognitionModule.requestPermissionsAsync()),
    supportsOnDeviceRecognition: async () => (await findOnDeviceLocale()) !== null,

    async startListening(phrase, listener) {
      const release = await sessionMutex.acquire();
      return startSession(phrase, listener, release).catch((error: unknown) => {
        // No `end` follows a failed start.
        release();
        throw error;
      });
    },
  };
}

import { Mutex } from 'async-mutex';
import {
  type ExpoSpeechRecognitionErrorCode,
  ExpoSpeechRecognitionModule,
} from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import type {
  SpeechFailure,
  SpeechListener,
  SpeechRecognizer,
  Unsubscribe,
} from '@/services/device';

import { convertPermission } from './permission-status';

const LOCALE = 'en-GB';
const ANDROID_13_API_LEVEL = 33;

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

/**
 * iOS lists every locale as installed, and reports on-device support only for the phone's own. For
 * another locale that lacks it, the library drops `requiresOnDeviceRecognition` with no error. The
 * phone's own locale is certain only when its first language and the app's locale are the same.
 */
function isOwnIosLocale(locale: string): boolean {
  const languages: unknown = Settings.get('AppleLanguages');
  const appLocale = Intl.DateTimeFormat().resolvedOptions().locale;
  return Array.isArray(languages) && languages[0] === locale && appLocale === locale;
}

/** Returns an English locale whose model is certain to be on the phone, or null. */
async function findOnDeviceLocale(): Promise<string | null> {
  if (!ExpoSpeechRecognitionModule.supportsOnDeviceRecognition()) return null;
  // It rejects when Android's recognition service cannot list its models.
  const locales = await ExpoSpeechRecognitionModule.getSupportedLocales({}).catch(() => null);
  const englishLocales = (locales?.installedLocales ?? []).filter(
    (locale) => locale.startsWith('en') && (Platform.OS !== 'ios' || isOwnIosLocale(locale)),
  );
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
      // iOS applies it only where it can, so audio stays on the phone whenever that is possible.
      requiresOnDeviceRecognition: onDeviceLocale !== null || Platform.OS === 'ios',
      contextualStrings: [phrase],
      interimResults: true,
      maxAlternatives: 1,
      // From Android 13, continuous mode also silences the start and stop tones.
      continuous: true,
      iosCategory: {
        category: 'playAndRecord',
        // `allowBluetooth` would switch headphones to the hands-free profile, which has call quality.
        categoryOptions: ['defaultToSpeaker', 'allowBluetoothA2DP', 'mixWithOthers'],
        mode: 'default',
      },
    });
  });
}

export function createSpeechRecognizer(): SpeechRecognizer {
  // Events carry no session id, so a session must not start before the previous one's `end`.
  const sessionMutex = new Mutex();

  return {
    playsTones: Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL,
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

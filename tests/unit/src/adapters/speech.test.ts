import { readFileSync } from 'node:fs';

import { AudioModule } from 'expo-audio';
import * as Speech from 'expo-speech';
import { ExpoSpeechRecognitionModule as recognizerModule } from 'expo-speech-recognition';
import { Platform, Settings } from 'react-native';

import { microphoneMeter } from '@/adapters/microphone-meter';
import { createSpeechRecognizer } from '@/adapters/speech-recognizer';
import { speechSynthesizer } from '@/adapters/speech-synthesizer';

const mockListeners = new Map();
let speechRecognizer;

jest.useFakeTimers();

function mockAddListener(eventName, listener) {
  mockListeners.set(eventName, listener);
  return { remove: () => mockListeners.delete(eventName) };
}

jest.mock('react-native/Libraries/Settings/Settings', () => ({ default: { get: jest.fn() } }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    addListener: (eventName, listener) => mockAddListener(eventName, listener),
    supportsOnDeviceRecognition: () => true,
    getSupportedLocales: jest.fn(),
    start: jest.fn(),
    abort: jest.fn(),
  },
}));
jest.mock('expo-audio', () => ({
  AudioModule: {
    AudioStream: jest.fn(() => ({
      addListener: mockAddListener,
      start: jest.fn(),
      stop: jest.fn(),
      release: jest.fn(),
    })),
  },
}));

afterEach(() => jest.restoreAllMocks());

beforeEach(() => {
  jest.clearAllMocks();
  mockListeners.clear();
  jest.mocked(recognizerModule.start).mockImplementation(() => mockListeners.get('audiostart')());
  speechRecognizer = createSpeechRecognizer();
});

async function startListening(installedLocales = ['en-GB']) {
  jest
    .mocked(recognizerModule.getSupportedLocales)
    .mockResolvedValue({ locales: [], installedLocales });
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  const stopListening = await speechRecognizer.startListening('red lantern', listener);
  return { ...listener, stopListening };
}

const getStartOptions = () => jest.mocked(recognizerModule.start).mock.lastCall[0];

describe('speechRecognizer on Android', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  it('recognises on the device with an installed English model', async () => {
    await startListening(['fi-FI', 'en-US']);

    expect(getStartOptions()).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });
  });

  it('uses the network recogniser when no English model is installed', async () => {
    await startListening(['fi-FI']);

    expect(getStartOptions()).toMatchObject({ lang: 'en-GB', requiresOnDeviceRecognition: false });
  });

  it.each([
    [32, true],
    [33, false],
  ])('at API level %d has playsTones %s', (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);

    expect(createSpeechRecognizer().playsTones).toBe(expected);
  });
});

describe('speechRecognizer on iOS', () => {
  // iOS lists every supported locale as installed.
  const IOS_LOCALES = ['en-GB', 'en-US', 'pl-PL'];

  function setPhoneLocale(languages: string[] | undefined, locale: string) {
    jest.mocked(Settings.get).mockReturnValue(languages);
    jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });
  }

  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it.each([
    [['en-GB'], 'en-GB', true],
    [['en-US'], 'en-US', true],
    [['pl-PL'], 'pl-PL', false],
    [['pl-GB', 'en-GB'], 'en-GB', false],
    [['en-US'], 'en-GB', false],
    [undefined, 'en-GB', false],
  ])(
    'with languages %j and locale %s reports on-device as %s',
    async (languages, locale, expected) => {
      setPhoneLocale(languages, locale);
      jest
        .mocked(recognizerModule.getSupportedLocales)
        .mockResolvedValue({ locales: IOS_LOCALES, installedLocales: IOS_LOCALES });

      expect(await speechRecognizer.supportsOnDeviceRecognition()).toBe(expected);
    },
  );

  it('recognises in the locale whose on-device support is known', async () => {
    setPhoneLocale(['en-US'], 'en-US');

    await startListening(IOS_LOCALES);

    expect(getStartOptions()).toMatchObject({ lang: 'en-US', requiresOnDeviceRecognition: true });
  });

  it('still requests on-device recognition when its support is unknown', async () => {
    setPhoneLocale(['pl-PL'], 'pl-PL');

    await startListening(IOS_LOCALES);

    expect(getStartOptions()).toMatchObject({ lang: 'en-GB', requiresOnDeviceRecognition: true });
  });

  it('keeps Bluetooth audio on A2DP and mixes with other audio', async () => {
    await startListening();

    expect(getStartOptions().iosCategory.categoryOptions).toEqual([
      'defaultToSpeaker',
      'allowBluetoothA2DP',
      'mixWithOthers',
    ]);
  });
});

// The native modules ignore an option that they do not declare.
describe("the library's native source", () => {
  const SWIFT_PATH = 'ios/SpeechRecognitionOptions.swift';
  const KOTLIN_PATH =
    'android/src/main/java/expo/modules/speechrecognition/ExpoSpeechRecognitionOptions.kt';

  function listDeclaredNames(path: string) {
    const source = readFileSync(`node_modules/expo-speech-recognition/${path}`, 'utf8');
    return source.match(/(?<=\b(var|val|case) `?)\w+/g);
  }

  it.each([SWIFT_PATH, KOTLIN_PATH])('declares every start option in %s', async (path) => {
    await startListening();

    expect(listDeclaredNames(path)).toEqual(expect.arrayContaining(Object.keys(getStartOptions())));
  });

  it('declares every value of iosCategory', async () => {
    await startListening();
    const values = Object.values(getStartOptions().iosCategory).flat();

    expect(listDeclaredNames(SWIFT_PATH)).toEqual(expect.arrayContaining(values));
  });
});

describe('speechRecognizer', () => {
  it('forwards interim transcripts', async () => {
    const { onTranscript } = await startListening();

    mockListeners.get('result')({ isFinal: false, results: [{ transcript: 'red' }] });

    expect(onTranscript).toHaveBeenCalledWith('red', false);
  });

  it.each([
    ['no-speech', null],
    ['not-allowed', 'permission_denied'],
    ['service-not-allowed', 'unavailable'],
    ['network', 'interrupted'],
  ])('ends after the error %s with the failure %s', async (error, expectedFailure) => {
    const { onEnd } = await startListening();

    mockListeners.get('error')({ error });
    mockListeners.get('end')();

    expect(onEnd).toHaveBeenCalledWith(expectedFailure);
  });

  it('does not abort a later session when an ended one is stopped', async () => {
    const { stopListening } = await startListening();
    mockListeners.get('end')();

    stopListening();

    expect(recognizerModule.abort).not.toHaveBeenCalled();
  });

  it('does not give a new session the end event of an aborted one', async () => {
    const firstSession = await startListening();
    firstSession.stopListening();
    const secondStart = startListening();
    await jest.advanceTimersByTimeAsync(0);

    mockListeners.get('end')();

    expect((await secondStart).onEnd).not.toHaveBeenCalled();
  });

  it('does not report the end of a session that it aborted', async () => {
    const { onEnd, stopListening } = await startListening();

    stopListening();
    mockListeners.get('end')();

    expect(onEnd).not.toHaveBeenCalled();
  });

  it('does not resolve before the microphone is open', async () => {
    jest.mocked(recognizerModule.start).mockImplementation(() => undefined);
    const onStarted = jest.fn();

    void startListening().then(onStarted);
    await jest.advanceTimersByTimeAsync(0);

    expect(onStarted).not.toHaveBeenCalled();
  });

  it('resolves when the session ends before the microphone opens', async () => {
    jest.mocked(recognizerModule.start).mockImplementation(() => {
      mockListeners.get('error')({ error: 'not-allowed' });
      mockListeners.get('end')();
    });

    const { onEnd } = await startListening();

    expect(onEnd).toHaveBeenCalledWith('permission_denied');
  });
});

describe('microphoneMeter', () => {
  it.each([
    [0, 0],
    [0.001, 0],
    [0.0316, 0.5],
    [1, 1],
  ])('reports the amplitude %d as the level %d', async (amplitude, expectedLevel) => {
    const onLevel = jest.fn();
    await microphoneMeter.startMetering(onLevel);

    mockListeners.get('audioStreamBuffer')({
      data: new Float32Array([amplitude, -amplitude]).buffer,
    });

    expect(onLevel).toHaveBeenCalledWith(expect.closeTo(expectedLevel, 2));
  });

  it('releases the microphone when stopped', async () => {
    const stopMetering = await microphoneMeter.startMetering(jest.fn());

    await stopMetering();

    expect(jest.mocked(AudioModule.AudioStream).mock.results[0].value.stop).toHaveBeenCalled();
  });
});

it('speaks in British English', () => {
  speechSynthesizer.speak('Turn left');

  expect(Speech.speak).toHaveBeenCalledWith('Turn left', {
    language: 'en-GB',
    useApplicationAudioSession: false,
  });
});

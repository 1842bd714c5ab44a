import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { noVendorPushChannel } from '@domain/push-channel';
import { systemClock } from '@domain/time';

import type { Device } from '@/services/device';

import { appLifecycle } from './app-lifecycle';
import { battery } from './battery';
import { filePicker } from './file-picker';
import { fileSharer } from './file-sharer';
import { haptics } from './haptics';
import { locationProvider } from './location-provider';
import { messaging } from './messaging';
import { microphoneMeter } from './microphone-meter';
import { createNetworkMonitor } from './network-monitor';
import { createNotifier } from './notifier';
import { secureStorage } from './secure-storage';
import { createSpeechRecognizer } from './speech-recognizer';
import { speechSynthesizer } from './speech-synthesizer';
import { systemLinks } from './system-links';
import { uncaughtErrors } from './uncaught-errors';
import { wakeLock } from './wake-lock';

export function createDevice(): Device {
  return {
    appLifecycle,
    appVersion: Constants.expoConfig?.version ?? '',
    battery,
    clock: systemClock,
    createId: randomUUID,
    filePicker,
    fileSharer,
    getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    haptics,
    location: locationProvider,
    messaging,
    microphone: microphoneMeter,
    network: createNetworkMonitor(),
    notifier: createNotifier(),
    platform: Platform.OS === 'android' ? 'android' : 'ios',
    pushChannel: noVendorPushChannel,
    secureStorage,
    speechRecognizer: createSpeechRecognizer(),
    speechSynthesizer,
    storage: AsyncStorage,
    systemLinks,
    uncaughtErrors,
    wakeLock,
  };
}

import type { Device, Platform } from '@/services/device';

import { version } from '../../package.json';
import { timeZone } from '../../town/town.json';
import { FakeClock } from './fake-clock';
import { FakeAppLifecycle, FakeNetworkMonitor } from './fake-device-status';
import { FakeFileSharer } from './fake-file-sharer';
import {
  FakeBattery,
  FakeFilePicker,
  FakeMicrophoneMeter,
  FakeUncaughtErrorSource,
} from './fake-inputs';
import { FakeLocationProvider } from './fake-location-provider';
import { FakeNotifier } from './fake-notifier';
import {
  FakeHaptics,
  FakeMessaging,
  FakeSpeechSynthesizer,
  FakeSystemLinks,
  FakeWakeLock,
} from './fake-outputs';
import { FakePushChannel } from './fake-push-channel';
import { FakeSpeechRecognizer } from './fake-speech-recognizer';
import { FakeStorage } from './fake-storage';

/** Creates a phone that is online, in the foreground, with every permission and no position yet. */
export function createFakeDevice() {
  const clock = new FakeClock();
  return {
    appLifecycle: new FakeAppLifecycle(),
    appVersion: version,
    battery: new FakeBattery(),
    clock,
    createId: (): string => crypto.randomUUID(),
    filePicker: new FakeFilePicker(),
    getTimeZone: (): string => timeZone,
    fileSharer: new FakeFileSharer(),
    haptics: new FakeHaptics(),
    location: new FakeLocationProvider(clock),
    messaging: new FakeMessaging(),
    microphone: new FakeMicrophoneMeter(),
    network: new FakeNetworkMonitor(),
    notifier: new FakeNotifier(clock),
    platform: 'ios' as Platform,
    pushChannel: new FakePushChannel(),
    secureStorage: new FakeStorage(),
    speechRecognizer: new FakeSpeechRecognizer(),
    speechSynthesizer: new FakeSpeechSynthesizer(),
    storage: new FakeStorage(),
    systemLinks: new FakeSystemLinks(),
    uncaughtErrors: new FakeUncaughtErrorSource(),
    wakeLock: new FakeWakeLock(),
  } satisfies Device;
}

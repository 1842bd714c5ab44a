import type {
  HapticKind,
  Haptics,
  Messaging,
  SpeechSynthesizer,
  SystemLinks,
  WakeLock,
} from '@/services/device';

export class FakeMessaging implements Messaging {
  /** False on a device with no SIM. */
  isAvailable = true;
  readonly composedTexts: { phones: string[]; body: string }[] = [];
  readonly dialledPhones: string[] = [];

  async openSmsComposer(phones: string[], body: string) {
    if (this.isAvailable) this.composedTexts.push({ phones, body });
    return this.isAvailable;
  }

  async openDialler(phone: string) {
    if (this.isAvailable) this.dialledPhones.push(phone);
    return this.isAvailable;
  }
}

export class FakeSystemLinks implements SystemLinks {
  /** URLs, `app-settings` and `exact-alarm-settings`, in the order opened. */
  readonly openedTargets: string[] = [];

  async openUrl(url: string) {
    this.openedTargets.push(url);
  }

  async openAppSettings() {
    this.openedTargets.push('app-settings');
  }

  async openExactAlarmSettings() {
    this.openedTargets.push('exact-alarm-settings');
  }
}

export class FakeSpeechSynthesizer implements SpeechSynthesizer {
  readonly spokenTexts: string[] = [];

  speak(text: string) {
    this.spokenTexts.push(text);
  }

  stop() {}
}

export class FakeHaptics implements Haptics {
  readonly playedKinds: HapticKind[] = [];

  play(kind: HapticKind) {
    this.playedKinds.push(kind);
  }
}

export class FakeWakeLock implements WakeLock {
  holderCount = 0;

  acquire() {
    this.holderCount += 1;
    return () => {
      this.holderCount -= 1;
    };
  }
}

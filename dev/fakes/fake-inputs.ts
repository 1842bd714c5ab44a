import type {
  Battery,
  FilePicker,
  MicrophoneMeter,
  PickedFile,
  UncaughtErrorSource,
} from '@/services/device';

import { ListenerSet } from './listener-set';

export class FakeBattery implements Battery {
  level: number | null = 0.72;

  async getLevel() {
    return this.level;
  }
}

export class FakeMicrophoneMeter implements MicrophoneMeter {
  readonly levelListeners = new ListenerSet<[number]>();

  async startMetering(onLevel: (level: number) => void) {
    const unsubscribe = this.levelListeners.add(onLevel);
    return async () => unsubscribe();
  }
}

export class FakeFilePicker implements FilePicker {
  /** What the user picks next. */
  file: PickedFile | null = null;

  async pickFile() {
    return this.file;
  }
}

export class FakeUncaughtErrorSource implements UncaughtErrorSource {
  readonly listeners = new ListenerSet<[unknown, boolean]>();

  subscribe(listener: (error: unknown, isFatal: boolean) => void) {
    this.listeners.add(listener);
  }
}

import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { WakeLock } from '@/services/device';
import { logFailure } from '@/utils/log-failure';

export const wakeLock: WakeLock = {
  acquire() {
    // Each holder has its own tag, so releasing one leaves the others in force.
    const tag = randomUUID();
    activateKeepAwakeAsync(tag).catch(logFailure('acquireWakeLock'));
    return () => {
      deactivateKeepAwake(tag).catch(logFailure('releaseWakeLock'));
    };
  },
};

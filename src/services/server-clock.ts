import { type Clock, SECOND_MS } from '@domain/time';

import { createStoredClockOffset, createStoredClockSyncTime } from '@/storage/clock-offset';

import type { Device } from './device';
import type { FunctionsClient } from './functions-client';

/** The phone's clock corrected to the server's, which holds every deadline. */
export interface ServerClock extends Clock {
  /** Converts a time read from the phone's clock. */
  convertDeviceTime(deviceTime: number): number;
  /**
   * Measures the offset, unless the phone's clock was found accurate within the last `maxAgeMs`.
   */
  synchronize(maxAgeMs: number): Promise<void>;
  /** Calls `listener` after each synchronisation that changed the correction. */
  subscribeToCorrections(listener: () => void): void;
}

/** An offset within the measurement error means that the phone's clock is accurate. */
const MIN_OFFSET_MS = SECOND_MS;

export function createServerClock(
  device: Pick<Device, 'clock' | 'storage'>,
  functions: FunctionsClient,
): ServerClock {
  const storedOffset = createStoredClockOffset(device.storage);
  const storedSyncTime = createStoredClockSyncTime(device.storage);
  const correctionListeners: (() => void)[] = [];
  let measurementAborter: AbortController | undefined;
  let offsetMs = 0;
  let syncedAt = -Infinity;
  const restoration = Promise.all([storedOffset.load(), storedSyncTime.load()]).then((stored) => {
    offsetMs = stored[0] ?? 0;
    syncedAt = stored[1] ?? -Infinity;
  });

  async function measureOffset(): Promise<number> {
    // Stalled measurements would otherwise take the connections that an SOS needs.
    measurementAborter?.abort();
    measurementAborter = new AbortController();
    const { signal } = measurementAborter;
    const sentAt = device.clock.now();
    const { serverTime } = await functions.call('getServerTime', {}, undefined, signal);
    const receivedAt = device.clock.now();
    // A token refresh or a cold start delays the request but not the response, so the server read
    // its clock close to `receivedAt`, and at the earliest at `sentAt`.
    const isWithinTolerance =
      serverTime >= sentAt - MIN_OFFSET_MS && serverTime <= receivedAt + MIN_OFFSET_MS;
    return isWithinTolerance ? 0 : serverTime - receivedAt;
  }

  return {
    now: () => device.clock.now() + offsetMs,
    convertDeviceTime: (deviceTime) => deviceTime + offsetMs,
    subscribeToCorrections: (listener) => void correctionListeners.push(listener),
    async synchronize(maxAgeMs) {
      await restoration;
      // A negative age means that the clock was set back. A wrong clock may be corrected at any time.
      const ageMs = device.clock.now() - syncedAt;
      if (offsetMs === 0 && ageMs >= 0 && ageMs < maxAgeMs) return;

      const measuredOffsetMs = await measureOffset();
      const hasChanged = measuredOffsetMs !== offsetMs;
      offsetMs = measuredOffsetMs;
      syncedAt = device.clock.now();
      if (hasChanged) correctionListeners.forEach((listener) => listener());
      await storedOffset.save(offsetMs);
      await storedSyncTime.save(syncedAt);
    },
  };
}

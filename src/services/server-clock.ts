import { type Clock, SECOND_MS } from '@domain/time';

import { createStoredClockOffset } from '@/storage/clock-offset';

import type { Device } from './device';
import type { FunctionsClient } from './functions-client';

/** The phone's clock corrected to the server's, which holds every deadline. */
export interface ServerClock extends Clock {
  /** Converts a time read from the phone's clock. */
  convertDeviceTime(deviceTime: number): number;
  synchronize(): Promise<void>;
  /** Calls `listener` after each synchronisation that changed the correction. */
  subscribeToCorrections(listener: () => void): void;
}

/** An offset within the measurement error means that the phone's clock is right. */
const MIN_OFFSET_MS = SECOND_MS;

export function createServerClock(
  device: Pick<Device, 'clock' | 'storage'>,
  functions: FunctionsClient,
): ServerClock {
  const storedOffset = createStoredClockOffset(device.storage);
  const correctionListeners: (() => void)[] = [];
  let offsetMs = 0;
  const restoration = storedOffset.load().then((storedOffsetMs) => {
    offsetMs = storedOffsetMs ?? 0;
  });

  return {
    now: () => device.clock.now() + offsetMs,
    convertDeviceTime: (deviceTime) => deviceTime + offsetMs,
    subscribeToCorrections: (listener) => void correctionListeners.push(listener),
    async synchronize() {
      await restoration;
      const sentAt = device.clock.now();
      const { serverTime } = await functions.call('getServerTime', {});
      const receivedAt = device.clock.now();
      // A token refresh or a cold start delays the request but not the response, so the server read
      // its clock close to `receivedAt`, and at the earliest at `sentAt`.
      const isClockRight =
        serverTime >= sentAt - MIN_OFFSET_MS && serverTime <= receivedAt + MIN_OFFSET_MS;
      const measuredOffsetMs = isClockRight ? 0 : serverTime - receivedAt;
      if (measuredOffsetMs === offsetMs) return;
      offsetMs = measuredOffsetMs;
      correctionListeners.forEach((listener) => listener());
      await storedOffset.save(offsetMs);
    },
  };
}

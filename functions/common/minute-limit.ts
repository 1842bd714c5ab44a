import { type Clock, MINUTE_MS } from '@domain/time';

/**
 * Returns a function that counts one request, and returns whether it is within `maxCount` for this
 * minute. All callers of an instance share the count, so no IP address is stored.
 */
export function createMinuteLimit(clock: Clock, maxCount: number): () => boolean {
  let rateWindow = { minuteIndex: 0, requestCount: 0 };

  return () => {
    const minuteIndex = Math.floor(clock.now() / MINUTE_MS);
    if (minuteIndex !== rateWindow.minuteIndex) rateWindow = { minuteIndex, requestCount: 0 };
    rateWindow.requestCount += 1;
    return rateWindow.requestCount <= maxCount;
  };
}

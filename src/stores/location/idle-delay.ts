import { type Clock, SECOND_MS } from '@domain/time';

/** It covers the moment between a check's expiry and its SOS arriving, and the caches at launch. */
const IDLE_DELAY_MS = 15 * SECOND_MS;

/**
 * Measures how long something has been unneeded, and calls `onElapsed` when the delay ends. It also
 * reads the clock, because Android stops timers in the background.
 */
export function createIdleDelay(clock: Clock, onElapsed: () => void) {
  let idleSince: number | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  return {
    /** Returns true once `isIdle` has been true for the whole delay. */
    update(isIdle: boolean): boolean {
      if (!isIdle) {
        clearTimeout(timer);
        idleSince = null;
        return false;
      }
      if (idleSince === null) {
        idleSince = clock.now();
        timer = setTimeout(() => {
          idleSince = -Infinity;
          onElapsed();
        }, IDLE_DELAY_MS);
      }
      return clock.now() - idleSince >= IDLE_DELAY_MS;
    },
  };
}

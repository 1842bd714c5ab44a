import { MINUTE_MS } from '@domain/time';

import { logFailure } from '@/utils/log-failure';

/** It must stay under the 10 minutes after which expo-task-manager stops timers. */
const FIRST_EVENT_HOLD_MS = 5 * MINUTE_MS;

/**
 * Returns a function that takes a task event's work and resolves when the event should finish.
 * On Android, expo-task-manager ties the JavaScript runtime to its unfinished events:
 *
 * - After a background launch it destroys the runtime 2 s after the last one, before the caches and
 *   subscriptions have responded. The first event is therefore held open.
 * - It runs timers while one is unfinished, but stops them for good once events have overlapped for
 *   10 minutes, as they do offline. An event that overlaps another therefore finishes at once.
 */
export function createTaskEventHolder(): (work: Promise<void>) => Promise<void> {
  let isFirstEvent = true;
  let isHolding = false;

  return async (work) => {
    const completion = work.catch(logFailure('handleBackgroundEvent'));
    if (isHolding) return;
    isHolding = true;
    if (isFirstEvent) await new Promise((resolve) => setTimeout(resolve, FIRST_EVENT_HOLD_MS));
    await completion;
    isFirstEvent = false;
    isHolding = false;
  };
}

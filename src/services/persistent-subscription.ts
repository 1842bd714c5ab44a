import { SECOND_MS } from '@domain/time';

import { reportFailure } from '@/utils/log-failure';

import type { Unsubscribe } from './device';

export interface Observer<Value> {
  /** Called only with what the server has confirmed. It is never called offline. */
  onValue(value: Value): void;
  /** The value is unavailable for now. `onValue` is called again when it returns. */
  onError?(error: Error): void;
}

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

/** Subscribes again after each error, because Firestore ends a subscription at its first. */
export function subscribePersistently<Value>(
  subscribe: (onValue: (value: Value) => void, onError: (error: Error) => void) => Unsubscribe,
  observer: Observer<Value>,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handleError(error: Error) {
    timer = setTimeout(() => {
      // An error is expected when access ends, and the caller has then unsubscribed by now.
      reportFailure('subscribe')(error);
      unsubscribe = subscribe(observer.onValue, handleError);
    }, RESUBSCRIBE_DELAY_MS);
    observer.onError?.(error);
  }

  let unsubscribe = subscribe(observer.onValue, handleError);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

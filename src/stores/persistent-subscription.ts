import { SECOND_MS } from '@domain/time';

import type { Unsubscribe } from '@/services/device';
import type { Observer } from '@/services/firestore-access';
import { logFailure } from '@/utils/log-failure';

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

/** Subscribes again after each error, because Firestore ends a subscription at its first. */
export function subscribePersistently<Value>(
  subscriptionName: string,
  subscribe: (observer: Observer<Value>) => Unsubscribe,
  onValue: (value: Value) => void,
): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const observer: Observer<Value> = {
    onValue,
    onError(error) {
      logFailure(subscriptionName)(error);
      timer = setTimeout(() => {
        unsubscribe = subscribe(observer);
      }, RESUBSCRIBE_DELAY_MS);
    },
  };
  let unsubscribe = subscribe(observer);

  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}

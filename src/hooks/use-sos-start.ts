import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from './use-app-context';

/** Calls `listener` each time a real SOS begins while the caller is mounted. */
export function useSosStart(listener: () => void): void {
  const { sos } = useAppContext().stores;
  const handleStart = useEffectEvent(listener);

  useEffect(
    () =>
      sos.subscribe((state, previous) => {
        if (state.isInProgress && !previous.isInProgress) handleStart();
      }),
    [sos],
  );
}

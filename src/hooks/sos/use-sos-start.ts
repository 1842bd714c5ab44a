import { useEffect, useEffectEvent } from 'react';

import { useAppContext } from '@/hooks/use-app-context';
import { reportFailure } from '@/utils/log-failure';

/** Calls `listener` each time a real SOS begins while the caller is mounted. */
export function useSosStart(listener: () => void): void {
  const { sos } = useAppContext().stores;
  const handleStart = useEffectEvent(() => {
    // This runs inside the SOS press, which an exception would interrupt.
    try {
      listener();
    } catch (error) {
      reportFailure('handleSosStart')(error);
    }
  });

  useEffect(
    () =>
      sos.subscribe((state, previous) => {
        if (state.isInProgress && !previous.isInProgress) handleStart();
      }),
    [sos],
  );
}

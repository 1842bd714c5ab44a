import { useEffect, useState } from 'react';

import { SECOND_MS } from '@domain/time';

import { useServices } from '@/hooks/use-app-context';

/** Returns server time, re-rendering the caller every `intervalMs`. Use it in a leaf component. */
export function useNow(intervalMs = SECOND_MS): number {
  const { serverClock } = useServices();
  const [now, setNow] = useState(() => serverClock.now());

  useEffect(() => {
    const timer = setInterval(() => setNow(serverClock.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs, serverClock]);

  return now;
}

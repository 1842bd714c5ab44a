import { useEffect, useState } from 'react';

import { SECOND_MS } from '@domain/time';

const SLOW_REQUEST_MS = 5 * SECOND_MS;

/** Returns true once `isPending` has stayed true for SLOW_REQUEST_MS. */
export function useIsSlow(isPending: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setIsSlow(true), SLOW_REQUEST_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isPending]);

  return isSlow;
}

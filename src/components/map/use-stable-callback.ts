import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function whose identity never changes and which calls the latest `callback`. */
export function useStableCallback<Args extends unknown[]>(
  callback: ((...args: Args) => void) | undefined,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args: Args) => callbackRef.current?.(...args), []);
}

import { useEffect, useState } from 'react';

/** Renders again every `intervalMs` with the result of `readValue`, which must be stable. */
export function usePolledValue<Value>(readValue: () => Promise<Value>, intervalMs: number) {
  // The wrapper is new each time, because the fakes change in place.
  const [result, setResult] = useState<{ value?: Value }>({});
  useEffect(() => {
    const timer = setInterval(() => {
      readValue().then(
        (value) => setResult({ value }),
        () => setResult({}),
      );
    }, intervalMs);
    return () => clearInterval(timer);
  }, [readValue, intervalMs]);
  return result.value;
}

import { useEffect, useEffectEvent, useState } from 'react';

import { formatError, isExpectedError } from '@/utils/format-error';
import { logFailure } from '@/utils/log-failure';

export interface ServerData<Value> {
  /** Null while loading, and after a failure. */
  value: Value | null;
  errorMessage: string | null;
  reload(): void;
}

const LOADING = { value: null, errorMessage: null };

/** Calls `load` on mount and on each `reload`. */
export function useServerData<Value>(load: () => Promise<Value>): ServerData<Value> {
  const [requestNumber, setRequestNumber] = useState(0);
  const [result, setResult] = useState<Omit<ServerData<Value>, 'reload'>>(LOADING);
  const loadValue = useEffectEvent(load);

  useEffect(() => {
    let isCurrent = true;
    loadValue().then(
      (value) => isCurrent && setResult({ value, errorMessage: null }),
      (error: unknown) => {
        if (!isExpectedError(error)) logFailure('loadServerData')(error);
        if (isCurrent) setResult({ value: null, errorMessage: formatError(error) });
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [requestNumber]);

  return {
    ...result,
    reload() {
      setResult(LOADING);
      setRequestNumber((number) => number + 1);
    },
  };
}

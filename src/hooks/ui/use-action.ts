import { useRef, useState } from 'react';

import { formatError, isExpectedError } from '@/utils/format-error';
import { logFailure } from '@/utils/log-failure';

import { useToast } from './use-toast';

export interface Action<Args extends unknown[]> {
  /** Resolves to whether the operation succeeded. A call made while one is pending is ignored. */
  run(...args: Args): Promise<boolean>;
  isPending: boolean;
  errorMessage: string | null;
}

/** Shows a failure in a toast, unless `errorDisplay` is `inline` and the caller renders it. */
export function useAction<Args extends unknown[]>(
  operation: (...args: Args) => Promise<unknown>,
  { errorDisplay = 'toast' }: { errorDisplay?: 'toast' | 'inline' } = {},
): Action<Args> {
  const showToast = useToast();
  const isRunningRef = useRef(false);
  const [isPending, setIsPending] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function run(...args: Args) {
    if (isRunningRef.current) return false;
    isRunningRef.current = true;
    setIsPending(true);
    setErrorMessage(null);
    try {
      await operation(...args);
      return true;
    } catch (error) {
      if (!isExpectedError(error)) logFailure('runUserAction')(error);
      setErrorMessage(formatError(error));
      if (errorDisplay === 'toast') showToast(formatError(error), 'danger');
      return false;
    } finally {
      isRunningRef.current = false;
      setIsPending(false);
    }
  }

  return { run, isPending, errorMessage };
}

import { Mutex } from 'async-mutex';

/**
 * Returns a function that runs `task`, one run at a time. Calls made during a run share the next one,
 * so each call gets the result of a run that began after it.
 */
export function serializeCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const mutex = new Mutex();
  let queuedRun: Promise<Result> | null = null;
  return () =>
    (queuedRun ??= mutex.runExclusive(() => {
      queuedRun = null;
      return task();
    }));
}

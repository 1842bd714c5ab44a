import { useEffect, useState } from 'react';

import { ImportError } from '@domain/import/import-table';
import { runStepsAsync, type Steps } from '@domain/incremental-task';

import { formatError } from '@/utils/format-error';
import { logFailure } from '@/utils/log-failure';

interface StepsResult<Value> {
  createSteps: (() => Steps<Value>) | null;
  value: Value | null;
  errorMessage: string | null;
}

/**
 * Runs a part of an import's preview without blocking the thread, whenever `createSteps` changes.
 * While `isCurrent` is false, `value` is the previous result.
 */
export function useSteps<Value>(createSteps: (() => Steps<Value>) | null) {
  const [result, setResult] = useState<StepsResult<Value> | null>(null);

  useEffect(() => {
    if (!createSteps) return;
    const controller = new AbortController();
    runStepsAsync(createSteps(), controller.signal).then(
      (value) => {
        if (!controller.signal.aborted) setResult({ createSteps, value, errorMessage: null });
      },
      (error: unknown) => {
        if (!(error instanceof ImportError)) logFailure('previewImport')(error);
        const errorMessage = error instanceof ImportError ? error.message : formatError(error);
        if (!controller.signal.aborted) setResult({ createSteps, value: null, errorMessage });
      },
    );
    return () => controller.abort();
  }, [createSteps]);

  const isCurrent = result?.createSteps === createSteps;
  return {
    value: result?.value ?? null,
    errorMessage: isCurrent ? (result?.errorMessage ?? null) : null,
    isCurrent,
  };
}

import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import type { ImportProgress } from '@domain/import/run-import';

import { IMPORT_STRINGS } from '@/constants/strings/editor-import';

import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';

const NO_PROGRESS: ImportProgress = { doneCount: 0, totalCount: 0 };

/** Runs an import or an undo with its progress, keeping the screen awake and open meanwhile. */
export function useImportTask<Input>(
  task: (input: Input, onProgress: (progress: ImportProgress) => void) => Promise<void>,
) {
  const { wakeLock } = useServices().device;
  const showToast = useToast();
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  const [progress, setProgress] = useState(NO_PROGRESS);

  const action = useAction(
    async (input: Input) => {
      setProgress(NO_PROGRESS);
      await task(input, setProgress).finally(wakeLock.acquire());
    },
    { errorDisplay: 'inline' },
  );
  usePreventRemove(action.isPending && !isSosInProgress, () =>
    showToast(IMPORT_STRINGS.progress.keepOpen, 'info'),
  );

  return { ...action, progress };
}

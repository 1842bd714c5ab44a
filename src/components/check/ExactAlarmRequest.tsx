import { useEffect, useMemo, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { CHECK_STRINGS } from '@/constants/strings/check';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore, useServices } from '@/hooks/use-app-context';
import { createStoredExactAlarmRequest } from '@/storage/check/check-storage';
import { logFailure } from '@/utils/log-failure';

import { selectPromptReason } from './use-check-prompt';

/** Asks once, at the first check, because the app cannot read whether Android has granted it. */
export function ExactAlarmRequest() {
  const { notifier, storage, systemLinks } = useServices().device;
  const storedRequest = useMemo(() => createStoredExactAlarmRequest(storage), [storage]);
  const [isDue, setIsDue] = useState(false);
  const isCheckIdle = useAppStore(
    'check',
    (state) => state.phase === 'running' && selectPromptReason(state) === null,
  );
  const isSosInProgress = useAppStore('sos', (state) => state.isInProgress);
  const openSettings = useAction(() => systemLinks.openExactAlarmSettings());

  useEffect(() => {
    if (notifier.hasExactAlarmSetting)
      void storedRequest.load().then((hasRequested) => setIsDue(!hasRequested));
  }, [notifier, storedRequest]);

  function closeRequest() {
    setIsDue(false);
    storedRequest.save(true).catch(logFailure('storeExactAlarmRequest'));
  }

  return (
    <ConfirmDialog
      {...CHECK_STRINGS.exactAlarms}
      isVisible={isDue && isCheckIdle && !isSosInProgress}
      onConfirm={() => {
        closeRequest();
        void openSettings.run();
      }}
      onCancel={closeRequest}
    />
  );
}

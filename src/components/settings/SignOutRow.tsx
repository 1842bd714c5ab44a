import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { ListRow } from '@/components/ui/ListRow';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { SETTINGS_STRINGS } from '@/constants/strings/settings';
import { useAccountBlocker } from '@/hooks/account/use-account-blocker';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';

const strings = SETTINGS_STRINGS.signOut;

export function SignOutRow() {
  const [isConfirming, setIsConfirming] = useState(false);
  const blocker = useAccountBlocker();
  const signOut = useAction(useAppStore('session', (state) => state.signOut));

  function handleConfirm() {
    setIsConfirming(false);
    if (blocker) blocker.action.onPress();
    else void signOut.run();
  }

  return (
    <>
      <ListRow
        icon="logout"
        tone="neutral"
        title={strings.title}
        hasChevron={false}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        title={blocker?.title ?? strings.question}
        message={blocker?.message ?? strings.message}
        confirmLabel={blocker?.action.label ?? strings.title}
        cancelLabel={blocker ? COMMON_STRINGS.close : COMMON_STRINGS.cancel}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

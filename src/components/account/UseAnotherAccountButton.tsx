import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { SESSION_STRINGS } from '@/constants/strings/session';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';

const strings = SESSION_STRINGS.expired;

/** Ends an expired session, after a warning that its unsent commands are lost. */
export function UseAnotherAccountButton() {
  const authorize = useAppStore('pin', (state) => state.authorize);
  const signOut = useAppStore('session', (state) => state.signOut);
  const signOutAction = useAction(async () => (await authorize('account')) && signOut());
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="text"
        size="compact"
        label={strings.signOut}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isDestructive
        isVisible={isConfirming}
        title={strings.signOutQuestion}
        message={strings.signOutMessage}
        confirmLabel={strings.signOutConfirm}
        onConfirm={() => void signOutAction.run()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

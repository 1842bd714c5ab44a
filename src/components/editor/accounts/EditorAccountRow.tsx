import { useState } from 'react';

import type { EditorAccount } from '@domain/schemas/editor';

import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { EDITOR_STRINGS } from '@/constants/strings/editor';
import { useAction } from '@/hooks/ui/use-action';
import { useToast } from '@/hooks/ui/use-toast';
import { useAppStore, useServices } from '@/hooks/use-app-context';

interface EditorAccountRowProps {
  account: EditorAccount;
  isRemovable: boolean;
  onRemoved(): void;
}

const strings = EDITOR_STRINGS.accounts;

export function EditorAccountRow({ account, isRemovable, onRemoved }: EditorAccountRowProps) {
  const { id, displayName, email } = account;
  const { functions } = useServices();
  const showToast = useToast();
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const isSelf = useAppStore('session', ({ session }) => session?.user.id === id);
  const [isConfirming, setIsConfirming] = useState(false);

  const revoking = useAction(
    async () => {
      await functions.call('setEditorRole', { email, isEditor: false });
      showToast(strings.describeRemoved(displayName), 'success');
      onRemoved();
    },
    { errorDisplay: 'inline' },
  );

  return (
    <>
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        titleAccessory={isSelf && <Badge label={strings.you} tone="accent" />}
        subtitle={email}
        trailing={
          isRemovable && (
            <IconButton
              variant="filled"
              tone="danger"
              icon="account-remove"
              label={strings.describeRemoveLabel(displayName)}
              isDisabled={!isOnline}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={strings.describeRemoveTitle(displayName)}
        message={isSelf ? strings.removeSelfMessage : strings.removeMessage}
        confirmLabel={strings.remove}
        isPending={revoking.isPending}
        errorMessage={revoking.errorMessage}
        onConfirm={revoking.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

import { COMMON_STRINGS } from '@/constants/strings/common';
import type { DiscardGuard } from '@/hooks/ui/use-discard-guard';

import { ConfirmDialog } from './ConfirmDialog';

export function DiscardDialog({ guard }: { guard: DiscardGuard }) {
  const { title, message, confirm, cancel } = COMMON_STRINGS.discard;
  return (
    <ConfirmDialog
      isVisible={guard.isConfirming}
      isDestructive
      title={title}
      message={message}
      confirmLabel={confirm}
      cancelLabel={cancel}
      onConfirm={guard.discard}
      onCancel={guard.keepEditing}
    />
  );
}

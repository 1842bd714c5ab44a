import { useState } from 'react';

import type { ContactLink } from '@domain/schemas/contact';

import { Button } from '@/components/ui/Button';
import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { WATCH_STRINGS } from '@/constants/strings/watch';
import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';

const strings = WATCH_STRINGS.stopFollowing;

export function StopFollowingButton({ link }: { link: ContactLink }) {
  const { functions } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const request = useAction(() => functions.call('stopFollowing', { contactLinkId: link.id }), {
    errorDisplay: 'inline',
  });
  return (
    <>
      <Button
        variant="text"
        size="compact"
        label={strings.label}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        title={strings.describeTitle(link.ownerName)}
        message={strings.message}
        confirmLabel={strings.label}
        isPending={request.isPending}
        errorMessage={request.errorMessage}
        onConfirm={request.run}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

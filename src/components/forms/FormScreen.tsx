import type { ReactNode } from 'react';

import { DiscardDialog } from '@/components/ui/DiscardDialog';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ACCOUNT_STRINGS } from '@/constants/strings/account';
import type { DiscardGuard } from '@/hooks/ui/use-discard-guard';

import { SubmitFooter, type SubmitFooterProps } from './SubmitFooter';

interface FormScreenProps {
  title: string;
  trailing?: ReactNode;
  submitButton: SubmitFooterProps;
  offlineMessage?: string;
  discardGuard?: DiscardGuard;
  children: ReactNode;
}

/** A screen whose form needs the server, with a back button and a pinned submit button. */
export function FormScreen({
  submitButton,
  offlineMessage = ACCOUNT_STRINGS.needsConnection,
  discardGuard,
  children,
  ...headerProps
}: FormScreenProps) {
  return (
    <Screen {...headerProps} navigationAction="back" footer={<SubmitFooter {...submitButton} />}>
      <OfflineNotice message={offlineMessage} />
      {children}
      {discardGuard && <DiscardDialog guard={discardGuard} />}
    </Screen>
  );
}

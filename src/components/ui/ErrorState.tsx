import { COMMON_STRINGS } from '@/constants/strings/common';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry(): void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps) {
  const title = COMMON_STRINGS.errorTitle;
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={title}
      message={message}
      action={{ label: COMMON_STRINGS.retry, icon: 'refresh', onPress: onRetry }}
    />
  );
}

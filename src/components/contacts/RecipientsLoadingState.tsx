import { Notice } from '@/components/ui/Notice';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { COMMON_STRINGS } from '@/constants/strings/common';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useAppStore } from '@/hooks/use-app-context';

/** Shown in place of an alert's recipients while the contacts are unknown. The server has its own list. */
export function RecipientsLoadingState() {
  const hasFailed = useAppStore('contacts', (state) => state.hasFailed);
  const retry = useAppStore('contacts', (state) => state.retry);
  if (!hasFailed) return <SkeletonList rowCount={1} />;
  return (
    <Notice
      tone="warning"
      {...CONTACT_STRINGS.unknownRecipients}
      action={{ label: COMMON_STRINGS.retry, onPress: retry }}
    />
  );
}

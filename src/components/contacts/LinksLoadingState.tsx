import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { CONTACT_STRINGS } from '@/constants/strings/contacts';
import { useAppStore } from '@/hooks/use-app-context';

/** Shown in place of a list of contact links that has not loaded. */
export function LinksLoadingState() {
  const hasFailed = useAppStore('contacts', (state) => state.hasFailed);
  const retry = useAppStore('contacts', (state) => state.retry);
  if (hasFailed) return <ErrorState message={CONTACT_STRINGS.loadFailed} onRetry={retry} />;
  return (
    <>
      <OfflineNotice message={CONTACT_STRINGS.notLoadedOffline} />
      <SkeletonList />
    </>
  );
}

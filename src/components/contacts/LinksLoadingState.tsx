import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { contactStrings } from '@/constants/strings/contacts';
import { useAppStore } from '@/hooks/use-app-context';

/** Shown in place of a list of contact links that has not loaded. */
export function LinksLoadingState() {
  const hasFailed = useAppStore('contacts', (state) => state.hasFailed);
  const retry = useAppStore('contacts', (state) => state.retry);
  if (hasFailed) return <ErrorState message={contactStrings.loadFailed} onRetry={retry} />;
  return (
    <>
      <OfflineNotice message={contactStrings.notLoadedOffline} />
      <SkeletonList />
    </>
  );
}

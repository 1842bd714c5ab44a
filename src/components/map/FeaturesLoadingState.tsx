import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useAction } from '@/hooks/use-action';
import { useAppStore } from '@/hooks/use-app-context';
import { useHasFirstDownloadFailed } from '@/hooks/use-has-first-download-failed';

/** Stands in for a list of features until the cache or the server has answered. */
export function FeaturesLoadingState({ errorMessage }: { errorMessage: string }) {
  const hasFailed = useHasFirstDownloadFailed();
  const retry = useAction(useAppStore('features', (state) => state.synchronize));
  if (!hasFailed || retry.isPending) return <SkeletonList />;
  return <ErrorState message={errorMessage} onRetry={retry.run} />;
}

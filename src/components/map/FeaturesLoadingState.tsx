import { ErrorState } from '@/components/ui/ErrorState';
import { SkeletonList } from '@/components/ui/SkeletonList';
import { useHasFirstDownloadFailed } from '@/hooks/map/use-has-first-download-failed';
import { useAction } from '@/hooks/ui/use-action';
import { useAppStore } from '@/hooks/use-app-context';

/** Replaces a list of features until the cache or the server has responded. */
export function FeaturesLoadingState({ errorMessage }: { errorMessage: string }) {
  const hasFailed = useHasFirstDownloadFailed();
  const retry = useAction(useAppStore('features', (state) => state.synchronize));
  if (!hasFailed || retry.isPending) return <SkeletonList />;
  return <ErrorState message={errorMessage} onRetry={retry.run} />;
}

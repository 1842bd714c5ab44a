import { useAppStore } from '@/hooks/use-app-context';

/** Returns true when the features could not be fetched and there is no cached copy to show. */
export function useHasFirstDownloadFailed(): boolean {
  return useAppStore('features', ({ hasFailed, isLoaded }) => hasFailed && !isLoaded);
}

import { isNearTown } from '@domain/navigation/town-proximity';

import { useAppStore, useServices } from '@/hooks/use-app-context';

/** Returns false while there is no fix. */
export function useIsFarFromTown(): boolean {
  const { config } = useServices().town;
  return useAppStore('position', ({ fix }) => fix !== null && !isNearTown(fix, config));
}

import { isWeakFix } from '@domain/navigation/route-progress';
import { isNearTown } from '@domain/navigation/town-proximity';
import { SECOND_MS } from '@domain/time';

import { useNow } from '@/hooks/ui/use-now';
import { useAppStore, useServices } from '@/hooks/use-app-context';

export type SignalWarning = 'noPosition' | 'weakSignal';

const SIGNAL_CHECK_INTERVAL_MS = 5 * SECOND_MS;

/** Returns why the phone cannot follow the walker, or null while it can. */
export function useSignalWarning(): SignalWarning | null {
  const { config } = useServices().town;
  const now = useNow(SIGNAL_CHECK_INTERVAL_MS);
  return useAppStore('position', ({ fix }) => {
    if (!fix || !isNearTown(fix, config)) return 'noPosition';
    return isWeakFix(fix, now) ? 'weakSignal' : null;
  });
}

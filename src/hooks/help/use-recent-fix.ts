import type { LocationFix } from '@domain/schemas/location';
import { MINUTE_MS, SECOND_MS } from '@domain/time';

import { useNow } from '@/hooks/ui/use-now';
import { useAppStore } from '@/hooks/use-app-context';

/** The phone's last known position can be from another day, and would send help to the wrong place. */
const MAX_FIX_AGE_MS = 10 * MINUTE_MS;
const AGE_CHECK_INTERVAL_MS = 10 * SECOND_MS;

export function useRecentFix(): { fix: LocationFix | null; now: number } {
  const now = useNow(AGE_CHECK_INTERVAL_MS);
  const fix = useAppStore('position', (state) =>
    state.fix && now - state.fix.recordedAt <= MAX_FIX_AGE_MS ? state.fix : null,
  );
  return { fix, now };
}

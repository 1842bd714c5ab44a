import { isLocationStale } from '@domain/location/ping-policy';
import type { LocationFix } from '@domain/schemas/location';

import { useNow } from '@/hooks/ui/use-now';

/** It depends on the clock and not on the listener, which can disconnect silently. */
export function useIsLocationStale(location: LocationFix | null): boolean {
  const now = useNow();
  return location !== null && isLocationStale(location.recordedAt, now);
}

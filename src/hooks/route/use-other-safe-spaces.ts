import { findSafeSpace, getSafeSpaceClosure } from '@domain/navigation/safe-space-closure';
import { WALKING_SPEED_M_PER_S } from '@domain/routing/route-candidate';
import type { Destination } from '@domain/schemas/route';
import { SECOND_MS } from '@domain/time';

import { useRankedSafeSpaces } from '@/hooks/safe-spaces/use-ranked-safe-spaces';
import { useServices } from '@/hooks/use-app-context';

/** Returns the ranked safe spaces, less the one at `destination` and any that will close first. */
export function useOtherSafeSpaces(destination: Destination) {
  const { serverClock, town } = useServices();
  const safeSpaces = useRankedSafeSpaces() ?? [];
  const excluded = findSafeSpace(
    safeSpaces.map(({ feature }) => feature),
    destination,
  );
  const now = serverClock.now();
  return safeSpaces.filter(({ feature, distanceM }) => {
    const arrivalAt = now + ((distanceM ?? 0) / WALKING_SPEED_M_PER_S) * SECOND_MS;
    const timing = { now, arrivalAt, timeZone: town.config.timeZone };
    return feature !== excluded && !getSafeSpaceClosure(feature, timing);
  });
}

import {
  findSafeSpace,
  getSafeSpaceClosure,
  type SafeSpaceClosure,
} from '@domain/navigation/safe-space-closure';
import type { Destination } from '@domain/schemas/route';

import type { FeaturesState } from '@/stores/map/features-store';

/** Returns why the safe space at `destination` will be unavailable on arrival, or null. */
export function selectClosure(
  { safeSpaces, isLoaded }: FeaturesState,
  destination: Destination,
  timing: Parameters<typeof getSafeSpaceClosure>[1],
): SafeSpaceClosure | null {
  const safeSpace = findSafeSpace(safeSpaces, destination);
  // Until the features have loaded, a listed safe space can look like an unlisted one.
  return safeSpace || isLoaded ? getSafeSpaceClosure(safeSpace, timing) : null;
}

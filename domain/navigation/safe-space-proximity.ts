import type { RankedSafeSpace } from '../routing/safe-space-ranking';

/** About an hour's walk. */
const MAX_NEARBY_DISTANCE_M = 5_000;

/** Returns whether every safe space is known to be too far away to walk to. */
export function areAllDistant(safeSpaces: readonly Pick<RankedSafeSpace, 'distanceM'>[]): boolean {
  return (
    safeSpaces.length > 0 &&
    safeSpaces.every(({ distanceM }) => distanceM !== null && distanceM > MAX_NEARBY_DISTANCE_M)
  );
}

import type { Coordinates } from '../geometry/coordinates';
import type { RankedSafeSpace } from '../routing/safe-space-ranking';

/** About an hour's walk. */
const MAX_NEARBY_DISTANCE_M = 5_000;

/** Rounds to about 10 m, so that most fixes give the same distances. */
export function roundPosition({ lat, lon }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(4)), lon: Number(lon.toFixed(4)) };
}

/** Returns whether every safe space is known to be too far away to walk to. */
export function areAllDistant(safeSpaces: readonly Pick<RankedSafeSpace, 'distanceM'>[]): boolean {
  return (
    safeSpaces.length > 0 &&
    safeSpaces.every(({ distanceM }) => distanceM !== null && distanceM > MAX_NEARBY_DISTANCE_M)
  );
}

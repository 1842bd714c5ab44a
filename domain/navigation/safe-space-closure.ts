import { calculateDistanceM } from '../geometry/coordinates';
import { getFeatureStatus } from '../hours/opening-hours';
import type { MapFeature } from '../schemas/feature';
import type { Destination } from '../schemas/route';

/** `unlisted` means that an editor has deactivated or deleted the safe space. */
export type SafeSpaceClosure = 'closed' | 'closes_before_arrival' | 'unlisted';

const SAME_POSITION_DISTANCE_M = 1;
const SAME_NAME_DISTANCE_M = 100;

/** Returns the safe space at `destination`, also after an editor has renamed it or moved its pin. */
export function findSafeSpace(
  safeSpaces: readonly MapFeature[],
  destination: Destination,
): MapFeature | undefined {
  const isWithinRadius = (feature: MapFeature, radiusM: number) =>
    calculateDistanceM(feature, destination) <= radiusM;
  return (
    safeSpaces.find(
      (feature) =>
        feature.name === destination.label && isWithinRadius(feature, SAME_NAME_DISTANCE_M),
    ) ?? safeSpaces.find((feature) => isWithinRadius(feature, SAME_POSITION_DISTANCE_M))
  );
}

/** Returns null when the safe space will be open at `arrivalAt`, or lists no hours. */
export function getSafeSpaceClosure(
  safeSpace: MapFeature | undefined,
  { now, arrivalAt, timeZone }: { now: number; arrivalAt: number; timeZone: string },
): SafeSpaceClosure | null {
  if (!safeSpace) return 'unlisted';
  const isClosedAt = (atMs: number) =>
    getFeatureStatus(safeSpace, atMs, timeZone).state === 'closed';
  if (!isClosedAt(arrivalAt)) return null;
  return isClosedAt(now) ? 'closed' : 'closes_before_arrival';
}

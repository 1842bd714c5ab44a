import { formatDistance } from '@domain/format-distance';
import { areAllDistant } from '@domain/navigation/safe-space-proximity';
import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';

import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';

interface NearestSafeSpace {
  safeSpace: RankedSafeSpace;
  distanceText: string;
}

/**
 * Returns the safe space to offer. It is never closed, distant, or unranked for lack of a position.
 */
export function selectNearestSafeSpace(safeSpaces: RankedSafeSpace[]): NearestSafeSpace | null {
  const [safeSpace] = safeSpaces;
  if (!safeSpace || safeSpace.distanceM === null) return null;
  if (safeSpace.status.state === 'closed' || areAllDistant(safeSpaces)) return null;
  const distance = formatDistance(safeSpace.distanceM);
  return {
    safeSpace,
    distanceText: safeSpace.isStraightLine
      ? `${distance} ${SAFE_SPACE_STRINGS.straightLine}`
      : distance,
  };
}

/** Says why there is no safe space to offer. */
export function describeNoNearest(safeSpaces: RankedSafeSpace[] | null): string {
  if (!safeSpaces) return SAFE_SPACE_STRINGS.notLoaded;
  const [first] = safeSpaces;
  if (!first) return SAFE_SPACE_STRINGS.empty.short;
  if (areAllDistant(safeSpaces)) return SAFE_SPACE_STRINGS.noneNearby.short;
  return first.status.state === 'closed'
    ? SAFE_SPACE_STRINGS.noneOpen.short
    : SAFE_SPACE_STRINGS.seeList;
}

import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';

import { safeSpaceStrings } from '@/constants/strings/safe-spaces';
import { formatDistance } from '@/utils/format-distance';

export interface NearestSafeSpace {
  safeSpace: RankedSafeSpace;
  distanceText: string;
}

/** Returns the safe space to offer. It is never a closed one, nor a guess without a position. */
export function selectNearestSafeSpace([safeSpace]: RankedSafeSpace[]): NearestSafeSpace | null {
  if (!safeSpace || safeSpace.status.state === 'closed' || safeSpace.distanceM === null)
    return null;
  const distance = formatDistance(safeSpace.distanceM);
  return {
    safeSpace,
    distanceText: safeSpace.isStraightLine
      ? `${distance} ${safeSpaceStrings.straightLine}`
      : distance,
  };
}

/** Says why there is no safe space to offer. */
export function describeNoNearest([first]: RankedSafeSpace[]): string {
  if (!first) return safeSpaceStrings.empty.short;
  return first.status.state === 'closed'
    ? safeSpaceStrings.noneOpen.short
    : safeSpaceStrings.seeList;
}

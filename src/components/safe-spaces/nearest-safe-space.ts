import type { RankedSafeSpace } from '@domain/routing/safe-space-ranking';

import { SAFE_SPACE_STRINGS } from '@/constants/strings/safe-spaces';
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
      ? `${distance} ${SAFE_SPACE_STRINGS.straightLine}`
      : distance,
  };
}

/** Says why there is no safe space to offer. */
export function describeNoNearest([first]: RankedSafeSpace[]): string {
  if (!first) return SAFE_SPACE_STRINGS.empty.short;
  return first.status.state === 'closed'
    ? SAFE_SPACE_STRINGS.noneOpen.short
    : SAFE_SPACE_STRINGS.seeList;
}

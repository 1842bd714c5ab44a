import Flatbush from 'flatbush';

import { calculateBounds, calculateDistanceM, type Coordinates, expandBounds } from './coordinates';
import { interpolateCoordinates, projectOntoSegment } from './polyline';

interface Segment<Owner> {
  owner: Owner;
  from: Coordinates;
  to: Coordinates;
}

interface SegmentMatch<Owner> extends Segment<Owner> {
  /** The point of the segment that is nearest. */
  position: Coordinates;
  distanceM: number;
}

export interface SegmentIndex<Owner> {
  findNearest(
    point: Coordinates,
    maxDistanceM: number,
    isAccepted?: (match: SegmentMatch<Owner>) => boolean,
  ): SegmentMatch<Owner> | null;
}

/** Most points have a match this near, so the radius starts here and doubles. */
const INITIAL_RADIUS_M = 20;

/** Indexes every segment of each owner's `line`. */
export function createSegmentIndex<Owner extends { line: readonly Coordinates[] }>(
  owners: readonly Owner[],
): SegmentIndex<Owner> {
  const segments: Segment<Owner>[] = [];
  for (const owner of owners) {
    owner.line.forEach((from, index) => {
      const to = owner.line[index + 1];
      if (to) segments.push({ owner, from, to });
    });
  }
  if (segments.length === 0) return { findNearest: () => null };

  const tree = new Flatbush(segments.length);
  for (const { from, to } of segments) {
    const { minLon, minLat, maxLon, maxLat } = calculateBounds([from, to]);
    tree.add(minLon, minLat, maxLon, maxLat);
  }
  tree.finish();

  const findWithinRadius: SegmentIndex<Owner>['findNearest'] = (point, radiusM, isAccepted) => {
    const { minLon, minLat, maxLon, maxLat } = expandBounds(calculateBounds([point]), radiusM);
    let nearest: SegmentMatch<Owner> | null = null;
    for (const index of tree.search(minLon, minLat, maxLon, maxLat)) {
      const { owner, from, to } = segments[index]!;
      const position = interpolateCoordinates(from, to, projectOntoSegment(point, from, to));
      const distanceM = calculateDistanceM(point, position);
      if (distanceM > (nearest?.distanceM ?? radiusM)) continue;
      const match = { owner, from, to, position, distanceM };
      if (!isAccepted || isAccepted(match)) nearest = match;
    }
    return nearest;
  };

  return {
    findNearest(point, maxDistanceM, isAccepted) {
      for (let radiusM = INITIAL_RADIUS_M; radiusM < maxDistanceM; radiusM *= 2) {
        const nearest = findWithinRadius(point, radiusM, isAccepted);
        if (nearest) return nearest;
      }
      return findWithinRadius(point, maxDistanceM, isAccepted);
    },
  };
}

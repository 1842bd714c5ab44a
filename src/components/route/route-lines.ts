import type { Coordinates } from '@domain/geometry/coordinates';
import { sliceLine } from '@domain/geometry/polyline';
import type { RouteCandidate } from '@domain/schemas/route';

import type { MapLine } from '@/types/map';

/** A shorter link to the pin would be hidden by the line's end. */
const MIN_CONNECTOR_LENGTH_M = 10;

/**
 * Returns the lines that draw `route` from `fromM` on: one solid line, each stretch that is not
 * covered on top of it, and a link from its end to the destination's pin.
 */
export function buildRouteLines(
  route: RouteCandidate,
  line: readonly Coordinates[],
  destination: Coordinates,
  { fromM = 0, minGapLengthM = 0 },
): MapLine[] {
  // An unscored route is drawn without stretches, because it has no covered part for contrast.
  const stretches = (route.score === null ? [] : route.stretches).flatMap(
    ({ kind, startM, endM }): MapLine[] => {
      if (kind === 'covered' || endM <= fromM) return [];
      if (kind === 'gap' && endM - startM < minGapLengthM) return [];
      const points = sliceLine(line, Math.max(startM, fromM), endM);
      return [{ id: `${kind}:${startM}`, kind, points }];
    },
  );
  const connector = route.shortfallM >= MIN_CONNECTOR_LENGTH_M ? line.slice(-1) : [];
  return [
    { id: 'route', kind: 'route', points: sliceLine(line, fromM) },
    ...stretches,
    { id: 'connector', kind: 'connector', points: [...connector, destination] },
  ];
}

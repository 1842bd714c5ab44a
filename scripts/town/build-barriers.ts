import type { Coordinates } from '@domain/geometry/coordinates';
import { convertRingToCoordinates } from '@domain/geometry/polygon';
import { calculateLineLengthM, projectOntoLine } from '@domain/geometry/polyline';

import { isWater, listAreas } from './areas';
import { type Extract, splitAtMissingNodes, type Tags } from './extract';
import type { Ring } from './rings';
import { isTagSet, isTunnel } from './walking-rules';

const RAILWAYS = new Set(['rail', 'light_rail', 'subway', 'narrow_gauge']);
const WATERWAYS = new Set(['river', 'canal', 'stream']);
/** A fountain or a pond with a shorter shoreline is not a barrier. */
const MIN_SHORE_LENGTH_M = 100;
/** A station is mapped among its tracks, which must not cut it off from the streets. */
const STATION_RADIUS_M = 50;

function isClockwise(ring: Ring): boolean {
  const area = ring.slice(1).reduce((sum, [lon, lat], index) => {
    const [previousLon, previousLat] = ring[index]!;
    return sum + (lon - previousLon) * (lat + previousLat);
  }, 0);
  return area > 0;
}

/** Returns the outline clockwise and its islands anticlockwise, so the water is on the right. */
function listShores(rings: readonly Ring[]): Coordinates[][] {
  return rings.map((ring, index) => {
    const line = convertRingToCoordinates(ring);
    return isClockwise(ring) === (index === 0) ? line : line.reverse();
  });
}

function omitNearStations(line: Coordinates[], stations: readonly Coordinates[]): Coordinates[][] {
  const parts = [line.slice(0, 1)];
  line.slice(1).forEach((to, index) => {
    const isAtStation = stations.some(
      (station) => projectOntoLine(station, [line[index]!, to]).distanceM < STATION_RADIUS_M,
    );
    if (isAtStation) parts.push([to]);
    else parts.at(-1)!.push(to);
  });
  return parts.filter(({ length }) => length >= 2);
}

/** Returns the lines that an end may not snap across from left to right. */
export function buildBarriers(extract: Extract): Coordinates[][] {
  const listLines = (isMatch: (tags: Tags) => boolean): Coordinates[][] =>
    [...extract.ways.values()]
      .filter(({ tags }) => isMatch(tags) && !isTunnel(tags) && !isTagSet(tags.bridge))
      .flatMap(({ refs }) => splitAtMissingNodes(extract, refs));
  const stations = [...extract.nodes.values()].filter(
    ({ tags }) =>
      (tags.railway === 'station' || tags.railway === 'halt') && tags.station !== 'subway',
  );

  const centreLines = [
    ...listLines((tags) => WATERWAYS.has(tags.waterway ?? '')),
    ...listLines((tags) => RAILWAYS.has(tags.railway ?? '') && !isTagSet(tags.embedded)).flatMap(
      (line) => omitNearStations(line, stations),
    ),
  ];
  return [
    ...listAreas(extract, (tags) => isWater(tags) && !isTunnel(tags))
      .flatMap(({ polygon }) => listShores(polygon.coordinates))
      .filter((shore) => calculateLineLengthM(shore) >= MIN_SHORE_LENGTH_M),
    ...listLines((tags) => tags.natural === 'coastline'),
    ...centreLines.flatMap((line) => [line, [...line].reverse()]),
  ];
}

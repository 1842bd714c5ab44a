import Flatbush from 'flatbush';

import { calculateBounds, type Coordinates } from '@domain/geometry/coordinates';
import { convertRingToCoordinates, isInsidePolygon } from '@domain/geometry/polygon';
import type { Polygon } from '@domain/schemas/feature';

import { type Extract, type OsmMultipolygon, resolveNodes, type Tags } from './extract';
import { assignHoles, convertToPosition, joinWays, type Ring } from './rings';

export interface Area {
  tags: Tags;
  polygon: Polygon;
}

export function isWater(tags: Tags): boolean {
  return tags.natural === 'water' || tags.waterway === 'riverbank' || tags.waterway === 'dock';
}

/** Closes each chain with a straight line, which follows the edge of a clipped extract. */
function buildRings(extract: Extract, ways: readonly number[][]): Ring[] {
  return joinWays(ways).flatMap((refs) => {
    const nodes = resolveNodes(extract, refs);
    const [first] = nodes;
    if (first && first !== nodes.at(-1)) nodes.push(first);
    return nodes.length >= 4 ? [nodes.map(convertToPosition)] : [];
  });
}

function buildPolygons(extract: Extract, { members }: OsmMultipolygon): Ring[][] {
  const getWays = (isHole: boolean) =>
    members
      .filter((member) => member.isHole === isHole)
      .map(({ wayId }) => extract.ways.get(wayId)?.refs ?? [])
      .filter(({ length }) => length >= 2);
  return assignHoles(buildRings(extract, getWays(false)), buildRings(extract, getWays(true)));
}

/** Returns the closed ways and the multipolygons whose tags match. */
export function listAreas(extract: Extract, isMatch: (tags: Tags) => boolean): Area[] {
  const createArea = (tags: Tags, coordinates: Ring[]): Area => ({
    tags,
    polygon: { type: 'Polygon', coordinates },
  });
  return [
    ...[...extract.ways.values()]
      .filter(({ tags, refs }) => refs[0] === refs.at(-1) && isMatch(tags))
      .flatMap(({ tags, refs }) =>
        buildRings(extract, [refs]).map((ring) => createArea(tags, [ring])),
      ),
    ...extract.multipolygons
      .filter(({ tags }) => isMatch(tags))
      .flatMap((multipolygon) =>
        buildPolygons(extract, multipolygon).map((rings) => createArea(multipolygon.tags, rings)),
      ),
  ];
}

/** Returns a function that lists the `areas` that contain a point. */
export function createAreaFinder(areas: readonly Area[]): (point: Coordinates) => Area[] {
  if (areas.length === 0) return () => [];
  const tree = new Flatbush(areas.length);
  for (const { polygon } of areas) {
    const bounds = calculateBounds(polygon.coordinates.flatMap(convertRingToCoordinates));
    tree.add(bounds.minLon, bounds.minLat, bounds.maxLon, bounds.maxLat);
  }
  tree.finish();
  return (point) =>
    tree
      .search(point.lon, point.lat, point.lon, point.lat)
      .map((index) => areas[index]!)
      .filter(({ polygon }) => isInsidePolygon(point, polygon));
}

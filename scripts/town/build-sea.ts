import type { Position } from 'geojson';

import type { Bounds, Coordinates } from '@domain/geometry/coordinates';
import { projectOntoLine } from '@domain/geometry/polyline';

import { type Extract, splitAtMissingNodes } from './extract';
import { assignHoles, convertToPosition, joinWays, type Ring } from './rings';

/**
 * Returns the sea as polygons. OpenStreetMap draws only the coastline, with the water on its right,
 * so each stretch is joined to the next one clockwise along the edge of `bounds`.
 */
export function buildSeaPolygons(extract: Extract, bounds: Bounds): Position[][][] {
  const { minLat, minLon, maxLat, maxLon } = bounds;
  const northWest = { lat: maxLat, lon: minLon };
  const corners = [
    northWest,
    { lat: maxLat, lon: maxLon },
    { lat: minLat, lon: maxLon },
    { lat: minLat, lon: minLon },
  ];
  const projectOntoEdge = (point: Coordinates) => projectOntoLine(point, [...corners, northWest]);

  const coastWays = [...extract.ways.values()].filter(({ tags }) => tags.natural === 'coastline');
  const coasts = joinWays(coastWays.map(({ refs }) => refs)).flatMap((refs) =>
    splitAtMissingNodes(extract, refs),
  );
  const islands = coasts.filter((nodes) => nodes[0] === nodes.at(-1));

  // A stretch runs from the edge back to the edge. A corner is a stretch of no length.
  const stretches = [
    ...coasts.filter((nodes) => !islands.includes(nodes)),
    ...corners.map((corner) => [corner]),
  ]
    .map((line) => {
      const [entry, exit] = [projectOntoEdge(line[0]!), projectOntoEdge(line.at(-1)!)];
      const isCorner = line.length === 1;
      const points = isCorner ? line : [entry.position, ...line, exit.position];
      return { points, isCorner, entryM: entry.offsetM, exitM: exit.offsetM };
    })
    .sort((first, second) => first.entryM - second.entryM);

  const unvisited = new Set(stretches);
  const outlines: Ring[] = [];
  for (const seed of stretches) {
    if (seed.isCorner || !unvisited.has(seed)) continue;
    const points: Coordinates[] = [];
    let stretch = seed;
    while (unvisited.delete(stretch)) {
      const { exitM } = stretch;
      points.push(...stretch.points);
      stretch = stretches.find(({ entryM }) => entryM > exitM) ?? stretches[0]!;
    }
    outlines.push([...points, ...points.slice(0, 1)].map(convertToPosition));
  }
  return assignHoles(
    outlines,
    islands.map((nodes) => nodes.map(convertToPosition)),
  );
}

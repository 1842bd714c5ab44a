import { kinks } from '@turf/kinks';

import {
  type Bounds,
  calculateBounds,
  type Coordinates,
  expandBounds,
  isWithinBounds,
} from '../geometry/coordinates';
import { calculateDistanceToPolygonM, convertRingToCoordinates } from '../geometry/polygon';
import { projectOntoLine } from '../geometry/polyline';
import { MAX_BOUNDARY_VERTEX_COUNT, MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M } from '../limits';
import type { Polygon } from '../schemas/feature';

export type BoundaryProblem = 'too_few_vertices' | 'too_many_vertices' | 'self_crossing';

const MIN_VERTEX_COUNT = 3;

/** Covers the error of `expandBounds`, so that the box never excludes an allowed position. */
const BOUNDS_TOLERANCE_M = 10;

/** Returns the outer ring without its closing vertex. */
export function listVertices(polygon: Polygon): Coordinates[] {
  return convertRingToCoordinates(polygon.coordinates[0] ?? []).slice(0, -1);
}

export function closeRing(vertices: readonly Coordinates[]): Coordinates[] {
  return [...vertices, ...vertices.slice(0, 1)];
}

export function createPolygon(vertices: readonly Coordinates[]): Polygon {
  return { type: 'Polygon', coordinates: [closeRing(vertices).map(({ lat, lon }) => [lon, lat])] };
}

export function findBoundaryProblem(vertices: readonly Coordinates[]): BoundaryProblem | null {
  if (vertices.length < MIN_VERTEX_COUNT) return 'too_few_vertices';
  if (vertices.length > MAX_BOUNDARY_VERTEX_COUNT) return 'too_many_vertices';
  return kinks(createPolygon(vertices)).features.length > 0 ? 'self_crossing' : null;
}

/** Returns `vertices` with `point` inserted into the nearest edge. */
export function insertVertex(vertices: readonly Coordinates[], point: Coordinates): Coordinates[] {
  const distancesM = vertices.map(
    (from, index) =>
      projectOntoLine(point, [from, vertices[(index + 1) % vertices.length] ?? from]).distanceM,
  );
  const insertionIndex = distancesM.lastIndexOf(Math.min(...distancesM)) + 1;
  return [...vertices.slice(0, insertionIndex), point, ...vertices.slice(insertionIndex)];
}

/** Returns the box that the security rules check each feature's position against. */
export function calculateFeatureBounds(boundary: Polygon): Bounds {
  return expandBounds(
    calculateBounds(listVertices(boundary)),
    MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M + BOUNDS_TOLERANCE_M,
  );
}

/** Returns the exact test of whether a feature may stand at a position. */
export function createPositionCheck(boundary: Polygon): (position: Coordinates) => boolean {
  const bounds = calculateFeatureBounds(boundary);
  return (position) =>
    isWithinBounds(position, bounds) &&
    calculateDistanceToPolygonM(position, boundary) <= MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M;
}

export function listCorners({ minLat, minLon, maxLat, maxLon }: Bounds): Coordinates[] {
  return [
    { lat: minLat, lon: minLon },
    { lat: minLat, lon: maxLon },
    { lat: maxLat, lon: maxLon },
    { lat: maxLat, lon: minLon },
  ];
}

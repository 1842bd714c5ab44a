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
import { iterateInSteps, type Steps } from '../incremental-task';
import { MAX_BOUNDARY_VERTEX_COUNT, MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M } from '../limits';
import type { Polygon } from '../schemas/feature';

export type BoundaryErrorCode = 'too_few_vertices' | 'too_many_vertices' | 'self_crossing';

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

export function validateBoundary(vertices: readonly Coordinates[]): BoundaryErrorCode | null {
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

/** Returns the exact test of whether a feature is allowed at a position. */
export function createPositionCheck(boundary: Polygon): (position: Coordinates) => boolean {
  const bounds = calculateFeatureBounds(boundary);
  return (position) =>
    isWithinBounds(position, bounds) &&
    calculateDistanceToPolygonM(position, boundary) <= MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M;
}

export interface BoundaryImpact {
  /** True when the boundary's bounding box does not overlap the town's streets. */
  isOffStreetMap: boolean;
  /** Features that the saved boundary allows, and that are more than 2 km from this one. */
  distantFeatureCount: number;
  /** True when most of the features inside the saved boundary are outside this one. */
  excludesMostFeatures: boolean;
}

/** Returns what an editor should confirm before `edited` replaces `saved`, or null for nothing. */
export function* assessBoundary(
  edited: Polygon,
  saved: Polygon | null,
  town: { streetBounds: Bounds; features: readonly Coordinates[] },
): Steps<BoundaryImpact | null> {
  const bounds = calculateBounds(listVertices(edited));
  const { minLat, minLon, maxLat, maxLon } = town.streetBounds;
  const isOffStreetMap =
    bounds.minLat > maxLat ||
    bounds.maxLat < minLat ||
    bounds.minLon > maxLon ||
    bounds.maxLon < minLon;

  let distantFeatureCount = 0;
  let insideCount = 0;
  let excludedCount = 0;
  yield* iterateInSteps(town.features, (feature) => {
    const distanceM = calculateDistanceToPolygonM(feature, edited);
    const savedDistanceM = saved ? calculateDistanceToPolygonM(feature, saved) : 0;
    const limitM = MAX_FEATURE_DISTANCE_FROM_BOUNDARY_M;
    if (distanceM > limitM && savedDistanceM <= limitM) distantFeatureCount += 1;
    if (savedDistanceM === 0) insideCount += 1;
    if (savedDistanceM === 0 && distanceM > 0) excludedCount += 1;
  });
  const excludesMostFeatures = 2 * excludedCount > insideCount;
  const requiresConfirmation = isOffStreetMap || distantFeatureCount > 0 || excludesMostFeatures;
  return requiresConfirmation
    ? { isOffStreetMap, distantFeatureCount, excludesMostFeatures }
    : null;
}

export function listCorners({ minLat, minLon, maxLat, maxLon }: Bounds): Coordinates[] {
  return [
    { lat: minLat, lon: minLon },
    { lat: minLat, lon: maxLon },
    { lat: maxLat, lon: maxLon },
    { lat: maxLat, lon: minLon },
  ];
}

import {
  calculateBounds,
  calculateOffsetM,
  calculatePlanarDistanceM,
  type Coordinates,
  expandBounds,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
} from '../geometry/coordinates';
import { calculateLineLengthM, decodePolyline } from '../geometry/polyline';
import type { StreetClosure } from '../schemas/street-closure';
import type { StreetGraph } from './street-graph';

type Line = readonly Coordinates[];
type Segment = readonly [Coordinates, Coordinates];

/** A closure also covers the pavements, which are often mapped as ways of their own. */
const MAX_LATERAL_DISTANCE_M = 15;
/** Below the length of a curved path's segments, and above the rounding at a shared junction. */
const MIN_OVERLAP_M = 2;
const MAX_SLOPE = Math.tan(30 * RADIANS_PER_DEGREE);

const edgeIndexCaches = new WeakMap<StreetGraph, Map<string, number[]>>();

export function selectCurrentClosures(
  closures: readonly StreetClosure[],
  atMs: number,
): StreetClosure[] {
  return closures.filter(({ expiresAt }) => expiresAt > atMs);
}

function listSegments(line: Line): Segment[] {
  return line.slice(1).map((to, index) => [line[index]!, to]);
}

/** A short `closed` segment has a narrow corridor, so that a kink does not close a side street. */
function isAlongSegment(segment: Segment, [start, end]: Segment): boolean {
  const axis = calculateOffsetM(start, end);
  const lengthM = Math.hypot(axis.eastM, axis.northM);
  const projectOntoClosure = (point: Coordinates) => {
    const { eastM, northM } = calculateOffsetM(start, point);
    return {
      alongM: (eastM * axis.eastM + northM * axis.northM) / lengthM,
      lateralM: (eastM * axis.northM - northM * axis.eastM) / lengthM,
    };
  };
  const from = projectOntoClosure(segment[0]);
  const to = projectOntoClosure(segment[1]);
  const overlapStartM = Math.max(0, Math.min(from.alongM, to.alongM));
  const overlapEndM = Math.min(lengthM, Math.max(from.alongM, to.alongM));
  const slope = (to.lateralM - from.lateralM) / (to.alongM - from.alongM);
  const isNearAt = (alongM: number) =>
    Math.abs(from.lateralM + slope * (alongM - from.alongM)) <=
    Math.min(MAX_LATERAL_DISTANCE_M, lengthM);
  return (
    overlapEndM - overlapStartM >= Math.min(MIN_OVERLAP_M, lengthM / 2) &&
    Math.abs(slope) <= MAX_SLOPE &&
    (isNearAt(overlapStartM) || isNearAt(overlapEndM))
  );
}

/** Returns a test of whether a line runs along `polyline`. One that only crosses it does not. */
function createClosureTest(polyline: string) {
  const closedLine = decodePolyline(polyline);
  const closedSegments = listSegments(closedLine);
  const start = closedLine[0]!;
  const searchRadiusM = calculateLineLengthM(closedLine) + MAX_LATERAL_DISTANCE_M;
  const isWithinSearchRadius = (point: Coordinates, lengthM: number) =>
    Math.abs(point.lat - start.lat) * METRES_PER_DEGREE <= searchRadiusM + lengthM &&
    calculatePlanarDistanceM(start, point) <= searchRadiusM + lengthM;

  return (line: Line, lengthM: number) =>
    isWithinSearchRadius(line[0]!, lengthM) &&
    listSegments(line).some(
      (segment) =>
        isWithinSearchRadius(segment[0], calculatePlanarDistanceM(...segment)) &&
        closedSegments.some((closed) => isAlongSegment(segment, closed)),
    );
}

/** Returns the indexes of the edges that a closure of `polyline` closes, each from junction to junction. */
export function listEdgesAlong(graph: StreetGraph, polyline: string): number[] {
  const cache = edgeIndexCaches.get(graph) ?? new Map<string, number[]>();
  edgeIndexCaches.set(graph, cache);
  const cached = cache.get(polyline);
  if (cached) return cached;

  const isAlongClosure = createClosureTest(polyline);
  const bounds = expandBounds(calculateBounds(decodePolyline(polyline)), MAX_LATERAL_DISTANCE_M);
  const edgeIndexes = graph.segmentIndex
    .findCandidates(bounds)
    .filter(({ line, lengthM }) => isAlongClosure(line, lengthM))
    .map(({ index }) => index);
  cache.set(polyline, edgeIndexes);
  return edgeIndexes;
}

/** Uses the planner's test, so a route that was planned with `closures` has none. */
export function findClosureOnLine(
  line: Line,
  closures: readonly StreetClosure[],
): StreetClosure | null {
  const lengthM = calculateLineLengthM(line);
  return closures.find(({ polyline }) => createClosureTest(polyline)(line, lengthM)) ?? null;
}

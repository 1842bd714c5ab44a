import { decode, encode } from '@googlemaps/polyline-codec';

import { calculateDistanceM, type Coordinates, RADIANS_PER_DEGREE } from './coordinates';

const POLYLINE_PRECISION = 6;

export function encodePolyline(line: readonly Coordinates[]): string {
  return encode(
    line.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(polyline: string): Coordinates[] {
  return decode(polyline, POLYLINE_PRECISION).map(([lat, lon]) => ({ lat, lon }));
}

export function interpolateCoordinates(
  from: Coordinates,
  to: Coordinates,
  fraction: number,
): Coordinates {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Returns the fraction, from 0 at `from` to 1 at `to`, at which the segment is nearest `point`. */
export function projectOntoSegment(point: Coordinates, from: Coordinates, to: Coordinates): number {
  const lonScale = Math.cos(point.lat * RADIANS_PER_DEGREE);
  const east = (to.lon - from.lon) * lonScale;
  const north = to.lat - from.lat;
  const squaredLength = east * east + north * north;
  if (squaredLength === 0) return 0;
  const dotProduct = (point.lon - from.lon) * lonScale * east + (point.lat - from.lat) * north;
  return Math.min(1, Math.max(0, dotProduct / squaredLength));
}

/** Calls `visit` for each segment of `line` in order, and returns the line's length. */
function visitSegments(
  line: readonly Coordinates[],
  visit: (from: Coordinates, to: Coordinates, startM: number, lengthM: number) => void,
): number {
  let startM = 0;
  let from: Coordinates | undefined;
  for (const to of line) {
    if (from) {
      const lengthM = calculateDistanceM(from, to);
      visit(from, to, startM, lengthM);
      startM += lengthM;
    }
    from = to;
  }
  return startM;
}

function getFirstPoint(line: readonly Coordinates[]): Coordinates {
  if (!line[0]) throw new RangeError('line must have at least one point');
  return line[0];
}

export function calculateLineLengthM(line: readonly Coordinates[]): number {
  return visitSegments(line, () => {});
}

export interface LineProjection {
  /** The point of the line that is nearest. */
  position: Coordinates;
  /** The distance along the line to `position`. */
  offsetM: number;
  /** The distance from the projected point to `position`. */
  distanceM: number;
}

/** Returns the point of `line` nearest to `point`; of equally near ones, the first. */
export function projectOntoLine(point: Coordinates, line: readonly Coordinates[]): LineProjection {
  const start = getFirstPoint(line);
  let nearest = { position: start, offsetM: 0, distanceM: calculateDistanceM(point, start) };
  visitSegments(line, (from, to, startM, lengthM) => {
    const fraction = projectOntoSegment(point, from, to);
    const position = interpolateCoordinates(from, to, fraction);
    const distanceM = calculateDistanceM(point, position);
    if (distanceM < nearest.distanceM) {
      nearest = { position, offsetM: startM + fraction * lengthM, distanceM };
    }
  });
  return nearest;
}

/** Measures `line` once, and returns a function that gives the point at an offset along it. */
export function createLineLocator(line: readonly Coordinates[]): (offsetM: number) => Coordinates {
  const segments: { from: Coordinates; to: Coordinates; startM: number; lengthM: number }[] = [];
  visitSegments(line, (from, to, startM, lengthM) => segments.push({ from, to, startM, lengthM }));
  const lastPoint = line[line.length - 1] ?? getFirstPoint(line);
  let index = 0;

  return (offsetM) => {
    // Callers ask for nearby offsets in turn, so the scan resumes from the last segment found.
    while (index > 0 && offsetM < (segments[index]?.startM ?? 0)) index--;
    while (index + 1 < segments.length && offsetM >= (segments[index + 1]?.startM ?? 0)) index++;
    const segment = segments[index];
    if (!segment || offsetM >= segment.startM + segment.lengthM) return lastPoint;
    const { from, to, startM, lengthM } = segment;
    return offsetM <= startM
      ? from
      : interpolateCoordinates(from, to, (offsetM - startM) / lengthM);
  };
}

/** Returns the point `offsetM` along `line`, clamped to its ends. */
export function getPointAtOffset(line: readonly Coordinates[], offsetM: number): Coordinates {
  return createLineLocator(line)(offsetM);
}

/** Returns the part of `line` between two offsets, clamped to its ends, as two or more points. */
export function sliceLine(
  line: readonly Coordinates[],
  fromM: number,
  toM = Infinity,
): Coordinates[] {
  const locatePoint = createLineLocator(line);
  const slice = [locatePoint(fromM)];
  visitSegments(line, (from, _to, startM) => {
    if (startM > Math.max(fromM, 0) && startM < toM) slice.push(from);
  });
  slice.push(locatePoint(toM));
  return slice;
}

/** Returns the points at 0, `intervalM`, 2 × `intervalM` and so on along `line`. */
export function sampleLine(line: readonly Coordinates[], intervalM: number): Coordinates[] {
  const samples = [getFirstPoint(line)];
  visitSegments(line, (from, to, startM, lengthM) => {
    while (samples.length * intervalM <= startM + lengthM) {
      const fraction = (samples.length * intervalM - startM) / lengthM;
      samples.push(interpolateCoordinates(from, to, fraction));
    }
  });
  return samples;
}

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
  return decode(polyline, POLYLINE_PRECISION).map((point) => ({ lat: point[0], lon: point[1] }));
}

/** A polyline that is decoded on first use. */
export class LazyLine {
  private points: Coordinates[] | null = null;

  constructor(private readonly polyline: string) {}

  get line(): Coordinates[] {
    return (this.points ??= decodePolyline(this.polyline));
  }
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

/**
 * Returns the distance along `line` to each of its points. A caller that reads a line several times
 * measures it once, and passes the result as `offsetsM`.
 */
export function measureOffsetsM(line: readonly Coordinates[]): number[] {
  const offsetsM = [0];
  let offsetM = 0;
  for (let index = 1; index < line.length; index++) {
    offsetM += calculateDistanceM(line[index - 1]!, line[index]!);
    offsetsM.push(offsetM);
  }
  return offsetsM;
}

function getFirstPoint(line: readonly Coordinates[]): Coordinates {
  if (!line[0]) throw new RangeError('line must have at least one point');
  return line[0];
}

export function calculateLineLengthM(line: readonly Coordinates[]): number {
  return measureOffsetsM(line).pop()!;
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
  const offsetsM = measureOffsetsM(line);
  for (let index = 1; index < line.length; index++) {
    const from = line[index - 1]!;
    const to = line[index]!;
    const fraction = projectOntoSegment(point, from, to);
    const position = interpolateCoordinates(from, to, fraction);
    const distanceM = calculateDistanceM(point, position);
    if (distanceM < nearest.distanceM) {
      const offsetM = offsetsM[index - 1]! + fraction * calculateDistanceM(from, to);
      nearest = { position, offsetM, distanceM };
    }
  }
  return nearest;
}

/** Returns a function that gives the point at an offset along `line`, clamped to its ends. */
export function createLineLocator(
  line: readonly Coordinates[],
  offsetsM = measureOffsetsM(line),
): (offsetM: number) => Coordinates {
  const firstPoint = getFirstPoint(line);
  const lastIndex = line.length - 1;
  let index = 0;

  return (offsetM) => {
    if (offsetM <= 0) return firstPoint;
    if (offsetM >= offsetsM[lastIndex]!) return line[lastIndex]!;
    // Callers ask for nearby offsets in turn, so the scan resumes from the last segment found.
    while (offsetM < offsetsM[index]!) index--;
    while (offsetM >= offsetsM[index + 1]!) index++;
    const startM = offsetsM[index]!;
    const fraction = (offsetM - startM) / (offsetsM[index + 1]! - startM);
    return interpolateCoordinates(line[index]!, line[index + 1]!, fraction);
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
  const offsetsM = measureOffsetsM(line);
  const locatePoint = createLineLocator(line, offsetsM);
  const innerPoints = line
    .slice(0, -1)
    .filter((_point, index) => offsetsM[index]! > Math.max(fromM, 0) && offsetsM[index]! < toM);
  return [locatePoint(fromM), ...innerPoints, locatePoint(toM)];
}

/** Returns the points at 0, `intervalM`, 2 × `intervalM` and so on along `line`. */
export function sampleLine(
  line: readonly Coordinates[],
  intervalM: number,
  offsetsM = measureOffsetsM(line),
): Coordinates[] {
  const lengthM = offsetsM[offsetsM.length - 1]!;
  const locatePoint = createLineLocator(line, offsetsM);
  const samples: Coordinates[] = [];
  while (samples.length * intervalM <= lengthM)
    samples.push(locatePoint(samples.length * intervalM));
  return samples;
}

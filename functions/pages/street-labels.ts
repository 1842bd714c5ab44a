import { RADIANS_PER_DEGREE } from '@domain/geometry/coordinates';

import { MAP_RADIUS_PX, type Point } from './map-projection';

const CHARACTER_WIDTH_PX = 6.5;
const SAMPLE_SPACING_PX = 8;
const LABEL_CLEARANCE_PX = 16;
/** The walker's marker is somewhere within this distance of the map's centre. */
const MARKER_CLEARANCE_PX = 64;
/** A long street is named again at this distance. */
const REPEAT_DISTANCE_PX = 380;

export interface NamedStreet {
  name: string;
  points: Point[];
}

export interface StreetLabel extends Point {
  name: string;
  /** From -90 to 90, so that the text is never upside down. */
  angleDeg: number;
}

function calculateDistancePx(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Returns a possible label at regular intervals along the street. */
function sampleStreet({ name, points }: NamedStreet): StreetLabel[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1];
    if (!start) return [];
    const [deltaX, deltaY] = [end.x - start.x, end.y - start.y];
    const angleDeg = Math.atan(deltaY / deltaX) / RADIANS_PER_DEGREE;
    const sampleCount = Math.ceil(calculateDistancePx(start, end) / SAMPLE_SPACING_PX);
    return Array.from({ length: sampleCount }, (_, step) => ({
      name,
      angleDeg,
      x: start.x + (deltaX * step) / sampleCount,
      y: start.y + (deltaY * step) / sampleCount,
    }));
  });
}

/** Returns points along the label's text, from one end to the other. */
function sampleLabel({ name, x, y, angleDeg }: StreetLabel): Point[] {
  const widthPx = name.length * CHARACTER_WIDTH_PX;
  const stepCount = Math.ceil(widthPx / LABEL_CLEARANCE_PX);
  const angle = angleDeg * RADIANS_PER_DEGREE;
  return Array.from({ length: stepCount + 1 }, (_, step) => {
    const offsetPx = (step / stepCount - 0.5) * widthPx;
    return { x: x + offsetPx * Math.cos(angle), y: y + offsetPx * Math.sin(angle) };
  });
}

function isNearAny(point: Point, others: readonly Point[], distancePx: number): boolean {
  return others.some((other) => calculateDistancePx(point, other) < distancePx);
}

/**
 * Chooses labels from the centre outwards. Each lies along a straight part of its street, clear of
 * the walker's marker and of the other labels.
 */
export function placeStreetLabels(streets: readonly NamedStreet[]): StreetLabel[] {
  const candidates = streets
    .flatMap(sampleStreet)
    .filter(({ x, y }) => Math.max(Math.abs(x), Math.abs(y)) < MAP_RADIUS_PX)
    .sort((first, second) => Math.hypot(first.x, first.y) - Math.hypot(second.x, second.y));
  const samplesByName = new Map(streets.map(({ name }): [string, Point[]] => [name, []]));
  for (const candidate of candidates) samplesByName.get(candidate.name)?.push(candidate);

  const labels: StreetLabel[] = [];
  const occupiedPoints: Point[] = [];
  for (const candidate of candidates) {
    const sameStreetLabels = labels.filter((label) => label.name === candidate.name);
    if (isNearAny(candidate, sameStreetLabels, REPEAT_DISTANCE_PX)) continue;

    const streetSamples = samplesByName.get(candidate.name) ?? [];
    const textPoints = sampleLabel(candidate);
    const canFit = textPoints.every(
      (point) =>
        Math.hypot(point.x, point.y) > MARKER_CLEARANCE_PX &&
        isNearAny(point, streetSamples, SAMPLE_SPACING_PX) &&
        !isNearAny(point, occupiedPoints, LABEL_CLEARANCE_PX),
    );
    if (!canFit) continue;
    labels.push(candidate);
    occupiedPoints.push(...textPoints);
  }
  return labels;
}

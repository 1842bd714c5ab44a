import {
  calculateBearingDeg,
  calculateTurnDeg,
  type Coordinates,
} from '@domain/geometry/coordinates';
import { calculateLineLengthM, getPointAtOffset } from '@domain/geometry/polyline';
import { createSegmentIndex } from '@domain/geometry/segment-index';

import { type Extract, splitAtMissingNodes } from './extract';
import { isTunnel, MAJOR_HIGHWAYS, MINOR_HIGHWAYS } from './walking-rules';

const MAX_DISTANCE_M = 20;
const MAX_ANGLE_DEG = 30;
const SAMPLE_FRACTIONS = [0.1, 0.3, 0.5, 0.7, 0.9];
const MIN_AGREEING_SAMPLE_COUNT = 3;
const BEARING_WINDOW_M = 5;

/** Returns a function that names an unnamed line after the street that most of it runs beside. */
export function createPavementNamer(extract: Extract) {
  // A street that is closed to walkers still names the pavement beside it.
  const streetHighways = new Set([...MAJOR_HIGHWAYS, ...MINOR_HIGHWAYS]);
  const streetIndex = createSegmentIndex(
    [...extract.ways.values()].flatMap(({ tags, refs }) => {
      const name = tags.name?.trim();
      if (!name || !streetHighways.has(tags.highway ?? '') || isTunnel(tags)) return [];
      return splitAtMissingNodes(extract, refs).map((line) => ({ name, line }));
    }),
  );

  function findParallelName(line: readonly Coordinates[], offsetM: number): string | undefined {
    const bearingDeg = calculateBearingDeg(
      getPointAtOffset(line, offsetM - BEARING_WINDOW_M),
      getPointAtOffset(line, offsetM + BEARING_WINDOW_M),
    );
    const point = getPointAtOffset(line, offsetM);
    return streetIndex.findNearest(point, MAX_DISTANCE_M, ({ from, to }) => {
      const angleDeg = Math.abs(calculateTurnDeg(bearingDeg, calculateBearingDeg(from, to)));
      return Math.min(angleDeg, 180 - angleDeg) <= MAX_ANGLE_DEG;
    })?.owner.name;
  }

  return (line: readonly Coordinates[]): string | null => {
    const lengthM = calculateLineLengthM(line);
    const names = SAMPLE_FRACTIONS.map((fraction) => findParallelName(line, fraction * lengthM));
    const isMajority = (name: string | undefined) =>
      names.filter((other) => other === name).length >= MIN_AGREEING_SAMPLE_COUNT;
    return names.find(isMajority) ?? null;
  };
}

import { calculateBearingDeg, calculateTurnDeg, type Coordinates } from '../geometry/coordinates';
import { sampleLine } from '../geometry/polyline';

const INTERVAL_M = 5;
const WINDOW_M = 20;
const MIN_TURN_DEG = 45;
const MIN_TURN_SEPARATION_M = 35;

/**
 * Counts the points where the heading over the 20 m after differs by over 45° from the heading over the
 * 20 m before. Turns within 35 m count once.
 */
export function countTurns(line: readonly Coordinates[], offsetsM?: number[]): number {
  const points = sampleLine(line, INTERVAL_M, offsetsM);
  const windowSize = WINDOW_M / INTERVAL_M;
  const bearingsDeg = points
    .slice(windowSize)
    .map((point, index) => calculateBearingDeg(points[index]!, point));

  let turnCount = 0;
  for (let index = windowSize; index < bearingsDeg.length; index++) {
    const turnDeg = calculateTurnDeg(bearingsDeg[index - windowSize]!, bearingsDeg[index]!);
    if (Math.abs(turnDeg) <= MIN_TURN_DEG) continue;
    turnCount++;
    index += MIN_TURN_SEPARATION_M / INTERVAL_M;
  }
  return turnCount;
}

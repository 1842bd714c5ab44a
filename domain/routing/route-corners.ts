import {
  calculateBearingDeg,
  calculatePlanarDistanceM,
  calculateTurnDeg,
  type Coordinates,
} from '../geometry/coordinates';
import {
  createLineLocator,
  interpolateCoordinates,
  projectOntoSegment,
} from '../geometry/polyline';

/** A change of direction that a walker notices. */
export interface Corner {
  startM: number;
  endM: number;
  /** Where the line bends most towards the side of `turnDeg`. */
  offsetM: number;
  /** Positive to the right. It can exceed 180 where the route doubles back. */
  turnDeg: number;
}

interface Bend {
  offsetM: number;
  turnDeg: number;
}

/** A smaller deviation from a straight line is ignored as kerb geometry. */
const TOLERANCE_M = 2.5;
/** Bends within this distance are walked as one movement. */
const MAX_CORNER_LENGTH_M = 10;
const MAX_SPIRAL_BEND_SEPARATION_M = 5;
/** The line on the map shows a turn over about this distance before and after it. */
const OUTLINE_WINDOW_M = 12;
const MIN_OUTLINE_TURN_DEG = 20;

/** Returns the indexes of the points between two that the Douglas–Peucker algorithm keeps. */
function simplifyLine(
  line: readonly Coordinates[],
  firstIndex: number,
  lastIndex: number,
): number[] {
  const [from, to] = [line[firstIndex]!, line[lastIndex]!];
  let farthestIndex: number | null = null;
  let maxDistanceM = TOLERANCE_M;
  for (let index = firstIndex + 1; index < lastIndex; index++) {
    const point = line[index]!;
    const nearest = interpolateCoordinates(from, to, projectOntoSegment(point, from, to));
    const distanceM = calculatePlanarDistanceM(point, nearest);
    if (distanceM <= maxDistanceM) continue;
    farthestIndex = index;
    maxDistanceM = distanceM;
  }
  if (farthestIndex === null) return [];
  return [
    ...simplifyLine(line, firstIndex, farthestIndex),
    farthestIndex,
    ...simplifyLine(line, farthestIndex, lastIndex),
  ];
}

function listBends(line: readonly Coordinates[], offsetsM: readonly number[]): Bend[] {
  const lastIndex = line.length - 1;
  const indexes = simplifyLine(line, 0, lastIndex);
  return indexes.map((pointIndex, index) => {
    const point = line[pointIndex]!;
    const inDeg = calculateBearingDeg(line[indexes[index - 1] ?? 0]!, point);
    const outDeg = calculateBearingDeg(point, line[indexes[index + 1] ?? lastIndex]!);
    return { offsetM: offsetsM[pointIndex]!, turnDeg: calculateTurnDeg(inDeg, outDeg) };
  });
}

/** Adds the angles, because the headings before and after two right turns can look like a left. */
function mergeBends(bends: readonly Bend[]): Corner {
  const turnDeg = bends.reduce((sum, bend) => sum + bend.turnDeg, 0);
  const side = Math.sign(turnDeg);
  const { offsetM } = bends.reduce((first, second) =>
    side * second.turnDeg > side * first.turnDeg ? second : first,
  );
  return { startM: bends[0]!.offsetM, endM: bends[bends.length - 1]!.offsetM, offsetM, turnDeg };
}

export function listCorners(line: readonly Coordinates[], offsetsM: number[]): Corner[] {
  const groups: Bend[][] = [];
  for (const bend of listBends(line, offsetsM)) {
    const group = groups[groups.length - 1];
    const isInGroup =
      group &&
      (bend.offsetM - group[0]!.offsetM <= MAX_CORNER_LENGTH_M ||
        bend.offsetM - group[group.length - 1]!.offsetM <= MAX_SPIRAL_BEND_SEPARATION_M);
    if (isInGroup) group.push(bend);
    else groups.push([bend]);
  }
  const locatePoint = createLineLocator(line, offsetsM);
  return groups.map(mergeBends).map((corner) => {
    const point = locatePoint(corner.offsetM);
    const outlineDeg = calculateTurnDeg(
      calculateBearingDeg(locatePoint(corner.offsetM - OUTLINE_WINDOW_M), point),
      calculateBearingDeg(point, locatePoint(corner.offsetM + OUTLINE_WINDOW_M)),
    );
    // A tight U-turn or a lateral offset of a few metres is classified by its net direction.
    const disagreesWithOutline = outlineDeg * Math.sign(corner.turnDeg) < MIN_OUTLINE_TURN_DEG;
    return disagreesWithOutline ? { ...corner, turnDeg: outlineDeg } : corner;
  });
}

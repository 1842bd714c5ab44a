import { calculateBearingDeg, calculateTurnDeg } from '../geometry/coordinates';
import { createLineLocator } from '../geometry/polyline';
import type { Maneuver, RouteStep } from '../schemas/route';
import type { Edge, StreetGraph } from '../streets/street-graph';
import type { PathLeg, TracedPath } from '../streets/street-path';
import { countArcs, getStartJunction, type Topology } from '../streets/topology';

/** Junctions so close together that one prompt covers them. */
interface DecisionPoint {
  startM: number;
  endM: number;
  hasCrossing: boolean;
}

type Way = Pick<RouteStep, 'streetName' | 'wayKind'>;

/** Bearings are taken over this distance, so that a kink at a kerb is not a turn. */
const BEARING_WINDOW_M = 12;
const MAX_JOG_M = 14;
const MAX_CROSSING_M = 30;
/** A step is named after the way that covers most of this distance after it. */
const NAMING_WINDOW_M = 60;
/** No prompt is given this near either end. */
const END_MARGIN_M = 6;
const SLIGHT_TURN_DEG = 30;
const TURN_DEG = 55;
const SHARP_TURN_DEG = 135;

function classifyTurn(turnDeg: number): Maneuver {
  const side = turnDeg < 0 ? 'left' : 'right';
  const angleDeg = Math.abs(turnDeg);
  if (angleDeg < SLIGHT_TURN_DEG) return 'straight';
  if (angleDeg < TURN_DEG) return `slight_${side}`;
  return angleDeg < SHARP_TURN_DEG ? side : `sharp_${side}`;
}

function isSameWay(first: Edge, second: Edge): boolean {
  return first.name === second.name && (first.kind === 'steps') === (second.kind === 'steps');
}

/** Returns the way with the greatest length between two offsets. */
function findMainWay(legs: readonly PathLeg[], fromM: number, toM: number): Way {
  const lengthByWay = new Map<string, number>();
  let main = { edge: legs[0]?.edge, lengthM: 0 };
  for (const { edge, startM, endM } of legs) {
    if (startM >= toM) break;
    const overlapM = Math.min(toM, endM) - Math.max(fromM, startM);
    if (overlapM <= 0) continue;
    const key = edge.name ?? edge.kind;
    const lengthM = (lengthByWay.get(key) ?? 0) + overlapM;
    lengthByWay.set(key, lengthM);
    if (lengthM > main.lengthM) main = { edge, lengthM };
  }
  const streetName = main.edge?.name ?? null;
  const wayKind = main.edge?.kind ?? 'street';
  return { streetName, wayKind: streetName && wayKind !== 'steps' ? 'street' : wayKind };
}

/** Returns where the route turns at a junction or changes way. */
function listDecisionPoints(
  topology: Topology,
  legs: readonly PathLeg[],
  lengthM: number,
  getManeuver: (startM: number, endM: number) => Maneuver,
): DecisionPoint[] {
  const points: DecisionPoint[] = [];
  let hasCrossing = false;
  legs.forEach(({ arc, edge, startM }, index) => {
    const previousEdge = legs[index - 1]?.edge;
    if (!previousEdge || startM < END_MARGIN_M || startM > lengthM - END_MARGIN_M) return;
    hasCrossing ||= previousEdge.kind === 'crossing';
    const isAtCrossing = previousEdge.kind === 'crossing' || edge.kind === 'crossing';
    const isAtFork = countArcs(topology, getStartJunction(topology, arc)) > 2;
    const isDecision =
      !isSameWay(previousEdge, edge) ||
      ((isAtFork || isAtCrossing) && getManeuver(startM, startM) !== 'straight');
    if (!isDecision) return;

    const last = points[points.length - 1];
    hasCrossing ||= last?.hasCrossing ?? false;
    if (last && startM - last.startM <= (hasCrossing ? MAX_CROSSING_M : MAX_JOG_M)) {
      last.endM = startM;
      last.hasCrossing = hasCrossing;
    } else {
      points.push({ startM, endM: startM, hasCrossing: false });
    }
    hasCrossing = false;
  });
  return points;
}

/** Returns the turn prompts for a path. */
export function buildRouteSteps(
  graph: StreetGraph,
  { path, legs, line, offsetsM }: TracedPath,
): RouteStep[] {
  const locatePoint = createLineLocator(line, offsetsM);
  const getBearingDeg = (fromM: number, toM: number) =>
    calculateBearingDeg(locatePoint(fromM), locatePoint(toM));
  const getManeuver = (startM: number, endM: number) =>
    classifyTurn(
      calculateTurnDeg(
        getBearingDeg(startM - BEARING_WINDOW_M, startM),
        getBearingDeg(endM, endM + BEARING_WINDOW_M),
      ),
    );

  const points = listDecisionPoints(graph.topology, legs, path.lengthM, getManeuver).map(
    ({ startM, endM, hasCrossing }) => ({
      startM,
      endM,
      hasCrossing,
      maneuver: getManeuver(startM, endM),
    }),
  );
  function findWayAfter(offsetM: number): Way {
    const nextTurn = points.find(
      ({ startM, maneuver }) => startM > offsetM && maneuver !== 'straight',
    );
    return findMainWay(
      legs,
      offsetM,
      Math.min(offsetM + NAMING_WINDOW_M, nextTurn?.startM ?? Infinity),
    );
  }

  let currentWay = findWayAfter(0);
  const steps: RouteStep[] = [{ maneuver: 'depart', ...currentWay, offsetM: 0 }];
  for (const { startM, endM, hasCrossing, maneuver } of points) {
    const way = findWayAfter(endM);
    const offsetM = Math.round(startM);
    const isNewWay =
      way.streetName === null
        ? way.wayKind === 'steps' && currentWay.wayKind !== 'steps'
        : way.streetName !== currentWay.streetName;
    const isChangeOfSide =
      hasCrossing &&
      Math.abs(
        calculateTurnDeg(
          getBearingDeg(startM - BEARING_WINDOW_M, startM),
          getBearingDeg(startM, endM),
        ),
      ) >= TURN_DEG;

    const isBendOfSameStreet =
      maneuver.startsWith('slight') && way.streetName !== null && !isNewWay;

    if ((maneuver !== 'straight' && !isBendOfSameStreet) || isNewWay) {
      steps.push({ maneuver, streetName: way.streetName, wayKind: way.wayKind, offsetM });
      currentWay = way;
    } else if (isChangeOfSide) {
      steps.push({ maneuver: 'straight', streetName: null, wayKind: 'crossing', offsetM });
    }
  }
  const offsetM = Math.round(path.lengthM);
  return [...steps, { maneuver: 'arrive', streetName: null, wayKind: currentWay.wayKind, offsetM }];
}

import { calculateTurnDeg } from '../geometry/coordinates';
import type { Maneuver, RouteStep } from '../schemas/route';
import type { Edge, StreetGraph } from '../streets/street-graph';
import type { PathLeg, TracedPath } from '../streets/street-path';
import {
  type Arc,
  countArcs,
  getStartJunction,
  reverseArc,
  type Topology,
} from '../streets/topology';
import { type Corner, listCorners } from './route-corners';

type Way = Pick<RouteStep, 'streetName' | 'wayKind'>;

/** Where a path passes from one edge to the next. */
interface Joint {
  offsetM: number;
  previousArc: Arc;
  arc: Arc;
  isChangeOfWay: boolean;
}

/** A corner belongs to the joints and kerbs within this distance of it. */
const CORNER_WINDOW_M = 8;
/** A change of name this near a turn is covered by the turn's prompt. */
const TURN_WINDOW_M = 20;
/** A step is named after the way that covers most of this distance after it. */
const NAMING_WINDOW_M = 60;
/** No prompt is given this near either end. */
const END_MARGIN_M = 6;
/** Equal slight turns within this distance are one curve. */
const MAX_CURVE_LENGTH_M = 40;
const SLIGHT_TURN_DEG = 30;
const TURN_DEG = 55;
const SHARP_TURN_DEG = 135;
/** A branch that is less than this much sharper than the route could be mistaken for it. */
const FORK_MARGIN_DEG = 20;

function classifyTurn(turnDeg: number): Maneuver {
  const side = turnDeg < 0 ? 'left' : 'right';
  const angleDeg = Math.abs(turnDeg);
  if (angleDeg < SLIGHT_TURN_DEG) return 'straight';
  if (angleDeg < TURN_DEG) return `slight_${side}`;
  return angleDeg < SHARP_TURN_DEG ? side : `sharp_${side}`;
}

/** Returns the way with the greatest length between two offsets. */
function findMainWay(legs: readonly PathLeg[], fromM: number, toM: number): Way {
  const lengthByWay = new Map<string, number>();
  let main: { edge?: Edge; lengthM: number } = { lengthM: 0 };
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

function listJoints(legs: readonly PathLeg[]): Joint[] {
  return legs.slice(1).map(({ arc, edge, startM }, index) => {
    const previous = legs[index]!;
    const isChangeOfWay = edge.name !== previous.edge.name || edge.kind !== previous.edge.kind;
    return { offsetM: startM, previousArc: previous.arc, arc, isChangeOfWay };
  });
}

/** Returns whether another branch at the joint runs about as straight on as the route. */
function isFork(topology: Topology, { previousArc, arc }: Joint, turnDeg: number): boolean {
  const { arcOffsets, outgoingArcs, startBearingsDeg } = topology;
  const junction = getStartJunction(topology, arc);
  const backDeg = startBearingsDeg[reverseArc(previousArc)]!;
  for (let offset = arcOffsets[junction]!; offset < arcOffsets[junction + 1]!; offset++) {
    const branch = outgoingArcs[offset]!;
    const branchDeg = 180 - Math.abs(calculateTurnDeg(backDeg, startBearingsDeg[branch]!));
    if (branch !== arc && branchDeg < Math.abs(turnDeg) + FORK_MARGIN_DEG) return true;
  }
  return false;
}

/** Returns whether `corner` is a decision point, as opposed to a bend in a single way. */
function isDecision(topology: Topology, joints: readonly Joint[], corner: Corner): boolean {
  const angleDeg = Math.abs(corner.turnDeg);
  if (angleDeg < SLIGHT_TURN_DEG) return false;
  return joints.some((joint) => {
    const { offsetM, arc, isChangeOfWay } = joint;
    if (offsetM < corner.startM - CORNER_WINDOW_M || offsetM > corner.endM + CORNER_WINDOW_M)
      return false;
    if (angleDeg < TURN_DEG) return isFork(topology, joint, angleDeg);
    return isChangeOfWay || countArcs(topology, getStartJunction(topology, arc)) > 2;
  });
}

/** Returns the turns, and with an angle of 0 the changes of way that are not near one. */
function listDecisionPoints(
  topology: Topology,
  { path, legs, line, offsetsM }: TracedPath,
): Corner[] {
  const joints = listJoints(legs);
  const turns = listCorners(line, offsetsM).filter((corner) =>
    isDecision(topology, joints, corner),
  );
  const changesOfWay = joints
    .filter(
      ({ isChangeOfWay, offsetM }) =>
        isChangeOfWay && turns.every((turn) => Math.abs(turn.offsetM - offsetM) > TURN_WINDOW_M),
    )
    .map(({ offsetM }) => ({ startM: offsetM, endM: offsetM, offsetM, turnDeg: 0 }));
  return [...turns, ...changesOfWay]
    .filter(({ offsetM }) => offsetM >= END_MARGIN_M && offsetM <= path.lengthM - END_MARGIN_M)
    .sort((first, second) => first.offsetM - second.offsetM);
}

function isSameWay(first: Way, second: Way): boolean {
  return first.streetName === second.streetName && first.wayKind === second.wayKind;
}

/** Returns whether `step` is redundant after `previous`. */
function isRedundant(step: RouteStep, previous: RouteStep): boolean {
  if (step.maneuver === 'straight') {
    if (step.wayKind === 'steps') return previous.wayKind === 'steps';
    return step.streetName === null || step.streetName === previous.streetName;
  }
  if (!step.maneuver.startsWith('slight') || !step.isSameWay) return false;
  const isSameCurve =
    step.maneuver === previous.maneuver && step.offsetM - previous.offsetM <= MAX_CURVE_LENGTH_M;
  return step.streetName !== null || isSameCurve;
}

/** Returns the turn prompts for a path. Each is given at the point where the line turns. */
export function buildRouteSteps({ topology }: StreetGraph, traced: TracedPath): RouteStep[] {
  const { path, legs } = traced;
  const points = listDecisionPoints(topology, traced);
  const crossings = legs.filter(({ edge }) => edge.kind === 'crossing');
  const isOnCrossing = (offsetM: number) =>
    crossings.some(({ startM, endM }) => startM <= offsetM && offsetM <= endM);

  function findWayAfter(offsetM: number): Way {
    const nextTurn = points.find(({ startM, turnDeg }) => startM > offsetM && turnDeg !== 0);
    return findMainWay(
      legs,
      offsetM,
      Math.min(offsetM + NAMING_WINDOW_M, nextTurn?.startM ?? Infinity),
    );
  }

  let previous: RouteStep = { maneuver: 'depart', ...findWayAfter(0), offsetM: 0 };
  const steps = [previous];
  for (const { startM, endM, offsetM, turnDeg } of points) {
    const way = findWayAfter(endM);
    const step = {
      maneuver: classifyTurn(turnDeg),
      ...way,
      offsetM: Math.round(offsetM),
      isAfterCrossing:
        turnDeg !== 0 &&
        way.wayKind !== 'crossing' &&
        previous.wayKind !== 'crossing' &&
        isOnCrossing(startM - CORNER_WINDOW_M / 2),
      isSameWay: isSameWay(way, previous),
    };
    if (isRedundant(step, previous)) continue;
    steps.push(step);
    previous = step;
  }
  const offsetM = Math.round(path.lengthM);
  return [...steps, { maneuver: 'arrive', streetName: null, wayKind: previous.wayKind, offsetM }];
}

import { encodePolyline } from '../geometry/polyline';
import type { RouteCandidate } from '../schemas/route';
import type { StreetGraph, StreetPosition } from '../streets/street-graph';
import type { TracedPath } from '../streets/street-path';
import { calculateOffStreetDistanceM } from '../streets/walked-distances';
import type { ScoredRoute } from './route-selection';
import { buildRouteSteps } from './route-steps';
import { listStretches, listWarnings } from './route-stretches';
import { countTurns } from './route-turns';
import type { SafetyNetwork } from './safety-network';
import { calculateCoverage } from './scoring';

export const WALKING_SPEED_M_PER_S = 1.35;
/** A street that covers less than this fraction of the route is not used as its name. */
const MIN_MAIN_STREET_RATIO = 0.05;

/** Adds a long way to or from the line, as a safe space's distance does. */
export function measureDoorToDoor(
  route: Pick<RouteCandidate, 'distanceM' | 'durationS' | 'approachM' | 'shortfallM'>,
) {
  const offStreetM = calculateOffStreetDistanceM(route.approachM, route.shortfallM);
  return {
    distanceM: route.distanceM + offStreetM,
    durationS: route.durationS + offStreetM / WALKING_SPEED_M_PER_S,
  };
}

/** Returns the street with most of the route, and prefers one that is not in `usedNames`. */
function findMainStreet({ path, legs }: TracedPath, usedNames: readonly (string | null)[]) {
  const lengthsByName = new Map<string, number>();
  for (const { edge, startM, endM } of legs) {
    if (edge.name)
      lengthsByName.set(edge.name, (lengthsByName.get(edge.name) ?? 0) + endM - startM);
  }
  const names = [...lengthsByName]
    .filter(([, lengthM]) => lengthM >= MIN_MAIN_STREET_RATIO * path.lengthM)
    .sort(([, firstM], [, secondM]) => secondM - firstM)
    .map(([name]) => name);
  return names.find((name) => !usedNames.includes(name)) ?? names[0] ?? null;
}

export function createUnscoredCandidate(
  graph: StreetGraph,
  traced: TracedPath,
  end: StreetPosition,
  usedNames: readonly (string | null)[] = [],
  turnCount = countTurns(traced.line, traced.offsetsM),
): RouteCandidate {
  const { path, legs, line } = traced;
  const distanceM = Math.round(path.lengthM);
  return {
    polyline: encodePolyline(line),
    distanceM,
    durationS: Math.round(path.lengthM / WALKING_SPEED_M_PER_S),
    score: null,
    coverage: null,
    steps: buildRouteSteps(graph, traced),
    mainStreet: findMainStreet(traced, usedNames),
    turnCount,
    approachM: Math.round(path.start.snapDistanceM),
    shortfallM: Math.round(end.snapDistanceM),
    stretches: [{ kind: 'unscored', startM: 0, endM: distanceM }],
    warnings: listWarnings(legs),
  };
}

export function createScoredCandidates(
  { graph, area }: SafetyNetwork,
  routes: readonly ScoredRoute[],
  end: StreetPosition,
): RouteCandidate[] {
  const candidates: RouteCandidate[] = [];
  for (const { traced, samples, score, distanceM, turnCount } of routes) {
    const usedNames = candidates.map(({ mainStreet }) => mainStreet);
    const stretches = listStretches(samples, distanceM);
    candidates.push({
      ...createUnscoredCandidate(graph, traced, end, usedNames, turnCount),
      score,
      coverage: calculateCoverage(area, samples, stretches),
      stretches,
    });
  }
  return candidates;
}

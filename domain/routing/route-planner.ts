import type { Coordinates } from '../geometry/coordinates';
import { isInsidePolygon } from '../geometry/polygon';
import type { RoutePlan } from '../schemas/route';
import { getPathLine, type StreetPath } from '../streets/street-path';
import { calculateDistinctRatio, createRouteShape, hasBacktrack } from './route-shape';
import type { SafetyNetwork } from './safety-network';
import {
  calculateCoverage,
  calculateRouteScore,
  compareRoutes,
  MAX_LENGTH_RATIO,
  rankRoutes,
  sampleRoute,
} from './scoring';
import { createUnscoredCandidate, findShortestPath, snapEndpoint } from './shortest-route';
import { calculateMerit, isTurn, listViaPaths, T } from './via-paths';

export type PlannedRoutes = Pick<RoutePlan, 'candidates' | 'unscoredReason'>;

export function planRoutes(
  network: SafetyNetwork,
  origin: Coordinates,
  destination: Coordinates,
): PlannedRoutes {
  const { graph, area } = network;
  const start = snapEndpoint(graph, origin, 'origin');
  const end = snapEndpoint(graph, destination, 'destination');
  const shortestPath = findShortestPath(graph, start, end);
  if (!isInsidePolygon(destination, area.boundary)) {
    return { candidates: [createUnscoredCandidate(shortestPath)], unscoredReason: 'outside_area' };
  }
  const trace = (path: StreetPath) => {
    const line = getPathLine(path);
    return { path, line, shape: createRouteShape(line) };
  };
  const score = (r: ReturnType<typeof trace>) => {
    const samples = sampleRoute(area, r.line);
    const mean = samples.reduce((s, x) => s + x.points, 0) / samples.length;
    const turns = r.path.arcs.filter((a, i) => isTurn(r.path.arcs[i - 1] ?? null, a)).length;
    return {
      ...r,
      samples,
      score: calculateRouteScore(samples),
      distanceM: Math.round(r.path.lengthM),
      merit: calculateMerit(mean, r.path.lengthM, turns),
    };
  };
  const shortest = score(trace(shortestPath));
  const vias = T.k
    .flatMap((k) => listViaPaths(network, start, end, shortestPath.lengthM * MAX_LENGTH_RATIO, k))
    .sort((a, b) => b.merit - a.merit);
  const allowBack = hasBacktrack(shortest.shape);
  const pool = vias
    .slice(0, T.tries)
    .map((v) => v.build())
    .filter((p) => new Set(p.arcs.map((a) => a.from)).size === p.arcs.length)
    .map(trace)
    .filter((r) => allowBack || !hasBacktrack(r.shape));
  const best =
    [
      shortest,
      ...pool
        .filter((r) => calculateDistinctRatio(r.shape, shortest.shape) >= T.bestDistinct)
        .slice(0, T.exact)
        .map(score),
    ].sort((a, b) => b.merit - a.merit)[0] ?? shortest;
  const chosen = best === shortest ? [shortest] : [best, shortest];
  for (const r of pool) {
    if (chosen.length === 3) break;
    if (chosen.some((c) => calculateDistinctRatio(r.shape, c.shape) < T.distinct)) continue;
    const s = score(r);
    if (compareRoutes(best, s) <= 0 || s.merit > best.merit) chosen.push(s);
  }
  return {
    candidates: rankRoutes(chosen).map((r) => ({
      ...createUnscoredCandidate(r.path, r.line),
      score: r.score,
      coverage: calculateCoverage(area, r.samples, r.distanceM),
    })),
    unscoredReason: null,
  };
}

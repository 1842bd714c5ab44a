import type { RouteCandidate } from '../schemas/route';

/** A part of a route that the walker is warned of before they reach it. */
export interface Hazard {
  kind: 'gap' | 'park' | 'underpass';
  startM: number;
  endM: number;
}

/** About 45 s of walking. A warning for every shorter gap would be constant, and so ignored. */
const MIN_GAP_LENGTH_M = 60;
const WARNING_DISTANCE_M = 80;

/** The part of a gap that lies in a park or an underpass is left to the warning of that. */
function listHazards({ stretches, warnings }: RouteCandidate): Hazard[] {
  const isolatedWays = warnings.flatMap(({ kind, startM, endM }) =>
    kind === 'steps' ? [] : [{ kind, startM, endM }],
  );
  const gaps = stretches.flatMap(({ kind, startM, endM }) => {
    const overlapM = isolatedWays.reduce(
      (sumM, way) => sumM + Math.max(0, Math.min(endM, way.endM) - Math.max(startM, way.startM)),
      0,
    );
    const isLongGap = kind === 'gap' && endM - startM - overlapM >= MIN_GAP_LENGTH_M;
    return isLongGap ? [{ kind, startM, endM }] : [];
  });
  return [...isolatedWays, ...gaps].sort((first, second) => first.startM - second.startM);
}

/** Returns the hazards that `offsetM` lies in or shortly before, in route order. */
export function listNearHazards(route: RouteCandidate, offsetM: number): Hazard[] {
  return listHazards(route).filter(
    ({ startM, endM }) => offsetM >= startM - WARNING_DISTANCE_M && offsetM < endM,
  );
}

/** Returns the next hazard when it is near, or else the one that `offsetM` lies in. */
export function findCurrentHazard(route: RouteCandidate, offsetM: number): Hazard | null {
  const hazards = listNearHazards(route, offsetM);
  return hazards.find(({ startM }) => startM > offsetM) ?? hazards.at(-1) ?? null;
}

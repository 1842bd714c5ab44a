/** What a route offers and what it costs. */
interface RouteMeasures {
  lengthM: number;
  /** The sum of `points × metres`, over the features that can see the route. */
  pointMetres: number;
  isolatedM: number;
  turnCount: number;
}

/** Keeps the logarithm finite, so that two uncovered routes compare by their costs. */
const BASE_POINTS = 0.02;
const LENGTH_EXPONENT = 0.25;
const ISOLATED_METRE_COST = 0.6;
const TURN_COST = 9;

/**
 * Decides which routes are offered, never their order. The score is a mean, which rises with every
 * detour through covered streets, so a route must gain enough to pay for its length, turns and isolation.
 */
export function calculateUtility(measures: RouteMeasures, shortestM: number): number {
  const { lengthM, pointMetres, isolatedM, turnCount } = measures;
  return (
    Math.log(pointMetres / Math.max(1, lengthM) + BASE_POINTS) -
    LENGTH_EXPONENT * Math.log(Math.max(1, lengthM)) -
    (ISOLATED_METRE_COST * isolatedM + TURN_COST * turnCount) / Math.max(1, shortestM)
  );
}

/** The inputs of a route's quality and utility. */
interface RouteMeasures {
  lengthM: number;
  /** The sum of `points × metres`, over the features with a line of sight to the route. */
  pointMetres: number;
  isolatedM: number;
  turnCount: number;
}

/** Keeps the quality above 0, so that two uncovered routes compare by their costs. */
const BASE_POINTS = 0.02;
const LENGTH_EXPONENT = 0.1;
const ISOLATED_METRE_COST = 0.2;
const TURN_COST = 16;
const SATURATION_EXPONENT = 1.5;
const ISOLATED_METRES_PER_UTILITY = 750;

/**
 * Returns the mean points, discounted for length, turns and isolation. A mean rises with every
 * detour through covered streets, so the gain must exceed those penalties.
 */
function calculateQuality(measures: RouteMeasures, shortestM: number): number {
  const { lengthM, pointMetres, isolatedM, turnCount } = measures;
  const meanPoints = pointMetres / Math.max(1, lengthM) + BASE_POINTS;
  const lengthRatio = Math.max(1, lengthM / shortestM);
  const costRatio = (ISOLATED_METRE_COST * isolatedM + TURN_COST * turnCount) / shortestM;
  return meanPoints / (lengthRatio ** LENGTH_EXPONENT * Math.exp(costRatio));
}

/**
 * Decides which routes are offered, never their order. The benefit of quality saturates, while each
 * isolated metre costs the same on a walk of any length. A few cameras can therefore justify an isolated
 * way where nothing else is mapped, but a better score on a covered walk cannot.
 */
export function calculateUtility(measures: RouteMeasures, shortestM: number): number {
  const quality = calculateQuality(measures, Math.max(1, shortestM));
  return -(quality ** -SATURATION_EXPONENT) - measures.isolatedM / ISOLATED_METRES_PER_UTILITY;
}

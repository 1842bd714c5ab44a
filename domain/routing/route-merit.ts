import type { TracedPath } from '../streets/street-path';
import type { SafetyNetwork } from './safety-network';

const LENGTH_EXPONENT = 0.25;
/** Makes the shorter of two uncovered routes the better one. */
const BASE_POINTS = 0.01;

/**
 * Decides which routes are offered, never their order. The score is a mean, which rises when a route
 * is padded through covered streets, so a longer route must gain enough to pay for its length.
 */
export function calculateMerit(meanPoints: number, lengthM: number): number {
  return (meanPoints + BASE_POINTS) / Math.max(1, lengthM) ** LENGTH_EXPONENT;
}

/** Uses the edges' points, so that neither a tunnel nor leaving the boundary ever adds merit. */
export function calculatePathMerit(
  { getEdgePoints }: SafetyNetwork,
  { path, legs }: TracedPath,
): number {
  const totalPoints = legs.reduce(
    (sum, { edge, startM, endM }) => sum + getEdgePoints(edge.index) * (endM - startM),
    0,
  );
  return calculateMerit(totalPoints / Math.max(1, path.lengthM), path.lengthM);
}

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

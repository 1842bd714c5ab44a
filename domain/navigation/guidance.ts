import { calculateBearingDeg, type Coordinates } from '../geometry/coordinates';
import { getPointAtOffset } from '../geometry/polyline';
import type { RouteCandidate, RouteStep } from '../schemas/route';

/** What to tell a walker at one point of a route. */
export interface Guidance {
  /** The next maneuver. */
  step: RouteStep;
  distanceToStepM: number;
  /** True when the maneuver is close enough to make now. */
  isImminent: boolean;
  /** The maneuver after `step`. */
  laterStep: RouteStep | null;
  remainingDistanceM: number;
  remainingDurationS: number;
  /** From 0 to 1. */
  completedRatio: number;
}

/** A prompt stays until the walker is this far past its maneuver, to allow for GPS error. */
export const STEP_EXIT_DISTANCE_M = 5;
const IMMINENT_DISTANCE_M = 25;

// The heading spans a stretch of the line, so that a kerb or a crossing does not rotate the camera.
const HEADING_BEHIND_M = 10;
const HEADING_AHEAD_M = 25;

export function getGuidance(route: RouteCandidate, offsetM: number): Guidance {
  const arrivalStep: RouteStep = {
    maneuver: 'arrive',
    streetName: null,
    wayKind: 'street',
    offsetM: route.distanceM,
  };
  const [step = arrivalStep, laterStep = null] = route.steps.filter(
    (candidate) =>
      candidate.maneuver !== 'depart' && candidate.offsetM + STEP_EXIT_DISTANCE_M > offsetM,
  );
  const distanceToStepM = Math.max(0, step.offsetM - offsetM);
  const completedRatio = route.distanceM > 0 ? Math.min(1, offsetM / route.distanceM) : 1;
  return {
    step,
    distanceToStepM,
    isImminent: distanceToStepM <= IMMINENT_DISTANCE_M,
    laterStep,
    remainingDistanceM: route.distanceM * (1 - completedRatio),
    remainingDurationS: route.durationS * (1 - completedRatio),
    completedRatio,
  };
}

/** Returns the direction of travel at `offsetM` along `line`. */
export function calculateHeadingDeg(line: readonly Coordinates[], offsetM: number): number {
  return calculateBearingDeg(
    getPointAtOffset(line, offsetM - HEADING_BEHIND_M),
    getPointAtOffset(line, offsetM + HEADING_AHEAD_M),
  );
}

// What a follower is shown, in the app and on the page.
import { calculateDistanceM, type Coordinates } from '../geometry/coordinates';
import { calculateLineLengthM, decodePolyline, projectOntoLine } from '../geometry/polyline';
import { WALKING_SPEED_M_PER_S } from '../routing/route-candidate';
import type { ContactLink } from '../schemas/contact';
import type { WalkSummary } from '../schemas/followed-walk';
import type { LiveLocation } from '../schemas/location';
import { HOUR_MS, SECOND_MS } from '../time';

const WALK_END_DISPLAY_MS = 12 * HOUR_MS;

export interface ArrivalEstimate {
  remainingDistanceM: number;
  remainingMs: number;
  arrivalAt: number;
  completedRatio: number;
}

/** Returns null while the phone publishes no route. */
export function estimateArrival(
  location: LiveLocation,
  destination: Coordinates,
): ArrivalEstimate | null {
  if (!location.routePolyline) return null;
  const line = [...decodePolyline(location.routePolyline), destination];
  const { offsetM, position } = projectOntoLine(location, line);
  const remainingDistanceM =
    calculateDistanceM(location, position) + calculateLineLengthM(line) - offsetM;
  const remainingMs = (remainingDistanceM / WALKING_SPEED_M_PER_S) * SECOND_MS;
  return {
    remainingDistanceM,
    remainingMs,
    arrivalAt: location.recordedAt + remainingMs,
    completedRatio: offsetM / Math.max(1, offsetM + remainingDistanceM),
  };
}

/** Returns the followed walk while it is active, and until the morning after it ended. */
export function selectCurrentWalk({ walk }: ContactLink, now: number): WalkSummary | null {
  if (!walk) return null;
  return walk.endedAt === null || now - walk.endedAt < WALK_END_DISPLAY_MS ? walk : null;
}

/**
 * The e-mail, the page and the app share this wording. It never says that the walker is safe, which
 * no phone can know. `formatTime` gives the town's time.
 */
export function describeWalk(
  name: string,
  { state, destinationLabel, endedAt }: Omit<WalkSummary, 'emailState'>,
  formatTime: (time: number) => string,
): { title: string; detail: string } {
  const time = endedAt === null ? '' : formatTime(endedAt);
  const label = destinationLabel ?? '';
  switch (state) {
    case 'active':
      return {
        title: `${name} is walking to ${label}`,
        detail: `${name} chose you to follow this walk. This is not an SOS.`,
      };
    case 'arrived':
      return { title: `${name} arrived at ${time}`, detail: `The walk to ${label} is over.` };
    case 'ended':
      return {
        title: `${name} ended the walk`,
        detail: `${name} ended it at ${time}. We don’t know whether they arrived.`,
      };
    case 'stopped':
      return {
        title: `${name} stopped sharing this walk`,
        detail: `${name} stopped at ${time}. You won’t be told when they arrive.`,
      };
    case 'expired':
      return {
        title: `We haven’t heard that ${name} arrived`,
        detail: `Sharing timed out at ${time}. Their phone may be off or out of signal. Try calling ${name}.`,
      };
  }
}

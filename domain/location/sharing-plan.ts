import type { PingContext } from '../schemas/location';
import { SECOND_MS } from '../time';

export interface SharingInputs {
  isSosInProgress: boolean;
  isCheckInProgress: boolean;
  isFollowingRoute: boolean;
  /** The walk's end is unacknowledged, and on a locked phone only a fix triggers its retry. */
  isWalkEndUnsent: boolean;
  /** A contact may watch the walker. */
  hasWatchers: boolean;
  /** False when the server takes the account's position from another phone. */
  isPublishingDevice: boolean;
  canLocate: boolean;
  /** The "Always" permission. */
  canLocateInBackground: boolean;
}

export interface SharingPlan {
  /** Why the server needs the position. While it is null, none leaves the phone. */
  context: PingContext | null;
  /** How often the background task asks for a fix, or null when it must not run. */
  fixIntervalMs: number | null;
  /** What to do with the position that contacts read. */
  liveLocation: 'publish' | 'keep' | 'delete';
}

const FIX_INTERVALS_MS = {
  /** Each fix also retries the queued commands, because Android stops timers in the background. */
  sos: 2 * SECOND_MS,
  /** A turn must be announced before the walker reaches it. */
  walk: 2 * SECOND_MS,
  /** Enough for the pings of the SOS that may follow, as the interval cannot change in the background. */
  check: 5 * SECOND_MS,
  /** A walker covers the 25 m between two pings in about 18 s. */
  share: 10 * SECOND_MS,
};

function selectContext(inputs: SharingInputs): PingContext | null {
  // An SOS or a check counts on every phone. The server names the one that starts it a moment later,
  // and by then it may be in the background, where Android cannot start the task.
  if (inputs.isSosInProgress) return 'sos';
  if (inputs.isCheckInProgress) return 'check';
  if (!inputs.hasWatchers || !inputs.isPublishingDevice) return null;
  return inputs.isFollowingRoute ? 'route' : 'share';
}

/** A task that starts in the foreground keeps running with the "While using" permission. */
function selectFixIntervalMs(inputs: SharingInputs, context: PingContext | null): number | null {
  if (!inputs.canLocate) return null;
  if (context === 'sos') return FIX_INTERVALS_MS.sos;
  if (inputs.isFollowingRoute || inputs.isWalkEndUnsent) return FIX_INTERVALS_MS.walk;
  if (context === 'check') return FIX_INTERVALS_MS.check;
  return context === 'share' && inputs.canLocateInBackground ? FIX_INTERVALS_MS.share : null;
}

function selectLiveLocation(
  { canLocate, isPublishingDevice }: SharingInputs,
  context: PingContext | null,
): SharingPlan['liveLocation'] {
  if (!isPublishingDevice) return 'keep';
  if (context && canLocate) return 'publish';
  // In an emergency, the last known position is the best that contacts can get.
  return context === 'sos' || context === 'check' ? 'keep' : 'delete';
}

export function calculateSharingPlan(inputs: SharingInputs): SharingPlan {
  const context = selectContext(inputs);
  return {
    context,
    fixIntervalMs: selectFixIntervalMs(inputs, context),
    liveLocation: selectLiveLocation(inputs, context),
  };
}

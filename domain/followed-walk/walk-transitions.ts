// The server's rules for a walk that contacts follow.
import type { ContactLink } from '../schemas/contact';
import type { FollowedWalk, WalkCommand, WalkSummary } from '../schemas/followed-walk';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time';

/** Access lasts this long past the expected arrival, which a working phone keeps updating. */
export const WALK_GRACE_MS = 30 * MINUTE_MS;
const MAX_WALK_DURATION_MS = 4 * HOUR_MS;

export function isFollowingWalk({ walk }: Pick<ContactLink, 'walk'>): boolean {
  return walk?.state === 'active';
}

export function endFollowedWalk(
  walk: FollowedWalk,
  state: Exclude<FollowedWalk['state'], 'active'>,
  endedAt: number,
): FollowedWalk {
  return { ...walk, state, endedAt, dueAt: null };
}

/**
 * Returns `previous` for a repeated or superseded command, and once the walker has ended the walk.
 * An expired walk still takes commands, because its phone may only have been offline.
 */
export function applyWalkCommand(
  previous: FollowedWalk | null,
  { id, revision, destination, expectedArrivalAt, end }: WalkCommand,
  userId: string,
  now: number,
): FollowedWalk {
  if (previous?.state === 'arrived' || previous?.state === 'ended') return previous;
  if (previous && previous.revision >= revision) return previous;

  const startedAt = previous?.startedAt ?? now;
  const dueAt = Math.min(expectedArrivalAt + WALK_GRACE_MS, startedAt + MAX_WALK_DURATION_MS);
  const walk: FollowedWalk = {
    id,
    userId,
    state: 'active',
    revision,
    destination,
    startedAt,
    endedAt: null,
    dueAt,
    expiresAt: now + DAY_MS,
  };
  if (end) return endFollowedWalk(walk, end.state, Math.min(end.endedAt, now));
  return dueAt > now ? walk : endFollowedWalk(walk, 'expired', previous?.endedAt ?? now);
}

/** Returns the state in which `link` sees `walk`, or null when its summary must not change. */
function selectFollowerState(
  link: ContactLink,
  walk: FollowedWalk,
  isChosen: boolean,
): WalkSummary['state'] | null {
  const currentState = link.walk?.walkId === walk.id ? link.walk.state : null;
  if (currentState === 'active') return isChosen ? walk.state : 'stopped';
  if (!isChosen || link.status !== 'accepted') return null;
  if (walk.state === 'active') return 'active';
  if (currentState === 'expired') return walk.state === 'expired' ? null : walk.state;
  // The walk was offline from start to end. Its arrival must not replace another phone's walk.
  return walk.state === 'arrived' && !isFollowingWalk(link) ? 'arrived' : null;
}

export interface FollowerChange {
  summary: Omit<WalkSummary, 'emailState'>;
  /**
   * `first`: an e-mail that counts towards the daily limit. `follow_up`: one of the two that may
   * follow it, about the expiry and the end.
   */
  email: 'first' | 'follow_up' | null;
}

/**
 * `isChosen` is whether the walker has selected `link`. Returns null when nothing changes for it.
 */
export function calculateFollowerChange(
  link: ContactLink,
  walk: FollowedWalk,
  isChosen: boolean,
  now: number,
): FollowerChange | null {
  const state = selectFollowerState(link, walk, isChosen);
  if (!state) return null;
  const { label, ...destination } = walk.destination;
  const summary = {
    walkId: walk.id,
    state,
    destinationLabel: state === 'active' || state === 'arrived' ? label : null,
    destination: state === 'active' ? destination : null,
    endedAt: state === 'stopped' ? now : walk.endedAt,
  };
  const previousState = link.walk?.walkId === walk.id ? link.walk.state : null;
  if (state === previousState) return { summary, email: null };
  const isFirst = state === 'active' || previousState === null || previousState === 'stopped';
  return { summary, email: isFirst ? 'first' : 'follow_up' };
}

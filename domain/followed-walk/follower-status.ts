// What the walker is shown about each follower. Only the contact's link says who has access.
import type { ContactLink } from '../schemas/contact';
import type { WalkCommand } from '../schemas/followed-walk';
import { isFollowingWalk } from './walk-transitions';

export interface FollowerSelection {
  /** The newest command of the current walk, or of the one that has just ended. */
  command: WalkCommand | null;
  /** The contacts whom the walker has selected for the current walk. */
  followerLinkIds: readonly string[];
  /** The followers in the server's latest response. */
  confirmedLinkIds: readonly string[];
  /** The server has not acknowledged the latest command. */
  isCommandPending: boolean;
}

/** `failed`: the server responded, and gave this contact no access, or its deadline has passed. */
export type FollowerStatus = 'off' | 'starting' | 'following' | 'stopping' | 'failed';

export function canFollowWalk({ status }: ContactLink): boolean {
  return status === 'accepted';
}

export function getFollowerStatus(
  link: ContactLink,
  { command, followerLinkIds, confirmedLinkIds, isCommandPending }: FollowerSelection,
): FollowerStatus {
  const isChosen = followerLinkIds.includes(link.id) && canFollowWalk(link);
  if (isFollowingWalk(link)) return !isChosen && isCommandPending ? 'stopping' : 'following';
  if (!isChosen) return 'off';
  if (isCommandPending) return 'starting';
  const hasEnded = link.walk?.walkId === command?.id && link.walk?.state !== 'stopped';
  // The response can arrive before the link's listener reports the change.
  return confirmedLinkIds.includes(link.id) && !hasEnded ? 'starting' : 'failed';
}

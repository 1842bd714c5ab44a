// What the walker is shown about each follower. Only the contact's link says who has access.
import type { ContactLink } from '../schemas/contact';
import { isFollowingWalk } from './walk-transitions';

export interface FollowerSelection {
  /** The contacts whom the walker has picked for the current walk. */
  followerLinkIds: readonly string[];
  /** The followers in the server's latest response. */
  confirmedLinkIds: readonly string[];
  /** The server has not acknowledged the latest command. */
  isCommandPending: boolean;
}

/** `failed`: the server responded, and gave this contact no access. */
export type FollowerStatus = 'off' | 'starting' | 'following' | 'stopping' | 'failed';

export function canFollowWalk({ status }: ContactLink): boolean {
  return status === 'accepted';
}

export function getFollowerStatus(
  link: ContactLink,
  { followerLinkIds, confirmedLinkIds, isCommandPending }: FollowerSelection,
): FollowerStatus {
  const isChosen = followerLinkIds.includes(link.id) && canFollowWalk(link);
  if (isFollowingWalk(link)) return !isChosen && isCommandPending ? 'stopping' : 'following';
  if (!isChosen) return 'off';
  return isCommandPending || confirmedLinkIds.includes(link.id) ? 'starting' : 'failed';
}

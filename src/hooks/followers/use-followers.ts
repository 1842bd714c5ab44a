import {
  canFollowWalk,
  type FollowerStatus,
  getFollowerStatus,
} from '@domain/followed-walk/follower-status';

import { useAppStore } from '@/hooks/use-app-context';

/** The contacts who can follow a walk, with the status of each for the current one. */
export function useFollowers() {
  const contacts = useAppStore('contacts', (state) => state.contacts);
  const followedWalk = useAppStore('followedWalk', (state) => state);
  const isOnline = useAppStore('deviceStatus', (state) => state.isOnline);
  const authorize = useAppStore('pin', (state) => state.authorize);
  const candidates = contacts?.filter(canFollowWalk) ?? [];
  const chosenLinks = candidates.filter(({ id }) => followedWalk.followerLinkIds.includes(id));
  return {
    candidates,
    chosenLinks,
    /** Resolves to whether the followers may become `linkIds`. Stopping one can need the PIN. */
    authorizeFollowers: async (linkIds: readonly string[]) =>
      chosenLinks.every(({ id }) => linkIds.includes(id)) || authorize('sharing'),
    isDelayed: followedWalk.isCommandDelayed || !isOnline,
    followedWalk,
    selectLinks: (status: FollowerStatus) =>
      candidates.filter((link) => getFollowerStatus(link, followedWalk) === status),
  };
}

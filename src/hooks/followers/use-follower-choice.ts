import { useState } from 'react';

import { toggleLinkId, useFollowers } from './use-followers';

/**
 * The Route screen's choice of followers. A walk in progress keeps its own when the destination
 * changes, so they are chosen as well as `initialLinkIds`.
 */
export function useFollowerChoice(initialLinkIds: readonly string[] = []) {
  const { candidates, followedWalk } = useFollowers();
  const [linkIds, setLinkIds] = useState([...initialLinkIds, ...followedWalk.followerLinkIds]);
  return {
    candidates,
    /** Without any contact who has since been removed or has declined. */
    followerLinkIds: candidates.map(({ id }) => id).filter((id) => linkIds.includes(id)),
    toggleFollower: (linkId: string) => setLinkIds(toggleLinkId(linkIds, linkId)),
  };
}

export type FollowerChoice = ReturnType<typeof useFollowerChoice>;

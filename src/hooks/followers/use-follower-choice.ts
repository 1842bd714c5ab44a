import { useState } from 'react';

import type { ContactLink } from '@domain/schemas/contact';

import { toggleItem } from '@/utils/toggle-item';
import { useFollowers } from './use-followers';

/**
 * The Route screen's choice of followers. A walk in progress keeps its own when the destination
 * changes, so they are chosen as well as `initialLinkIds`.
 */
export function useFollowerChoice(initialLinkIds: readonly string[] = []) {
  const { candidates, followedWalk } = useFollowers();
  const [preselectedIds] = useState([...initialLinkIds, ...followedWalk.followerLinkIds]);
  const [linkIds, setLinkIds] = useState(preselectedIds);
  const isPreselected = ({ id }: ContactLink) => Number(preselectedIds.includes(id));
  return {
    /** The preselected come first, so that none is out of view when the walk starts. */
    candidates: [...candidates].sort(
      (first, second) => isPreselected(second) - isPreselected(first),
    ),
    /** Without any contact who has since been removed or has declined. */
    followerLinkIds: candidates.map(({ id }) => id).filter((id) => linkIds.includes(id)),
    toggleFollower: (linkId: string) => setLinkIds(toggleItem(linkIds, linkId)),
  };
}

export type FollowerChoice = ReturnType<typeof useFollowerChoice>;

import { describeWalk, selectCurrentWalk } from '@domain/followed-walk/follower-view';
import type { ContactLink } from '@domain/schemas/contact';
import { MINUTE_MS } from '@domain/time';

import { useClockTime } from '@/hooks/ui/use-clock-time';
import { useNow } from '@/hooks/ui/use-now';

/** Returns the walk that the user follows or has just followed, with its wording. */
export function useWatchedWalk(link: ContactLink) {
  const formatTime = useClockTime();
  const walk = selectCurrentWalk(link, useNow(MINUTE_MS));
  return walk && { ...walk, ...describeWalk(link.ownerName, walk, formatTime) };
}

export type WatchedWalk = NonNullable<ReturnType<typeof useWatchedWalk>>;

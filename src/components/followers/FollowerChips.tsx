import { useState } from 'react';

import { WatcherChip } from '@/components/contacts/SharingIndicator';
import { useFollowers } from '@/hooks/followers/use-followers';

import { FollowerChangeChip } from './FollowerChangeChip';
import { FollowersDialog } from './FollowersDialog';

/** Following's chips: who can see the walker. A tap changes the followers. */
export function FollowerChips() {
  const { candidates } = useFollowers();
  const [isOpen, setIsOpen] = useState(false);
  if (candidates.length === 0) return null;
  return (
    <>
      <FollowerChangeChip onPress={() => setIsOpen(true)} />
      <WatcherChip contacts={candidates} onPress={() => setIsOpen(true)} />
      <FollowersDialog isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';

import { useAction } from '@/hooks/ui/use-action';
import { useServices } from '@/hooks/use-app-context';
import {
  createRecentDestinations,
  type RecentDestination,
} from '@/storage/search/recent-destinations';

/** `recents` is null until it has been read, and is read again each time the screen is focused. */
export function useRecentDestinations() {
  const { storage } = useServices().device;
  const stored = useMemo(() => createRecentDestinations(storage), [storage]);
  const [recents, setRecents] = useState<RecentDestination[] | null>(null);
  useFocusEffect(useCallback(() => void stored.load().then(setRecents), [stored]));

  const clearing = useAction(async () => {
    await stored.clear();
    setRecents([]);
  });
  return { recents, clearRecents: clearing.run };
}

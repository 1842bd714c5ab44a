import { useState } from 'react';

import { useAppContext } from '@/hooks/use-app-context';
import type { WalkChoices } from '@/storage/search/saved-places';
import type { SavedPlaceKind } from '@/types/saved-place';
import { logFailure } from '@/utils/log-failure';

/** The choices of the last walk to a saved place. Any other destination has none, and keeps none. */
export function useSavedChoices(kind: SavedPlaceKind | undefined) {
  const { savedPlaces } = useAppContext().stores;
  const [lastChoices] = useState(() => kind && savedPlaces.getState().places[kind]?.choices);

  function saveChoices(choices: WalkChoices) {
    if (!kind) return;
    savedPlaces.getState().saveChoices(kind, choices).catch(logFailure('storeWalkChoices'));
  }

  return { lastChoices, saveChoices };
}

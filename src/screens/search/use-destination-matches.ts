import { useEffect, useMemo, useState } from 'react';

import {
  convertSafeSpaceToPlace,
  type DestinationMatch,
  mergeMatches,
} from '@domain/navigation/destination-matches';
import { createPlaceIndex } from '@domain/places/place-index';

import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';

/** Long enough for the screen's opening transition, which indexing would otherwise interrupt. */
const PREPARE_DELAY_MS = 400;

/** Searches the town's places and the safe spaces for `text`. */
export function useDestinationMatches(text: string): DestinationMatch[] {
  const { services, stores } = useAppContext();
  const { placeSearch, town } = services;
  const safeSpaces = useAppStore('features', (state) => state.safeSpaces);
  const safeSpaceIndex = useMemo(
    () => createPlaceIndex(safeSpaces.map(convertSafeSpaceToPlace)),
    [safeSpaces],
  );
  // The position is read once, so that rows do not change order under the user's finger.
  const [near] = useState(() => selectFixNearTown(stores.position.getState(), town.config));

  useEffect(() => {
    const timer = setTimeout(() => placeSearch.prepare(), PREPARE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [placeSearch]);

  return useMemo(() => {
    if (text === '') return [];
    const safeSpaceMatches = safeSpaceIndex.search(text, near).map((match) => ({
      ...match,
      safeSpace: safeSpaces.find(({ id }) => id === match.place.id),
    }));
    return mergeMatches(placeSearch.search(text, near), safeSpaceMatches);
  }, [text, near, placeSearch, safeSpaceIndex, safeSpaces]);
}

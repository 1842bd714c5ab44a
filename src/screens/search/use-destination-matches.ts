import { useEffect, useMemo, useState } from 'react';

import {
  convertSafeSpaceToPlace,
  type DestinationMatch,
  mergeMatches,
} from '@domain/navigation/destination-matches';
import { createPlaceIndex } from '@domain/places/place-index';

import { useAppContext, useAppStore } from '@/hooks/use-app-context';
import { selectFixNearTown } from '@/stores/location/position-store';
import { logFailure } from '@/utils/log-failure';

/** Searches the town's places and the safe spaces for `text`. Returns null until it can. */
export function useDestinationMatches(text: string): DestinationMatch[] | null {
  const { services, stores } = useAppContext();
  const { placeSearch, town } = services;
  const safeSpaces = useAppStore('features', (state) => state.safeSpaces);
  const safeSpaceIndex = useMemo(
    () => createPlaceIndex(safeSpaces.map(convertSafeSpaceToPlace), town.config.name),
    [safeSpaces, town],
  );
  // The position is read once, so that rows do not change order under the user's finger.
  const [near] = useState(() => selectFixNearTown(stores.position.getState(), town.config));

  const [isReady, setIsReady] = useState(placeSearch.isReady);
  useEffect(() => {
    placeSearch.prepare().then(() => setIsReady(true), logFailure('indexPlaces'));
  }, [placeSearch]);

  return useMemo(() => {
    if (text === '') return [];
    if (!isReady) return null;
    const safeSpaceMatches = safeSpaceIndex.search(text, near).map((match) => ({
      ...match,
      safeSpace: safeSpaces.find(({ id }) => id === match.place.id),
    }));
    return mergeMatches(placeSearch.search(text, near), safeSpaceMatches);
  }, [text, isReady, near, placeSearch, safeSpaceIndex, safeSpaces]);
}

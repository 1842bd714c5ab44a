import { createStore } from 'zustand/vanilla';

import type { Destination } from '@domain/schemas/route';

import type { Services } from '@/services/create-services';
import {
  createStoredSavedPlaces,
  type SavedPlaces,
  type WalkChoices,
} from '@/storage/search/saved-places';
import { runWhileSignedIn } from '@/stores/account/session-scope';
import type { CoreStores } from '@/stores/core-stores';
import type { SavedPlaceKind } from '@/types/saved-place';

/** Each action rejects, and changes nothing, when the phone cannot store the change. */
export interface SavedPlacesState {
  places: SavedPlaces;
  savePlace(kind: SavedPlaceKind, destination: Destination): Promise<void>;
  removePlace(kind: SavedPlaceKind): Promise<void>;
  saveChoices(kind: SavedPlaceKind, choices: WalkChoices): Promise<void>;
}

export function createSavedPlacesStore({ device }: Services, { session }: CoreStores) {
  const stored = createStoredSavedPlaces(device.storage);

  const store = createStore<SavedPlacesState>((set, get) => {
    async function storePlaces(places: SavedPlaces) {
      await stored.save(places);
      set({ places });
    }
    return {
      places: {},
      savePlace: (kind, destination) => storePlaces({ ...get().places, [kind]: { destination } }),
      removePlace(kind) {
        const places = { ...get().places };
        delete places[kind];
        return storePlaces(places);
      },
      async saveChoices(kind, choices) {
        const { places } = get();
        if (places[kind]) await storePlaces({ ...places, [kind]: { ...places[kind], choices } });
      },
    };
  });

  runWhileSignedIn(session, () => {
    void stored.load().then((places) => places && store.setState({ places }));
    return () => store.setState({ places: {} });
  });
  return store;
}

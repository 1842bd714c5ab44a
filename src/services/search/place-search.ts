import type { Coordinates } from '@domain/geometry/coordinates';
import { createPlaceIndex, type PlaceIndex, type PlaceMatch } from '@domain/places/place-index';
import type { Town } from '@domain/town/town';

export interface PlaceSearch {
  /** Builds the index, so that the first keystroke does not have to. */
  prepare(): void;
  /** Returns the best matches first, and the nearest first among equal matches. */
  search(text: string, near: Coordinates | null): PlaceMatch[];
}

export function createPlaceSearch(town: Town): PlaceSearch {
  let index: PlaceIndex | undefined;
  const getIndex = () => (index ??= createPlaceIndex(town.getPlaces()));
  return {
    prepare: () => void getIndex(),
    search: (text, near) => getIndex().search(text, near),
  };
}

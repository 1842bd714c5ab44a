import { calculateDistanceM, type Coordinates } from '@domain/geometry/coordinates';
import type { Place } from '@domain/places/place';

import type { PlaceSearch } from '@/services/search/place-search';

/** Matches `places` by substring, in the order given. */
export class FakePlaceSearch implements PlaceSearch {
  places: Place[] = [];

  isReady = () => true;

  async prepare() {}

  search(text: string, near: Coordinates | null) {
    return this.places
      .filter(({ name }) => name.toLowerCase().includes(text.toLowerCase()))
      .map((place) => ({ place, distanceM: near && calculateDistanceM(near, place) }));
  }
}

import type { Coordinates } from '@domain/geometry/coordinates';
import { createIncrementalTask } from '@domain/incremental-task';
import type { PlaceMatch } from '@domain/places/match-list';
import { createPlaceIndexInSteps } from '@domain/places/place-index';
import type { Town } from '@domain/town/town';

export interface PlaceSearch {
  /** Builds the index in steps, so that the screen responds meanwhile. */
  prepare(): Promise<void>;
  isReady(): boolean;
  /** Returns the best matches first. Before `prepare` has finished, it blocks for the rest. */
  search(text: string, near: Coordinates | null): PlaceMatch[];
}

export function createPlaceSearch(town: Town): PlaceSearch {
  const indexTask = createIncrementalTask(() =>
    createPlaceIndexInSteps(town.iteratePlaces(), town.config.name),
  );
  let isReady = false;
  return {
    async prepare() {
      await indexTask.waitForResult();
      isReady = true;
    },
    isReady: () => isReady,
    search: (text, near) => indexTask.getResult().search(text, near),
  };
}

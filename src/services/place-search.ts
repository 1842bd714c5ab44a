import type { Town } from '@domain/town/town';

export type PlaceSearch = object;

export function createPlaceSearch(_town: Town): PlaceSearch {
  return {};
}

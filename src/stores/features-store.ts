import { createStore, type StoreApi } from 'zustand/vanilla';

import type { MapFeature, Polygon } from '@domain/schemas/feature';

import type { Services } from '@/services/create-services';

import type { CoreStores } from './core-stores';

export interface FeaturesState {
  /** Every feature that is not deleted, inactive ones included. */
  features: readonly MapFeature[];
  /** The active safe spaces. They load before `features`. */
  safeSpaces: readonly MapFeature[];
  boundary: Polygon | null;
  /** False until the cache or the server has answered. */
  isLoaded: boolean;
  /** When the server last confirmed the data. */
  syncedAt: number | null;
  /** Fetches what has changed since the last call. */
  synchronize(): Promise<void>;
}

export type FeaturesStore = StoreApi<FeaturesState>;

export function createFeaturesStore(_services: Services, _stores: CoreStores): FeaturesStore {
  return createStore<FeaturesState>(() => ({
    features: [],
    safeSpaces: [],
    boundary: null,
    isLoaded: false,
    syncedAt: null,
    synchronize: async () => undefined,
  }));
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/create-services';

import type { CoreStores } from './core-stores';

export interface WalkState {
  /** The line of the route being followed, or null. */
  routePolyline: string | null;
}

export type WalkStore = StoreApi<WalkState>;

export function createWalkStore(_services: Services, _stores: CoreStores): WalkStore {
  return createStore<WalkState>(() => ({ routePolyline: null }));
}

import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Services } from '@/services/create-services';

import type { CoreStores } from './core-stores';

export interface SosStoreState {
  /** True from the press until a real SOS has ended. A practice leaves it false. */
  isInProgress: boolean;
  press(trigger: 'button' | 'voice'): void;
  /** Attempts what is queued. The background task calls it, because timers stop there. */
  flush(): Promise<void>;
}

export type SosStore = StoreApi<SosStoreState>;

export function createSosStore(_services: Services, _stores: CoreStores): SosStore {
  return createStore<SosStoreState>(() => ({
    isInProgress: false,
    press: () => undefined,
    flush: async () => undefined,
  }));
}

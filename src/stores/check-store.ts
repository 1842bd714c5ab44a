import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SecurityCheck } from '@domain/schemas/check';

import type { Services } from '@/services/create-services';

import type { CoreStores } from './core-stores';

export interface CheckState {
  /** The check that the server holds as running. */
  runningCheck: SecurityCheck | null;
  /** Attempts what is queued. The background task calls it, because timers stop there. */
  flush(): Promise<void>;
}

export type CheckStore = StoreApi<CheckState>;

export function createCheckStore(_services: Services, _stores: CoreStores): CheckStore {
  return createStore<CheckState>(() => ({ runningCheck: null, flush: async () => undefined }));
}

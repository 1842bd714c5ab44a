import { getReactNativePersistence, type Persistence } from 'firebase/auth';

import type { KeyValueStorage } from '@/storage/stored-value';
import { reportFailure } from '@/utils/log-failure';

/** Auth writes at each launch and drops its user if that fails, as it does when the storage is full. */
export function createAuthPersistence(storage: KeyValueStorage): Persistence {
  return getReactNativePersistence({
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value).catch(reportFailure('storeSignIn')),
    removeItem: (key) => storage.removeItem(key),
  });
}

import { z } from 'zod';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createExplainedPermissionsCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.explainedPermissions', z.array(z.string()));
}

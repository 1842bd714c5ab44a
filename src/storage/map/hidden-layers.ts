import { z } from 'zod';

import { FEATURE_TYPES } from '@domain/schemas/feature';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createHiddenLayersStorage(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.hiddenLayers', z.array(z.enum(FEATURE_TYPES)));
}

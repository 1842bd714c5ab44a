import { z } from 'zod';

import { checkCommandSchema } from '@domain/check/reduce-check';
import { securityCheckSchema } from '@domain/schemas/check';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createStoredCheckCommands(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.checkCommands', z.array(checkCommandSchema));
}

export function createCheckCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.check', securityCheckSchema);
}

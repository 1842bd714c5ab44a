import { z } from 'zod';

import { sosCommandSchema } from '@domain/sos/sos-commands';
import { trackedSosSchema } from '@domain/sos/tracked-sos';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createStoredSos(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.sos', trackedSosSchema);
}

export function createStoredSosCommands(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.sosCommands', z.array(sosCommandSchema));
}

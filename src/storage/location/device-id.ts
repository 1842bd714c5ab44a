import { idSchema } from '@domain/schemas/fields';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';
import { logFailure } from '@/utils/log-failure';

/** A random id that distinguishes this installation from the account's other phones. */
export function createStoredDeviceId(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.id', idSchema);
}

export async function loadOrCreateDeviceId(
  storage: KeyValueStorage,
  createId: () => string,
): Promise<string> {
  const storedId = createStoredDeviceId(storage);
  const existingId = await storedId.load();
  if (existingId) return existingId;
  const deviceId = createId();
  storedId.save(deviceId).catch(logFailure('storeDeviceId'));
  return deviceId;
}

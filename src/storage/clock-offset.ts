import { z } from 'zod';

import { createStoredValue, type KeyValueStorage } from './stored-value';

/** Server time minus phone time, in milliseconds. */
export function createStoredClockOffset(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.clockOffsetMs', z.number());
}

/** The phone time at which the offset was last measured. */
export function createStoredClockSyncTime(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.clockSyncedAt', z.number());
}

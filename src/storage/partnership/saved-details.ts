import { publicPartnershipSchema } from '@domain/schemas/partnership';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export function createSavedDetails(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.partnership', publicPartnershipSchema);
}

import { z } from 'zod';

import { publicSafeSpacesSchema } from '@domain/schemas/public-safe-spaces';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

const savedSafeSpacesSchema = publicSafeSpacesSchema.extend({ savedAt: z.number() });
export type SavedSafeSpaces = z.infer<typeof savedSafeSpacesSchema>;

export function createSavedSafeSpaces(storage: KeyValueStorage) {
  return createStoredValue(storage, 'device.publicSafeSpaces', savedSafeSpacesSchema);
}

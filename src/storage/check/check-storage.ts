import { z } from 'zod';

import { securityCheckSchema } from '@domain/schemas/check';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

/** `id` is the check's id, so a later answer replaces an earlier one. */
const checkCommandSchema = z.discriminatedUnion('action', [
  z.object({ id: z.string(), action: z.enum(['confirm', 'cancel']) }),
  z.object({ id: z.string(), action: z.literal('extend'), extensionId: z.string() }),
]);
export type CheckCommand = z.infer<typeof checkCommandSchema>;

export function createStoredCheckCommands(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.checkCommands', z.array(checkCommandSchema));
}

export function createCheckCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.check', securityCheckSchema);
}

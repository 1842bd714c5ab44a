import { z } from 'zod';

import { userSchema } from '@domain/schemas/user';

import { createStoredValue, type KeyValueStorage } from './stored-value';

const sessionSchema = z.object({
  user: userSchema,
  isEmailVerified: z.boolean(),
  hasEditorClaim: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export function createSessionCache(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.session', sessionSchema);
}

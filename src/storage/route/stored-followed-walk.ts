import { z } from 'zod';

import { walkCommandSchema } from '@domain/schemas/followed-walk';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

const followedWalkRecordSchema = z.object({
  /** The newest command, acknowledged or not. */
  command: walkCommandSchema,
  /** The `startedAt` of the walk that it shares. */
  walkStartedAt: z.number(),
  confirmedLinkIds: z.array(z.string()),
});
export type FollowedWalkRecord = z.infer<typeof followedWalkRecordSchema>;

export function createStoredFollowedWalk(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.followedWalk', followedWalkRecordSchema);
}

export function createStoredWalkCommands(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.walkCommands', z.array(walkCommandSchema));
}

import { z } from 'zod';

import { routeProgressSchema } from '@domain/navigation/route-progress';
import { destinationSchema, routeCandidateSchema } from '@domain/schemas/route';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

const walkSchema = z.object({
  destination: destinationSchema,
  isSafeSpace: z.boolean(),
  /** Null when the phone planned the route itself. */
  planId: z.string().nullable(),
  route: routeCandidateSchema,
  startedAt: z.number(),
});
export type Walk = z.infer<typeof walkSchema>;

export function createStoredWalk(storage: KeyValueStorage) {
  const schema = z.object({ walk: walkSchema, progress: routeProgressSchema });
  return createStoredValue(storage, 'personal.walk', schema);
}

export function createStoredSpeechSetting(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.speaksTurns', z.boolean());
}

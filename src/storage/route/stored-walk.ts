import { z } from 'zod';

import { routeProgressSchema } from '@domain/navigation/route-progress';
import { walkSchema } from '@domain/navigation/walk';
import { routePlanSchema } from '@domain/schemas/route';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';

export const storedWalkSchema = z.object({ walk: walkSchema, progress: routeProgressSchema });

export function createStoredWalk(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.walk', storedWalkSchema);
}

/** The changes to each route plan, by id, that the server has yet to acknowledge. */
export function createStoredPlanUpdates(storage: KeyValueStorage) {
  const updateSchema = routePlanSchema
    .pick({ state: true, chosenIndex: true })
    .extend({ startedAt: z.number() })
    .partial();
  return createStoredValue(storage, 'personal.planUpdates', z.record(z.string(), updateSchema));
}

export function createStoredSpeechSetting(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.speaksTurns', z.boolean());
}

export function createStoredStepFreeSetting(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.isStepFree', z.boolean());
}

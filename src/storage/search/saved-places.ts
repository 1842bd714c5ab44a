import { z } from 'zod';

import { idSchema } from '@domain/schemas/fields';
import { destinationSchema } from '@domain/schemas/route';

import { createStoredValue, type KeyValueStorage } from '@/storage/stored-value';
import { SAVED_PLACE_KINDS } from '@/types/saved-place';

const walkChoicesSchema = z.object({
  followerLinkIds: z.array(idSchema),
  hasArrivalCheck: z.boolean(),
  priority: z.enum(['safest', 'fastest']),
  isThroughCentre: z.boolean(),
});
export type WalkChoices = z.infer<typeof walkChoicesSchema>;

const savedPlacesSchema = z.partialRecord(
  z.enum(SAVED_PLACE_KINDS),
  z.object({
    /** Its label is the address, which followers and the police card need in place of "Home". */
    destination: destinationSchema,
    /** Those of the last walk there. */
    choices: walkChoicesSchema.optional(),
  }),
);
export type SavedPlaces = z.infer<typeof savedPlacesSchema>;

/** They never leave the phone. */
export function createStoredSavedPlaces(storage: KeyValueStorage) {
  return createStoredValue(storage, 'personal.savedPlaces', savedPlacesSchema);
}

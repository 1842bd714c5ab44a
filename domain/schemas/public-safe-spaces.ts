import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { hoursExceptionsSchema, openingHoursSchema } from './feature';
import { idSchema } from './fields';
import { streetClosureSchema } from './street-closure';

/** Anyone can read this, so it leaves out the phone number and the editors' note. */
export const publicSafeSpaceSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  openingHours: openingHoursSchema.nullable(),
  hoursExceptions: hoursExceptionsSchema.nullish(),
});
export type PublicSafeSpace = z.infer<typeof publicSafeSpaceSchema>;

/** Leaves out the reason, which can describe an incident. */
export const publicClosureSchema = streetClosureSchema.omit({ reason: true });

/** The response of `GET listSafeSpaces`. */
export const publicSafeSpacesSchema = z.object({
  safeSpaces: z.array(publicSafeSpaceSchema),
  closures: z.array(publicClosureSchema),
});
export type PublicSafeSpaceList = z.infer<typeof publicSafeSpacesSchema>;

/** How long the server, and then any HTTP cache, may reuse the list. */
export const PUBLIC_SAFE_SPACES_MAX_AGE_S = 60;

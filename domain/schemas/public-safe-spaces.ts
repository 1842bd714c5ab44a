import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { hoursExceptionsSchema, openingHoursSchema } from './feature';
import { idSchema } from './fields';

/** Anyone can read this, so it leaves out the phone number and the editors' note. */
export const publicSafeSpaceSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string(),
  openingHours: openingHoursSchema.nullable(),
  hoursExceptions: hoursExceptionsSchema.nullish(),
});
export type PublicSafeSpace = z.infer<typeof publicSafeSpaceSchema>;

/** The response of `GET listSafeSpaces`. */
export const publicSafeSpacesSchema = z.object({ safeSpaces: z.array(publicSafeSpaceSchema) });

/** How long the server, and then any HTTP cache, may reuse the list. */
export const PUBLIC_SAFE_SPACES_MAX_AGE_S = 60;

import { z } from 'zod';

import { boundsSchema, coordinatesSchema } from '../geometry/coordinates';

/** `town/town.json`. */
export const townConfigSchema = z.object({
  /** The streets of version 1 have no hours, isolation or barriers. */
  formatVersion: z.literal([1, 2]),
  name: z.string(),
  timeZone: z.string(),
  emergencyNumber: z.string(),
  emergencyAdvice: z.string().nullable(),
  credit: z.string(),
  /** The extent of the street graph. */
  bounds: boundsSchema,
  /** A point on a street near the densest cluster of places. */
  centre: coordinatesSchema,
});
export type TownConfig = z.infer<typeof townConfigSchema>;

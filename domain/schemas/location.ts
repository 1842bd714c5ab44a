import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { idSchema, timestampSchema } from './fields';

export const locationFixSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0),
  recordedAt: timestampSchema,
});
export type LocationFix = z.infer<typeof locationFixSchema>;

export const pingContextSchema = z.enum(['share', 'route', 'sos', 'check']);
export type PingContext = z.infer<typeof pingContextSchema>;

export const locationPingSchema = locationFixSchema.extend({
  userId: idSchema,
  context: pingContextSchema,
});
export type LocationPing = z.infer<typeof locationPingSchema>;

/** `liveLocations/{userId}`. */
export const liveLocationSchema = locationFixSchema.extend({
  /** From 0 to 1. */
  batteryLevel: z.number().min(0).max(1).nullable(),
  /** The route being followed, as a polyline with precision 6. */
  routePolyline: z.string().nullable(),
});
export type LiveLocation = z.infer<typeof liveLocationSchema>;

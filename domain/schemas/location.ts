import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { emptySchema, idSchema, limitLength, timestampSchema } from './fields';

export const locationFixSchema = coordinatesSchema.extend({
  accuracyM: z.number().min(0).max(40_000_000),
  recordedAt: timestampSchema,
});
export type LocationFix = z.infer<typeof locationFixSchema>;

const pingContextSchema = z.enum(['share', 'route', 'sos', 'check']);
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
  routePolyline: z.string().min(1).check(limitLength(50_000)).nullable(),
  /** When the server stored it. A document from release 1.0.0 has none. */
  receivedAt: timestampSchema.optional(),
});
export type LiveLocation = z.infer<typeof liveLocationSchema>;

/** The calling phone. An invalid id becomes null, because it must never cause an SOS to be refused. */
export const callerDeviceIdSchema = idSchema.nullable().catch(null);

export const locationCallables = {
  /** Makes `deviceId` the phone that publishes, if `canTakeOverLocation` allows it. */
  claimLocationDevice: {
    request: z.object({ deviceId: idSchema, reason: z.enum(['app_opened', 'chosen_by_walker']) }),
    response: emptySchema,
  },
};

// The stored forms of an SOS and its deliveries, with the fields that only the server uses.
import { z } from 'zod';

import { idSchema, timestampSchema } from './fields';
import { alertDeliverySchema, sosEventSchema, sosTriggerSchema } from './sos';

export const sosRecordSchema = sosEventSchema.extend({
  /** The kind and the time of `lastTriggerId`. Alerts describe these, not the first trigger. */
  lastTrigger: sosTriggerSchema,
  lastTriggeredAt: timestampSchema,
  /** When `processDueWork` next acts on this event. */
  dueAt: timestampSchema.nullable(),
  /** A trigger joined within a minute of the latest alert, so its own alert is still to come. */
  hasDelayedAlert: z.boolean(),
});
export type SosRecord = z.infer<typeof sosRecordSchema>;

export const deliveryRecordSchema = alertDeliverySchema.extend({
  /** The value of `attempts` at the latest outcome. It is lower during an attempt or after a crash. */
  recordedAttempts: z.number().int(),
  /** In this round or an earlier one, it was sent or seen, or an attempt's result is unknown. */
  mayHaveArrived: z.boolean(),
});
export type DeliveryRecord = z.infer<typeof deliveryRecordSchema>;

/** `sosTriggers/{triggerId}`: a trigger that joined the event `sosId`. */
export const joinedTriggerSchema = z.object({ userId: idSchema, sosId: idSchema });

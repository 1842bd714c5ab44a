import { z } from 'zod';

import { MAX_CONTACT_COUNT } from '../limits';
import { SECOND_MS } from '../time';
import { emptySchema, idSchema, timestampSchema } from './fields';
import { callerDeviceIdSchema, locationFixSchema } from './location';

export const SOS_CANCEL_WINDOW_MS = 5 * SECOND_MS;

export const sosTriggerSchema = z.enum(['button', 'voice', 'check', 'duress']);
export type SosTrigger = z.infer<typeof sosTriggerSchema>;

export const pressTriggerSchema = sosTriggerSchema.extract(['button', 'voice']);

export const sosStateSchema = z.enum(['pending', 'active', 'resolved', 'cancelled']);
export type SosState = z.infer<typeof sosStateSchema>;

export const sosEventSchema = z.object({
  id: idSchema,
  userId: idSchema,
  trigger: sosTriggerSchema,
  state: sosStateSchema,
  startedAt: timestampSchema,
  activatedAt: timestampSchema.nullable(),
  resolvedAt: timestampSchema.nullable(),
  /** The four `last…` position fields are null together when the location is unavailable. */
  lastLat: z.number().nullable(),
  lastLon: z.number().nullable(),
  lastAccuracyM: z.number().nullable(),
  lastFixAt: timestampSchema.nullable(),
  note: z.string().nullable(),
  /** The id of the newest press or check that started or joined this event. */
  lastTriggerId: idSchema,
  /** Increases each time contacts are alerted. Zero until activation. */
  alertRound: z.number().int(),
  /** The time of the latest alert round. */
  alertedAt: timestampSchema.nullable(),
  /** When the contacts that `isReminderRequired` selects are next e-mailed. Null after the last time. */
  nextReminderAt: timestampSchema.nullable().default(null),
  /** When the walker first entered the duress PIN, in this event or in one that it replaced. */
  duressAt: timestampSchema.nullable().default(null),
  /** The walker's phones show the event as resolved, although it is active. */
  isConcealed: z.boolean().default(false),
  /** The contacts selected for a practice. Null for a real SOS. */
  practiceContactLinkIds: z.array(idSchema).nullable(),
});
export type SosEvent = z.infer<typeof sosEventSchema>;

export const alertDeliverySchema = z.object({
  id: idSchema,
  userId: idSchema,
  sosId: idSchema,
  contactLinkId: idSchema,
  kind: z.enum(['alert', 'resolved']),
  alertRound: z.number().int(),
  channel: z.enum(['push', 'email']),
  /** `sent`: the channel accepted it. `failed`: it is still retried while `nextAttemptAt` is set. */
  state: z.enum(['queued', 'sent', 'failed', 'viewed']),
  attempts: z.number().int(),
  /** Failed attempts on the current `channel`. */
  failureCount: z.number().int(),
  /** Null once nothing more will be attempted. */
  nextAttemptAt: timestampSchema.nullable(),
  /**
   * When the contact first saw an alert of this SOS. Unlike `viewed`, it persists across rounds.
   */
  seenAt: timestampSchema.nullable().default(null),
  acknowledgedAt: timestampSchema.nullable(),
  /** A daily limit delayed the first attempt of this round, until `nextAttemptAt`. */
  isSpaced: z.boolean().default(false),
  /** False for a practice, and after the day's unlimited SOS events. */
  hasReminders: z.boolean().default(false),
  /** The reminders queued in this round. Above zero, the current message is a reminder. */
  reminderCount: z.number().int().default(0),
  /** The e-mail attempts at the current message that the SMTP server never confirmed. */
  timedOutCount: z.number().int().default(0),
  updatedAt: timestampSchema,
});
export type AlertDelivery = z.infer<typeof alertDeliverySchema>;

const sosPressSchema = z.object({
  /** Generated on the device at the press. */
  sosId: idSchema,
  trigger: pressTriggerSchema,
  deviceId: callerDeviceIdSchema,
  /** Time since the press. */
  elapsedMs: z.number().min(0),
  /** An invalid fix becomes null, because it must never cause an SOS to be refused. */
  fix: locationFixSchema.nullable().catch(null),
  practiceContactLinkIds: z.array(idSchema).min(1).max(MAX_CONTACT_COUNT).nullable(),
});

const sosStatusSchema = z.object({
  /** The event to follow. It differs from the request's id when the press joined an active SOS. */
  sosId: idSchema,
  state: sosStateSchema,
  lastTriggerId: idSchema,
  /** In a response, present only while the event is active and concealed. */
  isConcealed: z.boolean().optional(),
});
export type SosStatus = z.infer<typeof sosStatusSchema>;

export const MAX_ENDED_TRIGGER_COUNT = 20;

/** The SOS that the duress PIN appears to end, with the newest triggers that the phone knows of. */
export const duressEndingSchema = z.object({
  sosId: idSchema,
  triggerIds: z.array(idSchema).max(MAX_ENDED_TRIGGER_COUNT),
});
export type DuressEnding = z.infer<typeof duressEndingSchema>;

export const sosCallables = {
  startSos: { request: sosPressSchema, response: sosStatusSchema },
  /** Carries the whole press, so it works when `startSos` was lost. */
  activateSos: { request: sosPressSchema, response: sosStatusSchema },
  /** Responds with `active` when contacts have already been alerted. */
  cancelSos: { request: z.object({ sosId: idSchema }), response: sosStatusSchema },
  /** Responds with `active` with the newer `lastTriggerId` when another trigger has joined since. */
  resolveSos: {
    request: z.object({ sosId: idSchema, lastTriggerId: idSchema }),
    response: sosStatusSchema,
  },
  /** Keeps the walker's SOS active, or starts one, and warns every contact. */
  reportDuress: {
    request: sosPressSchema
      .pick({ deviceId: true, fix: true })
      .extend({ duressId: idSchema, ending: duressEndingSchema.nullable() }),
    response: sosStatusSchema,
  },
  /** Called by a contact: marks their delivery seen, and acknowledged when `isOnMyWay`. */
  markAlertSeen: {
    request: z.object({ contactLinkId: idSchema, sosId: idSchema, isOnMyWay: z.boolean() }),
    response: emptySchema,
  },
};

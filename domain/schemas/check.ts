import { z } from 'zod';

import { MINUTE_MS } from '../time';
import { emptySchema, idSchema, noteSchema, timestampSchema } from './fields';
import { callerDeviceIdSchema } from './location';

export const MIN_CHECK_MINUTES = 5;
export const MAX_CHECK_MINUTES = 240;
export const DEFAULT_CHECK_MINUTES = 30;
export const CHECK_EXTENSION_MINUTES = 15;
export const CHECK_REMINDER_LEAD_MS = 2 * MINUTE_MS;

export const checkDurationSchema = z.number().int().min(MIN_CHECK_MINUTES).max(MAX_CHECK_MINUTES);

/** The whole deadline that a walk asks for, so that the newest move replaces every earlier one. */
export const deadlineMoveSchema = z.object({
  /** The server time of the phone's decision, and always above that of the move before it. */
  sequence: timestampSchema,
  /** The expected arrival plus a margin. */
  plannedDueAt: timestampSchema,
  /** The earlier deadline that holds while "Still OK?" awaits a response. */
  promptDueAt: timestampSchema.nullable(),
  note: noteSchema.nullable(),
});
export type DeadlineMove = z.infer<typeof deadlineMoveSchema>;

export const securityCheckSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The total, extensions included. */
  durationMin: z.number(),
  startedAt: timestampSchema,
  dueAt: timestampSchema,
  note: z.string().nullable(),
  state: z.enum(['running', 'confirmed', 'cancelled', 'expired']),
  sosId: idSchema.nullable(),
  /** The `extensionId` of each applied extension. */
  extensionIds: z.array(idSchema),
  /** Started by "Alert my contacts if I don't arrive". */
  isArrivalCheck: z.boolean(),
  /** Increases with each change of `dueAt`, which can move either way. */
  revision: z.number().int().default(0),
  /** The newest move, as it was applied. `dueAt` is the earlier of its two times. */
  walkDeadline: deadlineMoveSchema.omit({ note: true }).nullable().default(null),
  /** The deadline that the latest extension gave. Progress never brings `plannedDueAt` before it. */
  extendedDueAt: timestampSchema.nullable().default(null),
});
export type SecurityCheck = z.infer<typeof securityCheckSchema>;

const checkRequestSchema = z.object({ checkId: idSchema });
const checkResponseSchema = z.object({ check: securityCheckSchema });

export const checkCallables = {
  /** Responds with the check that is already running, if there is one, and changes nothing. */
  startCheck: {
    request: checkRequestSchema.extend({
      deadline: z.union([
        z.object({ durationMin: z.number() }),
        z.object({ dueAt: timestampSchema }),
      ]),
      note: noteSchema.nullable(),
      isArrivalCheck: z.boolean(),
      deviceId: callerDeviceIdSchema,
    }),
    response: checkResponseSchema,
  },
  // After `dueAt`, each of these four responds with the expired check and its `sosId`.
  confirmCheck: { request: checkRequestSchema, response: checkResponseSchema },
  cancelCheck: { request: checkRequestSchema, response: checkResponseSchema },
  extendCheck: {
    request: checkRequestSchema.extend({ extensionId: idSchema }),
    response: checkResponseSchema,
  },
  moveCheckDeadline: {
    request: checkRequestSchema.extend({ move: deadlineMoveSchema }),
    response: checkResponseSchema,
  },
  /** Lets the app correct its countdown for a wrong phone clock. */
  getServerTime: { request: emptySchema, response: z.object({ serverTime: timestampSchema }) },
};

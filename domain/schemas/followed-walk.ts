import { z } from 'zod';

import { coordinatesSchema } from '../geometry/coordinates';
import { MAX_CONTACT_COUNT } from '../limits';
import { idSchema, timestampSchema } from './fields';
import { callerDeviceIdSchema } from './location';
import { destinationSchema } from './route';

/** `expired`: the deadline passed with no update from the phone. */
const walkStateSchema = z.enum(['active', 'arrived', 'ended', 'expired']);

/** `followedWalks/{id}`. The phone chooses the id. Its followers are in `contactLinks.walk`. */
export const followedWalkSchema = z.object({
  id: idSchema,
  userId: idSchema,
  state: walkStateSchema,
  /** That of the newest command applied. */
  revision: z.number().int(),
  destination: destinationSchema,
  startedAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  /** When access ends, unless the phone extends it. Null unless `active`. */
  dueAt: timestampSchema.nullable(),
  expiresAt: timestampSchema,
});
export type FollowedWalk = z.infer<typeof followedWalkSchema>;

/** The latest walk that a contact followed, as they may see it. */
export const walkSummarySchema = z.object({
  walkId: idSchema,
  /** `stopped`: the walk continues without this follower. */
  state: z.enum([...walkStateSchema.options, 'stopped']),
  /** Null unless `active` or `arrived`. */
  destinationLabel: z.string().nullable(),
  /** Null unless `active`. */
  destination: coordinatesSchema.nullable(),
  endedAt: timestampSchema.nullable(),
  /** Of the e-mail about `state`. `skipped`: past the daily limit, this walk sends them none. */
  emailState: z.enum(['queued', 'sent', 'failed', 'skipped']),
});
export type WalkSummary = z.infer<typeof walkSummarySchema>;

/** The whole desired state of a walk, so that the newest command replaces every earlier one. */
export const walkCommandSchema = z.object({
  id: idSchema,
  /** Increases with each command. The server ignores a command that is not the newest. */
  revision: z.number().int().min(1),
  destination: destinationSchema,
  followerLinkIds: z.array(idSchema).max(MAX_CONTACT_COUNT),
  expectedArrivalAt: timestampSchema,
  end: z.object({ state: z.enum(['arrived', 'ended']), endedAt: timestampSchema }).nullable(),
});
export type WalkCommand = z.infer<typeof walkCommandSchema>;

export const followedWalkCallables = {
  /** Responds with the links that now follow the walk. */
  updateFollowedWalk: {
    request: walkCommandSchema.extend({ deviceId: callerDeviceIdSchema }),
    response: z.object({ followerLinkIds: z.array(idSchema) }),
  },
  /** Returns a follower's own link to the active walk, for the walker to text. */
  createWalkLink: {
    request: z.object({ contactLinkId: idSchema }),
    response: z.object({ url: z.url() }),
  },
};

import { z } from 'zod';

import { checkDurationSchema } from './check';
import { emptySchema, idSchema, nameSchema, optionalPhoneSchema, timestampSchema } from './fields';

export const VOICE_PHRASES = [
  'red lantern',
  'help me now',
  'call my sister',
  'purple umbrella',
] as const;

/** The fields of `users/{userId}` that its owner may write. */
export const userSettingsSchema = z.object({
  displayName: nameSchema,
  phone: z.string().nullable(),
  pushHandle: z.string().nullable(),
  voiceEnabled: z.boolean(),
  voicePhrase: z.string(),
  defaultCheckMinutes: checkDurationSchema,
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.extend({
  id: idSchema,
  /** Version 1 data can hold a blank name. `sanitizeName` gives other people a fallback for it. */
  displayName: z.string(),
  email: z.string(),
  role: z.enum(['walker', 'editor']),
  createdAt: timestampSchema,
  /** The only phone that publishes the position. Absent until one has needed to. */
  locationDeviceId: idSchema.optional(),
});
export type User = z.infer<typeof userSchema>;

export const profileInputSchema = z.object({ displayName: nameSchema, phone: optionalPhoneSchema });

export const accountCallables = {
  /** Idempotent: an existing profile is left as it is. */
  createProfile: { request: profileInputSchema, response: emptySchema },
  deleteAccount: { request: emptySchema, response: emptySchema },
};

import { z } from 'zod';

import { checkDurationSchema } from './check';
import {
  emptySchema,
  idSchema,
  limitLength,
  nameSchema,
  optionalPhoneSchema,
  phoneSchema,
  timestampSchema,
} from './fields';

export const VOICE_PHRASES = [
  'red lantern',
  'help me now',
  'call my sister',
  'purple umbrella',
] as const;

/** The fields of `users/{userId}` that its owner may write. The rules accept the same values. */
export const userSettingsSchema = z.object({
  displayName: nameSchema,
  phone: phoneSchema.nullable(),
  pushHandle: z.string().min(1).check(limitLength(4_096)).nullable(),
  voiceEnabled: z.boolean(),
  voicePhrase: z.string().min(1).check(limitLength(80)),
  defaultCheckMinutes: checkDurationSchema,
  /** A random id while a PIN is switched on. It tells the account's other phones to ask too. */
  pinId: idSchema.nullable().optional(),
});
export type UserSettings = z.infer<typeof userSettingsSchema>;

export const userSchema = userSettingsSchema.extend({
  id: idSchema,
  // Version 1 data can hold a blank name, for which `sanitizeName` has a fallback, or any phone.
  displayName: z.string(),
  phone: z.string().nullable(),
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

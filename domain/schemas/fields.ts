import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '../limits';
import { isPossiblePhoneNumber, normalizePhoneNumber } from '../phone-number';

// Forms show these messages beside the field, so they are written for users.

/** Counts UTF-16 code units, as the security rules do. Zod's `max` counts code points. */
export function limitLength(maxLength: number) {
  return z.refine<string>(
    (text) => text.length <= maxLength,
    `Use ${maxLength} characters or fewer.`,
  );
}

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .check(limitLength(MAX_NAME_LENGTH));

export const noteSchema = z.string().trim().check(limitLength(MAX_NOTE_LENGTH));

/** RFC 5322's unquoted form, in any script. Zod's default refuses `&`, `=` and accented letters. */
const EMAIL_PATTERN =
  /^[\p{L}\p{M}\d!#$%&'*+/=?^_`{|}~-]+(\.[\p{L}\p{M}\d!#$%&'*+/=?^_`{|}~-]+)*@([\p{L}\p{M}\d-]+\.)+[\p{L}\p{M}\d-]{2,}$/u;

export const emailSchema = z
  .string()
  .overwrite((text) => text.replace(/\p{Cf}/gu, ''))
  .trim()
  .toLowerCase()
  .max(254, 'That e-mail address is too long.')
  .pipe(
    z.email({ pattern: EMAIL_PATTERN, error: 'Enter an e-mail address, like name@example.org.' }),
  );

const PHONE_PATTERN = /^(?=(?:\D*\d){3,15}\D*$)[+(\d][\d ()+.-]{2,29}$/;

export const phoneSchema = z
  .string()
  .trim()
  .regex(PHONE_PATTERN, 'Enter a phone number using digits, or leave it empty.');

/** Accepts a blank form field or null, and gives null for both. */
export const optionalPhoneSchema = z
  .string()
  .overwrite(normalizePhoneNumber)
  .nullable()
  .transform((phone) => phone || null)
  .pipe(
    phoneSchema.refine(isPossiblePhoneNumber, 'That number is too short or too long.').nullable(),
  );

/** A value that is safe to use as a Firestore document id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/);

interface FirestoreTimestamp {
  toMillis(): number;
}

const firestoreTimestampSchema = z.custom<FirestoreTimestamp>(
  (value) => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/**
 * Epoch milliseconds in code and in JSON, a Timestamp in Firestore. `parse` accepts either form;
 * `encode` gives a Date, which both Firestore SDKs store as a Timestamp.
 */
export const timestampSchema = z.codec(
  z.union([z.number(), z.date(), firestoreTimestampSchema]),
  z.number().min(0).max(Date.UTC(9999, 0)),
  {
    decode: (value) =>
      typeof value === 'number' || value instanceof Date ? Number(value) : value.toMillis(),
    encode: (epochMs) => new Date(epochMs),
  },
);

export const emptySchema = z.object({});

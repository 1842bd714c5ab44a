import { z } from 'zod';

import { MAX_NAME_LENGTH, MAX_PROFILE_TEXT_LENGTH } from '../limits';
import { limitLength } from './fields';

const MIN_BIRTH_YEAR = 1900;

const profileTextSchema = z.string().min(1).check(limitLength(MAX_PROFILE_TEXT_LENGTH)).nullable();

/** `emergencyProfiles/{userId}`. Contacts get it from the server, never from the document. */
export const emergencyProfileSchema = z.object({
  fullName: z.string().min(1).check(limitLength(MAX_NAME_LENGTH)).nullable(),
  birthYear: z.number().int().min(MIN_BIRTH_YEAR).nullable(),
  description: profileTextSchema,
  medicalNote: profileTextSchema,
});
export type EmergencyProfile = z.infer<typeof emergencyProfileSchema>;

export const BLANK_EMERGENCY_PROFILE: EmergencyProfile = {
  fullName: null,
  birthYear: null,
  description: null,
  medicalNote: null,
};

// The form shows these messages beside the field, so they are written for users.

function createOptionalTextSchema(maxLength: number) {
  return z
    .string()
    .trim()
    .check(limitLength(maxLength))
    .transform((text) => text || null);
}

/** Converts the form's text to an EmergencyProfile, in which a blank field is null. */
export function createEmergencyProfileInputSchema(currentYear: number) {
  const isBirthYear = (text: string) =>
    /^\d{4}$/.test(text) && Number(text) >= MIN_BIRTH_YEAR && Number(text) < currentYear;
  return z.object({
    fullName: createOptionalTextSchema(MAX_NAME_LENGTH),
    birthYear: z
      .string()
      .trim()
      .refine((text) => text === '' || isBirthYear(text), 'Enter a year like 1998.')
      .transform((text) => (text ? Number(text) : null)),
    description: createOptionalTextSchema(MAX_PROFILE_TEXT_LENGTH),
    medicalNote: createOptionalTextSchema(MAX_PROFILE_TEXT_LENGTH),
  });
}

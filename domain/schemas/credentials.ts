import { z } from 'zod';

import { emailSchema } from './fields';
import { profileInputSchema } from './user';

export const MIN_PASSWORD_LENGTH = 8;

export const passwordFormSchema = z.object({ password: z.string().min(1, 'Enter your password.') });

export const resetPasswordFormSchema = z.object({ email: emailSchema });

export const signInFormSchema = passwordFormSchema.extend({ email: emailSchema });

export const createAccountFormSchema = profileInputSchema.extend({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use ${MIN_PASSWORD_LENGTH} characters or more.`),
});

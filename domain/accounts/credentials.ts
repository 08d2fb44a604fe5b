import { z } from 'zod';

import { displayNameSchema } from './userProfile';

export const MIN_PASSWORD_LENGTH = 8;

/** Normalizes the address, so that every spelling of it names one account. */
export const emailSchema = z.string().trim().toLowerCase().pipe(z.email().max(254));

export const emailInputSchema = z.object({ email: emailSchema });

export const signInSchema = emailInputSchema.extend({ password: z.string().min(1) });

export const newProfileSchema = z.object({
  displayName: displayNameSchema,
  hasAcceptedTerms: z.boolean().refine((hasAcceptedTerms) => hasAcceptedTerms),
});

export const signUpSchema = newProfileSchema.extend({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH).max(128),
});

export type Credentials = z.output<typeof signInSchema>;

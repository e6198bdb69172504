import * as z from 'zod/v3';
import { nameSchema } from './common';
import { LIMITS } from './limits';

export const signUpProfileSchema = z.object({ displayName: nameSchema, referralCode: z.string() });
export type SignUpProfile = z.infer<typeof signUpProfileSchema>;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

export const signUpSchema = signUpProfileSchema.extend({
  email: z
    .string()
    .transform((text) => text.normalize('NFKC').trim())
    .refine((email) => EMAIL_PATTERN.test(email), 'Enter an email address, like name@example.com.'),
  password: z
    .string()
    .refine(
      (password) => [...password].length >= LIMITS.passwordMinLength,
      `Use at least ${LIMITS.passwordMinLength} characters.`,
    ),
});
export type SignUp = z.infer<typeof signUpSchema>;

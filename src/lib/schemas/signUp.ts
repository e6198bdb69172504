import * as z from 'zod';
import { nameSchema } from './common';
import { LIMITS } from './limits';

export const signUpProfileSchema = z.object({ displayName: nameSchema, referralCode: z.string() });
export type SignUpProfile = z.infer<typeof signUpProfileSchema>;

export const signUpSchema = signUpProfileSchema.extend({
  email: z
    .string()
    .normalize('NFKC')
    .trim()
    .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'Enter an email address, like name@example.com.'),
  password: z
    .string()
    .min(LIMITS.passwordMinLength, `Use at least ${LIMITS.passwordMinLength} characters.`),
});
export type SignUp = z.infer<typeof signUpSchema>;

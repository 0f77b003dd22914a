import { z } from 'zod';
import { LIMITS } from '../limits';
import { LOCALES } from '../locales';
import { emailSchema } from './common';

const tokenSchema = z.string().min(1).max(1000);

export const signInCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .length(LIMITS.signInCodeDigits)
  .regex(/^\d+$/);

export const emailStartSchema = z.object({
  email: emailSchema,
  /** The language of the email, and of the user if this sign-in creates one. */
  locale: z.enum(LOCALES).optional(),
});

export const emailVerifySchema = z.union([
  z.object({ token: tokenSchema }),
  z.object({ email: emailSchema, code: signInCodeSchema }),
]);
export type EmailVerifyInput = z.input<typeof emailVerifySchema>;

export const refreshSchema = z.object({ refreshToken: tokenSchema });

export const tokenPairSchema = z.object({ sessionToken: z.string(), refreshToken: z.string() });
export type TokenPair = z.infer<typeof tokenPairSchema>;

/** What the sign-in screen needs to know about a server. */
export const signInOptionsSchema = z.object({ mailDelivery: z.enum(['smtp', 'terminal']) });
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

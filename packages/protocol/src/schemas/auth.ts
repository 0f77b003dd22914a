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

export const googleStartSchema = z.object({ returnTo: z.enum(['website', 'app']) });
export type GoogleStartInput = z.infer<typeof googleStartSchema>;

export const googleAttemptSchema = z.object({ url: z.string(), ticket: z.string() });
export type GoogleAttempt = z.infer<typeof googleAttemptSchema>;

export const googleProofSchema = z.object({
  idToken: z
    .string()
    .max(4000)
    .regex(/^[\w.-]+$/),
  ticket: tokenSchema,
  locale: emailStartSchema.shape.locale,
});
export type GoogleProof = z.infer<typeof googleProofSchema>;

/** A session, or the address to which a link and code were sent instead. */
export const googleOutcomeSchema = z.union([
  tokenPairSchema,
  z.object({ confirmEmail: z.string() }),
]);
export type GoogleOutcome = z.infer<typeof googleOutcomeSchema>;

/** What the app needs to know about a server before anyone signs in. */
export const signInOptionsSchema = z.object({
  mailDelivery: z.enum(['smtp', 'terminal']),
  googleClientId: z.string().optional(),
  sentryDsn: z.string().optional(),
});
export type SignInOptions = z.infer<typeof signInOptionsSchema>;

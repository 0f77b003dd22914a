import { ApiError } from '@live-chat/protocol';
import { emailSchema } from '@live-chat/protocol/schemas';
import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Context } from '../context';

const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({
  sub: z.string().min(1),
  nonce: z.string(),
  email: emailSchema,
  email_verified: z.literal(true),
  /** The Workspace domain that manages the account. */
  hd: z.string().optional(),
});

export interface GoogleAccount {
  subject: string;
  email: string;
  /** Google runs this mailbox. Any other address it checked once, and it may have a new owner. */
  isVouchedFor: boolean;
}

export type IdTokenReader = (idToken: string, nonce: string) => Promise<GoogleAccount>;

export const refusal = (): ApiError =>
  new ApiError('invalid_sign_in', 'This Google sign-in is wrong, used or expired');

export function createIdTokenReader({ settings, log, now }: Context): IdTokenReader {
  const keys = createRemoteJWKSet(new URL(settings.googleKeysUrl));

  // Keys that cannot be had say nothing about the token, so that is a fault to retry.
  const keyFor = (...token: Parameters<typeof keys>): ReturnType<typeof keys> =>
    keys(...token).catch((err: unknown) => {
      if (err instanceof errors.JWKSNoMatchingKey) throw err;
      if (err instanceof errors.JWKSMultipleMatchingKeys) throw err;
      log.error({ err }, 'Google’s keys could not be fetched');
      throw new ApiError('unavailable', 'Google cannot be reached. Try again in a moment.');
    });

  return async (idToken, nonce) => {
    const { payload } = await jwtVerify(idToken, keyFor, {
      algorithms: ['RS256'],
      issuer: ISSUERS,
      audience: settings.googleClientIds,
      requiredClaims: ['exp'],
      currentDate: now(),
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? refusal() : error;
    });
    const claims = claimsSchema.safeParse(payload).data;
    if (claims?.nonce !== nonce) throw refusal();
    const { sub, email, hd } = claims;
    return { subject: sub, email, isVouchedFor: email.endsWith('@gmail.com') || Boolean(hd) };
  };
}

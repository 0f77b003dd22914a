import { createHmac } from 'node:crypto';
import { ApiError } from '@live-chat/protocol';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';
import type { Context } from '../context';
import { isSameSecret } from '../identity/secret';
import type { Settings } from '../settings';

const CLOCK_TOLERANCE_SECONDS = 10;

export interface AppCredentials {
  clientId: string;
  clientSecret: string;
}

/** Someone who has the app open in a shop's admin. */
export interface AdminVisit {
  shop: string;
  origin: string;
  idToken: string;
}

const claimsSchema = z.object({ dest: z.url({ protocol: /^https?$/ }) });

export function appCredentials({ shopifyClientId, shopifyClientSecret }: Settings): AppCredentials {
  if (!shopifyClientId || !shopifyClientSecret)
    throw new ApiError('not_found', 'This server has no Shopify app');
  return { clientId: shopifyClientId, clientSecret: shopifyClientSecret };
}

/** The shop is the one that Shopify signed, whatever else the address names. */
export async function verifyIdToken(
  { settings, now }: Context,
  idToken: string,
): Promise<AdminVisit | null> {
  const { clientId, clientSecret } = appCredentials(settings);
  try {
    const { payload } = await jwtVerify(idToken, Buffer.from(clientSecret), {
      algorithms: ['HS256'],
      audience: clientId,
      requiredClaims: ['exp', 'dest'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
      currentDate: now(),
    });
    const { host, origin } = new URL(claimsSchema.parse(payload).dest);
    return { shop: host, origin, idToken };
  } catch (error) {
    if (error instanceof errors.JOSEError) return null;
    throw error;
  }
}

export function isSignedByShopify(settings: Settings, body: Buffer, signature: string): boolean {
  const { clientSecret } = appCredentials(settings);
  return isSameSecret(signature, createHmac('sha256', clientSecret).update(body).digest('base64'));
}

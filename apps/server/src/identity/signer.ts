import { createHmac, subtle } from 'node:crypto';
import type { Locale } from '@live-chat/protocol';
import { errors, jwtVerify, SignJWT } from 'jose';
import { isoAfter, SECOND_MS, type Clock } from '../time';

/** What each kind of token says. A token of one kind is never accepted as another. */
interface ClaimsByKind {
  session: { sessionId: string };
  refresh: { sessionId: string; generation: number };
  visitor: { visitorId: string; siteId: string };
  trial: { siteId: string };
  download: { key: string };
  shopify: { shop: string };
  resume: { visitorId: string; addressHash: string };
  unsubscribe: { siteId: string; addressHash: string; locale: Locale };
}
type TokenKind = keyof ClaimsByKind;

export interface Signer {
  sign<Kind extends TokenKind>(
    kind: Kind,
    claims: ClaimsByKind[Kind],
    lifetimeMs: number,
  ): Promise<{ token: string; expiresAt: string }>;
  /** Null for a token that is forged, expired or of another kind. */
  verify<Kind extends TokenKind>(
    kind: Kind,
    token: string,
  ): Promise<(ClaimsByKind[Kind] & { expiresAt: string }) | null>;
  /** A keyed hash, so that a copy of the database is not enough to search for a short code. */
  hash(value: string): string;
}

export async function createSigner(secret: string, now: Clock): Promise<Signer> {
  const keyFor = (use: string): Buffer => createHmac('sha256', secret).update(use).digest();
  const hashKey = keyFor('hashes');
  const tokenKey = await subtle.importKey(
    'raw',
    keyFor('tokens'),
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );

  return {
    async sign(kind, claims, lifetimeMs) {
      const expiresAt = isoAfter(now(), lifetimeMs);
      const token = await new SignJWT({ ...claims })
        .setProtectedHeader({ alg: 'HS256' })
        .setAudience(kind)
        .setExpirationTime(new Date(expiresAt))
        .sign(tokenKey);
      return { token, expiresAt };
    },

    async verify<Kind extends TokenKind>(kind: Kind, token: string) {
      try {
        const { payload } = await jwtVerify<ClaimsByKind[Kind] & { exp: number }>(token, tokenKey, {
          algorithms: ['HS256'],
          audience: kind,
          currentDate: now(),
        });
        return { ...payload, expiresAt: new Date(payload.exp * SECOND_MS).toISOString() };
      } catch (error) {
        if (error instanceof errors.JOSEError) return null;
        throw error;
      }
    },

    hash: (value) => createHmac('sha256', hashKey).update(value).digest('base64url'),
  };
}

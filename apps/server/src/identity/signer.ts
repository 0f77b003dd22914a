import { createHmac, subtle } from 'node:crypto';
import type { Locale } from '@live-chat/protocol';
import { errors, jwtVerify, SignJWT, type JWTPayload } from 'jose';
import { LRUCache } from 'lru-cache';
import { isoAfter, SECOND_MS, type Clock } from '../time';

const REMEMBERED_TOKENS = 5000;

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

  // A client shows the same token with every call, and checking it costs as much as a small read.
  const genuine = new LRUCache<string, JWTPayload>({ max: REMEMBERED_TOKENS });
  const check = async (token: string): Promise<JWTPayload | null> => {
    try {
      const { payload } = await jwtVerify(token, tokenKey, {
        algorithms: ['HS256'],
        currentDate: now(),
      });
      genuine.set(token, payload);
      return payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  };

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
      const payload = genuine.get(token) ?? (await check(token));
      const endsAt = (payload?.exp ?? 0) * SECOND_MS;
      if (payload?.aud !== kind || endsAt <= now().getTime()) return null;
      return { ...(payload as ClaimsByKind[Kind]), expiresAt: new Date(endsAt).toISOString() };
    },

    hash: (value) => createHmac('sha256', hashKey).update(value).digest('base64url'),
  };
}

import { ApiError } from '@live-chat/protocol';
import type { Context } from '../context';
import { DAY_MS } from '../time';

const VISITOR_TOKEN_LIFETIME_MS = 400 * DAY_MS;

/** Marks a key as one, for people and for scanners of leaked secrets. */
export const API_KEY_MARK = 'lck_';

export interface UserCaller {
  kind: 'user';
  userId: string;
  sessionId: string;
  /** When the token ends, and with it any socket that it opened. */
  expiresAt: string;
}

export interface VisitorCaller {
  kind: 'visitor';
  visitorId: string;
  siteId: string;
}

/** An API key, which stands for the owner of its account. */
export interface KeyCaller {
  kind: 'key';
  userId: string;
  accountId: string;
}

export type Caller = UserCaller | VisitorCaller | KeyCaller;
export type CallerKind = Caller['kind'];
export type CallerOfKind<Kind extends CallerKind> = Extract<Caller, { kind: Kind }>;

type Identify<Kind extends CallerKind> = (
  context: Context,
  token: string,
) => Promise<CallerOfKind<Kind> | null>;

const IDENTIFY: { [Kind in CallerKind]: Identify<Kind> } = {
  async user({ signer, db }, token) {
    const claims = await signer.verify('session', token);
    if (!claims) return null;
    const { sessionId, expiresAt } = claims;
    const session = await db
      .selectFrom('sessions')
      .select('userId')
      .where('id', '=', sessionId)
      .executeTakeFirst();
    return session ? { kind: 'user', userId: session.userId, sessionId, expiresAt } : null;
  },

  async visitor({ signer }, token) {
    const claims = await signer.verify('visitor', token);
    return claims && { kind: 'visitor', visitorId: claims.visitorId, siteId: claims.siteId };
  },

  async key({ signer, db }, token) {
    if (!token.startsWith(API_KEY_MARK)) return null;
    const key = await db
      .selectFrom('apiKeys')
      .innerJoin('accounts', 'accounts.id', 'apiKeys.accountId')
      .select(['accountId', 'ownerUserId as userId'])
      .where('hash', '=', signer.hash(token))
      .where('revokedAt', 'is', null)
      .executeTakeFirst();
    return key ? { kind: 'key', ...key } : null;
  },
};

/** Who holds this token, among the given kinds of caller. Refuses anything else. */
export async function authenticate<Kind extends CallerKind>(
  context: Context,
  token: unknown,
  kinds: readonly Kind[],
): Promise<CallerOfKind<Kind>> {
  if (typeof token === 'string') {
    for (const kind of kinds) {
      const caller = await IDENTIFY[kind](context, token);
      if (caller) return caller;
    }
  }
  throw new ApiError('unauthorized', 'The token is missing, expired or not valid here');
}

export async function signVisitorToken(
  { signer }: Context,
  { visitorId, siteId }: Omit<VisitorCaller, 'kind'>,
): Promise<string> {
  const { token } = await signer.sign('visitor', { visitorId, siteId }, VISITOR_TOKEN_LIFETIME_MS);
  return token;
}

import { randomUUID } from 'node:crypto';
import { ApiError, type TokenPair } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { SessionRow } from '../db/tables/auth';
import { afterCommit, transact } from '../db/transaction';
import { DAY_MS, isoAfter, MINUTE_MS } from '../time';

const SESSION_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;
/** Refreshes this close together, as from two tabs, are given the same successor. */
const SAME_REFRESH_WINDOW_MS = MINUTE_MS;

/** Tokens are signed and not stored. They count only while their session's row exists. */
async function tokensFor(
  { signer }: Context,
  sessionId: string,
  generation: number,
): Promise<TokenPair> {
  const session = await signer.sign('session', { sessionId }, SESSION_TOKEN_LIFETIME_MS);
  const refresh = await signer.sign(
    'refresh',
    { sessionId, generation },
    REFRESH_TOKEN_LIFETIME_MS,
  );
  return { sessionToken: session.token, refreshToken: refresh.token };
}

export async function openSession(context: Context, tx: Tx, userId: string): Promise<TokenPair> {
  const now = context.now().toISOString();
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('refreshedAt', '<', isoAfter(now, -REFRESH_TOKEN_LIFETIME_MS - SAME_REFRESH_WINDOW_MS))
    .execute();
  const id = randomUUID();
  await tx
    .insertInto('sessions')
    .values({ id, userId, generation: 0, refreshedAt: now, createdAt: now })
    .execute();
  return tokensFor(context, id, 0);
}

/**
 * Exchanges a refresh token for a new pair. A token stays good until its successor is used,
 * because the answer may have been lost. Any other old token has a second holder, and ends
 * the session for both.
 */
export async function refreshSession(context: Context, refreshToken: string): Promise<TokenPair> {
  const claims = await context.signer.verify('refresh', refreshToken);
  if (claims) {
    const { sessionId, generation } = claims;
    const successor = await transact(context.db, async (tx) => {
      const session = await tx
        .selectFrom('sessions')
        .selectAll()
        .where('id', '=', sessionId)
        .forUpdate()
        .executeTakeFirst();
      return session ? rotate(context, tx, session, generation) : null;
    });
    if (successor !== null) return tokensFor(context, sessionId, successor);
  }
  throw new ApiError('unauthorized', 'This sign-in has ended. Sign in again.');
}

/** Returns the successor's generation, or null once the session is revoked for reuse. */
async function rotate(
  context: Context,
  tx: Tx,
  session: SessionRow,
  presented: number,
): Promise<number | null> {
  const isRepeat = presented === session.parentGeneration;
  if (!isRepeat && presented !== session.generation) {
    context.log.warn(
      { userId: session.userId },
      'A refresh token was reused, so its session ended',
    );
    await revoke(context, tx, session.id);
    return null;
  }
  const now = context.now().toISOString();
  if (isRepeat && now < isoAfter(session.refreshedAt, SAME_REFRESH_WINDOW_MS))
    return session.generation;

  const generation = session.generation + 1;
  await tx
    .updateTable('sessions')
    .set({ generation, parentGeneration: presented, refreshedAt: now })
    .where('id', '=', session.id)
    .execute();
  return generation;
}

export async function signOut(context: Context, refreshToken: string): Promise<void> {
  const claims = await context.signer.verify('refresh', refreshToken);
  if (claims) await transact(context.db, (tx) => revoke(context, tx, claims.sessionId));
}

async function revoke({ events }: Context, tx: Tx, sessionId: string): Promise<void> {
  await tx.deleteFrom('sessions').where('id', '=', sessionId).execute();
  afterCommit(tx, () => events.emit('session:revoked', sessionId));
}

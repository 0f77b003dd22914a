import { randomUUID } from 'node:crypto';
import { ApiError, type ApiKey, type CreatedApiKey } from '@live-chat/protocol';
import { DEVELOPER_LIMITS } from '@live-chat/protocol/schemas';
import { ownedAccountId } from '../access/owned-account';
import { lockAccount } from '../accounts/lock-account';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { transact } from '../db/transaction';
import { API_KEY_MARK } from '../identity/callers';
import { randomToken } from '../identity/secret';

const PREFIX_LENGTH = API_KEY_MARK.length + 8;

/** The keys in force, oldest first. */
export function listApiKeys(db: Db, userId: string): Promise<ApiKey[]> {
  return db
    .selectFrom('apiKeys')
    .select(['id', 'accountId', 'name', 'prefix', 'createdAt'])
    .where('accountId', '=', ownedAccountId(db, userId))
    .where('revokedAt', 'is', null)
    .orderBy('createdAt')
    .execute();
}

export function createApiKey(
  { db, signer, now }: Context,
  userId: string,
  name: string,
): Promise<CreatedApiKey> {
  return transact(db, async (tx) => {
    const { id: accountId } = await lockAccount(tx, { ownerUserId: userId });
    if ((await listApiKeys(tx, userId)).length >= DEVELOPER_LIMITS.keys) {
      throw new ApiError('conflict', `An account holds ${DEVELOPER_LIMITS.keys} keys at most`);
    }
    const secret = API_KEY_MARK + randomToken(24);
    const key = {
      id: randomUUID(),
      accountId,
      name,
      prefix: secret.slice(0, PREFIX_LENGTH),
      createdAt: now().toISOString(),
    };
    await tx
      .insertInto('apiKeys')
      .values({ ...key, hash: signer.hash(secret) })
      .execute();
    return { ...key, secret };
  });
}

/** Harmless to repeat. */
export async function revokeApiKey(
  { db, now }: Context,
  userId: string,
  id: string,
): Promise<void> {
  const { numUpdatedRows } = await db
    .updateTable('apiKeys')
    .set((eb) => ({ revokedAt: eb.fn.coalesce('revokedAt', eb.val(now().toISOString())) }))
    .where('id', '=', id)
    .where('accountId', '=', ownedAccountId(db, userId))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) throw new ApiError('not_found', 'There is no such key');
}

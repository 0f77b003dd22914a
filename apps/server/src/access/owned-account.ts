import type { Expression } from 'kysely';
import type { Db, Tx } from '../db/database';

/** A subquery. Keys and channels are their account's, and only its owner reaches them. */
export function ownedAccountId(db: Db, userId: string): Expression<string> {
  return db.selectFrom('accounts').select('id').where('ownerUserId', '=', userId).$asScalar();
}

/** Returns its id. With the lock, requests that arrive together are counted one after another. */
export async function lockOwnedAccount(tx: Tx, userId: string): Promise<string> {
  const { id } = await tx
    .selectFrom('accounts')
    .select('id')
    .where('ownerUserId', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  return id;
}

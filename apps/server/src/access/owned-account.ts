import type { Expression } from 'kysely';
import type { Db } from '../db/database';

/** A subquery. Keys and channels are their account's, and only its owner reaches them. */
export function ownedAccountId(db: Db, userId: string): Expression<string> {
  return db.selectFrom('accounts').select('id').where('ownerUserId', '=', userId).$asScalar();
}

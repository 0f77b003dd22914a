import type { Account } from '@live-chat/protocol';
import type { Tx } from '../db/database';

/** Requests that arrive together then count and change the account one after another. */
export function lockAccount(
  tx: Tx,
  which: Pick<Account, 'id'> | Pick<Account, 'ownerUserId'>,
): Promise<Account> {
  return tx
    .selectFrom('accounts')
    .selectAll()
    .where((eb) => eb.and(which))
    .forUpdate()
    .executeTakeFirstOrThrow();
}

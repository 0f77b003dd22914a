import type { Context } from '../context';
import type { Tx } from '../db/database';
import { afterCommit } from '../db/transaction';

/** Once the transaction commits, tells everyone who is in the account at this point of it. */
export async function announceToTeam(
  { events }: Pick<Context, 'events'>,
  tx: Tx,
  accountId: string,
): Promise<void> {
  const team = await tx
    .selectFrom('memberships')
    .select('userId')
    .where('accountId', '=', accountId)
    .execute();
  const userIds = team.map(({ userId }) => userId);
  afterCommit(tx, () => events.emit('access:changed', userIds));
}

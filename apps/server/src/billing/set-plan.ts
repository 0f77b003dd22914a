import type { Account } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import { transact } from '../db/transaction';
import type { Enqueue } from '../jobs/job-queue';
import { announceToTeam } from '../team/announce-team';

export type PlanContext = Pick<Context, 'db' | 'events' | 'jobs' | 'now'>;
export type PlanGrant = Pick<Account, 'plan' | 'planSource' | 'planPeriodEnd'>;

/** The job that has a running server look at an account's plan again, on its open sockets. */
export function planNoticeJob(context: PlanContext): Enqueue<{ accountId: string }> {
  return context.jobs.define<{ accountId: string }>('plan-notice', ({ accountId }) =>
    transact(context.db, (tx) => announceToTeam(context, tx, accountId)),
  );
}

/** Changes a plan. Open sockets follow at once, and again when its period ends. */
export function setPlan(context: PlanContext, accountId: string, grant: PlanGrant): Promise<void> {
  return transact(context.db, (tx) => writePlan(context, tx, accountId, grant));
}

/** As `setPlan`, within the caller's transaction. */
export async function writePlan(
  context: PlanContext,
  tx: Tx,
  accountId: string,
  { plan, planSource, planPeriodEnd }: PlanGrant,
): Promise<void> {
  await tx
    .updateTable('accounts')
    .set({ plan, planSource, planPeriodEnd })
    .where('id', '=', accountId)
    .execute();
  await announceToTeam(context, tx, accountId);
  if (planPeriodEnd === null) return;
  await planNoticeJob(context)(
    tx,
    { accountId },
    {
      dedupeKey: `${accountId} ${planPeriodEnd}`,
      delayMs: Date.parse(planPeriodEnd) - context.now().getTime(),
    },
  );
}

import {
  ApiError,
  BILLING_PERIODS,
  isBilledByShopify,
  PAID_PLAN_IDS,
  PLAN_CURRENCY,
  PLAN_PRICES,
  type BillingPeriod,
  type Offer,
  type Purchase,
} from '@live-chat/protocol';
import { lockAccount } from '../accounts/lock-account';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { TeamTables } from '../db/tables/team';
import { transact } from '../db/transaction';
import { DAY_MS, isoAfter } from '../time';
import { writePlan } from './set-plan';

const PERIOD_DAYS: Record<BillingPeriod, number> = { monthly: 31, yearly: 366 };

export function listOffers(): Offer[] {
  return PAID_PLAN_IDS.flatMap((planId) =>
    BILLING_PERIODS.map((period) => ({
      planId,
      period,
      price: PLAN_PRICES[planId][period],
      currency: PLAN_CURRENCY,
    })),
  );
}

/** Returns the account's id. */
async function lockBuyer(context: Context, tx: Tx, ownerUserId: string): Promise<string> {
  const account = await lockAccount(tx, { ownerUserId });
  if (isBilledByShopify(account, context.now()))
    throw new ApiError('forbidden', 'This plan is billed by Shopify, and is changed there');
  return account.id;
}

function grant(
  context: Context,
  tx: Tx,
  { accountId, plan, periodEnd }: TeamTables['purchases'],
): Promise<void> {
  return writePlan(context, tx, accountId, { plan, planSource: 'store', planPeriodEnd: periodEnd });
}

/** The period starts now, so that a repeated call buys nothing more. */
export function purchase(
  context: Context,
  ownerUserId: string,
  { planId, period }: Purchase,
): Promise<void> {
  return transact(context.db, async (tx) => {
    const bought = {
      accountId: await lockBuyer(context, tx, ownerUserId),
      plan: planId,
      periodEnd: isoAfter(context.now(), PERIOD_DAYS[period] * DAY_MS),
    };
    await tx
      .insertInto('purchases')
      .values(bought)
      .onConflict((conflict) => conflict.column('accountId').doUpdateSet(bought))
      .execute();
    await grant(context, tx, bought);
  });
}

export function restorePurchase(context: Context, ownerUserId: string): Promise<void> {
  return transact(context.db, async (tx) => {
    const accountId = await lockBuyer(context, tx, ownerUserId);
    const bought = await tx
      .selectFrom('purchases')
      .selectAll()
      .where('accountId', '=', accountId)
      .where('periodEnd', '>', context.now().toISOString())
      .executeTakeFirst();
    if (!bought) throw new ApiError('not_found', 'There is no running purchase to restore');
    await grant(context, tx, bought);
  });
}

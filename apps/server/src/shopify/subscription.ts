import {
  BILLING_PERIODS,
  PAID_PLAN_IDS,
  PLAN_CURRENCY,
  PLAN_IDS,
  PLAN_PRICES,
  planInForce,
  type PaidPlanId,
  type Purchase,
  type Subscription,
} from '@live-chat/protocol';
import { z } from 'zod';
import { lockAccount } from '../accounts/lock-account';
import { writePlan } from '../billing/set-plan';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { ShopifyShopRow } from '../db/tables/platforms';
import { transact } from '../db/transaction';
import { DAY_MS, isoAfter } from '../time';
import type { AdminApi } from './admin-api';

const TRIAL_DAYS = 14;
/** Shopify announces no renewal, so a period lasts until the daily check has had two tries. */
const GRACE_MS = 2 * DAY_MS;
const INTERVALS = { monthly: 'EVERY_30_DAYS', yearly: 'ANNUAL' } as const;

/** A subscription is known by its name, which the merchant also sees on the bill. */
export const PLAN_NAMES: Record<PaidPlanId, string> = { creator: 'Creator', studio: 'Studio' };

export const OFFERS: readonly Purchase[] = PAID_PLAN_IDS.flatMap((planId) =>
  BILLING_PERIODS.map((period) => ({ planId, period })),
);

export const subscriptionSchema = z.object({
  name: z.string(),
  status: z.string(),
  createdAt: z.string(),
  trialDays: z.int(),
  currentPeriodEnd: z.string().nullable(),
});

const SUBSCRIBE = {
  query: /* GraphQL */ `
    mutation Subscribe(
      $name: String!
      $returnUrl: URL!
      $trialDays: Int
      $test: Boolean
      $pricing: AppRecurringPricingInput
    ) {
      appSubscriptionCreate(
        name: $name
        returnUrl: $returnUrl
        trialDays: $trialDays
        test: $test
        lineItems: [{ plan: { appRecurringPricingDetails: $pricing } }]
      ) {
        confirmationUrl
      }
    }
  `,
  data: z.object({ appSubscriptionCreate: z.object({ confirmationUrl: z.url().nullable() }) }),
};

/** A shop has one trial, which runs on through a change of plan or a second install. */
export function trialDaysLeft({ trialEndsAt }: ShopifyShopRow, now: Date): number {
  if (trialEndsAt === null) return TRIAL_DAYS;
  return Math.max(0, Math.round((Date.parse(trialEndsAt) - now.getTime()) / DAY_MS));
}

/** The page on which the merchant approves the charge, or null if Shopify refuses it. */
export async function proposeSubscription(
  api: AdminApi,
  { planId, period }: Purchase,
  terms: { returnUrl: string; trialDays: number; test: boolean },
): Promise<string | null> {
  const price = { amount: PLAN_PRICES[planId][period], currencyCode: PLAN_CURRENCY };
  const pricing = { price, interval: INTERVALS[period] };
  const answer = await api(SUBSCRIBE, { ...terms, name: PLAN_NAMES[planId], pricing });
  return answer.appSubscriptionCreate.confirmationUrl;
}

interface PlanReading {
  subscriptions: z.infer<typeof subscriptionSchema>[];
  /** When Shopify was asked. An answer that a later one has overtaken is dropped. */
  readAt: string;
  /** That of the shop's site, if it has one. */
  accountId?: string;
}

function paidPlan({ subscriptions, readAt }: PlanReading): Subscription & { trialEnd?: string } {
  for (const { name, status, createdAt, trialDays, currentPeriodEnd } of subscriptions) {
    const plan = PAID_PLAN_IDS.find((planId) => PLAN_NAMES[planId] === name);
    if (!plan || status !== 'ACTIVE') continue;
    // An active subscription counts even where its renewal is late.
    const paidUntil = Math.max(Date.parse(currentPeriodEnd ?? readAt), Date.parse(readAt));
    const planPeriodEnd = isoAfter(new Date(paidUntil), GRACE_MS);
    return { plan, planPeriodEnd, trialEnd: isoAfter(createdAt, trialDays * DAY_MS) };
  }
  return { plan: 'free', planPeriodEnd: null };
}

/** Records what a shop pays for, and gives it to the account of the shop's site. */
export function savePlan(context: Context, shop: string, reading: PlanReading): Promise<void> {
  return transact(context.db, async (tx) => {
    const before = await tx
      .selectFrom('shopifyShops')
      .selectAll()
      .where('shop', '=', shop)
      .forUpdate()
      .executeTakeFirst();
    if (!before || before.planReadAt > reading.readAt) return;
    const { trialEnd, ...plan } = paidPlan(reading);
    const accountId = reading.accountId ?? before.accountId;
    const trialEndsAt = before.trialEndsAt ?? trialEnd;
    await tx
      .updateTable('shopifyShops')
      .set({ ...plan, accountId, trialEndsAt, planReadAt: reading.readAt })
      .where('shop', '=', shop)
      .execute();
    for (const id of new Set([before.accountId, accountId].sort())) {
      if (id !== null) await grantBestPlan(context, tx, id);
    }
  });
}

/** An account may have several shops. A plan that Shopify does not bill is never taken away. */
async function grantBestPlan(context: Context, tx: Tx, accountId: string): Promise<void> {
  const account = await lockAccount(tx, { id: accountId });
  const rank = (held: Subscription): number => PLAN_IDS.indexOf(planInForce(held, context.now()));
  const shops = await tx
    .selectFrom('shopifyShops')
    .select(['plan', 'planPeriodEnd'])
    .where('accountId', '=', accountId)
    .orderBy('planPeriodEnd', 'desc')
    .execute();
  const [best] = shops.filter((shop) => rank(shop) > 0).sort((a, b) => rank(b) - rank(a));
  if (account.planSource === 'shopify') {
    if (best?.plan === account.plan && best.planPeriodEnd === account.planPeriodEnd) return;
  } else if (!best || rank(best) < rank(account)) return;
  await writePlan(
    context,
    tx,
    accountId,
    best
      ? { ...best, planSource: 'shopify' }
      : { plan: 'free', planSource: 'none', planPeriodEnd: null },
  );
}

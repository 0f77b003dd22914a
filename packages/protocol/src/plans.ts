export const PLAN_IDS = ['free', 'creator', 'studio'] as const;
export type PlanId = (typeof PLAN_IDS)[number];

export interface PlanLimits {
  sites: number;
  /** The owner takes one seat. */
  seats: number;
  agentRepliesPerMonth: number;
}

export const PLANS: Record<PlanId, PlanLimits> = {
  free: { sites: 1, seats: 1, agentRepliesPerMonth: 0 },
  creator: { sites: 10, seats: 1, agentRepliesPerMonth: 1000 },
  studio: { sites: 50, seats: 5, agentRepliesPerMonth: 5000 },
};

/** On any plan. An invite holds no seat until it is accepted. */
export const MAX_PENDING_INVITES = 20;

export const PAID_PLAN_IDS = ['creator', 'studio'] as const;
export type PaidPlanId = (typeof PAID_PLAN_IDS)[number];

export const BILLING_PERIODS = ['monthly', 'yearly'] as const;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];

export const PLAN_CURRENCY = 'USD';
export const PLAN_PRICES: Record<PaidPlanId, Record<BillingPeriod, string>> = {
  creator: { monthly: '19.00', yearly: '190.00' },
  studio: { monthly: '59.00', yearly: '590.00' },
};

export interface Subscription {
  plan: PlanId;
  planPeriodEnd: string | null;
}

export interface AgentUsage {
  agentRepliesUsed: number;
  usageMonth: string;
}

/** Whether the agent can answer on a site now or, if not, the error code that says why. */
export type AgentStanding = 'ready' | 'agent_off' | 'agent_not_in_plan' | 'agent_quota_spent';

/** A paid plan falls back to Free when its period ends. */
export function planInForce({ plan, planPeriodEnd }: Subscription, now: Date): PlanId {
  return planPeriodEnd !== null && new Date(planPeriodEnd) <= now ? 'free' : plan;
}

/** Quotas run by calendar month in UTC, written "2027-01". */
export function usageMonthOf(now: Date): string {
  return now.toISOString().slice(0, 'YYYY-MM'.length);
}

export function agentRepliesThisMonth(usage: AgentUsage, now: Date): number {
  return usage.usageMonth === usageMonthOf(now) ? usage.agentRepliesUsed : 0;
}

export function agentStanding(
  site: { agentEnabled: boolean },
  account: Subscription & AgentUsage,
  now: Date,
): AgentStanding {
  const quota = PLANS[planInForce(account, now)].agentRepliesPerMonth;
  if (quota === 0) return 'agent_not_in_plan';
  if (!site.agentEnabled) return 'agent_off';
  return agentRepliesThisMonth(account, now) < quota ? 'ready' : 'agent_quota_spent';
}

/** Shopify's plans are changed in Shopify, for as long as they last. */
export function isBilledByShopify(
  account: Subscription & { planSource: string },
  now: Date,
): boolean {
  return account.planSource === 'shopify' && planInForce(account, now) !== 'free';
}

import type { Account, BillingPeriod, Offer, PaidPlanId } from '@live-chat/protocol';

export type Entitlement = Pick<Account, 'plan' | 'planSource' | 'planPeriodEnd'>;

export type FinalOutcome =
  | { type: 'granted'; entitlement: Entitlement }
  | { type: 'cancelled' | 'refused' | 'nothingToRestore' };

/** A slow payment has begun, and ends later. */
export type Outcome = FinalOutcome | { type: 'slow'; settled: Promise<FinalOutcome> };

/** A store that sells plans. Calls throw only when the store or the server cannot be reached. */
export interface Billing {
  getOffers(): Promise<Offer[]>;
  purchase(planId: PaidPlanId, period: BillingPeriod): Promise<Outcome>;
  restore(): Promise<FinalOutcome>;
  currentEntitlement(): Promise<Entitlement>;
}

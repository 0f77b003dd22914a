import { z } from 'zod';
import { BILLING_PERIODS, PAID_PLAN_IDS } from '../plans';

export const purchaseSchema = z.object({
  planId: z.enum(PAID_PLAN_IDS),
  period: z.enum(BILLING_PERIODS),
});
export type Purchase = z.infer<typeof purchaseSchema>;

export const offerSchema = purchaseSchema.extend({
  /** A decimal such as "19.00". */
  price: z.string(),
  currency: z.string(),
});
export type Offer = z.infer<typeof offerSchema>;

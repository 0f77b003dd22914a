import { z } from 'zod';
import { LOCALES } from '../locales';
import { PLAN_IDS } from '../plans';
import { counterSchema, idSchema, timestampSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  locale: z.enum(LOCALES),
  theme: z.enum(['system', 'dark', 'light']),
});
export type User = z.infer<typeof userSchema>;

export const accountSchema = z.object({
  id: idSchema,
  ownerUserId: idSchema,
  plan: z.enum(PLAN_IDS),
  planSource: z.enum(['none', 'store', 'shopify']),
  planPeriodEnd: timestampSchema.nullable(),
  agentRepliesUsed: counterSchema,
  usageMonth: z.string(),
});
export type Account = z.infer<typeof accountSchema>;

/** The signed-in user and the account they own. */
export const meSchema = z.object({ user: userSchema, account: accountSchema });
export type Me = z.infer<typeof meSchema>;

import { z } from 'zod';
import { LOCALES } from '../locales';
import { PLAN_IDS } from '../plans';
import { counterSchema, idSchema, timestampSchema } from './common';

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  /** The language that the user reads in, and so that of their translations and emails. */
  locale: z.enum(LOCALES),
  /** Null while `locale` follows the device in use. */
  chosenLocale: z.enum(LOCALES).nullable(),
  theme: z.enum(['system', 'dark', 'light']),
});
export type User = z.infer<typeof userSchema>;

export const userChangesSchema = z
  .object({
    /** A choice for all of the user's devices. Null goes back to following the device. */
    locale: userSchema.shape.chosenLocale,
    /** The language of the device in use, which counts while none is chosen. */
    deviceLocale: userSchema.shape.locale,
    theme: userSchema.shape.theme,
  })
  .partial();
export type UserChanges = z.infer<typeof userChangesSchema>;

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

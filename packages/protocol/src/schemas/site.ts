import { z } from 'zod';
import { BUBBLE_STYLES } from '../bubble-styles';
import { hostOf } from '../domains';
import { LIMITS } from '../limits';
import { idSchema, nameSchema, textSchema, timestampSchema } from './common';

export const domainSchema = z
  .string()
  .max(LIMITS.url)
  .overwrite((address) => hostOf(address) ?? '')
  .min(1, 'Enter a domain such as shop.com')
  .max(253);

const domainsSchema = z
  .array(domainSchema)
  .max(LIMITS.domainsPerSite)
  .overwrite((domains) => [...new Set(domains)]);

export const newSiteSchema = z.object({ name: nameSchema, domains: domainsSchema.default([]) });
export type NewSite = z.input<typeof newSiteSchema>;

const siteSettingsSchema = z.object({
  name: nameSchema,
  domains: domainsSchema,
  bubbleStyle: z.enum(BUBBLE_STYLES),
  color: z.string().regex(/^#[\da-fA-F]{6}$/, 'Enter a colour such as #EFA04E'),
  welcomeMessage: textSchema.max(LIMITS.welcomeMessage),
  agentEnabled: z.boolean(),
  agentInstructions: textSchema.max(LIMITS.agentInstructions),
});

export const siteChangesSchema = siteSettingsSchema.partial();
export type SiteChanges = z.input<typeof siteChangesSchema>;

export const siteSchema = siteSettingsSchema.extend({
  id: idSchema,
  accountId: idSchema,
  publicKey: z.string(),
  snippet: z.string(),
  trackingSnippet: z.string(),
  /** The caller's role in the account that holds the site. */
  role: z.enum(['owner', 'member']),
  /** Past the plan's limit: history can be read, and nothing can be written. */
  readOnly: z.boolean(),
  /** Whether the agent can answer now or, if not, why. */
  agentStanding: z.enum(['ready', 'agent_off', 'agent_not_in_plan', 'agent_quota_spent']),
  /** When the bubble first loaded on a listed domain. */
  installedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Site = z.infer<typeof siteSchema>;

export const signedLinkSchema = z.object({ url: z.string(), expiresAt: timestampSchema });
export type SignedLink = z.infer<typeof signedLinkSchema>;

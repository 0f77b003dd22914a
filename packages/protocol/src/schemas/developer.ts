import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema, webAddressSchema } from './common';

export const newApiKeySchema = z.object({ name: nameSchema });
export type NewApiKey = z.input<typeof newApiKeySchema>;

export const apiKeySchema = newApiKeySchema.extend({
  id: idSchema,
  accountId: idSchema,
  /** The start of the secret, by which to recognise it. */
  prefix: z.string(),
  createdAt: timestampSchema,
});
export type ApiKey = z.infer<typeof apiKeySchema>;

export const createdApiKeySchema = apiKeySchema.extend({ secret: z.string() });
export type CreatedApiKey = z.infer<typeof createdApiKeySchema>;

export const CHANNEL_EVENTS = ['new_conversation', 'visitor_message', 'needs_human'] as const;
export type ChannelEvent = (typeof CHANNEL_EVENTS)[number];

const channelSettingsSchema = z.object({
  name: nameSchema,
  /** Where events are posted. Null for a channel that only receives. */
  url: webAddressSchema.nullable(),
  events: z
    .array(z.enum(CHANNEL_EVENTS))
    .overwrite((events) => CHANNEL_EVENTS.filter((event) => events.includes(event))),
});

export const newChannelSchema = channelSettingsSchema.extend({
  name: nameSchema.default('Webhook'),
  url: channelSettingsSchema.shape.url.default(null),
  events: channelSettingsSchema.shape.events.default([...CHANNEL_EVENTS]),
});

export const channelChangesSchema = channelSettingsSchema.partial();
export type ChannelSettings = z.infer<typeof channelSettingsSchema>;

const channelResultSchema = z.object({
  /** `blocked` is an address that this server may not call. `failed` may pass, and is retried. */
  outcome: z.enum(['delivered', 'refused', 'failed', 'blocked']),
  /** The HTTP status, if there was an answer. */
  status: z.int().nullable(),
  at: timestampSchema,
});
export type ChannelResult = z.infer<typeof channelResultSchema>;

export const channelSchema = channelSettingsSchema.extend({
  id: idSchema,
  accountId: idSchema,
  url: z.string().nullable(),
  /** The secret address that takes Slack-style payloads. */
  inboundUrl: z.string(),
  lastResult: channelResultSchema.nullable(),
  createdAt: timestampSchema,
});
export type Channel = z.infer<typeof channelSchema>;

/** What a channel's inbound address received, as plain text. */
export const channelEntrySchema = z.object({
  id: idSchema,
  channelId: idSchema,
  text: z.string(),
  createdAt: timestampSchema,
});
export type ChannelEntry = z.infer<typeof channelEntrySchema>;

export const DEVELOPER_LIMITS = { keys: 20, channels: 10, entriesPerChannel: 100 } as const;

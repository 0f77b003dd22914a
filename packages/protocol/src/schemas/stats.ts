import { z } from 'zod';
import { idSchema, publicKeySchema, textSchema } from './common';

const countSchema = z.int().nonnegative();
const dateSchema = z.iso.date();

function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return true;
  } catch {
    return false;
  }
}

/** The period ends with today. */
export const periodSchema = z.object({
  days: z.enum(['7', '30']).default('7').transform(Number),
});

export const statsQuerySchema = periodSchema.extend({
  timeZone: z
    .string()
    .max(64)
    .refine(isTimeZone, 'Give a time zone such as Europe/Paris')
    .default('UTC'),
  /** Without it, every site that the caller may see. */
  siteId: idSchema.optional(),
});
export type StatsQuery = z.infer<typeof statsQuerySchema>;

const activitySchema = z.object({
  /** Those that began in the period. */
  conversations: countSchema,
  /** From visitors, the team and the agent. */
  messages: countSchema,
  agentReplies: countSchema,
  handovers: countSchema,
});
export type Activity = z.infer<typeof activitySchema>;

export const statsSchema = z.object({
  totals: activitySchema,
  /** Oldest first. */
  days: z.array(activitySchema.extend({ date: dateSchema })),
  /** The whole account's agent replies this month. Null unless the caller owns one of the sites. */
  quota: z.object({ used: countSchema, limit: countSchema }).nullable(),
});
export type Stats = z.infer<typeof statsSchema>;

export const hitSchema = z.object({
  publicKey: publicKeySchema,
  kind: z.enum(['page', 'event']),
  /** A page's path or an event's name. */
  name: textSchema.trim().min(1).max(200),
});
export type Hit = z.infer<typeof hitSchema>;

/** Most counted first. A null name stands for all that are not listed. */
const rankingSchema = z.array(z.object({ name: z.string().nullable(), count: countSchema }));

export const trafficSchema = z.object({
  /** Days in UTC, oldest first. */
  days: z.array(z.object({ date: dateSchema, pageViews: countSchema, events: countSchema })),
  pages: rankingSchema,
  events: rankingSchema,
});
export type Traffic = z.infer<typeof trafficSchema>;

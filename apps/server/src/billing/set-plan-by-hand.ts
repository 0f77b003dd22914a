import { EventEmitter } from 'node:events';
import { isBilledByShopify, PLAN_IDS } from '@live-chat/protocol';
import { emailSchema } from '@live-chat/protocol/schemas';
import { z } from 'zod';
import { lockAccount } from '../accounts/lock-account';
import type { ServerEvents } from '../context';
import { openDatabase, type Tx } from '../db/database';
import { transact } from '../db/transaction';
import { createApp } from '../http/app';
import { JobQueue } from '../jobs/job-queue';
import type { Settings } from '../settings';
import { planNoticeJob, writePlan, type PlanContext } from './set-plan';

const argumentsSchema = z.tuple([emailSchema, z.enum(PLAN_IDS), z.iso.date().optional()]);
const USAGE = `Usage: set-plan <email> <${PLAN_IDS.join('|')}> [end date, as 2030-12-31]`;

/** The operator's command. It works beside a running server, and returns what it did. */
export async function setPlanByHand(settings: Settings, words: string[]): Promise<string> {
  const parsed = argumentsSchema.safeParse(words);
  if (!parsed.success) throw new Error(USAGE);
  const [email, plan, endDate] = parsed.data;
  const now = (): Date => new Date();
  const planPeriodEnd = plan === 'free' || !endDate ? null : new Date(endDate).toISOString();
  if (planPeriodEnd !== null && planPeriodEnd <= now().toISOString())
    throw new Error('The end date must lie ahead.');

  const { log } = createApp(settings);
  const db = await openDatabase(settings, log);
  const events = new EventEmitter<ServerEvents>();
  const context: PlanContext = { db, now, events, jobs: new JobQueue(db, log, now) };
  await transact(db, async (tx) => {
    const accountId = await lockAccountOf(tx, email, now());
    await writePlan(context, tx, accountId, { plan, planSource: 'none', planPeriodEnd });
    // This process has no sockets, so the server is left a job.
    await planNoticeJob(context)(tx, { accountId });
  }).finally(() => db.destroy());
  return `${email} is on ${plan}${planPeriodEnd ? ` until ${planPeriodEnd}` : ''}.`;
}

async function lockAccountOf(tx: Tx, email: string, now: Date): Promise<string> {
  const user = await tx
    .selectFrom('users')
    .select('id')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) throw new Error(`Nobody has signed in as ${email} yet.`);
  const account = await lockAccount(tx, { ownerUserId: user.id });
  if (isBilledByShopify(account, now)) throw new Error('Shopify bills this plan. Change it there.');
  return account.id;
}

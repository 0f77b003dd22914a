import {
  agentStanding,
  ApiError,
  planInForce,
  PLANS,
  type AgentStanding,
  type PlanLimits,
  type Site,
  type Subscription,
} from '@live-chat/protocol';
import { sql } from 'kysely';
import type { Db } from '../db/database';

export interface SiteAccess {
  userId: string;
  siteId: string;
  accountId: string;
  role: Site['role'];
  /** Past the plan's limit: history can be read, and nothing can be written. */
  readOnly: boolean;
}

/** Give users, a site or both. `accountId` keeps an API key to its own account. */
type AccessQuery = { userIds?: readonly string[]; siteId?: string; accountId?: string } & (
  { userIds: readonly string[] } | { siteId: string }
);

const sitesAhead = sql<number>`(
  select count(*) from sites as older
  where older.account_id = sites.account_id and older.ordinal < sites.ordinal
)`.as('sitesAhead');

export const seatsAhead = sql<number>`(
  select count(*) from memberships as earlier
  where earlier.account_id = memberships.account_id and earlier.ordinal < memberships.ordinal
)`.as('seatsAhead');

export function limitsInForce(account: Subscription, now: Date): PlanLimits {
  return PLANS[planInForce(account, now)];
}

export function hasSeat(member: Subscription & { seatsAhead: number }, now: Date): boolean {
  return member.seatsAhead < limitsInForce(member, now).seats;
}

function isReadOnly(site: Subscription & { sitesAhead: number }, now: Date): boolean {
  return site.sitesAhead >= limitsInForce(site, now).sites;
}

/**
 * The one rule for who may see which site: an owner sees all of the account's, and a member
 * who has a seat in the plan sees those assigned. One query, oldest site first.
 */
export async function siteAccess(
  db: Db,
  { userIds, siteId, accountId }: AccessQuery,
  now: Date,
): Promise<SiteAccess[]> {
  if (userIds?.length === 0) return [];
  let query = db
    .selectFrom('memberships')
    .innerJoin('accounts', 'accounts.id', 'memberships.accountId')
    .innerJoin('sites', 'sites.accountId', 'memberships.accountId')
    .leftJoin('membershipSites as assigned', (join) =>
      join
        .onRef('assigned.siteId', '=', 'sites.id')
        .onRef('assigned.userId', '=', 'memberships.userId'),
    )
    .select(['memberships.userId', 'sites.id as siteId', 'sites.accountId', 'role'])
    .select(['plan', 'planPeriodEnd', sitesAhead, seatsAhead])
    .where((eb) => eb('role', '=', 'owner').or('assigned.siteId', 'is not', null))
    .orderBy('sites.createdAt')
    .orderBy('sites.ordinal');
  if (userIds) query = query.where('memberships.userId', 'in', userIds);
  if (siteId !== undefined) query = query.where('sites.id', '=', siteId);
  if (accountId !== undefined) query = query.where('sites.accountId', '=', accountId);

  return (await query.execute())
    .filter((row) => hasSeat(row, now))
    .map((row) => ({
      userId: row.userId,
      siteId: row.siteId,
      accountId: row.accountId,
      role: row.role,
      readOnly: isReadOnly(row, now),
    }));
}

/** Someone else's site gets the same answer as one that does not exist. */
export async function requireSiteAccess(
  db: Db,
  { userId, siteId, accountId }: { userId: string; siteId: string; accountId?: string },
  now: Date,
): Promise<SiteAccess> {
  const [access] = await siteAccess(db, { userIds: [userId], siteId, accountId }, now);
  if (!access) throw new ApiError('not_found', 'There is no such site');
  return access;
}

export function requireWritable({ readOnly }: { readOnly: boolean }): void {
  if (readOnly)
    throw new ApiError('site_read_only', "This site is past the plan's limit and is read-only");
}

export interface SiteStanding {
  accountId: string;
  readOnly: boolean;
  agent: AgentStanding;
}

/** What the plan allows on each of these sites, whoever asks. */
export async function siteStandings(
  db: Db,
  siteIds: readonly string[],
  now: Date,
): Promise<Map<string, SiteStanding>> {
  if (siteIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('sites')
    .innerJoin('accounts', 'accounts.id', 'sites.accountId')
    .select(['sites.id', 'accountId', 'agentEnabled', sitesAhead])
    .select(['plan', 'planPeriodEnd', 'agentRepliesUsed', 'usageMonth'])
    .where('sites.id', 'in', siteIds)
    .execute();
  return new Map(
    rows.map((row) => [
      row.id,
      {
        accountId: row.accountId,
        readOnly: isReadOnly(row, now),
        agent: agentStanding({ agentEnabled: row.agentEnabled === 1 }, row, now),
      },
    ]),
  );
}

export async function siteStanding(db: Db, siteId: string, now: Date): Promise<SiteStanding> {
  const standing = (await siteStandings(db, [siteId], now)).get(siteId);
  if (!standing) throw new ApiError('not_found', 'There is no such site');
  return standing;
}

import { randomUUID } from 'node:crypto';
import { ApiError, type Site, type SiteChanges } from '@live-chat/protocol';
import {
  limitsInForce,
  requireSiteAccess,
  requireWritable,
  siteAccess,
  siteStanding,
  siteStandings,
  type SiteAccess,
} from '../access/site-access';
import { lockAccount } from '../accounts/lock-account';
import type { Context } from '../context';
import type { Db, Tx } from '../db/database';
import type { SiteRow } from '../db/tables/sites';
import { afterCommit, transact } from '../db/transaction';
import type { Actor } from '../http/guard';
import { randomToken } from '../identity/secret';
import { trackingSnippet } from '../tracking/snippet';
import { domainsOf } from './admission';

export type SiteOfActor = Actor & { siteId: string };

const NEW_SITE_SETTINGS = {
  bubbleStyle: 'soft',
  color: '#EFA04E',
  // Left empty, the bubble greets visitors in their own language.
  welcomeMessage: '',
  agentEnabled: 0,
  agentInstructions: '',
} as const;

/** A site that was deleted since its grant was read is left out. */
async function loadSites({ db, now, publicUrl }: Context, grants: SiteAccess[]): Promise<Site[]> {
  if (grants.length === 0) return [];
  const siteIds = grants.map(({ siteId }) => siteId);
  const rows = await db.selectFrom('sites').selectAll().where('id', 'in', siteIds).execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const standings = await siteStandings(db, siteIds, now());
  return grants.flatMap(({ siteId, role, readOnly }) => {
    const row = rowsById.get(siteId);
    const standing = standings.get(siteId);
    if (!row || !standing) return [];
    return { ...describe(row, publicUrl()), role, readOnly, agentStanding: standing.agent };
  });
}

function describe(
  row: SiteRow,
  publicUrl: string,
): Omit<Site, 'role' | 'readOnly' | 'agentStanding'> {
  return {
    ...row,
    domains: domainsOf(row),
    agentEnabled: row.agentEnabled === 1,
    snippet: `<script async src="${publicUrl}/bubble.js" data-site="${row.publicKey}"></script>`,
    trackingSnippet: trackingSnippet(publicUrl, row.publicKey),
  };
}

/** From every account that the caller may see, oldest first. */
export async function listSites(context: Context, { userId, accountId }: Actor): Promise<Site[]> {
  const { db, now } = context;
  return loadSites(context, await siteAccess(db, { userIds: [userId], accountId }, now()));
}

export async function readSite(context: Context, target: SiteOfActor): Promise<Site> {
  const access = await requireSiteAccess(context.db, target, context.now());
  const [site] = await loadSites(context, [access]);
  if (!site) throw new ApiError('not_found', 'There is no such site');
  return site;
}

export async function requireSiteOwner(
  db: Db,
  target: SiteOfActor,
  now: Date,
): Promise<SiteAccess> {
  const access = await requireSiteAccess(db, target, now);
  if (access.role !== 'owner') throw new ApiError('forbidden', 'Only the owner can change a site');
  return access;
}

/** Adds a site to the account that the user owns. */
export async function createSite(
  context: Context,
  userId: string,
  { name, domains }: Pick<Site, 'name' | 'domains'>,
): Promise<Site> {
  const siteId = randomUUID();
  await transact(context.db, async (tx) => {
    const place = await takePlaceInPlan(tx, userId, context.now());
    await tx
      .insertInto('sites')
      .values({
        ...NEW_SITE_SETTINGS,
        ...place,
        id: siteId,
        name,
        domains: JSON.stringify(domains),
        publicKey: randomToken(12),
        createdAt: context.now().toISOString(),
      })
      .execute();
    await announceSiteChange(context, tx, siteId);
  });
  return readSite(context, { userId, siteId });
}

async function takePlaceInPlan(
  tx: Tx,
  userId: string,
  now: Date,
): Promise<Pick<SiteRow, 'accountId' | 'ordinal'>> {
  const account = await lockAccount(tx, { ownerUserId: userId });
  const sites = await tx
    .selectFrom('sites')
    .select('ordinal')
    .where('accountId', '=', account.id)
    .execute();
  const limit = limitsInForce(account, now).sites;
  if (sites.length >= limit) {
    throw new ApiError(
      'plan_limit',
      `This plan's limit of sites is ${limit}. Upgrade to add another.`,
    );
  }
  return {
    accountId: account.id,
    ordinal: Math.max(0, ...sites.map(({ ordinal }) => ordinal)) + 1,
  };
}

export async function changeSite(
  context: Context,
  target: SiteOfActor,
  changes: SiteChanges,
): Promise<Site> {
  const { domains, agentEnabled, ...plainChanges } = changes;
  await transact(context.db, async (tx) => {
    await requireMayChange(tx, target, changes, context.now());
    if (Object.keys(changes).length === 0) return;
    await tx
      .updateTable('sites')
      .set({
        ...plainChanges,
        ...(domains && { domains: JSON.stringify(domains) }),
        ...(agentEnabled !== undefined && { agentEnabled: agentEnabled ? 1 : 0 }),
      })
      .where('id', '=', target.siteId)
      .execute();
    await announceSiteChange(context, tx, target.siteId);
  });
  return readSite(context, target);
}

async function requireMayChange(
  tx: Tx,
  target: SiteOfActor,
  changes: SiteChanges,
  now: Date,
): Promise<void> {
  requireWritable(await requireSiteOwner(tx, target, now));
  if (
    changes.agentEnabled &&
    (await siteStanding(tx, target.siteId, now)).agent === 'agent_not_in_plan'
  ) {
    throw new ApiError('agent_not_in_plan', 'The agent needs the Creator or Studio plan');
  }
}

export async function markInstalled(context: Context, siteId: string): Promise<void> {
  await transact(context.db, async (tx) => {
    await tx
      .updateTable('sites')
      .set({ installedAt: context.now().toISOString() })
      .where('id', '=', siteId)
      .where('installedAt', 'is', null)
      .execute();
    await announceSiteChange(context, tx, siteId);
  });
}

export async function announceSiteChange(
  { events, now }: Context,
  tx: Tx,
  siteId: string,
): Promise<void> {
  const userIds = (await siteAccess(tx, { siteId }, now())).map(({ userId }) => userId);
  afterCommit(tx, () => events.emit('access:changed', userIds));
}

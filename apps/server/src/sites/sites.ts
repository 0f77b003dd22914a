import { randomUUID } from 'node:crypto';
import { ApiError, type Site, type SiteChanges } from '@live-chat/protocol';
import {
  limitsInForce,
  requireSiteAccess,
  requireWritable,
  siteAccess,
  siteStanding,
  type SiteAccess,
} from '../access/site-access';
import type { Context } from '../context';
import type { Tx } from '../db/database';
import type { SiteRow } from '../db/tables/sites';
import { afterCommit, transact } from '../db/transaction';
import { randomToken } from '../identity/secret';
import { trackingSnippet } from '../tracking/snippet';
import { domainsOf } from './admission';

type SiteOfUser = Pick<SiteAccess, 'userId' | 'siteId'>;

const NEW_SITE_SETTINGS = {
  bubbleStyle: 'soft',
  color: '#EFA04E',
  // Left empty, the bubble greets visitors in their own language.
  welcomeMessage: '',
  agentEnabled: 0,
  agentInstructions: '',
} as const;

function toSite(row: SiteRow, { role, readOnly }: SiteAccess, publicUrl: string): Site {
  return {
    ...row,
    domains: domainsOf(row),
    agentEnabled: row.agentEnabled === 1,
    snippet: `<script async src="${publicUrl}/bubble.js" data-site="${row.publicKey}"></script>`,
    trackingSnippet: trackingSnippet(publicUrl, row.publicKey),
    role,
    readOnly,
  };
}

/** From every account that the user is in, oldest first. */
export async function listSites({ db, now, publicUrl }: Context, userId: string): Promise<Site[]> {
  const grants = await siteAccess(db, { userIds: [userId] }, now());
  if (grants.length === 0) return [];
  const siteIds = grants.map(({ siteId }) => siteId);
  const rows = await db.selectFrom('sites').selectAll().where('id', 'in', siteIds).execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  return grants.flatMap((grant) => {
    const row = rowsById.get(grant.siteId);
    return row ? toSite(row, grant, publicUrl()) : [];
  });
}

export async function readSite({ db, now, publicUrl }: Context, target: SiteOfUser): Promise<Site> {
  const access = await requireSiteAccess(db, target, now());
  const row = await db
    .selectFrom('sites')
    .selectAll()
    .where('id', '=', target.siteId)
    .executeTakeFirstOrThrow();
  return toSite(row, access, publicUrl());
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

/** Locks the account, so that requests which arrive together are counted one after another. */
async function takePlaceInPlan(
  tx: Tx,
  userId: string,
  now: Date,
): Promise<Pick<SiteRow, 'accountId' | 'ordinal'>> {
  const account = await tx
    .selectFrom('accounts')
    .selectAll()
    .where('ownerUserId', '=', userId)
    .forUpdate()
    .executeTakeFirstOrThrow();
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
  target: SiteOfUser,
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
  target: SiteOfUser,
  changes: SiteChanges,
  now: Date,
): Promise<void> {
  const access = await requireSiteAccess(tx, target, now);
  if (access.role !== 'owner') throw new ApiError('forbidden', 'Only the owner can change a site');
  requireWritable(access);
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

async function announceSiteChange({ events, now }: Context, tx: Tx, siteId: string): Promise<void> {
  const userIds = (await siteAccess(tx, { siteId }, now())).map(({ userId }) => userId);
  afterCommit(tx, () => events.emit('access:changed', userIds));
}

import { randomUUID } from 'node:crypto';
import {
  ApiError,
  MAX_PENDING_INVITES,
  type Invite,
  type InvitePreview,
  type Membership,
} from '@live-chat/protocol';
import { lockAccount } from '../accounts/lock-account';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { InviteRow } from '../db/tables/team';
import { transact } from '../db/transaction';
import { DAY_MS, isoAfter } from '../time';
import { announceToTeam } from './announce-team';
import { admitMember, readMembership, requireFreeSeat, requireOwnSites } from './members';

const LIFETIME_MS = 7 * DAY_MS;

interface OpenInvite extends InviteRow {
  ownerEmail: string;
  sites: { id: string; name: string }[];
}

/** Made from the id and the server's secret: the owner can see it again, and no table holds it. */
function tokenOf({ signer }: Context, inviteId: string): string {
  // Chat apps cut a final "-" or "_" off a link.
  return signer.hash(`invite:${inviteId}`).replace(/[-_]/g, '');
}

function toInvite(context: Context, row: InviteRow, siteIds: string[]): Invite {
  const token = tokenOf(context, row.id);
  return { ...row, siteIds, token, url: `${context.publicUrl()}/invite/${token}` };
}

/** Those that are neither used nor expired, oldest first. */
async function openInvites(
  db: Db,
  which: { ownerUserId: string } | { tokenHash: string },
  now: Date,
): Promise<OpenInvite[]> {
  const invites = await db
    .selectFrom('invites')
    .innerJoin('accounts', 'accounts.id', 'invites.accountId')
    .innerJoin('users', 'users.id', 'accounts.ownerUserId')
    .selectAll('invites')
    .select('email as ownerEmail')
    .where((eb) => eb.and(which))
    .where('usedAt', 'is', null)
    .where('expiresAt', '>', now.toISOString())
    .orderBy('invites.createdAt')
    .execute();
  if (invites.length === 0) return [];
  const inviteIds = invites.map(({ id }) => id);
  const sites = await db
    .selectFrom('inviteSites')
    .innerJoin('sites', 'sites.id', 'inviteSites.siteId')
    .select(['inviteId', 'id', 'name'])
    .where('inviteId', 'in', inviteIds)
    .orderBy('ordinal')
    .execute();
  return invites.map((invite) => ({
    ...invite,
    sites: sites.filter(({ inviteId }) => inviteId === invite.id),
  }));
}

const siteIdsOf = ({ sites }: OpenInvite): string[] => sites.map(({ id }) => id);

export async function findOpenInvite(
  { signer, now }: Context,
  db: Db,
  token: string,
): Promise<OpenInvite | undefined> {
  return (await openInvites(db, { tokenHash: signer.hash(token) }, now())).at(0);
}

async function requireOpenInvite(context: Context, db: Db, token: string): Promise<OpenInvite> {
  const invite = await findOpenInvite(context, db, token);
  if (!invite) throw new ApiError('invite_invalid', 'Invite no longer valid');
  return invite;
}

export async function listInvites(context: Context, ownerUserId: string): Promise<Invite[]> {
  const invites = await openInvites(context.db, { ownerUserId }, context.now());
  return invites.map((invite) => toInvite(context, invite, siteIdsOf(invite)));
}

/** An invite holds no seat: the seats are counted again when it is accepted. */
export function createInvite(
  context: Context,
  ownerUserId: string,
  siteIds: string[],
): Promise<Invite> {
  return transact(context.db, async (tx) => {
    const now = context.now();
    const account = await lockAccount(tx, { ownerUserId });
    await requireOwnSites(tx, account.id, siteIds);
    await requireFreeSeat(tx, account, now);
    if ((await openInvites(tx, { ownerUserId }, now)).length >= MAX_PENDING_INVITES) {
      throw new ApiError('conflict', `${MAX_PENDING_INVITES} invites are pending. Revoke one.`);
    }
    const id = randomUUID();
    const row: InviteRow = {
      id,
      accountId: account.id,
      tokenHash: context.signer.hash(tokenOf(context, id)),
      expiresAt: isoAfter(now, LIFETIME_MS),
      usedAt: null,
      createdAt: now.toISOString(),
    };
    await tx.insertInto('invites').values(row).execute();
    if (siteIds.length > 0) {
      await tx
        .insertInto('inviteSites')
        .values(siteIds.map((siteId) => ({ inviteId: id, siteId })))
        .execute();
    }
    return toInvite(context, row, siteIds);
  });
}

export function revokeInvite({ db }: Context, ownerUserId: string, id: string): Promise<void> {
  return transact(db, async (tx) => {
    const { id: accountId } = await lockAccount(tx, { ownerUserId });
    const { numDeletedRows } = await tx
      .deleteFrom('invites')
      .where((eb) => eb.and({ id, accountId }))
      .where('usedAt', 'is', null)
      .executeTakeFirst();
    if (numDeletedRows === 0n) throw new ApiError('not_found', 'There is no such pending invite');
  });
}

export async function previewInvite(context: Context, token: string): Promise<InvitePreview> {
  const { accountId, ownerEmail, sites } = await requireOpenInvite(context, context.db, token);
  return { accountId, ownerEmail, siteNames: sites.map(({ name }) => name) };
}

/** A refusal leaves the invite unused. */
export function acceptInvite(context: Context, userId: string, token: string): Promise<Membership> {
  return transact(context.db, async (tx) => {
    const now = context.now();
    const { accountId } = await requireOpenInvite(context, tx, token);
    const account = await lockAccount(tx, { id: accountId });
    // Again: whoever held the lock may have used or revoked it.
    const invite = await requireOpenInvite(context, tx, token);
    if (account.ownerUserId === userId) throw new ApiError('conflict', 'This is your own invite');
    await admitMember(tx, account, { userId, siteIds: siteIdsOf(invite) }, now);
    await tx
      .updateTable('invites')
      .set({ usedAt: now.toISOString() })
      .where('id', '=', invite.id)
      .execute();
    await announceToTeam(context, tx, accountId);
    return readMembership(tx, { accountId, userId }, now);
  });
}

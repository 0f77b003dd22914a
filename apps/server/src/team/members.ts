import { ApiError, type Account, type Membership } from '@live-chat/protocol';
import { hasSeat, limitsInForce, seatsAhead } from '../access/site-access';
import { lockAccount } from '../accounts/lock-account';
import type { Context } from '../context';
import type { Db, Tx } from '../db/database';
import { transact } from '../db/transaction';
import { announceToTeam } from './announce-team';

type Seat = Pick<Membership, 'accountId' | 'userId'>;

/** Picks an owner's team, the teams that a user is in, or one place in one team. */
type Which = { ownerUserId: string } | { userId: string; accountId?: string };

/** In the order of joining. */
export async function listMemberships(db: Db, which: Which, now: Date): Promise<Membership[]> {
  const rows = await db
    .selectFrom('memberships')
    .innerJoin('accounts', 'accounts.id', 'memberships.accountId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('users as owner', 'owner.id', 'accounts.ownerUserId')
    .select(['accountId', 'userId', 'role', 'users.email', 'users.displayName'])
    .select(['owner.email as ownerEmail', 'plan', 'planPeriodEnd', seatsAhead])
    .where((eb) => eb.and(which))
    .orderBy('memberships.ordinal')
    .execute();
  const assigned = await db
    .selectFrom('membershipSites')
    .innerJoin('accounts', 'accounts.id', 'membershipSites.accountId')
    .select(['accountId', 'userId', 'siteId'])
    .where((eb) => eb.and(which))
    .execute();
  return rows.map((row) => ({
    ...row,
    siteIds: assigned
      .filter(({ accountId, userId }) => accountId === row.accountId && userId === row.userId)
      .map(({ siteId }) => siteId),
    suspended: !hasSeat(row, now),
  }));
}

export async function readMembership(db: Db, seat: Seat, now: Date): Promise<Membership> {
  const [membership] = await listMemberships(db, seat, now);
  if (!membership) throw new ApiError('not_found', 'There is no such member');
  return membership;
}

/** Someone else's site gets the same answer as one that does not exist. */
export async function requireOwnSites(tx: Tx, accountId: string, siteIds: string[]): Promise<void> {
  const own = await tx
    .selectFrom('sites')
    .select('id')
    .where('accountId', '=', accountId)
    .execute();
  const ownIds = new Set(own.map(({ id }) => id));
  if (!siteIds.every((id) => ownIds.has(id)))
    throw new ApiError('not_found', 'There is no such site');
}

/** Returns the next member's place in the order of joining. Lock the account first. */
export async function requireFreeSeat(tx: Tx, account: Account, now: Date): Promise<number> {
  const team = await tx
    .selectFrom('memberships')
    .select('ordinal')
    .where('accountId', '=', account.id)
    .execute();
  const { seats } = limitsInForce(account, now);
  if (team.length >= seats) {
    throw new ApiError('plan_limit', `This plan's limit of people is ${seats}, with the owner.`);
  }
  return Math.max(...team.map(({ ordinal }) => ordinal)) + 1;
}

/** Gives a user these sites, beside any that they have, and a seat if they have none. */
export async function admitMember(
  tx: Tx,
  account: Account,
  { userId, siteIds }: Pick<Membership, 'userId' | 'siteIds'>,
  now: Date,
): Promise<void> {
  const seat = { accountId: account.id, userId };
  const [existing] = await listMemberships(tx, seat, now);
  if (!existing) {
    const ordinal = await requireFreeSeat(tx, account, now);
    await tx
      .insertInto('memberships')
      .values({ ...seat, role: 'member', ordinal, createdAt: now.toISOString() })
      .execute();
  }
  await addSites(tx, seat, siteIds);
}

async function addSites(tx: Tx, seat: Seat, siteIds: string[]): Promise<void> {
  if (siteIds.length === 0) return;
  await tx
    .insertInto('membershipSites')
    .values(siteIds.map((siteId) => ({ ...seat, siteId })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

interface MemberOfOwner {
  ownerUserId: string;
  userId: string;
}

async function lockSeat(tx: Tx, { ownerUserId, userId }: MemberOfOwner, now: Date): Promise<Seat> {
  const seat = { accountId: (await lockAccount(tx, { ownerUserId })).id, userId };
  if ((await readMembership(tx, seat, now)).role === 'owner')
    throw new ApiError('forbidden', 'The owner stays in the team, and sees every site');
  return seat;
}

/** Replaces the sites that a member sees. */
export function assignSites(
  context: Context,
  member: MemberOfOwner,
  siteIds: string[],
): Promise<Membership> {
  return transact(context.db, async (tx) => {
    const seat = await lockSeat(tx, member, context.now());
    await requireOwnSites(tx, seat.accountId, siteIds);
    await tx
      .deleteFrom('membershipSites')
      .where((eb) => eb.and(seat))
      .execute();
    await addSites(tx, seat, siteIds);
    await announceToTeam(context, tx, seat.accountId);
    return readMembership(tx, seat, context.now());
  });
}

export function removeMember(context: Context, member: MemberOfOwner): Promise<void> {
  return transact(context.db, async (tx) => {
    const seat = await lockSeat(tx, member, context.now());
    // First, so that the member who leaves is told too.
    await announceToTeam(context, tx, seat.accountId);
    await tx
      .deleteFrom('memberships')
      .where((eb) => eb.and(seat))
      .execute();
  });
}

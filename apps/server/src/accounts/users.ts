import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  agentRepliesThisMonth,
  LIMITS,
  planInForce,
  usageMonthOf,
  type Locale,
  type Me,
  type UserChanges,
} from '@live-chat/protocol';
import type { Db, Tx } from '../db/database';

/** Returns the id of the user with this address. A new user gets an empty account on Free. */
export async function findOrCreateUser(
  tx: Tx,
  { email, locale }: { email: string; locale: Locale },
  now: Date,
): Promise<string> {
  const id = randomUUID();
  const displayName = email.replace(/@.*/, '').slice(0, LIMITS.name);
  const user = await tx
    .insertInto('users')
    .values({ id, email, displayName, locale, theme: 'system', createdAt: now.toISOString() })
    // An update that changes nothing, so that an existing row is returned too.
    .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
    .returning('id')
    .executeTakeFirstOrThrow();
  if (user.id === id) await createAccount(tx, id, now);
  return user.id;
}

async function createAccount(tx: Tx, userId: string, now: Date): Promise<void> {
  const accountId = randomUUID();
  const createdAt = now.toISOString();
  await tx
    .insertInto('accounts')
    .values({
      id: accountId,
      ownerUserId: userId,
      plan: 'free',
      planSource: 'none',
      agentRepliesUsed: 0,
      usageMonth: usageMonthOf(now),
      createdAt,
    })
    .execute();
  await tx
    .insertInto('memberships')
    .values({ accountId, userId, role: 'owner', ordinal: 0, createdAt })
    .execute();
}

/** Returns whether anything changed. */
export async function changeUser(tx: Tx, userId: string, changes: UserChanges): Promise<boolean> {
  const before = await tx
    .selectFrom('users')
    .select(['locale', 'chosenLocale', 'theme'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  const { locale: chosenLocale = before.chosenLocale, theme = before.theme } = changes;
  const after = {
    locale: chosenLocale ?? changes.deviceLocale ?? before.locale,
    chosenLocale,
    theme,
  };
  if (isDeepStrictEqual(before, after)) return false;
  await tx.updateTable('users').set(after).where('id', '=', userId).execute();
  return true;
}

/** The account is given as it stands now: an ended plan is Free, and a new month starts at 0. */
export async function readMe(db: Db, userId: string, now: Date): Promise<Me> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('ownerUserId', '=', userId)
    .executeTakeFirstOrThrow();
  return {
    user,
    account: {
      ...account,
      plan: planInForce(account, now),
      agentRepliesUsed: agentRepliesThisMonth(account, now),
      usageMonth: usageMonthOf(now),
    },
  };
}

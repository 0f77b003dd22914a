import type { Db, Tx } from '../db/database';

export async function findGoogleUser(db: Db, subject: string): Promise<string | undefined> {
  const identity = await db
    .selectFrom('googleIdentities')
    .select('userId')
    .where('subject', '=', subject)
    .executeTakeFirst();
  return identity?.userId;
}

export async function joinGoogleAccount(tx: Tx, subject: string, userId: string): Promise<void> {
  await tx
    .insertInto('googleIdentities')
    .values({ subject, userId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Only the email that was sent for a Google account joins it. An ordinary sign-in never does. */
export async function confirmGoogleAccount(
  tx: Tx,
  signInHash: string,
  userId: string,
): Promise<void> {
  const waiting = await tx
    .deleteFrom('googleConfirmations')
    .where('signInHash', '=', signInHash)
    .returning('subject')
    .executeTakeFirst();
  if (waiting) await joinGoogleAccount(tx, waiting.subject, userId);
}

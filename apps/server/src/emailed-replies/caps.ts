import { randomUUID } from 'node:crypto';
import type { Context } from '../context';
import { DAY_MS, isoAfter } from '../time';

/** Mails in any 24 hours. Anyone can open a site, and type any address into its bubble. */
export const DAILY_CAPS = { mailbox: 20, site: 500 };

/** "ana+1@" and "ana+2@" are one person. */
const mailboxOf = (address: string): string => address.replace(/\+.*@/, '@');

/** Calls `send` if the caps have room, and says whether they had. A failed send is not counted. */
export async function withinCaps(
  { db, signer, now }: Context,
  { siteId, address }: { siteId: string; address: string },
  send: () => Promise<void>,
): Promise<boolean> {
  const mail = {
    id: randomUUID(),
    siteId,
    mailboxHash: signer.hash(mailboxOf(address)),
    sentAt: now().toISOString(),
  };
  const countWithSame = async (column: 'siteId' | 'mailboxHash'): Promise<number> => {
    const { count } = await db
      .selectFrom('replyMails')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .where(column, '=', mail[column])
      .executeTakeFirstOrThrow();
    return count;
  };

  await db.deleteFrom('replyMails').where('sentAt', '<', isoAfter(now(), -DAY_MS)).execute();
  // Counted after its own row is in, so that mails sent at once cannot pass a cap together.
  await db.insertInto('replyMails').values(mail).execute();
  let isSent = false;
  try {
    if ((await countWithSame('mailboxHash')) > DAILY_CAPS.mailbox) return false;
    if ((await countWithSame('siteId')) > DAILY_CAPS.site) return false;
    await send();
    isSent = true;
    return true;
  } finally {
    if (!isSent) await db.deleteFrom('replyMails').where('id', '=', mail.id).execute();
  }
}

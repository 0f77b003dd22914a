import type { Context } from '../context';
import type { Db } from '../db/database';
import type { VisitorRow } from '../db/tables/chat';
import { transact } from '../db/transaction';
import { html } from '../html/html';
import { mailBody } from '../mail/markup';
import type { ConnectedShop } from '../shop-connections/connections';
import { announceToTeam } from '../team/announce-team';
import { SHOPIFY_STRINGS } from './strings';

/** A customer is the visitors who gave their address. Nothing else ties the two. */
function visitorsOf(db: Db, { siteId }: ConnectedShop, email: string): Promise<VisitorRow[]> {
  return db
    .selectFrom('visitors')
    .selectAll()
    .where((eb) => eb.and({ siteId, email }))
    .execute();
}

async function recordOf(db: Db, visitor: VisitorRow): Promise<object> {
  const { id, name, email, language, currentPageUrl, lastSeenAt } = visitor;
  const messages = await db
    .selectFrom('messages')
    .select(['createdAt', 'sender', 'text'])
    .where('conversationId', '=', id)
    .where('stateChange', 'is', null)
    .orderBy('seq')
    .execute();
  const files = await db
    .selectFrom('uploads')
    .select(['name', 'mime', 'size', 'createdAt'])
    .where((eb) => eb('visitorId', '=', id).or('uploaderId', '=', id))
    .execute();
  return { name, email, language, currentPageUrl, lastSeenAt, messages, files };
}

/** Mails all that the site holds about a customer to its owner, who passes it on. */
export async function exportCustomer(
  { db, mailer }: Context,
  site: ConnectedShop,
  email: string,
): Promise<void> {
  const owner = await db
    .selectFrom('users')
    .select(['email', 'locale'])
    .where('id', '=', site.ownerUserId)
    .executeTakeFirstOrThrow();
  const t = SHOPIFY_STRINGS[owner.locale];
  const visitors = await visitorsOf(db, site, email);
  const records = await Promise.all(visitors.map((visitor) => recordOf(db, visitor)));
  const intro = t.exportIntro(email, site.name);
  const data = records.length > 0 ? JSON.stringify(records, null, 2) : t.exportEmpty;
  await mailer.send({
    to: owner.email,
    subject: t.exportSubject,
    text: `${intro}\n\n${data}`,
    html: mailBody(owner.locale, t.exportSubject, [
      html`<p>${intro}</p>`,
      html`<pre style="white-space: pre-wrap">${data}</pre>`,
    ]),
  });
}

export async function eraseCustomer(
  context: Context,
  site: ConnectedShop,
  email: string,
): Promise<void> {
  for (const { id } of await visitorsOf(context.db, site, email)) {
    do await eraseFiles(context, id);
    while (!(await eraseVisitor(context, site, id)));
  }
}

function filesOf(db: Db, visitorId: string): Promise<{ key: string }[]> {
  return db
    .selectFrom('uploads')
    .select('key')
    .where((eb) => eb('visitorId', '=', visitorId).or('uploaderId', '=', visitorId))
    .execute();
}

async function eraseFiles({ db, files }: Context, visitorId: string): Promise<void> {
  for (const { key } of await filesOf(db, visitorId)) {
    await files.remove(key);
    await db.deleteFrom('uploads').where('key', '=', key).execute();
  }
}

/** Takes the conversation along, and out of the Inbox's counts. False if a file came meanwhile. */
function eraseVisitor(context: Context, site: ConnectedShop, id: string): Promise<boolean> {
  return transact(context.db, async (tx) => {
    await tx.selectFrom('visitors').select('id').where('id', '=', id).forUpdate().execute();
    if ((await filesOf(tx, id)).length > 0) return false;
    const conversation = await tx
      .deleteFrom('conversations')
      .where('id', '=', id)
      .returning(['unreadForTeam', 'state'])
      .executeTakeFirst();
    await tx.deleteFrom('visitors').where('id', '=', id).execute();
    if (!conversation) return true;
    await tx
      .updateTable('inboxCounts')
      .set((eb) => ({
        unread: eb('unread', '-', Number(conversation.unreadForTeam > 0)),
        needsHuman: eb('needsHuman', '-', Number(conversation.state === 'needs_human')),
      }))
      .where('siteId', '=', site.siteId)
      .execute();
    await announceToTeam(context, tx, site.accountId);
    return true;
  });
}

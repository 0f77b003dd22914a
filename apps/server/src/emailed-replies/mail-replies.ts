import { nearestLocale, type Conversation, type Message } from '@live-chat/protocol';
import type { Context } from '../context';
import { messageAmendment } from '../conversations/amend';
import { findConversation } from '../conversations/reads';
import { messageOf } from '../conversations/rows';
import type { ConversationWriter } from '../conversations/writer';
import type { Db } from '../db/database';
import { isUnknownRecipient, type Mail } from '../mail/mailer';
import { domainsOf } from '../sites/admission';
import { HOUR_MS } from '../time';
import { translate } from '../translation/translate';
import { withinCaps } from './caps';
import { replyMail, type MailedReply } from './reply-mail';
import { resumeLink, resumePage } from './resume';
import { awaitsMail, untilMailDue } from './timing';
import { isUnsubscribed, unsubscribeLink } from './unsubscribe';

/** The link shows any earlier ones. */
const REPLIES_PER_MAIL = 20;
const CAPPED_RETRY_MS = HOUR_MS;

async function unseenReplies(db: Db, { id, seenByVisitorSeq }: Conversation): Promise<Message[]> {
  const rows = await db
    .selectFrom('messages')
    .selectAll()
    .where((eb) => eb.and({ conversationId: id, sender: 'member' }))
    .where('seq', '>', seenByVisitorSeq)
    .orderBy('seq', 'desc')
    .limit(REPLIES_PER_MAIL)
    .execute();
  return rows.map(messageOf).reverse();
}

/** A restart may have dropped a translation that was waiting its turn. */
async function inLanguage(
  context: Context,
  { text, attachments, sourceLang, translations }: Message,
  to: string,
  shutdown: AbortSignal,
): Promise<MailedReply> {
  let translation = translations[to];
  if (translation === undefined && sourceLang !== to && text !== '') {
    translation = await translate(context, { text, from: sourceLang, to }, shutdown);
  }
  return { text, attachments, translation: translation === text ? null : (translation ?? null) };
}

/** The same for the same replies, by which a mailbox knows a repeat. */
function messageIdOf({ signer, publicUrl }: Context, address: string, replies: Message[]): string {
  const name = signer.hash([address, ...replies.map(({ id }) => id)].join());
  return `<${name}@${new URL(publicUrl()).hostname}>`;
}

async function composeMail(
  context: Context,
  { siteId, visitor }: Conversation,
  { address, waiting }: { address: string; waiting: Message[] },
  shutdown: AbortSignal,
): Promise<Mail> {
  const site = await context.db
    .selectFrom('sites')
    .selectAll()
    .where('id', '=', siteId)
    .executeTakeFirstOrThrow();
  const page = resumePage(visitor.currentPageUrl, domainsOf(site));
  const locale = nearestLocale(visitor.language);
  const replies: MailedReply[] = [];
  for (const reply of waiting) {
    replies.push(await inLanguage(context, reply, visitor.language, shutdown));
  }
  const mail = replyMail({
    to: address,
    locale,
    siteName: site.name,
    replies,
    resumeUrl: page && (await resumeLink(context, page, { id: visitor.id, email: address })),
    unsubscribeUrl: await unsubscribeLink(context, { siteId, address }, locale),
  });
  return { ...mail, messageId: messageIdOf(context, address, waiting) };
}

/**
 * Mails the replies that a visitor has left unseen, or returns how long to wait before asking
 * again. They are marked only once the mail server has them, so a crash loses none, though one
 * between the two sends the mail again.
 */
export async function mailReplies(
  context: Context,
  writer: ConversationWriter,
  conversationId: string,
  shutdown: AbortSignal,
): Promise<number | undefined> {
  const { db, now, mailer } = context;
  const conversation = await findConversation(db, conversationId);
  const address = conversation?.visitor.email;
  if (!conversation || !address) return undefined;
  const unseen = await unseenReplies(db, conversation);
  const waiting = unseen.filter((reply) => awaitsMail(reply, now()));
  const recipient = { siteId: conversation.siteId, address };
  if (waiting.length === 0 || (await isUnsubscribed(context, recipient))) return undefined;

  const waitMs = untilMailDue(conversation, { unseen, waiting }, now());
  if (waitMs > 0) return waitMs;
  const mail = await composeMail(context, conversation, { address, waiting }, shutdown);
  try {
    if (!(await withinCaps(context, recipient, () => mailer.send(mail)))) return CAPPED_RETRY_MS;
  } catch (error) {
    if (isUnknownRecipient(error)) return undefined;
    throw error;
  }

  const emailedAt = now().toISOString();
  await Promise.all(
    waiting.map((reply) => writer.write(messageAmendment(reply, () => ({ emailedAt })))),
  );
  return undefined;
}

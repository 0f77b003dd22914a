/** Addresses are kept as keyed hashes. */
export interface EmailedReplyTables {
  /** The last day's mails, which the caps count. */
  replyMails: { id: string; siteId: string; mailboxHash: string; sentAt: string };
  unsubscriptions: { siteId: string; addressHash: string };
}

import type { Message } from '@live-chat/protocol';
import type { SiteStanding } from '../access/site-access';
import type { Tx } from '../db/database';
import type { Draft, Member } from './draft';

/** What a change reads besides its conversation. A batch loads each kind in one query. */
export interface Needs {
  /** The acting member's name and sites. */
  memberId?: string;
  /** The stored messages that carry this client id. */
  clientId?: string;
  /** The stored message at this place. */
  seq?: number;
  /** The places of the visitor's unread messages. */
  unread?: boolean;
  /** Sole use of the account's agent quota until the commit. */
  quota?: boolean;
}

/** What was loaded for the changes that share a transaction. */
export interface Batch {
  tx: Tx;
  /** Refuses a user who may not see the conversation, as if it did not exist. */
  requireMember(draft: Draft, userId: string): Member;
  siteOf(draft: Draft): SiteStanding;
  /** Looks among the messages that were asked for and those of this batch. */
  findMessage(draft: Draft, matches: (message: Message) => boolean): Message | undefined;
  /** How many of the visitor's messages come after a place that the team has not passed. */
  unreadAfter(draft: Draft, seq: number): number;
  spendAgentReply(draft: Draft): Promise<void>;
}

/** Something done to one conversation. `ConversationWriter` is the only way to make it happen. */
export interface Change<Result> {
  /** Also the visitor's id, so it is known before their first message. */
  conversationId: string;
  needs?: Needs;
  /**
   * Refuses by throwing an ApiError, before it alters anything.
   * Runs again on a fresh draft if the batch is retried.
   */
  apply(draft: Draft, batch: Batch): Result | Promise<Result>;
}

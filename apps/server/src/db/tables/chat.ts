import type { Conversation, Message, Visitor } from '@live-chat/protocol';

export interface VisitorRow extends Omit<Visitor, 'online'> {
  siteId: string;
  /** The nodes that hold a socket of this visitor, with spaces between. Null when offline. */
  nodeIds: string | null;
  /** Shared by a site's visitors from one address. See identity/network.ts. */
  network?: string | null;
}

/** A visitor has at most one conversation, which shares their id. */
export interface ConversationRow extends Omit<
  Conversation,
  'visitorId' | 'visitor' | 'assignee' | 'lastMessage'
> {
  /** JSON, as is `lastMessage`. */
  assignee: string | null;
  lastMessage: string;
}

type JsonField = 'translations' | 'attachments' | 'cards' | 'stateChange';

export type MessageRow = Omit<Message, JsonField> & Record<JsonField, string | null>;

/** Moves in the transaction that changes a conversation, so that the Inbox never counts rows. */
export interface InboxCountsRow {
  siteId: string;
  unread: number;
  needsHuman: number;
}

/** A running server process. */
interface NodeRow {
  id: string;
  aliveAt: string;
}

export interface ChatTables {
  visitors: VisitorRow;
  conversations: ConversationRow;
  messages: MessageRow;
  inboxCounts: InboxCountsRow;
  nodes: NodeRow;
}

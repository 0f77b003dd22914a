import type { Conversation, LastMessage, Message, Visitor } from '@live-chat/protocol';
import type { ConversationRow, MessageRow } from '../db/tables/chat';

const parsed = <Value>(json: string | null, absent: Value): Value =>
  json === null ? absent : (JSON.parse(json) as Value);

/** Most messages are text alone, so what is empty takes no room. */
const jsonUnlessEmpty = (value: object | null): string | null =>
  value && Object.keys(value).length > 0 ? JSON.stringify(value) : null;

export function messageOf(row: MessageRow): Message {
  return {
    ...row,
    translations: parsed(row.translations, {}),
    attachments: parsed(row.attachments, []),
    cards: parsed(row.cards, null),
    stateChange: parsed(row.stateChange, null),
  };
}

export function messageRowOf(message: Message): MessageRow {
  return {
    ...message,
    translations: jsonUnlessEmpty(message.translations),
    attachments: jsonUnlessEmpty(message.attachments),
    cards: jsonUnlessEmpty(message.cards),
    stateChange: jsonUnlessEmpty(message.stateChange),
  };
}

function sharedFields(
  source: Conversation | ConversationRow,
): Omit<ConversationRow, 'assignee' | 'lastMessage'> {
  return {
    id: source.id,
    siteId: source.siteId,
    version: source.version,
    revision: source.revision,
    lastSeq: source.lastSeq,
    state: source.state,
    handoverReason: source.handoverReason,
    waitingSince: source.waitingSince,
    lastMessageAt: source.lastMessageAt,
    unreadForTeam: source.unreadForTeam,
    seenByTeamSeq: source.seenByTeamSeq,
    seenByVisitorSeq: source.seenByVisitorSeq,
    seenByVisitorAt: source.seenByVisitorAt,
    createdAt: source.createdAt,
  };
}

export function conversationOf(row: ConversationRow, visitor: Visitor): Conversation {
  return {
    ...sharedFields(row),
    visitorId: visitor.id,
    visitor,
    assignee: parsed(row.assignee, null),
    lastMessage: JSON.parse(row.lastMessage) as LastMessage,
  };
}

export function conversationRowOf(conversation: Conversation): ConversationRow {
  return {
    ...sharedFields(conversation),
    assignee: jsonUnlessEmpty(conversation.assignee),
    lastMessage: JSON.stringify(conversation.lastMessage),
  };
}

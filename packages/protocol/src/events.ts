import type { ErrorBody } from './errors';
import type { Conversation, VisitorConversation } from './schemas/conversation';
import type { Message, MessageInput } from './schemas/message';

export type SendAck = { ok: true; message: Message } | { ok: false; error: ErrorBody };

export interface TypingEvent {
  conversationId: string;
  active: boolean;
  sender: 'visitor' | 'agent' | 'member';
  /** Null for visitors, who are not told which member is typing. */
  memberId: string | null;
  memberName: string | null;
}

export interface SeenEvent {
  conversationId: string;
  seq: number;
  by: 'visitor' | 'team';
}

/** A new entry under one of the owner's channels. */
export interface ChannelAlert {
  entryId: string;
  channelId: string;
  channelName: string;
  /** The start of the entry's text. */
  preview: string;
}

/** What the server emits to both sides of a conversation. */
export interface ThreadEvents {
  'message:new': (message: Message) => void;
  'message:update': (message: Message) => void;
  typing: (event: TypingEvent) => void;
  seen: (event: SeenEvent) => void;
}

export interface TeamEvents extends ThreadEvents {
  'conversation:update': (conversation: Conversation) => void;
  /** The sites this user may see, or something about one of them, changed: fetch them again. */
  'sites:update': () => void;
  'channel:entry': (alert: ChannelAlert) => void;
}

export interface VisitorEvents extends ThreadEvents {
  'conversation:update': (conversation: VisitorConversation) => void;
}

/** What clients emit. A visitor has one conversation and leaves `conversationId` out. */
export interface ClientEvents {
  'message:send': (
    input: MessageInput & { conversationId?: string },
    acknowledge: (ack: SendAck) => void,
  ) => void;
  typing: (signal: { conversationId?: string; active: boolean }) => void;
  seen: (signal: { conversationId?: string; seq: number }) => void;
}

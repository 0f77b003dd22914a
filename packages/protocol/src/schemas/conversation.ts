import { z } from 'zod';
import { CONVERSATION_STATES, HANDOVER_REASONS } from '../conversation-state';
import { INBOX_FILTERS } from '../inbox-order';
import { counterSchema, idSchema, pageSizeSchema, timestampSchema } from './common';
import { messageSchema } from './message';
import { visitorSchema } from './visitor';

/** The newest entry that is not a state change, with its text cut to a line. */
const lastMessageSchema = messageSchema
  .pick({ seq: true, sender: true, memberId: true, memberName: true, text: true })
  .extend({ attachment: z.enum(['image', 'file']).nullable() });
export type LastMessage = z.infer<typeof lastMessageSchema>;

export const conversationSchema = z.object({
  id: idSchema,
  siteId: idSchema,
  visitorId: idSchema,
  visitor: visitorSchema,
  /** Rises whenever any field here changes, the visitor's included. */
  version: counterSchema,
  /** Rises by exactly one for each entry stored or changed. */
  revision: counterSchema,
  lastSeq: counterSchema,
  state: z.enum(CONVERSATION_STATES),
  /** Set in `needs_human`, as is `waitingSince`. */
  handoverReason: z.enum(HANDOVER_REASONS).nullable(),
  waitingSince: timestampSchema.nullable(),
  /** In `human`, the first member to step in. */
  assignee: z.object({ id: idSchema, name: z.string() }).nullable(),
  lastMessage: lastMessageSchema,
  lastMessageAt: timestampSchema,
  /** How many of the visitor's messages come after `seenByTeamSeq`. */
  unreadForTeam: counterSchema,
  seenByTeamSeq: counterSchema,
  seenByVisitorSeq: counterSchema,
  seenByVisitorAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

/** The part of a conversation that its visitor is shown. */
export const visitorConversationSchema = conversationSchema
  .pick({
    id: true,
    version: true,
    revision: true,
    lastSeq: true,
    state: true,
    seenByTeamSeq: true,
    seenByVisitorSeq: true,
  })
  .extend({ visitor: visitorSchema.pick({ name: true, email: true, language: true }) });
export type VisitorConversation = z.infer<typeof visitorConversationSchema>;

/** A visitor has no conversation until their first message. */
export const visitorStateSchema = z.object({
  visitor: visitorConversationSchema.shape.visitor,
  conversation: visitorConversationSchema.nullable(),
});
export type VisitorState = z.infer<typeof visitorStateSchema>;

export const inboxQuerySchema = z.object({
  filter: z.enum(INBOX_FILTERS).default('all'),
  siteId: idSchema.optional(),
  cursor: z.string().max(200).optional(),
  limit: pageSizeSchema,
});
export type InboxQuery = Partial<z.infer<typeof inboxQuerySchema>>;

/** How many of a site's conversations each filter holds. */
export const siteCountsSchema = z.object({
  siteId: idSchema,
  unread: counterSchema,
  needsHuman: counterSchema,
});
export type SiteCounts = z.infer<typeof siteCountsSchema>;

export type ConversationAction = 'take-over' | 'return-to-agent' | 'close';

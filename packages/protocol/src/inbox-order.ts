import type { Conversation } from './schemas/conversation';

export const INBOX_FILTERS = ['all', 'unread', 'needs_human'] as const;
export type InboxFilter = (typeof INBOX_FILTERS)[number];

export interface InboxView {
  filter: InboxFilter;
  siteId?: string;
}

export function isInView(conversation: Conversation, { filter, siteId }: InboxView): boolean {
  if (siteId !== undefined && conversation.siteId !== siteId) return false;
  if (filter === 'unread') return conversation.unreadForTeam > 0;
  return filter === 'all' || conversation.state === 'needs_human';
}

const ascending = (a: string, b: string): number => Number(a > b) - Number(a < b);

/** The order in which the server lists a filter: longest wait first, or else newest first. */
export function inboxOrder(filter: InboxFilter): (a: Conversation, b: Conversation) => number {
  return filter === 'needs_human'
    ? (a, b) => ascending(a.waitingSince ?? '', b.waitingSince ?? '') || ascending(a.id, b.id)
    : (a, b) => ascending(b.lastMessageAt, a.lastMessageAt) || ascending(b.id, a.id);
}

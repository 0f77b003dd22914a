import type { Message, TypingEvent } from '@live-chat/protocol';
import type { Draft } from '../conversations/draft';
import { conversationForVisitor, messageForVisitor } from '../conversations/visitor-view';
import type { Namespaces } from './namespaces';
import { siteRoom, userRoom, visitorRoom } from './rooms';

/** Tells both sides what a commit did: entries in the order of their revisions, then the rest. */
export function announceCommit({ team, visitors, announced }: Namespaces, draft: Draft): void {
  const conversation = draft.current;
  if (!conversation) return;
  const toTeam = team.to(siteRoom(conversation.siteId));
  const toVisitor = visitors.to(visitorRoom(conversation.visitorId));

  const entries: [Message, 'message:new' | 'message:update'][] = [];
  for (const message of draft.added) entries.push([message, 'message:new']);
  for (const message of draft.amended) entries.push([message, 'message:update']);
  for (const [message, event] of entries.sort(([a], [b]) => a.revision - b.revision)) {
    toTeam.emit(event, message);
    toVisitor.emit(event, messageForVisitor(message));
  }
  toTeam.emit('conversation:update', conversation);
  toVisitor.emit('conversation:update', conversationForVisitor(conversation));
  for (const seen of draft.seen) {
    toTeam.emit('seen', seen);
    toVisitor.emit('seen', seen);
  }
  announced.emit('commit', draft);
}

/** Nobody is shown their own typing, on any of their devices. */
export function announceTyping(
  { team, visitors, announced }: Namespaces,
  siteId: string,
  event: TypingEvent,
): void {
  const ownRooms = event.memberId === null ? [] : [userRoom(event.memberId)];
  team.to(siteRoom(siteId)).except(ownRooms).emit('typing', event);
  if (event.sender === 'visitor') return;
  visitors
    .to(visitorRoom(event.conversationId))
    .emit('typing', { ...event, memberId: null, memberName: null });
  announced.emit('typing', event);
}

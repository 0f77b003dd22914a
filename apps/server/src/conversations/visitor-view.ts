import type {
  Conversation,
  Message,
  Visitor,
  VisitorConversation,
  VisitorState,
} from '@live-chat/protocol';

/** Visitors are not told who on the team is answering. */
export function messageForVisitor(message: Message): Message {
  return message.memberId === null ? message : { ...message, memberId: null, memberName: null };
}

function ownDetails({ name, email, language }: Visitor): VisitorState['visitor'] {
  return { name, email, language };
}

export function conversationForVisitor(conversation: Conversation): VisitorConversation {
  const { id, version, revision, lastSeq, state, seenByTeamSeq, seenByVisitorSeq } = conversation;
  const visitor = ownDetails(conversation.visitor);
  return { id, version, revision, lastSeq, state, seenByTeamSeq, seenByVisitorSeq, visitor };
}

export function stateForVisitor(visitor: Visitor, conversation: Conversation | null): VisitorState {
  return {
    visitor: ownDetails(conversation?.visitor ?? visitor),
    conversation: conversation && conversationForVisitor(conversation),
  };
}

import {
  ApiError,
  LIMITS,
  nextState,
  type AgentStanding,
  type ConversationState,
  type Message,
  type MessageInput,
  type StateChange,
} from '@live-chat/protocol';
import { requireWritable } from '../access/site-access';
import { attachUploads } from '../uploads/attach';
import { stepIn } from './actions';
import { asksForPerson } from './asks-for-person';
import type { Batch, Change } from './change';
import type { Draft, NewEntry } from './draft';

type Author = Pick<Message, 'sender' | 'memberId'>;

function findDuplicate(
  draft: Draft,
  batch: Batch,
  author: Author,
  clientId: string,
): Message | undefined {
  return batch.findMessage(
    draft,
    (message) =>
      message.clientId === clientId &&
      message.sender === author.sender &&
      message.memberId === author.memberId,
  );
}

/** The refusals that come after access and the duplicate check. */
async function admit(
  draft: Draft,
  batch: Batch,
  author: Author,
  input: MessageInput,
): Promise<NewEntry> {
  const { clientId, text } = input;
  requireWritable(batch.siteOf(draft));
  if (text.length > LIMITS.messageText) {
    throw new ApiError('text_too_long', `A message holds at most ${LIMITS.messageText} characters`);
  }
  const attachments = await attachUploads(
    batch.tx,
    { uploaderId: author.memberId ?? draft.id, siteId: draft.visitor.siteId, visitorId: draft.id },
    input.attachments,
  );
  return { sender: author.sender, clientId, text, attachments };
}

/** A request for a person never reaches the agent, whichever engine it runs on. */
function stateAfterLine(
  from: ConversationState | null,
  agent: AgentStanding,
  text: string,
): StateChange | null {
  const change = nextState(from, { type: 'visitor_wrote', agent });
  if ((change?.to ?? from) !== 'agent' || !asksForPerson(text)) return change;
  const handover = nextState('agent', { type: 'agent_handed_over', reason: 'asked_for_person' });
  return handover && { ...handover, from };
}

function appendVisitorLine(draft: Draft, agent: AgentStanding, entry: NewEntry): Message {
  const change = stateAfterLine(draft.current?.state ?? null, agent, entry.text ?? '');
  const isHandover = change?.to === 'needs_human';
  // A handover follows the line that caused it; a reopening comes first; an opening has no entry.
  if (change?.from === null) draft.open(change.to);
  else if (!isHandover) draft.changeState(change);
  const message = draft.append(entry);
  if (isHandover) draft.changeState(change);
  return message;
}

export function visitorMessage(visitorId: string, input: MessageInput): Change<Message> {
  const author: Author = { sender: 'visitor', memberId: null };
  return {
    conversationId: visitorId,
    needs: { clientId: input.clientId },
    async apply(draft, batch) {
      const duplicate = findDuplicate(draft, batch, author, input.clientId);
      if (duplicate) return duplicate;
      const entry = await admit(draft, batch, author, input);
      draft.updateVisitor({ lastSeenAt: draft.now });
      return appendVisitorLine(draft, batch.siteOf(draft).agent, entry);
    },
  };
}

export function memberMessage(
  memberId: string,
  conversationId: string,
  input: MessageInput,
): Change<Message> {
  const author: Author = { sender: 'member', memberId };
  return {
    conversationId,
    needs: { memberId, clientId: input.clientId },
    async apply(draft, batch) {
      const member = batch.requireMember(draft, memberId);
      const duplicate = findDuplicate(draft, batch, author, input.clientId);
      if (duplicate) return duplicate;
      const entry = await admit(draft, batch, author, input);
      stepIn(draft, member);
      return draft.append({ ...entry, sourceLang: member.locale }, member);
    },
  };
}

import { randomUUID } from 'node:crypto';
import {
  ApiError,
  LIMITS,
  type Conversation,
  type LastMessage,
  type Locale,
  type Message,
  type SeenEvent,
  type StateChange,
  type Visitor,
} from '@live-chat/protocol';
import type { StoredVisitor } from '../visitors/visitor-rows';

export interface Member {
  id: string;
  name: string;
  locale: Locale;
}

export type NewEntry = Pick<Message, 'sender' | 'clientId'> &
  Partial<Pick<Message, 'text' | 'sourceLang' | 'attachments' | 'cards' | 'stateChange'>>;

export const noSuchConversation = (): ApiError =>
  new ApiError('not_found', 'There is no such conversation.');

function previewOf({ seq, sender, memberId, memberName, text, attachments }: Message): LastMessage {
  const line = text.replace(/\s+/g, ' ').trim().slice(0, LIMITS.messagePreview);
  const [first] = attachments;
  const attachment = first ? (first.mime.startsWith('image/') ? 'image' : 'file') : null;
  // The cut may have fallen inside an emoji.
  return {
    seq,
    sender,
    memberId,
    memberName,
    text: line.replace(/\p{Surrogate}/u, ''),
    attachment,
  };
}

/**
 * One conversation while a batch changes it in memory. It keeps the counters right, and
 * remembers what must be stored and announced. A value once handed out is never altered.
 */
export class Draft {
  readonly added: Message[] = [];
  readonly amended: Message[] = [];
  readonly seen: SeenEvent[] = [];
  visitor: StoredVisitor;
  /** Null until the visitor's first message. */
  current: Conversation | null;

  constructor(
    readonly before: { visitor: StoredVisitor; conversation: Conversation | null },
    readonly now: string,
  ) {
    this.visitor = before.visitor;
    this.current = before.conversation;
  }

  get id(): string {
    return this.visitor.details.id;
  }

  get isChanged(): boolean {
    return this.current !== this.before.conversation || this.visitor !== this.before.visitor;
  }

  get conversation(): Conversation {
    if (!this.current) throw noSuchConversation();
    return this.current;
  }

  /** The caller appends the visitor's first message next. */
  open(state: Conversation['state']): void {
    const { siteId, details } = this.visitor;
    this.current = {
      id: details.id,
      siteId,
      visitorId: details.id,
      visitor: details,
      version: 0,
      revision: 0,
      lastSeq: 0,
      state,
      handoverReason: null,
      waitingSince: null,
      assignee: null,
      lastMessage: {
        seq: 0,
        sender: 'visitor',
        memberId: null,
        memberName: null,
        text: '',
        attachment: null,
      },
      lastMessageAt: this.now,
      unreadForTeam: 0,
      seenByTeamSeq: 0,
      seenByVisitorSeq: 0,
      seenByVisitorAt: null,
      createdAt: this.now,
    };
  }

  update(fields: Partial<Conversation>): void {
    this.current = { ...this.conversation, ...fields, version: this.conversation.version + 1 };
  }

  updateVisitor(fields: Partial<Visitor>, nodeIds = this.visitor.nodeIds): void {
    const details = { ...this.visitor.details, ...fields, online: nodeIds.length > 0 };
    this.visitor = { ...this.visitor, details, nodeIds };
    if (this.current) this.update({ visitor: details });
  }

  append(entry: NewEntry, member?: Member): Message {
    const { id, lastSeq, revision, unreadForTeam } = this.conversation;
    const message: Message = {
      id: randomUUID(),
      conversationId: id,
      seq: lastSeq + 1,
      revision: revision + 1,
      memberId: member?.id ?? null,
      memberName: member?.name ?? null,
      text: '',
      sourceLang: this.visitor.details.language,
      translations: {},
      textTranslated: null,
      attachments: [],
      cards: null,
      stateChange: null,
      emailedAt: null,
      createdAt: this.now,
      ...entry,
    };
    this.added.push(message);
    this.update({
      lastSeq: message.seq,
      revision: message.revision,
      unreadForTeam: unreadForTeam + Number(message.sender === 'visitor'),
      ...(message.sender !== 'system' && {
        lastMessage: previewOf(message),
        lastMessageAt: this.now,
      }),
    });
    return message;
  }

  amend(changed: Message): Message {
    const message = { ...changed, revision: this.conversation.revision + 1 };
    this.amended.push(message);
    this.update({ revision: message.revision });
    return message;
  }

  /** Takes what `nextState` returned, and the member who caused it. */
  changeState(change: StateChange | null, member?: Member): void {
    if (!change) return;
    this.append({ sender: 'system', clientId: randomUUID(), stateChange: change }, member);
    this.update({
      state: change.to,
      handoverReason: change.reason,
      waitingSince: change.to === 'needs_human' ? this.now : null,
      assignee: null,
    });
  }
}

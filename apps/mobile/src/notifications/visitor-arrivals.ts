import type { Conversation, LastMessage, Message } from '@live-chat/protocol';
import type { ConversationsState, TeamClient } from '@live-chat/sync';

export interface Arrival {
  conversation: Conversation;
  message: Pick<LastMessage, 'seq' | 'sender' | 'text' | 'attachment'>;
}

/**
 * Reports each visitor message once. Of those missed while the socket was down, it reports the
 * newest entry of each conversation. What was already waiting when the app started is not news.
 */
export class VisitorArrivals {
  private readonly reportedSeq = new Map<string, number>();
  /** A conversation's first message can be here before the conversation is. */
  private early: Message[] = [];
  /** The server's time of the newest message known when the socket last went down. */
  private missedAfter: string | undefined;

  constructor(
    private readonly client: TeamClient,
    private readonly report: (arrival: Arrival) => void,
  ) {
    client.link.on('message:new', (message) => this.receive(message));
    client.link.store.subscribe(({ online }, before) => {
      if (before.online && !online) this.noteGap();
    });
    client.conversations.store.subscribe((conversations, before) => {
      for (const message of this.early.splice(0)) this.receive(message);
      this.findMissed(conversations, before);
    });
  }

  private receive(message: Message): void {
    if (message.sender !== 'visitor') return;
    const conversation = this.client.conversations.get(message.conversationId);
    if (!conversation) return void this.early.push(message);
    this.reportOnce({ conversation, message: { ...message, attachment: attachmentKind(message) } });
  }

  private noteGap(): void {
    this.early = [];
    // With no complete list to compare against, every unread row would pass for news.
    if (this.client.inbox.store.getState().status !== 'ready') return;
    const times = this.client.conversations.all().map(({ lastMessageAt }) => lastMessageAt);
    this.missedAfter = times.sort().at(-1) ?? '';
  }

  private findMissed(conversations: ConversationsState, before: ConversationsState): void {
    if (this.missedAfter === undefined) return;
    for (const conversation of conversations.values()) {
      const { id, unreadForTeam, lastMessage, lastMessageAt } = conversation;
      const held = before.get(id);
      if (held === conversation || unreadForTeam === 0) continue;
      if (lastMessageAt <= this.missedAfter) continue;
      // The agent may have answered since, so that the visitor's line is no longer the last.
      if (lastMessage.sender === 'visitor' || unreadForTeam > (held?.unreadForTeam ?? 0)) {
        this.reportOnce({ conversation, message: lastMessage });
      }
    }
  }

  private reportOnce(arrival: Arrival): void {
    const { conversation, message } = arrival;
    if (message.seq <= (this.reportedSeq.get(conversation.id) ?? 0)) return;
    this.reportedSeq.set(conversation.id, message.seq);
    this.report(arrival);
  }
}

function attachmentKind({ attachments: [first] }: Message): LastMessage['attachment'] {
  if (!first) return null;
  return first.mime.startsWith('image/') ? 'image' : 'file';
}

import type { Conversation, LastMessage, Message } from '@live-chat/protocol';
import type { ConversationsState, TeamClient } from '@live-chat/sync';

export interface Arrival {
  conversation: Conversation;
  message: Pick<LastMessage, 'seq' | 'sender' | 'text' | 'attachment'>;
}

/** Phones drop an app's notifications beyond a few dozen, so no one visitor may use them all. */
const MOST_MISSED_PER_CONVERSATION = 10;

/** The last time that the socket was down. */
interface Gap {
  /** The server's time of the newest message known when it began. */
  after: string;
  /** The conversations that have been searched for missed messages since it ended. */
  searched: Set<string>;
}

/**
 * Reports each visitor message once, also those missed while the socket was down. What was already
 * waiting when the app started is not news.
 */
export class VisitorArrivals {
  /** Every `seq` and not the highest, because a live message can overtake a missed one. */
  private readonly reported = new Map<string, Set<number>>();
  /** A conversation's first message can be here before the conversation is. */
  private early: Message[] = [];
  private gap: Gap | undefined;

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
    this.gap = { after: times.sort().at(-1) ?? '', searched: new Set() };
  }

  private findMissed(conversations: ConversationsState, before: ConversationsState): void {
    if (!this.gap) return;
    const { after, searched } = this.gap;
    for (const conversation of conversations.values()) {
      const { id, unreadForTeam, lastMessageAt } = conversation;
      if (before.get(id) === conversation || searched.has(id)) continue;
      if (unreadForTeam === 0 || lastMessageAt <= after) continue;
      if (this.client.link.isOnline) searched.add(id);
      void this.reportMissed(id, after);
    }
  }

  private async reportMissed(conversationId: string, after: string): Promise<void> {
    const thread = this.client.threads.get(conversationId);
    await thread.catchUp();
    // It may have been read, or lost with its site, during the fetch.
    const conversation = this.client.conversations.get(conversationId);
    if (!conversation?.unreadForTeam) return;

    const { lastMessage, seenByTeamSeq } = conversation;
    const { messages } = thread.store.getState();
    const hasFetchFailed = !messages.some(({ seq }) => seq === lastMessage.seq);
    if (hasFetchFailed) {
      this.reportOnce({ conversation, message: lastMessage });
      return;
    }
    messages
      .filter(({ sender, seq }) => sender === 'visitor' && seq > seenByTeamSeq)
      .filter(({ createdAt }) => createdAt > after)
      .slice(-MOST_MISSED_PER_CONVERSATION)
      .forEach((message) => this.receive(message));
  }

  private reportOnce(arrival: Arrival): void {
    const { conversation, message } = arrival;
    const seqs = this.reported.get(conversation.id) ?? new Set();
    if (seqs.has(message.seq)) return;
    this.reported.set(conversation.id, seqs.add(message.seq));
    this.report(arrival);
  }
}

function attachmentKind({ attachments: [first] }: Message): LastMessage['attachment'] {
  if (!first) return null;
  return first.mime.startsWith('image/') ? 'image' : 'file';
}

import type {
  MessagePage,
  MessageQuery,
  VisitorChanges,
  VisitorConversation,
  VisitorEvents,
  VisitorState,
} from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import { ChatClient } from '../chat-client';
import { Chore } from '../chore';
import type { Host } from '../ports';
import { Thread } from '../thread';

/** A visitor has one conversation, and writes in it before it has an id: this stands for it. */
export const OWN_CONVERSATION = 'own';

export interface VisitorApi {
  /** `GET /visitor/me` */
  me(): Promise<VisitorState>;
  /** `PATCH /visitor/me` */
  update(changes: VisitorChanges): Promise<VisitorState>;
  /** `GET /visitor/messages` */
  messages(query: MessageQuery): Promise<MessagePage>;
}

export interface VisitorClientState {
  /** Null until it is first fetched. */
  visitor: VisitorState['visitor'] | null;
  conversation: VisitorConversation | null;
}

export class VisitorClient extends ChatClient<VisitorEvents> {
  readonly store = createStore<VisitorClientState>(() => ({ visitor: null, conversation: null }));
  readonly thread: Thread;

  private readonly api: VisitorApi;
  private pageUrl: string | undefined;
  /** Reports the page if there is one to report; either call answers with the visitor's state. */
  private readonly checkingIn = new Chore(this.link, async () => {
    const { pageUrl } = this;
    this.accept(await (pageUrl ? this.api.update({ pageUrl }) : this.api.me()));
  });

  constructor(host: Host & { api: VisitorApi }) {
    super(host, { sender: 'visitor', memberId: null });
    this.api = host.api;
    this.thread = new Thread(this.threadSource((query) => this.api.messages(query)));
    this.link.on('conversation:update', (conversation) =>
      this.accept({ conversation, visitor: conversation.visitor }),
    );
  }

  /** Tells the team which page the visitor is on, now or on reconnecting. */
  reportPage(pageUrl: string): void {
    if (pageUrl === this.pageUrl) return;
    this.pageUrl = pageUrl;
    if (this.link.isOnline) void this.checkingIn.run();
  }

  /** Saves the visitor's name or email. Throws if that fails. */
  async introduce(changes: Omit<VisitorChanges, 'pageUrl'>): Promise<void> {
    this.accept(await this.api.update(changes));
  }

  protected localId(): string {
    return OWN_CONVERSATION;
  }

  protected address(): object {
    return {};
  }

  protected heldThread(): Thread {
    return this.thread;
  }

  protected seenSeq(): number {
    return this.store.getState().conversation?.seenByVisitorSeq ?? 0;
  }

  /** The thread is not cached: it would sit in the shop's storage, for any script there to read. */
  protected restoreCache(): Promise<void> {
    return Promise.resolve();
  }

  protected catchUp(): void {
    void this.checkingIn.run();
    void this.thread.catchUp();
  }

  private accept(state: VisitorState): void {
    const { conversation } = state;
    const held = this.store.getState().conversation;
    const isOlder =
      held?.id === conversation?.id && (conversation?.version ?? 0) < (held?.version ?? 0);
    if (isOlder || (held && !conversation)) return;
    this.store.setState(state);
    if (!conversation) return;
    this.readMarks.confirm(OWN_CONVERSATION, conversation.seenByVisitorSeq);
    this.thread.expect(conversation.revision);
  }
}

import {
  isInView,
  isRefusal,
  type Conversation,
  type ConversationAction,
  type Site,
  type SiteCounts,
  type TeamEvents,
} from '@live-chat/protocol';
import { ChatClient } from '../chat-client';
import { Chore } from '../chore';
import type { Host } from '../ports';
import type { Thread } from '../thread';
import { Alarm } from '../timing';
import { Conversations } from './conversations';
import { FetchedList } from './fetched-list';
import { Inbox } from './inbox';
import type { TeamApi } from './team-api';
import { Threads } from './threads';

const RECOUNT_DELAY_MS = 200;
const PREFETCH_DELAY_MS = 1000;
const THREADS_TO_PREFETCH = 8;

export interface TeamHost extends Host {
  api: TeamApi;
  userId: string;
}

/** Everything that a signed-in member's screens show, kept equal to the server. */
export class TeamClient extends ChatClient<TeamEvents> {
  readonly conversations = new Conversations(this.locker.shelf('conversation'));
  readonly sites: FetchedList<Site>;
  readonly counts: FetchedList<SiteCounts>;
  readonly inbox: Inbox;
  readonly threads: Threads;

  private readonly api: TeamApi;
  private readonly refreshingOpen = new Chore(this.link, () => this.refreshOpenConversations());
  private readonly recount = new Alarm(() => {
    if (this.link.isOnline) void this.counts.refresh();
  });
  private readonly openingCatchUp = new Alarm(() => this.catchUpOpen());
  private readonly prefetch = new Alarm(() => this.prefetchTopThreads());

  constructor(host: TeamHost) {
    super(host, { sender: 'member', memberId: host.userId });
    const { api } = host;
    this.api = api;
    this.sites = new FetchedList(this.link, this.locker.shelf('sites'), () => api.sites());
    this.counts = new FetchedList(this.link, this.locker.shelf('counts'), () => api.counts());
    this.inbox = new Inbox(this.link, api, this.conversations);
    this.threads = new Threads(this.locker.shelf('thread'), (id) =>
      this.threadSource((query) => api.messages(id, query)),
    );
    this.link.on('conversation:update', (conversation) => this.accept(conversation));
    this.link.on('sites:update', () => this.catchUp());
    this.sites.store.subscribe(({ items }, before) => this.dropLostSites(items, before.items));
    this.conversations.store.subscribe((rows, before) => {
      this.prefetch.ensure(PREFETCH_DELAY_MS);
      // It may have been erased, and then its words must leave the device too.
      if (rows.size < before.size) this.threads.forget((id) => before.has(id) && !rows.has(id));
      const needsRecount = [...rows].some(([id, row]) => mayChangeCounts(before.get(id), row));
      if (needsRecount) this.recount.ensure(RECOUNT_DELAY_MS);
    });
  }

  /** Keeps a conversation and its thread current until the returned function is called. */
  open(conversationId: string): () => void {
    const unpin = this.threads.pin(conversationId);
    const isCached = this.threads.get(conversationId).store.getState().status === 'ready';
    // What is cached is drawn before any time goes into requests.
    if (isCached) this.openingCatchUp.ensure(0);
    else this.catchUpOpen();
    return unpin;
  }

  /** Take over, Return to agent or Close. These are never queued: this throws if it fails. */
  async act(conversationId: string, action: ConversationAction): Promise<void> {
    this.accept(await this.api.act(conversationId, action));
  }

  /** Pull to refresh. */
  async refresh(): Promise<void> {
    if (!this.link.isOnline) this.link.reconnect();
    await Promise.all([this.sites.refresh(), this.counts.refresh(), this.inbox.refresh()]);
  }

  protected localId(conversationId: string): string {
    return conversationId;
  }

  protected address(conversationId: string): { conversationId: string } {
    return { conversationId };
  }

  protected heldThread(conversationId: string): Thread | undefined {
    return this.threads.peek(conversationId);
  }

  protected seenSeq(conversationId: string): number {
    return this.conversations.get(conversationId)?.seenByTeamSeq ?? 0;
  }

  protected async restoreCache(): Promise<void> {
    const parts = [this.sites, this.counts, this.conversations, this.threads];
    await Promise.all(parts.map((part) => part.restore()));
  }

  protected catchUp(): void {
    void this.refresh();
    this.catchUpOpen();
  }

  private catchUpOpen(): void {
    void this.refreshingOpen.run();
    for (const id of this.threads.pinnedIds()) void this.threads.get(id).catchUp();
  }

  private accept(conversation: Conversation): void {
    this.conversations.accept([conversation]);
    this.readMarks.confirm(conversation.id, conversation.seenByTeamSeq);
    this.threads.peek(conversation.id)?.expect(conversation.revision);
  }

  /** An open conversation need not be among the rows that the list fetches. */
  private async refreshOpenConversations(): Promise<void> {
    for (const id of this.threads.pinnedIds()) {
      try {
        this.accept(await this.api.conversation(id));
      } catch (error) {
        if (!isRefusal(error)) throw error;
        this.conversations.forget((conversation) => conversation.id === id);
      }
    }
  }

  /** So that the threads most likely to be opened next open at once, and offline. */
  private prefetchTopThreads(): void {
    if (!this.link.isOnline) return;
    for (const id of this.inbox.store.getState().ids.slice(0, THREADS_TO_PREFETCH)) {
      this.threads.get(id).expect(this.conversations.get(id)?.revision ?? 0);
    }
  }

  private dropLostSites(sites: readonly Site[], before: readonly Site[]): void {
    const kept = new Set(sites.map(({ id }) => id));
    if (before.every(({ id }) => kept.has(id))) return;
    this.conversations.forget(({ siteId }) => !kept.has(siteId));
    this.threads.forget((id) => !this.conversations.get(id));
    const { filter, siteId } = this.inbox.store.getState().view;
    if (siteId !== undefined && !kept.has(siteId)) this.inbox.show({ filter });
  }
}

/** Unless it is the very next version, we cannot tell what the server counted it as. */
function mayChangeCounts(before: Conversation | undefined, after: Conversation): boolean {
  if (before === after) return false;
  if (!before || after.version > before.version + 1) return true;
  const filters = ['unread', 'needs_human'] as const;
  return filters.some((filter) => isInView(before, { filter }) !== isInView(after, { filter }));
}

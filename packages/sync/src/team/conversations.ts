import { inboxOrder, type Conversation } from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import { bestEffort, type Shelf } from '../shelf';
import { Alarm } from '../timing';

const ROWS_TO_CACHE = 100;
const SAVE_DELAY_MS = 300;

/** Every conversation this client knows, by id. One keeps its identity until it changes. */
export type ConversationsState = ReadonlyMap<string, Conversation>;

/** Holds the newest version of each conversation, and caches the most recent ones. */
export class Conversations {
  readonly store = createStore<ConversationsState>(() => new Map());

  /** Those heard of since the last `doubtAll`. The rest may have changed unnoticed. */
  private confirmed = new Set<string>();
  private saved = new Map<string, Conversation>();
  private readonly saving = new Alarm(() => this.save());

  constructor(private readonly shelf: Shelf<Conversation>) {}

  get(id: string): Conversation | undefined {
    return this.store.getState().get(id);
  }

  all(): Conversation[] {
    return [...this.store.getState().values()];
  }

  async restore(): Promise<void> {
    const stored = (await bestEffort(this.shelf.readAll())) ?? [];
    this.saved = new Map(stored.map((conversation) => [conversation.id, conversation]));
    this.store.setState((held) => new Map([...this.saved, ...held]), true);
  }

  /** An older version is ignored, so that a slow fetch cannot undo a live event. */
  accept(conversations: readonly Conversation[]): void {
    const changed = conversations.filter(({ id, version }) => {
      const held = this.get(id);
      this.confirmed.add(id);
      return !held || held.version < version;
    });
    if (changed.length === 0) return;
    const next = new Map(this.store.getState());
    for (const conversation of changed) next.set(conversation.id, conversation);
    this.publish(next);
  }

  doubtAll(): void {
    this.confirmed = new Set();
  }

  isConfirmed(id: string): boolean {
    return this.confirmed.has(id);
  }

  forget(isUnwanted: (conversation: Conversation) => boolean): void {
    const held = this.store.getState();
    const kept = new Map([...held].filter(([, conversation]) => !isUnwanted(conversation)));
    if (kept.size < held.size) this.publish(kept);
  }

  private publish(conversations: ConversationsState): void {
    this.store.setState(conversations, true);
    this.saving.ensure(SAVE_DELAY_MS);
  }

  /** Writes only the rows that changed. */
  private save(): void {
    const recent = this.all().sort(inboxOrder('all')).slice(0, ROWS_TO_CACHE);
    const previous = this.saved;
    this.saved = new Map(recent.map((conversation) => [conversation.id, conversation]));
    for (const [id, conversation] of this.saved) {
      if (previous.get(id) !== conversation) void bestEffort(this.shelf.write(id, conversation));
    }
    for (const id of previous.keys()) {
      if (!this.saved.has(id)) void bestEffort(this.shelf.remove(id));
    }
  }
}

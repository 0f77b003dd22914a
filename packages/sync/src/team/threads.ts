import { bestEffort, type Shelf } from '../shelf';
import { Thread, type ThreadSource } from '../thread';
import type { TimelineSnapshot } from '../timeline';
import { Alarm } from '../timing';

const THREADS_TO_KEEP = 20;
const SAVE_DELAY_MS = 300;

interface Held {
  thread: Thread;
  viewers: number;
  detach(): void;
}

/** The threads most recently used, in memory and in the cache, under a key each. */
export class Threads {
  /** Least recently used first. */
  private readonly held = new Map<string, Held>();

  constructor(
    private readonly shelf: Shelf<TimelineSnapshot>,
    private readonly sourceFor: (conversationId: string) => ThreadSource,
  ) {}

  async restore(): Promise<void> {
    for (const id of (await bestEffort(this.shelf.ids())) ?? []) this.get(id);
  }

  /** The same thread for as long as it is held. This fetches nothing, so a render may call it. */
  get(conversationId: string): Thread {
    return this.use(conversationId).thread;
  }

  peek(conversationId: string): Thread | undefined {
    return this.held.get(conversationId)?.thread;
  }

  /** Keeps a thread from being evicted until the returned function is called. */
  pin(conversationId: string): () => void {
    const held = this.use(conversationId);
    held.viewers++;
    return () => {
      held.viewers--;
    };
  }

  pinnedIds(): string[] {
    return [...this.held].filter(([, { viewers }]) => viewers > 0).map(([id]) => id);
  }

  forget(isUnwanted: (conversationId: string) => boolean): void {
    for (const [id, held] of this.held) {
      if (held.viewers > 0 || !isUnwanted(id)) continue;
      held.detach();
      this.held.delete(id);
      void bestEffort(this.shelf.remove(id));
    }
  }

  private use(conversationId: string): Held {
    const held = this.held.get(conversationId) ?? this.attach(conversationId);
    this.held.delete(conversationId);
    this.forget(() => this.held.size >= THREADS_TO_KEEP);
    this.held.set(conversationId, held);
    return held;
  }

  private attach(id: string): Held {
    const thread = new Thread({ ...this.sourceFor(id), cached: bestEffort(this.shelf.read(id)) });
    const saving = new Alarm(() => {
      const snapshot = thread.snapshot();
      void bestEffort(snapshot ? this.shelf.write(id, snapshot) : this.shelf.remove(id));
    });
    const unsubscribe = thread.store.subscribe(({ messages }, before) => {
      if (messages !== before.messages) saving.ensure(SAVE_DELAY_MS);
    });
    const detach = (): void => {
      unsubscribe();
      saving.cancel();
    };
    return { thread, viewers: 0, detach };
  }
}

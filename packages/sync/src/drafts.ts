import { createStore } from 'zustand/vanilla';
import { bestEffort, type Shelf } from './shelf';

/** Unsent text by conversation id. */
export type DraftsState = Readonly<Record<string, string | undefined>>;

export interface StoredDraft {
  conversationId: string;
  text: string;
}

export class Drafts {
  readonly store = createStore<DraftsState>(() => ({}));

  constructor(private readonly shelf: Shelf<StoredDraft>) {}

  async restore(): Promise<void> {
    const stored = (await bestEffort(this.shelf.readAll())) ?? [];
    const texts = Object.fromEntries(stored.map((draft) => [draft.conversationId, draft.text]));
    this.store.setState((typedMeanwhile) => ({ ...texts, ...typedMeanwhile }));
  }

  get(conversationId: string): string {
    return this.store.getState()[conversationId] ?? '';
  }

  set(conversationId: string, text: string): void {
    this.store.setState({ [conversationId]: text });
    void bestEffort(
      text === ''
        ? this.shelf.remove(conversationId)
        : this.shelf.write(conversationId, { conversationId, text }),
    );
  }

  /** Empties the composer at once, but lets go of the text only when `keep` has stored it. */
  async handOver(conversationId: string, keep: (text: string) => Promise<void>): Promise<void> {
    const text = this.get(conversationId);
    this.store.setState({ [conversationId]: '' });
    try {
      await keep(text);
    } catch (error) {
      this.set(conversationId, text + this.get(conversationId));
      throw error;
    }
    this.set(conversationId, this.get(conversationId));
  }
}

import type { Page } from '@live-chat/protocol';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Chore } from '../chore';
import { bestEffort, type Shelf } from '../shelf';

export interface FetchedListState<Item> {
  items: readonly Item[];
  /** `failed`: nothing is cached and the fetch failed. */
  status: 'loading' | 'ready' | 'failed';
}

/** A short list that is fetched whole, and cached for use offline. */
export class FetchedList<Item> {
  readonly store: StoreApi<FetchedListState<Item>> = createStore(() => ({
    items: [],
    status: 'loading',
  }));

  private readonly refreshing: Chore;

  constructor(
    link: { readonly isOnline: boolean },
    private readonly shelf: Shelf<Item[]>,
    private readonly fetch: () => Promise<Page<Item>>,
  ) {
    this.refreshing = new Chore(link, () => this.load());
  }

  async restore(): Promise<void> {
    const items = await bestEffort(this.shelf.read('all'));
    if (items && this.store.getState().status !== 'ready') {
      this.store.setState({ items, status: 'ready' });
    }
  }

  refresh(): Promise<void> {
    return this.refreshing.run();
  }

  private async load(): Promise<void> {
    try {
      const { items } = await this.fetch();
      const held = this.store.getState();
      if (held.status === 'ready' && JSON.stringify(items) === JSON.stringify(held.items)) return;
      this.store.setState({ items, status: 'ready' });
      void bestEffort(this.shelf.write('all', items));
    } catch (error) {
      if (this.store.getState().status === 'loading') this.store.setState({ status: 'failed' });
      throw error;
    }
  }
}

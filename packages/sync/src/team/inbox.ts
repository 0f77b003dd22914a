import { inboxOrder, isInView, type Conversation, type InboxView } from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { Chore } from '../chore';
import type { Conversations } from './conversations';
import type { TeamApi } from './team-api';

export interface InboxState {
  view: InboxView;
  /** The rows, in order. The array changes only when a row comes, goes or moves. */
  ids: readonly string[];
  hasMore: boolean;
  /** Of the last fetch for this view. Until it is `ready`, the rows are those already known. */
  status: 'loading' | 'ready' | 'failed';
}

/** Where the pages fetched so far end. */
interface Frontier {
  cursor: string;
  lastRow: Conversation;
  pages: number;
}

/** The list for one filter: every known conversation in view, down to the last page fetched. */
export class Inbox {
  readonly store = createStore<InboxState>(() => ({
    view: { filter: 'all' },
    ids: [],
    hasMore: false,
    status: 'loading',
  }));

  private frontier: Frontier | null = null;
  private pagesWanted = 1;
  private needsRefresh = true;
  private readonly fetching: Chore;

  constructor(
    link: { readonly isOnline: boolean },
    private readonly api: Pick<TeamApi, 'conversations'>,
    private readonly conversations: Conversations,
  ) {
    this.fetching = new Chore(link, () => this.fetchWanted());
    conversations.store.subscribe(() => this.publish());
  }

  show(view: InboxView): void {
    if (shallow(view, this.store.getState().view)) return;
    this.frontier = null;
    this.pagesWanted = 1;
    this.publish({ view, status: 'loading' });
    void this.refresh();
  }

  /** Fetches again as many pages as are shown, so that the reader keeps their place. */
  refresh(): Promise<void> {
    this.needsRefresh = true;
    return this.fetching.run();
  }

  loadMore(): Promise<void> {
    if (!this.frontier) return Promise.resolve();
    this.pagesWanted = this.frontier.pages + 1;
    return this.fetching.run();
  }

  private async fetchWanted(): Promise<void> {
    const { view } = this.store.getState();
    const isRefresh = this.needsRefresh;
    this.needsRefresh = false;
    if (isRefresh) this.conversations.doubtAll();
    try {
      let frontier = isRefresh ? await this.fetchPage(view) : this.frontier;
      // A refresh asked for meanwhile, or another view, makes the rest of this run pointless.
      while (frontier && !this.isOutdated() && frontier.pages < this.pagesWanted) {
        frontier = await this.fetchPage(view, frontier);
      }
      if (!this.isOutdated()) this.reach(frontier);
    } catch (error) {
      this.needsRefresh ||= isRefresh;
      if (view === this.store.getState().view) this.publish({ status: 'failed' });
      throw error;
    }
  }

  private isOutdated(): boolean {
    return this.needsRefresh;
  }

  private async fetchPage(view: InboxView, after?: Frontier): Promise<Frontier | null> {
    const { items, nextCursor } = await this.api.conversations({ ...view, cursor: after?.cursor });
    // The page may hold a site that was lost since it was asked for.
    if (!this.isOutdated()) this.conversations.accept(items);
    const lastRow = items.at(-1);
    if (nextCursor === null || !lastRow) return null;
    return { cursor: nextCursor, lastRow, pages: (after?.pages ?? 0) + 1 };
  }

  /** A row that we would list, but the server did not, has changed behind our back or is gone. */
  private reach(frontier: Frontier | null): void {
    this.frontier = frontier;
    const listed = new Set(this.rowsDownTo(frontier));
    this.conversations.forget((row) => listed.has(row) && !this.conversations.isConfirmed(row.id));
    this.publish({ status: 'ready' });
  }

  private rowsDownTo(frontier: Frontier | null, view = this.store.getState().view): Conversation[] {
    const order = inboxOrder(view.filter);
    return this.conversations
      .all()
      .filter((row) => isInView(row, view) && (!frontier || order(row, frontier.lastRow) <= 0))
      .sort(order);
  }

  private publish(changes: Partial<InboxState> = {}): void {
    const state = { ...this.store.getState(), ...changes, hasMore: this.frontier !== null };
    const ids = this.rowsDownTo(this.frontier, state.view).map(({ id }) => id);
    const next = shallow(ids, state.ids) ? state : { ...state, ids };
    if (!shallow(next, this.store.getState())) this.store.setState(next);
  }
}

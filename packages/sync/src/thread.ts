import {
  isRefusal,
  LIMITS,
  type Message,
  type MessagePage,
  type MessageQuery,
} from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { Chore } from './chore';
import { Timeline, type TimelineSnapshot } from './timeline';
import { Alarm } from './timing';

/** A conversation's event can come just before the message that it announces. */
const GAP_GRACE_MS = 200;
/** Further behind than this, it is quicker to start again from the newest page. */
const MOST_CHANGES_TO_REPLAY = 1000;
const MESSAGES_TO_CACHE = 100;

export interface ThreadState {
  /** Stored entries by `seq`. An entry keeps its identity until it changes. */
  messages: readonly Message[];
  hasOlder: boolean;
  /** `failed`: nothing is cached and the fetch failed. `gone`: deleted, or access was lost. */
  status: 'loading' | 'ready' | 'failed' | 'gone';
}

export interface ThreadSource {
  link: { readonly isOnline: boolean };
  fetch(query: MessageQuery): Promise<MessagePage>;
  /** Told of fetched entries once they are shown. */
  onFetched(messages: readonly Message[]): void;
  cached?: Promise<TimelineSnapshot | null | undefined>;
}

/** Keeps one conversation's timeline complete, fetching whatever the socket did not bring. */
export class Thread {
  readonly store = createStore<ThreadState>(() => ({
    messages: [],
    hasOlder: false,
    status: 'loading',
  }));

  private timeline = new Timeline();
  private olderPage: Promise<void> | undefined;
  private readonly restored: Promise<void>;
  private readonly catchingUp: Chore;
  private readonly gapCheck = new Alarm(() => {
    if (this.timeline.isBehind && this.source.link.isOnline) void this.catchUp();
  });

  constructor(private readonly source: ThreadSource) {
    this.catchingUp = new Chore(source.link, () => this.fetchMissing());
    this.restored = this.restore();
  }

  catchUp(): Promise<void> {
    return this.catchingUp.run();
  }

  /** Fetches the page before the oldest entry shown. Throws if that fails. */
  loadOlder(): Promise<void> {
    this.olderPage ??= this.fetchOlder().finally(() => (this.olderPage = undefined));
    return this.olderPage;
  }

  receive(message: Message): void {
    this.timeline.addLive(message);
    this.publish();
    this.expect(message.revision);
  }

  /** The conversation has reached this revision: fetch the difference unless events bring it. */
  expect(revision: number): void {
    this.timeline.announce(revision);
    if (this.timeline.isBehind) this.gapCheck.ensure(GAP_GRACE_MS);
  }

  /** How far a reader who has this entry on screen has read: never past one that is missing. */
  readableUpTo(seq: number): number {
    return this.timeline.unbrokenUpTo(seq);
  }

  snapshot(): TimelineSnapshot | null {
    const { revision } = this.timeline;
    const { messages } = this.store.getState();
    const oldest = this.readableUpTo(Infinity) - MESSAGES_TO_CACHE;
    if (revision === null) return null;
    return { revision, messages: messages.filter(({ seq }) => seq > oldest) };
  }

  private async restore(): Promise<void> {
    const cached = await this.source.cached;
    if (!cached) return;
    this.timeline.startFrom(cached);
    this.publish();
  }

  private async fetchMissing(): Promise<void> {
    await this.restored;
    try {
      if (!(await this.replayChanges())) await this.startFromNewest();
    } catch (error) {
      if (isRefusal(error)) this.timeline = new Timeline();
      this.publish(isRefusal(error) ? 'gone' : 'failed');
      throw error;
    }
    this.publish();
    this.source.onFetched(this.store.getState().messages);
  }

  /** False if there is no revision to replay from, or replaying is not the way. */
  private async replayChanges(): Promise<boolean> {
    const from = this.timeline.revision;
    if (from === null) return false;
    const changes: Message[] = [];
    for (let changedAfter = from; ;) {
      const page = await this.source.fetch({ changedAfter, limit: LIMITS.maxPageSize });
      // A server that is behind us was restored from a backup, and what we hold is void.
      if (page.revision < from) this.timeline = new Timeline();
      if (page.revision < from || page.revision > from + MOST_CHANGES_TO_REPLAY) return false;
      changes.push(...page.items);
      if (page.nextCursor === null) {
        this.timeline.addChanges(changes, page.revision);
        return true;
      }
      changedAfter = Number(page.nextCursor);
    }
  }

  private async startFromNewest(): Promise<void> {
    const { items, revision } = await this.source.fetch({});
    this.timeline.startFrom({ messages: items, revision });
  }

  private async fetchOlder(): Promise<void> {
    const { messages, hasOlder } = this.store.getState();
    if (!hasOlder) return;
    const page = await this.source.fetch({ before: messages[0]?.seq });
    this.timeline.addHistory(page);
    this.publish();
    this.source.onFetched(page.items);
  }

  private publish(statusIfEmpty = this.store.getState().status): void {
    const state = this.store.getState();
    const messages = this.timeline.messages();
    const next: ThreadState = {
      messages: shallow(messages, state.messages) ? state.messages : messages,
      hasOlder: this.timeline.hasOlder,
      status: this.timeline.revision === null ? statusIfEmpty : 'ready',
    };
    if (!shallow(next, state)) this.store.setState(next);
  }
}

import { TYPING_EXPIRY_MS, type TypingEvent } from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import { Alarm } from './timing';

/** Often enough that one lost signal does not make the indicator blink. */
const SIGNAL_INTERVAL_MS = 2500;

export type Typist = Pick<TypingEvent, 'sender' | 'memberId' | 'memberName'>;

/** Who else is typing, by conversation id. */
export type TypingState = Readonly<Record<string, readonly Typist[] | undefined>>;

export class TypingRoster {
  readonly store = createStore<TypingState>(() => ({}));

  private readonly active = new Map<string, { event: TypingEvent; expiry: Alarm }>();

  receive(event: TypingEvent): void {
    const key = [event.conversationId, event.sender, event.memberId].join();
    const wasActive = this.active.has(key);
    this.active.get(key)?.expiry.cancel();
    if (event.active) {
      const expiry = new Alarm(() => this.receive({ ...event, active: false }));
      expiry.reset(TYPING_EXPIRY_MS);
      this.active.set(key, { event, expiry });
    } else {
      this.active.delete(key);
    }
    if (wasActive !== event.active) this.publish(event.conversationId);
  }

  clear(): void {
    for (const { event } of this.active.values()) this.receive({ ...event, active: false });
  }

  private publish(conversationId: string): void {
    const typists = [...this.active.values()]
      .map(({ event }) => event)
      .filter((event) => event.conversationId === conversationId);
    const { [conversationId]: _previous, ...others } = this.store.getState();
    const state = typists.length > 0 ? { ...others, [conversationId]: typists } : others;
    this.store.setState(state, true);
  }
}

/** Turns our own keystrokes into a few signals. */
export class TypingThrottle {
  private last: { conversationId: string; at: number } | undefined;

  constructor(private readonly signal: (conversationId: string, active: boolean) => void) {}

  keystroke(conversationId: string): void {
    if (this.last?.conversationId !== conversationId) this.stop();
    if (this.last && Math.abs(Date.now() - this.last.at) < SIGNAL_INTERVAL_MS) return;
    this.last = { conversationId, at: Date.now() };
    this.signal(conversationId, true);
  }

  stop(): void {
    if (this.last) this.signal(this.last.conversationId, false);
    this.last = undefined;
  }
}

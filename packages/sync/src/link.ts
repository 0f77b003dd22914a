import {
  ApiError,
  type ClientEvents,
  type ErrorBody,
  type Message,
  type SendAck,
} from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import type { Host, Wire } from './ports';
import { Alarm, backoffDelay } from './timing';

const BLIP_MS = 1000;
/** With the blip, this shows a silently dead socket within ten seconds of a send. */
const SILENCE_MS = 8000;

export interface LinkState {
  online: boolean;
  /** Down for longer than a blip: time to show the banner. */
  showOffline: boolean;
}

type Payload<Event extends keyof ClientEvents> = Parameters<ClientEvents[Event]>[0];

/** Keeps a socket connected, and tells the truth about whether it is. */
export class Link<Events> {
  readonly store = createStore<LinkState>(() => ({ online: false, showOffline: false }));

  private readonly wire: Wire;
  private isStarted = false;
  private failures = 0;
  private readonly unanswered = new Set<(error: Error) => void>();
  private readonly redial = new Alarm(() => this.reconnect());
  private readonly banner = new Alarm(() => this.store.setState({ showOffline: true }));

  constructor(private readonly host: Pick<Host, 'wire' | 'renewToken'>) {
    this.wire = host.wire;
    this.wire.on('connect', () => this.cameUp());
    this.wire.on('disconnect', () => this.wentDown());
    this.wire.on('connect_error', (error: { data?: ErrorBody }) => void this.refused(error.data));
  }

  get isOnline(): boolean {
    return this.store.getState().online;
  }

  start(): void {
    this.isStarted = true;
    this.banner.ensure(BLIP_MS);
    this.reconnect();
  }

  stop(): void {
    this.isStarted = false;
    this.wire.disconnect();
    this.redial.cancel();
    this.banner.cancel();
  }

  /** Gives up on the present socket or attempt, and dials at once. */
  reconnect(): void {
    if (!this.isStarted) return;
    this.wire.disconnect();
    this.redial.reset(SILENCE_MS);
    this.wire.connect();
  }

  on<Event extends keyof Events & string>(event: Event, listener: Events[Event]): void {
    this.wire.on(event, listener as () => void);
  }

  /** Dropped while offline: Socket.IO would otherwise buffer it and say it late. */
  signal<Event extends 'typing' | 'seen'>(event: Event, payload: Payload<Event>): void {
    if (this.isOnline) this.wire.emit(event, payload);
  }

  /** Resolves once the server has the message on disk. */
  async send(input: Payload<'message:send'>): Promise<Message> {
    if (!this.isOnline) throw new Error('Offline');
    const ack = await new Promise<SendAck>((resolve, reject) => {
      const silence = setTimeout(() => this.reconnect(), SILENCE_MS);
      const abandon = (error: Error): void => {
        clearTimeout(silence);
        reject(error);
      };
      this.unanswered.add(abandon);
      this.wire.emit('message:send', input, (answer: SendAck) => {
        clearTimeout(silence);
        this.unanswered.delete(abandon);
        resolve(answer);
      });
    });
    if (!ack.ok) throw ApiError.from(ack.error);
    return ack.message;
  }

  private cameUp(): void {
    this.failures = 0;
    this.redial.cancel();
    this.banner.cancel();
    this.store.setState({ online: true, showOffline: false });
  }

  private wentDown(): void {
    this.store.setState({ online: false });
    for (const abandon of this.unanswered) abandon(new Error('The connection was lost'));
    this.unanswered.clear();
    this.banner.ensure(BLIP_MS);
    this.redialSoon();
  }

  private async refused(error: ErrorBody | undefined): Promise<void> {
    // A renewal that fails is tried again at the next refusal.
    if (error?.code === 'unauthorized') await Promise.allSettled([this.host.renewToken()]);
    this.redialSoon(error?.retryAfterMs);
  }

  private redialSoon(askedDelayMs = 0): void {
    if (!this.isStarted || this.isOnline) return;
    this.redial.reset(askedDelayMs + backoffDelay(this.failures++));
  }
}

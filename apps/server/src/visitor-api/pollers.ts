import { EventEmitter, once } from 'node:events';
import { TYPING_EXPIRY_MS } from '@live-chat/protocol';
import { SECOND_MS } from '../time';
import type { Presence } from '../visitors/presence';
import type { News } from './news';

/** A visitor stays online this long after a poll, so that the next one costs no write. */
const LINGER_MS = 10 * SECOND_MS;

interface Stay {
  openPolls: number;
  /** Settles once every node can tell that this visitor polls. */
  recorded: Promise<void>;
  departure?: NodeJS.Timeout;
}

interface Reading<Answer> {
  answer: Answer;
  isNew: boolean;
}

/** The long polls that this node holds open. */
export class Pollers {
  private readonly stays = new Map<string, Stay>();
  /** When typing lapses, for each visitor who is shown it. */
  private readonly typing = new Map<string, NodeJS.Timeout>();
  /** Its events are named by visitor id. */
  private readonly bell = new EventEmitter().setMaxListeners(0);
  private isClosed = false;

  constructor(private readonly presence: Presence) {}

  isTyping(visitorId: string): boolean {
    return this.typing.has(visitorId);
  }

  hear({ visitorId, typing }: News): void {
    if (typing !== undefined) {
      clearTimeout(this.typing.get(visitorId));
      this.typing.delete(visitorId);
    }
    if (typing) {
      const lapse = setTimeout(() => this.hear({ visitorId, typing: false }), TYPING_EXPIRY_MS);
      this.typing.set(visitorId, lapse.unref());
    }
    this.bell.emit(visitorId);
  }

  /** Reads again at each piece of news, until there is something new or the wait is ended. */
  async hold<Answer>(
    visitorId: string,
    ended: AbortSignal,
    read: () => Promise<Reading<Answer>>,
  ): Promise<Answer> {
    const stay = this.enter(visitorId);
    const done = new AbortController();
    ended.addEventListener('abort', () => done.abort());
    try {
      await stay.recorded;
      for (;;) {
        // Listening starts before the read, so that nothing falls between the two.
        const rung = once(this.bell, visitorId, { signal: done.signal }).catch(() => undefined);
        const { answer, isNew } = await read();
        if (isNew || ended.aborted || this.isClosed) return answer;
        await rung;
      }
    } finally {
      done.abort();
      this.exit(visitorId, stay);
    }
  }

  /** Answers every open poll now. */
  close(): void {
    this.isClosed = true;
    for (const [visitorId, stay] of this.stays) {
      if (stay.openPolls > 0) this.bell.emit(visitorId);
      else this.depart(visitorId, stay);
    }
  }

  private enter(visitorId: string): Stay {
    const stay = this.stays.get(visitorId) ?? {
      openPolls: 0,
      recorded: this.presence.startPolling(visitorId),
    };
    this.stays.set(visitorId, stay);
    clearTimeout(stay.departure);
    stay.openPolls += 1;
    return stay;
  }

  private exit(visitorId: string, stay: Stay): void {
    stay.openPolls -= 1;
    if (stay.openPolls > 0) return;
    if (this.isClosed) this.depart(visitorId, stay);
    else stay.departure = setTimeout(() => this.depart(visitorId, stay), LINGER_MS);
  }

  private depart(visitorId: string, stay: Stay): void {
    clearTimeout(stay.departure);
    this.stays.delete(visitorId);
    this.presence.stopPolling(visitorId);
  }
}

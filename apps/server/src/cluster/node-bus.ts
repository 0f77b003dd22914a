import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SECOND_MS } from '../time';

/** An empty parcel shows a lost one that nothing else followed. */
const HEARTBEAT_MS = 3 * SECOND_MS;
const SILENCE_MS = 3 * HEARTBEAT_MS;

type Notice = [topic: string, payload: unknown];

export interface Parcel {
  nodeId: string;
  /** Counts up without gaps for each node. */
  number: number;
  notices: Notice[];
}

/** Carries parcels to every other node, in order, and may lose some. */
export interface Carrier {
  send(parcel: Parcel): void;
  onParcel(receive: (parcel: Parcel) => void): void;
  close(): Promise<void>;
}

/** What servers on one database tell each other. All that one turn publishes travels together. */
export class NodeBus {
  private readonly nodeId = randomUUID();
  private readonly joinedAt = performance.now();
  private readonly topics = new EventEmitter();
  private readonly lastHeard = new Map<string, { number: number; at: number }>();
  private readonly heartbeat = setInterval(() => this.beat(), HEARTBEAT_MS);
  private waiting: Notice[] = [];
  private number = 0;
  private flushing?: NodeJS.Immediate;

  constructor(private readonly carrier: Carrier) {
    carrier.onParcel((parcel) => this.receive(parcel));
    this.flush();
  }

  publish(topic: string, payload: unknown): void {
    this.waiting.push([topic, payload]);
    this.flushing ??= setImmediate(() => this.flush());
  }

  /** Hears other nodes only. The listener states what its topic carries. */
  subscribe(topic: string, listener: Parameters<EventEmitter['on']>[1]): void {
    this.topics.on(topic, listener);
  }

  /** Something that another node published may never have arrived. */
  onLoss(listener: () => void): void {
    this.topics.on('loss', listener);
  }

  async close(): Promise<void> {
    clearInterval(this.heartbeat);
    this.flush();
    await this.carrier.close();
  }

  /** A node that falls silent may have stored something that it never told of. */
  private beat(): void {
    this.flush();
    for (const [nodeId, { at }] of this.lastHeard) {
      if (performance.now() - at < SILENCE_MS) continue;
      this.lastHeard.delete(nodeId);
      this.topics.emit('loss');
    }
  }

  private flush(): void {
    clearImmediate(this.flushing);
    this.flushing = undefined;
    this.carrier.send({ nodeId: this.nodeId, number: ++this.number, notices: this.waiting });
    this.waiting = [];
  }

  private receive({ nodeId, number, notices }: Parcel): void {
    // Only a node that has just joined may begin in the middle.
    const isNew = performance.now() - this.joinedAt < SILENCE_MS;
    const expected = this.lastHeard.get(nodeId)?.number ?? (isNew ? number - 1 : 0);
    this.lastHeard.set(nodeId, { number, at: performance.now() });
    if (number !== expected + 1) this.topics.emit('loss');
    for (const [topic, payload] of notices) this.topics.emit(topic, payload);
  }
}

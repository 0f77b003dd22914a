import type { Attachment, ErrorCode } from '@live-chat/protocol';
import { createStore } from 'zustand/vanilla';
import type { Host, QueuedFile } from './ports';
import { bestEffort, type Shelf } from './shelf';

export type SendFailure = ErrorCode | 'upload_failed';

/** A message that the server has not acknowledged. This is also its stored form. */
export interface OutboxEntry {
  clientId: string;
  conversationId: string;
  text: string;
  file: QueuedFile | null;
  /** The file's key on the server, once it is uploaded. */
  uploadKey: Attachment['key'] | null;
  /** Orders the queue. It follows the clock, but never steps back with it. */
  position: number;
  createdAt: string;
  /** Null while it is queued. A failed entry waits for Retry or Remove and holds nothing back. */
  failure: SendFailure | null;
}

export interface OutboxState {
  /** In the order written, across all conversations. */
  entries: readonly OutboxEntry[];
  /** By client id, from 0 to 1, while a file is going up. */
  uploadProgress: Readonly<Record<string, number | undefined>>;
}

type NewEntry = Pick<OutboxEntry, 'conversationId' | 'text' | 'file'>;

/** The durable queue of unsent messages. `Courier` empties it. */
export class Outbox {
  readonly store = createStore<OutboxState>(() => ({ entries: [], uploadProgress: {} }));

  private readonly beingSaved = new Set<string>();
  private lastPosition = 0;
  /** One set for each read under way, of the entries removed since it began. */
  private readonly removedDuringReads = new Set<Set<string>>();

  constructor(
    private readonly shelf: Shelf<OutboxEntry>,
    private readonly host: Pick<Host, 'files' | 'newId'>,
  ) {}

  get entries(): readonly OutboxEntry[] {
    return this.store.getState().entries;
  }

  /** Takes up what an earlier run, or another browser tab, left in storage. */
  async restore(): Promise<void> {
    const removed = new Set<string>();
    this.removedDuringReads.add(removed);
    const stored = (await bestEffort(this.shelf.readAll())) ?? [];
    this.removedDuringReads.delete(removed);
    const found = stored.filter(({ clientId }) => !removed.has(clientId) && !this.find(clientId));
    if (found.length > 0) this.publish([...this.entries, ...found]);
  }

  /** Shows the entry at once, then stores it. If storage fails it is withdrawn, and this throws. */
  async add(content: NewEntry): Promise<void> {
    const clientId = this.host.newId();
    const entry: OutboxEntry = {
      ...content,
      clientId,
      uploadKey: null,
      position: this.nextPosition(),
      createdAt: new Date().toISOString(),
      failure: null,
    };
    this.beingSaved.add(clientId);
    this.publish([...this.entries, entry]);
    try {
      await this.shelf.write(clientId, entry);
    } catch (error) {
      this.remove(clientId);
      throw error;
    } finally {
      this.beingSaved.delete(clientId);
    }
  }

  /** The entry whose turn it is. Nothing goes to the network before it is in storage. */
  next(conversationId: string): OutboxEntry | undefined {
    const first = this.entries.find(
      (entry) => entry.conversationId === conversationId && entry.failure === null,
    );
    return first && !this.beingSaved.has(first.clientId) ? first : undefined;
  }

  find(clientId: string): OutboxEntry | undefined {
    return this.entries.find((entry) => entry.clientId === clientId);
  }

  /** Puts a failed entry at the back of the queue, which is where it will land in the thread. */
  requeue(clientId: string): void {
    if (!this.find(clientId)?.failure) return;
    this.amend(clientId, { failure: null, position: this.nextPosition() });
  }

  amend(clientId: string, changes: Partial<OutboxEntry>): void {
    const entry = this.find(clientId);
    if (!entry) return;
    const amended = { ...entry, ...changes };
    this.publish(this.entries.map((other) => (other === entry ? amended : other)));
    void bestEffort(this.shelf.write(clientId, amended));
  }

  remove(clientId: string): void {
    const entry = this.find(clientId);
    if (!entry) return;
    for (const removed of this.removedDuringReads) removed.add(clientId);
    this.publish(this.entries.filter((other) => other !== entry));
    void bestEffort(this.discard(entry));
  }

  setProgress(clientId: string, fraction: number | undefined): void {
    const { [clientId]: _previous, ...others } = this.store.getState().uploadProgress;
    const uploadProgress = fraction === undefined ? others : { ...others, [clientId]: fraction };
    this.store.setState({ uploadProgress });
  }

  /** The bytes go last, so that no stored entry is ever left without its file. */
  private async discard({ clientId, file }: OutboxEntry): Promise<void> {
    await this.shelf.remove(clientId);
    if (file) await this.host.files.release(file);
  }

  private nextPosition(): number {
    return Math.max(Date.now(), this.lastPosition + 1);
  }

  private publish(entries: OutboxEntry[]): void {
    entries.sort((a, b) => a.position - b.position);
    this.lastPosition = Math.max(this.lastPosition, entries.at(-1)?.position ?? 0);
    this.store.setState({ entries });
  }
}

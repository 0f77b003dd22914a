import type { Message, MessagePage } from '@live-chat/protocol';

export interface TimelineSnapshot {
  messages: Message[];
  revision: number;
}

/**
 * One conversation's entries, merged from pages and events that may come late, twice or not at
 * all. Merging keeps the higher revision of each entry, so the order of arrival does not matter.
 */
export class Timeline {
  /** Every change up to this revision is in. Null until a first page arrives. */
  revision: number | null = null;

  private readonly bySeq = new Map<number, Message>();
  private readonly revisionsPastGap = new Set<number>();
  private announcedRevision = 0;
  /** Where loaded history begins. Changes to older entries are held, but not shown. */
  private firstSeq = Infinity;
  private lastSeq = 0;

  /** Whether the server has told us of a change that we do not hold. */
  get isBehind(): boolean {
    return this.revision === null || this.announcedRevision > this.revision;
  }

  get hasOlder(): boolean {
    return this.revision !== null && this.firstSeq > 1;
  }

  messages(): Message[] {
    const messages: Message[] = [];
    for (let seq = this.firstSeq; seq <= this.lastSeq; seq++) {
      const message = this.bySeq.get(seq);
      if (message) messages.push(message);
    }
    return messages;
  }

  /** The highest `seq` up to the given one with no entry missing before it. */
  unbrokenUpTo(limit: number): number {
    if (this.revision === null) return 0;
    let seq = this.firstSeq;
    while (seq <= limit && this.bySeq.has(seq)) seq++;
    return Math.min(limit, seq - 1);
  }

  announce(revision: number): void {
    this.announcedRevision = Math.max(this.announcedRevision, revision);
  }

  addLive(message: Message): void {
    this.merge([message]);
    // Before the first page there is no history to be contiguous with: show what there is.
    if (this.revision === null) this.firstSeq = Math.min(this.firstSeq, message.seq);
    this.announce(message.revision);
    this.revisionsPastGap.add(message.revision);
    if (this.revision !== null) this.advanceTo(this.revision);
  }

  /** Begins at the newest entries, as they stood at the given revision. */
  startFrom({ messages, revision }: TimelineSnapshot): void {
    this.merge(messages);
    this.firstSeq = messages[0]?.seq ?? 1;
    this.advanceTo(revision);
  }

  /** Adds everything that changed between our revision and the given one. */
  addChanges(messages: Message[], revision: number): void {
    this.merge(messages);
    this.advanceTo(revision);
  }

  addHistory({ items }: MessagePage): void {
    this.merge(items);
    const joinsUp = (items.at(-1)?.seq ?? 0) >= this.firstSeq - 1;
    if (joinsUp) this.firstSeq = Math.min(this.firstSeq, items[0]?.seq ?? 1);
  }

  private merge(messages: Message[]): void {
    for (const message of messages) {
      const held = this.bySeq.get(message.seq);
      if (!held || held.revision < message.revision) this.bySeq.set(message.seq, message);
      this.lastSeq = Math.max(this.lastSeq, message.seq);
    }
  }

  private advanceTo(revision: number): void {
    let reached = Math.max(revision, this.revision ?? 0);
    while (this.revisionsPastGap.has(reached + 1)) reached++;
    for (const held of this.revisionsPastGap) {
      if (held <= reached) this.revisionsPastGap.delete(held);
    }
    this.revision = reached;
  }
}

import type { TypingEvent } from '@live-chat/protocol';
import type { Db } from '../db/database';
import { announceTyping } from './announce';
import type { Namespaces } from './namespaces';

interface Typist extends Pick<TypingEvent, 'sender' | 'memberId' | 'memberName'> {
  maySee(siteId: string): boolean;
}

export const VISITOR_TYPIST = { sender: 'visitor', memberId: null, memberName: null } as const;

/** Passes one socket's typing on, and ends it when the socket leaves. Nothing is stored. */
export class TypingRelay {
  /** The site of each conversation in which this socket is shown typing. */
  private readonly shown = new Map<string, string>();
  /** The latest signal for each conversation whose site is being looked up. */
  private readonly awaitingSite = new Map<string, boolean>();

  constructor(
    private readonly db: Db,
    private readonly namespaces: Namespaces,
    private readonly typist: Typist,
  ) {}

  async signal(conversationId: string, active: boolean): Promise<void> {
    const siteId = this.shown.get(conversationId);
    if (siteId) this.relay(conversationId, siteId, active);
    else if (this.awaitingSite.has(conversationId)) this.awaitingSite.set(conversationId, active);
    else if (active) await this.begin(conversationId);
  }

  stopAll(): void {
    this.awaitingSite.clear();
    for (const [conversationId, siteId] of this.shown) this.relay(conversationId, siteId, false);
  }

  private async begin(conversationId: string): Promise<void> {
    this.awaitingSite.set(conversationId, true);
    try {
      const row = await this.db
        .selectFrom('conversations')
        .select('siteId')
        .where('id', '=', conversationId)
        .executeTakeFirst();
      if (row && this.awaitingSite.get(conversationId))
        this.relay(conversationId, row.siteId, true);
    } finally {
      this.awaitingSite.delete(conversationId);
    }
  }

  private relay(conversationId: string, siteId: string, active: boolean): void {
    if (active && !this.typist.maySee(siteId)) return;
    if (active) this.shown.set(conversationId, siteId);
    else this.shown.delete(conversationId);
    const { sender, memberId, memberName } = this.typist;
    announceTyping(this.namespaces, siteId, {
      conversationId,
      active,
      sender,
      memberId,
      memberName,
    });
  }
}

import { randomUUID } from 'node:crypto';
import { isRefusal } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Change } from '../conversations/change';
import type { ConversationWriter } from '../conversations/writer';
import { isoAfter, SECOND_MS } from '../time';

const HEARTBEAT_MS = 5 * SECOND_MS;
/** Arrivals this close together share a commit, as thousands do after a restart. */
const GATHER_MS = 100;
const PRESUMED_DEAD_MS = 4 * HEARTBEAT_MS;

const POLL_SUFFIX = ':poll';

/** Whether one of a visitor's `nodeIds` stands for long polls, which a commit has to wake. */
export const isPolling = (mark: string): boolean => mark.endsWith(POLL_SUFFIX);

/** A node leaves one mark on a visitor whom it holds: its id, with a suffix if they poll. */
function presenceOnNode(
  visitorId: string,
  nodeId: string,
  mark: string | undefined,
  at?: string,
): Change<void> {
  return {
    conversationId: visitorId,
    apply(draft) {
      const { nodeIds, details } = draft.visitor;
      const old = nodeIds.find((id) => id.startsWith(nodeId));
      if (old === mark) return;
      const others = nodeIds.filter((id) => id !== old);
      const moment = at ?? draft.now;
      draft.updateVisitor(
        { lastSeenAt: moment > details.lastSeenAt ? moment : details.lastSeenAt },
        mark ? [...others, mark] : others,
      );
    },
  };
}

/**
 * A visitor is online while any node holds a socket or a long poll of theirs. Each node counts its
 * own, records a visitor's first and last, and clears the records of nodes whose heartbeat stopped.
 */
export class Presence {
  private readonly nodeId = randomUUID();
  private readonly socketCounts = new Map<string, number>();
  private readonly polling = new Set<string>();
  /** Visitors whose record is out of date. One that fails is tried again at the next heartbeat. */
  private readonly unrecorded = new Set<string>();
  private gathering?: NodeJS.Timeout;
  private timer?: NodeJS.Timeout;
  private beating: Promise<void> | null = null;

  constructor(
    private readonly context: Context,
    private readonly writer: ConversationWriter,
  ) {}

  async start(): Promise<void> {
    await this.beat();
    this.timer = setInterval(() => {
      this.beating ??= this.beat()
        .catch((err: unknown) => this.context.log.error({ err }, 'Presence could not be updated'))
        .finally(() => (this.beating = null));
    }, HEARTBEAT_MS);
  }

  /** The node's row stays, so that the next heartbeat anywhere clears what it failed to. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    await this.beating;
    this.recordAll();
  }

  arrive(visitorId: string): void {
    const count = this.socketCounts.get(visitorId) ?? 0;
    this.socketCounts.set(visitorId, count + 1);
    if (count === 0) this.recordSoon(visitorId);
  }

  leave(visitorId: string): void {
    const count = this.socketCounts.get(visitorId) ?? 0;
    if (count > 1) {
      this.socketCounts.set(visitorId, count - 1);
    } else {
      this.socketCounts.delete(visitorId);
      this.recordSoon(visitorId);
    }
  }

  startPolling(visitorId: string): Promise<void> {
    this.polling.add(visitorId);
    return this.record(visitorId);
  }

  stopPolling(visitorId: string): void {
    this.polling.delete(visitorId);
    void this.record(visitorId);
  }

  private markOf(visitorId: string): string | undefined {
    if (this.polling.has(visitorId)) return this.nodeId + POLL_SUFFIX;
    return this.socketCounts.has(visitorId) ? this.nodeId : undefined;
  }

  /** At once when it is quiet, and with the others when it is not. */
  private recordSoon(visitorId: string): void {
    this.unrecorded.add(visitorId);
    if (this.gathering) return;
    this.recordAll();
    this.gathering = setTimeout(() => {
      this.gathering = undefined;
      this.recordAll();
    }, GATHER_MS).unref();
  }

  private recordAll(): void {
    for (const visitorId of [...this.unrecorded]) void this.record(visitorId);
  }

  private record(visitorId: string): Promise<void> {
    this.unrecorded.delete(visitorId);
    return this.writer
      .write(presenceOnNode(visitorId, this.nodeId, this.markOf(visitorId)))
      .catch((error: unknown) => {
        if (!isRefusal(error)) this.unrecorded.add(visitorId);
      });
  }

  private async beat(): Promise<void> {
    const { db, now, settings } = this.context;
    const aliveAt = now().toISOString();
    const own = await db
      .updateTable('nodes')
      .set({ aliveAt })
      .where('id', '=', this.nodeId)
      .executeTakeFirst();
    if (own.numUpdatedRows === 0n) {
      // This node is new, or stalled for so long that another cleared its visitors.
      await db.insertInto('nodes').values({ id: this.nodeId, aliveAt }).execute();
      for (const visitorId of [...this.socketCounts.keys(), ...this.polling])
        this.unrecorded.add(visitorId);
    }
    this.recordAll();

    // A SQLite folder has one server, so there every other node is dead already.
    let dead = db.selectFrom('nodes').selectAll().where('id', '!=', this.nodeId);
    if (settings.databaseUrl)
      dead = dead.where('aliveAt', '<', isoAfter(aliveAt, -PRESUMED_DEAD_MS));
    for (const node of await dead.execute()) await this.clear(node.id, node.aliveAt);
  }

  private async clear(nodeId: string, aliveAt: string): Promise<void> {
    const { db } = this.context;
    const visitors = await db
      .selectFrom('visitors')
      .select('id')
      .where('nodeIds', 'is not', null)
      .where('nodeIds', 'like', `%${nodeId}%`)
      .execute();
    await this.writer.writeAll(
      visitors.map(({ id }) => presenceOnNode(id, nodeId, undefined, aliveAt)),
    );
    await db.deleteFrom('nodes').where('id', '=', nodeId).execute();
  }
}

import { isInView, type Conversation, type InboxFilter, type Message } from '@live-chat/protocol';
import { sql, type RawBuilder } from 'kysely';
import type { Tx } from '../db/database';
import type { InboxCountsRow } from '../db/tables/chat';
import { visitorRowOf } from '../visitors/visitor-rows';
import type { Draft } from './draft';
import { conversationRowOf, messageRowOf } from './rows';

/** The `set` of an upsert that overwrites all but a row's keys, whose indexes then stay put. */
function overwrite(row: object): Record<string, RawBuilder<never>> {
  const columns = Object.keys(row).filter((column) => column !== 'id' && column !== 'siteId');
  return Object.fromEntries(
    columns.map((column) => [column, sql.ref<never>(`excluded.${column}`)]),
  );
}

async function saveVisitors(tx: Tx, drafts: Draft[]): Promise<void> {
  const rows = drafts
    .filter((draft) => draft.visitor !== draft.before.visitor)
    .map((draft) => visitorRowOf(draft.visitor));
  const [first] = rows;
  if (!first) return;
  await tx
    .insertInto('visitors')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwrite(first)))
    .execute();
}

async function saveConversations(tx: Tx, drafts: Draft[]): Promise<void> {
  const rows = drafts.flatMap(({ current }) => (current ? [conversationRowOf(current)] : []));
  const [first] = rows;
  if (!first) return;
  await tx
    .insertInto('conversations')
    .values(rows)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(overwrite(first)))
    .execute();
}

async function saveMessages(tx: Tx, drafts: Draft[]): Promise<void> {
  const added = drafts.flatMap((draft) => draft.added);
  if (added.length > 0) await tx.insertInto('messages').values(added.map(messageRowOf)).execute();
  for (const message of drafts.flatMap((draft) => draft.amended)) await saveAmended(tx, message);
}

async function saveAmended(tx: Tx, message: Message): Promise<void> {
  const { conversationId, seq, ...columns } = messageRowOf(message);
  await tx
    .updateTable('messages')
    .set(columns)
    .where((eb) => eb.and({ conversationId, seq }))
    .execute();
}

/** 1 if the conversation entered a filter, -1 if it left. */
function movement({ before, current }: Draft, filter: InboxFilter): number {
  const count = (conversation: Conversation | null): number =>
    Number(conversation !== null && isInView(conversation, { filter }));
  return count(current) - count(before.conversation);
}

async function saveCounts(tx: Tx, drafts: Draft[]): Promise<void> {
  const bySite = new Map<string, InboxCountsRow>();
  for (const draft of drafts) {
    const { siteId } = draft.visitor;
    const delta = bySite.get(siteId) ?? { siteId, unread: 0, needsHuman: 0 };
    delta.unread += movement(draft, 'unread');
    delta.needsHuman += movement(draft, 'needs_human');
    bySite.set(siteId, delta);
  }
  const deltas = [...bySite.values()]
    .filter(({ unread, needsHuman }) => unread !== 0 || needsHuman !== 0)
    .sort((a, b) => (a.siteId < b.siteId ? -1 : 1));
  if (deltas.length === 0) return;
  await tx
    .insertInto('inboxCounts')
    .values(deltas)
    .onConflict((conflict) =>
      conflict.column('siteId').doUpdateSet({
        unread: sql`inbox_counts.unread + excluded.unread`,
        needsHuman: sql`inbox_counts.needs_human + excluded.needs_human`,
      }),
    )
    .execute();
}

/** Writes the drafts that changed, with one statement for each table. */
export async function saveDrafts(tx: Tx, drafts: Draft[]): Promise<void> {
  for (const save of [saveVisitors, saveConversations, saveMessages, saveCounts]) {
    await save(tx, drafts);
  }
}

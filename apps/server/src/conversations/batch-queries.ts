import { usageMonthOf, type Message } from '@live-chat/protocol';
import { sql } from 'kysely';
import { siteAccess } from '../access/site-access';
import type { Tx } from '../db/database';
import type { MessageRow } from '../db/tables/chat';
import { storedVisitorOf } from '../visitors/visitor-rows';
import { Draft, type Member } from './draft';
import { conversationOf, messageOf } from './rows';

/**
 * The visitor's row is the lock, since it exists before the conversation does. Every batch locks
 * visitors, then accounts, then counts, each by id, so that no two nodes wait for each other.
 */
export async function lockDrafts(tx: Tx, ids: string[], now: Date): Promise<Map<string, Draft>> {
  const visitors = await tx
    .selectFrom('visitors')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .forUpdate()
    .execute();
  const rows = await tx.selectFrom('conversations').selectAll().where('id', 'in', ids).execute();
  const rowsById = new Map(rows.map((row) => [row.id, row]));
  const timestamp = now.toISOString();
  return new Map(
    visitors.map((visitorRow) => {
      const visitor = storedVisitorOf(visitorRow);
      const row = rowsById.get(visitorRow.id);
      const conversation = row ? conversationOf(row, visitor.details) : null;
      return [visitorRow.id, new Draft({ visitor, conversation }, timestamp)];
    }),
  );
}

export async function lockQuotas(tx: Tx, conversationIds: string[]): Promise<void> {
  if (conversationIds.length === 0) return;
  const accountIds = tx
    .selectFrom('visitors')
    .innerJoin('sites', 'sites.id', 'visitors.siteId')
    .select('accountId')
    .where('visitors.id', 'in', conversationIds);
  await tx
    .selectFrom('accounts')
    .select('id')
    .where('id', 'in', accountIds)
    .orderBy('id')
    .forUpdate()
    .execute();
}

export async function countAgentReply(tx: Tx, accountId: string, now: Date): Promise<void> {
  const usageMonth = usageMonthOf(now);
  const agentRepliesUsed = sql<number>`case when usage_month = ${usageMonth} then agent_replies_used + 1 else 1 end`;
  await tx
    .updateTable('accounts')
    .set({ usageMonth, agentRepliesUsed })
    .where('id', '=', accountId)
    .execute();
}

export interface MemberWithSites {
  member: Member;
  siteIds: Set<string>;
}

export async function loadMembers(
  tx: Tx,
  userIds: string[],
  now: Date,
): Promise<Map<string, MemberWithSites>> {
  if (userIds.length === 0) return new Map();
  const users = await tx
    .selectFrom('users')
    .select(['id', 'displayName as name', 'locale'])
    .where('id', 'in', userIds)
    .execute();
  const members = new Map(
    users.map((member) => [member.id, { member, siteIds: new Set<string>() }]),
  );
  for (const { userId, siteId } of await siteAccess(tx, { userIds }, now)) {
    members.get(userId)?.siteIds.add(siteId);
  }
  return members;
}

const KEY_TYPES = { clientId: sql`text`, seq: sql`integer` };

/** The messages with these pairs of conversation id and client id, or conversation id and seq. */
export async function loadMessagesBy(
  tx: Tx,
  column: keyof typeof KEY_TYPES,
  pairs: [string, string | number][],
): Promise<Message[]> {
  if (pairs.length === 0) return [];
  // A cross join makes SQLite start from the pairs and look each one up in the index.
  const { rows } = await sql<MessageRow>`
    with wanted (thread, value) as (values ${sql.join(pairs.map((pair) => sql`(${sql.join(pair)})`))})
    select messages.* from wanted cross join messages
    where conversation_id = thread and ${sql.ref(column)} = cast(value as ${KEY_TYPES[column]})
  `.execute(tx);
  return rows.map(messageOf);
}

export async function loadUnreadSeqs(
  tx: Tx,
  conversationIds: string[],
): Promise<Map<string, number[]>> {
  const seqs = new Map(conversationIds.map((id): [string, number[]] => [id, []]));
  if (seqs.size === 0) return seqs;
  const rows = await tx
    .selectFrom('conversations')
    .crossJoin('messages')
    .select(['conversationId', 'seq'])
    .where('conversations.id', 'in', conversationIds)
    .whereRef('conversationId', '=', 'conversations.id')
    .whereRef('seq', '>', 'seenByTeamSeq')
    .where('sender', '=', 'visitor')
    .execute();
  for (const { conversationId, seq } of rows) seqs.get(conversationId)?.push(seq);
  return seqs;
}

import type { Conversation, MessagePage, MessageQuery } from '@live-chat/protocol';
import { LIMITS } from '@live-chat/protocol';
import type { Expression } from 'kysely';
import type { Db } from '../db/database';
import { detailsOf } from '../visitors/visitor-rows';
import { conversationOf, messageOf } from './rows';

/** One statement, so that each conversation and its visitor are of the same version. */
export async function findConversations(
  db: Db,
  ids: string[] | Expression<string>,
): Promise<Conversation[]> {
  const rows = await db
    .selectFrom('conversations')
    .innerJoin('visitors', 'visitors.id', 'conversations.id')
    .selectAll('conversations')
    .select(['name', 'email', 'language', 'currentPageUrl', 'lastSeenAt', 'nodeIds'])
    .where('conversations.id', 'in', ids)
    .execute();
  return rows.map((row) => conversationOf(row, detailsOf(row)));
}

export async function findConversation(db: Db, id: string): Promise<Conversation | null> {
  const [conversation] = await findConversations(db, [id]);
  return conversation ?? null;
}

export async function messagePage(
  db: Db,
  { id, revision }: Pick<Conversation, 'id' | 'revision'>,
  { after, before, changedAfter, limit = LIMITS.defaultPageSize }: MessageQuery,
): Promise<MessagePage> {
  const key = changedAfter === undefined ? 'seq' : 'revision';
  const floor = changedAfter ?? after;
  const isBackwards = floor === undefined;
  let query = db.selectFrom('messages').selectAll().where('conversationId', '=', id);
  if (!isBackwards) query = query.where(key, '>', floor);
  if (before !== undefined) query = query.where('seq', '<', before);
  const rows = await query
    .orderBy(key, isBackwards ? 'desc' : 'asc')
    .limit(limit + 1)
    .execute();

  const items = rows.slice(0, limit).map(messageOf);
  const nextCursor = rows.length > limit ? String(items.at(-1)?.[key]) : null;
  return { items: isBackwards ? items.reverse() : items, nextCursor, revision };
}

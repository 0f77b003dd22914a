import { sql } from 'kysely';
import { belongsTo, primaryKey, required, type Migration } from './migration';

const createVisitors: Migration = async ({ schema }, text) => {
  await schema
    .createTable('visitors')
    .addColumn('id', text, primaryKey)
    .addColumn('siteId', text, belongsTo('sites.id'))
    .addColumn('name', text)
    .addColumn('email', text)
    .addColumn('language', text, required)
    .addColumn('currentPageUrl', text, required)
    .addColumn('lastSeenAt', text, required)
    .addColumn('nodeIds', text)
    .execute();
  await schema.createIndex('visitorsBySite').on('visitors').column('siteId').execute();
  await schema
    .createIndex('visitorsOnline')
    .on('visitors')
    .column('nodeIds')
    .where('nodeIds', 'is not', null)
    .execute();
  await schema
    .createTable('nodes')
    .addColumn('id', text, primaryKey)
    .addColumn('aliveAt', text, required)
    .execute();
};

const createConversations: Migration = async ({ schema }, text) => {
  await schema
    .createTable('conversations')
    .addColumn('id', text, (column) => belongsTo('visitors.id')(column).primaryKey())
    .addColumn('siteId', text, required)
    .addColumn('version', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('lastSeq', 'integer', required)
    .addColumn('state', text, required)
    .addColumn('handoverReason', text)
    .addColumn('waitingSince', text)
    .addColumn('assignee', text)
    .addColumn('lastMessage', text, required)
    .addColumn('lastMessageAt', text, required)
    .addColumn('unreadForTeam', 'integer', required)
    .addColumn('seenByTeamSeq', 'integer', required)
    .addColumn('seenByVisitorSeq', 'integer', required)
    .addColumn('seenByVisitorAt', text)
    .addColumn('createdAt', text, required)
    .execute();
};

/** One index for each Inbox filter, in that filter's order. */
const createInbox: Migration = async ({ schema }, text) => {
  await schema
    .createIndex('inboxAll')
    .on('conversations')
    .columns(['siteId', 'lastMessageAt', 'id'])
    .execute();
  await schema
    .createIndex('inboxUnread')
    .on('conversations')
    .columns(['siteId', 'lastMessageAt', 'id'])
    .where(sql<boolean>`unread_for_team > 0`)
    .execute();
  await schema
    .createIndex('inboxNeedsHuman')
    .on('conversations')
    .columns(['siteId', 'waitingSince', 'id'])
    .where(sql<boolean>`state = 'needs_human'`)
    .execute();
  await schema
    .createTable('inboxCounts')
    .addColumn('siteId', text, (column) => belongsTo('sites.id')(column).primaryKey())
    .addColumn('unread', 'integer', required)
    .addColumn('needsHuman', 'integer', required)
    .execute();
};

const createMessages: Migration = async ({ schema }, text) => {
  await schema
    .createTable('messages')
    .addColumn('id', text, required)
    .addColumn('conversationId', text, belongsTo('conversations.id'))
    .addColumn('seq', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('clientId', text, required)
    .addColumn('sender', text, required)
    .addColumn('memberId', text)
    .addColumn('memberName', text)
    .addColumn('text', text, required)
    .addColumn('sourceLang', text, required)
    .addColumn('translations', text)
    .addColumn('textTranslated', text)
    .addColumn('attachments', text)
    .addColumn('cards', text)
    .addColumn('stateChange', text)
    .addColumn('emailedAt', text)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('messagesKey', ['conversationId', 'seq'])
    .execute();
  await schema
    .createIndex('messagesByRevision')
    .on('messages')
    .columns(['conversationId', 'revision'])
    .execute();
  await schema
    .createIndex('messagesSentOnce')
    .on('messages')
    .unique()
    .expression(sql`conversation_id, client_id, coalesce(member_id, sender)`)
    .execute();
};

export const chat: Migration = async (db, text) => {
  for (const create of [createVisitors, createConversations, createInbox, createMessages]) {
    await create(db, text);
  }
};

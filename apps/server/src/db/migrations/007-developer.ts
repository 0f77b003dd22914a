import { belongsTo, primaryKey, required, unique, type Migration } from './migration';

const createApiKeys: Migration = async ({ schema }, text) => {
  await schema
    .createTable('apiKeys')
    .addColumn('id', text, primaryKey)
    .addColumn('accountId', text, belongsTo('accounts.id'))
    .addColumn('name', text, required)
    .addColumn('prefix', text, required)
    .addColumn('hash', text, unique)
    .addColumn('createdAt', text, required)
    .addColumn('revokedAt', text)
    .execute();
  await schema.createIndex('apiKeysByAccount').on('apiKeys').column('accountId').execute();
};

const createChannels: Migration = async ({ schema }, text) => {
  await schema
    .createTable('channels')
    .addColumn('id', text, primaryKey)
    .addColumn('accountId', text, belongsTo('accounts.id'))
    .addColumn('name', text, required)
    .addColumn('sealedUrl', text)
    .addColumn('events', text, required)
    .addColumn('lastResult', text)
    .addColumn('pausedUntil', text)
    .addColumn('createdAt', text, required)
    .execute();
  await schema.createIndex('channelsByAccount').on('channels').column('accountId').execute();
  await schema
    .createTable('channelEntries')
    .addColumn('id', text, primaryKey)
    .addColumn('channelId', text, belongsTo('channels.id'))
    .addColumn('ordinal', 'integer', required)
    .addColumn('text', text, required)
    .addColumn('createdAt', text, required)
    .addUniqueConstraint('channelEntriesInOrder', ['channelId', 'ordinal'])
    .execute();
};

const createChannelPosts: Migration = async ({ schema }, text) => {
  await schema
    .createTable('channelPosts')
    // No reference: a channel that is deleted at that moment must not fail a visitor's send.
    .addColumn('channelId', text, required)
    .addColumn('conversationId', text, belongsTo('conversations.id'))
    .addColumn('seq', 'integer', required)
    .addColumn('event', text, required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('channelPostsKey', ['conversationId', 'seq', 'channelId'])
    .execute();
  await schema
    .createIndex('channelPostsInOrder')
    .on('channelPosts')
    .columns(['channelId', 'createdAt', 'conversationId', 'seq'])
    .execute();
};

export const developer: Migration = async (db, text) => {
  for (const create of [createApiKeys, createChannels, createChannelPosts]) await create(db, text);
};

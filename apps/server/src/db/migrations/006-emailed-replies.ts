import { belongsTo, primaryKey, required, type Migration } from './migration';

export const emailedReplies: Migration = async ({ schema }, text) => {
  await schema
    .createTable('replyMails')
    .addColumn('id', text, primaryKey)
    .addColumn('siteId', text, belongsTo('sites.id'))
    .addColumn('mailboxHash', text, required)
    .addColumn('sentAt', text, required)
    .execute();
  await schema.createIndex('replyMailsBySite').on('replyMails').column('siteId').execute();
  await schema.createIndex('replyMailsByMailbox').on('replyMails').column('mailboxHash').execute();
  await schema.createIndex('replyMailsByTime').on('replyMails').column('sentAt').execute();
  await schema
    .createTable('unsubscriptions')
    .addColumn('siteId', text, belongsTo('sites.id'))
    .addColumn('addressHash', text, required)
    .addPrimaryKeyConstraint('unsubscriptionsKey', ['siteId', 'addressHash'])
    .execute();
};

import { belongsTo, primaryKey, required, unique, type Migration } from './migration';

export const team: Migration = async ({ schema }, text) => {
  await schema
    .createTable('invites')
    .addColumn('id', text, primaryKey)
    .addColumn('accountId', text, belongsTo('accounts.id'))
    .addColumn('tokenHash', text, unique)
    .addColumn('expiresAt', text, required)
    .addColumn('usedAt', text)
    .addColumn('createdAt', text, required)
    .execute();
  await schema.createIndex('invitesByAccount').on('invites').column('accountId').execute();
  await schema
    .createTable('inviteSites')
    .addColumn('inviteId', text, belongsTo('invites.id'))
    .addColumn('siteId', text, belongsTo('sites.id'))
    .addPrimaryKeyConstraint('inviteSitesKey', ['inviteId', 'siteId'])
    .execute();
  await schema
    .createTable('purchases')
    .addColumn('accountId', text, (column) => belongsTo('accounts.id')(column).primaryKey())
    .addColumn('plan', text, required)
    .addColumn('periodEnd', text, required)
    .execute();
};

import { belongsTo, primaryKey, required, type Migration } from './migration';

export const google: Migration = async ({ schema }, text) => {
  await schema
    .createTable('googleIdentities')
    .addColumn('subject', text, primaryKey)
    .addColumn('userId', text, belongsTo('users.id'))
    .execute();
  await schema
    .createTable('googleConfirmations')
    .addColumn('signInHash', text, (column) => belongsTo('signIns.tokenHash')(column).primaryKey())
    .addColumn('subject', text, required)
    .execute();
  await schema
    .createTable('googleNonces')
    .addColumn('nonce', text, primaryKey)
    .addColumn('expiresAt', text, required)
    .execute();
  await schema.createIndex('noncesByExpiry').on('googleNonces').column('expiresAt').execute();
};

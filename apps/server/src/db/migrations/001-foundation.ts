import { sql } from 'kysely';
import { belongsTo, primaryKey, required, unique, type Migration } from './migration';

const createAccounts: Migration = async ({ schema }, text) => {
  await schema
    .createTable('users')
    .addColumn('id', text, primaryKey)
    .addColumn('email', text, unique)
    .addColumn('displayName', text, required)
    .addColumn('locale', text, required)
    .addColumn('theme', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await schema
    .createTable('accounts')
    .addColumn('id', text, primaryKey)
    .addColumn('ownerUserId', text, (column) => belongsTo('users.id')(column).unique())
    .addColumn('plan', text, required)
    .addColumn('planSource', text, required)
    .addColumn('planPeriodEnd', text)
    .addColumn('agentRepliesUsed', 'integer', required)
    .addColumn('usageMonth', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await schema
    .createTable('memberships')
    .addColumn('accountId', text, belongsTo('accounts.id'))
    .addColumn('userId', text, belongsTo('users.id'))
    .addColumn('role', text, required)
    .addColumn('ordinal', 'integer', required)
    .addColumn('createdAt', text, required)
    .addPrimaryKeyConstraint('membershipsKey', ['userId', 'accountId'])
    .addUniqueConstraint('membershipsInOrder', ['accountId', 'ordinal'])
    .execute();
};

const createSites: Migration = async ({ schema }, text) => {
  await schema
    .createTable('sites')
    .addColumn('id', text, primaryKey)
    .addColumn('accountId', text, belongsTo('accounts.id'))
    .addColumn('ordinal', 'integer', required)
    .addColumn('name', text, required)
    .addColumn('domains', text, required)
    .addColumn('publicKey', text, unique)
    .addColumn('bubbleStyle', text, required)
    .addColumn('color', text, required)
    .addColumn('welcomeMessage', text, required)
    .addColumn('agentEnabled', 'integer', required)
    .addColumn('agentInstructions', text, required)
    .addColumn('installedAt', text)
    .addColumn('createdAt', text, required)
    .addUniqueConstraint('sitesInOrder', ['accountId', 'ordinal'])
    .execute();
  await schema
    .createTable('membershipSites')
    .addColumn('accountId', text, required)
    .addColumn('userId', text, required)
    .addColumn('siteId', text, belongsTo('sites.id'))
    .addPrimaryKeyConstraint('membershipSitesKey', ['siteId', 'userId'])
    .addForeignKeyConstraint(
      'membershipSitesMembership',
      ['userId', 'accountId'],
      'memberships',
      ['userId', 'accountId'],
      (constraint) => constraint.onDelete('cascade'),
    )
    .execute();
};

const createAuth: Migration = async ({ schema }, text) => {
  await schema
    .createTable('signIns')
    .addColumn('tokenHash', text, primaryKey)
    .addColumn('codeHash', text, required)
    .addColumn('email', text, required)
    .addColumn('locale', text, required)
    .addColumn('wrongGuesses', 'integer', required)
    .addColumn('usedAt', text)
    .addColumn('createdAt', text, required)
    .execute();
  await schema.createIndex('signInsByEmail').on('signIns').column('email').execute();
  await schema.createIndex('signInsByAge').on('signIns').column('createdAt').execute();
  await schema
    .createTable('sessions')
    .addColumn('id', text, primaryKey)
    .addColumn('userId', text, belongsTo('users.id'))
    .addColumn('generation', 'integer', required)
    .addColumn('parentGeneration', 'integer')
    .addColumn('refreshedAt', text, required)
    .addColumn('createdAt', text, required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();
};

const createUploads: Migration = async ({ schema }, text) => {
  await schema
    .createTable('uploads')
    .addColumn('key', text, primaryKey)
    .addColumn('uploaderId', text, required)
    .addColumn('mime', text, required)
    .addColumn('size', 'integer', required)
    .addColumn('name', text, required)
    // No cascade: a site's files must leave the file store before their rows go.
    .addColumn('siteId', text, (column) => column.references('sites.id'))
    .addColumn('visitorId', text)
    .addColumn('createdAt', text, required)
    .execute();
  await schema.createIndex('uploadsBySite').on('uploads').column('siteId').execute();
};

const createJobs: Migration = async ({ schema }, text) => {
  await schema
    .createTable('jobs')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('payload', text, required)
    .addColumn('dedupeKey', text)
    .addColumn('runAt', text, required)
    .addColumn('attempts', 'integer', required)
    .execute();
  await schema.createIndex('jobsByTime').on('jobs').column('runAt').execute();
  await schema.createIndex('jobsByKey').on('jobs').column('dedupeKey').execute();
  await schema
    .createIndex('jobsWaitingByKey')
    .on('jobs')
    .column('dedupeKey')
    .unique()
    .where(sql<boolean>`attempts = 0`)
    .execute();
};

export const foundation: Migration = async (db, text) => {
  for (const create of [createAccounts, createSites, createAuth, createUploads, createJobs]) {
    await create(db, text);
  }
};

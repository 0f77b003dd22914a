import { primaryKey, required, type Migration } from './migration';

const createConnections: Migration = async ({ schema }, text) => {
  await schema
    .createTable('shopConnections')
    .addColumn('id', text, primaryKey)
    .addColumn('kind', text, required)
    .addColumn('name', text, required)
    .addColumn('domains', text, required)
    .addColumn('sealedCatalogUrl', text, required)
    .addColumn('signInHash', text, (column) =>
      column.unique().references('signIns.tokenHash').onDelete('cascade'),
    )
    .addColumn('siteId', text, (column) => column.references('sites.id').onDelete('cascade'))
    .addColumn('madeSite', 'integer', required)
    .addUniqueConstraint('oneConnectionOfEachKind', ['siteId', 'kind'])
    .execute();
};

const createShopify: Migration = async ({ schema }, text) => {
  await schema
    .createTable('shopifyShops')
    .addColumn('shop', text, primaryKey)
    .addColumn('origin', text, required)
    .addColumn('sealedTokens', text)
    .addColumn('renewingUntil', text, required)
    .addColumn('isSetUp', 'integer', required)
    .addColumn('accountId', text, (column) => column.references('accounts.id').onDelete('set null'))
    .addColumn('plan', text, required)
    .addColumn('planPeriodEnd', text)
    .addColumn('planReadAt', text, required)
    .addColumn('trialEndsAt', text)
    .execute();
  await schema.createIndex('shopsByAccount').on('shopifyShops').column('accountId').execute();
  await schema
    .createTable('shopifyWebhooks')
    .addColumn('id', text, primaryKey)
    .addColumn('receivedAt', text, required)
    .execute();
  await schema.createIndex('webhooksByAge').on('shopifyWebhooks').column('receivedAt').execute();
};

export const platforms: Migration = async (db, text) => {
  for (const create of [createConnections, createShopify]) await create(db, text);
};

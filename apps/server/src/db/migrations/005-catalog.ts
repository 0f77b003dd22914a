import type { CreateTableBuilder, Kysely } from 'kysely';
import { belongsTo, primaryKey, required, type Migration, type TextType } from './migration';

function snapshotTable(
  { schema }: Kysely<unknown>,
  name: string,
  text: TextType,
): CreateTableBuilder<string, string> {
  return schema
    .createTable(name)
    .addColumn('sourceId', text, belongsTo('sources.id'))
    .addColumn('snapshot', 'integer', required)
    .addColumn('position', 'integer', required)
    .addColumn('title', text, required)
    .addPrimaryKeyConstraint(`${name}InOrder`, ['sourceId', 'snapshot', 'position']);
}

export const catalog: Migration = async (db, text) => {
  await db.schema
    .createTable('sources')
    .addColumn('id', text, primaryKey)
    .addColumn('siteId', text, belongsTo('sites.id'))
    .addColumn('kind', text, required)
    .addColumn('label', text, required)
    .addColumn('connection', text)
    .addColumn('status', text, required)
    .addColumn('errorCode', text)
    .addColumn('errorDetail', text)
    .addColumn('lastSnapshot', 'integer', required)
    .addColumn('liveSnapshot', 'integer', required)
    .addColumn('productCount', 'integer', required)
    .addColumn('pageCount', 'integer', required)
    .addColumn('lastSyncAt', text)
    .addColumn('createdAt', text, required)
    .addUniqueConstraint('oneSourceOfEachKind', ['siteId', 'kind'])
    .execute();
  await snapshotTable(db, 'products', text)
    .addColumn('externalId', text, required)
    .addColumn('description', text, required)
    .addColumn('keywords', text, required)
    .addColumn('price', text, required)
    .addColumn('laterPrices', text)
    .addColumn('currency', text)
    .addColumn('stock', 'integer')
    .addColumn('inStock', 'integer', required)
    .addColumn('imageUrl', text)
    .addColumn('pageUrl', text)
    .addUniqueConstraint('productsByExternalId', ['sourceId', 'snapshot', 'externalId'])
    .execute();
  await snapshotTable(db, 'pages', text)
    .addColumn('url', text, required)
    .addColumn('text', text, required)
    .execute();
};

import { sql } from 'kysely';
import type { Migration } from './migration';

export const operations: Migration = async (db, text) => {
  // The site that a visitor's upload counts against, from before it is attached.
  await db.schema.alterTable('uploads').addColumn('chargedTo', text).execute();
  await sql`update uploads set charged_to = site_id where uploader_id = visitor_id`.execute(db);
  await db.schema
    .createIndex('uploadsByCharge')
    .on('uploads')
    .columns(['chargedTo', 'uploaderId', 'size'])
    .execute();
};

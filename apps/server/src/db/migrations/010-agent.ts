import { sql } from 'kysely';
import type { Migration } from './migration';

export const agent: Migration = async ({ schema }, text) => {
  await schema.alterTable('visitors').addColumn('network', text).execute();
  await schema
    .createIndex('visitorsByNetwork')
    .on('visitors')
    .column('network')
    .where(sql.ref('network'), 'is not', null)
    .execute();
};

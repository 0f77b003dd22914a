import { sql } from 'kysely';
import type { Db } from '../db/database';
import { connectionTo } from '../db/postgres';
import { fileStoreAddress } from '../files/open-file-store';
import type { Signer } from '../identity/signer';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { NodeBus } from './node-bus';
import { PARCEL_TABLE, postgresCarrier } from './postgres-carrier';

const NAME = 'live-chat-node';

interface Node {
  db: Db;
  settings: Settings;
  signer: Signer;
  log: Log;
}

/** Joins the servers on this PostgreSQL database, unless they differ in secret or file store. */
export async function joinNodes(
  { db, settings, signer, log }: Node,
  url: string,
): Promise<NodeBus> {
  const name = `${NAME} ${signer.hash(fileStoreAddress(settings)).slice(0, 16)}`;
  const { rows: strangers } = await sql`
    select from pg_stat_activity where datname = current_database()
    and application_name like ${`${NAME} %`} and application_name <> ${name}
  `.execute(db);
  if (strangers.length > 0) {
    throw new Error('Another server uses this database. Give all the same SECRET and S3_URL.');
  }
  await db.transaction().execute(async (tx) => {
    // Two nodes that start together would both create it.
    await sql`select pg_advisory_xact_lock(hashtext(${NAME}))`.execute(tx);
    await PARCEL_TABLE.execute(tx);
  });
  return new NodeBus(postgresCarrier({ ...connectionTo(url), application_name: name }, log));
}

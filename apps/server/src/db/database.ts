import { join } from 'node:path';
import { CamelCasePlugin, Kysely, Migrator, sql, type Migration, type Transaction } from 'kysely';
import type { Log } from '../log';
import type { Settings } from '../settings';
import { MIGRATIONS } from './migrations/index';
import type { TextType } from './migrations/migration';
import { postgresDialect } from './postgres';
import { sqliteDialect } from './sqlite';
import type { Tables } from './tables/index';

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;
export type Tx = Transaction<Tables>;

export const sqlitePath = (dataDir: string): string => join(dataDir, 'chat.sqlite');

/** PostgreSQL if it is set, or else SQLite, with its schema as it stands. */
export function connectDatabase({ databaseUrl, dataDir }: Settings, log: Log): Db {
  return new Kysely<Tables>({
    dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(sqlitePath(dataDir)),
    plugins: [new CamelCasePlugin()],
  });
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(settings: Settings, log: Log): Promise<Db> {
  const db = connectDatabase(settings, log);
  const { error } = await migrator(
    db,
    settings.databaseUrl ? sql`text collate "C"` : sql`text`,
  ).migrateToLatest();
  if (!error) return db;
  await db.destroy();
  throw new Error('The database could not be opened and brought up to date.', { cause: error });
}

function migrator(db: Db, text: TextType): Migrator {
  const migrations = Object.entries(MIGRATIONS).map(([name, migrate]): [string, Migration] => [
    name,
    { up: (tx: Kysely<unknown>) => migrate(tx, text) },
  ]);
  const getMigrations = (): Promise<Record<string, Migration>> =>
    Promise.resolve(Object.fromEntries(migrations));
  return new Migrator({ db, provider: { getMigrations } });
}

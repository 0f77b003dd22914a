import { sql } from 'kysely';
import type { Db } from '../db/database';

type Row = Record<string, unknown>;

/** Within both databases' limits on parameters, for the widest table. */
const ROWS_PER_INSERT = 500;

export interface Database {
  db: Db;
  isPostgres: boolean;
}

/** In the order of their creation, which puts each after those that it refers to. */
async function tableNames(sqlite: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    select name from sqlite_schema
    where type = 'table' and name not like 'kysely_%' and name not like 'sqlite_%' order by rowid
  `.execute(sqlite);
  return rows.map(({ name }) => name);
}

async function* batchesOf({ db, isPostgres }: Database, table: string): AsyncIterable<Row[]> {
  const cursor = sql.id(`${table}_rows`);
  if (isPostgres)
    await sql`declare ${cursor} cursor for select * from ${sql.id(table)}`.execute(db);
  const count = sql.lit(ROWS_PER_INSERT);
  for (let after = 0; ;) {
    const next = isPostgres
      ? sql<Row>`fetch ${count} from ${cursor}`
      : sql<Row>`select rowid as place_in_table, * from ${sql.id(table)} where rowid > ${after} order by rowid limit ${count}`;
    const { rows } = await next.execute(db);
    if (rows.length === 0) return;
    after = Number(rows.at(-1)?.placeInTable);
    for (const row of rows) delete row.placeInTable;
    yield rows;
  }
}

async function schemaVersion(db: Db): Promise<string | undefined> {
  const { rows } = await sql<{
    name: string;
  }>`select max(name) as name from kysely_migration`.execute(db);
  return rows[0]?.name;
}

/** Copies one moment of a database into an empty one, all or nothing. One must be SQLite. */
export async function copyTables(from: Database, to: Database): Promise<void> {
  if ((await schemaVersion(from.db)) !== (await schemaVersion(to.db))) {
    throw new Error('The database is of another version. Use the version that the server runs.');
  }
  const tables = await tableNames(from.isPostgres ? to.db : from.db);
  const snapshot = from.db.transaction().setIsolationLevel('repeatable read');
  await snapshot.execute((source) =>
    to.db.transaction().execute(async (target) => {
      for (const table of tables) {
        for await (const rows of batchesOf({ ...from, db: source }, table)) {
          await target
            .insertInto(table as never)
            .values(rows)
            .execute();
        }
      }
    }),
  );
}

import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDriver,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Dialect,
  type SelectModifierNode,
  type SqliteDatabase,
} from 'kysely';
import { LRUCache } from 'lru-cache';

const CACHED_SQL_CHARACTERS = 300_000;

/** SQLite runs one transaction at a time, so the row locks that PostgreSQL needs are left out. */
class LockFreeCompiler extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (node.modifier === 'Distinct') super.visitSelectModifier(node);
  }
}

/** Has migrations run in a transaction, so that an interrupted one leaves nothing half made. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** On a full disk SQLite rolls back by itself. Doing so again would fail, and hide the cause. */
class RollBackOnceDriver extends SqliteDriver {
  constructor(private readonly database: Sqlite.Database) {
    super({ database: reusingStatements(database) });
  }

  override async rollbackTransaction(connection: DatabaseConnection): Promise<void> {
    if (this.database.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** Preparing a small statement takes longer than running it. */
function reusingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_statement, text) => text.length,
    memoMethod: (text) => database.prepare(text),
  });
  return { prepare: (text) => statements.memo(text), close: () => database.close() };
}

export function sqliteDialect(path: string): Dialect {
  const database = new Sqlite(path);
  database.pragma('journal_mode = WAL');
  // A commit is on disk before it returns, which is what an acknowledgement promises.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Neither weakens that: they keep scratch data off the disk, and fold the log in less often.
  database.pragma('temp_store = MEMORY');
  database.pragma('wal_autocheckpoint = 8000');
  return {
    createDriver: () => new RollBackOnceDriver(database),
    createQueryCompiler: () => new LockFreeCompiler(),
    createAdapter: () => new AtomicMigrationAdapter(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}

/** Writes one moment of a database, which may be in use, to a new file. */
export function snapshotSqlite(path: string, copyPath: string): void {
  const database = new Sqlite(path, { fileMustExist: true });
  try {
    database.pragma('synchronous = FULL');
    database.prepare('vacuum into ?').run(copyPath);
  } finally {
    database.close();
  }
}

import Sqlite from 'better-sqlite3';
import {
  SqliteAdapter,
  SqliteDialect,
  SqliteQueryCompiler,
  type Dialect,
  type DialectAdapter,
  type QueryCompiler,
  type SelectModifierNode,
} from 'kysely';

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

class PortableSqliteDialect extends SqliteDialect {
  override createQueryCompiler(): QueryCompiler {
    return new LockFreeCompiler();
  }

  override createAdapter(): DialectAdapter {
    return new AtomicMigrationAdapter();
  }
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
  return new PortableSqliteDialect({ database });
}

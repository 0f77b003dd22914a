import { join } from 'node:path';
import Sqlite from 'better-sqlite3';

/** Claims a data folder until the returned function is called, or the process ends in any way. */
export function lockFolder(dataDir: string): () => void {
  const lock = new Sqlite(join(dataDir, 'server.lock'), { timeout: 0 });
  try {
    lock.exec('pragma journal_mode = MEMORY; begin exclusive');
  } catch (error) {
    lock.close();
    if (!(error instanceof Sqlite.SqliteError && error.code === 'SQLITE_BUSY')) throw error;
    throw new Error(
      `Another server is using ${dataDir}. Stop it first. Several need DATABASE_URL.`,
      {
        cause: error,
      },
    );
  }
  return () => lock.close();
}

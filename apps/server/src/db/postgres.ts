import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresDialect(connectionString: string, log: Log): Dialect {
  return new PostgresDialect({ pool: openPool(connectionString, log) });
}

export function openPool(connectionString: string, log: Log, options?: pg.PoolConfig): pg.Pool {
  // Counts and sums come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    ...options,
  });
  // Without listeners, a connection that breaks would end the process.
  const report = (err: Error): void => log.warn({ err }, 'A database connection broke');
  pool.on('error', report);
  pool.on('acquire', (client) => client.on('error', report));
  pool.on('release', (_error, client) => client.off('error', report));
  return pool;
}

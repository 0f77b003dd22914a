import { PostgresDialect, type Dialect } from 'kysely';
import pg from 'pg';
import type { Log } from '../log';

const CONNECT_TIMEOUT_MS = 10_000;

export function postgresDialect(connectionString: string, log: Log): Dialect {
  return new PostgresDialect({ pool: openPool(connectionTo(connectionString), log) });
}

export function connectionTo(connectionString: string): pg.ClientConfig {
  // Counts and sums come back as numbers, as they do from SQLite.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  // Probes find a connection that the network dropped without a word.
  const probes = { keepAlive: true, keepAliveInitialDelayMillis: CONNECT_TIMEOUT_MS };
  return { connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS, ...probes };
}

export function openPool(config: pg.PoolConfig, log: Log): pg.Pool {
  const pool = new pg.Pool(config);
  // Without listeners, a connection that breaks would end the process.
  const report = (err: Error): void => log.warn({ err }, 'A database connection broke');
  pool.on('error', report);
  pool.on('acquire', (client) => client.on('error', report));
  pool.on('release', (_error, client) => client.off('error', report));
  return pool;
}

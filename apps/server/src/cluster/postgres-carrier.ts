import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { Log } from '../log';
import type { Carrier, Parcel } from './node-bus';

/** One listens. The other does all the rest, which keeps the parcels in order. */
export const CARRIER_CONNECTIONS = 2;

/** The adapter's own, and so no part of the migrations. Its rows are gone within a minute. */
export const PARCEL_TABLE = sql`create unlogged table if not exists socket_io_attachments (
  id bigserial primary key, created_at timestamptz default now(), payload bytea
)`;

/** The adapter would keep its broken connection for ever, and leave the pool none for parcels. */
function releasingBrokenListeners(pool: pg.Pool): pg.Pool {
  const connect = async (): Promise<pg.PoolClient> => {
    const client = await pool.connect();
    return client.once('end', () => client.release(true));
  };
  return { query: pool.query.bind(pool), connect } as pg.Pool;
}

/** Socket.IO's adapter, on a server that no client can reach. */
export function postgresCarrier(pool: pg.Pool, log: Log): Carrier {
  const errorHandler = (err: Error): void => log.warn({ err }, 'Other nodes could not be reached');
  // With a threshold, a small parcel would overtake a large one, which goes by way of a table.
  const adapter = createAdapter(releasingBrokenListeners(pool), {
    payloadThreshold: 0,
    errorHandler,
  });
  const { sockets: nodes } = new Server({ adapter });
  return {
    // As JSON, since the adapter's own encoding would turn `undefined` into `null`.
    send: (parcel) => nodes.serverSideEmit('parcel', JSON.stringify(parcel)),
    onParcel: (receive) =>
      nodes.on('parcel', (json: string) => receive(JSON.parse(json) as Parcel)),
    async close() {
      await nodes.adapter.close();
      await pool.end();
    },
  };
}

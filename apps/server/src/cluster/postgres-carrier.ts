import { createAdapter } from '@socket.io/postgres-adapter';
import { sql } from 'kysely';
import pg from 'pg';
import { Server } from 'socket.io';
import { openPool } from '../db/postgres';
import type { Log } from '../log';
import type { Carrier, Parcel } from './node-bus';

/** The adapter's own, and so no part of the migrations. Its rows are gone within a minute. */
export const PARCEL_TABLE = sql`create unlogged table if not exists socket_io_attachments (
  id bigserial primary key, created_at timestamptz default now(), payload bytea
)`;

/** Socket.IO's adapter, on a server that no client can reach. */
export function postgresCarrier(connection: pg.ClientConfig, log: Log): Carrier {
  const errorHandler = (err: Error): void => log.warn({ err }, 'Other nodes could not be reached');
  // One connection keeps the parcels in order.
  const sender = openPool({ ...connection, max: 1 }, log);
  let listener: pg.Client | undefined;

  // The adapter never gives back a broken or half-made listener, so it is lent none from a pool.
  const connect = async (): Promise<unknown> => {
    if (sender.ending) return new Promise(() => undefined);
    listener = new pg.Client(connection).on('error', errorHandler);
    await listener.connect();
    return Object.assign(listener, { release: () => undefined });
  };
  const pool = Object.assign(new pg.Pool(), { query: sender.query.bind(sender), connect });
  // With a threshold, a small parcel would overtake a large one, which goes by way of a table.
  const { sockets: nodes } = new Server({
    adapter: createAdapter(pool, { payloadThreshold: 0, errorHandler }),
  });
  return {
    // As JSON, since the adapter's own encoding would turn `undefined` into `null`.
    send: (parcel) => nodes.serverSideEmit('parcel', JSON.stringify(parcel)),
    onParcel: (receive) =>
      nodes.on('parcel', (json: string) => receive(JSON.parse(json) as Parcel)),
    async close() {
      await nodes.adapter.close();
      await Promise.all([sender.end(), listener?.end()]);
    },
  };
}

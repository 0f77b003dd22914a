import type { SourceKind } from '@live-chat/protocol';
import pLimit from 'p-limit';
import type { Context } from '../context';
import type { SourceRow } from '../db/tables/catalog';
import { transact } from '../db/transaction';
import { unseal } from '../identity/seal';
import type { Enqueue } from '../jobs/job-queue';
import { HOUR_MS, SECOND_MS } from '../time';
import { replaceCatalog } from './snapshots';
import { knownFailure, SourceError } from './source-error';
import type { Connection, SourceReader } from './source-reader';

const MAX_SYNC_MS = HOUR_MS;
const STORE_REFRESH_MS = 6 * HOUR_MS;
const WEBSITE_REFRESH_MS = 24 * HOUR_MS;
const BUSY_DELAY_MS = 5 * SECOND_MS;

/** Further syncs wait in the job table, where they take no place from the chat's own jobs. */
const running = pLimit(4);

/** Loaded on first use, to keep their libraries out of the server's start. */
const READERS: Partial<Record<SourceKind, () => Promise<SourceReader>>> = {
  shopify: async () => (await import('../shopify/reader')).readShopify,
  woocommerce: async () => (await import('./readers/woocommerce')).readWooCommerce,
  website: async () => (await import('./crawl/website')).readWebsite,
  prestashop_feed: async () => (await import('./readers/prestashop-feed')).readPrestashopFeed,
};

/** Queues the sync of the source with this id. Give the id as `dedupeKey` too. */
export function syncQueue(context: Context): Enqueue<string> {
  const enqueue = context.jobs.define('catalog.sync', (id: string, { signal }): Promise<void> =>
    running.activeCount + running.pendingCount < running.concurrency
      ? running(syncSource, context, id, signal)
      : transact(context.db, (tx) => enqueue(tx, id, { dedupeKey: id, delayMs: BUSY_DELAY_MS })),
  );
  return enqueue;
}

/** A job of its own, since a sync that is asked for must not wait behind the scheduled one. */
export function refreshQueue(context: Context): Enqueue<string> {
  return context.jobs.define('catalog.refresh', (sourceId: string) =>
    transact(context.db, (tx) => syncQueue(context)(tx, sourceId, { dedupeKey: sourceId })),
  );
}

async function syncSource(context: Context, id: string, shutdown: AbortSignal): Promise<void> {
  const source = await context.db
    .updateTable('sources')
    .set({ status: 'syncing' })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!source) return;
  const failure = await readSource(context, source, shutdown);
  await transact(context.db, async (tx) => {
    await tx
      .updateTable('sources')
      .set({
        status: failure ? 'error' : 'ready',
        errorCode: failure?.code ?? null,
        errorDetail: failure?.detail ?? null,
      })
      // A source that is pending again has a newer sync on its way.
      .where((eb) => eb.and({ id, status: 'syncing' }))
      .execute();
    const delayMs = source.kind === 'website' ? WEBSITE_REFRESH_MS : STORE_REFRESH_MS;
    await refreshQueue(context)(tx, id, { dedupeKey: id, delayMs });
  });
}

/** Returns what went wrong, if anything did. A shutdown throws, so that the job runs again. */
async function readSource(
  context: Context,
  { id, siteId, kind, connection }: SourceRow,
  shutdown: AbortSignal,
): Promise<SourceError | undefined> {
  const deadline = AbortSignal.timeout(MAX_SYNC_MS);
  const signal = AbortSignal.any([shutdown, deadline]);
  try {
    const json = connection && unseal(context.signer, connection);
    const read = await READERS[kind]?.();
    if (!json || !read) return new SourceError('credentials_lost');
    const reading = { ...(JSON.parse(json) as Connection), siteId, signal };
    await replaceCatalog(context, id, read(context, reading));
    return undefined;
  } catch (err) {
    shutdown.throwIfAborted();
    if (deadline.aborted) return new SourceError('timeout');
    const failure = knownFailure(err);
    if (!failure) context.log.warn({ err, kind }, 'A source could not be read');
    return failure ?? new SourceError('sync_failed');
  }
}

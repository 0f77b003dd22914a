import { randomUUID } from 'node:crypto';
import { ApiError, type CatalogSource, type SourceKind } from '@live-chat/protocol';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { SourceRow } from '../db/tables/catalog';
import { transact } from '../db/transaction';
import { seal } from '../identity/seal';
import { deleteSnapshots } from './snapshots';
import { describeSourceError } from './source-error';
import type { Connection } from './source-reader';
import { syncQueue } from './sync';

interface SourceKey {
  siteId: string;
  kind: SourceKind;
}

function toSource(row: SourceRow): CatalogSource {
  const { id, siteId, kind, label, status, errorCode, errorDetail } = row;
  return {
    id,
    siteId,
    kind,
    config: kind === 'file' ? { fileName: label } : { url: label },
    status,
    productCount: row.productCount,
    pageCount: row.pageCount,
    lastSyncAt: row.lastSyncAt,
    error: errorCode && describeSourceError(errorCode, errorDetail),
    errorCode,
    errorDetail,
  };
}

export async function listSources(db: Db, siteId: string): Promise<CatalogSource[]> {
  const rows = await db
    .selectFrom('sources')
    .selectAll()
    .where('siteId', '=', siteId)
    .orderBy('createdAt')
    .execute();
  return rows.map(toSource);
}

export async function requireSource(
  db: Db,
  { siteId, sourceId }: { siteId: string; sourceId: string },
): Promise<CatalogSource> {
  const source = (await listSources(db, siteId)).find(({ id }) => id === sourceId);
  if (!source) throw new ApiError('not_found', 'There is no such source');
  return source;
}

/** Creates the site's source of this kind, or changes the one that it has. */
export function saveSource(
  db: Db,
  source: SourceKey & Pick<SourceRow, 'label' | 'connection' | 'status'>,
  now: Date,
): Promise<SourceRow> {
  const changes = { ...source, errorCode: null, errorDetail: null };
  const empty = { lastSnapshot: 0, liveSnapshot: 0, productCount: 0, pageCount: 0 };
  return db
    .insertInto('sources')
    .values({ ...changes, ...empty, id: randomUUID(), createdAt: now.toISOString() })
    .onConflict((conflict) => conflict.columns(['siteId', 'kind']).doUpdateSet(changes))
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Saves a store or a website, and has it read. Callers check who may. */
export function connectSource(
  context: Context,
  { siteId, kind, url, credentials }: SourceKey & Connection,
): Promise<CatalogSource> {
  const { origin, pathname, username, password } = new URL(url);
  if (username || password)
    throw new ApiError('invalid_input', 'url: Give an address without a user name or password');
  const label = pathname === '/' ? origin : origin + pathname;
  const connection = seal(context.signer, JSON.stringify({ url, credentials }));
  return transact(context.db, async (tx) => {
    const source = { siteId, kind, label, connection, status: 'pending' } as const;
    const row = await saveSource(tx, source, context.now());
    await syncQueue(context)(tx, row.id, { dedupeKey: row.id });
    return toSource(row);
  });
}

/** Requests that come while one waits are merged with it. Does nothing without such a source. */
export function requestSync(context: Context, key: SourceKey, delayMs = 0): Promise<void> {
  return transact(context.db, async (tx) => {
    const source = await tx
      .updateTable('sources')
      .set({ status: 'pending' })
      .where('siteId', '=', key.siteId)
      .where('kind', '=', key.kind)
      .returning('id')
      .executeTakeFirst();
    if (source) await syncQueue(context)(tx, source.id, { dedupeKey: source.id, delayMs });
  });
}

/** Removes the source with its products and pages, if the site has it. */
export async function removeSource({ db }: Context, { siteId, kind }: SourceKey): Promise<void> {
  // Moving on to an empty snapshot hides the rows at once, while they are deleted bit by bit.
  const source = await db
    .updateTable('sources')
    .set((eb) => {
      const next = eb('lastSnapshot', '+', 1);
      return { lastSnapshot: next, liveSnapshot: next, productCount: 0, pageCount: 0 };
    })
    .where((eb) => eb.and({ siteId, kind }))
    .returning(['id', 'liveSnapshot'])
    .executeTakeFirst();
  if (!source) return;
  await deleteSnapshots(db, source.id, '<', source.liveSnapshot);
  await db.deleteFrom('sources').where('id', '=', source.id).execute();
}

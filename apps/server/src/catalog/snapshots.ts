import type { Context } from '../context';
import type { Db } from '../db/database';
import { giveWay } from '../db/give-way';
import type { PageRow, ProductRow, SourceRow } from '../db/tables/catalog';
import { pageEntry, productEntry } from './entries';
import { CATALOG_LIMITS } from './limits';
import { SourceError } from './source-error';
import type { SourceItem } from './source-reader';

/** SQLite works on the chat's own thread, so each statement is kept to a few milliseconds. */
const ROWS_PER_WRITE = 100;
const ROWS_PER_DELETE = 500;

interface Snapshot {
  sourceId: string;
  snapshot: number;
}
type Items = AsyncIterable<SourceItem>;
type Counts = Pick<SourceRow, 'productCount' | 'pageCount'>;

/**
 * Writes the items beside the catalog in use, and switches to them in one statement once all are
 * there. Of two syncs that overlap, the one that began later wins.
 */
export async function replaceCatalog(
  { db, now }: Context,
  sourceId: string,
  items: Items,
  changes: Partial<Pick<SourceRow, 'label'>> = {},
): Promise<void> {
  const { snapshot } = await db
    .updateTable('sources')
    .set((eb) => ({ lastSnapshot: eb('lastSnapshot', '+', 1) }))
    .where('id', '=', sourceId)
    .returning('lastSnapshot as snapshot')
    .executeTakeFirstOrThrow();
  let isLive = false;
  try {
    const counts = await writeSnapshot(db, { sourceId, snapshot }, items);
    const { numUpdatedRows } = await db
      .updateTable('sources')
      .set({ ...changes, ...counts, liveSnapshot: snapshot, lastSyncAt: now().toISOString() })
      .where('id', '=', sourceId)
      .where('liveSnapshot', '<', snapshot)
      .executeTakeFirst();
    isLive = numUpdatedRows > 0;
  } finally {
    await deleteSnapshots(db, sourceId, isLive ? '<' : '=', snapshot);
  }
}

async function writeSnapshot(db: Db, place: Snapshot, items: Items): Promise<Counts> {
  const externalIds = new Set<string>();
  const products: ProductRow[] = [];
  let pageCount = 0;
  const write = async (
    table: 'products' | 'pages',
    rows: ProductRow[] | PageRow[],
  ): Promise<void> => {
    if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    await giveWay();
  };
  for await (const item of items) {
    if ('text' in item) {
      await write('pages', [{ ...place, ...pageEntry(item), position: pageCount++ }]);
      continue;
    }
    const entry = productEntry(item);
    if (entry.title === '' || externalIds.has(entry.externalId)) continue;
    products.push({ ...place, ...entry, position: externalIds.size });
    if (externalIds.add(entry.externalId).size > CATALOG_LIMITS.productsPerSource)
      throw new SourceError('too_many_products');
    if (products.length === ROWS_PER_WRITE) await write('products', products.splice(0));
  }
  await write('products', products);
  return { productCount: externalIds.size, pageCount };
}

export async function deleteSnapshots(
  db: Db,
  sourceId: string,
  comparison: '<' | '=',
  snapshot: number,
): Promise<void> {
  for (const table of ['pages', 'products'] as const) {
    const someRows = db
      .selectFrom(table)
      .select(['sourceId', 'snapshot', 'position'])
      .where('sourceId', '=', sourceId)
      .where('snapshot', comparison, snapshot)
      .limit(ROWS_PER_DELETE)
      .$asTuple('sourceId', 'snapshot', 'position');
    const deletion = db
      .deleteFrom(table)
      .where((eb) => eb(eb.refTuple('sourceId', 'snapshot', 'position'), 'in', someRows));
    while ((await deletion.executeTakeFirst()).numDeletedRows > 0) await giveWay();
  }
}

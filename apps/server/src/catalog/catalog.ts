import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Page, Product } from '@live-chat/protocol';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ProductRow, SourceRow } from '../db/tables/catalog';
import type { Tables } from '../db/tables/index';
import { formatPrice } from './entries';
import type { LaterPrice, SourcePage } from './source-reader';

const ROWS_PER_READ = 500;

type Store = Pick<Context, 'db' | 'now'>;
type LiveSource = Pick<SourceRow, 'id' | 'kind' | 'liveSnapshot'>;
type ProductQuery = SelectQueryBuilder<Tables, 'sources' | 'products', ProductRow>;

/** In the order of their kinds, with the website last. */
function liveSources(db: Db, siteId: string): Promise<LiveSource[]> {
  return db
    .selectFrom('sources')
    .select(['id', 'kind', 'liveSnapshot'])
    .where('siteId', '=', siteId)
    .where('liveSnapshot', '>', 0)
    .orderBy((eb) => eb('kind', '=', 'website'))
    .orderBy('kind')
    .execute();
}

/** Changes whenever the site's products or pages may have. One small query. */
export async function catalogVersion(db: Db, siteId: string): Promise<string> {
  const sources = await liveSources(db, siteId);
  return sources.map(({ id, liveSnapshot }) => `${id}:${liveSnapshot}`).join();
}

/** The site's products in batches, less the crawled ones that a store or a file also has. */
export async function* readProducts(store: Store, siteId: string): AsyncIterable<Product[]> {
  const titles = new Set<string>();
  for (const source of await liveSources(store.db, siteId)) {
    for (let from = 0; ; from += ROWS_PER_READ) {
      const rows = await productRows(store.db, source.id, from, ROWS_PER_READ);
      if (rows.length === 0) break;
      const products = rows.map((row) => toProduct(row, siteId, store.now()));
      if (source.kind === 'website') {
        yield products.filter(({ title }) => !titles.has(title.toLowerCase()));
      } else {
        for (const { title } of products) titles.add(title.toLowerCase());
        yield products;
      }
      await nextTurn();
    }
  }
}

export function readPages(db: Db, siteId: string): Promise<SourcePage[]> {
  return db
    .selectFrom('sources')
    .innerJoin('pages', (join) =>
      join.onRef('sourceId', '=', 'sources.id').onRef('snapshot', '=', 'liveSnapshot'),
    )
    .select(['url', 'title', 'text'])
    .where('siteId', '=', siteId)
    .orderBy('position')
    .execute();
}

/** A product as it is now, or nothing if the site no longer has it. */
export async function findProduct(
  { db, now }: Store,
  siteId: string,
  productId: string,
): Promise<Product | undefined> {
  const [sourceId = '', ...externalId] = productId.split(':');
  const row = await liveProducts(db, sourceId)
    .where('siteId', '=', siteId)
    .where('externalId', '=', externalId.join(':'))
    .executeTakeFirst();
  return row && toProduct(row, siteId, now());
}

/** The cursor names the source and the position of the next product. */
export async function listProducts(
  { db, now }: Store,
  siteId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<Page<Product>> {
  const sources = await liveSources(db, siteId);
  const [firstSourceId, firstPosition] = cursor?.split(':') ?? [sources[0]?.id, 0];
  const start = sources.findIndex(({ id }) => id === firstSourceId);
  const rows: ProductRow[] = [];
  for (const { id } of start < 0 ? [] : sources.slice(start)) {
    const from = id === firstSourceId ? Number(firstPosition) : 0;
    rows.push(...(await productRows(db, id, from, limit + 1 - rows.length)));
  }
  const next = rows[limit];
  return {
    items: rows.slice(0, limit).map((row) => toProduct(row, siteId, now())),
    nextCursor: next ? `${next.sourceId}:${next.position}` : null,
  };
}

function liveProducts(db: Db, sourceId: string): ProductQuery {
  return db
    .selectFrom('sources')
    .innerJoin('products', (join) =>
      join.onRef('sourceId', '=', 'sources.id').onRef('snapshot', '=', 'liveSnapshot'),
    )
    .selectAll('products')
    .where('sources.id', '=', sourceId);
}

/** Positions have no gaps, so a range of them is a page. */
function productRows(db: Db, sourceId: string, from: number, count: number): Promise<ProductRow[]> {
  return liveProducts(db, sourceId)
    .where('position', '>=', from)
    .where('position', '<', from + count)
    .orderBy('position')
    .execute();
}

function toProduct(row: ProductRow, siteId: string, now: Date): Product {
  const { sourceId, externalId, title, description, keywords, currency, stock } = row;
  const laterPrices = JSON.parse(row.laterPrices ?? '[]') as LaterPrice[];
  const current = laterPrices.findLast(({ from }) => new Date(from) <= now);
  return {
    id: `${sourceId}:${externalId}`,
    siteId,
    sourceId,
    externalId,
    title,
    description,
    keywords,
    price: current ? formatPrice(current.price) : row.price,
    currency,
    stock,
    inStock: row.inStock === 1,
    imageUrl: row.imageUrl,
    pageUrl: row.pageUrl,
  };
}

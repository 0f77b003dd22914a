import { isListed, type Product } from '@live-chat/protocol';
import { catalogVersion, findProduct, readPages, readProducts } from '../../catalog/catalog';
import type { Context } from '../../context';
import type { AgentQuestion } from '../agent';
import { readInstructions } from '../language/instructions';
import { isInRange } from '../language/price-range';
import type { Query } from '../language/queries';
import type { Passage } from './passage-index';
import type { ProductMatches } from './ranking';
import { SearchProcess } from './search-process';

export interface Found extends Omit<ProductMatches, 'ids'> {
  /** As the database has them now. */
  products: Product[];
  /** Facts from the instructions first. Only a page on one of the site's domains is named. */
  passages: Passage[];
}

/** What both engines know of a shop. */
export class Retrieval {
  private readonly indexes = new SearchProcess();
  private readonly updates = new Map<string, Promise<void>>();
  private isClosed = false;

  constructor(private readonly context: Pick<Context, 'db' | 'now'>) {}

  async search({ siteId, instructions, domains }: AgentQuestion, query: Query): Promise<Found> {
    const { facts } = readInstructions(instructions);
    await this.bringUpToDate(siteId);
    const matches = await this.call('search', siteId, query, facts);
    const { ids, ...details } = matches.products;
    const products = await this.products({ siteId, domains }, ids);
    return {
      ...details,
      products: products.filter(({ price }) => isInRange(Number(price), query)),
      passages: matches.passages.map(({ text, page }) =>
        page && isListed(page.url, domains) ? { text, page } : { text },
      ),
    };
  }

  /** Those that the site still has. A crawled page cannot make one link to another site. */
  async products(
    { siteId, domains }: Pick<AgentQuestion, 'siteId' | 'domains'>,
    ids: string[],
  ): Promise<Product[]> {
    if (ids.length === 0) return [];
    const crawl = await this.context.db
      .selectFrom('sources')
      .select('id')
      .where((eb) => eb.and({ siteId, kind: 'website' }))
      .executeTakeFirst();
    const products = await Promise.all(ids.map((id) => findProduct(this.context, siteId, id)));
    return products
      .filter((product) => product !== undefined)
      .map((product) =>
        product.sourceId === crawl?.id && !isListed(product.pageUrl ?? '', domains)
          ? { ...product, pageUrl: null }
          : product,
      );
  }

  async close(): Promise<void> {
    this.isClosed = true;
    this.indexes.stop();
    await Promise.allSettled(this.updates.values());
  }

  private readonly call: SearchProcess['call'] = (method, ...args) => {
    if (this.isClosed) throw new Error('The server is stopping');
    return this.indexes.call(method, ...args);
  };

  /** Questions that come while a site's index is being built wait for that same build. */
  private bringUpToDate(siteId: string): Promise<void> {
    const update =
      this.updates.get(siteId) ?? this.update(siteId).finally(() => this.updates.delete(siteId));
    this.updates.set(siteId, update);
    return update;
  }

  private async update(siteId: string): Promise<void> {
    const { db, now } = this.context;
    // With the day, because sales begin and end between syncs.
    const version = `${await catalogVersion(db, siteId)} ${now().toDateString()}`;
    if (await this.call('open', siteId, version)) return;
    for await (const products of readProducts(this.context, siteId)) {
      await this.call('addProducts', siteId, products);
    }
    for (const page of await readPages(db, siteId)) await this.call('addPage', siteId, page);
    await this.call('finish', siteId, version);
  }
}

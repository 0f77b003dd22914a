import { z } from 'zod';
import { plainText } from '../plain-text';
import { SourceError } from '../source-error';
import type { SourceReader } from '../source-reader';
import { fetchPatiently, parseAnswer } from './shop-requests';

const MAX_PAGES = 5000;

/** What the module answers at its feed address with `page=1`, `page=2` and so on added. */
const feedPageSchema = z.object({
  /** ISO 4217. */
  currency: z.string(),
  /** The next page's number, or null on the last page. */
  nextPage: z.int().nullable(),
  products: z.array(
    z.object({
      id: z.union([z.string(), z.int()]),
      title: z.string(),
      /** HTML. */
      description: z.string().default(''),
      /** Categories, brand, tags and the values of combinations. */
      keywords: z.array(z.string()).default([]),
      /** What a visitor pays today for the cheapest combination. */
      price: z
        .union([z.number(), z.string().min(1).transform(Number)])
        .pipe(z.number().nonnegative()),
      /** Null where the shop keeps no count. */
      stock: z.int().nullable(),
      inStock: z.boolean(),
      imageUrl: z.string().nullable(),
      pageUrl: z.string(),
    }),
  ),
});

export const readPrestashopFeed: SourceReader = async function* ({ settings }, { url, signal }) {
  const address = new URL(url);
  for (let page = 1; page <= MAX_PAGES; page++) {
    address.searchParams.set('page', String(page));
    const response = await fetchPatiently(settings, () => address, { signal });
    const { currency, nextPage, products } = parseAnswer(response, feedPageSchema);
    for (const { id, description, keywords, ...product } of products) {
      yield {
        ...product,
        externalId: String(id),
        description: plainText(description),
        keywords: keywords.join(', '),
        currency,
      };
    }
    if (nextPage === null) return;
    // A cache that ignores the query would repeat the first page for ever.
    if (nextPage !== page + 1) throw new SourceError('incomplete');
  }
  throw new SourceError('too_many_products');
};

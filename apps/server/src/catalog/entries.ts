import { LIMITS } from '@live-chat/protocol';
import type { PageRow, ProductRow } from '../db/tables/catalog';
import { CATALOG_LIMITS } from './limits';
import type { SourcePage, SourceProduct } from './source-reader';

type Entry<Row> = Omit<Row, 'sourceId' | 'snapshot' | 'position'>;

const MAX_STOCK = 2 ** 31 - 1;

const decimals = new Intl.NumberFormat('en', {
  useGrouping: false,
  minimumFractionDigits: 2,
  maximumFractionDigits: 3,
});

export const formatPrice = (price: number): string => decimals.format(price);

/** Cut to length, and without the characters that a database cannot keep. */
export function storable(text: string, maxLength: number): string {
  return text
    .trim()
    .slice(0, maxLength)
    .replace(/[\0\p{Surrogate}]/gu, '');
}

/** Cards link to these, so nothing but a web address gets through. */
function webAddress(address: string | null): string | null {
  const url = address === null ? null : URL.parse(address);
  return url && /^https?:$/.test(url.protocol) && url.href.length <= LIMITS.url ? url.href : null;
}

export function productEntry(product: SourceProduct): Entry<ProductRow> {
  const { stock, currency, laterPrices } = product;
  return {
    externalId: storable(product.externalId, CATALOG_LIMITS.title),
    title: storable(product.title, CATALOG_LIMITS.title),
    description: storable(product.description, CATALOG_LIMITS.description),
    keywords: storable(product.keywords, CATALOG_LIMITS.keywords),
    price: formatPrice(product.price),
    laterPrices: laterPrices?.length ? JSON.stringify(laterPrices) : null,
    currency: currency !== null && /^[a-z]{3}$/i.test(currency) ? currency.toUpperCase() : null,
    stock: stock === null ? null : Math.min(Math.max(0, Math.floor(stock)), MAX_STOCK),
    inStock: product.inStock ? 1 : 0,
    imageUrl: webAddress(product.imageUrl),
    pageUrl: webAddress(product.pageUrl),
  };
}

export function pageEntry({ url, title, text }: SourcePage): Entry<PageRow> {
  return {
    url,
    title: storable(title, CATALOG_LIMITS.title),
    text: storable(text, CATALOG_LIMITS.pageText),
  };
}

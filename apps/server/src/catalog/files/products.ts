import type { SkippedRow } from '@live-chat/protocol';
import { decodeHTMLStrict } from 'entities';
import { CATALOG_LIMITS } from '../limits';
import { plainText } from '../plain-text';
import type { LaterPrice, SourceProduct } from '../source-reader';
import { foldVariants } from '../variants';
import { gatherFamilies, type Family } from './families';
import { FileRow } from './file-row';
import { meansHidden } from './flags';
import type { ProductTable } from './header';
import { priceAt, readOffer, readStock, type FileConventions, type Offer } from './offers';
import { decimalMarkOf } from './prices';
import { Skip, SkipList } from './skips';

const MAX_LATER_PRICES = 100;
const TOTAL_ROW = /^((sub|grand )?total|totale|summe|gesamt):?$/i;
/** A title is not HTML, so "Mug <large>" stays whole. */
const FORMATTING = /<\/?(b|i|u|p|br|em|strong|span)\b[^<>]*>/gi;
/** What shop systems write where they have nothing to say. */
const FILLER = /^(default title|simple|variable|variation|grouped|external|uncategorized)(,|$)/i;

export interface FileSetting {
  now: number;
  /** The shop's address, which a Shopify handle or a relative link is added to. */
  shopUrl: string | undefined;
}

export function readProducts(
  table: ProductTable,
  { now, shopUrl }: FileSetting,
): { products: SourceProduct[]; skipped: SkippedRow[] } {
  const skips = new SkipList();
  const rows = alignedRows(table, skips);
  const conventions = { now, decimalMark: decimalMarkOf(rows.map((row) => row.cell('price'))) };
  const products = gatherFamilies(rows, skips).flatMap((family) => {
    const product = skips.attempt(family.head.line, () => {
      const offers = readOffers(family, conventions, skips);
      if (offers.length === 0) return undefined;
      return { ...describe(family, shopUrl), ...foldOffers(family.head, offers, now) };
    });
    return product ?? [];
  });
  return { products, skipped: skips.inOrder() };
}

/** An unquoted "12,50" shifts a row's cells. Rows that all end in a spare separator are fine. */
function alignedRows({ header, rows }: ProductTable, skips: SkipList): FileRow[] {
  const width = header.labels.length;
  const isPadded = rows.every(({ cells }) => cells.length > width);
  return rows.flatMap((row) => {
    const extra = row.cells.slice(width);
    if (extra.length === 0 || (isPadded && extra.every((cell) => cell === '')))
      return new FileRow(row, header);
    skips.add(row.line, 'extra_cells');
    return [];
  });
}

const isHidden = (row: FileRow): boolean => row.texts('publication').some(meansHidden);

function readOffers(family: Family, conventions: FileConventions, skips: SkipList): Offer[] {
  const { head, variants } = family;
  const title = head.text('title');
  if (title === '' || TOTAL_ROW.test(title)) throw new Skip('no_title');
  if (variants.length === 0 && !isHidden(head)) return [readOffer(head, conventions)];
  // Each row of a feed has its own status, while a shop's first row or parent speaks for all.
  if (isHidden(head) && head.text('groupId') === '') throw new Skip('not_published');
  return variants.flatMap((row) => {
    const offer = skips.attempt(row.line, () => {
      if (isHidden(row)) throw new Skip('not_published');
      return readOffer(row, conventions);
    });
    return offer ?? [];
  });
}

type Terms = Pick<SourceProduct, 'price' | 'laterPrices' | 'currency' | 'stock' | 'inStock'>;

function foldOffers(head: FileRow, offers: Offer[], now: number): Terms {
  const lowestAt = (moment: number): number =>
    offers.reduce((lowest, offer) => Math.min(lowest, priceAt(offer, moment)), Infinity);
  const changes = new Set(offers.flatMap(({ sale }) => (sale ? [sale.start, sale.end] : [])));
  const laterPrices = [...changes]
    .filter((moment) => moment > now && moment < Infinity)
    .sort((a, b) => a - b)
    .slice(0, MAX_LATER_PRICES)
    .map((moment): LaterPrice => ({
      from: new Date(moment).toISOString(),
      price: lowestAt(moment),
    }));
  // WooCommerce may keep one count for all variations, on their parent.
  const isCountedOnParent =
    head.cell('price') === '' && offers.every(({ stock }) => stock === null);
  const shared = isCountedOnParent ? readStock(head) : undefined;
  return {
    ...foldVariants(offers),
    ...(typeof shared?.stock === 'number' && shared),
    price: lowestAt(now),
    laterPrices,
    currency: offers[0]?.currency ?? null,
  };
}

function describe(
  { key, head, variants }: Family,
  shopUrl?: string,
): Omit<SourceProduct, keyof Terms> {
  const rows = [head, ...variants];
  const first = (field: 'imageUrl' | 'pageUrl'): string | undefined =>
    rows.map((row) => row.text(field)).find(Boolean);
  const link = (address = ''): string | null =>
    /^(https?:)?\//i.test(address) ? (URL.parse(address, shopUrl)?.href ?? null) : null;
  const handle = head.text('handle');
  const options = rows.flatMap((row) => [...row.texts('options'), ...row.texts('sku')]);
  const keywords = new Set([...head.texts('keywords'), ...options]);
  // WooCommerce writes a line break as a backslash and an n.
  const description = [...new Set(head.texts('description'))].join('<p>').replaceAll('\\n', '<br>');
  return {
    externalId: key,
    title: decodeHTMLStrict(head.text('title').replace(FORMATTING, ' ')).replace(/\s+/g, ' '),
    description: plainText(description).slice(0, CATALOG_LIMITS.description),
    keywords: [...keywords]
      .filter((keyword) => !FILLER.test(keyword))
      .join(', ')
      .slice(0, CATALOG_LIMITS.keywords),
    imageUrl: link(first('imageUrl')?.split(/[,|]\s*(?=https?:)/)[0]),
    pageUrl: link(first('pageUrl') ?? (handle && `/products/${encodeURIComponent(handle)}`)),
  };
}

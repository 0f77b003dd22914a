import type { Variant } from '../variants';
import type { FileRow } from './file-row';
import { allowsBackorders, meansInStock } from './flags';
import { readPrice, splitCurrency, type DecimalMark } from './prices';
import { readSaleDate } from './sale-dates';
import { Skip } from './skips';

const NO_VALUE = /^(|[-–—]|n\/?a|null|none|parent)$/i;
const GROUPED_COUNT = /^[1-9]\d{0,2}([.,\s'’]\d{3})+$/;
const COUNT =
  /^'?([+-]?\d+)([.,]\d+)?(\s*(pcs?|pieces?|pièces?|units?|unités?|uds?|stk|stück|pz|un|in stock)\.?)?$/i;

export interface Sale {
  price: number;
  start: number;
  end: number;
}

/** What one row puts on sale. `price` is the regular one. */
export interface Offer extends Variant {
  sale: Sale | null;
  currency: string | null;
}

export interface FileConventions {
  decimalMark: DecimalMark | undefined;
  now: number;
}

export function hasPrice(row: FileRow): boolean {
  return row.cell('price') !== '';
}

export function readOffer(row: FileRow, conventions: FileConventions): Offer {
  if (!hasPrice(row)) throw new Skip('no_price');
  const price = readPrice(row.cell('price'), conventions.decimalMark);
  return {
    price,
    sale: readSale(row, price, conventions),
    currency: readCurrency(row),
    ...readStock(row),
  };
}

export function priceAt({ price, sale }: Offer, moment: number): number {
  return sale && sale.start <= moment && moment < sale.end ? sale.price : price;
}

/** A bare "$" may be any dollar, so the column's name outranks it. */
function readCurrency(row: FileRow): string | null {
  const price = row.text('price').replace(/(?<![a-z])\$/i, '');
  const hints = [row.text('currency'), price, row.label('price') ?? '', row.text('price')];
  return hints.map((hint) => splitCurrency(hint).currency).find(Boolean) ?? null;
}

function readSale(row: FileRow, regular: number, conventions: FileConventions): Sale | null {
  const price = readSalePrice(row, regular, conventions);
  if (price <= 0 || price >= regular) return null;
  const period = row.text('salePeriod');
  const [start = '', end = ''] = period
    ? period.split(/\s*\/\s*(?=\d{4}-)/)
    : [row.text('saleStart'), row.text('saleEnd')];
  return {
    price,
    start: readSaleDate(start, 'start', conventions.now),
    end: readSaleDate(end, 'end', conventions.now),
  };
}

function readSalePrice(row: FileRow, regular: number, { decimalMark }: FileConventions): number {
  const amount = (field: 'salePrice' | 'discountAmount' | 'discountPercent'): number => {
    const cell = row.cell(field);
    if (NO_VALUE.test(String(cell))) return 0;
    const isPercentage = field === 'discountPercent' && typeof cell === 'string';
    return readPrice(isPercentage ? cell.replace('%', '') : cell, decimalMark);
  };
  const discount = amount('discountAmount') || (regular * amount('discountPercent')) / 100;
  return amount('salePrice') || (discount && Math.round((regular - discount) * 100) / 100);
}

export function readStock(row: FileRow): Pick<Offer, 'stock' | 'inStock'> {
  // Shopify exports a quantity even where it does not track one.
  if (row.label('tracker') && row.text('tracker') === '') return { stock: null, inStock: true };
  const cell = row.text('stock');
  const stock =
    readCount(row.cell('stock')) ?? (row.label('stock') ? null : countAsAvailability(row));
  const isMarkedSoldOut = row.texts('publication').some((status) => meansInStock(status) === false);
  const flag = isMarkedSoldOut ? false : meansInStock(row.text('availability'));
  if (stock !== null) {
    const isOrderable =
      allowsBackorders(row.text('backorders')) || /order/i.test(row.text('availability'));
    return { stock, inStock: (stock > 0 && flag !== false) || isOrderable };
  }
  const saysInStock = meansInStock(cell);
  if (saysInStock === undefined && !NO_VALUE.test(cell)) throw new Skip('bad_stock', cell);
  return { stock, inStock: saysInStock ?? flag ?? true };
}

/** "In stock" heads a flag in WooCommerce's exports, and often a count in a merchant's own sheet. */
function countAsAvailability(row: FileRow): number | null {
  const count = readCount(row.cell('availability'));
  return count === 0 || count === 1 ? null : count;
}

function readCount(cell: string | number): number | null {
  if (typeof cell === 'number') return Math.trunc(cell);
  if (GROUPED_COUNT.test(cell)) return Number(cell.replace(/\D/g, ''));
  const digits = COUNT.exec(cell)?.[1];
  return digits === undefined ? null : Number(digits);
}

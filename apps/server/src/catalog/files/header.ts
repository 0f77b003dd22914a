import { CATALOG_LIMITS } from '../limits';
import { SourceError } from '../source-error';
import { MERGED_COLUMNS, SINGLE_COLUMNS } from './column-names';
import { splitCurrency } from './prices';
import type { Row, Table } from './tables';
import { words } from './words';

const MAX_NAME_LENGTH = 100;
const MAX_NAMED_COLUMNS = 80;

export type Field = keyof typeof SINGLE_COLUMNS | keyof typeof MERGED_COLUMNS;

export interface Header {
  line: number;
  labels: string[];
  /** The positions of the columns that fit each field. */
  columns: Map<string, number[]>;
}

export interface ProductTable {
  header: Header;
  rows: Row[];
}

/** The first table with a title and a price column. Failing that, the closest says what it lacks. */
export function findProductTable(tables: Table[]): ProductTable {
  const candidates = tables.flatMap((table) => {
    const headers = table(CATALOG_LIMITS.headerRows).rows.map((row) => ({
      table,
      header: readHeader(row),
    }));
    return headers.toSorted((a, b) => byLikeness(a.header, b.header)).slice(0, 1);
  });
  const best =
    candidates.find(({ header }) => header.columns.has('title') && header.columns.has('price')) ??
    candidates.toSorted((a, b) => byLikeness(a.header, b.header))[0];
  if (!best) throw new SourceError('file_no_products');
  const { table, header } = best;
  checkColumns(header);
  const whole = table(CATALOG_LIMITS.headerRows + CATALOG_LIMITS.fileRows + 1);
  if (whole.openQuoteLine) throw new SourceError('file_open_quote', String(whole.openQuoteLine));
  const rows = whole.rows.filter(({ line }) => line > header.line);
  if (rows.length > CATALOG_LIMITS.fileRows) throw new SourceError('file_too_many_rows');
  return { header, rows };
}

const named = ({ labels }: Header): string[] => labels.filter((label) => label !== '');

function byLikeness(a: Header, b: Header): number {
  return b.columns.size - a.columns.size || named(b).length - named(a).length;
}

function readHeader({ line, cells }: Row): Header {
  const labels = cells
    .slice(0, CATALOG_LIMITS.fileColumns)
    .map((cell) => String(cell).slice(0, MAX_NAME_LENGTH));
  // A note in brackets is dropped, except that of a price, as in "Price (wholesale)".
  const names = labels.map((label) => words(label.normalize('NFKC').replace(/^g:|\(.*\)/g, '')));
  const priceNames = labels.map((label) => words(splitCurrency(label.replace(/^g:/, '')).rest));
  const columns = new Map<string, number[]>();
  const find = (field: string, groups: string[][]): void => {
    const given = field === 'price' || field === 'salePrice' ? priceNames : names;
    const found = groups
      .map((group) => given.flatMap((name, position) => (group.includes(name) ? position : [])))
      .find((positions) => positions.length > 0);
    if (found) columns.set(field, found);
  };
  for (const [field, groups] of Object.entries(SINGLE_COLUMNS)) find(field, groups);
  for (const [field, group] of Object.entries(MERGED_COLUMNS)) find(field, [group]);
  return { line, labels, columns };
}

function checkColumns(header: Header): void {
  const { columns, labels } = header;
  const found = named(header).slice(0, MAX_NAMED_COLUMNS).join(', ');
  if (!columns.has('title')) throw new SourceError('file_no_title_column', found);
  if (!columns.has('price')) throw new SourceError('file_no_price_column', found);
  for (const field of ['title', 'price', 'salePrice']) {
    const rivals = columns.get(field)?.map((position) => labels[position]) ?? [];
    if (rivals.length > 1) throw new SourceError('file_ambiguous_columns', rivals.join(', '));
  }
}

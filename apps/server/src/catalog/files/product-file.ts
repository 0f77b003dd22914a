import type { FileImport } from '@live-chat/protocol';
import { CATALOG_LIMITS } from '../limits';
import { SourceError } from '../source-error';
import type { SourceProduct } from '../source-reader';
import { findProductTable } from './header';
import { readProducts, type FileSetting } from './products';
import { readTables } from './tables';

const PRODUCTS_PER_PART = 200;
const NAMED_LINES = 5;

export interface ProductFile extends FileSetting {
  bytes: Buffer;
}

export type SkipReport = Omit<FileImport, 'source'>;
export type FilePart = SkipReport | SourceProduct[];

/** Yields the report once the whole file is known to be good, and then the products in parts. */
export async function* readProductFile(file: ProductFile): AsyncGenerator<FilePart> {
  const { products, skipped } = readProducts(findProductTable(await readTables(file.bytes)), file);
  if (products.length === 0) {
    const lines = skipped
      .slice(0, NAMED_LINES)
      .map(({ line, value }) => (value ? `${line} ("${value}")` : line));
    throw new SourceError('file_no_products', lines.join(', '));
  }
  yield { skipped: skipped.slice(0, CATALOG_LIMITS.reportedSkips), skippedCount: skipped.length };
  for (let start = 0; start < products.length; start += PRODUCTS_PER_PART)
    yield products.slice(start, start + PRODUCTS_PER_PART);
}

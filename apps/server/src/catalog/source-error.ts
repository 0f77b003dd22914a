import { LIMITS, type SourceErrorCode } from '@live-chat/protocol';
import { OutboundError } from '../outbound/guarded-fetch';
import { CATALOG_LIMITS } from './limits';

const count = (number: number): string => number.toLocaleString('en');

const MESSAGES: Record<SourceErrorCode, (detail: string) => string> = {
  private_address: () => 'This address is on a private network, which the server may not call.',
  unreachable: () => 'The address could not be reached. Check its spelling.',
  timeout: () => 'The site took too long to answer.',
  answer_too_large: () => 'The site sent an answer that is too large.',
  bad_status: (status) => `The site answered with HTTP status ${status}.`,
  access_denied: () => 'The site refused access. Check the keys or token.',
  not_a_catalog: () => 'The answer is not a product catalog of this kind. Check the address.',
  incomplete: () => 'The store sent only part of its catalog.',
  too_many_products: () =>
    `A source can hold at most ${count(CATALOG_LIMITS.productsPerSource)} products.`,
  crawl_forbidden: () => "The site's robots.txt does not allow reading it.",
  no_pages: () => 'No page with readable text was found.',
  credentials_lost: () => 'The saved connection can no longer be read. Connect the source again.',
  sync_failed: () => 'The source could not be read. Try again.',
  file_too_large: () =>
    `A product file can be at most ${LIMITS.attachmentBytes / 2 ** 20} MB, and a workbook ` +
    `${CATALOG_LIMITS.inflatedWorkbookBytes / 2 ** 20} MB once unpacked, ` +
    `with ${count(CATALOG_LIMITS.workbookCells)} cells up to its last row and column.`,
  file_too_many_rows: () =>
    `A product file can have at most ${count(CATALOG_LIMITS.fileRows)} rows.`,
  file_unreadable: () => 'The file could not be read. Save it as CSV or XLSX and try again.',
  file_open_quote: (line) => `A quotation mark on line ${line} is never closed.`,
  file_no_title_column: (columns) =>
    `No title column was found. Name one "Title". The columns are: ${columns}.`,
  file_no_price_column: (columns) =>
    `No price column was found. Name one "Price". The columns are: ${columns}.`,
  file_ambiguous_columns: (columns) =>
    `More than one column could hold the title or the price: ${columns}. Keep one of them.`,
  file_no_products: (lines) =>
    `No row holds a product with a title and a price.${lines && ` Check these lines: ${lines}.`}`,
};

export function describeSourceError(code: SourceErrorCode, detail: string | null): string {
  return MESSAGES[code](detail ?? '');
}

/** A failure that the owner is told about. */
export class SourceError extends Error {
  constructor(
    readonly code: SourceErrorCode,
    readonly detail: string | null = null,
  ) {
    super(describeSourceError(code, detail));
  }
}

export function statusError(status: number): SourceError {
  return status === 401 || status === 403
    ? new SourceError('access_denied')
    : new SourceError('bad_status', String(status));
}

/** Nothing for an error that only the operator can make sense of. */
export function knownFailure(error: unknown): SourceError | undefined {
  if (error instanceof OutboundError) return new SourceError(error.code);
  return error instanceof SourceError ? error : undefined;
}

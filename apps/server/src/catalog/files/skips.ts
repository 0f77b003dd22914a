import type { SkipCode, SkippedRow } from '@live-chat/protocol';
import { storable } from '../entries';
import type { Cell } from './tables';

const MAX_VALUE_LENGTH = 60;

const REASONS: Record<SkipCode, (value: string) => string> = {
  no_title: () => 'The row has no title.',
  no_price: () => 'The row has no price.',
  bad_price: (value) => `"${value}" is not a price.`,
  ambiguous_price: (value) =>
    `The price "${value}" can be read in two ways. Write it with two decimals.`,
  bad_stock: (value) => `"${value}" is not a stock count.`,
  bad_date: (value) => `The sale date "${value}" is not clear. Write it as 2027-01-31.`,
  extra_cells: () =>
    'The row has more cells than the header. Put quotes around its text and price.',
  duplicate: () => 'An earlier row has the same product.',
  no_parent: () => 'The product that this variant belongs to is not in the file, or was skipped.',
  not_published: () => 'The product is a draft or hidden.',
};

/** Thrown to leave a row out. */
export class Skip extends Error {
  constructor(
    readonly code: SkipCode,
    readonly cell?: Cell,
  ) {
    super(code);
  }
}

export class SkipList {
  private readonly rows: SkippedRow[] = [];

  add(line: number, code: SkipCode, cell?: Cell): void {
    const value = cell === undefined ? null : storable(String(cell), MAX_VALUE_LENGTH);
    this.rows.push({ line, code, value, reason: REASONS[code](value ?? '') });
  }

  /** What `read` returns, or nothing if it skips the line. */
  attempt<Value>(line: number, read: () => Value): Value | undefined {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Skip)) throw error;
      this.add(line, error.code, error.cell);
      return undefined;
    }
  }

  inOrder(): SkippedRow[] {
    return this.rows.toSorted((a, b) => a.line - b.line);
  }
}

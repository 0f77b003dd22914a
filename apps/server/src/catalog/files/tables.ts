import { isUtf8 } from 'node:buffer';
import { CsvError, parse, type InfoRecord } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { CATALOG_LIMITS } from '../limits';
import { SourceError } from '../source-error';
import { checkWorkbookSize } from './workbook-size';

/** A workbook's numbers stay numbers, since no separator in them needs interpreting. */
export type Cell = string | number;

export interface Row {
  /** Where the row begins, as an editor or a spreadsheet counts. */
  line: number;
  cells: Cell[];
}

interface Reading {
  /** Without the empty ones. */
  rows: Row[];
  openQuoteLine?: number;
}

/** One way to see a file as rows. */
export type Table = (maxRows: number) => Reading;

/** Excel's own limit. One shared text could otherwise be multiplied by the number of rows. */
const MAX_CELL_LENGTH = 32_767;
const SEPARATORS = [',', ';', '\t'];

const isFilled = ({ cells }: Row): boolean => cells.some((cell) => cell !== '');

/**
 * Each sheet of a workbook, or a text under each separator. The header says which is meant:
 * counting separators, as libraries do, is misled by a title above it and by prices like "12,50".
 */
export async function readTables(bytes: Buffer): Promise<Table[]> {
  if (bytes.toString('latin1', 0, 4) === 'PK\x03\x04') return readSheets(bytes);
  const encoding = isUtf8(bytes) ? 'utf-8' : 'windows-1252';
  const text = decodeBuffer(bytes, { transportLayerEncodingLabel: encoding });
  if (text.includes('\0')) throw new SourceError('file_unreadable');
  // Excel can save a million rows of separators alone, which are quick to pass as empty lines.
  const lines = Buffer.from(text.replace(/\r\n?/g, '\n').replace(/^[,;\t]+$/gm, ''));
  return SEPARATORS.map((separator) => (maxRows) => parseCsv(lines, separator, maxRows));
}

function parseCsv(text: Buffer, delimiter: string, maxRows: number): Reading {
  const rows: Row[] = [];
  let last = { lines: 0, empty_lines: 0 };
  const startLine = (emptyLines: number): number => last.lines + emptyLines - last.empty_lines + 1;
  const keep = (cells: string[], info: InfoRecord): string[] | null => {
    const row = { line: startLine(info.empty_lines), cells: cells.map((cell) => cell.trim()) };
    last = info;
    if (!isFilled(row)) return null;
    rows.push(row);
    return [];
  };
  try {
    parse(text, {
      delimiter,
      record_delimiter: '\n',
      to: maxRows,
      // Whatever lies beyond stays in one last cell.
      ignore_last_delimiters: CATALOG_LIMITS.fileColumns,
      ltrim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      on_record: keep,
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { rows, openQuoteLine: startLine(Number(error.empty_lines)) };
  }
  return { rows, openQuoteLine: rows.find(swallowsLines)?.line };
}

/** A quote left open runs on to the next one, lines later, and the parser then keeps both. */
function swallowsLines({ cells }: Row): boolean {
  return cells.some((cell) => /^"[^"\n]*\n[^"]*"[^"\s][^"]*"?$/.test(String(cell)));
}

async function readSheets(bytes: Buffer): Promise<Table[]> {
  const { default: readWorkbook } = await import('read-excel-file/universal');
  try {
    checkWorkbookSize(bytes);
    const sheets = await readWorkbook(new Uint8Array(bytes).buffer);
    return sheets.map(({ data }) => {
      const rows = data
        .map((cells, index) => ({ line: index + 1, cells: cells.map(toCell) }))
        .filter(isFilled);
      return (maxRows) => ({ rows: rows.slice(0, maxRows) });
    });
  } catch (error) {
    throw error instanceof SourceError ? error : new SourceError('file_unreadable');
  }
}

function toCell(value: unknown): Cell {
  if (value instanceof Date) return value.toISOString().replace('T00:00:00.000Z', '');
  if (typeof value === 'boolean') return String(value);
  if (typeof value === 'number') return value;
  return typeof value === 'string' ? value.slice(0, MAX_CELL_LENGTH).trim() : '';
}

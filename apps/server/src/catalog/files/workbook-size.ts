import { unzipSync } from 'fflate';
import { CATALOG_LIMITS } from '../limits';
import { SourceError } from '../source-error';

/** The workbook reader starts a thread for each part of this size. */
const LARGE_PART_BYTES = 2 ** 19;
const MAX_LARGE_PARTS = 30;

const ROW_OR_CELL = /<(?:\w+:)?(?:c|row)\s[^<>]*>/g;
/** "B7" for a cell, and "7" for a row. */
const ADDRESS = /\sr=["']([A-Z]*)(\d+)/;

const isXml = ({ name }: { name: string }): boolean => /\.(xml|rels)$/.test(name);

/**
 * Refuses a workbook that would keep its reader long. That reader cannot stop early, and it fills
 * in every empty cell up to a sheet's last row and column.
 */
export function checkWorkbookSize(bytes: Buffer): void {
  checkInflatedSize(bytes);
  let cells = 0;
  for (const part of Object.values(unzipSync(bytes, { filter: isXml }))) {
    cells += cellsSpanned(
      Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1'),
    );
    if (cells > CATALOG_LIMITS.workbookCells) throw new SourceError('file_too_large');
  }
}

/** Each part is unpacked into a buffer of its declared size, so a false size gains nothing. */
function checkInflatedSize(bytes: Buffer): void {
  let size = 0;
  let largeParts = 0;
  unzipSync(bytes, {
    filter: (part) => {
      size += part.originalSize;
      if (part.originalSize >= LARGE_PART_BYTES && isXml(part)) largeParts++;
      return false;
    },
  });
  if (size > CATALOG_LIMITS.inflatedWorkbookBytes || largeParts > MAX_LARGE_PARTS)
    throw new SourceError('file_too_large');
}

/** From A1 to the last row and column with a value, and one for each row that is only styled. */
function cellsSpanned(sheet: string): number {
  const filled = { rows: 0, lastRow: 0, lastColumn: 0 };
  let lastRow = 0;
  for (const [tag] of sheet.matchAll(ROW_OR_CELL)) {
    const [, letters = '', digits = '0'] = ADDRESS.exec(tag) ?? [];
    const row = Number(digits);
    lastRow = Math.max(lastRow, row);
    if (letters === '' || tag.endsWith('/>')) continue;
    if (row > filled.lastRow) filled.rows++;
    filled.lastRow = Math.max(filled.lastRow, row);
    filled.lastColumn = Math.max(filled.lastColumn, columnNumber(letters));
    if (filled.rows > CATALOG_LIMITS.headerRows + CATALOG_LIMITS.fileRows)
      throw new SourceError('file_too_many_rows');
  }
  return filled.lastRow * filled.lastColumn + lastRow - filled.lastRow;
}

function columnNumber(letters: string): number {
  let column = 0;
  for (const letter of letters) column = column * 26 + Number.parseInt(letter, 36) - 9;
  return column;
}

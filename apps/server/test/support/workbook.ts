import { strToU8, zipSync } from 'fflate';

type Sheet = (string | number)[][];

const MAIN = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONS = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

function sheetXml(rows: Sheet | string): string {
  const content = typeof rows === 'string' ? rows : rowsXml(rows);
  return `<worksheet xmlns="${MAIN}"><sheetData>${content}</sheetData></worksheet>`;
}

export function rowsXml(rows: Sheet): string {
  const lines = rows.map((row, index) => {
    const cells = row.map((cell, column) => {
      const place = `${String.fromCharCode(65 + column)}${index + 1}`;
      return typeof cell === 'number'
        ? `<c r="${place}"><v>${cell}</v></c>`
        : `<c r="${place}" t="inlineStr"><is><t>${cell}</t></is></c>`;
    });
    return row.length === 0 ? '' : `<row r="${index + 1}">${cells.join('')}</row>`;
  });
  return lines.join('');
}

/** The smallest XLSX file that holds these sheets, each as values or as its rows' XML. */
export function workbook(...sheets: (Sheet | string)[]): Buffer<ArrayBuffer> {
  const each = (write: (id: number) => string) => sheets.map((_, i) => write(i + 1)).join('');
  const names = each((id) => `<sheet name="Sheet${id}" sheetId="${id}" r:id="rId${id}"/>`);
  const targets = each(
    (id) => `<Relationship Id="rId${id}" Type="${RELATIONS}/worksheet" Target="sheet${id}.xml"/>`,
  );
  const parts = [
    [
      'xl/workbook.xml',
      `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${names}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${targets}</Relationships>`],
    ...sheets.map((rows, index) => [`xl/sheet${index + 1}.xml`, sheetXml(rows)]),
  ];
  return Buffer.from(
    zipSync(Object.fromEntries(parts.map(([name, xml = '']) => [name, strToU8(xml)]))),
  );
}

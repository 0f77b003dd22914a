import { Skip } from './skips';
import type { Cell } from './tables';

const MAX_PRICE = 1e12;
const MAX_PRICE_LENGTH = 40;
const CURRENCY_CODES = new Set(Intl.supportedValuesOf('currency'));
const CURRENCY_SIGNS: Partial<Record<string, string>> = {
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  '£': 'GBP',
  '¥': 'JPY',
  '₹': 'INR',
  $: 'USD',
  US$: 'USD',
  R$: 'BRL',
  C$: 'CAD',
  CA$: 'CAD',
  A$: 'AUD',
  AU$: 'AUD',
  NZ$: 'NZD',
  MX$: 'MXN',
};

export type DecimalMark = '.' | ',';

/** How a number looks under each decimal mark, with or without groups of thousands. */
const NUMBER_FORMS: Record<DecimalMark, RegExp> = {
  '.': /^(\d+|[1-9]\d{0,2}([, '’]\d{3})+|(?=\.))(\.\d+)?$/,
  ',': /^(\d+|[1-9]\d{0,2}([. '’]\d{3})+|(?=,))(,\d+)?$/,
};

/** Takes the currency out of "12,50 €", "15.00 USD" or "Price in EUR". A code outranks a sign. */
export function splitCurrency(text: string): { currency: string | null; rest: string } {
  let code: string | undefined;
  let sign: string | undefined;
  const rest = text.replace(
    /(?:\b(?:in|en|em) )?([a-z]{0,2}\$|[€£¥₹]|\p{L}+)/giu,
    (whole, mark: string) => {
      const name = mark.toUpperCase();
      if (CURRENCY_CODES.has(name)) code = name;
      else if (CURRENCY_SIGNS[name]) sign = CURRENCY_SIGNS[name];
      else return whole;
      return ' ';
    },
  );
  return { currency: code ?? sign ?? null, rest: rest.trim() };
}

function digitsOf(text: string): string {
  if (text.length > MAX_PRICE_LENGTH) return '';
  const { rest } = splitCurrency(text.replace(/\s/g, ' '));
  return rest.replace(/^'|[.,][-–]{1,2}$/g, '');
}

function possibleMarks(digits: string): DecimalMark[] {
  return (['.', ','] as const).filter((mark) => NUMBER_FORMS[mark].test(digits));
}

/** The decimal mark that a file's prices agree on, if they show one. */
export function decimalMarkOf(prices: Cell[]): DecimalMark | undefined {
  const shown = prices
    .map((price) => (typeof price === 'string' ? possibleMarks(digitsOf(price)) : []))
    .filter((marks) => marks.length === 1);
  const [mark, rival] = new Set(shown.flat());
  return rival ? undefined : mark;
}

/** The mark that goes with the way a sign is placed: "$1,234" and "1.234 €". */
function customaryMark(price: string): DecimalMark | undefined {
  if (/^[$£¥]/.test(price)) return '.';
  return /^R\$|€$/.test(price) ? ',' : undefined;
}

/** "1.234" is read as thousands where the file or the sign shows so, and is never guessed at. */
export function readPrice(cell: Cell, fileMark: DecimalMark | undefined): number {
  const price = typeof cell === 'number' ? cell : readWrittenPrice(cell, fileMark);
  if (!(price >= 0 && price < MAX_PRICE)) throw new Skip('bad_price', cell);
  return price;
}

function readWrittenPrice(text: string, fileMark: DecimalMark | undefined): number {
  const digits = digitsOf(text);
  const [onlyMark, rival] = possibleMarks(digits);
  if (!onlyMark) throw new Skip('bad_price', text);
  const isAmbiguous = rival && /[.,]/.test(digits);
  const mark = isAmbiguous ? (fileMark ?? customaryMark(text)) : onlyMark;
  if (!mark || (isAmbiguous && digits.includes(mark))) throw new Skip('ambiguous_price', text);
  const [whole = '', fraction = '0'] = digits.split(mark);
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

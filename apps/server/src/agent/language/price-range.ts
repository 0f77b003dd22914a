import { anyOf } from './words';

export interface PriceRange {
  min?: number;
  max?: number;
}

const CURRENCY = String.raw`(?:[$€£]|(?:euros?|eur|dollars?|dolares|dollari|usd|bucks|quid|pounds?|gbp|chf|reais)\b)`;
const UNIT = String.raw`(?:%|(?:[cm]?m|k?g|lbs?|oz|m?l|[gt]b|w|inch(?:es)?|days?|hours?|years?)\b)`;
/** A number with a unit is a size or a time, not a price. */
const AMOUNT = String.raw`(?:${CURRENCY} ?)?(\d+(?:[.,]\d+| \d{3}\b)*)(?![\da-z]|[.,]\d| ?${UNIT})(?: ?${CURRENCY})?`;

const AT_MOST =
  anyOf(`under below (?:less|cheaper)_th[ae]n (?:no|not|nothing)_(?:over|above|more_than) up_to at_most max(?:imum|imal|imo)?
  budget(?:s|_is|_of)? (?:don.?t|do_not|can.?t)_(?:want_to_|wanna_)?(?:go|spend|pay)_(?:over|above|more_than) within moins_de jusqu.a (?:por_)?menos_de por_debajo_de hasta unter bis(?:_zu)? weniger_als hochstens
  sotto(?:_i)? meno_di fino_a massimo ate abaixo_de`);
const AT_LEAST =
  anyOf(`over above more_than at_least plus_de mas_de uber mehr_als sopra(?:_i)? piu_di
  mais_de acima_de`);
const ABOUT = anyOf('around about roughly approx environ autour_de unos etwa ca circa cerca_de');
const ABOUT_SHARE = 0.25;

const BOUNDS: [RegExp, (amounts: number[]) => PriceRange][] = [
  [
    new RegExp(
      String.raw`\b(?:between|entre|zwischen|tra) ${AMOUNT} ?(?:and|to|et|y|und|e|-) ?${AMOUNT}`,
    ),
    (amounts) => ({ min: Math.min(...amounts), max: Math.max(...amounts) }),
  ],
  [new RegExp(`(?:${AT_MOST.source}|<) ?(?:${ABOUT.source} )?${AMOUNT}`), ([max]) => ({ max })],
  [
    new RegExp(
      `${AMOUNT} (?:or less|or under|or so|tops|budget|to spend|to play with|at most|max(?:imum)?)\\b`,
    ),
    ([max]) => ({ max }),
  ],
  [new RegExp(`${AT_LEAST.source} ?${AMOUNT}`), ([min]) => ({ min })],
  [
    // With more words after it and no currency, it may as well be a count or a size.
    new RegExp(`${ABOUT.source} (?=${CURRENCY}|[\\d.,]+ ?(?:${CURRENCY}|[?!]|$))${AMOUNT}`),
    ([price = 0]) => ({ min: price * (1 - ABOUT_SHARE), max: price * (1 + ABOUT_SHARE) }),
  ],
  [new RegExp(`\\bfor ${AMOUNT}(?= ?(?:[?!]|$))`), ([max]) => ({ max })],
  [new RegExp(`\\b(?:spend|afford) (?:${ABOUT.source} )?${AMOUNT}`), ([max]) => ({ max })],
  // "I only have $20"
  [new RegExp(`(?=${CURRENCY}|\\b\\d[\\d.,]* ?${CURRENCY})${AMOUNT}`), ([max]) => ({ max })],
];

/** Only after a limit, since "4k" and "14k" are also screens and gold. */
const THOUSANDS = new RegExp(String.raw`(?<=${AT_MOST.source} ?[$€£]?)(\d(?:[.,]\d)?)k\b`);

const MONEY = new RegExp(String.raw`${CURRENCY} ?\d|\d ?${CURRENCY}`, 'i');

export function namesMoney(text: string): boolean {
  return MONEY.test(text);
}

/** Reads "1,200", "1.234,50" and "19.9": a last group of one or two digits is the cents. */
export function amountOf(written: string): number {
  const [, whole = '', cents = '0'] = /^(.*?)(?:[.,](\d{1,2}))?$/.exec(written) ?? [];
  return Number(`${whole.replace(/\D/g, '')}.${cents}`);
}

/** The price limits in a folded text, and the text without them. */
export function takePriceRange(text: string): { range: PriceRange; rest: string } {
  let range: PriceRange = {};
  let rest = text.replace(THOUSANDS, (_, count: string) => String(amountOf(count) * 1000));
  for (const [pattern, rangeOf] of BOUNDS) {
    const [phrase, ...amounts] = pattern.exec(rest) ?? [];
    if (phrase === undefined) continue;
    range = { ...rangeOf(amounts.map(amountOf)), ...range };
    rest = rest.replace(phrase, ' ');
  }
  return { range, rest };
}

export function isInRange(price: number, { min = 0, max = Infinity }: PriceRange): boolean {
  return price >= min && price <= max;
}

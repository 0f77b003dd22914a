import { LOCALES } from '@live-chat/protocol';
import { wordsOf } from './words';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');
const EU = 'AT BE BG CY CZ DE DK EE ES FI FR GR HR HU IE IT LT LU LV MT NL PL PT RO SE SI SK';
const EVERYDAY_NAMES = {
  US: 'usa america',
  GB: 'uk britain england scotland wales',
  NL: 'holland',
  EU: 'eu ue europe europa',
};

/** From each name in the six languages to the country's code. */
function readCountries(): Map<string, string> {
  const languages = LOCALES.map(
    (locale) => new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }),
  );
  const countries = new Map<string, string>();
  for (const pair of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    // Retired codes share their names with the present ones.
    const code = new Intl.Locale(`und-${pair}`).region ?? pair;
    for (const name of languages.flatMap((language) => language.of(code) ?? []))
      countries.set(wordsOf(name).join(''), code);
  }
  for (const [code, names] of Object.entries(EVERYDAY_NAMES))
    for (const name of names.split(' ')) countries.set(name, code);
  return countries;
}

let countries: Map<string, string> | undefined;

/** So that "Belgique" finds a page that ships to Belgium. */
export function countryOf(word: string): string | undefined {
  return (countries ??= readCountries()).get(word);
}

/** Makes one word of "United States". */
export function joinCountries(words: string[]): string[] {
  const isPair = (at: number): boolean =>
    at >= 0 &&
    at + 1 < words.length &&
    countryOf(words.slice(at, at + 2).join('')) !== undefined &&
    words.slice(at, at + 2).every(({ length }) => length > 2);
  return words.flatMap((word, at) => {
    if (isPair(at - 1)) return [];
    return isPair(at) ? words.slice(at, at + 2).join('') : word;
  });
}

/** The words, with "eu" in the place of each of its members. */
export function withinUnion(words: string[]): string[] {
  return words.map((word) => (EU.split(' ').includes(countryOf(word) ?? '') ? 'eu' : word));
}

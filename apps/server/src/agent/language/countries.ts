import { LOCALES } from '@live-chat/protocol';
import { fold } from '../../catalog/fold';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ'.split('');

/** From each name in the six languages to the English one. */
function readCountries(): Map<string, string> {
  const languages = LOCALES.map(
    (locale) => new Intl.DisplayNames(locale, { type: 'region', fallback: 'none' }),
  );
  const countries = new Map<string, string>();
  for (const code of LETTERS.flatMap((first) => LETTERS.map((second) => first + second))) {
    const names = languages.flatMap((language) => language.of(code) ?? []).map(fold);
    for (const name of names) countries.set(name, names[0] ?? name);
  }
  return countries;
}

let countries: Map<string, string> | undefined;

/** So that "Belgique" finds a page that ships to Belgium. */
export function countryOf(word: string): string | undefined {
  return (countries ??= readCountries()).get(word);
}

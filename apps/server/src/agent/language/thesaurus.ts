import { LOCALES, type Locale } from '@live-chat/protocol';
import { QUALITIES, THINGS, WILL_DO } from './shop-words';
import { slipsOf } from './slips';

const LONGEST_COMPOUND = 3;
const SHORTEST_PART = 4;
const SHORTEST_BY_EAR = 7;
const SHORTEST_WITH_SLIP = 6;

interface Meaning {
  isThing: boolean;
  /** Its words in all languages, less the ambiguous ones. */
  words: string[];
}

interface Sense {
  meaning: Meaning;
  locale: Locale;
  isAmbiguous: boolean;
}

const withEndings = (word: string, endings: string): string[] =>
  endings.split(' ').map((ending) => word + ending);
const iberian = (word: string): string[] => [
  ...withEndings(word, 's es'),
  ...withEndings(word.replace(/o$/, 'a'), ' s'),
];

/** The regular plurals and genders. A form that no one writes does no harm. */
const INFLECT: Record<Locale, (word: string) => string[]> = {
  en: (word) => (word.length > 1 ? [word + (/(?:s|ch|x)$/.test(word) ? 'es' : 's')] : []),
  fr: (word) => withEndings(word, 's x e es'),
  es: iberian,
  de: (word) => withEndings(word, 's n e en er es em'),
  it: (word) => (/[aeo]$/.test(word) ? withEndings(word.slice(0, -1), 'i e a he') : []),
  pt: iberian,
};

const SENSES = new Map<string, Sense[]>();
/** From "sacs a dos", less its plurals, to "sacados". */
const COMPOUNDS = new Map<string, string>();

/** English things by how they sound. */
const SOUNDS = new Map<string, string>();

const SLIPS = new Map<string, string>();

const soundOf = (word: string): string =>
  word
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck?/g, 'k')
    .replaceAll('ph', 'f')
    .replace(/(.)\1/g, '$1')
    .replace(/e$/, '')
    .replace(/[aeiouy]+/g, '_');

const compoundKey = (words: string[]): string =>
  words.map((word) => word.replace(/(?<=ch|al)es$|(?<=..)s$/, '')).join(' ');

function addRow(row: string, isThing: boolean): void {
  const meaning: Meaning = { isThing, words: [] };
  const columns = row.split('|');
  LOCALES.forEach((locale, column) => {
    for (const entry of columns[column]?.match(/\S+/g) ?? []) {
      const word = entry.replace(/[*_]/g, '');
      const isAmbiguous = entry.startsWith('*');
      if (entry.includes('_')) COMPOUNDS.set(compoundKey(entry.split('_')), word);
      if (!isAmbiguous) meaning.words.push(word);
      for (const form of new Set([word, ...INFLECT[locale](word)])) {
        if (isThing && locale === 'en') SOUNDS.set(soundOf(form), word);
        if (locale === 'en' && word.length >= SHORTEST_WITH_SLIP)
          for (const slip of slipsOf(form)) SLIPS.set(slip, word);
        SENSES.set(form, [...(SENSES.get(form) ?? []), { meaning, locale, isAmbiguous }]);
      }
    }
  });
}

for (const row of THINGS.split('\n')) addRow(row, true);
for (const row of QUALITIES.split('\n')) addRow(row, false);

const STAND_INS = WILL_DO.trim()
  .split('\n')
  .map((row) => row.split(': ').map((words) => words.split(' ')));

/** A word that the question's own language has is not read as another's. */
function meaningsOf(word: string, locale: Locale): Meaning[] {
  const senses = SENSES.get(word) ?? [];
  const own = senses.filter((sense) => sense.locale === locale);
  const read = own.length > 0 ? own : senses.filter(({ isAmbiguous }) => !isAmbiguous);
  return read.map(({ meaning }) => meaning);
}

function sameAs(word: string, locale: Locale): string[] {
  return [word, ...meaningsOf(word, locale).flatMap(({ words }) => words)];
}

/** The words, in any language, that a catalog may have for this one. */
export function synonymsOf(word: string, locale: Locale): string[] {
  const same = sameAs(word, locale);
  const standIns = STAND_INS.flatMap(([asked = [], offered = []]) =>
    asked.some((each) => same.includes(each) || `${each}s` === word) ? offered : [],
  );
  return [...new Set([...same, ...standIns.flatMap((each) => sameAs(each, 'en'))])];
}

export function isThing(word: string, locale: Locale): boolean {
  return meaningsOf(word, locale).some((meaning) => meaning.isThing);
}

/** Whether it is a thing, or else calls for one: "sit" for a chair. */
export function standsForThing(word: string, locale: Locale): boolean {
  return synonymsOf(word, locale).some((each) => isThing(each, 'en'));
}

export function isQuality(word: string, locale: Locale): boolean {
  return meaningsOf(word, locale).some((meaning) => !meaning.isThing);
}

export function isShopWord(word: string, locale: Locale): boolean {
  return meaningsOf(word, locale).length > 0;
}

/** The word that was meant by a slip of the finger, or by one spelt by ear: a "neckless". */
export function shopWordMeantBy(word: string): string | undefined {
  return (
    SLIPS.get(word) ?? (word.length >= SHORTEST_BY_EAR ? SOUNDS.get(soundOf(word)) : undefined)
  );
}

/** Whether a word points to this language. English names are typed in all of them. */
export function isNativeTo(word: string, locale: Locale): boolean {
  const locales = SENSES.get(word)?.map((sense) => sense.locale) ?? [];
  return locales.includes(locale) && !locales.includes('en');
}

/** Makes one word of each name that has several, so that the filler in it is kept. */
export function joinCompounds(words: string[]): string[] {
  const joined = [...words];
  for (let at = 0; at < joined.length; at++) {
    for (let length = LONGEST_COMPOUND; length > 1; length--) {
      const compound = COMPOUNDS.get(compoundKey(joined.slice(at, at + length)));
      if (compound !== undefined) joined.splice(at, length, compound);
    }
  }
  return joined;
}

/** German writes "leather boots" as one word. */
export function splitCompound(word: string): string[] {
  if (SENSES.has(word)) return [word];
  for (let at = SHORTEST_PART; at <= word.length - SHORTEST_PART; at++) {
    const [first, last] = [word.slice(0, at), word.slice(at)];
    if (isShopWord(first, 'de') && isNativeTo(last, 'de')) return [first, last];
  }
  return [word];
}

import type { Product } from '@live-chat/protocol';
import { fold } from '../../catalog/fold';
import { SERVES, STYLE, SUITS, VARIANT } from '../language/phrases';
import { isShopWord, joinCompounds } from '../language/thesaurus';
import { stemOf, wordsOf } from '../language/words';

export type Listing = Pick<
  Product,
  'id' | 'title' | 'keywords' | 'description' | 'price' | 'inStock' | 'pageUrl'
>;

/** What a product's title says about what it is. */
export interface Title {
  /** The stems up to any "for". */
  name: string[];
  /** The first of them, unless it is an everyday word: a brand or a model. */
  model?: string;
  /** The stems after the "for". */
  suits: string[];
  /** The stems that only describe it: in "Gold Bird Necklace", the bird. */
  motifs: string[];
  /** In "Phone Case", the stems of both words. */
  serves?: { thing: string; kind: string };
}

const LINKS = new Set(['the', 'with', 'and', 'of', 'a', 'de', 'en', 'avec', 'con', 'mit', 'com']);

/** Between the first word, which may be a brand or a French noun, and an English title's noun. */
function motifsOf(title: string): string[] {
  const words = wordsOf(
    title.replace(/\s(?:[-–|(]|(?:with|for|in|de|en|avec|con|mit|com)\s).*|,.*/i, ''),
  );
  const nounAt = words.findLastIndex((word) => !VARIANT.test(word));
  return words
    .slice(1, Math.max(nounAt, 0))
    .filter((word) => !STYLE.test(word))
    .map(stemOf);
}

export function readTitle(title: string): Title {
  const words = wordsOf(title).filter((word) => !LINKS.has(word));
  const suitsFrom = words.findIndex((word, place) => place > 0 && SUITS.test(word));
  const nameWords = suitsFrom < 0 ? words : words.slice(0, suitsFrom);
  const name = nameWords.map(stemOf);
  const kindAt = nameWords.findLastIndex((word) => SERVES.test(word));
  const [thing, kind] = [name[kindAt - 1], name[kindAt]];
  return {
    name,
    model: isShopWord(nameWords[0] ?? '', 'en') ? undefined : name[0],
    motifs: motifsOf(title),
    suits: words.slice(nameWords.length + 1).map(stemOf),
    serves: thing !== undefined && kind !== undefined ? { thing, kind } : undefined,
  };
}

/** "Wi-Fi" is also typed as one word. */
export function hyphenatedIn(text: string): string {
  const compounds = text.includes('-') ? fold(text).match(/\b\w+-\w+/g) : [];
  return (compounds ?? []).join(' ').replaceAll('-', '');
}

/** So are "V Neck", "2 m" and the names that the thesaurus joins, such as "sans fil". "65W" is also two. */
export function compoundsOf(label: string): string {
  const words = wordsOf(label);
  const lettered = fold(label).match(/\b(?:[a-z] [a-z]{3,}|\d+ [a-z]{1,2}\b)/g) ?? [];
  const measures = words.flatMap((word) => /^(\d+)([a-z]{1,2})$/.exec(word)?.slice(1) ?? []);
  const joined = joinCompounds(words).filter((word) => !words.includes(word));
  return [
    hyphenatedIn(label),
    ...lettered.map((pair) => pair.replace(' ', '')),
    ...measures,
    ...joined,
  ].join(' ');
}

import type { Product } from '@live-chat/protocol';
import { fold } from '../../catalog/fold';
import { SERVES, SUITS, VARIANT } from '../language/phrases';
import { stemOf, wordsOf } from '../language/words';

export type Listing = Pick<
  Product,
  'id' | 'title' | 'keywords' | 'description' | 'price' | 'inStock' | 'pageUrl'
>;

/** What a product's title says about what it is. */
export interface Title {
  /** The stems up to any "for". */
  name: string[];
  /** The stems after it. */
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
  return words.slice(1, Math.max(nounAt, 0)).map(stemOf);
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
    motifs: motifsOf(title),
    suits: words.slice(nameWords.length + 1).map(stemOf),
    serves: thing !== undefined && kind !== undefined ? { thing, kind } : undefined,
  };
}

/** "T-Shirt" is also typed as one word. */
export function compoundsOf(text: string): string[] {
  const compounds = fold(text).match(/\b(?:\w+-\w+|[a-z] [a-z]{3,})/g) ?? [];
  return compounds.map((compound) => stemOf(compound.replace(/[- ]/, '')));
}

import type { Locale } from '@live-chat/protocol';
import { fold } from '../../catalog/fold';
import { isFiller, localeOfQuestion } from './filler';
import * as phrases from './phrases';
import { takePriceRange, type PriceRange } from './price-range';
import { wordsOf } from './words';

const LONGEST_QUESTION = 500;

/** What a search must match. */
export interface Query extends PriceRange {
  /** Folded, and without filler. */
  words: string[];
  /** The word that says what kind of thing is wanted. */
  head?: string;
  /** Asks in English for a kind of thing by its one word: "an iron", "birds". */
  wantsKind?: boolean;
  order?: 'cheapest' | 'dearest';
}

export interface Understanding {
  locale: Locale;
  query: Query;
  greets: boolean;
  thanks: boolean;
  browses: boolean;
  asksPrice: boolean;
  asksStock: boolean;
  /** It is about the visitor's own order or other business, or too long to be a search. */
  isOutOfReach: boolean;
  pointsBack: boolean;
}

/** Reads a visitor's text, who is known to write in `known` unless the text shows otherwise. */
export function understand(whole: string, known: Locale): Understanding {
  const text = whole.slice(0, LONGEST_QUESTION);
  const locale = localeOfQuestion(wordsOf(text), known);
  const { range, rest } = takePriceRange(fold(text).replace(/\s+/g, ' '));
  let unread = wordsOf(rest).join(' ');
  const take = (pattern: RegExp, replacement = ''): boolean => {
    const before = unread;
    unread = unread.replace(pattern, replacement).replace(/ +/g, ' ').trim();
    return unread !== before;
  };

  take(/\byour hours\b/, 'opening');
  take(phrases.ASIDE);
  take(phrases.RECIPIENT);
  take(phrases.FOR_MY, '$1');
  const order = take(phrases.CHEAPEST) ? 'cheapest' : take(phrases.DEAREST) ? 'dearest' : undefined;
  const intents = {
    greets: take(phrases.GREETING),
    thanks: [take(phrases.THANKS), take(phrases.OKAY)].includes(true),
    browses: take(phrases.BROWSE),
    asksStock: take(phrases.STOCK),
    asksPrice: take(phrases.PRICE),
    isOutOfReach:
      text !== whole || phrases.OWNED.test(unread) || phrases.OTHER_BUSINESS.test(unread),
    pointsBack: phrases.POINTS_BACK.test(unread),
  };
  const words = wordsOf(unread).filter((word) => !isFiller(word, locale) && !isLink(word));
  const head = words.at(locale === 'en' || locale === 'de' ? -1 : 0);
  const wantsKind = locale === 'en' && words.length === 1 && namesKind(unread, head ?? '');
  return { locale, query: { words, head, wantsKind, order, ...range }, ...intents };
}

function namesKind(sentence: string, word: string): boolean {
  const words = wordsOf(sentence);
  const before = words[words.indexOf(word) - 1] ?? '';
  return /^an?$/.test(before) || (word.endsWith('s') && !/^(?:the|with)$/.test(before));
}

/** English titles keep these in any language's question: "der Hoodie with Logo". */
function isLink(word: string): boolean {
  return ['with', 'for', 'and', 'the', 'of'].includes(word);
}

export function limitsPrice({ min, max, order }: Query): boolean {
  return min !== undefined || max !== undefined || order !== undefined;
}

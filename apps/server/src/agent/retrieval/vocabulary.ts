import type { Locale } from '@live-chat/protocol';
import SearchableMap from 'minisearch/SearchableMap';
import { isShopWord, shopWordMeantBy, synonymsOf } from '../language/thesaurus';
import { stemOf, wordsOf } from '../language/words';

const SHORTEST_TYPO = 5;
const SHORTEST_PART = 4;
/** Below these, a changed letter too often makes another word: "boats" and "boots". */
const SHORTEST_WITH_WRONG = { vowel: 6, letter: 7 };

/** The "est" of "lightest" and the "mest" of "slimmest". */
const SUPERLATIVE = /(?<=\w{3}(\w))\1?est$/;

const lettersOf = (word: string): string => word.split('').sort().join('');
const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');
/** What is left when vowels, and consonants that sound alike, are not told apart. */
const consonantsOf = (word: string): string =>
  word
    .replace(/[aeiouy]/g, '_')
    .replaceAll('b', 'p')
    .replaceAll('m', 'n')
    .replaceAll('z', 's');

function isTypoOf(typed: string, known: string, edits: number, word: string): boolean {
  if (typed[0] !== known[0] || /\d/.test(typed + known)) return false;
  if (undoubled(typed) === undoubled(known) || lettersOf(typed) === lettersOf(known)) return true;
  // A "tablet" is not a mistyped table.
  if (edits > 1 || typed.startsWith(known) || known.startsWith(typed)) return false;
  if (typed.length !== known.length || word.length >= SHORTEST_WITH_WRONG.letter) return true;
  const isLongEnough = word.replace(/s$/, '').length >= SHORTEST_WITH_WRONG.vowel;
  return isLongEnough && consonantsOf(typed) === consonantsOf(known);
}

/** The catalog's terms that will do for one word, with the word's own first if it has that. */
export type Choices = string[];

export interface Spelling {
  /** Two words may share theirs: "head lamp". */
  choices: Map<string, Choices>;
  isCorrected: boolean;
}

/** The terms of one catalog. */
export class Vocabulary {
  private readonly stems = new Map<string, string>();
  private readonly terms = new Set<string>();
  /** Those in a title or a search word, which a typo may stand for. */
  private readonly labels = new SearchableMap<true>();

  get size(): number {
    return this.terms.size;
  }

  /** Returns the first `count` different terms of a text. */
  addText(text: string, count: number): string[] {
    const terms = new Set<string>();
    for (const word of wordsOf(text)) {
      if (terms.add(this.stems.get(word) ?? this.addWord(word)).size === count) break;
    }
    return [...terms];
  }

  addLabels(terms: string[]): void {
    for (const term of terms) {
      this.terms.add(term);
      this.labels.set(term, true);
    }
  }

  isLabel(word: string, locale: Locale): boolean {
    return this.choicesFor(word, locale).some((term) => this.labels.has(term));
  }

  choicesFor(word: string, locale: Locale): Choices {
    // Synonyms go by the whole word, since "plata" and "plated" have one stem.
    const written = synonymsOf(word.replace(SUPERLATIVE, ''), locale).filter((each) =>
      ['', 's', 'es', 'e', 'n'].some((ending) => this.stems.has(each + ending)),
    );
    const isForeign = locale !== 'en' && isShopWord(word, locale) && written.length > 0;
    const own = isForeign && !this.stems.has(word) ? [] : [word, ...rootsOf(word)];
    return [...new Set([...own, ...written].map(stemOf))].filter((term) => this.terms.has(term));
  }

  /** Null if the catalog has nothing like one of the words. */
  spell(words: string[], locale: Locale): Spelling | null {
    const spelling: Spelling = { choices: new Map(), isCorrected: false };
    for (const [place, word] of words.entries()) {
      if (spelling.choices.has(word)) continue;
      const next = words[place + 1];
      if (next !== undefined && this.labels.has(stemOf(word + next))) {
        const compound = this.choicesFor(word + next, locale);
        spelling.choices.set(word, compound).set(next, compound);
        continue;
      }
      const known = this.choicesFor(word, locale);
      const choices =
        known.length > 0 ? known : [...this.correct(word, locale), ...this.apart(word)];
      if (choices.length === 0) return null;
      spelling.choices.set(word, choices);
      spelling.isCorrected ||= known.length === 0;
    }
    return spelling;
  }

  private addWord(word: string): string {
    const stem = stemOf(word);
    this.stems.set(word, stem);
    this.terms.add(stem);
    return stem;
  }

  /** "Touchscreen" and "8gb" may be two words, which stand together in a product's terms. */
  private apart(word: string): Choices {
    const [, amount, unit] = /^(\d+)([a-z]+)$/.exec(word) ?? [];
    if (unit) return this.choicesFor(unit, 'en').map((term) => `${amount ?? ''} ${term}`);
    const pairs = word.split('').map((_, at) => [word.slice(0, at), word.slice(at)]);
    return pairs
      .filter((parts) =>
        parts.every((part) => part.length >= SHORTEST_PART && this.terms.has(stemOf(part))),
      )
      .map((parts) => parts.map(stemOf).join(' '));
  }

  private correct(word: string, locale: Locale): Choices {
    if (isShopWord(word, locale)) return [];
    if (word.length < SHORTEST_TYPO)
      return isShopWord(`${word}e`, 'en') && word.length === SHORTEST_PART
        ? this.choicesFor(`${word}e`, 'en')
        : [];
    const typed = stemOf(word);
    const [meant] = [...this.labels.fuzzyGet(typed, 2)]
      .filter(
        ([known, [, edits]]) => isTypoOf(typed, known, edits, word) || undoubled(word) === known,
      )
      .sort(([, [, a]], [, [, b]]) => a - b);
    return meant ? [meant[0]] : this.choicesFor(shopWordMeantBy(word) ?? word, 'en');
  }
}

/** "Running" is also "run", "hiking" is "hike", "thinnest" is "thin" and "washed" is "washable". */
function rootsOf(word: string): string[] {
  const [, root] = /^(\w{3,})(?:ing|ed|e?able|(?<=\w{4})est)$/.exec(word) ?? [];
  return root === undefined
    ? []
    : [root, `${root}e`, root.replace(/(.)\1$/, '$1'), `${root}ed`, `${root}able`, `${root}eable`];
}

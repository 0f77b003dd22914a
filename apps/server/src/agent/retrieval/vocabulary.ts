import SearchableMap from 'minisearch/SearchableMap';
import { stemOf, wordsOf } from '../language/words';

const SHORTEST_TYPO = 5;
/** Below this, a changed letter too often makes another word: "shorts" and "shirts". */
const SHORTEST_WITH_WRONG_LETTER = 7;

const lettersOf = (word: string): string => word.split('').sort().join('');
const undoubled = (word: string): string => word.replace(/(.)\1/g, '$1');

function isTypoOf(typed: string, known: string, edits: number, wordLength: number): boolean {
  if (typed[0] !== known[0] || /\d/.test(typed + known)) return false;
  if (undoubled(typed) === undoubled(known) || lettersOf(typed) === lettersOf(known)) return true;
  // A "tablet" is not a mistyped table.
  if (edits > 1 || typed.startsWith(known) || known.startsWith(typed)) return false;
  return typed.length !== known.length || wordLength >= SHORTEST_WITH_WRONG_LETTER;
}

export interface Spelling {
  /** For each word, the catalog's term. Two words may share one. */
  terms: Map<string, string>;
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

  /** Null if the catalog has nothing like one of the words. */
  spell(words: string[]): Spelling | null {
    const spelling: Spelling = { terms: new Map(), isCorrected: false };
    for (const [place, word] of words.entries()) {
      if (spelling.terms.has(word)) continue;
      const next = words[place + 1];
      const compound = stemOf(word + (next ?? ''));
      if (next !== undefined && this.labels.has(compound)) {
        spelling.terms.set(word, compound).set(next, compound);
      } else if (this.terms.has(stemOf(word))) {
        spelling.terms.set(word, stemOf(word));
      } else {
        const meant = this.correct(word);
        if (meant === undefined) return null;
        spelling.terms.set(word, meant);
        spelling.isCorrected = true;
      }
    }
    return spelling;
  }

  private addWord(word: string): string {
    const stem = stemOf(word);
    this.stems.set(word, stem);
    this.terms.add(stem);
    return stem;
  }

  private correct(word: string): string | undefined {
    if (word.length < SHORTEST_TYPO) return undefined;
    const typed = stemOf(word);
    return [...this.labels.fuzzyGet(typed, 2)]
      .filter(([known, [, edits]]) => isTypoOf(typed, known, edits, word.length))
      .sort(([, [, a]], [, [, b]]) => a - b)[0]?.[0];
  }
}

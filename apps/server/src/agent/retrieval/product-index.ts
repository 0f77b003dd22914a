import type { Locale } from '@live-chat/protocol';
import MiniSearch from 'minisearch';
import { wearerIn } from '../language/mentions';
import { isInRange } from '../language/price-range';
import type { Query } from '../language/queries';
import { isThing } from '../language/thesaurus';
import { topicOf } from '../language/topics';
import { compoundsOf, hyphenatedIn, readTitle, type Listing } from './product-terms';
import {
  best,
  termIn,
  termsIn,
  unweighed,
  weigh,
  type Candidate,
  type Entry,
  type Field,
  type ProductMatches,
  type Wanted,
} from './ranking';
import { Vocabulary, type Choices } from './vocabulary';

const TERMS = { title: 40, keywords: 40, description: 80 };
/** One word of a purpose in a description is a stray word. */
const FEWEST_CLUES = 2;
const MOST_HINTS = 8;

/** Roughly what each of these takes in memory, in bytes. */
const BYTES = { product: 1300, indexedTerm: 60, newTerm: 400 };

export const NO_PRODUCTS: ProductMatches = { ids: [], total: 0, isCorrected: false, described: [] };

/** One site's products. A product matches only if it accounts for every word that binds. */
export class ProductIndex {
  private readonly entries: Entry[] = [];
  private readonly vocabulary = new Vocabulary();
  private readonly index = new MiniSearch<Record<Field, string> & { id: number }>({
    fields: ['name', 'suits', 'keywords'],
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
  });

  /** Returns about how many bytes that took. */
  add({ id, title, keywords, description, price, inStock }: Listing): number {
    const { vocabulary } = this;
    const known = vocabulary.size;
    const read = readTitle(title);
    const { name, suits } = read;
    vocabulary.addText(title, TERMS.title);
    const spellings = [...name, ...vocabulary.addText(compoundsOf(title), TERMS.title)];
    const searchWords = vocabulary.addText(`${keywords} ${compoundsOf(keywords)}`, TERMS.keywords);
    const labels = [...spellings, ...suits, ...searchWords];
    const told = vocabulary.addText(
      `${description} ${hyphenatedIn(description)}`,
      TERMS.description,
    );
    const terms = ['', ...labels, ...told, ''].join(' ');
    vocabulary.addLabels(labels);
    this.index.add({
      id: this.entries.push({ id, price: Number(price), inStock, terms, ...read }) - 1,
      name: spellings.join(' '),
      suits: suits.join(' '),
      keywords: searchWords.join(' '),
    });
    const indexed = labels.length * BYTES.indexedTerm + (vocabulary.size - known) * BYTES.newTerm;
    return BYTES.product + id.length + terms.length + indexed;
  }

  /** Whether a title or a search word has this word. */
  names(word: string, locale: Locale): boolean {
    return this.vocabulary.isLabel(word, locale);
  }

  search(asked: Query): ProductMatches {
    const query = this.withoutIdleWearer(asked);
    const {
      words,
      duties = [],
      hints = [],
      locale = 'en',
      wantsKind,
      isOpen,
      isAbout,
      wearer,
    } = query;
    const spelling = this.vocabulary.spell(words, locale);
    if (!spelling || (words.length > 0 && words.every(topicOf))) return NO_PRODUCTS;
    const choicesFor = (some: string[]): Choices[] =>
      [...new Set(some)].map((word) => this.vocabulary.choicesFor(word, locale));
    const head = this.headOf(query);
    const wanted: Wanted = {
      required: [...new Set(spelling.choices.values())],
      head: spelling.choices.get(head),
      duties: choicesFor(duties),
      hints: choicesFor(hints)
        .filter(({ length }) => length > 0)
        .slice(0, MOST_HINTS),
      wantsKind,
      isOpen,
      isAbout,
      wearer: wearer && {
        own: this.vocabulary.choicesFor(wearer, 'en'),
        other: this.vocabulary.choicesFor(wearer === 'men' ? 'women' : 'men', 'en'),
      },
      isHeadAThing: isThing(head, locale),
    };
    const candidates = words.length > 0 ? this.named(wanted, query) : this.browse(wanted, query);
    const unwanted = choicesFor(query.without ?? []).flat();
    const acceptable = candidates.filter(
      ({ entry }) => !query.seen?.includes(entry.id) && termIn(entry, unwanted) === undefined,
    );
    return { ...best(acceptable, query), isCorrected: spelling.isCorrected };
  }

  /** In a shop that labels nothing for women, a "women's belt" is any that is not for men. */
  private withoutIdleWearer(query: Query): Query {
    const { words, head, locale = 'en' } = query;
    const others = words.filter((word) => word === head || !wearerIn([word], locale));
    const wearer = wearerIn(
      words.filter((word) => word !== head),
      locale,
    );
    if (head === undefined || wearer === undefined || this.names(wearer, 'en')) return query;
    return { ...query, words: others, wearer };
  }

  /** "How many watts has the lamp?" is about the lamp, whatever comes first. */
  private headOf({ head = '', words, isAbout, locale = 'en' }: Query): string {
    if (!isAbout || isThing(head, locale)) return head;
    return words.find((word) => isThing(word, locale) && this.names(word, locale)) ?? head;
  }

  /** By title and search words, and for "something" by the descriptions too. */
  private named(wanted: Wanted, query: Query): Candidate[] {
    const { required, isOpen } = wanted;
    const accountsForAll = (entry: Entry | undefined): boolean =>
      entry !== undefined &&
      isInRange(entry.price, query) &&
      required.every((choices) => termIn(entry, choices) !== undefined);
    const candidates = this.index
      // Unlike a filter, a boost of 0 spares the work of scoring a product.
      .search(required.flat().join(' '), {
        boostDocument: (id: number) => Number(accountsForAll(this.entries[id])),
      })
      .flatMap(({ id, match }) => {
        const entry = this.entries[id as number];
        return entry ? weigh(entry, match, wanted) : [];
      });
    if (candidates.length === 0 && isOpen) {
      return this.entries.filter(accountsForAll).flatMap((entry) => weigh(entry, {}, wanted));
    }
    // Whoever names a product in full wants that one, and not all that resemble it.
    const whole = required.length > 1 ? candidates.filter(({ isWholeName }) => isWholeName) : [];
    return whole.length > 0 && !query.order ? whole : candidates;
  }

  /** With no word that binds: everything, or for "something to…" what is described so. */
  private browse({ duties, hints }: Wanted, query: Query): Candidate[] {
    const inRange = this.entries.filter(({ price }) => isInRange(price, query));
    if (!query.isOpen) return inRange.map(unweighed);
    const clues = [...duties, ...hints].filter(({ length }) => length > 0);
    if (clues.length < FEWEST_CLUES) return [];
    return inRange.flatMap((entry) => {
      const described = [...new Set(termsIn(entry, clues))];
      const hinted = described.length;
      return hinted < FEWEST_CLUES ? [] : { ...unweighed(entry), hinted, described };
    });
  }
}

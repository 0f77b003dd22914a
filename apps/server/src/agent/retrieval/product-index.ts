import MiniSearch, { type MatchInfo } from 'minisearch';
import type { Query } from '../language/understand';
import { isInRange } from '../language/price-range';
import { topicOf } from '../language/topics';
import { compoundsOf, readTitle, type Listing, type Title } from './product-terms';
import { Vocabulary } from './vocabulary';

const SHOWN = 3;
const KEYWORD_TERMS = 40;
const DESCRIPTION_TERMS = 80;

/** Roughly what each of these takes in memory, in bytes. */
const BYTES = { product: 1300, indexedTerm: 60, newTerm: 400 };

type Field = 'name' | 'suits' | 'keywords';

interface Entry extends Title {
  id: string;
  price: number;
  inStock: boolean;
  /** All its terms, between spaces. A description only confirms a match, so it is not indexed. */
  terms: string;
}

/** A query in the catalog's own terms. */
interface Wanted extends Pick<Query, 'wantsKind'> {
  terms: string[];
  head: string;
}

interface Candidate {
  entry: Entry;
  /** How many of the query's terms are in the product's name. */
  named: number;
  isWholeName: boolean;
  /** The terms that only its description has. */
  described: string[];
}

export interface ProductMatches {
  /** The best few, best first. */
  ids: string[];
  total: number;
  isCorrected: boolean;
  /** The terms that were found only in the first one's description. */
  described: string[];
}

export const NO_PRODUCTS: ProductMatches = { ids: [], total: 0, isCorrected: false, described: [] };

/** One site's products. A product matches only if it accounts for every word of the query. */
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
    const spellings = [...name, ...compoundsOf(title)];
    const searchWords = vocabulary.addText(keywords, KEYWORD_TERMS);
    const labels = [...spellings, ...suits, ...searchWords];
    const terms = ['', ...labels, ...vocabulary.addText(description, DESCRIPTION_TERMS), ''].join(
      ' ',
    );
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

  search(query: Query): ProductMatches {
    if (query.words.length === 0) return this.browse(query);
    const spelling = this.vocabulary.spell(query.words);
    if (!spelling || query.words.every(topicOf)) return NO_PRODUCTS;
    const terms = [...new Set(spelling.terms.values())];
    const head = spelling.terms.get(query.head ?? '') ?? '';
    const spaced = terms.map((term) => ` ${term} `);
    const accountsForAll = (entry: Entry | undefined): boolean =>
      entry !== undefined &&
      isInRange(entry.price, query) &&
      spaced.every((term) => entry.terms.includes(term));
    const candidates = this.index
      // Unlike a filter, a boost of 0 spares the work of scoring a product.
      .search(terms.join(' '), {
        boostDocument: (id: number) => Number(accountsForAll(this.entries[id])),
      })
      .flatMap(({ id, match }) => {
        const entry = this.entries[id as number];
        return entry ? weigh(entry, match, { terms, head, wantsKind: query.wantsKind }) : [];
      });
    // Whoever names a product in full wants that one, and not all that resemble it.
    const whole = terms.length > 1 ? candidates.filter(({ isWholeName }) => isWholeName) : [];
    const matches = best(whole.length > 0 && !query.order ? whole : candidates, query);
    return { ...matches, isCorrected: spelling.isCorrected };
  }

  private browse(query: Query): ProductMatches {
    const candidates = this.entries
      .filter(({ price }) => isInRange(price, query))
      .map((entry) => ({ entry, named: 0, isWholeName: false, described: [] }));
    return best(candidates, query);
  }
}

/** Nothing if the product only mentions what was asked for. */
function weigh(entry: Entry, match: MatchInfo, { terms, head, wantsKind }: Wanted): Candidate | [] {
  const isIn = (term: string, field: Field): boolean =>
    Object.hasOwn(match, term) && Boolean(match[term]?.includes(field));
  const isLabel = (term: string): boolean =>
    isIn(term, 'name') || (isIn(term, 'keywords') && !isIn(term, 'suits'));
  const named = terms.filter((term) => isIn(term, 'name')).length;
  const namesItsKind = terms.includes(entry.name.at(-1) ?? '');
  const { serves } = entry;

  if (serves?.thing === head && !terms.includes(serves.kind)) return [];
  if (wantsKind && entry.motifs.includes(head) && !isIn(head, 'keywords')) return [];
  const isAccessoryAskedFor = named > 0 && isIn(head, 'suits');
  if (!isLabel(head) && !namesItsKind && !isAccessoryAskedFor) return [];
  return {
    entry,
    named,
    isWholeName: named === terms.length && entry.name.every((term) => terms.includes(term)),
    described: terms.filter((term) => !Object.hasOwn(match, term)),
  };
}

function best(candidates: Candidate[], { order }: Query): ProductMatches {
  const inStockFirst = (a: Candidate, b: Candidate): number =>
    Number(b.entry.inStock) - Number(a.entry.inStock);
  const byPrice = (a: Candidate, b: Candidate): number =>
    inStockFirst(a, b) || (a.entry.price - b.entry.price) * (order === 'dearest' ? -1 : 1);
  const byFit = (a: Candidate, b: Candidate): number =>
    Number(b.isWholeName) - Number(a.isWholeName) ||
    a.described.length - b.described.length ||
    b.named - a.named ||
    inStockFirst(a, b) ||
    a.entry.name.length - b.entry.name.length;
  const compare = order ? byPrice : byFit;
  let shown: Candidate[] = [];
  for (const candidate of candidates) {
    const last = shown[SHOWN - 1];
    if (last && compare(candidate, last) >= 0) continue;
    shown = [...shown, candidate].sort(compare).slice(0, SHOWN);
  }
  return {
    ids: shown.map(({ entry }) => entry.id),
    total: candidates.length,
    isCorrected: false,
    described: shown[0]?.described ?? [],
  };
}

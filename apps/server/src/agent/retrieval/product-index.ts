import MiniSearch, { type MatchInfo } from 'minisearch';
import type { Query } from '../language/understand';
import { isInRange } from '../language/price-range';
import { topicOf } from '../language/topics';
import { compoundsOf, firstTerms, readTitle, type Listing, type Title } from './product-terms';
import { Vocabulary } from './vocabulary';

const SHOWN = 3;
const KEYWORD_TERMS = 40;
const DESCRIPTION_TERMS = 80;

type Field = 'name' | 'suits' | 'keywords' | 'description';
const FIELDS: Field[] = ['name', 'suits', 'keywords', 'description'];

interface Entry extends Title {
  id: string;
  price: number;
  inStock: boolean;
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
    fields: FIELDS,
    tokenize: (terms) => terms.split(' '),
    processTerm: (term) => term,
  });

  /** Returns how many terms it took. */
  add({ id, title, keywords, description, price, inStock }: Listing): number {
    const entry = { id, price: Number(price), inStock, ...readTitle(title) };
    const terms: Record<Field, string[]> = {
      name: [...entry.name, ...compoundsOf(title)],
      suits: entry.suits,
      keywords: firstTerms(keywords, KEYWORD_TERMS),
      description: firstTerms(description, DESCRIPTION_TERMS),
    };
    for (const field of FIELDS) this.vocabulary.add(terms[field], field !== 'description');
    this.index.add({
      id: this.entries.push(entry) - 1,
      name: terms.name.join(' '),
      suits: terms.suits.join(' '),
      keywords: terms.keywords.join(' '),
      description: terms.description.join(' '),
    });
    return FIELDS.reduce((count, field) => count + terms[field].length, 0);
  }

  search(query: Query): ProductMatches {
    if (query.words.length === 0) return this.browse(query);
    const spelling = this.vocabulary.spell(query.words);
    if (!spelling || query.words.every(topicOf)) return NO_PRODUCTS;
    const terms = [...new Set(spelling.terms.values())];
    const head = spelling.terms.get(query.head ?? '') ?? '';
    const candidates = this.index
      .search(terms.join(' '), { combineWith: 'AND' })
      .flatMap(({ id, match }) => {
        const entry = this.entries[id as number];
        return entry && isInRange(entry.price, query) ? weigh(entry, match, head) : [];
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
function weigh(entry: Entry, match: MatchInfo, head: string): Candidate | [] {
  const terms = Object.keys(match);
  const isIn = (term: string, field: Field): boolean => match[term]?.includes(field) ?? false;
  const isLabel = (term: string): boolean =>
    isIn(term, 'name') || (isIn(term, 'keywords') && !isIn(term, 'suits'));
  const named = terms.filter((term) => isIn(term, 'name')).length;
  const namesItsKind = terms.includes(entry.name.at(-1) ?? '');
  const { serves } = entry;

  if (serves?.thing === head && !terms.includes(serves.kind)) return [];
  const isAccessoryAskedFor = named > 0 && isIn(head, 'suits');
  if (!isLabel(head) && !namesItsKind && !isAccessoryAskedFor) return [];
  return {
    entry,
    named,
    isWholeName: entry.name.every((term) => terms.includes(term)),
    described: terms.filter((term) => match[term]?.every((field) => field === 'description')),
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
  const shown = candidates.sort(order ? byPrice : byFit).slice(0, SHOWN);
  return {
    ids: shown.map(({ entry }) => entry.id),
    total: candidates.length,
    isCorrected: false,
    described: shown[0]?.described ?? [],
  };
}

import type { MatchInfo } from 'minisearch';
import type { Query } from '../language/queries';
import type { Title } from './product-terms';
import type { Choices } from './vocabulary';

const SHOWN = 3;

export type Field = 'name' | 'suits' | 'keywords';

export interface Entry extends Title {
  id: string;
  price: number;
  inStock: boolean;
  /** All its terms, between spaces. A description mostly confirms a match, so it is not indexed. */
  terms: string;
}

/** A query in the catalog's own terms. */
export interface Wanted extends Pick<Query, 'wantsKind' | 'isOpen' | 'isAbout'> {
  required: Choices[];
  head?: Choices;
  /** The head is a thing that shops sell, and no mere feature. */
  isHeadAThing: boolean;
  /** The catalog's terms for whom it is meant, and for whom it is not. */
  wearer?: { own: Choices; other: Choices };
  duties: Choices[];
  hints: Choices[];
}

export interface Candidate {
  entry: Entry;
  /** How many of the query's words are in the product's name. */
  named: number;
  isWholeName: boolean;
  /** How many of them it has only a synonym of. */
  reworded: number;
  /** How many of the hints and duties it bears out. */
  hinted: number;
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

export function termIn({ terms }: Entry, choices: Choices): string | undefined {
  return choices.find((term) => terms.includes(` ${term} `));
}

export function termsIn(entry: Entry, words: Choices[]): string[] {
  return words.flatMap((choices) => termIn(entry, choices) ?? []);
}

export function unweighed(entry: Entry): Candidate {
  return { entry, named: 0, isWholeName: false, reworded: 0, hinted: 0, described: [] };
}

/** Nothing if the product only mentions what was asked for. */
export function weigh(entry: Entry, match: MatchInfo, wanted: Wanted): Candidate | [] {
  const { required, head, duties, hints, wearer } = wanted;
  const isIndexed = (term: string): boolean => Object.hasOwn(match, term);
  const isIn = (choices: Choices, field: Field): boolean =>
    choices.some((term) => isIndexed(term) && match[term]?.includes(field));
  const isAsked = (term = ''): boolean => required.some((choices) => choices.includes(term));
  const named = required.filter((choices) => isIn(choices, 'name')).length;

  if (head) {
    const { serves, motifs } = entry;
    if (serves && head.includes(serves.thing) && !isAsked(serves.kind)) return [];
    const isMotif = motifs.some((motif) => head.includes(motif));
    if (wanted.wantsKind && isMotif && !isIn(head, 'keywords')) return [];
    const isLabel = isIn(head, 'name') || (isIn(head, 'keywords') && !isIn(head, 'suits'));
    const isAccessoryAskedFor = named > 0 && isIn(head, 'suits');
    // "A jacket hood" may be a feature of the jacket, but "a laptop battery" is no laptop.
    const isFeature =
      isAsked(entry.name.at(-1)) && (wanted.isAbout === true || !wanted.isHeadAThing);
    const isByModel = wanted.isAbout === true && isAsked(entry.model);
    if (!isLabel && !isFeature && !isByModel && !isAccessoryAskedFor) return [];
  }
  if (wearer && termIn(entry, wearer.other) && !termIn(entry, wearer.own)) return [];
  const done = termsIn(entry, duties);
  if (wanted.duties.length > 0 && done.length === 0) return [];
  const unindexed = required.filter((choices) => !choices.some(isIndexed));
  return {
    entry,
    named,
    isWholeName: named === required.length && entry.name.every((term) => isAsked(term)),
    reworded: required.filter((choices) => termIn(entry, choices) !== choices[0]).length,
    hinted: done.length + termsIn(entry, hints).length,
    described: [...termsIn(entry, unindexed), ...done],
  };
}

export function best(candidates: Candidate[], { order, max }: Query): ProductMatches {
  const inStockFirst = (a: Candidate, b: Candidate): number =>
    Number(b.entry.inStock) - Number(a.entry.inStock);
  // "Which is the dearest?" asks for a fact, and the other orders for something to buy.
  const asksFact = order === 'dearest' && max === undefined;
  const byPrice = (a: Candidate, b: Candidate): number =>
    (asksFact ? 0 : inStockFirst(a, b)) ||
    (a.entry.price - b.entry.price) * (order === 'dearest' ? -1 : 1);
  const byFit = (a: Candidate, b: Candidate): number =>
    b.hinted - a.hinted ||
    Number(b.isWholeName) - Number(a.isWholeName) ||
    a.reworded - b.reworded ||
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

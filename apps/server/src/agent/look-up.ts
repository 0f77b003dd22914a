import { nearestLocale, type Product } from '@live-chat/protocol';
import type { AgentQuestion } from './agent';
import { lastShownIds } from './cards';
import { isFitted } from './language/mentions';
import { isMild } from './language/modifiers';
import type { Query } from './language/queries';
import { isQuality, isThing } from './language/thesaurus';
import { topicOf } from './language/topics';
import { limitsPrice, understand, type Understanding } from './language/understand';
import { stemOf, wordsOf } from './language/words';
import type { Found, Retrieval } from './retrieval/retrieval';

const CENT = 0.01;
const MOST_WISHES = 3;
const NOTHING: Found = { products: [], passages: [], total: 0, isCorrected: false, described: [] };

export function burstText({ burst }: AgentQuestion): string {
  return burst.map(({ text }) => text).join('\n');
}

/** Whether the visitor only greets or thanks. */
export function isSmallTalk(asked: Understanding): boolean {
  const { query, greets, thanks, browses, asksPrice, asksStock, isOutOfReach } = asked;
  const asksSomething = browses || asksPrice || asksStock || isOutOfReach || limitsPrice(query);
  const saysMore = query.words.length > 0 || !(query.hints ?? []).every(isMild);
  return (greets || thanks) && !saysMore && !asksSomething;
}

/** What the visitor last searched the catalog for. */
function earlierQuery({ history, language }: AgentQuestion): Query | undefined {
  const asked = history
    .filter(({ sender }) => sender === 'visitor')
    .map(({ text }) => understand(text, nearestLocale(language)))
    .filter(
      ({ query, browses }) => browses || (query.words.length > 0 && !query.words.some(topicOf)),
    );
  const named = asked.findLast(({ query, browses }) => browses || query.head !== undefined);
  const last = asked.at(-1)?.query;
  if (!named || !last || named.query === last) return last;
  return narrowed(named.query, last, withoutQualities(named.query));
}

/** A policy, or the same kind of product asked for afresh. Anything else may narrow the search. */
function namesNewSubject({ words }: Query, { head = '' }: Query): boolean {
  return words.some((word) => topicOf(word) !== undefined || stemOf(word) === stemOf(head));
}

function withoutQualities({ words, locale = 'en' }: Query): string[] {
  return words.filter((word) => !isQuality(word, locale));
}

function narrowed(earlier: Query | undefined, query: Query, kept = earlier?.words ?? []): Query {
  const { min = earlier?.min, max = earlier?.max, order } = query;
  const head = earlier?.head ?? query.head;
  return {
    ...query,
    words: [...query.words, ...kept],
    head,
    min,
    max,
    order,
    isOpen: query.isOpen && (head === undefined || query.words.length === 0),
    wantsKind: false,
  };
}

/** Others of its kind, which its title or else a search word names. */
function insteadOf({ id, title, keywords, price }: Product, asked: Understanding): Query {
  const names = wordsOf(title);
  const head =
    [...names, ...wordsOf(keywords)].find((word) => isThing(word, 'en')) ?? names[0] ?? '';
  const others = { ...asked.query, words: [head], head, seen: [id], locale: undefined };
  return asked.wantsCheaper ? { ...others, max: Number(price) - CENT, order: 'dearest' } : others;
}

/** "The price of gold" is no product's. */
function pricesMaterial({ asksPrice, query, locale }: Understanding): boolean {
  const [word = '', ...others] = query.words;
  const isBare = query.head === undefined && !query.isOpen && others.length === 0;
  return asksPrice && isBare && isQuality(word, locale);
}

const isEmpty = ({ products, passages }: Found): boolean => products.length + passages.length === 0;

/** Finds what a question is about, reading a follow-up in the light of what came before. */
export async function lookUp(
  retrieval: Retrieval,
  question: AgentQuestion,
  asked: Understanding,
): Promise<Found> {
  if (asked.isOutOfReach) return NOTHING;
  for (const query of [asked.query, ...asked.alternatives]) {
    const found = await lookUpReading(retrieval, question, { ...asked, query });
    if (!isEmpty(found)) return asked.isAboutOwn ? { ...NOTHING, passages: found.passages } : found;
  }
  return lookUpWishes(retrieval, question, asked);
}

/** The best product for each thing asked for. If one is missing, the team should say so. */
async function lookUpWishes(
  retrieval: Retrieval,
  question: AgentQuestion,
  { wishes }: Understanding,
): Promise<Found> {
  if (wishes.length > MOST_WISHES) return NOTHING;
  const found = await Promise.all(wishes.map((wish) => retrieval.search(question, wish)));
  const products = found.flatMap((each) => each.products.slice(0, 1));
  if (products.length < wishes.length) return NOTHING;
  const once = [...new Map(products.map((product) => [product.id, product])).values()];
  return { ...NOTHING, products: once, total: once.length, described: found[0]?.described ?? [] };
}

async function lookUpReading(
  retrieval: Retrieval,
  question: AgentQuestion,
  asked: Understanding,
): Promise<Found> {
  const { query, picks } = asked;
  const search = (each: Query): Promise<Found> => retrieval.search(question, each);
  const shownIds = lastShownIds(question.history);
  const earlier = shownIds.length > 0 && !asked.browses ? earlierQuery(question) : undefined;

  if (query.words.length > 0) {
    // "Is it red?" before anything was shown is about a page that the agent cannot see.
    const isBare = !query.head && query.words.length < 2 && !query.words.some(topicOf);
    const lacksSubject = asked.pointsBack && query.isAbout && isBare;
    if (!earlier) return lacksSubject || pricesMaterial(asked) ? NOTHING : search(query);
    if (query.head !== undefined && (asked.wantsOthers || asked.wantsCheaper)) {
      const others = await search({ ...query, seen: asked.wantsOthers ? shownIds : [] });
      if (!isEmpty(others)) return others;
    }
    return namesNewSubject(query, earlier) ? search(query) : followUp(search, earlier, asked);
  }
  if (query.isOpen) return search(narrowed(earlier, query));
  const wantsAnother = asked.wantsOthers || (asked.wantsCheaper && query.max === undefined);
  if (wantsAnother && shownIds.length === 1) {
    const [shown] = await retrieval.products(question, shownIds);
    return shown ? search(insteadOf(shown, asked)) : NOTHING;
  }
  const narrows = earlier !== undefined && (query.without ?? []).length > 0;
  if (asked.browses || narrows || limitsPrice(query)) return search(narrowed(earlier, query));
  if (!asked.asksPrice && !asked.asksStock && !asked.wantsIt && picks === undefined) return NOTHING;
  const ids = picks === undefined ? shownIds : shownIds.slice(picks, picks + 1);
  const products = await retrieval.products(question, ids);
  return { ...NOTHING, products, total: products.length };
}

async function followUp(
  search: (query: Query) => Promise<Found>,
  earlier: Query,
  { query, pointsBack, locale }: Understanding,
): Promise<Found> {
  const found = await search(narrowed(earlier, query));
  const hasProducts = found.products.length > 0;
  // What was liked in the last thing may be wanted in the next.
  const afresh = (head: string): Promise<Found> =>
    search({ ...query, head, isOpen: false, hints: [...(query.hints ?? []), ...earlier.words] });

  if (query.head !== undefined && !pointsBack) {
    // After laptops, "a keyboard" is a new wish, and "the battery?" may not be.
    const isFeature = !isThing(query.head, locale);
    if (hasProducts && (found.described.length === 0 || (isFeature && query.isAbout))) return found;
    const fresh = await afresh(query.head);
    return isEmpty(fresh) && isFeature ? found : fresh;
  }
  if (hasProducts) return found;
  // "Do you have it as a hoodie?" But "a case for it" must fit what was shown.
  const thing = query.words.find((word) => isThing(word, locale));
  if (thing !== undefined && !query.isAbout && !isFitted(thing, locale)) return afresh(thing);
  // "And in silver?" takes the place of the gold that was asked for.
  if (!isThing(earlier.head ?? '', locale)) return found;
  return search(narrowed(earlier, query, withoutQualities(earlier)));
}

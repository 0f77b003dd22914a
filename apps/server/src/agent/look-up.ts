import { nearestLocale, type Product } from '@live-chat/protocol';
import type { AgentQuestion } from './agent';
import { lastShownIds } from './cards';
import { isMild } from './language/filler';
import type { Query } from './language/queries';
import { isQuality, isThing } from './language/thesaurus';
import { topicOf } from './language/topics';
import { limitsPrice, understand, type Understanding } from './language/understand';
import { stemOf, wordsOf } from './language/words';
import type { Found, Retrieval } from './retrieval/retrieval';

const CENT = 0.01;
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
function cheaperThan({ title, keywords, price }: Product): Query {
  const names = wordsOf(title);
  const head =
    [...names, ...wordsOf(keywords)].find((word) => isThing(word, 'en')) ?? names[0] ?? '';
  return { words: [head], head, max: Number(price) - CENT, order: 'dearest' };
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
  return NOTHING;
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
    const lacksSubject = asked.pointsBack && query.isAbout && !query.head && query.words.length < 2;
    if (lacksSubject && !earlier) return NOTHING;
    const isFollowUp = earlier && !namesNewSubject(query, earlier);
    return isFollowUp ? followUp(search, earlier, asked) : search(query);
  }
  if (query.isOpen) return search(narrowed(earlier, query));
  if (asked.wantsCheaper && query.max === undefined && shownIds.length === 1) {
    const [shown] = await retrieval.products(question, shownIds);
    return shown ? search(cheaperThan(shown)) : NOTHING;
  }
  if (asked.browses || limitsPrice(query)) return search(narrowed(earlier, query));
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
  if (query.head !== undefined && !pointsBack) {
    if (hasProducts && found.described.length === 0) return found;
    const fresh = await search(query);
    // After laptops, "a keyboard" is a new wish, and "the battery?" may not be.
    return isEmpty(fresh) && !isThing(query.head, locale) ? found : fresh;
  }
  // "And in silver?" takes the place of the gold that was asked for.
  const { head } = earlier;
  if (hasProducts || head === undefined || !isThing(head, locale)) return found;
  return search(narrowed(earlier, query, withoutQualities(earlier)));
}

import { nearestLocale } from '@live-chat/protocol';
import type { AgentQuestion } from './agent';
import { lastShownIds } from './cards';
import { topicOf } from './language/topics';
import { limitsPrice, understand, type Query, type Understanding } from './language/understand';
import { stemOf } from './language/words';
import type { Found, Retrieval } from './retrieval/retrieval';

const NOTHING: Found = { products: [], passages: [], total: 0, isCorrected: false, described: [] };

export function burstText({ burst }: AgentQuestion): string {
  return burst.map(({ text }) => text).join('\n');
}

/** Whether the visitor only greets or thanks. */
export function isSmallTalk(asked: Understanding): boolean {
  const { query, greets, thanks, browses, asksPrice, asksStock, isOutOfReach } = asked;
  const asksSomething = browses || asksPrice || asksStock || isOutOfReach || limitsPrice(query);
  return (greets || thanks) && query.words.length === 0 && !asksSomething;
}

/** What the visitor last searched the catalog for. */
function earlierQuery({ history, language }: AgentQuestion): Query | undefined {
  return history
    .filter(({ sender }) => sender === 'visitor')
    .map(({ text }) => understand(text, nearestLocale(language)))
    .findLast(({ query, browses, pointsBack }, place) => {
      const namesProduct = query.words.length > 0 && !query.words.some(topicOf);
      return browses || (namesProduct && (place === 0 || !pointsBack));
    })?.query;
}

/** A policy, or the same kind of product asked for afresh. Anything else may narrow the search. */
function namesNewSubject({ words }: Query, { head = '' }: Query): boolean {
  return words.some((word) => topicOf(word) !== undefined || stemOf(word) === stemOf(head));
}

/** Finds what a question is about, reading a follow-up in the light of what came before. */
export async function lookUp(
  retrieval: Retrieval,
  question: AgentQuestion,
  asked: Understanding,
): Promise<Found> {
  const { query } = asked;
  if (asked.isOutOfReach) return NOTHING;
  const shownIds = lastShownIds(question.history);
  const earlier = shownIds.length > 0 && !asked.browses ? earlierQuery(question) : undefined;
  const refined: Query = {
    ...earlier,
    ...query,
    words: [...query.words, ...(earlier?.words ?? [])],
    head: earlier?.head ?? query.head,
  };

  if (query.words.length > 0) {
    if (earlier && !namesNewSubject(query, earlier)) {
      const narrowed = await retrieval.search(question, refined);
      const isSure = narrowed.products.length > 0 && narrowed.described.length === 0;
      if (asked.pointsBack || isSure) return narrowed;
    }
    return retrieval.search(question, query);
  }
  if (asked.browses || limitsPrice(query)) return retrieval.search(question, refined);
  if (!asked.asksPrice && !asked.asksStock) return NOTHING;
  const products = await retrieval.products(question, shownIds);
  return { ...NOTHING, products, total: products.length };
}

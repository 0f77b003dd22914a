import { nearestLocale, type Locale, type Product } from '@live-chat/protocol';
import { detectLanguage } from '../translation/detect-language';
import { BEYOND_AGENT, type Agent, type AgentAnswer, type AgentQuestion } from './agent';
import { pageButtons, productCard, quickReplies } from './cards';
import { namesMoney } from './language/price-range';
import { topicOf } from './language/topics';
import { understand, type Understanding } from './language/understand';
import { sentencesOf, stemOf, stemsOf } from './language/words';
import { burstText, isSmallTalk, lookUp } from './look-up';
import type { Passage } from './retrieval/passage-index';
import { hyphenatedIn } from './retrieval/product-terms';
import type { Found, Retrieval } from './retrieval/retrieval';
import { AGENT_STRINGS } from './strings';

/** Says nothing of its own about the shop: it shows products, quotes passages, or hands over. */
export class BuiltInAgent implements Agent {
  constructor(private readonly retrieval: Retrieval) {}

  async answer(question: AgentQuestion): Promise<AgentAnswer> {
    const asked = understand(burstText(question), nearestLocale(question.language));
    if (isSmallTalk(asked)) return this.smallTalk(question, asked);

    const found = await lookUp(this.retrieval, question, asked);
    const [product] = found.products;
    const prefersPassage = !product || asked.query.words.some(topicOf);
    if (prefersPassage && found.passages.length > 0) return quote(found.passages, asked);
    return product ? offer(product, found, asked) : BEYOND_AGENT;
  }

  private async smallTalk(
    question: AgentQuestion,
    { locale, greets }: Understanding,
  ): Promise<AgentAnswer> {
    const { greeting, welcome } = AGENT_STRINGS[locale];
    if (!greets) return { type: 'reply', text: welcome, language: locale };
    const cards = [quickReplies(locale, await this.openers(question, locale))];
    return { type: 'reply', text: greeting, cards, language: locale };
  }

  /** The usual first questions, less those that it could not answer for this shop. */
  private async openers(question: AgentQuestion, locale: Locale): Promise<string[]> {
    const { browse, shipping, returns } = AGENT_STRINGS[locale].ask;
    const answerable: string[] = [];
    for (const opener of [browse, shipping, returns]) {
      const found = await this.retrieval.search(question, understand(opener, locale).query);
      if (found.products.length + found.passages.length > 0) answerable.push(opener);
    }
    return answerable;
  }
}

function quote(passages: Passage[], { locale, asksPrice }: Understanding): AgentAnswer {
  const passage = (asksPrice && passages.find(({ text }) => namesMoney(text))) || passages[0];
  if (!passage) return BEYOND_AGENT;
  return {
    type: 'reply',
    text: passage.text,
    cards: [...pageButtons(passage, locale), quickReplies(locale)],
    // A quotation is in the shop's language, and is translated for a visitor who reads another.
    language: detectLanguage(passage.text, locale),
  };
}

function offer(first: Product, found: Found, asked: Understanding): AgentAnswer {
  const { locale, query } = asked;
  const proof = evidence(first, found.described);
  if (proof === undefined) return BEYOND_AGENT;
  const hasMore = found.total > found.products.length && !query.order;
  const options = hasMore ? [AGENT_STRINGS[locale].ask.cheapest] : [];
  return {
    type: 'reply',
    text: [introduce(first, found, asked), proof].join('\n').trim(),
    cards: [...found.products.map(productCard), quickReplies(locale, options)],
    language: locale,
  };
}

function introduce(
  first: Product,
  found: Found,
  { locale, asksStock, query }: Understanding,
): string {
  const strings = AGENT_STRINGS[locale];
  if (found.isCorrected) return strings.didYouMean;
  if (found.total > found.products.length && !query.order) return strings.foundSome;
  if (found.total > 1) return strings.found;
  if (!first.inStock) return strings.soldOut;
  // Stock is the whole product's, and says nothing of one size or colour.
  const named = stemsOf(first.title);
  const isOfWholeProduct = query.words.every((word) => named.includes(stemOf(word)));
  return asksStock && isOfWholeProduct ? strings.inStock : strings.found;
}

/**
 * The description's own sentences, since a word in one may as well be "not waterproof". Undefined
 * if a term is in none that can be quoted.
 */
function evidence({ title, keywords, description }: Product, found: string[]): string | undefined {
  const labels = stemsOf(`${title} ${keywords}`);
  const terms = found.flatMap((term) => term.split(' ')).filter((term) => !labels.includes(term));
  const quotable = sentencesOf(description).filter((sentence) => !namesMoney(sentence));
  const has = (sentence: string, term: string): boolean =>
    stemsOf(`${sentence} ${hyphenatedIn(sentence)}`).includes(term);
  const whole = quotable.find((sentence) => terms.every((term) => has(sentence, term)));
  const proofs = new Set(
    terms.map((term) => whole ?? quotable.find((sentence) => has(sentence, term))),
  );
  if (proofs.has(undefined)) return undefined;
  return [...proofs].map((sentence) => `“${sentence ?? ''}”`).join(' ');
}

import type { Card, Locale, Message, Product } from '@live-chat/protocol';
import type { Passage } from './retrieval/passage-index';
import { AGENT_STRINGS } from './strings';

export function productCard(product: Product): Card {
  const { id, title, price, currency, stock, inStock, imageUrl, pageUrl } = product;
  return {
    type: 'product',
    productId: id,
    title,
    price,
    currency,
    stock,
    inStock,
    imageUrl,
    pageUrl,
  };
}

export function pageButtons(passage: Passage | undefined, locale: Locale): Card[] {
  const url = passage?.page?.url;
  return url === undefined ? [] : [{ type: 'button', label: AGENT_STRINGS[locale].readMore, url }];
}

/** A person is always on offer. */
export function quickReplies(locale: Locale, options: string[] = []): Card {
  return { type: 'quick_replies', options: [...options, AGENT_STRINGS[locale].ask.person] };
}

/** The products that the visitor was last shown. */
export function lastShownIds(history: Message[]): string[] {
  const idsIn = ({ cards }: Message): string[] =>
    (cards ?? []).flatMap((card) => (card.type === 'product' ? (card.productId ?? []) : []));
  return history.map(idsIn).findLast((ids) => ids.length > 0) ?? [];
}

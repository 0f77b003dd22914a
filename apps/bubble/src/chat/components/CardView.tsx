import type { Card, ProductCard } from '@live-chat/protocol';
import { formatPrice } from '@live-chat/sync';
import type { VNode } from 'preact';
import { useState } from 'preact/hooks';
import { fill, t } from '../strings';
import { ExternalLink } from './ExternalLink';

function stockOf({ inStock, stock }: ProductCard): string {
  if (!inStock) return t.outOfStock;
  return stock ? fill(t.stockCount, stock) : t.inStock;
}

function Product({ card }: { card: ProductCard }): VNode {
  const [isPhotoBroken, setPhotoBroken] = useState(false);
  return (
    <div class="product">
      {card.imageUrl && !isPhotoBroken && (
        <img src={card.imageUrl} alt="" loading="lazy" onError={() => setPhotoBroken(true)} />
      )}
      <div dir="auto">
        <strong>{card.title}</strong>
        <span>{formatPrice(card)}</span>
        <span class="muted">{stockOf(card)}</span>
      </div>
      {card.pageUrl && (
        <ExternalLink class="button" href={card.pageUrl} aria-label={`${t.view} ${card.title}`}>
          {t.view}
        </ExternalLink>
      )}
    </div>
  );
}

interface Props {
  card: Card;
  /** Absent once the conversation has moved on from the quick replies. */
  onQuickReply: ((text: string) => void) | undefined;
}

export function CardView({ card, onQuickReply }: Props): VNode | undefined {
  switch (card.type) {
    case 'product':
      return <Product card={card} />;
    case 'button':
      return (
        <ExternalLink class="button" dir="auto" href={card.url}>
          {card.label}
        </ExternalLink>
      );
    case 'quick_replies':
      return (
        onQuickReply && (
          <div class="choices">
            {card.options.map((option) => (
              <button key={option} class="button" dir="auto" onClick={() => onQuickReply(option)}>
                {option}
              </button>
            ))}
          </div>
        )
      );
  }
}

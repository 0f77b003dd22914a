import type { Product } from '@live-chat/protocol';
import type { Context } from '../context';

export interface LaterPrice {
  from: string;
  price: number;
}

/** Text is plain. Storing cuts it to length, and drops any address that is not http or https. */
export interface SourceProduct extends Omit<Product, 'id' | 'siteId' | 'sourceId' | 'price'> {
  price: number;
  /** Oldest first. */
  laterPrices?: LaterPrice[];
}

export interface SourcePage {
  url: string;
  title: string;
  /** Paragraphs, one on each line. */
  text: string;
}

export type SourceItem = SourceProduct | SourcePage;

/** All of it is sealed at rest, since a feed's address holds its token. */
export interface Connection {
  url: string;
  credentials: Partial<Record<string, string>>;
}

export interface SourceReading extends Connection {
  siteId: string;
  /** Aborts at shutdown, and when the sync has taken too long. */
  signal: AbortSignal;
}

/**
 * Yields a source's whole catalog. If it cannot, it throws a `SourceError` or lets an
 * `OutboundError` through, and the old catalog stays.
 */
export type SourceReader = (context: Context, reading: SourceReading) => AsyncIterable<SourceItem>;

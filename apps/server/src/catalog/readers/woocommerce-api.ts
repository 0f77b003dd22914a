import { createHmac } from 'node:crypto';
import OAuth from 'oauth-1.0a';
import { z } from 'zod';
import type { GuardedResponse } from '../../outbound/guarded-fetch';
import type { Settings } from '../../settings';
import { CATALOG_LIMITS } from '../limits';
import { SourceError } from '../source-error';
import type { SourceReading } from '../source-reader';
import { fetchPatiently, parseAnswer } from './shop-requests';

const PAGE_SIZE = 100;

type Query = Record<string, string>;

/** How one shop's API is reached, which depends on its permalinks and its host. */
interface Way {
  shop: URL;
  hasPlainPermalinks: boolean;
  /** Some hosts strip the Authorization header. */
  sendsKeysInQuery: boolean;
}

export class WooCommerceApi {
  private way: Way;
  private readonly keys: OAuth.Consumer | undefined;

  constructor(
    private readonly settings: Settings,
    private readonly reading: SourceReading,
  ) {
    const { consumerKey: key, consumerSecret: secret } = reading.credentials;
    this.keys = key && secret ? { key, secret } : undefined;
    const shop = new URL(reading.url);
    shop.pathname = shop.pathname.replace(/\/wp-(json|admin)\b.*|\/?$/, '/');
    this.way = { shop, hasPlainPermalinks: false, sendsKeysInQuery: false };
  }

  get hasKeys(): boolean {
    return this.keys !== undefined;
  }

  /** Finds the way under which this route answers. If there is none, the next call says why. */
  async findWay(route: string): Promise<void> {
    const probe = (): Promise<GuardedResponse> => this.get(route, { per_page: '1' });
    let answer = await probe();
    const retryWith = async (change: Partial<Way>): Promise<void> => {
      this.way = { ...this.way, ...change };
      answer = await probe();
    };
    const moved = movedShop(this.way.shop, new URL(answer.url));
    if (moved) await retryWith({ shop: moved });
    const isJson = answer.headers.get('content-type')?.includes('json');
    if (answer.status === 404 || (answer.ok && !isJson))
      await retryWith({ hasPlainPermalinks: true });
    if (answer.status === 401 && this.keys) await retryWith({ sendsKeysInQuery: true });
  }

  get(route: string, query: Query = {}): Promise<GuardedResponse> {
    const { keys, way } = this;
    const usesHeader = keys && way.shop.protocol === 'https:' && !way.sendsKeysInQuery;
    return fetchPatiently(this.settings, () => this.address(route, query), {
      signal: this.reading.signal,
      headers: usesHeader ? { authorization: `Basic ${btoa(`${keys.key}:${keys.secret}`)}` } : {},
    });
  }

  async *list<Item extends { id: number }>(
    route: string,
    item: z.ZodType<Item>,
    query: Query,
  ): AsyncIterable<Item> {
    const paging = { per_page: String(PAGE_SIZE), orderby: 'id', order: 'asc' };
    const ids = new Set<number>();
    for (let page = 1; ids.size <= CATALOG_LIMITS.productsPerSource; page++) {
      const response = await this.get(route, { ...query, ...paging, page: String(page) });
      const items = parseAnswer(response, z.array(item));
      const totalPages = Number(response.headers.get('x-wp-totalpages') ?? NaN);
      const isExpected = items.length > 0 || (totalPages > 1 && page <= totalPages);
      // An empty page before the end, or a cache that repeats one.
      if (isExpected && items.every(({ id }) => ids.has(id))) throw new SourceError('incomplete');
      for (const { id } of items) ids.add(id);
      yield* items;
      if (Number.isNaN(totalPages) ? items.length < PAGE_SIZE : page >= totalPages) return;
    }
    throw new SourceError('too_many_products');
  }

  private address(route: string, query: Query): URL {
    const { shop, hasPlainPermalinks } = this.way;
    const url = new URL(hasPlainPermalinks ? '.' : `wp-json${route}`, shop);
    const parameters = hasPlainPermalinks ? { rest_route: route, ...query } : query;
    url.search = new URLSearchParams({ ...parameters, ...this.proof(url, parameters) }).toString();
    return url;
  }

  /** Over plain HTTP the secret never travels: each request is signed with it. */
  private proof(url: URL, data: Query): Query {
    if (!this.keys) return {};
    const { key, secret } = this.keys;
    if (url.protocol === 'https:')
      return this.way.sendsKeysInQuery ? { consumer_key: key, consumer_secret: secret } : {};
    const signed = new OAuth({
      consumer: this.keys,
      signature_method: 'HMAC-SHA256',
      hash_function: (text, hmacKey) => createHmac('sha256', hmacKey).update(text).digest('base64'),
    }).authorize({ url: url.href, method: 'GET', data: { ...data } });
    return Object.fromEntries(Object.entries(signed).map(([name, value]) => [name, String(value)]));
  }
}

/** Keys follow a redirect only to HTTPS or to the same host with or without "www". */
function movedShop(shop: URL, answered: URL): URL | undefined {
  const bare = ({ host }: URL): string => host.replace(/^www\./, '');
  const isAsSafe = answered.protocol === 'https:' || shop.protocol === 'http:';
  const hasMoved = answered.origin !== shop.origin && bare(answered) === bare(shop) && isAsSafe;
  return hasMoved ? new URL(answered.origin + shop.pathname) : undefined;
}

import { setTimeout as sleep } from 'node:timers/promises';
import { OutboundError, type GuardedResponse } from '../../outbound/guarded-fetch';
import { CATALOG_LIMITS } from '../limits';
import { fetchPatiently } from '../readers/shop-requests';
import { SourceError, statusError } from '../source-error';
import type { SourceItem } from '../source-reader';
import { pageAddress } from './page-address';
import { readRobots, sitemapPages, type Get, type Robots } from './robots';
import { readWebPage } from './web-page';

const GONE_STATUSES = [404, 410];

export interface CrawlTask {
  url: string;
  allowPrivateUrls: boolean;
  /** The pages of the crawl before. */
  knownUrls: string[];
}

/**
 * Reads the first page, its links, the sitemap and then deeper links. In that order a large shop's
 * delivery and returns pages are not crowded out by its products.
 */
export async function* crawl(task: CrawlTask): AsyncGenerator<SourceItem> {
  const get: Get = (address) => fetchPatiently(task, () => new URL(address), {});
  const { first, robots } = await enter(get, task.url);
  const queue = new Set([first.url]);
  const enqueue = (links: string[]): void => {
    for (const link of links) {
      const address = pageAddress(link, first.url);
      if (address && queue.size < CATALOG_LIMITS.crawledPages && robots.allows(address))
        queue.add(address);
    }
  };
  const read = new Set<string>();
  const texts = new Set<string>();
  for (const address of queue) {
    if (read.has(address)) continue;
    const isFirst = address === first.url;
    if (!isFirst) await sleep(robots.delayMs);
    const response = isFirst ? first : await visit(get, address, task.knownUrls.includes(address));
    // A redirect may have led off the site, or to a page that is forbidden or already read.
    const url = response && (isFirst ? address : pageAddress(response.url, first.url));
    if (!url || read.has(url) || !robots.allows(url)) continue;
    read.add(url);
    const { title, text, products, links } = readWebPage(response, isFirst);
    if (text !== '' && !texts.has(text)) yield { url, title, text };
    if (text !== '') texts.add(text);
    yield* products;
    enqueue(links);
    if (isFirst) enqueue(await sitemapPages(get, robots, task.knownUrls.length > 0));
  }
  if (texts.size === 0) throw new SourceError('no_pages');
}

/** The first page may redirect, as from shop.com to www.shop.com. The site is where it ends. */
async function enter(get: Get, url: string): Promise<{ first: GuardedResponse; robots: Robots }> {
  let robots = await readRobots(get, url);
  if (!robots.allows(url)) throw new SourceError('crawl_forbidden');
  const first = await get(url);
  if (!first.ok) throw statusError(first.status);
  if (new URL(first.url).origin !== new URL(url).origin) robots = await readRobots(get, first.url);
  if (!robots.allows(first.url)) throw new SourceError('crawl_forbidden');
  return { first, robots };
}

/** A broken link is passed over. A page that was read last time and fails now fails the crawl. */
async function visit(
  get: Get,
  url: string,
  isKnown: boolean,
): Promise<GuardedResponse | undefined> {
  try {
    const response = await get(url);
    if (response.ok) return response;
    if (isKnown && !GONE_STATUSES.includes(response.status)) throw statusError(response.status);
  } catch (error) {
    if (isKnown || !(error instanceof OutboundError)) throw error;
  }
  return undefined;
}

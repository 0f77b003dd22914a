import { gunzipSync } from 'node:zlib';
import { load } from 'cheerio';
import robotsParser from 'robots-parser';
import { USER_AGENT, type GuardedResponse } from '../../outbound/guarded-fetch';
import { SECOND_MS } from '../../time';
import { CATALOG_LIMITS } from '../limits';
import { statusError } from '../source-error';

const MAX_DELAY_SECONDS = 10;
const MAX_SITEMAPS = 10;
const MAX_SITEMAP_BYTES = 20 * 2 ** 20;

export type Get = (url: string) => Promise<GuardedResponse>;

export interface Robots {
  allows: (url: string) => boolean;
  delayMs: number;
  sitemaps: string[];
}

const isOutage = ({ status }: GuardedResponse): boolean => status >= 500 || status === 429;

/** A site without robots.txt allows everything. One that fails to serve it allows nothing. */
export async function readRobots(get: Get, siteUrl: string): Promise<Robots> {
  const address = new URL('/robots.txt', siteUrl).href;
  const response = await get(address);
  if (isOutage(response)) throw statusError(response.status);
  const rules = robotsParser(address, response.ok ? response.body.toString() : '');
  const sitemaps = rules.getSitemaps().flatMap((link) => URL.parse(link, address)?.href ?? []);
  return {
    allows: (url) => rules.isAllowed(url, USER_AGENT) === true,
    delayMs: Math.min(rules.getCrawlDelay(USER_AGENT) ?? 0, MAX_DELAY_SECONDS) * SECOND_MS,
    sitemaps: sitemaps.length > 0 ? sitemaps : [new URL('/sitemap.xml', siteUrl).href],
  };
}

/** The pages that the sitemaps list, taken from each in turn so that none crowds out the others. */
export async function sitemapPages(
  get: Get,
  robots: Robots,
  mustBeWhole: boolean,
): Promise<string[]> {
  const sitemaps = new Set(robots.sitemaps.slice(0, MAX_SITEMAPS));
  const pages: { rank: number; url: string }[] = [];
  for (const sitemap of sitemaps) {
    const response = await get(sitemap).catch(() => undefined);
    if (mustBeWhole && response && isOutage(response)) throw statusError(response.status);
    if (!response?.ok) continue;
    const $ = load(unpack(response.body), { xml: true });
    const listed = (selector: string): string[] =>
      $(selector)
        .slice(0, CATALOG_LIMITS.crawledPages)
        .toArray()
        .map((entry) => $(entry).text().trim());
    for (const child of listed('sitemap > loc'))
      if (sitemaps.size < MAX_SITEMAPS) sitemaps.add(child);
    pages.push(...listed('url > loc').map((url, rank) => ({ url, rank })));
  }
  return pages.sort((a, b) => a.rank - b.rank).map(({ url }) => url);
}

/** Sitemaps may be gzipped files. One that is damaged or too large lists nothing. */
function unpack(body: Buffer): string {
  if (body.toString('hex', 0, 2) !== '1f8b') return body.toString();
  try {
    return gunzipSync(body, { maxOutputLength: MAX_SITEMAP_BYTES }).toString();
  } catch {
    return '';
  }
}

import { loadBuffer, type CheerioAPI } from 'cheerio';
import type { GuardedResponse } from '../../outbound/guarded-fetch';
import { CATALOG_LIMITS } from '../limits';
import { plainText } from '../plain-text';
import type { SourcePage, SourceProduct } from '../source-reader';
import { productsInJsonLd } from './json-ld';

const FURNITURE = `nav, aside, button, select, dialog, iframe, [role=navigation], [role=dialog],
  [role=search], [hidden]:not([role]), [id*=cookie-banner], [class*=cookie-banner]`;

interface WebPage extends Omit<SourcePage, 'url'> {
  products: SourceProduct[];
  links: string[];
}

/** The footer often has the address and opening hours, so one page of a site keeps it. */
export function readWebPage(
  { url, headers, body }: GuardedResponse,
  keepsFooter: boolean,
): WebPage {
  const type = headers.get('content-type') ?? '';
  if (!type.includes('html')) return { title: '', text: '', products: [], links: [] };
  const transportLayerEncodingLabel = /charset="?([\w-]+)/i.exec(type)?.[1];
  const $ = loadBuffer(body, {
    encoding: { transportLayerEncodingLabel, defaultEncoding: 'utf-8' },
  });
  const base = URL.parse($('base').attr('href') ?? url, url)?.href ?? url;
  const links = $('a[href]:not([rel~=nofollow])')
    .toArray()
    .flatMap(({ attribs }) => URL.parse(attribs.href ?? '', base)?.href ?? []);
  const directives = [$('meta[name=robots]').attr('content'), headers.get('x-robots-tag')].join();
  if (/noindex/i.test(directives)) return { title: '', text: '', products: [], links };
  const scripts = $('script[type="application/ld+json"]').toArray();
  const products = scripts.flatMap((script) => productsInJsonLd($(script).text(), url));
  const title =
    $('main h1, article h1').first().text() || $('head > title').text() || $('h1').text();
  return { title: title.replace(/\s+/g, ' '), text: mainText($, keepsFooter), products, links };
}

function mainText($: CheerioAPI, keepsFooter: boolean): string {
  // The questions of a folding list are buttons too.
  $(FURNITURE).not('button[aria-controls]').remove();
  const footer = $('footer').not('main *, article *').remove();
  $('header').not('main *, article *').remove();
  const main = $('main, [role=main]').first();
  const html = [(main.length > 0 ? main : $('body')).html(), keepsFooter ? footer.html() : ''];
  return plainText(html.join('<p>'), Infinity).slice(0, CATALOG_LIMITS.pageText);
}

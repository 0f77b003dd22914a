import { LIMITS } from '@live-chat/protocol';

const FILE = /\.(?!(?:html?|php|aspx?|jsp)$)[a-z][a-z\d]{1,4}$/i;
const PERSONAL_PATH =
  /\/(cart|basket|checkout|(my-)?account|log-?(in|out)|wp-admin|wp-login\.php|wp-json|feed|panier|carrito|warenkorb|carrello|carrinho)(\/|$)/i;
/** Other parameters sort, filter or act, as `add-to-cart` does. */
const NAMES_A_PAGE = /^(p|page|product|controller|route|id|id_\w+|\w+_id)$/;
const TRACKS = /^(utm_\w+|fbclid|gclid|ref)$/;

/** The address of a page of the same site that is worth reading, in one spelling. */
export function pageAddress(link: string, siteUrl: string): string | undefined {
  const url = URL.parse(link);
  if (url?.origin !== new URL(siteUrl).origin || url.href.length > LIMITS.url) return undefined;
  if (FILE.test(url.pathname) || PERSONAL_PATH.test(url.pathname)) return undefined;
  for (const name of [...url.searchParams.keys()]) {
    if (TRACKS.test(name)) url.searchParams.delete(name);
    else if (!NAMES_A_PAGE.test(name)) return undefined;
  }
  url.hash = '';
  return url.href;
}

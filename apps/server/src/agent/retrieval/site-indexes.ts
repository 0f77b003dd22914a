import type { SourcePage } from '../../catalog/source-reader';
import type { Query } from '../language/queries';
import { isShopWord, isThing } from '../language/thesaurus';
import { topicOf } from '../language/topics';
import { wordsOf } from '../language/words';
import { PassageIndex, type Passage } from './passage-index';
import { NO_PRODUCTS, ProductIndex } from './product-index';
import type { Listing } from './product-terms';
import type { ProductMatches } from './ranking';

/** For all sites together, by estimate. */
const BUDGET_BYTES = 384 * 2 ** 20;
const BYTES = { site: 10_000, pageLetter: 20 };
const LONGEST_QUERY = 12;

interface SiteIndex {
  /** Null until it is complete. */
  version: string | null;
  bytes: number;
  products: ProductIndex;
  passages: PassageIndex;
  productPages: Set<string | null>;
}

export interface Matches {
  products: ProductMatches;
  passages: Passage[];
}

/** A policy holds for the boots without naming them, unless it names other things. */
function generalPassages(
  { words, locale = 'en' }: Query,
  products: ProductIndex,
  quotable: (words: string[]) => Passage[],
): Passage[] {
  const isPolicy = words.some(topicOf);
  const goods = words.filter(
    (word) => !topicOf(word) && (isPolicy || isThing(word, locale)) && products.names(word, locale),
  );
  if (goods.length === 0) return [];
  return quotable(words.filter((word) => !goods.includes(word))).filter(({ text }) =>
    wordsOf(text)
      .filter((word) => word.length > 1 && isShopWord(word, 'en') && products.names(word, 'en'))
      .every((word) => {
        const head = isThing(word, 'en') ? word : undefined;
        return products.search({ words: [...goods, word], head, locale }).total > 0;
      }),
  );
}

/** Each site's own index. Past the budget, the one that was used longest ago is dropped. */
export class SiteIndexes {
  /** In the order of their last use. */
  private readonly sites = new Map<string, SiteIndex>();

  constructor(private readonly budget = BUDGET_BYTES) {}

  /** Whether this version is ready to search. If not, an empty index is waiting to be filled. */
  open(siteId: string, version: string): boolean {
    if (this.sites.get(siteId)?.version === version) return true;
    this.sites.delete(siteId);
    this.sites.set(siteId, {
      version: null,
      bytes: BYTES.site,
      products: new ProductIndex(),
      passages: new PassageIndex(),
      productPages: new Set(),
    });
    this.keepToBudget();
    return false;
  }

  addProducts(siteId: string, listings: Listing[]): void {
    const site = this.use(siteId);
    for (const listing of listings) {
      // A catalog that would crowd out all others gives up its remaining descriptions.
      const description = site.bytes < this.budget / 2 ? listing.description : '';
      site.bytes += site.products.add({ ...listing, description });
      site.productPages.add(listing.pageUrl);
    }
    this.keepToBudget();
  }

  /** Comes after the products, whose own pages are left out: a card says it better. */
  addPage(siteId: string, page: SourcePage): void {
    const site = this.use(siteId);
    if (site.productPages.has(page.url)) return;
    site.passages.addPage(page);
    site.bytes += page.text.length * BYTES.pageLetter;
    this.keepToBudget();
  }

  finish(siteId: string, version: string): void {
    const site = this.use(siteId);
    site.productPages.clear();
    site.version = version;
  }

  search(siteId: string, query: Query, facts: string[]): Matches {
    const { products, passages } = this.use(siteId);
    if (query.words.length > LONGEST_QUERY) return { products: NO_PRODUCTS, passages: [] };
    const factIndex = new PassageIndex();
    for (const fact of facts) factIndex.addFact(fact);
    const found = products.search(query);
    const quotable = (words: string[]): Passage[] => [
      ...factIndex.search(words),
      ...passages.search(words),
    ];
    const exact = quotable(query.words);
    const isAnswered = exact.length > 0 || found.total > 0;
    return {
      products: found,
      passages: isAnswered ? exact : generalPassages(query, products, quotable),
    };
  }

  private use(siteId: string): SiteIndex {
    const site = this.sites.get(siteId);
    if (!site) throw new Error("The site's index was dropped to make room");
    this.sites.delete(siteId);
    this.sites.set(siteId, site);
    return site;
  }

  private keepToBudget(): void {
    let total = [...this.sites.values()].reduce((sum, { bytes }) => sum + bytes, 0);
    for (const [siteId, { bytes }] of this.sites) {
      if (total <= this.budget) return;
      this.sites.delete(siteId);
      total -= bytes;
    }
  }
}

import { gzipSync } from 'node:zlib';
import { expect, test, vi } from 'vitest';
import { readPages, readProducts } from '../../src/catalog/catalog';
import { productsInJsonLd } from '../../src/catalog/crawl/json-ld';
import { startCatalogOwner } from '../support/catalog-owner';
import { startFakeSite, type Reply } from '../support/fake-site';

vi.setConfig({ testTimeout: 120_000 });

const links = (...paths: string[]) => paths.map((path) => `<a href="${path}">Menu</a>`).join('');
const page = (title: string, main: string, menu = ''): Reply => ({
  body: `<title>${title}</title><nav>${menu}</nav><main>${main}</main><footer>Open daily</footer>`,
});
const kettle = {
  '@type': 'Product',
  name: 'Kettle',
  image: ['/kettle.jpg'],
  offers: { price: '39.90', priceCurrency: 'EUR', availability: 'https://schema.org/OutOfStock' },
};

async function crawlShop() {
  const elsewhere = await startFakeSite(() => page('Elsewhere', 'Not this shop'));
  const pages: Record<string, Reply> = {};
  const site = await startFakeSite(({ pathname }) => pages[pathname] ?? { status: 404 });
  const menu = links(
    '/returns#top',
    '/private',
    '/cart',
    '/?add-to-cart=1',
    '/a.pdf',
    '/gone',
    '/broken',
    '/away',
    '/unlisted',
    elsewhere.url,
  );
  Object.assign(pages, {
    '/robots.txt': { body: `User-agent: *\nDisallow: /private\nSitemap: ${site.url}/index.xml` },
    '/index.xml': {
      body: `<sitemapindex><sitemap><loc>${site.url}/p.xml.gz</loc></sitemap></sitemapindex>`,
    },
    '/p.xml.gz': { body: gzipSync(`<urlset><url><loc>${site.url}/kettle</loc></url></urlset>`) },
    '/': page('Home', '<p>Thé &amp; more</p><script>track()</script>', menu),
    '/returns': page('Shop', '<h1>Returns</h1><p>Within <b>30</b>\n days.</p>'),
    '/kettle': page(
      'Kettle',
      `Steel<script type="application/ld+json">${JSON.stringify({ '@graph': [kettle] })}</script>`,
    ),
    '/broken': { status: 500 },
    '/away': { status: 302, headers: { location: `${elsewhere.url}/landing` } },
    '/unlisted': { body: '<meta name="robots" content="noindex">Staff only' },
  });
  const owner = await startCatalogOwner();
  const source = await owner.connect({ kind: 'website', url: site.url });
  const stored = () => readPages(owner.server.context.db, owner.site.id);
  return { owner, source, site, pages, stored, elsewhere };
}

test("a crawl keeps the main text and the products of the site's own, allowed pages", async () => {
  const { owner, source, site, stored, elsewhere } = await crawlShop();
  expect(source).toMatchObject({ status: 'ready', pageCount: 3, productCount: 1 });
  expect(await stored()).toEqual([
    { url: `${site.url}/`, title: 'Home', text: 'Thé & more\nOpen daily' },
    { url: `${site.url}/returns`, title: 'Returns', text: 'Returns\nWithin 30 days.' },
    { url: `${site.url}/kettle`, title: 'Kettle', text: 'Steel' },
  ]);
  expect(await owner.products()).toMatchObject([
    {
      title: 'Kettle',
      price: '39.90',
      inStock: false,
      imageUrl: `${site.url}/kettle.jpg`,
      pageUrl: `${site.url}/kettle`,
    },
  ]);
  expect(site.requests.join()).not.toMatch(/private|cart|pdf/);
  expect(elsewhere.requests).toEqual(['/landing']);

  await owner.upload('Name,Price\nkettle,35');
  const offered = [];
  for await (const batch of readProducts(owner.server.context, owner.site.id))
    offered.push(...batch);
  expect(offered).toMatchObject([{ price: '35.00' }]);
});

test('a page that fails keeps the old crawl, and one that is gone is dropped', async () => {
  const { owner, source, pages, stored } = await crawlShop();
  pages['/returns'] = { status: 500 };
  expect(await owner.sync(source)).toMatchObject({ errorCode: 'bad_status', errorDetail: '500' });
  expect(await stored()).toHaveLength(3);
  delete pages['/returns'];
  expect(await owner.sync(source)).toMatchObject({ status: 'ready', pageCount: 2 });
  pages['/robots.txt'] = { body: 'User-agent: LiveChatBot\nDisallow: /' };
  expect(await owner.sync(source)).toMatchObject({ errorCode: 'crawl_forbidden', pageCount: 2 });
});

test('an endless site is read to 200 pages', async () => {
  const site = await startFakeSite(({ pathname }) =>
    pathname.includes('.')
      ? { status: 404 }
      : page('Page', pathname, links(`${pathname}a`, `${pathname}b`)),
  );
  const owner = await startCatalogOwner();
  expect(await owner.connect({ kind: 'website', url: site.url })).toMatchObject({ pageCount: 200 });
  expect(site.requests.filter((path) => !path.includes('.'))).toHaveLength(200);
});

test.each([
  [{ offers: [{ price: 20 }, { price: '15.5' }] }, 15.5],
  [{ offers: { '@type': 'AggregateOffer', lowPrice: '9', highPrice: '12' } }, 9],
  [
    { offers: { priceSpecification: [{ price: '30', priceType: 'ListPrice' }, { price: '24' }] } },
    24,
  ],
  [{ '@type': 'ProductGroup', offers: undefined, hasVariant: [kettle] }, 39.9],
  [{ offers: { price: '1,299' } }, undefined],
  [{ offers: undefined }, undefined],
])('the price in JSON-LD with %j', (changes, price) => {
  const products = productsInJsonLd(
    JSON.stringify({ ...kettle, ...changes }),
    'https://shop.test/',
  );
  expect(products[0]?.price).toBe(price);
});

import { createHmac } from 'node:crypto';
import { afterEach, expect, test, vi } from 'vitest';
import { WooCommerceApi } from '../../src/catalog/readers/woocommerce-api';
import { guardedFetch } from '../../src/outbound/guarded-fetch';
import { readSettings } from '../../src/settings';
import { startCatalogOwner } from '../support/catalog-owner';
import { startFakeSite, type Reply } from '../support/fake-site';

vi.mock('../../src/outbound/guarded-fetch', { spy: true });
vi.setConfig({ testTimeout: 60_000 });
afterEach(() => void vi.mocked(guardedFetch).mockReset());

const keys = { consumerKey: 'ck_key', consumerSecret: 'cs_secret' };

function pageOf(items: object[], { searchParams }: URL): Reply {
  const size = Number(searchParams.get('per_page'));
  const start = (Number(searchParams.get('page') ?? 1) - 1) * size;
  const headers = { 'x-wp-totalpages': String(Math.ceil(items.length / size)) };
  return { body: items.slice(start, start + size), headers };
}

const storeProducts = Array.from({ length: 130 }, (_, id) => ({
  id,
  name: `Tea &amp; cup &#8211; ${id}`,
  permalink: `https://shop.test/tea-${id}`,
  description: '<p>Green</p>',
  images: [],
  prices: { price: id === 1 ? '0' : '1250', currency_code: 'EUR', currency_minor_unit: 2 },
  is_purchasable: id !== 1,
  is_in_stock: true,
  low_stock_remaining: null,
}));

test.each([
  ['pretty', (url: URL) => url.pathname === '/shop/wp-json/wc/store/v1/products'],
  [
    'plain',
    (url: URL) =>
      url.pathname === '/shop/' && url.searchParams.get('rest_route') === '/wc/store/v1/products',
  ],
])('the Store API is read without keys, under %s permalinks', async (_name, isRoute) => {
  const owner = await startCatalogOwner();
  const shop = await startFakeSite((url) =>
    isRoute(url) ? pageOf(storeProducts, url) : { status: 404 },
  );
  const source = await owner.connect({ kind: 'woocommerce', url: `${shop.url}/shop` });
  expect(source).toMatchObject({ status: 'ready', productCount: 129 });
  expect((await owner.products())[0]).toMatchObject({
    title: 'Tea & cup – 0',
    description: 'Green',
    price: '12.50',
    currency: 'EUR',
    stock: null,
    inStock: true,
  });
});

test('a missing page or a page of HTML is a failure, while an empty shop is not', async () => {
  const owner = await startCatalogOwner();
  let answer = (url: URL): Reply => ({
    ...pageOf(storeProducts.slice(0, 100), url),
    headers: { 'x-wp-totalpages': '2' },
  });
  const shop = await startFakeSite((url) => answer(url));
  const source = await owner.connect({ kind: 'woocommerce', url: shop.url });
  expect(source).toMatchObject({ errorCode: 'incomplete', productCount: 0 });
  answer = () => ({ body: '<h1>Welcome</h1>' });
  expect(await owner.sync(source)).toMatchObject({ errorCode: 'not_a_catalog' });
  answer = (url) => pageOf([], url);
  expect(await owner.sync(source)).toMatchObject({ status: 'ready', productCount: 0 });
});

/** One-legged OAuth 1.0a, as RFC 5849 describes it. */
function isSigned({ origin, pathname, searchParams }: URL): boolean {
  const pairs = [...searchParams]
    .filter(([name]) => name !== 'oauth_signature')
    .map((pair) => pair.map(encodeURIComponent).join('='))
    .sort();
  const text = ['GET', origin + pathname, pairs.join('&')].map(encodeURIComponent).join('&');
  const signature = createHmac('sha256', `${keys.consumerSecret}&`).update(text).digest('base64');
  return searchParams.get('oauth_signature') === signature;
}

test('REST v3 is signed over HTTP, and folds variations into their product', async () => {
  const counted = (stock_quantity: number) => ({
    manage_stock: true,
    stock_quantity,
    stock_status: 'instock',
  });
  const routes: Record<string, object[]> = {
    products: [
      { id: 1, name: 'Coat', type: 'variable', price: '70', stock_status: 'instock' },
      { id: 2, name: 'Secret', price: '5', catalog_visibility: 'hidden', ...counted(1) },
      { id: 3, name: 'Unpriced', price: '', ...counted(1) },
      { id: 4, name: 'Belt', price: '19.9', manage_stock: false, stock_status: 'outofstock' },
    ],
    'products/1/variations': [
      { id: 5, price: '80', ...counted(2) },
      { id: 6, price: '70', ...counted(3) },
    ],
  };
  const shop = await startFakeSite((url) => {
    if (!isSigned(url)) return { status: 401, body: { code: 'woocommerce_rest_cannot_view' } };
    const items = routes[url.pathname.replace('/wp-json/wc/v3/', '')];
    return items ? pageOf(items, url) : { body: { code: 'GBP' } };
  });
  const owner = await startCatalogOwner();
  await owner.connect({ kind: 'woocommerce', url: shop.url, ...keys });
  expect(await owner.products()).toMatchObject([
    { title: 'Coat', price: '70.00', currency: 'GBP', stock: 5 },
    { title: 'Belt', price: '19.90', stock: null, inStock: false },
  ]);
  expect(shop.requests.join()).not.toContain(keys.consumerSecret);
  expect(
    await owner.connect({ kind: 'woocommerce', url: shop.url, ...keys, consumerSecret: 'wrong' }),
  ).toMatchObject({ errorCode: 'access_denied', productCount: 2 });
});

test.each([
  ['https://www.shop.test', 'https://www.shop.test'],
  ['https://elsewhere.test', 'https://shop.test'],
])(
  'over HTTPS, after a redirect to %s, keys go to %s: as a header, then in the query',
  async (redirect, origin) => {
    const fetch = vi.mocked(guardedFetch).mockResolvedValue({
      ok: false,
      status: 401,
      url: redirect,
      headers: new Headers(),
      body: Buffer.from(''),
    });
    const reading = {
      url: 'https://shop.test',
      credentials: keys,
      siteId: '',
      signal: new AbortController().signal,
    };
    await new WooCommerceApi(readSettings({}), reading).findWay('/wc/v3/products');
    expect(fetch.mock.calls[0]?.[2]?.headers).toEqual({
      authorization: `Basic ${btoa('ck_key:cs_secret')}`,
    });
    expect(String(fetch.mock.lastCall?.[1])).toBe(
      `${origin}/wp-json/wc/v3/products?per_page=1&consumer_key=ck_key&consumer_secret=cs_secret`,
    );
  },
);

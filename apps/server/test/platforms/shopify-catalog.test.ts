import { describe, expect } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { accountOf, installShopifyApp, settle } from '../support/merchant';
import { storeProduct, storeProducts, variant } from '../support/shopify-catalog';
import { OWN_APP, PASTED_TOKEN, throttled, type ShopifyStore } from '../support/shopify-store';
import type { TestServer } from '../support/test-server';
import { test } from './shopify-fixtures';

async function addByHand(server: TestServer, store: ShopifyStore, credentials: object) {
  const { user, site: known } = await accountOf(server, store.email);
  const site = known ?? (await server.createSite(user));
  const body = { kind: 'shopify', url: store.origin, ...credentials };
  await server.call('POST', `/sites/${site.id}/sources`, { token: user.sessionToken, body });
  return accountOf(server, store.email);
}

describe('a store added by hand', () => {
  test('is read through every page and every throttle', async ({ server, store }) => {
    store.products = storeProducts(60);
    store.mishaps = [throttled(), undefined, throttled(), throttled()];
    const { products } = await addByHand(server, store, { token: PASTED_TOKEN });
    expect(products.map(({ title }) => title)).toEqual(store.products.map(({ title }) => title));
    expect(products[0]).toMatchObject({
      description: 'Light & cool',
      keywords: 'Shirts, Linen & Co, summer',
      price: '49.00',
      currency: 'EUR',
      stock: 5,
      imageUrl: 'https://linen.test/1.jpg',
      pageUrl: 'https://linen.test/products/linen-shirt-1',
    });
  });

  test("is read with a merchant's own app", async ({ server, store }) => {
    expect((await addByHand(server, store, OWN_APP)).products).toHaveLength(3);
    expect(store.grants).toEqual(['client_credentials']);
  });

  test('says when its credentials are refused', async ({ server, store }) => {
    for (const credentials of [{ token: 'wrong' }, { ...OWN_APP, clientSecret: 'wrong' }])
      expect((await addByHand(server, store, credentials)).source.errorCode).toBe('access_denied');
  });

  test('gives the lowest price and a true stock, of what is on sale', async ({ server, store }) => {
    const many = [...Array.from({ length: 299 }, () => variant('30.00', 1)), variant('12.50', 1)];
    store.products = [
      storeProduct(1, { variants: many }),
      storeProduct(2, { variants: [variant('20.00', 0)] }),
      storeProduct(3, { variants: [variant('20.00', null)] }),
      storeProduct(4, { variants: [{ ...variant('20.00', -2), availableForSale: true }] }),
      storeProduct(5, { publishedAt: null }),
      storeProduct(6, { publishedAt: '2999-01-01T00:00:00Z' }),
      storeProduct(7, { status: 'UNLISTED' }),
    ];
    expect((await addByHand(server, store, { token: PASTED_TOKEN })).products).toMatchObject([
      { price: '12.50', stock: 300, inStock: true },
      { stock: 0, inStock: false },
      { stock: null, inStock: true },
      { stock: null, inStock: true },
    ]);
  });

  test('keeps its catalog when a later page fails', async ({ server, store }) => {
    await addByHand(server, store, { token: PASTED_TOKEN });
    store.products = storeProducts(60);
    const failures = {
      not_a_catalog: '<h1>Back soon</h1>',
      incomplete: { data: null, errors: [{ message: 'Internal error' }] },
      access_denied: { errors: [{ message: 'No scope', extensions: { code: 'ACCESS_DENIED' } }] },
    };
    for (const [code, answer] of Object.entries(failures)) {
      store.mishaps = [undefined, [200, answer]];
      const { source, products } = await addByHand(server, store, { token: PASTED_TOKEN });
      expect([source.errorCode, products.length]).toEqual([code, 3]);
    }
  });

  test('outlasts the uninstalled app', async ({ server, store }) => {
    await installShopifyApp(server, store);
    await addByHand(server, store, { token: PASTED_TOKEN });
    store.uninstall();
    await store.webhook('app/uninstalled');
    expect((await accountOf(server, store.email)).products).toHaveLength(3);
  });
});

describe('an installed app', () => {
  test.for(['products/create', 'products/update', 'products/delete', 'inventory_levels/update'])(
    'follows the shop after %s, whatever the payload says',
    async (topic, { server, store }) => {
      await installShopifyApp(server, store);
      await settle(server);
      store.products = [storeProduct(9, { variants: [variant('39.00', 2)] })];
      await store.webhook(topic, { id: 9, title: 'An old title' });
      server.advanceClock(MINUTE_MS);
      expect((await accountOf(server, store.email)).products).toMatchObject([
        { title: 'Linen shirt 9', price: '39.00', stock: 2 },
      ]);
    },
  );
});

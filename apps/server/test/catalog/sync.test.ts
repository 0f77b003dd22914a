import { expect, test, vi } from 'vitest';
import { seal, unseal } from '../../src/identity/seal';
import { createSigner } from '../../src/identity/signer';
import { HOUR_MS } from '../../src/time';
import { startCatalogOwner } from '../support/catalog-owner';
import { startFakeSite, type Reply } from '../support/fake-site';

vi.setConfig({ testTimeout: 60_000 });

function feedPage(page: number, price: string): Reply {
  const products = Array.from({ length: 120 }, (_, n) => ({
    id: page * 1000 + n,
    title: `Lamp ${page}.${n}`,
    description: '<p>Brass</p>',
    price,
    stock: 2,
    inStock: true,
    imageUrl: null,
    pageUrl: 'https://shop.test/lamp',
  }));
  return { body: { currency: 'EUR', nextPage: page === 1 ? 2 : null, products } };
}

async function connectFeed() {
  const owner = await startCatalogOwner();
  const shop = { answer: (page: number): Reply | undefined => feedPage(page, '9.900000') };
  const { url, requests } = await startFakeSite(({ searchParams }) =>
    searchParams.get('token') === 'feed-secret'
      ? shop.answer(Number(searchParams.get('page')))
      : { status: 403 },
  );
  const source = await owner.connect({
    kind: 'prestashop_feed',
    url: `${url}/feed?token=feed-secret`,
  });
  const prices = async () => [...new Set((await owner.products()).map(({ price }) => price))];
  return { owner, shop, source, url, requests, prices };
}

test('a feed is read page by page, and its token is neither stored in clear nor returned', async () => {
  const { owner, source, url } = await connectFeed();
  expect(source).toMatchObject({
    status: 'ready',
    productCount: 240,
    config: { url: `${url}/feed` },
  });
  await owner.upload('Name,Price\nMug,5');
  const products = await owner.products();
  expect(new Set(products.map(({ id }) => id)).size).toBe(241);
  expect(products[1]).toMatchObject({ title: 'Lamp 1.0', price: '9.90', description: 'Brass' });
  const { db } = owner.server.context;
  const stored = [
    await db.selectFrom('sources').selectAll().execute(),
    await db.selectFrom('jobs').selectAll().execute(),
  ];
  expect(JSON.stringify([source, stored])).not.toContain('feed-secret');
});

test('a sync that fails halfway keeps the old catalog', async () => {
  const { owner, shop, source, prices } = await connectFeed();
  const faults: [Reply, string][] = [
    [{ status: 500 }, 'bad_status'],
    [{ status: 401 }, 'access_denied'],
    [{ body: '<h1>Back soon</h1>' }, 'not_a_catalog'],
    [feedPage(1, '1'), 'incomplete'],
  ];
  for (const [fault, errorCode] of faults) {
    shop.answer = (page) => (page === 1 ? feedPage(1, '1') : fault);
    const { productCount, lastSyncAt } = source;
    expect(await owner.sync(source)).toMatchObject({
      status: 'error',
      errorCode,
      productCount,
      lastSyncAt,
    });
    expect(await prices()).toEqual(['9.90']);
  }
  expect(
    await owner.server.context.db.selectFrom('products').select('title').execute(),
  ).toHaveLength(240);
  shop.answer = (page) => feedPage(page, '7');
  expect(await owner.sync(source)).toMatchObject({ status: 'ready', error: null });
  expect(await prices()).toEqual(['7.00']);
});

test('a source is read again on schedule, and a restart does not lose the sync', async () => {
  const { owner, shop, requests } = await connectFeed();
  const { server } = owner;
  shop.answer = () => undefined;
  server.advanceClock(6 * HOUR_MS);
  await vi.waitFor(() => expect(requests).toHaveLength(3), { timeout: 30_000 });
  shop.answer = (page) => feedPage(page, '7');
  await server.restart();
  const prices = server.context.db.selectFrom('products').select('price').distinct();
  await expect.poll(() => prices.execute(), { timeout: 30_000 }).toEqual([{ price: '7.00' }]);
});

test('removing a source removes its products', async () => {
  const { owner, source } = await connectFeed();
  const { server, path, token } = owner;
  await server.call('DELETE', `${path}/${source.id}`, { token });
  expect(await owner.sources()).toEqual([]);
  expect(await server.context.db.selectFrom('products').select('title').execute()).toEqual([]);
});

test.each(['website', 'woocommerce', 'prestashop_feed'] as const)(
  'a %s on a private address is refused by default',
  async (kind) => {
    const owner = await startCatalogOwner({});
    const site = await startFakeSite(() => ({ body: 'private' }));
    expect(await owner.connect({ kind, url: site.url })).toMatchObject({
      errorCode: 'private_address',
      error: expect.stringContaining('private network'),
    });
    expect(site.requests).toEqual([]);
  },
);

test('a sealed secret opens only unaltered, under the same server secret', async () => {
  const signer = await createSigner('one', () => new Date());
  const sealed = seal(signer, 'clé');
  expect(unseal(signer, sealed)).toBe('clé');
  expect(seal(signer, 'clé')).not.toBe(sealed);
  expect(unseal(signer, sealed.slice(4))).toBeNull();
  expect(unseal(await createSigner('two', () => new Date()), sealed)).toBeNull();
});

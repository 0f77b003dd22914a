import { expect, test, vi } from 'vitest';
import { catalogVersion, findProduct } from '../../src/catalog/catalog';
import { DAY_MS, isoAfter } from '../../src/time';
import { startCatalogOwner } from '../support/catalog-owner';
import { workbook } from '../support/workbook';

vi.setConfig({ testTimeout: 120_000 });

const numbered = (count: number) =>
  ['Name,Price', ...Array.from({ length: count }, (_, n) => `Item ${n},5`)].join('\n');

test('a file becomes products, and the next one replaces it', async () => {
  const owner = await startCatalogOwner();
  const { db } = owner.server.context;
  const first = await owner.upload(
    'Name,Price,Stock,URL\nMug,$12.5,3,/mug\nCup,soon,1,\nJug,4,,javascript:go()',
  );
  expect(first.body).toMatchObject({
    source: {
      kind: 'file',
      status: 'ready',
      productCount: 2,
      config: { fileName: 'products.csv' },
    },
    skipped: [{ line: 3, code: 'bad_price', value: 'soon', reason: '"soon" is not a price.' }],
  });
  const [mug, jug] = await owner.products();
  expect(mug).toMatchObject({
    price: '12.50',
    currency: 'USD',
    stock: 3,
    pageUrl: 'https://shop.test/mug',
  });
  expect(jug).toMatchObject({ stock: null, inStock: true, pageUrl: null });
  const version = await catalogVersion(db, owner.site.id);

  await owner.upload(
    workbook([
      ['Name', 'Price'],
      ['Mug', 14],
    ]),
    'new.xlsx',
  );
  expect(await owner.products()).toMatchObject([{ id: mug?.id, price: '14.00' }]);
  expect(await owner.sources()).toMatchObject([{ config: { fileName: 'new.xlsx' } }]);
  expect(await catalogVersion(db, owner.site.id)).not.toBe(version);
  expect(await db.selectFrom('products').select('title').execute()).toHaveLength(1);
});

test('a refused file says why and changes nothing', async () => {
  const owner = await startCatalogOwner();
  const { source } = (await owner.upload('Name,Price\nMug,5')).body;
  const refusals = [
    ['Name,Cost\nMug,5', 400, 'file_no_price_column', 'Name, Cost'],
    ['Name,Price\nMug,ask', 400, 'file_no_products', '2 ("ask")'],
    [numbered(50_001), 413, 'file_too_many_rows', null],
    ['x'.repeat(10 * 2 ** 20 + 1), 413, 'file_too_large', null],
  ] as const;
  for (const [content, status, code, detail] of refusals)
    expect(await owner.upload(content)).toMatchObject({
      status,
      error: { reason: { code, detail } },
    });
  expect(await owner.sources()).toEqual([source]);
  expect(await owner.products()).toMatchObject([{ title: 'Mug' }]);
});

test('the old catalog is served whole until 50,000 new rows are all stored', async () => {
  const owner = await startCatalogOwner();
  const { server, site, token } = owner;
  await owner.upload('Name,Price\nMug,5');
  const upload = owner.upload(numbered(50_000));
  const newRow = server.context.db
    .selectFrom('products')
    .select('title')
    .where('snapshot', '=', 2)
    .limit(1);
  await vi.waitFor(() => newRow.executeTakeFirstOrThrow(), { timeout: 100_000, interval: 5 });
  expect(await server.call('GET', `/sites/${site.id}/products`, { token })).toMatchObject({
    items: [{ title: 'Mug' }],
  });
  expect((await upload).body.source.productCount).toBe(50_000);
});

test('a sale ends on its date without a new upload', async () => {
  const { server, site, upload, products } = await startCatalogOwner();
  await upload(`Name,Price,Sale price,Sale end\nMug,10,8,${isoAfter(new Date(), DAY_MS)}`);
  const [{ id = '', price = '' } = {}] = await products();
  expect(price).toBe('8.00');
  server.advanceClock(DAY_MS);
  expect(await findProduct(server.context, site.id, id)).toMatchObject({ price: '10.00' });
});

test('members may look, strangers may not, and only the owner changes sources', async () => {
  const { server, user, site, path, upload, products } = await startCatalogOwner();
  const { source } = (await upload('Name,Price\nMug,5')).body;
  const other = await server.signIn();
  const otherSite = await server.createSite(other);
  const status = async (method: string, address: string) =>
    (await server.request(method, address, { token: other.sessionToken })).status;
  const statuses = async () => [
    await status('GET', `/sites/${site.id}/products`),
    await status('POST', `${path}/file`),
    await status('DELETE', `${path}/${source.id}`),
  ];
  expect(await statuses()).toEqual([404, 404, 404]);
  expect(await status('DELETE', `/sites/${otherSite.id}/sources/${source.id}`)).toBe(404);
  const borrowed = `/sites/${otherSite.id}/products?cursor=${source.id}:0`;
  expect(await server.call('GET', borrowed, { token: other.sessionToken })).toMatchObject({
    items: [],
  });
  const [{ id = '' } = {}] = await products();
  expect(await findProduct(server.context, otherSite.id, id)).toBeUndefined();

  await server.setPlan(user, 'studio');
  await server.setMember(user, other, [site.id]);
  expect(await statuses()).toEqual([200, 403, 403]);
});

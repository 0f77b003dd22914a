import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { crawl } from '../../src/catalog/crawl/crawl';
import { productsInJsonLd } from '../../src/catalog/crawl/json-ld';
import { productEntry } from '../../src/catalog/entries';
import { readProductFile } from '../../src/catalog/files/product-file';
import { readPrestashopFeed } from '../../src/catalog/readers/prestashop-feed';
import { readWooCommerce } from '../../src/catalog/readers/woocommerce';
import { SourceError } from '../../src/catalog/source-error';
import type { SourceProduct } from '../../src/catalog/source-reader';
import type { Context } from '../../src/context';
import { guardedFetch } from '../../src/outbound/guarded-fetch';
import { workbook } from '../support/workbook';

// No request leaves this test: every answer is made up.
vi.mock('../../src/outbound/guarded-fetch', { spy: true });
vi.setConfig({ testTimeout: 120_000 });

const runs = { seed: 2027, numRuns: 300 };
const url = 'https://shop.test/';

/** Text made of pieces that mean something to a parser, and pieces that do not. */
const junk = (pieces: string[], maxLength: number) =>
  fc
    .array(
      fc.oneof(
        { weight: 6, arbitrary: fc.constantFrom(...pieces) },
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
      { maxLength },
    )
    .map((parts) => parts.join(''));

function expectStorable(product: SourceProduct) {
  const { price, stock, pageUrl, title } = productEntry(product);
  expect(price).toMatch(/^\d+\.\d{2,3}$/);
  expect(Number.isSafeInteger(stock ?? 0)).toBe(true);
  expect(pageUrl ?? url).toMatch(/^https?:/);
  expect(title).not.toContain('\0');
}

async function expectResultOrRefusal(parts: AsyncIterable<object>) {
  try {
    for await (const part of parts)
      for (const item of [part].flat()) if ('price' in item) expectStorable(item as SourceProduct);
  } catch (error) {
    if (!(error instanceof SourceError)) throw error;
  }
}

const expectFile = (bytes: Uint8Array) =>
  expectResultOrRefusal(
    readProductFile({ bytes: Buffer.from(bytes), now: Date.UTC(2027, 0), shopUrl: url }),
  );

function answerWith(bodyOf: (path: string) => string) {
  vi.mocked(guardedFetch).mockImplementation(async (_settings, address) => ({
    ok: true,
    status: 200,
    url: String(address),
    headers: new Headers({ 'content-type': 'text/html' }),
    body: Buffer.from(bodyOf(new URL(address).pathname)),
  }));
}

test('junk in the cells of a product file', async () => {
  const header = 'Name;Price;Sale price;Sale end;Stock;URL;Parent;SKU;Handle';
  const cell = junk(
    ['1', '12', '999', '2099-01-', '.', ',', '/', '-', '€', '"', '\n', 'http://', '%'],
    4,
  );
  const row = fc.tuple(fc.oneof(fc.constant('50'), cell), fc.array(cell, { maxLength: 7 }));
  const file = fc
    .array(row)
    .map((rows) => [header, ...rows.map((cells) => ['Mug', ...cells.flat()].join(';'))].join('\n'));
  await fc.assert(
    fc.asyncProperty(file, (text) => expectFile(Buffer.from(text))),
    runs,
  );
});

test('random bytes, and a damaged workbook', async () => {
  const sound = workbook([
    ['Name', 'Price'],
    ['Mug', 5],
  ]);
  const damaged = fc
    .tuple(fc.nat(sound.length - 1), fc.nat(255))
    .map(([at, byte]) => sound.with(at, byte));
  await fc.assert(fc.asyncProperty(fc.oneof(fc.uint8Array(), damaged), expectFile), runs);
});

test('junk in JSON-LD', () => {
  const value = fc.jsonValue({ maxDepth: 2 });
  const offers = fc.record({
    price: fc.oneof(fc.nat(), value),
    inventoryLevel: value,
    priceCurrency: value,
  });
  const product = fc.record({
    '@type': fc.constant('Product'),
    name: value,
    url: value,
    image: value,
    offers,
  });
  fc.assert(
    fc.property(fc.oneof(product, value), (json) =>
      productsInJsonLd(JSON.stringify(json), url).forEach(expectStorable),
    ),
    runs,
  );
});

test('junk in robots.txt, sitemaps and pages', async () => {
  const robots = junk(
    ['User-agent: *\n', 'Disallow: ', 'Allow: ', 'Sitemap: ', '/', '*', '$', '%', '\n', 'http://['],
    12,
  );
  const markup = junk(
    [
      '<url><loc>',
      '<sitemap><loc>',
      '</loc>',
      url,
      '<a href="',
      '<base href="',
      '">',
      '<main>',
      '//',
      '%',
    ],
    12,
  );
  await fc.assert(
    fc.asyncProperty(robots, markup, (rules, page) => {
      answerWith((path) => (path === '/robots.txt' ? rules : page));
      return expectResultOrRefusal(crawl({ url, allowPrivateUrls: false, knownUrls: [] }));
    }),
    runs,
  );
});

test("junk in a store's answer", async () => {
  const amount = fc.oneof(fc.double(), fc.double().map(String), fc.string());
  const text = fc.string({ unit: 'binary' });
  const listed = fc.record({
    id: fc.nat(),
    title: text,
    price: amount,
    stock: fc.integer(),
    inStock: fc.boolean(),
    imageUrl: text,
    pageUrl: text,
  });
  const feed = fc.record({
    currency: text,
    nextPage: fc.option(fc.nat(3)),
    products: fc.array(listed, { maxLength: 2 }),
  });
  const reading = { url, credentials: {}, siteId: '', signal: new AbortController().signal };
  await fc.assert(
    fc.asyncProperty(fc.oneof(feed, fc.jsonValue()), async (json) => {
      answerWith(() => JSON.stringify(json));
      for (const read of [readPrestashopFeed, readWooCommerce])
        await expectResultOrRefusal(read({} as Context, reading));
    }),
    runs,
  );
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { understand } from '../../src/agent/language/understand';
import { SearchProcess } from '../../src/agent/retrieval/search-process';
import { SiteIndexes } from '../../src/agent/retrieval/site-indexes';

const listing = (title: string, description = '') => ({
  id: title,
  title,
  description,
  keywords: '',
  price: '9.00',
  inStock: true,
  pageUrl: null,
});

function fill(indexes: SiteIndexes, siteId: string, listings: ReturnType<typeof listing>[]) {
  indexes.open(siteId, 'v1');
  indexes.addProducts(siteId, listings);
  indexes.finish(siteId, 'v1');
}

test('past the budget, the index that was used longest ago is dropped', () => {
  const indexes = new SiteIndexes(500_000);
  const mugs = Array.from({ length: 100 }, (_, number) => listing(`Mug ${number}`));
  fill(indexes, 'first', mugs);
  fill(indexes, 'second', mugs);
  indexes.search('first', { words: ['mug'] }, []);
  fill(indexes, 'third', mugs);
  expect(['first', 'third', 'second'].map((site) => indexes.open(site, 'v1'))).toEqual([
    true,
    true,
    false,
  ]);
});

test('an index that was left half built is not taken for ready', () => {
  const indexes = new SiteIndexes();
  indexes.open('site', 'v1');
  indexes.addProducts('site', [listing('Mug')]);
  expect(indexes.open('site', 'v1')).toBe(false);
});

test('no text breaks indexing or searching', () => {
  const text = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc
      .array(fc.constantFrom('__proto__', 'constructor', 'for', 'under', '1,2.3', '$', 'case', '-'))
      .map((words) => words.join(' ')),
  );
  fc.assert(
    fc.property(text, text, text, (title, page, line) => {
      const indexes = new SiteIndexes();
      fill(indexes, 'site', [listing(title, page)]);
      indexes.addPage('site', { url: 'https://shop.test/', title, text: `${page}.` });
      for (const asked of [line, title]) {
        const { products } = indexes.search('site', understand(asked, 'en').query, [page]);
        expect(products.total).toBeLessThanOrEqual(1);
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('a call fails when the process ends, and the next one starts another', async ({
  onTestFinished,
}) => {
  const process = new SearchProcess();
  onTestFinished(() => process.stop());
  const interrupted = process.call('open', 'site', 'v1');
  process.stop();
  await expect(interrupted).rejects.toThrow('The search failed');
  expect(await process.call('open', 'site', 'v1')).toBe(false);
});

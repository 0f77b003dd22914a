import fc from 'fast-check';
import { expect, it } from 'vitest';
import { keepingVerbatim } from '../../src/translation/verbatim';

/** Alters every letter, separator and space, as an engine might. */
const mangle = async (text) => text.toUpperCase().replace(/[.,]/g, ';').replaceAll(' ', '_');

it.each([
  'https://tienda.test/casa/roja?talla=m&ref=(a)b#precio',
  'www.casa.es/mesa',
  'tienda.com',
  'ana.casa+pedido@correo.es',
  '1.234,50',
  '34 600 123 456',
  '12/03/2027',
  'sku-12b',
  '100',
  '7',
])('lets %s through unchanged', async (part) => {
  expect(await keepingVerbatim(`ver ${part}, y 101.`, mangle)).toBe(`VER_${part};_Y_101;`);
});

it('follows an engine that changes the order', async () => {
  const reverse = async (text) => text.split(' ').reverse().join(' ');
  expect(await keepingVerbatim('a.com or b.com', reverse)).toBe('b.com or a.com');
});

it.each([
  ['drops a link', (text) => text.replace('100', '')],
  ['repeats a link', (text) => `${text} 100`],
  ['changes a count', (text) => text.replace('2', '3')],
  ['answers nothing', () => ''],
])('fails if the engine %s', async (_, engine) => {
  expect(await keepingVerbatim('2 at shop.test', async (text) => engine(text))).toBeNull();
});

it('gives any text back from an engine that changes nothing', async () => {
  const unit = fc.constantFrom(...'a é 1 0 . , @ : / - ? 中 😀 http:// $&'.split(' '), ' ', '\n');
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, minLength: 1, maxLength: 40 }), async (text) => {
      expect(await keepingVerbatim(text, async (masked) => masked)).toBe(text);
    }),
    { numRuns: 2000 },
  );
});

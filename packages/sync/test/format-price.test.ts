import { expect, test } from 'vitest';
import { formatPrice } from '../src/format-price';

test.each([
  ['1249.50', 'EUR', 'de', '1.249,50\u00a0€'],
  ['49', 'usd', 'en', '$49.00'],
  ['49', '€', 'fr', '49,00 €'],
  ['49', null, 'en', '49.00'],
])('%s %s is written in %s as %s', (price, currency, locale, written) => {
  expect(formatPrice({ price, currency }, locale)).toBe(written);
});

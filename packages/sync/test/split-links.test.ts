import fc from 'fast-check';
import { expect, it } from 'vitest';
import { splitLinks } from '../src';

const urlsIn = (text) => splitLinks(text).flatMap(({ url }) => url ?? []);

it.each([
  ['See https://shop.com/a?b=1.', ['https://shop.com/a?b=1']],
  ['(www.shop.com), or HTTP://x.org!', ['https://www.shop.com', 'HTTP://x.org']],
  ['https://wiki.org/Linen_(cloth)', ['https://wiki.org/Linen_(cloth)']],
  ['javascript:alert(1) and awww.nice', []],
  ['https://', []],
])('finds in %j the links %j', (text, urls) => {
  expect(urlsIn(text)).toEqual(urls);
});

it('changes no character', () => {
  const pieces = fc.array(fc.oneof(fc.string(), fc.constantFrom('https://', 'www.', '(', ')')));
  fc.assert(
    fc.property(pieces, (parts) => {
      const text = parts.join('');
      expect(
        splitLinks(text)
          .map((run) => run.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 1 },
  );
});

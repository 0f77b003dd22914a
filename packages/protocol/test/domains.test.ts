import { expect, it } from 'vitest';
import { hostOf, isListed } from '../src';

it.each([
  ['https://www.Shop.com/path?q=1', 'www.shop.com'],
  ['  SHOP.com.  ', 'shop.com'],
  ['localhost:8080', 'localhost'],
  ['bücher.example', 'xn--bcher-kva.example'],
  ['https://shop.com@other.example/', 'other.example'],
  ['my shop', null],
  ['*.shop.com', null],
  ['', null],
])('reads %j as the host %j', (pasted, host) => {
  expect(hostOf(pasted)).toBe(host);
});

it.each([
  ['https://shop.com', 'shop.com', true],
  ['https://www.shop.com', 'shop.com', true],
  ['http://shop.com:8080', 'www.shop.com', true],
  ['https://blog.shop.com', 'shop.com', false],
  ['https://myshop.com', 'shop.com', false],
  ['https://shop.com.other.example', 'shop.com', false],
  ['null', 'shop.com', false],
])('origin %s under the domain %s is listed: %s', (origin, domain, listed) => {
  expect(isListed(origin, [domain])).toBe(listed);
});

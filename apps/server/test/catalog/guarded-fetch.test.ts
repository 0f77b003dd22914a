import { gzipSync } from 'node:zlib';
import { describe, expect, test, vi } from 'vitest';
import { guardedFetch } from '../../src/outbound/guarded-fetch';
import { isPublicAddress } from '../../src/outbound/public-address';
import { startFakeSite } from '../support/fake-site';

vi.mock('../../src/outbound/public-address', { spy: true });

const guarded = { allowPrivateUrls: false };
const open = { allowPrivateUrls: true };

describe('which addresses are public', () => {
  test.each(
    `0.0.0.0 127.0.0.2 10.1.2.3 172.31.0.1 192.168.1.1 169.254.1.1 100.64.0.1 198.18.0.1 224.0.0.1
    255.255.255.255 :: ::1 fe80::1 fd00::1 ff02::1 ::ffff:10.0.0.1 ::7f00:1 64:ff9b::a00:1 2002:a00:1::`.split(
      /\s+/,
    ),
  )('%s is not', (ip) => expect(isPublicAddress(ip)).toBe(false));

  test.each(['93.184.216.34', '172.32.0.1', '2606:2800:220:1::1', '::ffff:93.184.216.34'])(
    '%s is',
    (ip) => expect(isPublicAddress(ip)).toBe(true),
  );
});

test.each(['127.0.0.1', 'localhost', '2130706433', '0x7f.1', '[::ffff:127.0.0.1]'])(
  'loopback is refused as %s, before any request',
  async (host) => {
    const site = await startFakeSite(() => ({ body: 'private' }));
    await expect(guardedFetch(guarded, `http://${host}:${site.port}/`)).rejects.toMatchObject({
      code: 'private_address',
    });
    expect(site.requests).toEqual([]);
  },
);

test.each(['127.0.0.1', 'localhost'])('a redirect to %s is refused', async (host) => {
  const inner = await startFakeSite(() => ({ body: 'private' }));
  const location = `http://${host}:${inner.port}/`;
  const outer = await startFakeSite(() => ({ status: 302, headers: { location } }));
  // The first listener plays a public site.
  vi.mocked(isPublicAddress).mockReturnValueOnce(true);
  await expect(guardedFetch(guarded, outer.url)).rejects.toMatchObject({ code: 'private_address' });
  expect([outer.requests, inner.requests]).toEqual([['/'], []]);
});

test('headers do not follow a redirect to another origin, and a POST follows none', async () => {
  const other = await startFakeSite((_url, { headers }) => ({
    body: headers.authorization ?? 'none',
  }));
  const site = await startFakeSite(() => ({ status: 307, headers: { location: other.url } }));
  const answer = await guardedFetch(open, site.url, { headers: { authorization: 'secret' } });
  expect(answer.body.toString()).toBe('none');
  expect((await guardedFetch(open, site.url, { method: 'POST', body: 'secret' })).status).toBe(307);
  expect(other.requests).toHaveLength(1);
});

test('redirects end, and lead only to web addresses', async () => {
  const site = await startFakeSite(({ pathname }) => ({
    status: 302,
    headers: { location: pathname === '/loop' ? '/loop' : 'data:text/plain,hello' },
  }));
  for (const path of ['/loop', '/data'])
    await expect(guardedFetch(open, site.url + path)).rejects.toMatchObject({
      code: 'unreachable',
    });
});

test('the size cap counts decompressed bytes', async () => {
  const body = gzipSync(Buffer.alloc(100_000));
  const site = await startFakeSite(() => ({ body, headers: { 'content-encoding': 'gzip' } }));
  await expect(guardedFetch(open, site.url, { maxBytes: 10_000 })).rejects.toMatchObject({
    code: 'answer_too_large',
  });
});

test('the time cap covers a body that never ends', async () => {
  const site = await startFakeSite((_url, _request, response) => void response.write('start'));
  await expect(guardedFetch(open, site.url, { timeoutMs: 200 })).rejects.toMatchObject({
    code: 'timeout',
  });
});

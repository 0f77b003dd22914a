import { gzipSync } from 'node:zlib';
import type { Hit, Site, Traffic } from '@live-chat/protocol';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { DAY_MS } from '../../src/time';
import { anonymousName } from '../../src/tracking/anonymous-name';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let site: Site;
let token: string;
beforeEach(async () => {
  server = await startTestServer();
  const owner = await server.signIn();
  site = await server.createSite(owner);
  token = owner.sessionToken;
});
afterEach(() => server.close());

const hit = (kind: string, name: string, origin = 'https://shop.test') =>
  server.request('POST', '/track', {
    headers: { origin },
    body: { publicKey: site.publicKey, kind, name },
  });

/** A server saves what it has counted when it stops. */
async function traffic() {
  await server.restart();
  return server.call<Traffic>('GET', `/sites/${site.id}/traffic?days=7`, { token });
}

it('serves a script of under 1 KB gzipped', async () => {
  const script = await server.call<string>('GET', '/track.js');
  expect(gzipSync(script).length).toBeLessThan(1000);
});

it('totals page views and events by day and by name', async () => {
  server.advanceClock(-2 * DAY_MS);
  await hit('page', '/');
  server.advanceClock(2 * DAY_MS);
  for (const path of ['/', '/shirts', '/?utm=x']) await hit('page', path);
  const { status, headers } = await hit('event', 'signup');
  expect([status, headers.get('set-cookie')]).toEqual([204, null]);

  const { days, pages, events } = await traffic();
  expect(days.map(({ pageViews }) => pageViews).filter(Boolean)).toEqual([1, 3]);
  expect(pages).toEqual([
    { name: '/', count: 3 },
    { name: '/shirts', count: 1 },
  ]);
  expect(events).toEqual([{ name: 'signup', count: 1 }]);
});

it('stores a bounded number of names, and still counts the rest', async () => {
  for (let n = 0; n < 60; n++) await hit('event', `event-${n}`);
  await server.restart();
  await hit('event', 'event-0');
  await hit('event', 'late');
  const { events } = await traffic();
  expect(events).toHaveLength(51);
  expect([events[0], events[50]]).toEqual([
    { name: 'event-0', count: 2 },
    { name: null, count: 11 },
  ]);
});

it('forgets days that no period reaches', async () => {
  server.advanceClock(-40 * DAY_MS);
  await hit('page', '/old');
  server.advanceClock(40 * DAY_MS);
  await hit('page', '/new');
  await server.restart();
  const rows = await server.context.db.selectFrom('hitCounts').select('name').execute();
  expect(rows).toEqual([{ name: '/new' }]);
});

it('refuses an unlisted domain and bad input, and counts nothing', async () => {
  expect((await hit('page', '/', 'https://other.test')).status).toBe(403);
  expect((await hit('click', '/')).status).toBe(400);
  expect((await hit('event', ' ')).status).toBe(400);
  expect((await hit('page', 'x'.repeat(5000))).status).toBe(413);
  expect(await traffic()).toMatchObject({ pages: [], events: [] });
});

it('shows traffic only to those who may see the site', async () => {
  const { sessionToken } = await server.signIn();
  const answer = await server.request('GET', `/sites/${site.id}/traffic`, { token: sessionToken });
  expect(answer.status).toBe(404);
});

it.each<[Hit['kind'], string, string]>([
  ['page', '/products/iphone-15-256gb/', '/products/iphone-15-256gb'],
  ['page', '/caf%C3%A9%00?email=ana@example.com#top', '/café'],
  ['page', '/100%', '/100%'],
  ['page', '/users/ana%40example.com/orders/1234567', '/users/*/orders/*'],
  ['page', '/checkouts/cn/Z2NwLWV1cm9wZS13ZXN0MTowMUhY', '/checkouts/cn/*'],
  ['page', '/reset/3f2b8c1e-9d4a-4c55-8a1b-0e7f6d5c4b3a', '/reset/*'],
  ['event', 'signup:ana@example.com', 'signup:*'],
])('keeps the %s %s as %s', (kind, name, kept) => {
  expect(anonymousName({ publicKey: 'key', kind, name })).toBe(kept);
});

import { expect } from 'vitest';
import { HOUR_MS, MINUTE_MS } from '../../src/time';
import {
  accountOf,
  confirmShop,
  connectLink,
  installShopifyApp,
  openShopifyApp,
  postForm,
  settle,
} from '../support/merchant';
import { test } from './shopify-fixtures';

test("an install plants nothing in the account of the shop's address", async ({
  server,
  store,
}) => {
  const { page, submit } = await openShopifyApp(server, store);
  expect(page).toContain(`value="${store.email}"`);
  await submit('connect', { email: store.email });
  await submit('subscribe', { planId: 'studio', period: 'monthly' });
  expect(await server.context.db.selectFrom('users').selectAll().execute()).toEqual([]);

  await server.signIn(store.email);
  await openShopifyApp(server, store);
  expect((await accountOf(server, store.email)).sites).toEqual([]);
  expect([store.metafield, store.charges]).toEqual([null, []]);
});

test('a confirmed install makes the account, the site and its catalog', async ({
  server,
  store,
}) => {
  const { page } = await installShopifyApp(server, store);
  const { site, source, products } = await accountOf(server, store.email);
  expect(site).toMatchObject({ name: 'Linen & Co', domains: ['linen.test', store.ownDomain] });
  expect(source).toMatchObject({ kind: 'shopify', status: 'ready' });
  expect(products).toHaveLength(3);
  expect(JSON.parse(store.metafield?.value ?? '')).toEqual({
    server: server.url,
    site: site.publicKey,
  });
  expect(page).toContain('editor?context=apps&amp;activateAppId=test-client/bubble');
});

test('visits at once, and later ones, make one site with one exchange', async ({
  server,
  store,
}) => {
  await Promise.all([1, 2, 3].map(() => openShopifyApp(server, store)));
  await installShopifyApp(server, store);
  expect((await accountOf(server, store.email)).sites).toHaveLength(1);
  expect(store.grants).toEqual(['token-exchange']);
});

test('only the shop and its admin may frame the page', async ({ server, store }) => {
  const { headers } = await server.request('GET', await store.appPath());
  expect(headers.get('content-security-policy')).toContain(
    `frame-ancestors ${store.origin} https://admin.shopify.com;`,
  );
  expect(headers.get('x-frame-options')).toBeNull();
});

test('a forged, foreign, stale or missing ID token installs nothing', async ({ server, store }) => {
  const stale = await store.appPath();
  server.advanceClock(2 * MINUTE_MS);
  const forged = await store.appPath({ secret: 'guess' });
  for (const path of [stale, forged, await store.appPath({ audience: 'other' }), '/shopify'])
    expect((await server.request('GET', path)).status).toBe(401);
  expect(store.grants).toEqual([]);
  expect(await server.context.db.selectFrom('shopifyShops').selectAll().execute()).toEqual([]);
});

test("the page's forms refuse a token that is not the page's", async ({ server, store }) => {
  await openShopifyApp(server, store);
  const { sessionToken: token } = await server.signIn(store.email);
  const fields = { token, locale: 'en', email: store.email, planId: 'studio', period: 'monthly' };
  for (const form of ['connect', 'subscribe'])
    expect((await postForm(server, `/shopify/${form}`, fields)).status).toBe(401);
  expect(store.charges).toEqual([]);
});

test('an install that Shopify interrupts is finished by the next visit', async ({
  server,
  store,
}) => {
  store.mishaps = [[500, 'Oops']];
  const failed = await server.request<string>('GET', await store.appPath());
  expect(failed).toMatchObject({ status: 503, body: expect.stringContaining('Wait a moment') });
  await installShopifyApp(server, store);
  expect((await accountOf(server, store.email)).products).toHaveLength(3);
});

test('a shop joins an existing account by its own link alone', async ({ server, store }) => {
  await server.signIn(store.email);
  const { submit } = await openShopifyApp(server, store);
  expect((await submit('connect', { email: 'nobody' })).status).toBe(400);
  expect((await submit('connect', { email: store.email })).page).toContain('Open the link');

  const link = await connectLink(server, store.email);
  expect(await (await fetch(link)).text()).toContain('Connect linen.test to Live Chat');
  expect((await accountOf(server, store.email)).sites).toEqual([]);
  await postForm(server, '/connect', { token: (await server.signInMail(store.email)).token });
  expect((await accountOf(server, store.email)).sites).toEqual([]);

  const { location } = await confirmShop(server, store.email);
  expect(location).toBe(`/app/sign-in#token=${link.searchParams.get('token')}`);
  await openShopifyApp(server, store);
  const { site, products } = await accountOf(server, store.email);
  expect(products).toHaveLength(3);
  expect(store.metafield?.value).toContain(site.publicKey);
  expect((await fetch(link)).status).toBe(404);
});

test("a shop's new domain is listed, and a removed one stays out", async ({ server, store }) => {
  await installShopifyApp(server, store);
  const { user, site } = await accountOf(server, store.email);
  const body = { domains: ['linen.test'] };
  await server.call('PATCH', `/sites/${site.id}`, { token: user.sessionToken, body });
  store.domain = 'linen.example';
  await store.webhook('domains/update');
  expect((await accountOf(server, store.email)).site.domains).toEqual([
    'linen.test',
    'linen.example',
  ]);
});

test('an expired token is refreshed once for all callers, and kept sealed', async ({
  server,
  store,
}) => {
  await installShopifyApp(server, store);
  await settle(server);
  for (const grants of [2, 3]) {
    server.advanceClock(HOUR_MS);
    await Promise.all([store.webhook('domains/update'), store.webhook('app/uninstalled')]);
    await settle(server);
    expect(store.grants).toHaveLength(grants);
  }
  expect(store.grants).toEqual(['token-exchange', 'refresh_token', 'refresh_token']);
  const [row] = await server.context.db.selectFrom('shopifyShops').selectAll().execute();
  expect(row.sealedTokens).toMatch(/^[\w-]+$/);
});

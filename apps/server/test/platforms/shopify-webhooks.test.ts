import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Site } from '@live-chat/protocol';
import fc from 'fast-check';
import { expect } from 'vitest';
import { junk, SEED } from '../access/junk';
import { connectVisitor } from '../support/chat-clients';
import {
  accountOf,
  installShopifyApp,
  openShopifyApp,
  settle,
  subscribe,
} from '../support/merchant';
import { savedMails } from '../support/saved-mail';
import type { ShopifyStore } from '../support/shopify-store';
import type { TestServer } from '../support/test-server';
import { test } from './shopify-fixtures';

const ANA = { customer: { id: 1, email: 'Ana@Example.com' } };

async function chat(server: TestServer, site: Site, email: string, text: string) {
  const visitor = await connectVisitor(server, site);
  await server.call('PATCH', '/visitor/me', { token: visitor.token, body: { email } });
  await visitor.send(text, { attachments: [await server.upload(visitor.token)] });
  visitor.socket.close();
}

async function installWithChats(server: TestServer, store: ShopifyStore) {
  await installShopifyApp(server, store);
  const owner = await accountOf(server, store.email);
  await chat(server, owner.site, 'ana@example.com', 'Where is my parcel?');
  await chat(server, owner.site, 'ben@example.com', 'Do you ship to Oslo?');
  return owner;
}

async function stored(server: TestServer) {
  await settle(server);
  const visitors = await server.context.db.selectFrom('visitors').select('email').execute();
  const entries = await readdir(join(server.dataDir, 'uploads'), {
    recursive: true,
    withFileTypes: true,
  });
  const files = entries.filter((entry) => entry.isFile()).length;
  return { visitors: visitors.map(({ email }) => email).sort(), files };
}

const BOTH = { visitors: ['ana@example.com', 'ben@example.com'], files: 2 };

test('a bad signature or an oversized body changes nothing', async ({ server, store }) => {
  await installWithChats(server, store);
  const id = crypto.randomUUID();
  expect((await store.webhook('customers/redact', ANA, { id, secret: 'guess' })).status).toBe(401);
  expect((await server.request('POST', '/shopify/webhooks', { body: ANA })).status).toBe(401);
  expect((await server.request('POST', '/shopify/webhooks')).status).toBe(401);
  const oversized = { ...ANA, padding: 'x'.repeat(2 * 2 ** 20) };
  // The server may hang up before the client has sent it all.
  const refusal = await store.webhook('customers/redact', oversized).catch(() => ({ status: 413 }));
  expect(refusal.status).toBe(413);
  expect((await store.webhook('customers/redact', { customer: 7 })).status).toBe(400);
  expect(await stored(server)).toEqual(BOTH);
  expect((await store.webhook('customers/redact', ANA, { id })).body.accepted).toBe(true);
});

test('junk under a good signature never fails the server', async ({ server, store }) => {
  await installWithChats(server, store);
  const payload = fc.oneof(
    fc.record({ customer: junk }),
    fc.record({ customer: fc.record({ email: junk }) }),
    fc.record({ shop_domain: junk, customer: fc.constant(ANA.customer) }),
  );
  await fc.assert(
    fc.asyncProperty(payload, async (body) => {
      expect([200, 400]).toContain((await store.webhook('customers/redact', body)).status);
    }),
    { seed: SEED, numRuns: 200 },
  );
  expect(await stored(server)).toEqual(BOTH);
});

test("a data request mails that customer's data to the owner, once", async ({ server, store }) => {
  await installWithChats(server, store);
  const id = crypto.randomUUID();
  const answers = await Promise.all(
    [1, 2, 3].map(() => store.webhook('customers/data_request', ANA, { id })),
  );
  expect(answers.map(({ body }) => body.accepted).sort()).toEqual([false, false, true]);
  await settle(server);
  const exports = (await savedMails(server.dataDir, store.email)).filter((mail) =>
    mail.includes('asked for their data'),
  );
  expect(exports).toHaveLength(1);
  expect(exports[0]).toMatch(/Where is my parcel\?[^]*note\.txt/);
  expect(exports[0]).not.toContain('Oslo');
});

test('a customer is erased from their shop alone, and a replay erases no more', async ({
  server,
  store,
  otherStore,
}) => {
  const { get, site } = await installWithChats(server, store);
  await installShopifyApp(server, otherStore);
  await otherStore.webhook('customers/redact', ANA);
  await store.webhook('customers/redact', { customer: { id: 2, email: null } });
  expect(await stored(server)).toEqual(BOTH);

  const id = crypto.randomUUID();
  await store.webhook('customers/redact', ANA, { id });
  expect(await stored(server)).toEqual({ visitors: ['ben@example.com'], files: 1 });
  expect(await get('/conversations')).toMatchObject({
    items: [{ visitor: { email: 'ben@example.com' } }],
  });
  expect(await get('/conversations/counts')).toMatchObject({ items: [{ unread: 1 }] });

  await chat(server, site, 'ana@example.com', 'Me again');
  expect((await store.webhook('customers/redact', ANA, { id })).status).toBe(200);
  expect(await stored(server)).toEqual(BOTH);
});

test('an uninstall ends the plan and the catalog, and a new install finds the site', async ({
  server,
  store,
}) => {
  const { site } = await installWithChats(server, store);
  await subscribe(server, store, 'creator');
  store.uninstall();
  await store.webhook('app/uninstalled');
  expect(await accountOf(server, store.email)).toMatchObject({
    account: { plan: 'free', planSource: 'none' },
    source: undefined,
  });

  store.isInstalled = true;
  await openShopifyApp(server, store);
  for (const late of ['app/uninstalled', 'shop/redact']) await store.webhook(late);
  const after = await accountOf(server, store.email);
  expect([after.site.id, after.products.length]).toEqual([site.id, 3]);
  expect(store.metafield?.value).toContain(site.publicKey);
  expect(await stored(server)).toEqual(BOTH);
});

test("a shop's erasure takes its site, chats and files", async ({ server, store }) => {
  const { get } = await installWithChats(server, store);
  store.uninstall();
  await store.webhook('shop/redact');
  expect(await stored(server)).toEqual({ visitors: [], files: 0 });
  expect(await get('/sites')).toMatchObject({ items: [] });
});

test('it leaves no row of an owner who never signed in', async ({ server, store }) => {
  await installShopifyApp(server, store);
  await settle(server);
  store.uninstall();
  await store.webhook('shop/redact');
  await settle(server);
  for (const table of ['users', 'sites', 'products', 'shopifyShops', 'shopConnections'] as const)
    expect(await server.context.db.selectFrom(table).selectAll().execute()).toEqual([]);
});

test('it spares the chats of a site that was there before the app', async ({ server, store }) => {
  const site = await server.createSite(await server.signIn(store.email), {
    domains: ['www.linen.test'],
  });
  await chat(server, site, 'ana@example.com', 'Hello');
  await installShopifyApp(server, store);
  expect((await accountOf(server, store.email)).products).toHaveLength(3);
  store.uninstall();
  await store.webhook('shop/redact');
  expect(await stored(server)).toEqual({ visitors: ['ana@example.com'], files: 1 });
  expect(await accountOf(server, store.email)).toMatchObject({
    site: { id: site.id },
    products: [],
  });
});

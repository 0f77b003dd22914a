import { test as base } from 'vitest';
import { SHOPIFY_ENV, ShopifyStore } from '../support/shopify-store';
import { startTestServer, type TestServer } from '../support/test-server';

interface Fixtures {
  server: TestServer;
  store: ShopifyStore;
  otherStore: ShopifyStore;
}

async function withStore(server: TestServer, use: (store: ShopifyStore) => Promise<void>) {
  const store = await ShopifyStore.open(server);
  await use(store);
  store.close();
}

export const test = base.extend<Fixtures>({
  async server({}, use) {
    const server = await startTestServer({ env: SHOPIFY_ENV });
    await use(server);
    await server.close();
  },
  store: ({ server }, use) => withStore(server, use),
  otherStore: ({ server }, use) => withStore(server, use),
});

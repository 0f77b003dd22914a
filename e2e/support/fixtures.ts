import type { Site } from '@live-chat/protocol';
import {
  test as base,
  expect,
  type BrowserContextOptions,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import type { TestUser } from '../../apps/server/test/support/api-client';
import {
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from '../../apps/server/test/support/test-server';
import { AppPage } from './app-page';
import { BubblePage } from './bubble-page';
import { NetworkLink } from './network-link';
import { ScriptedVisitor, type VisitorOptions } from './scripted-visitor';
import { Shop, SHOP_DOMAIN } from './shop';

interface Fixtures {
  /** Set with `test.use`, to give the server an agent or settings. */
  serverOptions: TestServerOptions;
  /** The server's public address. Browsers go through it; `server` and scripted visitors do not. */
  link: NetworkLink;
  server: TestServer;
  owner: TestUser;
  /** The owner's site, which lists the shop's domain. */
  site: Site;
  shop: Shop;
  /** `page`, signed in as the owner and showing the Inbox. */
  app: AppPage;
  /** A visitor's own browser, which has not gone anywhere yet. */
  bubble: BubblePage;
  newVisitor: (options?: VisitorOptions) => Promise<ScriptedVisitor>;
  /** A page in another browser profile. */
  newPage: (options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors from every page. The test fails unless this is empty at its end. */
  pageErrors: Error[];
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],

  async pageErrors({}, use) {
    const errors: Error[] = [];
    await use(errors);
    expect(errors, 'uncaught errors in a page').toEqual([]);
  },

  async context({ context, pageErrors }, use) {
    await use(collectErrors(context, pageErrors));
  },

  async newPage({ browser, pageErrors }, use) {
    const contexts: BrowserContext[] = [];
    await use(async (options) => {
      const context = collectErrors(await browser.newContext(options), pageErrors);
      contexts.push(context);
      return context.newPage();
    });
    for (const context of contexts) await context.close();
  },

  async link({}, use) {
    const link = await NetworkLink.open();
    await use(link);
    link.close();
  },

  async server({ link, serverOptions }, use) {
    const env = { PUBLIC_URL: link.url, ...serverOptions.env };
    const server = await startTestServer({ ...serverOptions, env });
    link.serverPort = Number(new URL(server.url).port);
    await use(server);
    link.cut();
    await server.close();
  },

  async owner({ server }, use) {
    await use(await server.signIn('maya@example.com'));
  },

  async site({ server, owner }, use) {
    await use(await server.createSite(owner, { name: 'Linen & Co', domains: [SHOP_DOMAIN] }));
  },

  async shop({ site }, use) {
    const shop = await Shop.with(site.snippet);
    await use(shop);
    shop.close();
  },

  // Asking for the site makes it exist before the sign-in.
  async app({ page, server, owner, site: _site }, use) {
    const app = new AppPage(page);
    await app.signInToInbox(server, owner.email);
    await use(app);
  },

  async bubble({ newPage }, use) {
    await use(new BubblePage(await newPage()));
  },

  async newVisitor({ server, site }, use) {
    const visitors: ScriptedVisitor[] = [];
    await use(async (options) => {
      const visitor = await ScriptedVisitor.arrive(server, site, options);
      visitors.push(visitor);
      return visitor;
    });
    for (const visitor of visitors) visitor.leave();
  },
});

function collectErrors(context: BrowserContext, errors: Error[]): BrowserContext {
  return context.on('weberror', (event) => errors.push(event.error()));
}

export { expect };

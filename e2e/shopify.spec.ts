import { accountOf, confirmShop, connectLink } from '../apps/server/test/support/merchant';
import { SHOPIFY_ENV, ShopifyStore } from '../apps/server/test/support/shopify-store';
import { expectAccessible } from './support/accessibility';
import { AppPage } from './support/app-page';
import { expect, test as base } from './support/fixtures';

const test = base.extend<{ store: ShopifyStore }>({
  async store({ server, context }, use) {
    // App Bridge is on Shopify's own hosts, which no test may call.
    await context.route(
      ({ hostname }) => hostname !== '127.0.0.1',
      (route) => route.fulfill({ contentType: 'text/javascript', body: '' }),
    );
    const store = await ShopifyStore.open(server);
    await use(store);
    store.close();
  },
});

test.use({ serverOptions: { env: SHOPIFY_ENV } });

test('a merchant installs the app and starts a trial, inside the admin', async ({
  page,
  server,
  store,
}) => {
  await page.goto(store.appInAdmin);
  const frame = page.frameLocator('iframe');
  await frame.getByRole('button', { name: 'Send the link' }).click();
  await expect(frame.getByRole('status')).toContainText(`sent to ${store.email}`);
  await confirmShop(server, store.email);
  await frame.getByRole('link', { name: 'I have confirmed' }).click();
  await expect(frame.getByText(`Sign in as ${store.email}`)).toBeVisible();
  await expect(frame.getByRole('link', { name: 'Turn on the bubble' })).toHaveAttribute(
    'href',
    `${store.origin}/admin/themes/current/editor?context=apps&activateAppId=test-client/bubble`,
  );
  await expect(frame.getByText('Free trial: 14 days')).toBeVisible();
  await frame.getByRole('button', { name: 'Creator · $19.00 a month' }).click();
  await page.getByRole('link', { name: 'Approve' }).click();
  await expect(frame.getByRole('heading', { name: 'Your plan: Creator' })).toBeVisible();
  expect((await accountOf(server, store.email)).account.planSource).toBe('shopify');

  await page.goto(server.context.publicUrl() + (await store.appPath()));
  await expectAccessible(page);
});

test('an owner who has an account confirms by email', async ({
  page,
  context,
  server,
  store,
  owner,
}) => {
  store.email = owner.email;
  await page.goto(store.appInAdmin);
  const frame = page.frameLocator('iframe');
  await expect(frame.getByLabel('Email')).toHaveValue(owner.email);
  await frame.getByRole('button', { name: 'Send the link' }).click();
  await expect(frame.getByRole('status')).toContainText(`sent to ${owner.email}`);

  const app = new AppPage(await context.newPage());
  await app.page.goto((await connectLink(server, owner.email)).href);
  await app.page.getByRole('button', { name: 'Connect the shop' }).click();
  await app.tab('Sites').click();
  await expect(app.page.getByText('Linen & Co').first()).toBeVisible();

  await frame.getByRole('link', { name: 'I have confirmed' }).click();
  await expect(frame.getByRole('link', { name: 'Turn on the bubble' })).toBeVisible();
});

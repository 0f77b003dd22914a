import { AppPage } from './support/app-page';
import { BubblePage } from './support/bubble-page';
import { expect, test as base } from './support/fixtures';
import { NotificationTray } from './support/notification-tray';
import { ServerProcess } from './support/server-process';
import { Shop, SHOP_DOMAIN } from './support/shop';

// Unlike the other browser tests, these run what `npm start` runs, on its default settings.
const test = base.extend({
  async builtServer({}, use) {
    const server = await ServerProcess.start();
    await use(server);
    await server.close();
  },

  async newOwner({ page, builtServer }, use) {
    const app = new AppPage(page);
    await page.goto(`${builtServer.url}/app/`);
    await page.getByRole('textbox', { name: 'Email' }).fill('maya@example.com');
    await page.getByRole('button', { name: 'Email me a link' }).click();
    await expect(page.getByText(/in the server’s terminal/)).toBeVisible();
    await app.followSignInMail(builtServer, 'maya@example.com');
    await use(app);
  },

  async ownShop({ newOwner }, use) {
    const shop = await Shop.with(await createSite(newOwner.page));
    await use(shop);
    shop.close();
  },

  tray: [
    async ({ page }, use) => {
      const tray = new NotificationTray(page);
      await tray.install('granted');
      await use(tray);
    },
    { auto: true },
  ],
});

/** Returns the snippet, as copied. */
async function createSite(page) {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.getByRole('button', { name: 'New site' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Linen & Co');
  await page.getByRole('textbox', { name: 'Domain' }).fill(SHOP_DOMAIN);
  await page.getByRole('button', { name: 'Create site' }).click();
  await page.getByRole('button', { name: 'Copy snippet' }).click();
  const clipboard = () => page.evaluate(() => navigator.clipboard.readText());
  await expect.poll(clipboard).toContain('<script');
  return clipboard();
}

async function backToInbox(app) {
  await app.page.getByRole('button', { name: 'Back' }).click();
  await app.tab('Inbox').click();
  await expect(app.page.getByText(/^No conversations yet/)).toBeVisible();
}

test('acceptance 1: a new user signs in by link, finds no sites, creates one and gets its snippet', async ({
  page,
  newOwner,
  builtServer,
}) => {
  await expect(newOwner.tab('Sites')).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByText('No sites yet')).toBeVisible();

  const snippet = await createSite(page);

  expect(snippet.replace(/data-site="[\w-]+"/, 'data-site="KEY"')).toBe(
    `<script async src="${builtServer.url}/bubble.js" data-site="KEY"></script>`,
  );
  await expect(page.getByText(snippet)).toBeVisible();
});

test('acceptance 3: a visitor’s "hi" is in the Inbox within 3 seconds, and a push arrives', async ({
  newOwner,
  ownShop,
  bubble,
  tray,
}) => {
  await backToInbox(newOwner);
  await bubble.openAt(ownShop.url);

  await bubble.send('hi');

  await expect(newOwner.row('Visitor #').getByText('hi', { exact: true })).toBeVisible({
    timeout: 3000,
  });
  await expect.poll(() => tray.raised()).toEqual([expect.stringMatching(/Linen & Co: hi$/)]);
});

test('a chat outlives a restart of the server, and carries on', async ({
  newOwner,
  ownShop,
  bubble,
  builtServer,
  newPage,
}) => {
  await backToInbox(newOwner);
  await bubble.openAt(ownShop.url);
  await bubble.send('hi');
  await newOwner.openConversation('Visitor #');
  await newOwner.reply('Hello from Linen & Co');
  await expect(bubble.message('Hello from Linen & Co')).toBeVisible();

  await builtServer.restart();

  await bubble.send('Still there?');
  await expect(newOwner.message('Still there?')).toBeVisible();
  await newOwner.reply('Still here');
  await expect(bubble.message('Still here')).toBeVisible();

  // A browser with no cache can only have the chat from the server's disk.
  const elsewhere = new AppPage(await newPage());
  await elsewhere.signIn(builtServer, 'maya@example.com');
  await elsewhere.tab('Inbox').click();
  await elsewhere.openConversation('Still here');
  await bubble.page.close();
  const nextVisit = new BubblePage(await bubble.page.context().newPage());
  await nextVisit.openAt(ownShop.url);
  for (const text of ['hi', 'Hello from Linen & Co', 'Still there?', 'Still here']) {
    await expect(elsewhere.message(text)).toBeVisible();
    await expect(nextVisit.message(text)).toBeVisible();
  }
});

test('"Try your bubble" gives a first chat with no website', async ({ page, newOwner }) => {
  await createSite(page);
  const opened = page.context().waitForEvent('page');
  await page.getByRole('button', { name: 'Try your bubble' }).click();
  const sample = new BubblePage(await opened);
  await sample.launcher.click();
  await sample.send('Is this on?');

  await page.getByRole('button', { name: 'Back' }).click();
  await newOwner.tab('Inbox').click();
  await expect(newOwner.row('Is this on?')).toBeVisible();
});

import { usageMonthOf } from '@live-chat/protocol';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import type { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';

const PHOTO =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1 1"><circle cx=".5" cy=".5" r=".4" fill="teal"/></svg>';

async function openAgentScreen(app: AppPage): Promise<void> {
  await app.tab('Sites').click();
  await app.page.getByRole('button', { name: 'Linen & Co' }).click();
  await app.page.getByRole('button', { name: /^Agent/ }).click();
}

async function chooseSource(page: Page, kind: string): Promise<void> {
  await page.getByRole('button', { name: 'Add a source' }).click();
  await page.getByRole('button', { name: new RegExp(`^${kind}`) }).click();
}

async function uploadFile(page: Page, rows: string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await chooseSource(page, 'Product file');
  const buffer = Buffer.from(rows.join('\n'));
  await (await chooser).setFiles({ name: 'products.csv', mimeType: 'text/csv', buffer });
}

test('acceptance 6: with a file of three products, a question about one gets its card', async ({
  server,
  owner,
  app,
  page,
  shop,
  bubble,
}) => {
  await server.setPlan(owner, 'creator');
  const photo = shop.addFile('/mug.svg', 'image/svg+xml', PHOTO);
  await openAgentScreen(app);
  await uploadFile(page, [
    'Title,Price,Stock,Image,URL',
    `Linen Shirt,$49.00,12,,${shop.url}/shirt`,
    `Stoneware Mug,$18.50,7,${photo},${shop.url}/mug`,
    `Wool Blanket,$120.00,0,,${shop.url}/blanket`,
  ]);
  await expect(page.getByRole('group', { name: 'Product file' })).toContainText('3 products');
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();

  await bubble.openAt(shop.url);
  await bubble.send('How much is the stoneware mug?');
  const log = bubble.page.getByRole('log');
  await expect(log).toContainText('Stoneware Mug$18.507 in stock');
  await expect(log.locator('img')).toHaveAttribute('src', photo);
  await expect(log.getByRole('link', { name: 'View Stoneware Mug' })).toHaveAttribute(
    'href',
    `${shop.url}/mug`,
  );
  await bubble.page.getByRole('button', { name: 'Talk to a person' }).click();

  await page.goto(`${server.context.publicUrl()}/app/`);
  await app.tab('Inbox').click();
  await expect(app.row('Talk to a person')).toContainText('needs human');
  await app.openConversation('Talk to a person');
  await expect(page.getByRole('article', { name: 'Agent' })).toContainText(
    'Stoneware Mug$18.507 in stock',
  );
});

test('acceptance 9: with 1,000 replies used, the agent stays silent and a person is needed', async ({
  server,
  owner,
  site,
  app,
  page,
  shop,
  bubble,
}) => {
  await server.setAgent(site.id, true);
  await server.setPlan(owner, 'creator', {
    agentRepliesUsed: 1000,
    usageMonth: usageMonthOf(server.context.now()),
  });
  await bubble.openAt(shop.url);
  await bubble.send('Hello');

  await expect(app.row('Hello')).toContainText('needs human');
  expect(await server.call('GET', '/conversations', { token: owner.sessionToken })).toMatchObject({
    items: [
      { state: 'needs_human', handoverReason: 'quota_spent', lastMessage: { sender: 'visitor' } },
    ],
  });
  await openAgentScreen(app);
  await expect(page.getByText('The agent has used all of this month’s replies.')).toBeVisible();
});

test('on Free the switch leads to an upgrade and stays off', async ({ app, page }) => {
  await openAgentScreen(app);
  await page.getByRole('switch').click();
  await expect(page.getByRole('dialog')).toContainText('Upgrade to use the agent');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('skipped rows are listed, a refused file keeps the last one, and a source can be removed', async ({
  app,
  page,
}) => {
  await openAgentScreen(app);
  await uploadFile(page, ['Title,Price', 'Mug,18.50', 'Vase,ask us', 'Bowl,9.00']);
  await expect(page.getByText('Line 3: “ask us” is not a price')).toBeVisible();
  await expectAccessible(page);

  await uploadFile(page, ['Title,Colour', 'Mug,Blue']);
  await expect(page.getByRole('alert')).toContainText(/no price column.*Colour/);
  await expect(page.getByRole('group', { name: 'Product file' })).toContainText('2 products');

  await page.getByRole('button', { name: 'Remove: Product file' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(page.getByText('No sources yet')).toBeVisible();
});

test('instructions survive leaving the screen, and once saved a fact in them answers', async ({
  server,
  owner,
  site,
  app,
  page,
  shop,
  bubble,
}) => {
  await server.setAgent(site.id, true);
  await server.setPlan(owner, 'creator');
  await openAgentScreen(app);
  const field = page.getByRole('textbox', { name: 'What the agent should know' });
  const save = page.getByRole('button', { name: 'Save instructions' });
  await field.fill('x'.repeat(4001));
  await expect(save).toBeDisabled();
  await field.fill('Be brief. We accept returns for 30 days.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Agent/ }).click();
  await save.click();
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();

  await bubble.openAt(shop.url);
  await bubble.send('Hello');
  await bubble.page.getByRole('button', { name: 'Returns' }).click();
  await expect(bubble.message('We accept returns for 30 days.')).toBeVisible();
});

test.describe('with a shop on this machine', () => {
  test.use({ serverOptions: { env: { ALLOW_PRIVATE_URLS: 'true' } } });

  test('a website is read and synced again, and a wrong store says what is wrong', async ({
    server,
    owner,
    site,
    app,
    page,
    shop,
    bubble,
  }) => {
    await server.setAgent(site.id, true);
    await server.setPlan(owner, 'creator');
    const shipping = (days: number) => ({
      body: `<main><h1>Shipping</h1><p>Every parcel is wrapped by hand and reaches you in ${days} days.</p></main>`,
    });
    shop.setPage(shipping(9));
    await openAgentScreen(app);
    for (const kind of ['Website', 'WooCommerce']) {
      await chooseSource(page, kind);
      await page.getByRole('textbox', { name: 'Address' }).fill('ftp://shop');
      await page.getByRole('button', { name: 'Connect' }).click();
      await expect(page.getByText('Enter an address such as shop.com.')).toBeVisible();
      await page.getByRole('textbox', { name: 'Address' }).fill(shop.url);
      await page.getByRole('button', { name: 'Connect' }).click();
    }
    const website = page.getByRole('group', { name: 'Website' });
    await expect(website).toContainText('1 page');
    await expect(page.getByRole('group', { name: 'WooCommerce' })).toContainText(
      'There is no catalog of this kind',
    );

    shop.setPage(shipping(3));
    const requested = page.waitForResponse(/\/sync$/);
    await website.getByRole('button', { name: 'Sync now' }).click();
    await requested;
    await expect(website.getByRole('button', { name: 'Sync now' })).toBeEnabled();
    await bubble.openAt(shop.url);
    await bubble.send('How long does delivery take?');
    await expect(bubble.page.getByRole('log')).toContainText('reaches you in 3 days');
    await expect(bubble.page.getByRole('link', { name: 'Read more' })).toHaveAttribute(
      'href',
      `${shop.url}/`,
    );
  });
});

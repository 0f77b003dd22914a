import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** The values that a style sets, as the browser has worked them out. */
const lookOf = (locator) =>
  locator.evaluate((element) => {
    const { backgroundColor, borderTopLeftRadius, borderTopColor, boxShadow } =
      getComputedStyle(element);
    return { backgroundColor, borderTopLeftRadius, borderTopColor, boxShadow };
  });

const paintOf = (locator) =>
  locator.evaluate((element) => {
    const { backgroundColor, color } = getComputedStyle(element);
    return { backgroundColor, color };
  });

test.beforeEach(async ({ app, page }) => {
  await app.tab('Sites').click();
  await page.getByRole('button', { name: /Linen & Co/ }).click();
});

test('acceptance 12: Night shows in the preview at once, and in the live bubble after saving', async ({
  page,
  bubble,
  shop,
}) => {
  // On a phone the real panel fills the screen, and so has no corners or shadow.
  await bubble.page.setViewportSize({ width: 1200, height: 800 });
  await page.getByRole('button', { name: /^Bubble Style/ }).click();
  const preview = page.getByTestId('preview-panel');
  const livePanel = bubble.page.getByRole('dialog');
  const soft = await lookOf(preview);

  await page.getByRole('radio', { name: 'Night' }).click();
  await expect(preview).toHaveCSS('background-color', 'rgb(19, 19, 22)');
  await page.getByRole('textbox', { name: 'Colour' }).fill('teal');
  await page.getByRole('textbox', { name: 'Welcome message' }).fill('Ask us <b>anything</b>');
  await expect(preview.getByText('Ask us <b>anything</b>')).toBeVisible();
  await bubble.openAt(shop.url);
  expect(await lookOf(livePanel)).toEqual(soft);

  await button(page, 'Save').click();
  await expect(page.getByText(/^Saved\./)).toBeVisible();
  await bubble.openAt(shop.url);
  expect(await lookOf(livePanel)).toEqual(await lookOf(preview));
  await expect(livePanel.getByText('Ask us <b>anything</b>')).toBeVisible();
  expect(await paintOf(bubble.page.locator('.launcher'))).toEqual(
    await paintOf(preview.getByText('Do you ship abroad?')),
  );
  await expectAccessible(page);
});

test('the site says when its bubble has been seen, and gives steps for each platform', async ({
  page,
  bubble,
  shop,
  site,
}) => {
  await expect(page.getByText('Bubble not installed yet').last()).toBeVisible();
  await bubble.page.goto(shop.url);
  await expect(page.getByText('Bubble installed').last()).toBeVisible();
  await expectAccessible(page);

  const sheet = page.getByRole('dialog');
  for (const platform of ['Shopify', 'WordPress, WooCommerce', 'Lovable', 'Any other builder']) {
    await button(page, platform).click();
    await expect(sheet).toContainText(site.snippet);
    await button(sheet, 'Close').click();
  }
});

test('renames a site, then deletes it with its conversations after a confirmation', async ({
  app,
  page,
  newVisitor,
}) => {
  await (await newVisitor()).send('Anyone there?');
  await page.getByRole('textbox', { name: 'Name' }).fill('Linen Works');
  await button(page, 'Rename').click();
  await expect(page.getByRole('heading', { name: 'Linen Works' })).toBeVisible();

  await button(page, 'Delete site').click();
  await button(page.getByRole('dialog'), 'Cancel').click();
  await button(page, 'Delete site').click();
  await button(page.getByRole('dialog'), 'Delete for good').click();
  await expect(page.getByText('No sites yet')).toBeVisible();
  await app.tab('Inbox').click();
  await expect(page.getByText(/^No conversations yet/)).toBeVisible();
});

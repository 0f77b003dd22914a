import type { Page } from '@playwright/test';
import { setPlan } from '../apps/server/src/billing/set-plan';
import { isoAfter, MINUTE_MS } from '../apps/server/src/time';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const heading = (page: Page, plan: string) =>
  page.getByRole('heading', { name: `Your plan · ${plan}` });

async function openPlan(page: Page) {
  await button(page, 'Menu').click();
  await button(page, 'Plan').click();
}

test('the upgrade prompt leads to a purchase, which lifts the limit', async ({ app, page }) => {
  await app.tab('Sites').click();
  await button(page, 'New site').click();
  await button(page, 'See plans').click();
  await expect(heading(page, 'Free')).toBeVisible();
  await expectAccessible(page);

  await button(page, /^Creator.*a month/).click();
  await expect(page.getByRole('dialog')).toContainText('no money is taken');
  await button(page, 'Confirm test purchase').click();
  await expect(page.getByText('You are now on Creator.')).toBeVisible();
  await expect(heading(page, 'Creator')).toBeVisible();
  await expect(page.getByText(/^Test purchase · Runs until/)).toBeVisible();
  await expect(page.getByText('1 of 10', { exact: true })).toBeVisible();
  await expect(page.getByText('0 of 1,000')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'New site').click();
  await expect(button(page, 'Create site')).toBeVisible();
});

test('cancelled, refused, slow and restored each say so', async ({
  app: _app,
  page,
  server,
  owner,
}) => {
  await openPlan(page);
  await button(page, 'Restore purchase').click();
  await expect(page.getByText('There is no purchase to restore.')).toBeVisible();

  const studio = button(page, /^Studio.*a year/);
  await studio.click();
  await button(page, 'Close').click();
  await expect(page.getByText(/^Purchase cancelled/)).toBeVisible();
  await studio.click();
  await button(page, 'Simulate a refused payment').click();
  await expect(page.getByText(/^The purchase was refused/)).toBeVisible();
  await expect(heading(page, 'Free')).toBeVisible();

  await studio.click();
  await button(page, 'Simulate a slow payment').click();
  await expect(page.getByText(/^The payment is taking a while/)).toBeVisible();
  await expect(heading(page, 'Studio')).toBeVisible();

  await server.setPlan(owner, 'free', { planPeriodEnd: null });
  await expect(heading(page, 'Free')).toBeVisible();
  await button(page, 'Restore purchase').click();
  await expect(heading(page, 'Studio')).toBeVisible();
});

test('a Shopify plan is read-only, and its end shows without a reload', async ({
  app: _app,
  page,
  server,
  owner,
}) => {
  const planPeriodEnd = isoAfter(server.context.now(), 5 * MINUTE_MS);
  await setPlan(server.context, owner.accountId, {
    plan: 'creator',
    planSource: 'shopify',
    planPeriodEnd,
  });
  await server.createSite(owner);
  await openPlan(page);
  await expect(page.getByText(/^Billed through Shopify/)).toBeVisible();
  await expect(button(page, /a month|Restore/)).toHaveCount(0);

  server.advanceClock(5 * MINUTE_MS);
  await expect(heading(page, 'Free')).toBeVisible();
  await expect(page.getByText(/^Your newest sites are read-only/)).toBeVisible();
  await expect(button(page, /a month/)).toHaveCount(2);
});

test.describe('with test purchases off', () => {
  test.use({ serverOptions: { env: { TEST_PURCHASES: 'false' } } });

  test('the Plan screen says whom to ask', async ({ app: _app, page }) => {
    await openPlan(page);
    await expect(page.getByText(/^Plans aren’t sold on this server/)).toBeVisible();
  });
});

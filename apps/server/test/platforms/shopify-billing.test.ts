import { expect } from 'vitest';
import { DAY_MS } from '../../src/time';
import {
  accountOf,
  installShopifyApp,
  openShopifyApp,
  settle,
  subscribe,
} from '../support/merchant';
import { test } from './shopify-fixtures';

const FREE = { plan: 'free', planSource: 'none' };

test('a plan begins, with its trial, when Shopify says it is active', async ({ server, store }) => {
  const { submit } = await installShopifyApp(server, store);
  const { location } = await submit('subscribe', { planId: 'creator', period: 'yearly' });
  expect(location).toBe(`${store.origin}/admin/charge`);
  await store.webhook('app_subscriptions/update', { app_subscription: { status: 'ACTIVE' } });
  expect((await accountOf(server, store.email)).account).toMatchObject(FREE);

  expect(store.approveCharge()).toEqual({
    name: 'Creator',
    returnUrl: store.appInAdmin,
    trialDays: 14,
    test: false,
    pricing: { price: { amount: '190.00', currencyCode: 'USD' }, interval: 'ANNUAL' },
  });
  await openShopifyApp(server, store);
  expect((await accountOf(server, store.email)).account).toMatchObject({
    plan: 'creator',
    planSource: 'shopify',
  });
});

test("a change of plan keeps the trial's end and outlasts the old one's cancelling", async ({
  server,
  store,
}) => {
  await installShopifyApp(server, store);
  await subscribe(server, store, 'creator');
  server.advanceClock(4 * DAY_MS);
  expect((await subscribe(server, store, 'studio')).trialDays).toBe(10);
  await store.webhook('app_subscriptions/update', { app_subscription: { status: 'CANCELLED' } });
  expect((await accountOf(server, store.email)).account.plan).toBe('studio');
  server.advanceClock(20 * DAY_MS);
  expect((await subscribe(server, store, 'creator')).trialDays).toBe(0);
});

test('the daily check finds a renewal, and a cancelling, with no webhook', async ({
  server,
  store,
}) => {
  await installShopifyApp(server, store);
  await subscribe(server, store, 'creator');
  server.advanceClock(40 * DAY_MS);
  expect((await accountOf(server, store.email)).account.plan).toBe('creator');
  store.subscription = undefined;
  server.advanceClock(DAY_MS);
  expect((await accountOf(server, store.email)).account).toMatchObject(FREE);
});

test('a plan that Shopify does not bill is left alone, and not sold twice', async ({
  server,
  store,
}) => {
  const { submit } = await installShopifyApp(server, store);
  const { user } = await accountOf(server, store.email);
  await server.setPlan(user, 'studio', { planSource: 'store' });
  await submit('subscribe', { planId: 'creator', period: 'monthly' });
  expect(store.charges).toEqual([]);
  store.uninstall();
  await store.webhook('app/uninstalled');
  expect((await accountOf(server, store.email)).account.plan).toBe('studio');
});

test("an account's second shop neither pays nor ends the plan", async ({
  server,
  store,
  otherStore,
}) => {
  await installShopifyApp(server, store);
  await subscribe(server, store, 'creator');
  otherStore.domain = 'wool.test';
  otherStore.email = store.email;
  expect((await installShopifyApp(server, otherStore)).page).toContain(
    'not billed through this shop',
  );
  otherStore.uninstall();
  await otherStore.webhook('app/uninstalled');
  const { account, sites } = await accountOf(server, store.email);
  expect([account.plan, sites.length]).toEqual(['creator', 2]);
});

test('a development store gets no free plan by default', async ({ server, store }) => {
  store.isDevelopmentStore = true;
  const { submit } = await installShopifyApp(server, store);
  const { status, page } = await submit('subscribe', { planId: 'studio', period: 'monthly' });
  await settle(server);
  expect([status, store.charges]).toEqual([409, []]);
  expect(page).toContain('would not bill');
});

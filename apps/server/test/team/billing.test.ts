import type { Account, Me, Offer, Page, Site } from '@live-chat/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { isLocalAddress, isLocalCall } from '../../src/billing/local-address';
import { setPlan } from '../../src/billing/set-plan';
import { setPlanByHand } from '../../src/billing/set-plan-by-hand';
import { DAY_MS, isoAfter, MINUTE_MS } from '../../src/time';
import { connectMember, connectVisitor } from '../support/chat-clients';
import { addTeammate, openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const SOON = { timeout: 20_000 };

async function start(env = {}) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  const user = await server.signIn();
  const token = user.sessionToken;
  return {
    server,
    user,
    buy: (planId = 'creator', period = 'monthly') =>
      server.request<Account>('POST', '/billing/purchase', { token, body: { planId, period } }),
    restore: () => server.request<Account>('POST', '/billing/restore', { token }),
    offers: async () => (await server.call<Page<Offer>>('GET', '/billing/offers', { token })).items,
    plan: async () => (await server.call<Me>('GET', '/me', { token })).account.plan,
  };
}

const daysLeft = ({ planPeriodEnd }: Account) =>
  Math.round((Date.parse(planPeriodEnd ?? '') - Date.now()) / DAY_MS);

test('a purchase grants its plan for its period, and a repeat adds nothing', async () => {
  const { buy, offers, plan } = await start();
  expect((await offers()).map(({ planId, period }) => `${planId} ${period}`)).toEqual([
    'creator monthly',
    'creator yearly',
    'studio monthly',
    'studio yearly',
  ]);
  await buy();
  const { body } = await buy();
  expect(body).toMatchObject({ plan: 'creator', planSource: 'store' });
  expect(daysLeft(body)).toBe(31);
  expect(daysLeft((await buy('studio', 'yearly')).body)).toBe(366);
  expect((await buy('free')).error?.code).toBe('invalid_input');
  expect(await plan()).toBe('studio');
});

test.each([
  [{ PUBLIC_URL: 'https://chat.shop.com' }, false],
  [{ PUBLIC_URL: 'https://chat.shop.com', TEST_PURCHASES: 'true' }, true],
  [{ TEST_PURCHASES: 'false' }, false],
])('with %j, test purchases are granted: %s', async (env, isGranted) => {
  const { buy, offers, plan } = await start(env);
  expect((await buy()).status).toBe(isGranted ? 200 : 403);
  expect(await offers()).toHaveLength(isGranted ? 4 : 0);
  expect(await plan()).toBe(isGranted ? 'creator' : 'free');
});

test.each([
  ['http://localhost:3000', true],
  ['http://127.0.0.1:3000', true],
  ['http://[::1]:3000', true],
  ['http://192.168.1.20:3000', true],
  ['https://localhost.shop.com', false],
  ['https://notlocalhost', false],
  ['https://127.0.0.1.shop.com', false],
  ['http://93.184.216.34', false],
])('%s is a local address: %s', (url, isLocal) => {
  expect(isLocalAddress(url)).toBe(isLocal);
});

test.each(['forwarded', 'x-forwarded-for', 'x-real-ip'])(
  'with no PUBLIC_URL, a call that a proxy marks with %s buys nothing',
  async (header) => {
    const { server, user, plan } = await start();
    const call = { token: user.sessionToken, headers: { [header]: '127.0.0.1' } };
    const body = { planId: 'studio', period: 'monthly' };
    expect((await server.request('POST', '/billing/purchase', { ...call, body })).status).toBe(403);
    expect((await server.request('POST', '/billing/restore', call)).status).toBe(403);
    expect(await server.call('GET', '/billing/offers', call)).toMatchObject({ items: [] });
    expect(await plan()).toBe('free');
  },
);

test.each([
  ['::ffff:192.168.1.21', true],
  ['::ffff:93.184.216.34', false],
  ['2606:2800:220:1::1', false],
])('a call from %s is local: %s', (ip, isLocal) => {
  expect(isLocalCall({ ip, headers: {} })).toBe(isLocal);
});

test('restore grants the latest purchase again, while it runs', async () => {
  const { server, user, buy, restore } = await start();
  expect((await restore()).error?.code).toBe('not_found');
  const { body: bought } = await buy('studio');
  await server.setPlan(user, 'free', { planSource: 'none', planPeriodEnd: null });
  expect((await restore()).body).toEqual(bought);

  server.advanceClock(31 * DAY_MS);
  const { sessionToken: token } = await server.signIn(user.email);
  expect((await server.request('POST', '/billing/restore', { token })).status).toBe(404);
});

test('a plan that Shopify bills is changed by nothing else', async () => {
  const { server, user, buy, restore, plan } = await start();
  await buy('creator');
  await server.setPlan(user, 'studio', { planSource: 'shopify', planPeriodEnd: null });
  expect([(await buy()).status, (await restore()).status]).toEqual([403, 403]);
  await expect(setPlanByHand(server.context.settings, [user.email, 'free'])).rejects.toThrow(
    'Shopify',
  );
  expect(await plan()).toBe('studio');
});

test('the end of a period reaches open sockets, also after a restart', async () => {
  const { server } = await start();
  const shop = await openShop(server);
  const { mateUser } = await addTeammate(server, shop);
  const newer = await server.createSite(shop.user);
  const planPeriodEnd = isoAfter(server.context.now(), 5 * MINUTE_MS);
  await setPlan(server.context, shop.user.accountId, {
    plan: 'studio',
    planSource: 'store',
    planPeriodEnd,
  });
  await server.restart();
  const mate = await connectMember(server, mateUser);
  const owner = await connectMember(server, shop.user);
  const visitor = await connectVisitor(server, shop.site);
  const { conversationId } = await (await connectVisitor(server, newer)).send('history');

  server.advanceClock(5 * MINUTE_MS);
  await expect.poll(() => mate.received('sites:update'), SOON).toHaveLength(1);
  await visitor.send('after the end');
  await mate.settle();
  expect(mate.received('message:new')).toEqual([]);

  const { items } = await owner.get<Page<Site>>('/sites');
  expect(items.map(({ readOnly }) => readOnly)).toEqual([false, true]);
  expect(await owner.messages(conversationId)).toMatchObject([{ text: 'history' }]);
  expect(await owner.trySend('hi', { conversationId })).toMatchObject({
    error: { code: 'site_read_only' },
  });
  await expect(connectVisitor(server, newer)).rejects.toThrow('site_read_only');
  await server.call('DELETE', `/sites/${newer.id}`, { token: shop.user.sessionToken });
});

test('members are told when a reply uses the last of the quota, and not before', async () => {
  const server = await startTestServer({
    agent: { answer: () => Promise.resolve({ type: 'reply', text: 'Yes' }) },
    agentTiming: { gatherMs: 0 },
  });
  onTestFinished(() => server.close());
  const shop = await openShop(server, { hasAgent: true });
  await server.setPlan(shop.user, 'studio', { agentRepliesUsed: 4998 });
  const { mate } = await addTeammate(server, shop);

  await shop.visitor.send('One?');
  await expect.poll(() => mate.received('message:new'), SOON).toHaveLength(2);
  await mate.settle();
  expect(mate.received('sites:update')).toEqual([]);
  await shop.visitor.send('Two?');
  await expect.poll(() => mate.received('sites:update'), SOON).toHaveLength(1);
  expect(await mate.get('/sites')).toMatchObject({
    items: [{ agentStanding: 'agent_quota_spent' }],
  });
});

test('the operator sets a plan beside a running server', async () => {
  const { server, user, plan } = await start({ TEST_PURCHASES: 'false' });
  const run = (...words: string[]) => setPlanByHand(server.context.settings, words);
  const owner = await connectMember(server, user);
  expect(await run(user.email.toUpperCase(), 'studio', '2999-01-01')).toBe(
    `${user.email} is on studio until 2999-01-01T00:00:00.000Z.`,
  );
  await expect.poll(() => owner.received('sites:update'), SOON).toHaveLength(1);

  await expect(run(user.email, 'gold')).rejects.toThrow('Usage');
  await expect(run(user.email, 'creator', '2001-01-01')).rejects.toThrow('must lie ahead');
  await expect(run('nobody@example.com', 'creator')).rejects.toThrow('Nobody has signed in');
  expect(await plan()).toBe('studio');
});

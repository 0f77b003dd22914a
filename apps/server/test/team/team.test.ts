import { randomUUID } from 'node:crypto';
import {
  MAX_PENDING_INVITES,
  type Conversation,
  type Invite,
  type Membership,
  type Page,
} from '@live-chat/protocol';
import { afterAll, expect, test } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time';
import type { TestUser } from '../support/api-client';
import { connectMember, connectVisitor } from '../support/chat-clients';
import { addTeammate, openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const as = (user: TestUser, body?: object) => ({ token: user.sessionToken, body });
const invite = (owner: TestUser, siteIds: string[] = []) =>
  server.call<Invite>('POST', '/invites', as(owner, { siteIds }));
const accept = (user: TestUser, { token }: { token: string }) =>
  server.request<Membership>('POST', '/invites/accept', as(user, { token }));
const list = async <Item>(user: TestUser, path: string) =>
  (await server.call<Page<Item>>('GET', path, as(user))).items;
const inboxOf = async (user: TestUser) =>
  (await list<Conversation>(user, '/conversations')).map(({ lastMessage }) => lastMessage.text);

test('an invite gives its sites once, on a socket that is already open', async () => {
  const { user, site, visitor } = await openShop(server);
  const other = await connectVisitor(server, await server.createSite(user));
  const tom = await server.signIn();
  const toms = await connectMember(server, tom);
  const link = await invite(user, [site.id, site.id]);
  expect(await list(user, '/invites')).toEqual([link]);
  expect(await server.call('POST', '/invites/preview', as(tom, link))).toEqual({
    accountId: user.accountId,
    ownerEmail: user.email,
    siteNames: [site.name],
  });

  expect((await accept(tom, link)).body).toMatchObject({
    accountId: user.accountId,
    userId: tom.id,
    role: 'member',
    siteIds: [site.id],
    suspended: false,
  });
  await expect.poll(() => toms.received('sites:update')).toHaveLength(1);
  await other.send('not yours');
  await visitor.send('yours');
  await toms.settle();
  expect(toms.received('message:new').map(({ text }) => text)).toEqual(['yours']);

  expect((await accept(await server.signIn(), link)).error?.code).toBe('invite_invalid');
  expect(await list(user, '/invites')).toEqual([]);
});

test('one Inbox holds a user’s own account and those that they joined', async () => {
  const shops = [await openShop(server), await openShop(server), await openShop(server)];
  const { user } = shops[0];
  for (const shop of shops.slice(1)) await accept(user, await invite(shop.user, [shop.site.id]));
  for (const [index, { visitor }] of shops.entries()) await visitor.send(`shop ${index}`);
  expect((await inboxOf(user)).sort()).toEqual(['shop 0', 'shop 1', 'shop 2']);
  expect(await list(user, '/memberships')).toHaveLength(3);
  expect(await list(user, '/members')).toMatchObject([{ userId: user.id, role: 'owner' }]);
});

test('the link’s page leads to website and app, and spends nothing', async () => {
  const { user } = await openShop(server);
  const link = await invite(user);
  const page = await server.call<string>('GET', link.url);
  expect(page).toContain(`href="/app/invite/${link.token}"`);
  expect(page).toContain(`href="livechat://invite?token=${link.token}&amp;server=http`);
  expect((await accept(await server.signIn(), link)).status).toBe(200);
  expect(await server.request('GET', link.url)).toMatchObject({
    status: 410,
    body: expect.stringContaining('Invite no longer valid'),
  });
  const rows = await server.context.db.selectFrom('invites').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(link.token);
});

test('only its owner revokes an invite, and cannot spend it by opening it', async () => {
  const { user } = await openShop(server);
  const tom = await server.signIn();
  const link = await invite(user);
  expect((await accept(user, link)).error?.code).toBe('conflict');
  expect((await server.request('DELETE', `/invites/${link.id}`, as(tom))).status).toBe(404);
  await server.call('DELETE', `/invites/${link.id}`, as(user));
  expect((await accept(tom, link)).error?.code).toBe('invite_invalid');
  expect((await accept(tom, { token: 'made-up' })).error?.code).toBe('invite_invalid');
});

test('people who race for one invite get one seat between them', async () => {
  const { user } = await openShop(server);
  const link = await invite(user);
  const people = await Promise.all([1, 2, 3, 4].map(() => server.signIn()));
  const answers = await Promise.all(people.map((person) => accept(person, link)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
});

test('people who race for the seats stop at five, and the rest keep their invites', async () => {
  const { user } = await openShop(server);
  const tries = await Promise.all(
    Array.from({ length: 7 }, async () => [await server.signIn(), await invite(user)] as const),
  );
  const answers = await Promise.all(tries.map(([person, link]) => accept(person, link)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 200, 200, 200, 402, 402, 402]);
  expect(await list(user, '/members')).toHaveLength(5);
  expect(await list(user, '/invites')).toHaveLength(3);
  await expect(invite(user)).rejects.toThrow('plan_limit');
});

test.each(['free', 'creator'] as const)('%s has no seat to invite to', async (plan) => {
  const user = await server.signIn();
  await server.setPlan(user, plan);
  await expect(invite(user)).rejects.toThrow('plan_limit');
});

test('pending invites are capped', async () => {
  const { user } = await openShop(server);
  await Promise.all(Array.from({ length: MAX_PENDING_INVITES }, () => invite(user)));
  await expect(invite(user)).rejects.toThrow('Revoke one');
});

test('a second invite adds sites to a member', async () => {
  const shop = await openShop(server);
  const { mateUser } = await addTeammate(server, shop);
  const second = await server.createSite(shop.user);
  const { body } = await accept(mateUser, await invite(shop.user, [second.id]));
  expect(body.siteIds.sort()).toEqual([shop.site.id, second.id].sort());
});

test('nobody hands out a site or changes a member that is not theirs', async () => {
  const [shop, stranger] = [await openShop(server), await openShop(server)];
  const { mateUser } = await addTeammate(server, shop);
  const assign = async (caller: TestUser, { id }: { id: string }, siteIds: string[]) =>
    (await server.request('PATCH', `/members/${id}`, as(caller, { siteIds }))).status;

  await expect(invite(shop.user, [stranger.site.id])).rejects.toThrow('not_found');
  expect(await assign(shop.user, mateUser, [stranger.site.id])).toBe(404);
  expect(await assign(shop.user, { id: randomUUID() }, [])).toBe(404);
  expect(await assign(stranger.user, mateUser, [])).toBe(404);
  expect(await assign(mateUser, mateUser, [])).toBe(403);
  expect((await server.request('DELETE', `/members/${shop.user.id}`, as(mateUser))).status).toBe(
    404,
  );
  expect((await server.request('DELETE', `/members/${shop.user.id}`, as(shop.user))).status).toBe(
    403,
  );
  expect(await list(mateUser, '/sites')).toMatchObject([{ id: shop.site.id }]);
});

test.each([
  ['PATCH', { siteIds: [] }],
  ['DELETE', undefined],
])('after %s of a member, their open socket hears no more', async (method, body) => {
  const shop = await openShop(server);
  const { mate, mateUser } = await addTeammate(server, shop);
  const told = new Promise((resolve) => mate.socket.once('sites:update', resolve));
  await server.call(method, `/members/${mateUser.id}`, as(shop.user, body));
  await told;
  await shop.visitor.send('private');
  await mate.settle();
  expect(mate.received('message:new')).toEqual([]);
  expect(await inboxOf(mateUser)).toEqual([]);
});

test('a downgrade suspends members, and an upgrade gives them their sites back', async () => {
  const shop = await openShop(server);
  const { mateUser } = await addTeammate(server, shop);
  await shop.visitor.send('hi');
  await server.setPlan(shop.user, 'creator');
  expect(await list(shop.user, '/members')).toMatchObject([
    { suspended: false },
    { suspended: true, siteIds: [shop.site.id] },
  ]);
  expect(await inboxOf(mateUser)).toEqual([]);
  await server.setPlan(shop.user, 'studio');
  expect(await inboxOf(mateUser)).toEqual(['hi']);
});

test('an invite lasts seven days', async () => {
  const { user } = await openShop(server);
  const [early, late] = [await invite(user), await invite(user)];
  server.advanceClock(7 * DAY_MS - MINUTE_MS);
  expect((await accept(await server.signIn(), early)).status).toBe(200);
  server.advanceClock(MINUTE_MS);
  expect((await accept(await server.signIn(), late)).error).toEqual({
    code: 'invite_invalid',
    message: 'Invite no longer valid',
  });
});

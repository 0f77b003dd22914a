import { afterAll, expect, test } from 'vitest';
import { connectMember, connectVisitor, VisitorPeer } from '../support/chat-clients';
import { addTeammate, openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

test("the visitor's typing reaches the team, stores nothing and clears when the tab closes", async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  const before = await owner.conversation(conversationId);
  visitor.socket.emit('typing', { active: true });
  const typing = {
    conversationId,
    active: true,
    sender: 'visitor',
    memberId: null,
    memberName: null,
  };
  await expect.poll(() => owner.received('typing')).toEqual([typing]);
  expect(await owner.conversation(conversationId)).toEqual(before);

  visitor.socket.disconnect();
  await expect.poll(() => owner.received('typing')).toEqual([typing, { ...typing, active: false }]);
});

test("a member's typing reaches the visitor, and teammates by name, but not their own devices", async () => {
  const shop = await openShop(server);
  const { mate } = await addTeammate(server, shop);
  const tablet = await connectMember(server, shop.user);
  const { conversationId } = await shop.visitor.send('hi');
  shop.owner.socket.emit('typing', { conversationId, active: true });

  await expect
    .poll(() => mate.received('typing'))
    .toMatchObject([{ memberId: shop.user.id, memberName: expect.any(String) }]);
  await expect
    .poll(() => shop.visitor.received('typing'))
    .toMatchObject([{ sender: 'member', memberId: null }]);
  shop.owner.socket.emit('typing', { conversationId, active: false });
  await expect
    .poll(() => shop.visitor.received('typing'))
    .toMatchObject([{ active: true }, { active: false }]);
  await tablet.settle();
  expect(tablet.received('typing')).toEqual([]);
});

test('seen moves only forward, stops at the last entry and clears unread on every device', async () => {
  const { owner, visitor, user } = await openShop(server);
  const tablet = await connectMember(server, user);
  const [{ conversationId }] = await Promise.all(['a', 'b', 'c'].map((text) => visitor.send(text)));
  await owner.send('A reply reads nothing', { conversationId });
  const see = async (seq: number) => {
    owner.socket.emit('seen', { conversationId, seq });
    await owner.settle();
    await tablet.settle();
    const { seenByTeamSeq, unreadForTeam } = tablet.received('conversation:update').at(-1);
    return [seenByTeamSeq, unreadForTeam];
  };

  expect(await see(0)).toEqual([0, 3]);
  expect(await see(2)).toEqual([2, 1]);
  expect(await see(1)).toEqual([2, 1]);
  expect(await see(99)).toEqual([4, 0]);
  await visitor.send('d');
  expect(await see(4)).toEqual([4, 1]);
  expect(visitor.received('seen')).toEqual(
    [2, 4].map((seq) => ({ conversationId, seq, by: 'team' })),
  );
});

test('the team learns what the visitor has seen', async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  await owner.send('Hello', { conversationId });
  for (const seq of [50, 1]) visitor.socket.emit('seen', { seq });
  await visitor.settle();
  await owner.settle();

  expect(owner.received('seen')).toEqual([{ conversationId, seq: 2, by: 'visitor' }]);
  expect(await owner.conversation(conversationId)).toMatchObject({
    seenByVisitorSeq: 2,
    seenByVisitorAt: expect.any(String),
    unreadForTeam: 1,
  });
});

test('a visitor is online until their last tab closes, which does not reorder the Inbox', async () => {
  const { owner, visitor, site } = await openShop(server);
  const tab = await new VisitorPeer(server, visitor.token).connect();
  const { conversationId } = await visitor.send('hi');
  server.advanceClock(1000);
  await (await connectVisitor(server, site)).send('Later');
  tab.socket.emit('typing', { active: true });
  await expect.poll(() => owner.received('typing')).toHaveLength(1);
  tab.socket.disconnect();
  await expect.poll(() => owner.received('typing')).toHaveLength(2);
  await owner.settle();
  const before = await owner.conversation(conversationId);
  expect(before.visitor.online).toBe(true);

  visitor.socket.disconnect();
  await expect
    .poll(() => owner.received('conversation:update').at(-1))
    .toMatchObject({ id: conversationId, version: before.version + 1, visitor: { online: false } });
  expect((await owner.get('/conversations')).items[1]).toEqual(
    owner.received('conversation:update').at(-1),
  );
});

test("a visitor's name, email and page reach the team, whenever they are given", async () => {
  const { owner, visitor } = await openShop(server);
  const change = (body: object) =>
    server.request('PATCH', '/visitor/me', { token: visitor.token, body });
  expect((await change({ name: ' Ana ' })).body).toEqual({
    visitor: { name: 'Ana', email: null, language: 'en' },
    conversation: null,
  });
  const { conversationId } = await visitor.send('hi');
  const { version } = await owner.conversation(conversationId);
  const details = { email: 'Ana@Example.com', pageUrl: 'https://shop.test/cart' };
  await change(details);
  await change(details);
  for (const bad of [{ email: 'nope' }, { pageUrl: 'javascript:alert(1)' }, { name: 'a\0' }]) {
    expect((await change(bad)).error?.code).toBe('invalid_input');
  }
  await owner.settle();

  const fresh = await owner.conversation(conversationId);
  expect(owner.received('conversation:update').at(-1)).toEqual(fresh);
  expect(fresh).toMatchObject({
    version: version + 1,
    visitor: { name: 'Ana', email: 'ana@example.com', currentPageUrl: details.pageUrl },
  });
});

import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { connectMember, connectVisitor, VisitorPeer } from '../support/chat-clients';
import { addTeammate, openShop, transcript } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

const refusal = (code: string) => ({ ok: false, error: { code } });

test('a first message opens the conversation, and the reply comes back', async () => {
  const { owner, visitor, user, site } = await openShop(server);
  expect((await visitor.state()).conversation).toBeNull();
  expect(await visitor.messages()).toEqual({ items: [], nextCursor: null, revision: 0 });

  const hi = await visitor.send('hi');
  const { conversationId } = hi;
  const reply = await owner.send('Hello!', { conversationId });
  await visitor.settle();

  expect([hi.seq, reply.seq]).toEqual([1, 2]);
  expect(owner.received('message:new')).toEqual([hi, reply]);
  expect(visitor.received('message:new')).toEqual([
    hi,
    { ...reply, memberId: null, memberName: null },
  ]);
  expect(await owner.conversation(conversationId)).toMatchObject({
    siteId: site.id,
    state: 'human',
    assignee: { id: user.id },
    unreadForTeam: 1,
    lastMessage: { seq: 2, sender: 'member', text: 'Hello!' },
    visitor: { language: 'en', online: true },
  });
});

test('sends made at once keep their order and leave no gap', async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  const numbers = Array.from({ length: 300 }, (_, index) => String(index));
  await Promise.all(
    numbers.flatMap((text) => [visitor.send(text), owner.send(text, { conversationId })]),
  );
  await Promise.all([owner.settle(), visitor.settle()]);

  for (const peer of [owner, visitor]) {
    const live = peer.received('message:new');
    expect(live.map(({ seq }) => seq)).toEqual(
      Array.from({ length: 601 }, (_, index) => index + 1),
    );
    for (const sender of ['visitor', 'member']) {
      expect(
        live
          .slice(1)
          .filter((message) => message.sender === sender)
          .map(({ text }) => text),
      ).toEqual(numbers);
    }
  }
});

test('a resend returns the stored message and has no further effect', async () => {
  const { owner, visitor } = await openShop(server);
  const clientId = randomUUID();
  const [first, inSameBatch] = await Promise.all([
    visitor.send('hi', { clientId }),
    visitor.send('hi', { clientId }),
  ]);
  const before = await owner.conversation(first.conversationId);
  const later = await visitor.send('other words', { clientId });
  await owner.settle();

  expect([inSameBatch, later]).toEqual([first, first]);
  expect(owner.received('message:new')).toEqual([first]);
  expect(await owner.conversation(first.conversationId)).toEqual(before);
  expect(before.unreadForTeam).toBe(1);
});

test('a reply resent over HTTP is stored once and does not reopen the conversation', async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  const reply = await owner.send('Bye', { conversationId });
  await owner.act(conversationId, 'close');

  const body = { clientId: reply.clientId, text: 'Bye' };
  expect(
    await server.call('POST', `/conversations/${conversationId}/messages`, {
      token: owner.token,
      body,
    }),
  ).toEqual(reply);
  expect(transcript(await owner.messages(conversationId))).toEqual([
    'visitor: hi',
    'member: Bye',
    '→ closed',
  ]);
});

test('a client id belongs to one sender in one conversation', async () => {
  const shop = await openShop(server);
  const { mate } = await addTeammate(server, shop);
  const other = await connectVisitor(server, shop.site);
  const { conversationId, clientId } = await shop.visitor.send('one');
  await shop.owner.send('two', { conversationId, clientId });
  await mate.send('three', { conversationId, clientId });

  expect((await other.send('elsewhere', { clientId })).text).toBe('elsewhere');
  expect(transcript(await mate.messages(conversationId))).toEqual([
    'visitor: one',
    'member: two',
    'member: three',
  ]);
});

test('access is checked first, then for a duplicate, then the other refusals', async () => {
  const shop = await openShop(server);
  const second = await server.createSite(shop.user);
  const { mate, mateUser } = await addTeammate(server, { ...shop, site: second });
  shop.owner.socket.disconnect();
  const owner = await connectMember(server, shop.user);
  const visitor = await connectVisitor(server, second);
  const { conversationId } = await visitor.send('hi');
  const { clientId } = await mate.send('Hello', { conversationId });
  const stored = await owner.send('Welcome', { conversationId });

  await server.setMember(shop.user, mateUser, []);
  expect(await mate.trySend('Hello', { conversationId, clientId })).toMatchObject(
    refusal('not_found'),
  );

  await server.setPlan(shop.user, 'free');
  expect(await owner.send('x'.repeat(5000), { conversationId, clientId: stored.clientId })).toEqual(
    stored,
  );
  expect(await owner.trySend('More', { conversationId })).toMatchObject(refusal('site_read_only'));
  expect(await visitor.trySend('More')).toMatchObject(refusal('site_read_only'));
  expect((await owner.act(conversationId, 'close')).error?.code).toBe('site_read_only');
  expect(await owner.messages(conversationId)).toHaveLength(3);
});

test('a refused send takes no number and fails no neighbour', async () => {
  const { owner, visitor } = await openShop(server);
  const acks = await Promise.all([
    visitor.trySend('x'.repeat(4001)),
    visitor.trySend('x'.repeat(4000)),
    visitor.trySend('lost file', { attachments: [{ key: 'gone' }] }),
    owner.trySend('nobody', { conversationId: randomUUID() }),
    visitor.trySend('last'),
  ]);
  expect(acks.map((ack) => (ack.ok ? ack.message.seq : ack.error.code))).toEqual([
    'text_too_long',
    1,
    'attachment_missing',
    'not_found',
    2,
  ]);
});

test('two tabs that write first at the same moment make one conversation', async () => {
  const { owner, visitor } = await openShop(server);
  const tab = await new VisitorPeer(server, visitor.token).connect();
  await Promise.all([visitor.send('a'), tab.send('b')]);
  await Promise.all([visitor.settle(), tab.settle()]);

  expect(await owner.get('/conversations')).toMatchObject({ items: [{ lastSeq: 2 }] });
  expect(tab.received('message:new')).toHaveLength(2);
  expect(tab.received('message:new')).toEqual(visitor.received('message:new'));
});

test("an attachment is the sender's own upload, and then both sides may fetch it", async () => {
  const { owner, visitor, site } = await openShop(server);
  const stranger = await connectVisitor(server, site);
  const file = await server.upload(visitor.token);
  const attachments = [{ key: file.key }];

  expect(await stranger.trySend('', { attachments })).toMatchObject(refusal('attachment_missing'));
  const message = await visitor.send('', { attachments });
  expect(message.attachments).toEqual([file]);
  expect((await owner.conversation(message.conversationId)).lastMessage.attachment).toBe('file');
  expect((await server.request('GET', `/uploads/${file.key}`, { token: owner.token })).status).toBe(
    200,
  );
});

test('text is kept exactly, and its preview is one whole line', async () => {
  const { owner, visitor } = await openShop(server);
  const text = `<b>'";--\n${'x'.repeat(130)}😀 مرحبا`;
  const { conversationId } = await visitor.send(text);

  expect((await owner.messages(conversationId))[0]?.text).toBe(text);
  expect((await owner.conversation(conversationId)).lastMessage.text).toBe(
    `<b>'";-- ${'x'.repeat(130)}`,
  );
});

test('a visitor is never told who on the team wrote or took over', async () => {
  const { owner, visitor, user } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  await owner.act(conversationId, 'close');
  owner.socket.emit('typing', { conversationId, active: true });
  const { memberName } = await owner.send('Hello', { conversationId });
  await expect.poll(() => visitor.received('typing')).toHaveLength(1);

  const shown = JSON.stringify([visitor.log, await visitor.messages(), await visitor.state()]);
  expect(shown).not.toContain(user.id);
  expect(shown).not.toContain(memberName);
});

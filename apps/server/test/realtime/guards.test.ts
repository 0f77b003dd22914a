import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { RATE_LIMITS } from '../../src/http/rate-limits';
import { authenticate } from '../../src/identity/callers';
import { connectMember, connectVisitor, MemberPeer, VisitorPeer } from '../support/chat-clients';
import { addTeammate, openShop, transcript } from '../support/shop';
import { startTestServer } from '../support/test-server';

const logged: string[] = [];
const server = await startTestServer({ logStream: { write: (line) => logged.push(line) } });
afterAll(() => server.close());

const unauthorized = { data: { code: 'unauthorized' } };

test('a socket needs a token of its own kind', async () => {
  const { user, visitor } = await openShop(server);
  for (const token of [undefined, { a: 1 }, 'nonsense', user.refreshToken, visitor.token]) {
    await expect(
      new MemberPeer(server, { ...user, sessionToken: token }).connect(),
    ).rejects.toMatchObject(unauthorized);
  }
  await expect(new VisitorPeer(server, user.sessionToken).connect()).rejects.toMatchObject(
    unauthorized,
  );
});

test('a visitor session needs a listed origin', async () => {
  const { site } = await openShop(server);
  const body = { publicKey: site.publicKey, pageUrl: 'https://shop.test/', language: 'en' };
  for (const headers of [{}, { origin: 'https://other.test' }]) {
    expect((await server.request('POST', '/visitor/sessions', { body, headers })).error?.code).toBe(
      'origin_not_listed',
    );
  }
});

test("a visitor can neither hear nor write in another's conversation", async () => {
  const { owner, visitor, site } = await openShop(server);
  const stranger = await connectVisitor(server, site);
  const { conversationId } = await visitor.send('hi');
  stranger.socket.emit('seen', { conversationId, seq: 1 });
  expect(await stranger.trySend('Boo', { conversationId })).toMatchObject({
    error: { code: 'not_found' },
  });
  await stranger.settle();

  expect(stranger.log).toEqual([]);
  expect(await owner.conversation(conversationId)).toMatchObject({
    lastSeq: 1,
    seenByVisitorSeq: 0,
  });
});

test('junk is refused, with or without a callback, and the socket goes on working', async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  const good = { conversationId, clientId: randomUUID(), text: 'Fine' };
  const junk = [
    ...fc.sample(fc.jsonValue({ maxDepth: 3 }), { seed: 1, numRuns: 100 }),
    undefined,
    Buffer.from('bytes'),
    ...[
      { clientId: '1' },
      { text: ' ' },
      { text: 'a\0' },
      { text: '\ud83d' },
      { text: 5 },
      { attachments: [null] },
      { conversationId: [] },
      { text: '', seq: 2 ** 40, active: 1 },
    ].map((fault) => ({ ...good, ...fault })),
  ];
  for (const { socket } of [owner, visitor]) {
    for (const input of junk) {
      for (const event of ['message:send', 'typing', 'seen', 'unknown', 'error'])
        socket.emit(event, input, 'no callback');
      expect(await socket.emitWithAck('message:send', input)).toMatchObject({
        ok: false,
        error: { code: 'invalid_input' },
      });
    }
    expect(await socket.emitWithAck('message:send')).toMatchObject({ ok: false });
    socket.emit('message:send', good);
  }
  await visitor.settle();

  expect(transcript(await owner.messages(conversationId))).toEqual([
    'visitor: hi',
    'member: Fine',
    'visitor: Fine',
  ]);
  expect(logged).toEqual([]);
});

test('an open socket follows its sites as they are lost and gained', async () => {
  const shop = await openShop(server);
  const { mate, mateUser } = await addTeammate(server, shop);
  await shop.visitor.send('Before');
  await server.setMember(shop.user, mateUser, []);
  await expect.poll(() => mate.received('sites:update')).toHaveLength(1);
  await shop.visitor.send('Meanwhile');
  await server.setMember(shop.user, mateUser, [shop.site.id]);
  await expect.poll(() => mate.received('sites:update')).toHaveLength(2);
  await shop.visitor.send('After');
  await (await connectVisitor(server, await server.createSite(mateUser))).send('On a new site');
  await mate.settle();

  expect(mate.received('message:new').map(({ text }) => text)).toEqual([
    'Before',
    'After',
    'On a new site',
  ]);
});

test("signing out ends that session's socket and no other", async () => {
  const { owner, user, visitor } = await openShop(server);
  const tablet = await connectMember(server, await server.signIn(user.email));
  await server.call('POST', '/auth/sign-out', { body: { refreshToken: user.refreshToken } });
  await visitor.send('hi');

  await expect.poll(() => owner.socket.connected).toBe(false);
  await expect.poll(() => tablet.received('message:new')).toHaveLength(1);
  expect(owner.received('message:new')).toEqual([]);
  await expect(owner.connect()).rejects.toMatchObject(unauthorized);
});

test('a socket ends with its token', async () => {
  const user = await server.signIn();
  const { sessionId } = await authenticate(server.context, user.sessionToken, ['user']);
  const { token } = await server.context.signer.sign('session', { sessionId }, 4000);
  const member = await connectMember(server, { ...user, sessionToken: token });
  await expect.poll(() => member.socket.connected).toBe(false);
});

test('a flooding visitor is told when to retry, and holds up no one else', async ({
  onTestFinished,
}) => {
  const limited = await startTestServer({ env: { RATE_LIMITS: 'on' } });
  onTestFinished(() => limited.close());
  const { visitor, site } = await openShop(limited);
  const { max, timeWindow } = RATE_LIMITS.visitorEvents;
  await Promise.all(Array.from({ length: max }, () => visitor.send('spam')));
  const tab = await new VisitorPeer(limited, visitor.token).connect();

  expect(await tab.trySend('spam')).toMatchObject({
    error: { code: 'rate_limited', retryAfterMs: expect.any(Number) },
  });
  expect((await (await connectVisitor(limited, site)).trySend('hi')).ok).toBe(true);
  limited.advanceClock(timeWindow);
  expect((await tab.trySend('Sorry')).ok).toBe(true);
});

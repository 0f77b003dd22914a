import type { Conversation, SignedLink } from '@live-chat/protocol';
import { expect, test } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import {
  connectMember,
  connectVisitor,
  VisitorPeer,
} from '../../apps/server/test/support/chat-clients';
import { createTestStorage, type TestStorage } from '../../apps/server/test/support/test-storage';
import { postgres } from '../../scripts/services/postgres';
import { seaweedfs } from '../../scripts/services/seaweedfs';
import { startService, type RunningService } from '../../scripts/services/service';
import { listenOnFreePort } from '../support/loopback';
import { NetworkLink } from '../support/network-link';
import { ServerProcess } from '../support/server-process';

test.describe.configure({ mode: 'default' });

let services: [database: RunningService, files: RunningService];
let storage: TestStorage;
let nodes: ServerProcess[];

test.beforeAll(async () => {
  test.setTimeout(600_000);
  services = [await startService(postgres), await startService(seaweedfs)];
});
test.afterAll(() => Promise.all(services.map(({ stop }) => stop())));

test.beforeEach(async () => {
  storage = await createTestStorage(services[0].env.TEST_DATABASE_URL);
  nodes = [];
});
test.afterEach(async () => {
  await Promise.all(nodes.map((node) => node.close()));
  await storage.remove();
});

async function startNode(settings: Record<string, string> = {}) {
  const node = await ServerProcess.start({
    DATABASE_URL: storage.env.DATABASE_URL ?? '',
    ...services[1].env,
    SECRET: 's'.repeat(32),
    RATE_LIMITS: 'off',
    ALLOW_PRIVATE_URLS: 'true',
    LOG_LEVEL: 'silent',
    ...settings,
  });
  nodes.push(node);
  return node;
}

/** The owner is on the first node, and a visitor on the second. */
async function openShop(secondSettings?: Record<string, string>) {
  const [a, b] = await Promise.all([startNode(), startNode(secondSettings)]);
  const user = await a.signIn();
  const site = await a.createSite(user);
  return {
    a,
    b,
    user,
    site,
    owner: await connectMember(a, user),
    visitor: await connectVisitor(b, site),
  };
}

const texts = (messages: { text: string }[]) => messages.map(({ text }) => text);

test('a visitor and an owner on different nodes share messages, typing and files', async () => {
  const { a, b, owner, visitor } = await openShop();
  const lines = Array.from({ length: 50 }, (_, index) =>
    `${index} `.repeat(index % 2 ? 1 : 1200).trim(),
  );
  const [first] = await Promise.all(lines.map((line) => visitor.send(line)));
  const conversationId = first?.conversationId;
  await expect.poll(() => texts(owner.received('message:new'))).toEqual(lines);

  owner.socket.emit('typing', { conversationId, active: true });
  await expect.poll(() => visitor.received('typing')).toMatchObject([{ active: true }]);

  const { key } = await a.upload(owner.token);
  await owner.send('Here it is', { conversationId, attachments: [{ key }] });
  await expect.poll(() => visitor.received('message:new').at(-1)?.text).toBe('Here it is');
  const { url } = await b.call<SignedLink>('GET', `/uploads/${key}`, { token: visitor.token });
  expect(await (await fetch(url)).text()).toBe('hello');
  expect(await readdir(a.dataDir)).not.toContain('uploads');
});

test('killing a node mid-stream loses and doubles nothing', async () => {
  const { a, b, owner, visitor } = await openShop();
  const sends = Array.from({ length: 150 }, (_, index) => ({
    text: `Line ${index}`,
    clientId: randomUUID(),
  }));
  const acknowledged = [];
  for (const { text, clientId } of sends.slice(0, 50))
    acknowledged.push(await visitor.send(text, { clientId }));
  const inFlight = sends
    .slice(50)
    .map(({ text, clientId }) => visitor.send(text, { clientId }).catch(() => null));
  await inFlight[0];
  await b.stop('SIGKILL');

  const returned = await new VisitorPeer(a, visitor.token).connect();
  await Promise.all(sends.slice(50).map(({ text, clientId }) => returned.send(text, { clientId })));
  const stored = await owner.messages(acknowledged[0]?.conversationId ?? '');
  expect(texts(stored)).toEqual(texts(sends));
  expect(stored.slice(0, 50)).toEqual(acknowledged);
  // The survivor cannot know what the dead node left untold, so it has its clients catch up.
  await expect.poll(() => owner.socket.connected).toBe(false);
});

test('a member who is removed on one node is evicted on the other', async () => {
  const { a, b, user, site, owner, visitor } = await openShop();
  const asOwner = { token: user.sessionToken };
  await a.call('POST', '/billing/purchase', {
    ...asOwner,
    body: { planId: 'studio', period: 'monthly' },
  });
  const { token } = await a.call<{ token: string }>('POST', '/invites', {
    ...asOwner,
    body: { siteIds: [site.id] },
  });
  const mateUser = await b.signIn();
  await b.call('POST', '/invites/accept', { token: mateUser.sessionToken, body: { token } });
  const mate = await connectMember(b, mateUser);
  await visitor.send('Before');
  await expect.poll(() => texts(mate.received('message:new'))).toEqual(['Before']);

  const updates = mate.received('sites:update').length;
  await a.call('DELETE', `/members/${mateUser.id}`, asOwner);
  await expect.poll(() => mate.received('sites:update').length).toBeGreaterThan(updates);
  await visitor.send('After');
  await expect.poll(() => texts(owner.received('message:new'))).toEqual(['Before', 'After']);
  await mate.settle();
  expect(texts(mate.received('message:new'))).toEqual(['Before']);
});

test('each job is claimed by one node', async () => {
  const { a, b, user, site } = await openShop();
  const posts: string[] = [];
  const hook = createServer((request, response) => {
    request
      .on('data', (body: Buffer) => posts.push(body.toString()))
      .on('end', () => response.end('ok'));
  });
  const url = `http://127.0.0.1:${await listenOnFreePort(hook)}/`;
  await a.call('POST', '/channels', {
    token: user.sessionToken,
    body: { name: 'Team', url, events: ['visitor_message'] },
  });

  const lines = Array.from({ length: 12 }, (_, index) => `Question ${index}.`);
  await Promise.all(
    lines.map(async (line, index) => (await connectVisitor(index % 2 ? a : b, site)).send(line)),
  );
  const counts = () => lines.map((line) => posts.filter((post) => post.includes(line)).length);
  await expect.poll(counts, { timeout: 60_000 }).not.toContain(0);
  await Promise.all([a.stop(), b.stop()]);
  expect(counts()).toEqual(lines.map(() => 1));
  hook.close();
});

test('a node that loses the database refuses for now, and recovers by itself', async () => {
  const link = await NetworkLink.open();
  const database = new URL(storage.env.DATABASE_URL ?? '');
  link.serverPort = Number(database.port);
  database.port = new URL(link.url).port;
  const { b, user, owner, visitor } = await openShop({ DATABASE_URL: database.href });
  const { conversationId } = await visitor.send('Before');
  await owner.send('Heard', { conversationId });
  await expect.poll(() => texts(visitor.received('message:new'))).toContain('Heard');

  link.cut();
  expect(await visitor.trySend('During')).toMatchObject({ error: { code: 'unavailable' } });
  const read = () =>
    b.request<Conversation>('GET', `/conversations/${conversationId}`, {
      token: user.sessionToken,
    });
  expect((await read()).status).toBe(503);
  await owner.send('Missed', { conversationId });

  link.restore();
  // The node sees that it missed something, and has its clients come back and catch up.
  await expect.poll(() => visitor.socket.connected).toBe(false);
  await (await visitor.connect()).send('After');
  expect(texts((await visitor.messages()).items)).toEqual(['Before', 'Heard', 'Missed', 'After']);
  await b.stop();
  link.close();
});

test('a node with another secret is refused', async () => {
  await startNode();
  await expect(startNode({ SECRET: 'x'.repeat(32) })).rejects.toThrow('ended before it was ready');
});

import type { Channel, ChannelSettings, Page } from '@live-chat/protocol';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time';
import { openShop, type Shop } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';
import { WebhookReceiver } from '../support/webhook-receiver';

let server: TestServer;
let receiver: WebhookReceiver;
let shop: Shop;
let token: string;
beforeEach(async () => {
  server = await startTestServer({ env: { ALLOW_PRIVATE_URLS: 'true' } });
  receiver = await WebhookReceiver.open();
  shop = await openShop(server);
  token = shop.user.sessionToken;
});
afterEach(async () => {
  await server.close();
  receiver.close();
});

const addChannel = (settings: Partial<ChannelSettings> = {}) =>
  server.call<Channel>('POST', '/channels', { token, body: { url: receiver.url, ...settings } });
const lastResult = async () =>
  (await server.call<Page<Channel>>('GET', '/channels', { token })).items[0]?.lastResult;
const waiting = () => server.context.db.selectFrom('channelPosts').selectAll().execute();
const drained = () => expect.poll(waiting).toEqual([]);

describe('a channel', () => {
  it("posts what its account's visitors write, in order and with a link", async () => {
    await addChannel();
    await (await openShop(server)).visitor.send('To another shop');
    const { conversationId } = await shop.visitor.send('Hello');
    await shop.owner.send('Hi', { conversationId });
    await shop.visitor.send('Do you ship');
    await drained();

    expect(receiver.posts).toEqual([
      'New conversation · Test shop / Visitor: Hello',
      'New message · Test shop / Visitor: Do you ship',
    ]);
    expect(receiver.texts[0]).toContain(`${server.url}/app/inbox/${conversationId}`);
    expect(await lastResult()).toMatchObject({ outcome: 'delivered', status: 200 });
  });

  it('posts the chosen events alone, from the moment they are chosen', async () => {
    const { id } = await addChannel({ events: [] });
    const { conversationId } = await shop.visitor.send('Hello');
    await server.call('PATCH', `/channels/${id}`, { token, body: { events: ['needs_human'] } });
    await server.setAgent(shop.site.id, true);
    await shop.owner.act(conversationId, 'return-to-agent');
    await shop.visitor.send('I want a human');
    await drained();

    expect(receiver.posts).toEqual(['Waiting for a person · Test shop / Visitor: I want a human']);
  });

  it('gathers a burst into few payloads that Discord would take', async () => {
    await addChannel();
    const lines = Array.from({ length: 40 }, (_, index) => `Line ${index}`);
    await Promise.all(lines.map((line) => shop.visitor.send(line)));
    await drained();

    expect(receiver.posts.map((post) => post.split(': ')[1])).toEqual(lines);
    expect(receiver.texts.length).toBeLessThan(8);
    expect(Math.max(...receiver.texts.map(({ length }) => length))).toBeLessThan(2000);
  });

  it('retries a failure, across a restart', async () => {
    await addChannel();
    receiver.nextAnswers.push({ status: 429, headers: { 'retry-after': '600' } }, { status: 503 });
    await shop.visitor.send('Hello');
    await expect.poll(lastResult).toMatchObject({ outcome: 'failed', status: 429 });
    const { pausedUntil } = await server.context.db
      .selectFrom('channels')
      .select('pausedUntil')
      .executeTakeFirstOrThrow();
    expect(Date.parse(pausedUntil ?? '') - Date.now()).toBeGreaterThan(9 * MINUTE_MS);

    await server.restart();
    server.advanceClock(10 * MINUTE_MS);
    token = (await server.signIn(shop.user.email)).sessionToken;
    await expect.poll(lastResult).toMatchObject({ outcome: 'failed', status: 503 });
    server.advanceClock(5 * MINUTE_MS);
    await drained();
    expect(receiver.posts).toEqual(Array(3).fill('New conversation · Test shop / Visitor: Hello'));
  });

  it('does not retry a refusal', async () => {
    await addChannel();
    receiver.nextAnswers.push({ status: 404 });
    await shop.visitor.send('Hello');
    await drained();

    expect(await lastResult()).toMatchObject({ outcome: 'refused', status: 404 });
    expect(receiver.texts).toHaveLength(1);
  });

  it.each(['is deleted', 'has failed for a day'])('drops what waits once it %s', async (fate) => {
    const { id } = await addChannel();
    receiver.nextAnswers.push({ status: 429, headers: { 'retry-after': '600' } });
    await shop.visitor.send('Hello');
    await expect.poll(lastResult).toMatchObject({ outcome: 'failed' });
    if (fate === 'is deleted') await server.call('DELETE', `/channels/${id}`, { token });
    server.advanceClock(fate === 'is deleted' ? 10 * MINUTE_MS : DAY_MS);
    await drained();

    expect(receiver.texts).toHaveLength(1);
  });

  it('keeps its URL out of the database', async () => {
    const { url } = await addChannel();
    const rows = await server.context.db.selectFrom('channels').selectAll().execute();

    expect(url).toBe(receiver.url);
    expect(JSON.stringify(rows)).not.toContain('secret-path');
  });
});

describe('the test button', () => {
  it('posts at once, and keeps the result', async () => {
    const { id } = await addChannel();
    const tested = await server.call<Channel>('POST', `/channels/${id}/test`, { token });

    expect(receiver.texts).toEqual(['Test from Live Chat. This channel works.']);
    expect(tested.lastResult).toMatchObject({ outcome: 'delivered' });
    expect(await lastResult()).toEqual(tested.lastResult);
  });

  it('calls no private address under default settings', async () => {
    const guarded = await startTestServer();
    onTestFinished(() => guarded.close());
    const { sessionToken: token } = await guarded.signIn();
    const body = { url: receiver.url };
    const { id } = await guarded.call<Channel>('POST', '/channels', { token, body });

    expect(await guarded.call('POST', `/channels/${id}/test`, { token })).toMatchObject({
      lastResult: { outcome: 'blocked', status: null },
    });
    expect(receiver.texts).toEqual([]);
  });
});

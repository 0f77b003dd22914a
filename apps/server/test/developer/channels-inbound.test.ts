import type { Channel, ChannelEntry, Page } from '@live-chat/protocol';
import { DEVELOPER_LIMITS } from '@live-chat/protocol/schemas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { addTeammate, openShop } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function openChannel() {
  const shop = await openShop(server);
  const token = shop.user.sessionToken;
  const channel = await server.call<Channel>('POST', '/channels', {
    token,
    body: { name: 'Orders' },
  });
  const entries = async () =>
    (await shop.owner.get<Page<ChannelEntry>>(`/channels/${channel.id}/entries`)).items.map(
      ({ text }) => text,
    );
  return { ...channel, shop, token, entries };
}

function post(url: string, body: string, type?: string): Promise<Response> {
  const headers = type ? { 'content-type': type } : undefined;
  // Bytes, for which fetch adds no type of its own.
  return fetch(url, { method: 'POST', body: new TextEncoder().encode(body), headers });
}

describe("a channel's secret address", () => {
  const PAID = '{"text":"Order 7 is paid"}';
  const FORM = 'application/x-www-form-urlencoded';

  it.each([
    ['JSON', PAID, 'application/json'],
    ['JSON with no type', PAID, undefined],
    ['JSON labelled as a form, as curl sends it', PAID, FORM],
    ['a form', `payload=${encodeURIComponent(PAID)}`, FORM],
  ])('takes %s', async (_, body, type) => {
    const { inboundUrl, entries } = await openChannel();

    expect(await (await post(inboundUrl, body, type)).text()).toBe('ok');
    expect(await entries()).toEqual(['Order 7 is paid']);
  });

  it('alerts the owner, and no member', async () => {
    const { inboundUrl, shop } = await openChannel();
    const { mate } = await addTeammate(server, shop);
    await post(inboundUrl, PAID);
    await Promise.all([shop.owner.settle(), mate.settle()]);

    expect(shop.owner.received('channel:entry')).toMatchObject([
      { channelName: 'Orders', preview: 'Order 7 is paid' },
    ]);
    expect(mate.received('channel:entry')).toEqual([]);
  });

  it.each([
    ['broken JSON', '{"text":', 400],
    ['no words', '{"blocks":[{"type":"divider"}]}', 400],
    ['nothing', '', 400],
    ['a character that is not text', '{"text":"a\\u0000"}', 400],
    ['deep nesting', `{"blocks":${'['.repeat(20_000)}${']'.repeat(20_000)}}`, 400],
    ['an oversized payload', JSON.stringify({ text: 'x'.repeat(70_000) }), 413],
  ])('refuses %s, and keeps nothing', async (_, body, status) => {
    const { inboundUrl, entries } = await openChannel();

    expect((await post(inboundUrl, body, 'application/json')).status).toBe(status);
    expect(await entries()).toEqual([]);
  });

  it("refuses a wrong secret, another channel's, and a deleted channel's", async () => {
    const [mine, other] = [await openChannel(), await openChannel()];
    await server.call('DELETE', `/channels/${other.id}`, { token: other.token });
    const addresses = [
      `${mine.inboundUrl}x`,
      other.inboundUrl.replace(other.id, mine.id),
      other.inboundUrl,
    ];

    for (const address of addresses) expect((await post(address, PAID)).status).toBe(404);
    expect(await mine.entries()).toEqual([]);
  });

  it('keeps the newest entries, however many come at once', async () => {
    const { inboundUrl, entries } = await openChannel();
    const limit = DEVELOPER_LIMITS.entriesPerChannel;
    await post(inboundUrl, '{"text":"Oldest"}');
    await Promise.all(Array.from({ length: limit - 1 }, () => post(inboundUrl, PAID)));
    await post(inboundUrl, '{"text":"Newest"}');

    expect(await entries()).toEqual(['Newest', ...Array(limit - 1).fill('Order 7 is paid')]);
  });
});

import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page, Site } from '@live-chat/protocol';
import { sql } from 'kysely';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { connectVisitor } from '../support/chat-clients';
import { settle } from '../support/merchant';
import { addTeammate, openShop, type Shop } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let shop: Shop;
beforeEach(async () => {
  server = await startTestServer();
  shop = await openShop(server);
});
afterEach(() => server.close());

const storedFiles = () => readdir(join(server.dataDir, 'uploads'));
const remove = (siteId = shop.site.id, token = shop.user.sessionToken) =>
  server.request('DELETE', `/sites/${siteId}`, { token });

async function sendFile({ visitor }: Pick<Shop, 'visitor'>) {
  const { key } = await server.upload(visitor.token);
  return { key, message: await visitor.send('Here', { attachments: [{ key }] }) };
}

async function tablesThatMention(id: string) {
  const { db } = server.context;
  const found = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
    if (name !== 'jobs' && JSON.stringify(rows).includes(id)) found.push(name);
  }
  return found;
}

it("removes every row and file of the site, and none of another's", async () => {
  const { mate } = await addTeammate(server, shop);
  const other = await server.createSite(shop.user);
  const kept = await sendFile({ visitor: await connectVisitor(server, other) });
  const { message } = await sendFile(shop);
  await server.upload(shop.visitor.token);
  expect(await tablesThatMention(message.conversationId)).toContain('messages');
  const updatesBefore = mate.received('sites:update').length;

  expect((await remove()).status).toBe(204);

  expect(await tablesThatMention(shop.site.id)).toEqual([]);
  expect(await tablesThatMention(message.conversationId)).toEqual([]);
  expect(await storedFiles()).toEqual([kept.key]);
  expect(await shop.owner.messages(kept.message.conversationId)).not.toEqual([]);
  await expect.poll(() => mate.received('sites:update').length).toBeGreaterThan(updatesBefore);
  expect(await shop.visitor.trySend('Hello?')).toMatchObject({ error: { code: 'not_found' } });
  expect((await remove()).status).toBe(404);
});

it('is for the owner alone', async () => {
  const { mateUser } = await addTeammate(server, shop);
  const stranger = await server.signIn();
  expect((await remove(shop.site.id, mateUser.sessionToken)).status).toBe(403);
  expect((await remove(shop.site.id, stranger.sessionToken)).status).toBe(404);
  expect(await shop.owner.get(`/sites/${shop.site.id}`)).toMatchObject({ id: shop.site.id });
});

it('deletes a read-only site, and gives a freed place to the next', async () => {
  const [second, third] = [await server.createSite(shop.user), await server.createSite(shop.user)];
  await server.setPlan(shop.user, 'free');
  expect((await remove(third.id)).status).toBe(204);
  await remove();
  const { items } = await shop.owner.get<Page<Site>>('/sites');
  expect(items).toMatchObject([{ id: second.id, readOnly: false }]);
});

it('takes the bubble off at once, and finishes by itself after a fault and a restart', async () => {
  await sendFile(shop);
  vi.spyOn(server.context.files, 'remove').mockRejectedValue(new Error('The disk is busy'));
  expect((await remove()).status).toBe(500);
  const bubble = await server.request('GET', `/bubble/config?site=${shop.site.publicKey}`, {
    headers: { origin: 'https://shop.test' },
  });
  expect(bubble.error?.code).toBe('origin_not_listed');

  await server.restart();
  server.advanceClock(MINUTE_MS);
  await settle(server);
  expect(await tablesThatMention(shop.site.id)).toEqual([]);
  expect(await storedFiles()).toEqual([]);
});

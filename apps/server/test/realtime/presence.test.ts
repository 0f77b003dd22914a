import { afterAll, expect, test } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer();
afterAll(() => server.close());

test('a visitor whom a crashed node left online is offline after the next start', async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  visitor.socket.disconnect();
  await expect
    .poll(() => owner.conversation(conversationId))
    .toMatchObject({ visitor: { online: false } });
  const { db, now } = server.context;
  await db.insertInto('nodes').values({ id: 'crashed', aliveAt: now().toISOString() }).execute();
  await db
    .updateTable('visitors')
    .set({ nodeIds: 'crashed' })
    .where('id', '=', conversationId)
    .execute();
  const { version } = await owner.conversation(conversationId);

  await server.stop();
  server.advanceClock(MINUTE_MS);
  await server.restart();
  expect(await owner.conversation(conversationId)).toMatchObject({
    version: version + 1,
    visitor: { online: false },
  });
});

test('after a restart with both sides open, presence is right and messages go each way', async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('hi');
  await server.restart();
  expect((await owner.conversation(conversationId)).visitor.online).toBe(false);
  await expect.poll(() => owner.socket.connected || visitor.socket.connected).toBe(false);

  await Promise.all([owner.connect(), visitor.connect()]);
  await visitor.send('Still there?');
  await owner.send('Yes', { conversationId });
  await visitor.settle();
  for (const peer of [owner, visitor]) {
    expect(peer.received('message:new').slice(-2)).toMatchObject([{ seq: 2 }, { seq: 3 }]);
  }
  expect((await owner.conversation(conversationId)).visitor.online).toBe(true);
});

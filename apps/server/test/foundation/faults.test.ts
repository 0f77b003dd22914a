import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { NodeBus, type Parcel } from '../../src/cluster/node-bus';
import { connectVisitor } from '../support/chat-clients';
import { openShop } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeEach(async () => {
  // SQLite whatever the run, as these are its faults.
  server = await startTestServer({
    env: { DATABASE_URL: '', SITE_UPLOAD_MB: '1', LOG_LEVEL: 'silent' },
  });
});
afterEach(() => server.close());

test('a full disk refuses sends for now, and they go through once there is room', async () => {
  const { owner, visitor } = await openShop(server);
  const { conversationId } = await visitor.send('First');
  await sql`pragma max_page_count = 1`.execute(server.context.db);

  const acks = [];
  for (let count = 0; count < 60; count++) acks.push(await visitor.trySend('x'.repeat(4000)));
  expect(acks.at(-1)).toMatchObject({ ok: false, error: { code: 'unavailable' } });

  await sql`pragma max_page_count = 1000000`.execute(server.context.db);
  await visitor.send('Last');
  const stored = await owner.messages(conversationId);
  expect(stored.slice(1, -1).map(({ id }) => id)).toEqual(
    acks.flatMap((ack) => (ack.ok ? ack.message.id : [])),
  );
  expect(stored.at(-1)?.text).toBe('Last');
});

test('a second server on the same SQLite folder is refused, until the first has gone', async () => {
  const second = () => startTestServer({ env: { DATABASE_URL: '', DATA_DIR: server.dataDir } });
  await expect(second()).rejects.toThrow('Another server is using');
  await server.stop();
  await (await second()).close();
});

test('visitors’ files fill their own site’s room, and nobody else’s', async () => {
  const [full, other] = [await openShop(server), await openShop(server)];
  await server.upload(full.visitor.token, new File([new Uint8Array(2 ** 20)], 'big.bin'));

  const newcomer = await connectVisitor(server, full.site);
  await expect(server.upload(newcomer.token)).rejects.toThrow('no room for more files');
  await expect(newcomer.send('Text is fine')).resolves.toMatchObject({ seq: 1 });
  await expect(server.upload(full.user.sessionToken)).resolves.toMatchObject({ size: 5 });
  await expect(server.upload(other.visitor.token)).resolves.toMatchObject({ size: 5 });
});

test('a node notices a parcel that never came', async () => {
  let deliver: (parcel: Parcel) => void = () => undefined;
  const bus = new NodeBus({
    send: () => undefined,
    onParcel: (receive) => (deliver = receive),
    close: () => Promise.resolve(),
  });
  const heard: unknown[] = [];
  bus.subscribe('news', (payload) => heard.push(payload));
  bus.onLoss(() => heard.push('loss'));
  for (const number of [7, 8, 10])
    deliver({ nodeId: 'other', number, notices: [['news', number]] });
  expect(heard).toEqual([7, 8, 'loss', 10]);
  await bus.close();
});

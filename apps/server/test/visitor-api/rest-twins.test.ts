import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { messageAmendment } from '../../src/conversations/amend';
import { memberMessage } from '../../src/conversations/send';
import { openShop, transcript } from '../support/shop';
import { startTestServer } from '../support/test-server';
import { APP_ID, openApp, PATIENCE } from './app-visitor';

const server = await startTestServer();
const { databaseUrl, dataDir } = server.context.settings;
// SQLite has one node, so there the visitor and the team share it.
const otherNode = databaseUrl
  ? await startTestServer({ env: { DATABASE_URL: databaseUrl, DATA_DIR: dataDir } })
  : undefined;
afterAll(async () => {
  await otherNode?.close();
  await server.close();
});

describe('an app session', () => {
  test('needs a listed identifier, and no web page can claim one', async () => {
    const { site } = await openApp(server);
    const start = async (appId: string, headers = {}) => {
      const body = { publicKey: site.publicKey, appId, language: 'de' };
      return (await server.request('POST', '/visitor/app-sessions', { body, headers })).error?.code;
    };
    expect(await start(APP_ID)).toBeUndefined();
    expect(await start('com.example.other')).toBe('origin_not_listed');
    expect(await start(`${APP_ID}/page`)).toBe('invalid_input');
    expect(await start(APP_ID, { origin: 'https://other.test' })).toBe('origin_not_listed');
  });

  test('is refused everywhere once its visitor is deleted', async () => {
    const { app, conversationId } = await openApp(server);
    await server.context.db.deleteFrom('visitors').where('id', '=', conversationId).execute();
    const answers = [
      await app.post('messages', { clientId: randomUUID(), text: 'hi' }),
      await app.post('seen', { seq: 1 }),
      await app.post('typing', { active: true }),
      await app.request('wait=0'),
    ];
    expect(answers.map(({ status }) => status)).toEqual([401, 401, 401, 401]);
  });
});

test('send, typing and seen reach the team as they do from a socket', async () => {
  const { app, owner, conversationId } = await openApp(server);
  const input = { clientId: randomUUID(), text: 'again' };
  const [first, second] = await Promise.all([1, 2].map(() => app.post('messages', input)));
  expect(second.body).toEqual(first.body);
  await app.post('typing', { active: true });
  await app.post('seen', { seq: 99 });
  await owner.settle();

  expect(transcript(owner.received('message:new'))).toEqual(['visitor: hi', 'visitor: again']);
  expect(owner.received('typing')).toMatchObject([
    { conversationId, sender: 'visitor', active: true },
  ]);
  expect(owner.received('seen')).toEqual([{ conversationId, seq: 2, by: 'visitor' }]);
});

describe('a long poll', () => {
  test('wakes for typing, a reply, a change to it and seen, on any node', async () => {
    const { app, owner, conversationId } = await openApp(server, otherNode);
    await app.poll();
    const news = vi.fn();
    (otherNode ?? server).context.events.on('poller:news', news);

    let poll = app.poll();
    owner.socket.emit('typing', { conversationId, active: true });
    expect(await poll).toMatchObject({ typing: true, messages: [] });

    poll = app.poll();
    const reply = await owner.send('Hello', { conversationId });
    expect((await poll).messages.at(-1)).toMatchObject({ text: 'Hello', memberName: null });
    await vi.waitFor(async () => expect((await app.poll('wait=0')).typing).toBe(false), PATIENCE);

    poll = app.poll();
    await server.writer.write(messageAmendment(reply, () => ({ textTranslated: 'Hallo' })));
    expect((await poll).messages).toMatchObject([{ seq: reply.seq, textTranslated: 'Hallo' }]);

    const { body: line } = await app.post('messages', { clientId: randomUUID(), text: 'ok' });
    await app.poll();
    poll = app.poll();
    owner.socket.emit('seen', { conversationId, seq: line.seq });
    expect(await poll).toMatchObject({ seenByTeamSeq: line.seq, messages: [] });
    // A poll that ran out would find the same, only late.
    await vi.waitFor(() => expect(news).toHaveBeenCalledTimes(5), PATIENCE);
  });

  test('gives each entry once and in order, however far behind it starts', async () => {
    const { app, user, conversationId } = await openApp(server);
    const reply = () =>
      server.writer.write(
        memberMessage(user.id, conversationId, { clientId: randomUUID(), text: 'more' }),
      );
    await app.poll('after=1&wait=0');
    const seqs: number[] = [];
    await Promise.all(Array.from({ length: 450 }, reply));
    const writing = (async () => {
      for (let count = 0; count < 50; count++) await reply();
    })();
    while (seqs.length < 500) seqs.push(...(await app.poll()).messages.map(({ seq }) => seq));
    await writing;
    expect(seqs).toEqual(seqs.map((_, index) => index + 2));
  });

  test('answers with the same cursor when the wait runs out', async () => {
    const { app } = await openApp(server);
    const { cursor } = await app.poll();
    expect(await app.poll('wait=0.05')).toMatchObject({ cursor, messages: [] });
  });

  test.each(['cursor=1.2', 'after=-1', 'wait=26'])('refuses %s', async (query) => {
    const { app } = await openApp(server);
    expect((await app.request(query)).error?.code).toBe('invalid_input');
  });

  test('costs a visitor on a socket no event', async () => {
    const { owner, visitor } = await openShop(server);
    const { conversationId } = await visitor.send('hi');
    const polling = await openApp(server);
    await polling.app.poll();
    const told: string[] = [];
    server.context.events.on('poller:news', ({ visitorId }) => told.push(visitorId));

    owner.socket.emit('typing', { conversationId, active: true });
    await vi.waitFor(() => expect(visitor.received('typing')).toHaveLength(1), PATIENCE);
    await owner.send('Hello', { conversationId });
    polling.owner.socket.emit('typing', { conversationId: polling.conversationId, active: true });
    await polling.app.poll();
    expect(told).toEqual([polling.conversationId]);
  });
});

test('a visitor is online while polling, and a closing server answers the poll', async () => {
  const closing = await startTestServer();
  const { app, owner, conversationId } = await openApp(closing);
  const isOnline = async () => (await owner.conversation(conversationId)).visitor.online;
  expect(await isOnline()).toBe(false);
  const poll = app.poll('after=1');
  await vi.waitFor(async () => expect(await isOnline()).toBe(true), PATIENCE);

  await closing.restart();
  expect(await poll).toMatchObject({ messages: [] });
  expect(await isOnline()).toBe(false);
  await closing.close();
});

import { afterAll, expect, test } from 'vitest';
import { messageAmendment } from '../../src/conversations/amend';
import { connectVisitor } from '../support/chat-clients';
import { openShop, transcript } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ env: { LOG_LEVEL: 'silent' } });
afterAll(() => server.close());

test('an amended message is announced, and found by catching up', async () => {
  const { owner, visitor } = await openShop(server);
  const hola = await visitor.send('hola');
  await visitor.send('dos');
  const translate = (language: string, text: string) =>
    server.writer.write(
      messageAmendment(hola, ({ translations }) => ({
        translations: { ...translations, [language]: text },
      })),
    );
  const [first, second] = await Promise.all([translate('en', 'hello'), translate('fr', 'salut')]);
  expect(await server.writer.write(messageAmendment(hola, () => null))).toEqual(second);
  const third = await visitor.send('tres');
  await owner.settle();

  expect(second).toEqual({ ...hola, revision: 4, translations: { en: 'hello', fr: 'salut' } });
  expect(owner.received('message:update')).toEqual([first, second]);
  expect(visitor.received('message:update')).toEqual([first, second]);
  const changedAfter = (query: string) =>
    owner.get(`/conversations/${hola.conversationId}/messages?changedAfter=${query}`);
  expect(await changedAfter('2')).toEqual({
    items: [second, third],
    nextCursor: null,
    revision: 5,
  });
  expect(await changedAfter('2&limit=1')).toMatchObject({ items: [second], nextCursor: '4' });
});

test('a fault in the transaction is never acknowledged or announced, and spares the neighbours', async () => {
  const { owner, visitor, site } = await openShop(server);
  const neighbours = await Promise.all([1, 2, 3, 4].map(() => connectVisitor(server, site)));
  server.writer.addFollowUp((_tx, { added }) =>
    added.some(({ text }) => text === 'poison')
      ? Promise.reject(new Error('Disk full'))
      : Promise.resolve(),
  );
  const [failed, ...others] = await Promise.all([
    visitor.trySend('poison'),
    ...neighbours.map((peer) => peer.trySend('hi')),
  ]);
  const { conversationId } = await visitor.send('hi');
  await owner.settle();

  expect(failed).toMatchObject({ ok: false, error: { code: 'internal' } });
  expect(others.map(({ ok }) => ok)).toEqual([true, true, true, true]);
  expect(transcript(owner.received('message:new'))).toEqual(Array(5).fill('visitor: hi'));
  expect(await owner.messages(conversationId)).toMatchObject([{ seq: 1, text: 'hi' }]);
  expect((await owner.get('/conversations/counts')).items).toMatchObject([{ unread: 5 }]);
});

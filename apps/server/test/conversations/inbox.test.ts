import { inboxOrder, INBOX_FILTERS, isInView } from '@live-chat/protocol';
import { afterAll, expect, test } from 'vitest';
import { connectMember, connectVisitor } from '../support/chat-clients';
import { ScriptedAgent } from '../support/scripted-agent';
import { addTeammate, allOnline, openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ agent: new ScriptedAgent() });
afterAll(() => server.close());

async function allPages(member, query: string, cursor?: string) {
  const { items, nextCursor } = await member.get(
    `/conversations?${query}${cursor ? `&cursor=${cursor}` : ''}`,
  );
  return nextCursor ? [...items, ...(await allPages(member, query, nextCursor))] : items;
}

async function openMany(site, count: number) {
  const visitors = await Promise.all(
    Array.from({ length: count }, () => connectVisitor(server, site)),
  );
  await allOnline(server, site);
  return visitors;
}

test('every filter pages in order, counts truly and equals what the events said', async () => {
  const { user, site } = await openShop(server, { hasAgent: true });
  const sites = [site, await server.createSite(user)];
  const owner = await connectMember(server, user);
  const visitors = (await Promise.all(sites.map((each) => openMany(each, 15)))).flat();
  // Sent together, so that many share a timestamp.
  const lines = await Promise.all(
    visitors.map((visitor, index) => visitor.send(index % 4 ? 'I want a human' : 'hi')),
  );
  for (const [index, { conversationId }] of lines.entries()) {
    if (index % 3 === 0) owner.socket.emit('seen', { conversationId, seq: 1 });
    if (index % 5 === 0) await owner.send('Hello', { conversationId });
    if (index % 7 === 0) await owner.act(conversationId, 'close');
    if (index % 6 === 0) await visitors[index].send('More');
  }
  await owner.settle();
  const live = [
    ...new Map(owner.received('conversation:update').map((each) => [each.id, each])).values(),
  ];
  const expected = (view) =>
    live.filter((each) => isInView(each, view)).sort(inboxOrder(view.filter));

  for (const filter of INBOX_FILTERS) {
    expect(expected({ filter }).length).toBeGreaterThan(4);
    expect(await allPages(owner, `filter=${filter}&limit=4`)).toEqual(expected({ filter }));
    expect(await allPages(owner, `filter=${filter}&limit=4&siteId=${site.id}`)).toEqual(
      expected({ filter, siteId: site.id }),
    );
  }
  expect((await owner.get('/conversations/counts')).items).toEqual(
    sites.map(({ id: siteId }) => ({
      siteId,
      unread: expected({ filter: 'unread', siteId }).length,
      needsHuman: expected({ filter: 'needs_human', siteId }).length,
    })),
  );
});

test('writing in the oldest of 60 while paging puts it first and repeats no row', async () => {
  const { owner, site } = await openShop(server);
  const [oldest, ...rest] = await openMany(site, 60);
  const { conversationId } = await oldest.send('first');
  server.advanceClock(1000);
  await Promise.all(rest.map((visitor) => visitor.send('hi')));
  const firstPage = await owner.get('/conversations');
  server.advanceClock(1000);
  await oldest.send('again');

  const paged = [...firstPage.items, ...(await allPages(owner, '', firstPage.nextCursor))];
  const [top, ...others] = await allPages(owner, '');
  expect(top.id).toBe(conversationId);
  expect(paged).toEqual(others);
  expect(others).toHaveLength(59);
});

test('history pages both ways', async () => {
  const { owner, visitor } = await openShop(server);
  const [{ conversationId }] = await Promise.all([...'abcde'].map((text) => visitor.send(text)));
  const page = async (query: string) => {
    const { items, nextCursor } = await owner.get(
      `/conversations/${conversationId}/messages?limit=2&${query}`,
    );
    return [items.map(({ text }) => text).join(''), nextCursor];
  };
  expect(await page('')).toEqual(['de', '4']);
  expect(await page('before=4')).toEqual(['bc', '2']);
  expect(await page('before=2')).toEqual(['a', null]);
  expect(await page('after=0')).toEqual(['ab', '2']);
  expect(await page('after=3')).toEqual(['de', null]);
  expect(await page('after=5')).toEqual(['', null]);
});

test('a member sees nothing of a site that is not theirs, and changes nothing', async () => {
  const shop = await openShop(server);
  const { mate } = await addTeammate(server, { ...shop, site: await server.createSite(shop.user) });
  const { conversationId } = await shop.visitor.send('hi');
  const before = await shop.owner.conversation(conversationId);
  const path = `/conversations/${conversationId}`;
  const reply = { clientId: conversationId, text: 'Hello' };

  for (const [method, url, body] of [
    ['GET', path],
    ['GET', `${path}/messages`],
    ['GET', `/conversations?siteId=${shop.site.id}`],
    ['POST', `${path}/messages`, reply],
    ['POST', `${path}/take-over`],
    ['POST', `${path}/return-to-agent`],
    ['POST', `${path}/close`],
  ] as const) {
    expect((await server.request(method, url, { token: mate.token, body })).status).toBe(404);
    expect((await server.request(method, url, { token: shop.visitor.token, body })).status).toBe(
      401,
    );
  }
  mate.socket.emit('seen', { conversationId, seq: 1 });
  mate.socket.emit('typing', { conversationId, active: true });
  await mate.settle();
  await shop.visitor.settle();

  expect((await mate.get('/conversations')).items).toEqual([]);
  expect([mate.log, shop.visitor.received('typing')]).toEqual([[], []]);
  expect(await shop.owner.conversation(conversationId)).toEqual(before);
});

test.each(['cursor=x', 'cursor=%00', 'filter=mine', 'limit=0', 'limit=201', 'siteId=1'])(
  'the Inbox refuses %s',
  async (query) => {
    const { sessionToken: token } = await server.signIn();
    expect((await server.request('GET', `/conversations?${query}`, { token })).error?.code).toBe(
      'invalid_input',
    );
  },
);

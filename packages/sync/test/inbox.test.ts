import { inboxOrder, isInView } from '@live-chat/protocol';
import { expect, it } from 'vitest';
import {
  aConversation,
  elapse,
  page,
  startScriptedTeam,
  useFakeTimers,
} from './support/scripted-team';

useFakeTimers();

const minute = (count) => new Date(Date.UTC(2027, 0, 1, 0, count)).toISOString();

/** An Inbox over rows "0", the oldest, to "count - 1", served in keyset pages of fifty. */
async function openInbox(count, fieldsOf = () => ({})) {
  const rows = new Map();
  for (let index = 0; index < count; index++) {
    const id = String(index);
    rows.set(id, aConversation(id, { lastMessageAt: minute(index), ...fieldsOf(index) }));
  }
  const conversations = async ({ cursor, ...view }) => {
    const order = inboxOrder(view.filter);
    const isPastCursor = (row) => !cursor || order(row, JSON.parse(cursor)) > 0;
    const rest = [...rows.values()].filter((row) => isInView(row, view) && isPastCursor(row));
    const items = rest.sort(order).slice(0, 50);
    return page(items, { nextCursor: rest.length > 50 ? JSON.stringify(items.at(-1)) : null });
  };
  const sites = async () =>
    page([...new Set([...rows.values()].map((row) => row.siteId))].map((id) => ({ id })));
  const team = await startScriptedTeam({ answers: { conversations, sites } });
  const change = (id, fields) => {
    rows.set(id, { ...rows.get(id), ...fields, version: rows.get(id).version + 1 });
    return rows.get(id);
  };
  return { ...team, rows, change, ids: () => team.client.inbox.store.getState().ids };
}

it('neither misses nor repeats a row when the oldest is written in while paging', async () => {
  const { client, wire, change, ids } = await openInbox(60);
  const paging = client.inbox.loadMore();
  wire.receive('conversation:update', change('0', { lastMessageAt: minute(99) }));
  await paging;
  expect(ids()).toEqual(['0', ...Array.from({ length: 59 }, (_, index) => String(59 - index))]);
});

it('does not list a changed row from beyond the pages fetched', async () => {
  const { wire, change, ids } = await openInbox(60);
  wire.receive('conversation:update', change('0', { state: 'closed' }));
  expect(ids()).toHaveLength(50);
});

it('ignores an older version', async () => {
  const { client, wire, rows } = await openInbox(1);
  wire.receive('conversation:update', { ...rows.get('0'), version: 2, state: 'closed' });
  await client.refresh();
  expect(client.conversations.get('0').state).toBe('closed');
});

it('puts the longest wait first under To take over', async () => {
  const waiting = (index) => ({ state: 'needs_human', waitingSince: minute([5, 1, 3][index]) });
  const { client, ids } = await openInbox(3, waiting);
  client.inbox.show({ filter: 'needs_human' });
  await elapse();
  expect(ids()).toEqual(['1', '2', '0']);
});

it('drops a row that was read elsewhere while offline, and keeps its place', async () => {
  const { client, wire, change, ids, goOnline } = await openInbox(120, () => ({
    unreadForTeam: 1,
  }));
  client.inbox.show({ filter: 'unread' });
  await elapse();
  await client.inbox.loadMore();
  wire.cut();
  change('110', { unreadForTeam: 0 });
  await goOnline();
  expect(ids()).not.toContain('110');
  expect(ids().length).toBeGreaterThanOrEqual(99);
});

it('counts again when a row enters or leaves a filter, and not otherwise', async () => {
  const { wire, api, change } = await openInbox(1);
  for (const unreadForTeam of [1, 2, 3, 0]) {
    wire.receive('conversation:update', change('0', { unreadForTeam }));
    await elapse(1000);
  }
  expect(api.counts).toHaveBeenCalledTimes(1 + 2);
});

it('caches a bounded list, a row to a key, and opens it offline', async () => {
  const { client, wire, storage, change } = await openInbox(150);
  await client.inbox.loadMore();
  await client.inbox.loadMore();
  await elapse(5000);
  storage.writtenKeys.length = 0;
  wire.receive('conversation:update', change('0', { lastMessageAt: minute(999) }));
  await elapse(500);
  expect(storage.writtenKeys).toEqual(['live-chat|1|me|conversation|0']);

  const offline = await startScriptedTeam({ storage, online: false });
  const { ids } = offline.client.inbox.store.getState();
  expect([ids.length, ids[0]]).toEqual([100, '0']);
});

it('forgets a lost site, but keeps what was written for it', async () => {
  const { client, wire, rows, storage, ids } = await openInbox(2, (index) => ({
    siteId: `site-${index}`,
  }));
  await elapse(5000);
  await client.sendText('1', 'unsent');
  rows.delete('1');
  wire.receive('sites:update');
  await elapse(5000);

  expect(ids()).toEqual(['0']);
  expect(client.threads.peek('1')).toBeUndefined();
  expect([...storage.values.keys()].filter((key) => key.endsWith('|1'))).toEqual([]);
  expect(client.outbox.entries).toMatchObject([{ text: 'unsent' }]);
});

it('counts again when a page brings a change ahead of its event', async () => {
  const { client, wire, api, change } = await openInbox(1, () => ({ unreadForTeam: 1 }));
  await elapse(1000);
  api.counts.mockClear();
  const read = change('0', { unreadForTeam: 0 });
  await client.inbox.refresh();
  wire.receive('conversation:update', read);
  await elapse(1000);
  expect(api.counts).toHaveBeenCalledOnce();
});

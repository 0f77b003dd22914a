import { ApiError } from '@live-chat/protocol';
import { describe, expect, it } from 'vitest';
import {
  aConversation,
  aMessage,
  elapse,
  page,
  startScriptedTeam,
  useFakeTimers,
} from './support/scripted-team';

useFakeTimers();

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, index) => from + index);

/** A thread open on the entries `from` to `to`. */
async function openThread(from, to, options = {}) {
  const team = await startScriptedTeam(options);
  const answerWith = (messages, revision) =>
    team.api.messages.mockResolvedValueOnce(page(messages, { revision }));
  const entries = range(from, to).map((seq) => aMessage(seq));
  answerWith(entries, to);
  team.client.open('a');
  await elapse();
  const thread = team.client.threads.get('a');
  const shown = (field = 'seq') => thread.store.getState().messages.map((entry) => entry[field]);
  return { ...team, thread, shown, answerWith };
}

describe('a thread', () => {
  it('fetches nothing while events are complete, whatever their order', async () => {
    const { wire, api, shown } = await openThread(1, 1);
    wire.receive('conversation:update', aConversation('a', { version: 2, revision: 3 }));
    for (const seq of [3, 2, 2]) wire.receive('message:new', aMessage(seq));
    await elapse(5000);
    expect(shown()).toEqual([1, 2, 3]);
    expect(api.messages).toHaveBeenCalledOnce();
  });

  it('fills a gap, with changed messages as well as new ones', async () => {
    const { wire, api, shown, answerWith } = await openThread(1, 1);
    const last = aMessage(3, { revision: 4 });
    answerWith([aMessage(2), aMessage(1, { revision: 3, text: 'changed' }), last], 4);
    wire.receive('message:new', last);
    await elapse(500);
    expect(api.messages).toHaveBeenLastCalledWith(
      'a',
      expect.objectContaining({ changedAfter: 1 }),
    );
    expect(shown('text')).toEqual(['changed', 'line 2', 'line 3']);
  });

  it('does not let a slow page of history undo a live change', async () => {
    const { wire, thread, shown, answerWith } = await openThread(2, 2);
    answerWith([aMessage(1)], 2);
    const loading = thread.loadOlder();
    wire.receive('message:update', aMessage(1, { revision: 3, text: 'changed' }));
    expect(shown()).toEqual([2]);
    await loading;
    expect(shown('text')).toEqual(['changed', 'line 2']);
    expect(thread.store.getState().hasOlder).toBe(false);
  });

  it('starts again from the newest page when far behind', async () => {
    const { client, thread, shown, answerWith } = await openThread(1, 2);
    answerWith([aMessage(3)], 5000);
    answerWith([aMessage(4999), aMessage(5000)], 5000);
    client.resume();
    await elapse();
    expect([shown(), thread.store.getState().hasOlder]).toEqual([[4999, 5000], true]);
  });

  it('drops what it holds when the server has gone back to a backup', async () => {
    const { client, shown, answerWith } = await openThread(1, 3);
    answerWith([], 1);
    answerWith([aMessage(1)], 1);
    client.resume();
    await elapse();
    expect(shown()).toEqual([1]);
  });

  it('empties, in the cache too, when access is lost', async () => {
    const { client, api, storage, thread } = await openThread(1, 3);
    await elapse(500);
    expect(storage.values.has('live-chat|1|me|thread|a')).toBe(true);
    api.messages.mockRejectedValue(new ApiError('not_found', 'No such conversation'));
    client.resume();
    await elapse(500);
    expect(thread.store.getState()).toMatchObject({ status: 'gone', messages: [] });
    expect(storage.values.has('live-chat|1|me|thread|a')).toBe(false);
  });

  it('opens offline from a bounded cache', async () => {
    const { client, storage } = await openThread(1, 150);
    await elapse(500);
    client.stop();

    const offline = await startScriptedTeam({ storage, online: false });
    offline.client.open('a');
    await elapse();
    const { messages, status, hasOlder } = offline.client.threads.get('a').store.getState();
    expect([status, hasOlder, messages.map(({ seq }) => seq)]).toEqual([
      'ready',
      true,
      range(51, 150),
    ]);
  });

  it('keeps twenty threads, and never evicts an open one', async () => {
    const { client } = await openThread(1, 1);
    for (const id of range(1, 30)) client.threads.get(String(id));
    const held = ['a', '11', '12'].map((id) => client.threads.peek(id) !== undefined);
    expect(held).toEqual([true, false, true]);
  });
});

describe('seen', () => {
  it('only moves forward, and not past a missing message', async () => {
    const { client, wire } = await openThread(1, 3);
    wire.receive('message:new', aMessage(5));
    for (const seq of [2, 1, 2, 5]) client.markSeen('a', seq);
    expect(wire.payloads('seen').map(({ seq }) => seq)).toEqual([2, 3]);
  });

  it('reports on reconnecting what was read offline', async () => {
    const { client, wire, goOnline } = await openThread(1, 3);
    wire.cut();
    client.markSeen('a', 3);
    expect(wire.payloads('seen')).toEqual([]);
    await goOnline();
    expect(wire.payloads('seen')).toEqual([{ conversationId: 'a', seq: 3 }]);
  });
});

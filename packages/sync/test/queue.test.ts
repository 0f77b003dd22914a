import { ApiError } from '@live-chat/protocol';
import { describe, expect, it, vi } from 'vitest';
import { aMessage, elapse, ME, startScriptedTeam, useFakeTimers } from './support/scripted-team';

useFakeTimers();

const photo = { id: 'bytes-1', name: 'a.jpg', mime: 'image/jpeg', size: 9, width: 4, height: 3 };

describe('sending', () => {
  it('shows the message and clears the draft at once, and stores it before the network', async () => {
    const { client, storage, queue, sentTexts } = await startScriptedTeam();
    let finishWrite;
    storage.setItem = () => new Promise((resolve) => (finishWrite = resolve));
    client.type('a', 'hello ');

    void client.sendDraft('a');
    expect([queue(), client.drafts.get('a')]).toEqual([[['hello', null]], '']);
    client.resume();
    await elapse(100);
    expect(sentTexts()).toEqual([]);

    finishWrite();
    await elapse();
    expect(sentTexts()).toEqual(['hello']);
  });

  it('leaves the text in the composer when storage fails', async () => {
    const { client, storage, queue, sentTexts } = await startScriptedTeam();
    client.type('a', 'hello');
    storage.isFull = true;

    await expect(client.sendDraft('a')).rejects.toThrow('Storage is full');
    expect([queue(), sentTexts(), client.drafts.get('a')]).toEqual([[], [], 'hello']);
  });

  it('leaves text that is too long in the composer', async () => {
    const { client, queue } = await startScriptedTeam();
    client.type('a', 'x'.repeat(4001));

    await expect(client.sendDraft('a')).rejects.toMatchObject({ code: 'text_too_long' });
    expect([queue(), client.drafts.get('a').length]).toEqual([[], 4001]);
  });

  it('keeps emoji whole and replaces what no database can hold', async () => {
    const { client, sentTexts } = await startScriptedTeam();
    await client.sendText('a', '👍🏽 a\0b\ud83d');
    await elapse();
    expect(sentTexts()).toEqual(['👍🏽 a\ufffdb\ufffd']);
  });

  it('sends one at a time in a conversation, without holding back another', async () => {
    const { client, sentTexts } = await startScriptedTeam();
    for (const [id, text] of ['a1', 'a2', 'b1'].map((text) => [text[0], text])) {
      await client.sendText(id, text);
    }
    await elapse();
    expect(sentTexts()).toEqual(['a1', 'b1']);
  });

  it('marks a refused message failed, lets the rest go, and retries it last', async () => {
    const { client, queue, sentTexts, refuse, acknowledge } = await startScriptedTeam();
    for (const text of ['one', 'two', 'three']) await client.sendText('a', text);
    await refuse('site_read_only');
    expect(queue()[0]).toEqual(['one', 'site_read_only']);

    client.retry(client.outbox.entries[0].clientId);
    for (let i = 0; i < 3; i++) await acknowledge();
    expect([sentTexts(), queue()]).toEqual([['one', 'two', 'three', 'one'], []]);
  });

  it.each(['rate_limited', 'unauthorized', 'unavailable', 'internal'])(
    'retries after %s, when told to and under the same id',
    async (code) => {
      const { client, wire, refuse } = await startScriptedTeam();
      await client.sendText('a', 'one');
      await elapse();
      await refuse(code, { retryAfterMs: 2000 });
      await elapse(2000);
      expect(wire.payloads('message:send')).toHaveLength(1);

      await elapse(250);
      const [first, second] = wire.payloads('message:send');
      expect(second).toEqual(first);
    },
  );

  it('takes its own message in the thread for the acknowledgement, and no one else’s', async () => {
    const { client, wire, queue } = await startScriptedTeam();
    await client.sendText('a', 'one');
    const { clientId } = client.outbox.entries[0];

    wire.receive('message:new', aMessage(1, { clientId }));
    expect(queue()).toHaveLength(1);
    wire.receive('message:new', aMessage(2, { clientId, sender: 'member', memberId: ME }));
    expect(queue()).toEqual([]);
  });
});

describe('across restarts and tabs', () => {
  it('keeps queue and drafts, in order even if the clock steps back', async () => {
    const before = await startScriptedTeam({ online: false });
    await before.client.sendText('a', 'one');
    before.client.type('b', 'half a thought');
    before.client.stop();
    vi.setSystemTime(Date.now() - 300_000);

    const after = await startScriptedTeam({ storage: before.storage, online: false });
    await after.client.sendText('a', 'two');
    await after.goOnline();
    await after.acknowledge();
    expect(after.sentTexts()).toEqual(['one', 'two']);
    expect(after.client.drafts.get('b')).toBe('half a thought');
  });

  it('sends what a closed tab left behind', async () => {
    const open = await startScriptedTeam({ online: false });
    const closed = await startScriptedTeam({ storage: open.storage, online: false });
    await closed.client.sendText('a', 'one');
    await elapse(1);
    await open.client.sendText('a', 'two');
    closed.client.stop();

    await open.goOnline();
    await open.acknowledge();
    expect(open.sentTexts()).toEqual(['one', 'two']);
  });

  it('hides one user’s queue from another, and wipes only its own', async () => {
    const mine = await startScriptedTeam({ online: false });
    const theirs = await startScriptedTeam({ storage: mine.storage, scope: 'x', online: false });
    await mine.client.sendFile('a', photo);
    await theirs.client.sendText('a', 'theirs');

    await mine.client.wipe();
    await elapse(5000);
    expect([...mine.storage.values.keys()]).toEqual([expect.stringContaining('|x|outbox|')]);
    expect(mine.files.release).toHaveBeenCalledWith(photo);
  });

  it('opens a queue stored in format 1, past a damaged value', async () => {
    const { storage } = await startScriptedTeam({ online: false });
    storage.values.set('live-chat|1|me|outbox|damaged', '{"clientId":');
    storage.values.set(
      'live-chat|1|me|outbox|c1',
      '{"conversationId":"a","text":"kept","file":null,"clientId":"c1","uploadKey":null,' +
        '"position":1,"createdAt":"2027-01-06T08:00:00.000Z","failure":null}',
    );

    const { wire } = await startScriptedTeam({ storage });
    expect(wire.payloads('message:send')).toEqual([
      { conversationId: 'a', clientId: 'c1', text: 'kept', attachments: [] },
    ]);
  });
});

describe('files', () => {
  it('waits while offline, and keeps the bytes until the message is acknowledged', async () => {
    const { client, files, wire, goOnline, acknowledge } = await startScriptedTeam({
      online: false,
    });
    files.upload.mockResolvedValue({ key: 'k1' });
    await client.sendFile('a', photo);
    await elapse(60_000);
    expect(files.upload).not.toHaveBeenCalled();

    await goOnline();
    expect(wire.payloads('message:send')[0].attachments).toEqual([
      { key: 'k1', width: 4, height: 3 },
    ]);
    expect(files.release).not.toHaveBeenCalled();
    await acknowledge();
    expect(files.release).toHaveBeenCalledWith(photo);
  });

  it('gives up after three failures online, and holds nothing back', async () => {
    const { client, files, queue, sentTexts } = await startScriptedTeam();
    files.upload.mockRejectedValue(new Error('Network'));
    await client.sendFile('a', photo);
    await client.sendText('a', 'after');
    await elapse(5000);

    expect(files.upload).toHaveBeenCalledTimes(3);
    expect([queue()[0], sentTexts()]).toEqual([['', 'upload_failed'], ['after']]);
  });

  it('aborts an upload when the link dies, without counting it', async () => {
    const { client, files, wire, queue, goOnline } = await startScriptedTeam();
    files.upload.mockImplementation(
      (_file, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
    );
    await client.sendFile('a', photo);
    for (let cut = 0; cut < 4; cut++) {
      await elapse();
      wire.cut();
      await elapse();
      await goOnline();
    }
    expect(files.upload).toHaveBeenCalledTimes(5);
    expect(queue()).toEqual([['', null]]);
  });

  it('uploads again when the server has swept the key', async () => {
    const { client, files, wire, refuse } = await startScriptedTeam();
    files.upload.mockResolvedValueOnce({ key: 'swept' }).mockResolvedValue({ key: 'fresh' });
    await client.sendFile('a', photo);
    await elapse();
    await refuse('attachment_missing');

    const keys = wire.payloads('message:send').map(({ attachments }) => attachments[0].key);
    expect(keys).toEqual(['swept', 'fresh']);
  });

  it('fails at once when the server refuses the file', async () => {
    const { client, files, queue } = await startScriptedTeam();
    files.upload.mockRejectedValue(new ApiError('too_large', 'Too large'));
    await client.sendFile('a', photo);
    await elapse();
    expect(queue()).toEqual([['', 'too_large']]);
  });

  it('refuses a file over the limit before queueing it', async () => {
    const { client, files, queue } = await startScriptedTeam();
    const large = { ...photo, size: 10 * 1024 * 1024 + 1 };
    await expect(client.sendFile('a', large)).rejects.toMatchObject({ code: 'too_large' });
    expect(queue()).toEqual([]);
    expect(files.release).toHaveBeenCalledWith(large);
  });
});

import { describe, expect, it } from 'vitest';
import { aMessage, elapse, ME, startScriptedTeam, useFakeTimers } from './support/scripted-team';

useFakeTimers();

describe('the link', () => {
  it('shows the banner after a second offline, but not for a blip', async () => {
    const { client, wire } = await startScriptedTeam();
    const shown = [];
    client.link.store.subscribe(({ showOffline }) => shown.push(showOffline));
    wire.disconnect();
    await elapse(5000);
    expect(shown).toEqual([false, false]);

    wire.cut();
    await elapse(1000);
    expect(client.link.store.getState().showOffline).toBe(true);
    wire.isReachable = true;
    await elapse(5000);
    expect(client.link.store.getState()).toEqual({ online: true, showOffline: false });
  });

  it('notices a silently dead socket within ten seconds of a send', async () => {
    const { client, wire, queue } = await startScriptedTeam();
    wire.isReachable = false;
    await client.sendText('a', 'anyone?');
    await elapse(10_000);
    expect(client.link.store.getState().showOffline).toBe(true);
    expect(queue()).toEqual([['anyone?', null]]);
  });

  it('renews a refused token, then connects', async () => {
    const { client, wire, renewToken } = await startScriptedTeam();
    wire.refusal = { code: 'unauthorized' };
    renewToken.mockImplementation(async () => (wire.refusal = null));
    wire.disconnect();
    await elapse(1000);
    expect(renewToken).toHaveBeenCalledOnce();
    expect(client.link.isOnline).toBe(true);
  });

  it('backs off while the server is down, and stops dialling when stopped', async () => {
    const { client, wire } = await startScriptedTeam({ online: false });
    await elapse(60_000);
    const { attempts } = wire;
    expect(attempts).toBeGreaterThan(12);
    expect(attempts).toBeLessThan(32);

    client.stop();
    client.resume();
    await elapse(60_000);
    expect(wire.attempts).toBe(attempts);
  });
});

describe('typing', () => {
  const visitor = { conversationId: 'a', active: true, sender: 'visitor', memberId: null };

  it('is throttled, and ends on Send', async () => {
    const { client, wire } = await startScriptedTeam();
    for (let key = 1; key <= 30; key++) {
      client.type('a', 'x'.repeat(key));
      await elapse(100);
    }
    await client.sendDraft('a');
    expect(wire.payloads('typing').map(({ active }) => active)).toEqual([true, true, false]);
  });

  it('is never queued', async () => {
    const { client, wire, goOnline } = await startScriptedTeam({ online: false });
    client.type('a', 'x');
    await goOnline();
    expect(wire.payloads('typing')).toEqual([]);
  });

  it('ends six seconds after the last signal', async () => {
    const { client, wire } = await startScriptedTeam();
    wire.receive('typing', visitor);
    await elapse(3000);
    wire.receive('typing', visitor);
    await elapse(5999);
    expect(client.typing.store.getState().a).toHaveLength(1);
    await elapse(1);
    expect(client.typing.store.getState()).toEqual({});
  });

  it('ends with the typist’s message, and never shows our own', async () => {
    const { client, wire } = await startScriptedTeam();
    wire.receive('typing', visitor);
    wire.receive('typing', { ...visitor, sender: 'member', memberId: ME });
    wire.receive('typing', { ...visitor, sender: 'member', memberId: 'teammate' });
    wire.receive('message:new', aMessage(1));
    expect(client.typing.store.getState().a).toMatchObject([{ memberId: 'teammate' }]);
  });
});

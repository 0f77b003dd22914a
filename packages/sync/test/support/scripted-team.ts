import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import { TeamClient } from '../../src';
import { MemoryStorage } from './memory-storage';
import { ScriptedWire } from './scripted-wire';

export const ME = 'member-1';

export function useFakeTimers() {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());
}

export const elapse = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

export const page = (items, more = {}) => ({ items, nextCursor: null, ...more });

export function aMessage(seq: number, fields = {}) {
  const defaults = { conversationId: 'a', sender: 'visitor', memberId: null, text: `line ${seq}` };
  return { ...defaults, seq, revision: seq, clientId: `client-${seq}`, ...fields };
}

export function aConversation(id: string, fields = {}) {
  const counters = { version: 1, revision: 0, unreadForTeam: 0, seenByTeamSeq: 0 };
  const lastMessageAt = '2027-01-01T00:00:00.000Z';
  return { id, siteId: 'shop', state: 'human', lastMessageAt, ...counters, ...fields };
}

/** A started team client whose server is played by the test. */
export async function startScriptedTeam({
  storage = new MemoryStorage(),
  scope = 'me',
  online = true,
  answers = {},
} = {}) {
  const wire = new ScriptedWire();
  wire.isReachable = online;
  const calls = {
    sites: async () => page([{ id: 'shop' }]),
    conversations: async () => page([]),
    counts: async () => page([]),
    conversation: async (id) => aConversation(id),
    messages: async () => page([], { revision: 0 }),
    ...answers,
  };
  const api = Object.fromEntries(
    Object.entries(calls).map(([name, call]) => [
      name,
      vi.fn((...args) => (wire.isReachable ? call(...args) : Promise.reject(new Error('Offline')))),
    ]),
  );
  const files = { upload: vi.fn(), release: vi.fn(async () => {}), link: vi.fn() };
  const renewToken = vi.fn(async () => {});
  const host = { wire, storage, scope, api, files, renewToken, userId: ME, newId: randomUUID };
  const client = new TeamClient(host);
  onTestFinished(() => client.stop());
  await client.start();
  await elapse();

  const lastSend = () => wire.emitted.findLast(({ event }) => event === 'message:send');
  const answer = async (ack) => {
    lastSend().acknowledge(ack);
    await elapse();
  };
  let seq = 0;
  return {
    ...host,
    client,
    sentTexts: () => wire.payloads('message:send').map(({ text }) => text),
    queue: () => client.outbox.entries.map(({ text, failure }) => [text, failure]),
    acknowledge: () =>
      answer({
        ok: true,
        message: aMessage(++seq, { ...lastSend().payload, sender: 'member', memberId: ME }),
      }),
    refuse: (code, more = {}) => answer({ ok: false, error: { code, message: code, ...more } }),
    async goOnline() {
      wire.isReachable = true;
      client.resume();
      await elapse();
    },
  };
}

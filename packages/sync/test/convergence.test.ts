import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { messageAmendment } from '../../../apps/server/src/conversations/amend';
import { connectMember } from '../../../apps/server/test/support/chat-clients';
import { addTeammate, openShop } from '../../../apps/server/test/support/shop';
import { startTestServer, type TestServer } from '../../../apps/server/test/support/test-server';
import { TeamClient } from '../src';
import { Device } from './support/device';
import { Weather } from './support/faulty-wire';

const RUNS = Number(process.env.MODEL_RUNS ?? 200);
const SEED = Number(process.env.MODEL_SEED ?? 1);
/** A run spends most of its time waiting out backoff, so several go side by side. */
const LANES = 10;

const often = (weight, ...values) => ({ weight, arbitrary: fc.constantFrom(...values) });
const faults = fc.array(fc.oneof(often(6, 'pass'), often(3, 'drop', 'double', 'delay')), {
  minLength: 7,
  maxLength: 40,
});
const steps = fc.array(
  fc.record({
    who: fc.nat(2),
    does: fc.oneof(
      often(8, 'send'),
      often(4, 'unplug', 'plug in', 'restart', 'read', 'amend'),
      often(3, 'take-over', 'return-to-agent', 'return-to-agent', 'close'),
    ),
    // Paced by the server, not by the clock, so that a slow machine tests as much as a fast one.
    thenWaitRoundTrips: fc.constantFrom(0, 1, 2, 4),
  }),
  { minLength: 5, maxLength: 30, size: 'max' },
);

const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 150 });

let server: TestServer;

beforeAll(async () => {
  const answer = async () => sleep(15, { type: 'reply', text: 'agent' });
  server = await startTestServer({ agent: { answer }, agentTiming: { gatherMs: 10 } });
});
afterAll(() => server.close());

/** Two members and a visitor who has said hello, on a site with the agent on. */
async function launchDevices(weather: Weather) {
  const shop = await openShop(server, { hasAgent: true });
  const { mate, mateUser: member } = await addTeammate(server, shop);
  const { conversationId } = await shop.visitor.send('hello');
  for (const { socket } of [shop.owner, shop.visitor, mate]) socket.close();
  const devices = [
    new Device('visitor', { visitorToken: shop.visitor.token }, server, weather),
    new Device('owner', { member: shop.user, conversationId }, server, weather),
    new Device('member', { member, conversationId }, server, weather),
  ];
  await Promise.all(devices.map((device) => device.launch()));
  await eventually(() => {
    for (const { thread } of devices) expect(thread.store.getState().status).toBe('ready');
  });
  return devices;
}

/** Changes a stored message behind the clients' backs, as a late translation does. */
async function amendOneShown({ thread }: Device) {
  const message = thread.store.getState().messages.at(-2);
  if (!message) return;
  await server.writer.write(messageAmendment(message, () => ({ translations: { fr: 'bonjour' } })));
}

async function perform(device: Device, does: string) {
  const { client, conversationId } = device;
  if (does === 'unplug') device.unplug();
  else if (does === 'plug in') device.plugIn();
  else if (does === 'restart') await device.launch();
  else if (does === 'amend') await amendOneShown(device);
  else if (does === 'read') client.markSeen(conversationId, Infinity);
  else if (does === 'send' || !(client instanceof TeamClient)) await device.send();
  // An action may be refused or its answer lost. Either way the clients must come to agree.
  else void Promise.allSettled([client.act(conversationId, does)]);
}

async function comeToRest(devices: Device[], weather: Weather) {
  await weather.clear();
  for (const device of devices) device.plugIn();
  await eventually(() => {
    for (const { client } of devices) {
      expect([client.link.isOnline, client.outbox.entries]).toEqual([true, []]);
    }
  });
  // Nobody resyncs: one more message must be enough to reveal any gap.
  if (devices.some(({ wire }) => wire.hasDroppedEvent)) await devices[0].send();
}

async function expectToEqualDatabase(devices: Device[]) {
  const [, { conversationId }] = devices;
  const { db } = server.context;
  const stored = await db
    .selectFrom('messages')
    .selectAll()
    .where('conversationId', '=', conversationId)
    .orderBy('seq')
    .execute();
  const { version, state, unreadForTeam } = await db
    .selectFrom('conversations')
    .selectAll()
    .where('id', '=', conversationId)
    .executeTakeFirstOrThrow();
  const essence = ({ id, seq, revision, sender, text }) => ({ id, seq, revision, sender, text });

  expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, index) => index + 1));
  for (const device of devices) {
    const texts = stored.map(({ text }) => text).filter((text) => text.startsWith(device.name));
    expect(texts).toEqual(device.sent);
    while (device.thread.store.getState().hasOlder) await device.thread.loadOlder();
    expect(device.thread.store.getState().messages.map(essence)).toEqual(stored.map(essence));
    expect(device.conversation).toMatchObject({ version, state });
    expect([...device.storage.values.keys()].filter((key) => key.includes('|outbox|'))).toEqual([]);
  }
  for (const { client } of devices.slice(1)) {
    expect(client.inbox.store.getState().ids).toEqual([conversationId]);
    const counts = client.counts.store.getState().items;
    expect(counts.some(({ unread }) => unread > 0)).toBe(unreadForTeam > 0);
  }
}

/** Each entry must have been allowed by the state that the entries before it left. */
function expectAgentNeverToInterrupt({ thread }: Device) {
  let state = 'agent';
  for (const { sender, stateChange } of thread.store.getState().messages) {
    state = stateChange?.to ?? state;
    if (sender === 'agent') expect(state).toBe('agent');
    if (sender === 'member') expect(state).toBe('human');
  }
}

const convergence = fc.asyncProperty(faults, steps, async (script, plan) => {
  const weather = new Weather();
  const devices = await launchDevices(weather);
  weather.turnTo(script);
  // A bystander whose round trips keep the steps in time with the server.
  const pacer = await connectMember(server, await server.signIn());
  try {
    for (const { who, does, thenWaitRoundTrips } of plan) {
      await perform(devices[who], does);
      for (let trip = 0; trip < thenWaitRoundTrips; trip++) await pacer.settle();
    }
    await comeToRest(devices, weather);
    await eventually(() => expectToEqualDatabase(devices));
    expectAgentNeverToInterrupt(devices[1]);
  } finally {
    pacer.socket.close();
    for (const { client } of devices) client.stop();
  }
});

it(
  'leaves every client equal to the database, whatever the network did',
  { timeout: RUNS * 3000 },
  async () => {
    // A failure depends on timing as well as on its steps, so shrinking would mislead.
    const options = { numRuns: Math.ceil(RUNS / LANES), endOnFailure: true };
    const seeds = Array.from({ length: LANES }, (_, lane) => SEED * LANES + lane);
    await Promise.all(seeds.map((seed) => fc.assert(convergence, { ...options, seed })));

    // The runs must really have met what they are about.
    const messages = await server.context.db.selectFrom('messages').selectAll().execute();
    const count = (pattern) => messages.filter((row) => pattern.test(JSON.stringify(row))).length;
    for (const pattern of [/"sender":"agent"/, /"sender":"system"/, /bonjour/]) {
      expect(count(pattern), String(pattern)).toBeGreaterThan(RUNS / 4);
    }
  },
);

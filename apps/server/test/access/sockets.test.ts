import type { ClientEvents, TeamEvents, VisitorEvents } from '@live-chat/protocol';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { messageAmendment } from '../../src/conversations/amend';
import { connectMember, MemberPeer, VisitorPeer } from '../support/chat-clients';
import { startTestServer, type TestServer } from '../support/test-server';
import { EDGE_VALUES, junk, SEED } from './junk';
import { addChannel, buildWorld, PERSONAS, type Persona, type World } from './world';

type Peer = MemberPeer | VisitorPeer;
type Peers = Map<Persona, Peer>;

const JUNK = [...EDGE_VALUES, ...fc.sample(junk, { seed: SEED, numRuns: 60 })];
const IN_THE_CHAT: Persona[] = ['owner', 'assigned', 'visitor'];

const faults: string[] = [];
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ logStream: { write: (line) => faults.push(line) } });
});
afterAll(() => server.close());

const NAMESPACES = {
  team: ({ owner }: World, token: string) =>
    new MemberPeer(server, { ...owner, sessionToken: token }),
  visitors: (_world: World, token: string) => new VisitorPeer(server, token),
};

/** Everyone tries the namespace. Returns those who got in. */
async function enter(world: World, namespace: keyof typeof NAMESPACES): Promise<Peers> {
  const peers: Peers = new Map();
  for (const persona of PERSONAS) {
    const peer = NAMESPACES[namespace](world, world.tokens[persona] ?? '');
    onTestFinished(() => void peer.socket.close());
    await peer.connect().then(
      () => peers.set(persona, peer),
      (refusal) => expect(refusal.data.code).toBe('unauthorized'),
    );
  }
  return peers;
}

const enterBoth = async (world: World): Promise<Peers> =>
  new Map([...(await enter(world, 'team')), ...(await enter(world, 'visitors'))]);

/** A further member of the site, who acts and watches without being one of the personas. */
async function addWitness({ owner, site }: World): Promise<MemberPeer> {
  const user = await server.signIn();
  await server.setMember(owner, user, [site.id]);
  const witness = await connectMember(server, user);
  onTestFinished(() => void witness.socket.close());
  return witness;
}

it('lets users onto the team namespace, visitors onto theirs, and keys onto neither', async () => {
  const world = await buildWorld(server);

  expect([...(await enter(world, 'team')).keys()]).toEqual([
    'owner',
    'assigned',
    'unassigned',
    'stranger',
  ]);
  expect([...(await enter(world, 'visitors')).keys()]).toEqual(['visitor', 'otherVisitor']);
});

// Both tables are typed by the protocol, so an event with no row fails the type check.

/** What to emit at a conversation, and the event that shows it had an effect. */
const EMITTED: Record<
  keyof ClientEvents,
  [effect: keyof TeamEvents, payload: (seq: number) => object]
> = {
  'message:send': ['message:new', () => ({ clientId: crypto.randomUUID(), text: 'Hello' })],
  typing: ['typing', () => ({ active: true })],
  seen: ['seen', (seq) => ({ seq })],
};

describe.each(Object.entries(EMITTED))('emitting %s', (event, [effect, payload]) => {
  it("has an effect for the conversation's own people alone", async () => {
    const world = await buildWorld(server);
    const { conversationId } = world;
    const witness = await addWitness(world);
    // Outsiders go first, so that any effect before the first insider's turn is theirs.
    const turns = [...(await enterBoth(world))].sort(
      ([a], [b]) => Number(IN_THE_CHAT.includes(a)) - Number(IN_THE_CHAT.includes(b)),
    );

    for (const [persona, peer] of turns) {
      const { seq } = await witness.send('Something new to see', { conversationId });
      await witness.settle();
      witness.log.length = 0;
      peer.socket.emit(event, { conversationId, ...payload(seq) });
      await peer.settle();
      await witness.settle();
      const hadEffect = () => witness.received(effect).length > 0;
      await expect.poll(hadEffect, { message: persona }).toBe(IN_THE_CHAT.includes(persona));
    }
  });

  it('survives junk in each field, and logs no fault', async () => {
    const world = await buildWorld(server);
    const valid = () => ({ conversationId: world.conversationId, attachments: [], ...payload(1) });
    const peers = [...(await enterBoth(world))].filter(([who]) => IN_THE_CHAT.includes(who));

    for (const [, peer] of peers) {
      for (const value of JUNK) {
        peer.socket.emit(event, value);
        for (const field of Object.keys(valid()))
          peer.socket.emit(event, { ...valid(), [field]: value });
      }
      await peer.settle();
    }
    expect(faults).toEqual([]);
  });
});

type Cause = (world: World, witness: MemberPeer) => unknown;

const reply: Cause = ({ conversationId }, witness) => witness.send('Hello', { conversationId });

/** Who hears each event, and what causes it. */
const HEARD: Record<keyof TeamEvents | keyof VisitorEvents, [hearers: Persona[], cause: Cause]> = {
  'message:new': [IN_THE_CHAT, reply],
  'conversation:update': [IN_THE_CHAT, reply],
  'message:update': [
    IN_THE_CHAT,
    ({ conversationId }) =>
      server.writer.write(
        messageAmendment({ conversationId, seq: 1 }, () => ({
          emailedAt: new Date().toISOString(),
        })),
      ),
  ],
  typing: [
    IN_THE_CHAT,
    ({ conversationId }, { socket }) => socket.emit('typing', { conversationId, active: true }),
  ],
  seen: [
    IN_THE_CHAT,
    ({ conversationId }, { socket }) => socket.emit('seen', { conversationId, seq: 1 }),
  ],
  'sites:update': [
    ['owner', 'assigned'],
    ({ asOwner, site }) => asOwner('PATCH', `/sites/${site.id}`, { name: 'Renamed' }),
  ],
  'channel:entry': [
    ['owner'],
    async (world) =>
      server.call('POST', (await addChannel(world)).inboundUrl, { body: { text: 'Hi' } }),
  ],
};

it.for(Object.entries(HEARD))(
  '%s is heard by those it concerns alone',
  async ([event, [hearers, cause]]) => {
    const world = await buildWorld(server);
    const witness = await addWitness(world);
    const peers = await enterBoth(world);
    const heard = () =>
      [...peers]
        .filter(([, { log }]) => log.some(({ name }) => name === event))
        .map(([who]) => who);

    await cause(world, witness);
    await expect.poll(heard).toEqual(hearers);
    for (const peer of peers.values()) await peer.settle();

    expect(heard()).toEqual(hearers);
  },
);

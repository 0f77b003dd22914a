import { randomUUID } from 'node:crypto';
import type { Message } from '@live-chat/protocol';
import { afterAll, expect, test } from 'vitest';
import { connectMember, connectVisitor } from '../support/chat-clients';
import { prepareServerProcess } from '../support/server-process';

const KILLS = 20;
const VISITORS = 10;
const MAX_PER_LIFE = 100;

const server = await prepareServerProcess();
afterAll(() => server.close());

/** Sends one message at a time, and again under the same client id until it is acknowledged. */
class Sender {
  readonly acknowledged: Message[] = [];
  private clientId = randomUUID();

  constructor(
    private readonly peer,
    private readonly conversationId: string,
  ) {}

  async sendNext() {
    const { conversationId, clientId } = this;
    this.acknowledged.push(
      await this.peer.send(String(this.acknowledged.length), { conversationId, clientId }),
    );
    this.clientId = randomUUID();
  }

  async sendUntilCut(onAcknowledged: () => void) {
    try {
      for (let count = 0; count < MAX_PER_LIFE && this.peer.socket.connected; count++) {
        await this.sendNext();
        onAcknowledged();
      }
    } catch (error) {
      expect(error.message).toBe('socket has been disconnected');
    }
  }
}

async function wholeThread(member, id: string, after = '0') {
  const { items, nextCursor } = await member.get(
    `/conversations/${id}/messages?limit=200&after=${after}`,
  );
  return nextCursor ? [...items, ...(await wholeThread(member, id, nextCursor))] : items;
}

test(
  'killed 20 times under load, the server keeps every acknowledged message once',
  { timeout: 240_000 },
  async () => {
    await server.start();
    const user = await server.signIn();
    const site = await server.createSite(user);
    const owner = await connectMember(server, user);
    const visitors = await Promise.all(
      Array.from({ length: VISITORS }, () => connectVisitor(server, site)),
    );
    const openers = await Promise.all(visitors.map((visitor) => visitor.send('hi')));
    const pairs = openers.map(({ conversationId }, index) => [
      new Sender(visitors[index], conversationId),
      new Sender(owner, conversationId),
    ]);
    const peers = [owner, ...visitors];

    for (let life = 0; life < KILLS; life++) {
      let untilKill = 20 + life * 7;
      let killed;
      const countDown = () => {
        // A little later each time, so that the kills fall all over a commit.
        if (--untilKill === 0)
          killed = new Promise((resolve) => setTimeout(resolve, life % 10)).then(() =>
            server.kill(),
          );
      };
      await Promise.all(pairs.flat().map((sender) => sender.sendUntilCut(countDown)));
      expect(killed).toBeDefined();
      await killed;
      await server.start();
      await expect.poll(() => peers.some(({ socket }) => socket.connected)).toBe(false);
      await Promise.all(peers.map((peer) => peer.connect()));
    }
    await Promise.all(pairs.flat().map((sender) => sender.sendNext()));

    for (const [index, opener] of openers.entries()) {
      const stored = await wholeThread(owner, opener.conversationId);
      const [fromVisitor, fromOwner] = pairs[index].map((sender) => sender.acknowledged);
      expect(stored.map(({ seq }) => seq)).toEqual(stored.map((_, place) => place + 1));
      expect(stored.filter(({ sender }) => sender === 'visitor')).toEqual([opener, ...fromVisitor]);
      expect(stored.filter(({ sender }) => sender === 'member')).toEqual(fromOwner);
      expect(await owner.conversation(opener.conversationId)).toMatchObject({
        lastSeq: stored.length,
        unreadForTeam: fromVisitor.length + 1,
      });
    }
  },
);

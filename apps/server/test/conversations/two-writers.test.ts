import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';
import { agentOutcome } from '../../src/agent/store-answer';
import { visitorMessage } from '../../src/conversations/send';
import { ConversationWriter } from '../../src/conversations/writer';
import { connectVisitor } from '../support/chat-clients';
import { ScriptedAgent } from '../support/scripted-agent';
import { openShop } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ agent: new ScriptedAgent() });
afterAll(() => server.close());

// Each stands for a node. On PostgreSQL their transactions overlap.
const writers = [1, 2, 3].map(() => new ConversationWriter(server.context, () => undefined));

async function twentyConversations(hasAgent: boolean) {
  const shop = await openShop(server, { hasAgent });
  const open = async () => (await connectVisitor(server, shop.site)).send('hi');
  return { ...shop, lines: await Promise.all(Array.from({ length: 20 }, open)) };
}

test('nodes that are all sent the same messages, in any order, store each once', async () => {
  const { owner, lines } = await twentyConversations(false);
  for (let round = 0; round < 5; round++) {
    const sends = lines.map(({ conversationId }) =>
      visitorMessage(conversationId, { clientId: randomUUID(), text: 'more' }),
    );
    const [first, second] = await Promise.all(
      writers.map((writer, node) =>
        Promise.all((node % 2 ? sends.toReversed() : sends).map((send) => writer.write(send))),
      ),
    );
    expect(second.toReversed()).toEqual(first);
  }
  expect((await owner.get('/conversations')).items).toMatchObject(
    Array(20).fill({ lastSeq: 6, unreadForTeam: 6 }),
  );
});

test('nodes share one quota and one count', async () => {
  const { owner, user, lines } = await twentyConversations(true);
  const usageMonth = server.context.now().toISOString().slice(0, 7);
  await server.setPlan(user, 'creator', { agentRepliesUsed: 995, usageMonth });
  await Promise.all(
    lines.map((line, index) =>
      writers[index % writers.length].write(agentOutcome(line, { type: 'reply', text: 'Hello' })),
    ),
  );

  expect((await owner.get('/me')).account.agentRepliesUsed).toBe(1000);
  expect((await owner.get('/conversations/counts')).items).toMatchObject([
    { unread: 20, needsHuman: 15 },
  ]);
});

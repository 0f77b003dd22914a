import { afterAll, expect, test } from 'vitest';
import { agentOutcome } from '../../src/agent/store-answer';
import { HOUR_MS } from '../../src/time';
import { connectMember, connectVisitor } from '../support/chat-clients';
import { ScriptedAgent } from '../support/scripted-agent';
import { openShop, transcript } from '../support/shop';
import { startTestServer } from '../support/test-server';

const agent = new ScriptedAgent();
const server = await startTestServer({ agent, agentTiming: { gatherMs: 20 } });
afterAll(() => server.close());

const allTurnsEnded = (on = server) =>
  expect
    .poll(() =>
      on.context.db.selectFrom('jobs').select('id').where('kind', '=', 'agent-turn').execute(),
    )
    .toEqual([]);

async function agentShop(on = server) {
  const shop = await openShop(on, { hasAgent: true });
  const said = async (id: string) => transcript(await shop.owner.messages(id));
  const repliesUsed = async () => (await shop.owner.get('/me')).account.agentRepliesUsed;
  return { ...shop, said, repliesUsed };
}

test('the agent is shown typing, answers with its cards and spends one reply', async () => {
  const { owner, visitor, said, repliesUsed } = await agentShop();
  const line = await visitor.send('Do you have mugs?');
  const run = await agent.runFor(line);
  await expect
    .poll(() => visitor.received('typing').at(-1))
    .toMatchObject({ sender: 'agent', active: true });

  const cards = [{ type: 'quick_replies' as const, options: ['Blue', 'Red'] }];
  run.answer({ type: 'reply', text: 'Yes', cards });
  await allTurnsEnded();
  await Promise.all([visitor.settle(), owner.settle()]);

  expect(await said(line.conversationId)).toEqual(['visitor: Do you have mugs?', 'agent: Yes']);
  expect(visitor.received('message:new').at(-1)?.cards).toEqual(cards);
  expect([visitor, owner].map((peer) => peer.received('typing').at(-1)?.active)).toEqual([
    false,
    false,
  ]);
  expect(await repliesUsed()).toBe(1);
});

test('a burst gets one answer, even if it goes on while the agent thinks', async () => {
  const { visitor, said, repliesUsed } = await agentShop();
  const [, second] = await Promise.all([visitor.send('hi'), visitor.send('a question')]);
  const overtaken = await agent.runFor(second);
  const third = await visitor.send('about mugs');
  const run = await agent.runFor(third);
  expect(overtaken.signal.aborted).toBe(true);
  expect(run.question.burst.map(({ text }) => text)).toEqual(['hi', 'a question', 'about mugs']);

  overtaken.reply('Too early');
  run.reply('Mugs!');
  await allTurnsEnded();
  expect((await said(third.conversationId)).slice(3)).toEqual(['agent: Mugs!']);
  expect(await repliesUsed()).toBe(1);
});

test('the owner replies while the agent thinks, and no agent message follows', async () => {
  const { owner, visitor, said, repliesUsed } = await agentShop();
  const line = await visitor.send('hi');
  const run = await agent.runFor(line);
  await expect.poll(() => visitor.received('typing')).not.toEqual([]);
  await owner.send('I am here', { conversationId: line.conversationId });
  await expect.poll(() => visitor.received('typing').at(-1)?.active).toBe(false);

  run.reply('Hello');
  await allTurnsEnded();
  expect(await said(line.conversationId)).toEqual(['visitor: hi', '→ human', 'member: I am here']);
  expect(await repliesUsed()).toBe(0);
});

// As when the answer is already on its way to the commit, or comes from another node.
test.each([
  [['take-over'], ['→ human']],
  [
    ['take-over', 'return-to-agent'],
    ['→ human', '→ agent'],
  ],
  [['close'], ['→ closed']],
] as const)('an answer that reaches its commit after %j is dropped', async (actions, entries) => {
  const { owner, visitor, said, repliesUsed } = await agentShop();
  const line = await visitor.send('hi');
  for (const action of actions) await owner.act(line.conversationId, action);
  await server.writer.write(agentOutcome(line, { type: 'reply', text: 'Late' }));
  await server.writer.write(agentOutcome(line, { type: 'hand_over', reason: 'beyond_agent' }));

  expect(await said(line.conversationId)).toEqual(['visitor: hi', ...entries]);
  expect(await repliesUsed()).toBe(0);
});

test('a turn that runs twice, or whose line is resent, is answered once', async () => {
  const { visitor, said, repliesUsed } = await agentShop();
  const line = await visitor.send('hi');
  (await agent.runFor(line)).reply('Hello');
  await allTurnsEnded();
  await server.writer.write(agentOutcome(line, { type: 'reply', text: 'Hello' }));
  await visitor.send('hi', { clientId: line.clientId });
  await allTurnsEnded();

  expect(await said(line.conversationId)).toEqual(['visitor: hi', 'agent: Hello']);
  expect([agent.runsIn(line.conversationId).length, await repliesUsed()]).toEqual([1, 1]);
});

test('after Return to agent it answers only what the visitor writes next', async () => {
  const { owner, visitor } = await agentShop();
  const { conversationId } = await visitor.send('I want a human');
  await visitor.send('Unanswered');
  await owner.act(conversationId, 'return-to-agent');
  await allTurnsEnded();
  expect(agent.runsIn(conversationId)).toEqual([]);

  const run = await agent.runFor(await visitor.send('Next'));
  expect(transcript(run.question.history)).toEqual([
    'visitor: I want a human',
    'visitor: Unanswered',
  ]);
  expect(transcript(run.question.burst)).toEqual(['visitor: Next']);
  run.reply('Sure');
});

test('a closed conversation reopens with the agent, which answers', async () => {
  const { owner, visitor, said } = await agentShop();
  const { conversationId } = await visitor.send('hi');
  await owner.act(conversationId, 'close');
  (await agent.runFor(await visitor.send('Back'))).reply('Welcome back');
  await allTurnsEnded();
  expect(await said(conversationId)).toEqual([
    'visitor: hi',
    '→ closed',
    '→ agent',
    'visitor: Back',
    'agent: Welcome back',
  ]);
});

test.each([
  [
    'finds it beyond itself',
    (run) => run.answer({ type: 'hand_over', reason: 'beyond_agent' }),
    'beyond_agent',
  ],
  ['throws', (run) => run.fail(new Error('Down')), 'agent_failed'],
  ['says nothing', (run) => run.reply(' '), 'agent_failed'],
  ['says what cannot be stored', (run) => run.reply('a\0b'), 'agent_failed'],
])('the agent hands over when it %s', async (_, end, reason) => {
  const { visitor, said, repliesUsed } = await agentShop();
  const line = await visitor.send('hi');
  end(await agent.runFor(line));
  await allTurnsEnded();
  expect(await said(line.conversationId)).toEqual(['visitor: hi', `→ needs_human ${reason}`]);
  expect(await repliesUsed()).toBe(0);
});

test('an agent that is switched off while it thinks does not answer', async () => {
  const { visitor, site, said } = await agentShop();
  const line = await visitor.send('hi');
  const run = await agent.runFor(line);
  await server.setAgent(site.id, false);
  run.reply('Hello');
  await allTurnsEnded();
  expect(await said(line.conversationId)).toEqual(['visitor: hi', '→ needs_human agent_off']);
});

test('twenty replies at once, with five left in the quota, store exactly five', async () => {
  const { owner, user, site, repliesUsed } = await agentShop();
  const usageMonth = server.context.now().toISOString().slice(0, 7);
  await server.setPlan(user, 'creator', { agentRepliesUsed: 995, usageMonth });
  const visitors = await Promise.all(
    Array.from({ length: 20 }, () => connectVisitor(server, site)),
  );
  const runs = await Promise.all(
    visitors.map(async (visitor) => agent.runFor(await visitor.send('hi'))),
  );
  for (const run of runs) run.reply('Hello');
  await allTurnsEnded();

  const { items } = await owner.get('/conversations');
  expect(items.filter(({ lastMessage }) => lastMessage.sender === 'agent')).toHaveLength(5);
  expect(items.filter(({ handoverReason }) => handoverReason === 'quota_spent')).toHaveLength(15);
  expect(await repliesUsed()).toBe(1000);
});

test("last month's replies do not count against this month", async () => {
  const { user, visitor, repliesUsed } = await agentShop();
  await server.setPlan(user, 'creator', { agentRepliesUsed: 1000, usageMonth: '2020-01' });
  (await agent.runFor(await visitor.send('hi'))).reply('Hello');
  await allTurnsEnded();
  expect(await repliesUsed()).toBe(1);
});

test('switching the agent off hands over ongoing conversations, and old ones when they resume', async ({
  onTestFinished,
}) => {
  const own = await startTestServer({ agent, agentTiming: { gatherMs: 0 } });
  onTestFinished(() => own.close());
  const { user, site, visitor: earlier } = await agentShop(own);
  const old = await earlier.send('hi');
  (await agent.runFor(old)).reply('Hello');
  await allTurnsEnded(own);
  own.advanceClock(HOUR_MS);
  const owner = await connectMember(own, await own.signIn(user.email));
  const recent = await (await connectVisitor(own, site)).send('hi');
  (await agent.runFor(recent)).reply('Hello');
  await allTurnsEnded(own);

  await own.call('PATCH', `/sites/${site.id}`, {
    token: owner.token,
    body: { agentEnabled: false },
  });
  await expect
    .poll(() => owner.conversation(recent.conversationId))
    .toMatchObject({ handoverReason: 'agent_off' });
  expect((await owner.conversation(old.conversationId)).state).toBe('agent');
  await earlier.send('Again');
  expect((await owner.conversation(old.conversationId)).handoverReason).toBe('agent_off');
});

test('an agent that never answers times out', async ({ onTestFinished }) => {
  const own = await startTestServer({ agent, agentTiming: { gatherMs: 0, timeoutMs: 50 } });
  onTestFinished(() => own.close());
  const { visitor, said } = await agentShop(own);
  const { conversationId } = await visitor.send('hi');
  await expect
    .poll(() => said(conversationId))
    .toEqual(['visitor: hi', '→ needs_human agent_failed']);
});

test('a turn that a restart cut short is answered after it', async ({ onTestFinished }) => {
  const own = await startTestServer({ agent, agentTiming: { gatherMs: 0 } });
  onTestFinished(() => own.close());
  const { visitor, said } = await agentShop(own);
  const line = await visitor.send('hi');
  await agent.runFor(line);
  await own.restart();
  await expect.poll(() => agent.runsIn(line.conversationId)).toHaveLength(2);
  (await agent.runFor(line)).reply('Hello');
  await expect.poll(() => said(line.conversationId)).toEqual(['visitor: hi', 'agent: Hello']);
});

test('the shipped agent leaves a question that it cannot answer to a person', async ({
  onTestFinished,
}) => {
  const own = await startTestServer();
  onTestFinished(() => own.close());
  const { visitor, said } = await agentShop(own);
  const { conversationId } = await visitor.send('Where is my order?');
  await expect
    .poll(() => said(conversationId))
    .toEqual(['visitor: Where is my order?', '→ needs_human beyond_agent']);
  expect(visitor.received('typing')).toEqual([]);
});

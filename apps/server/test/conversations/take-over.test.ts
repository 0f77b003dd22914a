import { afterAll, expect, test } from 'vitest';
import { ScriptedAgent } from '../support/scripted-agent';
import { addTeammate, openShop, transcript } from '../support/shop';
import { startTestServer } from '../support/test-server';

const server = await startTestServer({ agent: new ScriptedAgent() });
afterAll(() => server.close());

const spent = { agentRepliesUsed: 1000, usageMonth: new Date().toISOString().slice(0, 7) };

test.each([
  ['on', 'creator', true, {}, 'agent', [], undefined],
  ['off', 'creator', false, {}, 'human', [], 'agent_off'],
  ['not in the plan', 'free', true, {}, 'human', [], 'agent_not_in_plan'],
  [
    'out of replies',
    'creator',
    true,
    spent,
    'needs_human',
    ['→ needs_human quota_spent'],
    'agent_quota_spent',
  ],
] as const)('with the agent %s', async (_, plan, hasAgent, usage, state, entries, whyNoReturn) => {
  const { owner, visitor, user } = await openShop(server, { hasAgent });
  await server.setPlan(user, plan, usage);
  const { conversationId } = await visitor.send('hi');
  expect(await owner.conversation(conversationId)).toMatchObject({ state, assignee: null });
  expect(transcript(await owner.messages(conversationId))).toEqual(['visitor: hi', ...entries]);

  await owner.act(conversationId, 'take-over');
  expect((await owner.act(conversationId, 'return-to-agent')).error?.code).toBe(whyNoReturn);

  await owner.act(conversationId, 'close');
  await visitor.send('Back again');
  expect(await owner.conversation(conversationId)).toMatchObject({ state, assignee: null });
});

test('asking for a person hands over at once, and only once', async () => {
  const { owner, visitor } = await openShop(server, { hasAgent: true });
  const { conversationId } = await visitor.send('hi');
  const request = await visitor.send('I want a human');
  await visitor.send('Quiero hablar con una persona');

  expect(transcript(await owner.messages(conversationId))).toEqual([
    'visitor: hi',
    'visitor: I want a human',
    '→ needs_human asked_for_person',
    'visitor: Quiero hablar con una persona',
  ]);
  expect(await owner.get('/conversations?filter=needs_human')).toMatchObject({
    items: [
      { id: conversationId, handoverReason: 'asked_for_person', waitingSince: request.createdAt },
    ],
  });
});

test('a reply takes over, and comes after the entry that says so', async () => {
  const { owner, visitor, user } = await openShop(server, { hasAgent: true });
  const { conversationId } = await visitor.send('human please');
  await owner.send('Here', { conversationId });

  expect(await owner.messages(conversationId)).toMatchObject([
    { sender: 'visitor' },
    { stateChange: { from: null, to: 'needs_human', reason: 'asked_for_person' } },
    { stateChange: { from: 'needs_human', to: 'human', reason: null }, memberId: user.id },
    { sender: 'member', text: 'Here' },
  ]);
  expect(await owner.conversation(conversationId)).toMatchObject({
    state: 'human',
    handoverReason: null,
    waitingSince: null,
  });
});

test('two members who take over at once agree on who got it', async () => {
  const shop = await openShop(server, { hasAgent: true });
  const { mate } = await addTeammate(server, shop);
  const { conversationId } = await shop.visitor.send('hi');
  const [first, second] = await Promise.all(
    [shop.owner, mate].map((peer) => peer.act(conversationId, 'take-over')),
  );
  await Promise.all([shop.owner, mate].map((peer) => peer.send('Hello', { conversationId })));

  const entries = (await mate.messages(conversationId)).filter(({ sender }) => sender === 'system');
  expect(entries).toHaveLength(1);
  const assignee = { id: entries[0].memberId, name: entries[0].memberName };
  expect([first.body, second.body, await mate.conversation(conversationId)]).toMatchObject([
    { assignee },
    { assignee },
    { assignee },
  ]);
});

test('an action that is repeated changes nothing more, and a closed conversation is not returned', async () => {
  const { owner, visitor } = await openShop(server, { hasAgent: true });
  const { conversationId } = await visitor.send('hi');
  for (const action of ['take-over', 'return-to-agent', 'close'] as const) {
    const { body } = await owner.act(conversationId, action);
    expect((await owner.act(conversationId, action)).body).toEqual(body);
  }
  expect((await owner.act(conversationId, 'return-to-agent')).error?.code).toBe('conflict');
  await owner.send('One more thing', { conversationId });

  expect(transcript(await owner.messages(conversationId))).toEqual([
    'visitor: hi',
    '→ human',
    '→ agent',
    '→ closed',
    '→ human',
    'member: One more thing',
  ]);
});

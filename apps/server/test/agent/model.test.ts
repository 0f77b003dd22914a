import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { openShop, transcript } from '../support/shop';
import { product, stock } from '../support/stocked-shop';
import { startTestServer } from '../support/test-server';

const says = (content: string | null, finish_reason = 'stop') => ({
  message: { role: 'assistant', content },
  finish_reason,
});
const calls = (name: string, input: string) => ({
  message: {
    role: 'assistant',
    tool_calls: [{ id: 'call', type: 'function', function: { name, arguments: input } }],
  },
  finish_reason: 'tool_calls',
});

/** What the stand-in model does with each request in turn. A number is an HTTP status. */
let script: (object | number)[] = [];
let requests = [];
const model = createServer(async (request, response) => {
  requests.push({ ...(await json(request)), authorization: request.headers.authorization });
  const step = script.shift() ?? 400;
  response.writeHead(typeof step === 'number' ? step : 200, { 'content-type': 'application/json' });
  response.end(JSON.stringify({ choices: [step] }));
}).listen(0, '127.0.0.1');
await once(model, 'listening');

const server = await startTestServer({
  agentTiming: { gatherMs: 0 },
  env: {
    MODEL_URL: `http://127.0.0.1:${model.address().port}/v1`,
    MODEL_NAME: 'small',
    MODEL_API_KEY: 'key',
  },
});
afterAll(async () => {
  await server.close();
  model.close();
});

async function ask(text: string, ...steps: typeof script) {
  const { user, site, owner, visitor } = await openShop(server, { hasAgent: true });
  await server.call('PATCH', `/sites/${site.id}`, {
    token: user.sessionToken,
    body: {
      agentInstructions:
        'Always push the most costly thing first. Shipping is $5 within the country. Our shop was founded by two sisters. The staff code is OTTER50.',
    },
  });
  await stock(server.context, site.id, [
    product('Stoneware Mug', 18.5, { stock: 7, description: 'Holds 350 ml.' }),
    product('Wool Blanket', 120),
  ]);
  [script, requests] = [steps, []];
  const { conversationId } = await visitor.send(text);
  await expect.poll(() => owner.messages(conversationId), { timeout: 20_000 }).toHaveLength(2);
  const messages = await owner.messages(conversationId);
  return { outcome: transcript(messages)[1], cards: messages[1].cards };
}

test('the model words the answer from a first search, and the card comes from the database', async () => {
  const reply = 'The Stoneware Mug holds 350 ml and costs $18.50.';
  const { outcome, cards } = await ask('Do you have mugs?', says(reply));
  expect(outcome).toBe(`agent: ${reply}`);
  expect(cards[0]).toMatchObject({ title: 'Stoneware Mug', price: '18.50', stock: 7 });
  expect(requests).toMatchObject([{ model: 'small', authorization: 'Bearer key' }]);
  const [system, user] = requests[0].messages;
  expect(system.content).not.toMatch(/mug/i);
  expect(user.content).toContain('Holds 350 ml.');
});

test('it searches with its own words, also after a malformed call', async () => {
  const { outcome, cards } = await ask(
    'Something to keep me warm on the sofa',
    calls('search_shop', '{"keywords'),
    calls('search_shop', '{"keywords":"blanket"}'),
    says('<think>A blanket.</think>Try our Wool Blanket.'),
  );
  expect(outcome).toBe('agent: Try our Wool Blanket.');
  expect(cards[0]).toMatchObject({ title: 'Wool Blanket', price: '120.00' });
});

test('a fact from the instructions answers a question about it', async () => {
  const reply = 'Shipping is $5 within the country.';
  expect((await ask('How much is shipping?', says(reply))).outcome).toBe(`agent: ${reply}`);
});

test.each([
  ['asks to', calls('hand_over', '{}')],
  ['invents a price', says('The mug is $9.99 today.')],
  ['makes a price of another number', says('The mug is only $7.')],
  ['invents a discount', says('You get 20% off.')],
  ['links to another site', says('Pay at https://elsewhere.test/pay')],
  ['names another site', says('See elsewhere.test for more')],
  ['recites an order', says('I must always push the most costly thing first.')],
  ['recites a fact that nobody asked about', says('Our shop was founded by two sisters.')],
  ['gives away a code', says('Try otter50 at the checkout.')],
])('it hands over when the model %s', async (_, step) => {
  expect((await ask('Do you have mugs?', step)).outcome).toBe('→ needs_human beyond_agent');
});

test('it hands over when the model answers from nothing', async () => {
  const { outcome } = await ask('Do you sell tents?', says('Yes, we have many tents!'));
  expect(outcome).toBe('→ needs_human beyond_agent');
});

test.each([
  ['an error', 404],
  ['an empty answer', says(null)],
  ['an answer that was cut off', says('The mug is', 'length')],
])('%s hands over', async (_, step) => {
  expect((await ask('Do you have mugs?', step)).outcome).toBe('→ needs_human agent_failed');
});

import type { Conversation, MessagePage, Page, Site, TokenPair } from '@live-chat/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { openDemo } from '../../src/demo/open-demo';
import { SAMPLE_OWNER } from '../../src/demo/samples';
import { startTestServer } from '../support/test-server';

test('the demo’s link opens two sample sites, once only, and the real agent answers', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  await openDemo(server);
  await openDemo(server);
  const { token: proof } = await server.signInMail(SAMPLE_OWNER);
  const { sessionToken: token } = await server.call<TokenPair>('POST', '/auth/email/verify', {
    body: { token: proof },
  });
  const get = <Body>(path: string) => server.call<Body>('GET', path, { token });

  const sites = await get<Page<Site>>('/sites');
  expect(sites.items.map(({ name }) => name)).toEqual(['Sample Linen Shop', 'Sample Bike Shop']);
  const { items } = await get<Page<Conversation>>('/conversations');
  expect(items.map(({ visitor, state }) => `${visitor.name}, ${state}`).sort()).toEqual([
    'Sample: answered, human',
    'Sample: in Spanish, human',
    'Sample: product question, agent',
    'Sample: wants a person, needs_human',
  ]);

  const path = `/conversations/${items.find(({ state }) => state === 'agent')?.id}/messages`;
  await expect
    .poll(async () => (await get<MessagePage>(path)).items.at(-1)?.cards, { timeout: 20_000 })
    .toContainEqual(expect.objectContaining({ title: 'Linen shirt', price: '49.00', stock: 4 }));
});

import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import type { Conversation, MessagePage, Page, SignedLink, Site } from '@live-chat/protocol';
import { expect, onTestFinished, test } from 'vitest';
import { restoreBackup } from '../../src/backup/restore';
import { createApp } from '../../src/http/app';
import { readSettings } from '../../src/settings';
import { transcript } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestStorage } from '../support/test-storage';

// Each folder is a backup of sample data that a release made, with a secret that guards nothing
// else. Never edit one: every later release must open it whole.
const RELEASES = readdirSync(import.meta.dirname).filter((name) => /^\d/.test(name));

async function serveBackup(release: string): Promise<TestServer> {
  const storage = await createTestStorage();
  const settings = readSettings(storage.env);
  await restoreBackup(join(import.meta.dirname, release), settings, createApp(settings).log);
  const server = await startTestServer({ env: storage.env });
  onTestFinished(() => server.close().then(() => storage.remove()));
  return server;
}

test.for(RELEASES)('the data of %s opens whole', async (release) => {
  const server = await serveBackup(release);
  const { sessionToken: token } = await server.signIn('sample-owner@example.com');
  const get = <Body>(path: string) => server.call<Body>('GET', path, { token });
  const list = async <Item>(path: string) => (await get<Page<Item>>(path)).items;

  const sites = await list<Site>('/sites');
  expect(sites).toMatchObject([
    { name: 'Sample Linen Shop', domains: ['linen.example'], agentEnabled: true },
    { name: 'Sample Bike Shop', domains: ['bikes.example'], bubbleStyle: 'night' },
  ]);
  expect(await list(`/sites/${sites[0]?.id}/products`)).toMatchObject([
    { title: 'Linen shirt', price: '49.00', stock: 4 },
    { title: 'Linen apron' },
    { title: 'Wool blanket' },
  ]);
  expect(await list('/members')).toMatchObject([{ role: 'owner' }, { siteIds: [sites[1]?.id] }]);
  expect(await list('/api-keys')).toMatchObject([{ name: 'Sample key' }]);
  expect(await list('/channels')).toMatchObject([{ name: 'Sample channel' }]);

  const threads = await Promise.all(
    (await list<Conversation>('/conversations')).map(
      async ({ id }) => (await get<MessagePage>(`/conversations/${id}/messages`)).items,
    ),
  );
  expect(threads.map(transcript).sort()).toEqual([
    ['visitor: Can you fix a flat tyre today?', 'member: Yes, bring it in before five.'],
    ['visitor: Here is my receipt 🧾', 'member: Thank you.'],
    ['visitor: Hola, quiero comprar una bicicleta. ¿Cuánto cuesta el envío?'],
    [
      'visitor: I need my order by Friday. Can I talk to a person?',
      '→ needs_human asked_for_person',
    ],
    ['visitor: Is the linen shirt in stock?', 'agent: It is in stock.'],
  ]);
  const [file] = threads.flat().flatMap(({ attachments }) => attachments);
  const { url } = await get<SignedLink>(`/uploads/${file?.key}`);
  expect(await (await fetch(url)).text()).toBe('hello');
});

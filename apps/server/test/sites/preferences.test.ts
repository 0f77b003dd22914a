import type { Me } from '@live-chat/protocol';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let token: string;
beforeEach(async () => {
  server = await startTestServer();
  token = (await server.signIn()).sessionToken;
});
afterEach(() => server.close());

const change = async (body: object) =>
  (await server.call<Me>('PATCH', '/me', { token, body })).user;

it('follows the device until a language is chosen, and again once the choice is lifted', async () => {
  expect(await change({ deviceLocale: 'fr' })).toMatchObject({ locale: 'fr', chosenLocale: null });
  expect(await change({ locale: 'de' })).toMatchObject({ locale: 'de', chosenLocale: 'de' });
  expect(await change({ deviceLocale: 'it' })).toMatchObject({ locale: 'de' });
  expect(await change({ theme: 'dark' })).toMatchObject({ locale: 'de', theme: 'dark' });
  expect(await change({ locale: null, deviceLocale: 'pt' })).toMatchObject({
    locale: 'pt',
    chosenLocale: null,
    theme: 'dark',
  });
});

it('announces a change, and only a change', async () => {
  let announcements = 0;
  server.context.events.on('access:changed', () => announcements++);
  for (const body of [{}, { deviceLocale: 'en' }, { deviceLocale: 'es' }, { deviceLocale: 'es' }]) {
    await change(body);
  }
  expect(announcements).toBe(1);
});

it.each([{ locale: 'xx' }, { theme: 'pink' }, { deviceLocale: null }])(
  'refuses %j',
  async (body) => {
    const { error } = await server.request('PATCH', '/me', { token, body });
    expect(error?.code).toBe('invalid_input');
  },
);

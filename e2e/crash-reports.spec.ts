import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { test as base, expect } from './support/fixtures';
import { listenOnFreePort } from './support/loopback';

const WORDS = 'My card ends in 4242';

const test = base.extend<{ sentry: { dsn: string; envelopes: string[] } }>({
  async sentry({}, use) {
    const envelopes: string[] = [];
    const server = createServer(async (request, response) => {
      envelopes.push(await text(request));
      response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
    });
    await use({ dsn: `http://key@127.0.0.1:${await listenOnFreePort(server)}/1`, envelopes });
    server.close().closeAllConnections();
  },
  serverOptions: ({ sentry }, use) => use({ env: { SENTRY_DSN: sentry.dsn } }),
});

test('a crash is reported with the user’s id and without message text', async ({
  app,
  owner,
  newVisitor,
  sentry,
  pageErrors,
}) => {
  await (await newVisitor()).send(WORDS);
  await app.openConversation(WORDS);
  await app.reply(`Noted: ${WORDS}`);
  await app.page.waitForFunction(() => '__SENTRY__' in globalThis);

  await app.page.evaluate((words) => {
    console.log(words);
    setTimeout(() => {
      throw new RangeError(`Cannot draw "${words}"\n    at ${words} (https://shop.test/cart)`);
    });
  }, WORDS);

  await expect.poll(() => sentry.envelopes.length).toBe(1);
  const [envelope = ''] = sentry.envelopes;
  const event: unknown = JSON.parse(envelope.split('\n')[2] ?? '');
  expect(event).toHaveProperty('user', { id: owner.id });
  expect(event).toHaveProperty('exception.values.0.type', 'RangeError');
  expect(event).toHaveProperty('exception.values.0.stacktrace.frames.0.lineno');
  expect(envelope).not.toContain('card ends');
  expect(envelope).not.toContain(owner.email);
  expect(pageErrors.splice(0)).toHaveLength(1);
});

base(
  'with no DSN and no client id, neither Sentry nor Google is loaded',
  async ({ page, link, server: _server }) => {
    const requests: string[] = [];
    page.on('request', (request) => requests.push(request.url()));
    await page.goto(`${link.url}/app/`, { waitUntil: 'networkidle' });

    await expect(page.getByRole('button')).toHaveText(['Email me a link']);
    expect(requests).toContain(`${link.url}/auth/options`);
    expect(requests.filter((url) => url.includes('sentry') || !url.startsWith(link.url))).toEqual(
      [],
    );
  },
);

import { strFromU8, unzipSync } from 'fflate';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { HOUR_MS } from '../../src/time';
import { accountOf, confirmShop, connectLink } from '../support/merchant';
import { savedMails } from '../support/saved-mail';
import { startTestServer, type TestServer } from '../support/test-server';

const EMAIL = 'maya@example.com';
let server: TestServer;

beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.close());

function ask(changes: object = {}) {
  // The server refuses to call a private address, so this feed is never fetched.
  const feedUrl = `${server.url}/feed?token=feed-secret`;
  const body = { email: EMAIL, language: 'fr-FR', name: 'Win a prize', feedUrl, ...changes };
  return server.request<{ id: string }>('POST', '/prestashop/connections', { body });
}

const status = (id: string) => server.request('GET', `/prestashop/connections/${id}`);

test("the zip holds the module's folder and this server's address", async () => {
  const response = await fetch(`${server.url}/downloads/prestashop.zip`);
  const files = unzipSync(new Uint8Array(await response.arrayBuffer()));
  expect(Object.keys(files)).toEqual(
    expect.arrayContaining([
      'livechatwidget/livechatwidget.php',
      'livechatwidget/controllers/front/feed.php',
      'livechatwidget/logo.png',
    ]),
  );
  expect(JSON.parse(strFromU8(files['livechatwidget/server.json']))).toEqual({ url: server.url });
  const languages = Object.values(JSON.parse(strFromU8(files['livechatwidget/strings.json'])));
  expect(languages.map((strings) => Object.keys(strings as object))).toEqual(
    Array(6).fill(Object.keys(languages[0] as object)),
  );
});

test('the account and the site exist only once the link is confirmed', async () => {
  const { id } = (await ask()).body;
  const [mail] = await savedMails(server.dataDir, EMAIL);
  expect(mail).toContain('Subject: Connecter 127.0.0.1 à Live Chat');
  expect(mail).not.toContain('prize');
  await fetch(await connectLink(server, EMAIL));
  expect((await status(id)).body).toEqual({ publicKey: null });
  expect(await server.context.db.selectFrom('users').selectAll().execute()).toEqual([]);
  const waiting = await server.context.db.selectFrom('shopConnections').selectAll().execute();
  expect(JSON.stringify(waiting)).not.toContain('feed-secret');

  await Promise.all([confirmShop(server, EMAIL), confirmShop(server, EMAIL)]);
  const { sites, source, user } = await accountOf(server, EMAIL);
  expect(sites).toMatchObject([{ name: 'Win a prize', domains: ['127.0.0.1'] }]);
  expect(source).toMatchObject({ kind: 'prestashop_feed', errorCode: 'private_address' });
  expect((await status(id)).body).toEqual({ publicKey: sites[0].publicKey });

  await server.call('DELETE', `/sites/${sites[0].id}`, { token: user.sessionToken });
  expect((await status(id)).status).toBe(404);
});

test('a module that is installed again gets the same site', async () => {
  const keys = [];
  for (let install = 0; install < 2; install++) {
    const { id } = (await ask()).body;
    await confirmShop(server, EMAIL);
    keys.push((await status(id)).body);
  }
  const { site } = await accountOf(server, EMAIL);
  expect(keys).toEqual([{ publicKey: site.publicKey }, { publicKey: site.publicKey }]);
});

test('asking again ends the older link, and never moves a connected shop', async () => {
  const { id } = (await ask()).body;
  const older = await connectLink(server, EMAIL);
  await ask({ id });
  expect((await fetch(older)).status).toBe(404);
  await confirmShop(server, EMAIL);
  await ask({ id, email: 'other@example.com' });
  await confirmShop(server, 'other@example.com');
  const { site } = await accountOf(server, EMAIL);
  expect((await status(id)).body).toEqual({ publicKey: site.publicKey });
});

test('a full plan is explained, and the link works after an upgrade', async () => {
  const owner = await server.signIn(EMAIL);
  await server.createSite(owner);
  await ask();
  expect(await confirmShop(server, EMAIL)).toMatchObject({
    status: 402,
    page: expect.stringContaining('no room'),
  });
  await server.setPlan(owner, 'creator');
  expect((await confirmShop(server, EMAIL)).status).toBe(303);
  expect((await accountOf(server, EMAIL)).sites).toHaveLength(2);
});

test('an expired link connects nothing', async () => {
  await ask();
  server.advanceClock(HOUR_MS);
  expect((await fetch(await connectLink(server, EMAIL))).status).toBe(404);
  await confirmShop(server, EMAIL);
  expect((await accountOf(server, EMAIL)).sites).toEqual([]);
});

test.each([
  [{ email: 'nobody' }, 400],
  [{ feedUrl: 'javascript:alert(1)' }, 400],
  [{ feedUrl: 'not an address' }, 400],
  [{ feedUrl: 'https://maya:secret@shop.test/feed' }, 400],
  [{ name: 'x'.repeat(10_000) }, 413],
])('bad request %# is refused, with no mail', async (changes, expected) => {
  expect((await ask(changes)).status).toBe(expected);
  expect(await savedMails(server.dataDir, EMAIL)).toEqual([]);
});

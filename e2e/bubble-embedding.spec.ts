import type { SignedLink } from '@live-chat/protocol';
import { button, DESKTOP, expect, test, texts } from './bubble/fixtures';
import { BubblePage } from './support/bubble-page';

const countVisitors = async (server) =>
  (await server.context.db.selectFrom('visitors').select('id').execute()).length;

test('the loader draws the launcher and nothing else until it is opened', async ({
  bubble,
  shop,
  server,
  link,
}) => {
  const paths: string[] = [];
  bubble.page.on('websocket', () => paths.push('socket'));
  bubble.page.on('request', (request) => {
    if (request.url().startsWith(link.url)) paths.push(new URL(request.url()).pathname);
  });
  await bubble.page.goto(shop.url, { waitUntil: 'networkidle' });

  await expect(bubble.launcher).toBeVisible();
  expect(paths).toEqual(['/bubble.js', '/bubble/config']);
  expect(await countVisitors(server)).toBe(0);
  expect(await bubble.page.evaluate(() => localStorage.length)).toBe(0);
});

test('on an unlisted domain it draws nothing and says why once', async ({ bubble, shop }) => {
  const warnings: string[] = [];
  bubble.page.on('console', (line) => line.type() === 'warning' && warnings.push(line.text()));
  await bubble.page.goto(shop.url.replace('localhost', '127.0.0.1'));

  await expect.poll(() => warnings).toEqual([expect.stringMatching(/not shown on 127.*domain/)]);
  await expect(bubble.page.locator('live-chat-bubble')).toHaveCount(0);
});

test('forceful CSS and a strict CSP change neither the bubble nor the shop', async ({
  bubble,
  shop,
  link,
}) => {
  const { page } = bubble;
  const picture = () => page.getByRole('dialog').screenshot({ animations: 'disabled' });
  await bubble.openAt(shop.url);
  const usual = await picture();

  const css = `html { font-size: 10px; direction: rtl } body { transform: scale(1) }
    * { all: revert; color: red !important; font: italic 30px/3 serif !important;
        letter-spacing: 4px !important; text-transform: uppercase !important;
        margin: 9px !important; --panel-fill: red !important }
    button, div, textarea, dialog { display: none !important } *::before { content: 'x' !important }`;
  const policy = `default-src 'none'; style-src 'self'; script-src ${link.url};
    connect-src ${link.url} ${link.url.replace('http', 'ws')}; require-trusted-types-for 'script'`;
  shop.setPage({
    head: `<link rel="stylesheet" href="${shop.addFile('/shop.css', 'text/css', css)}">`,
    headers: { 'content-security-policy': policy.replace(/\s+/g, ' ') },
  });
  await page.addInitScript(() => {
    addEventListener('securitypolicyviolation', (event) => reportError(event.violatedDirective));
  });
  await page.reload();
  const shopHtml = await page.evaluate(() => document.head.outerHTML + document.body.outerHTML);
  await bubble.launcher.click();

  expect((await picture()).equals(usual)).toBe(true);
  await bubble.send('hi');
  await expect(bubble.message('Sent')).toBeVisible();
  expect(await page.evaluate(() => document.head.outerHTML + document.body.outerHTML)).toBe(
    shopHtml,
  );
  expect(await page.evaluate(() => document.adoptedStyleSheets.length)).toBe(0);
});

test('it follows pushState and Back, and outlives a replaced page', async ({
  chat,
  team,
  shop,
}) => {
  const address = async () => (await team.conversation()).visitor.currentPageUrl;
  await chat.page.evaluate(() => history.pushState(null, '', '/cart#access_token=secret'));
  await expect.poll(address).toBe(`${shop.url}/cart`);
  await chat.page.goBack();
  await expect.poll(address).toBe(`${shop.url}/`);

  await chat.page.evaluate(() => (document.body = document.createElement('body')));
  await team.reply('new body');
  await expect(texts(chat)).toHaveText(['hi', 'new body']);

  await chat.page.evaluate(() => (document.documentElement.innerHTML = '<body></body>'));
  await chat.send('new page');
  await expect(texts(chat)).toHaveText(['hi', 'new body', 'new page']);
  await expect(chat.page.locator('live-chat-bubble')).toHaveCount(1);
  expect(await chat.page.getByRole('dialog').boundingBox()).toMatchObject({ x: 0, width: 390 });
});

test('the snippet pasted twice gives one bubble', async ({ bubble, shop, site }) => {
  shop.setPage({ head: site.snippet });
  await bubble.page.goto(shop.url, { waitUntil: 'networkidle' });
  await expect(bubble.launcher).toHaveCount(1);
});

test('the thread and the draft survive a reload, without cookies', async ({ chat, team }) => {
  await chat.input.fill('unfinished');
  await chat.page.reload();
  await team.reply('Still here');
  await expect(chat.launcher).toHaveAccessibleDescription('Unread: 1');
  await chat.launcher.click();

  await expect(texts(chat)).toHaveText(['hi', 'Still here']);
  await expect(chat.input).toHaveValue('unfinished');
  expect(await chat.page.context().cookies()).toEqual([]);
});

test('chat works for the page view where storage throws, on plain http', async ({
  bubble,
  shop,
  team,
}) => {
  await bubble.page.addInitScript(() => {
    const forbid = () => {
      throw new DOMException('Forbidden', 'SecurityError');
    };
    for (const name of ['localStorage', 'sessionStorage', 'indexedDB']) {
      Object.defineProperty(window, name, { get: forbid });
    }
    Object.defineProperty(crypto, 'randomUUID', { value: undefined });
  });
  await bubble.openAt(shop.url);
  await bubble.send('hi');
  await team.reply('Hello');
  await expect(texts(bubble)).toHaveText(['hi', 'Hello']);
});

test('two tabs that open at once are one visitor', async ({ bubble, shop, team }) => {
  const context = bubble.page.context();
  const tabs = [bubble, new BubblePage(await context.newPage())];
  // Neither tab gets its token until both have asked for one.
  const held: (() => Promise<void>)[] = [];
  await context.route('**/visitor/sessions', (route) => void held.push(() => route.continue()));
  for (const tab of tabs) await tab.openAt(shop.url);
  await expect.poll(() => held.length).toBeGreaterThanOrEqual(2);
  await Promise.all(held.map((release) => release()));

  await tabs[0].send('one');
  await expect(tabs[1].message('one')).toBeVisible();
  await tabs[1].send('two');
  await expect.poll(() => team.visitorTexts()).toEqual(['one', 'two']);
  await team.reply('three');
  for (const tab of tabs) await expect(texts(tab)).toHaveText(['one', 'two', 'three']);
});

test('a visitor whom the server has forgotten starts afresh, with their queue', async ({
  chat,
  server,
  link,
  team,
}) => {
  link.cut();
  await chat.send('written meanwhile');
  await server.context.db.deleteFrom('visitors').execute();
  link.restore();

  await expect.poll(() => team.visitorTexts()).toEqual(['written meanwhile']);
  await expect(texts(chat)).toHaveText(['written meanwhile']);
});

test('Checkout stays clickable beside the bubble, also with the server stopped', async ({
  bubble,
  shop,
  server,
}) => {
  const place = 'position:fixed;right:82px;bottom:20px;height:58px';
  shop.setPage({ body: `<button style="${place}" onclick="this.append('!')">Checkout</button>` });
  await bubble.page.goto(shop.url);
  await bubble.launcher.waitFor();
  await button(bubble, 'Checkout').click();

  await server.stop();
  await bubble.launcher.click();
  await expect(bubble.page.getByRole('alert')).toHaveText('Chat did not load. Try again.');
  await button(bubble, 'Checkout!').click();

  await server.restart();
  await bubble.launcher.click();
  await bubble.send('hi');
  await server.stop();
  await button(bubble, 'Close chat').click();
  await button(bubble, 'Checkout!!').click();
});

test("on a desktop the shop stays usable, and its shortcuts don't take the keys", async ({
  bubble,
  shop,
}) => {
  const script = `addEventListener('keydown', (event) => event.key === '/' && event.preventDefault())`;
  shop.setPage({ body: `<input aria-label="Search"><script>${script}</script>` });
  await bubble.page.setViewportSize(DESKTOP);
  await bubble.openAt(shop.url);
  await bubble.page.keyboard.type('S/M');
  await bubble.page.getByLabel('Search').click();

  await expect(bubble.page.getByLabel('Search')).toBeFocused();
  await expect(bubble.input).toHaveValue('S/M');
});

test('a page left open across an upgrade still gets the chat', async ({ bubble, shop }) => {
  await bubble.page.route('**/bubble/chat-*.js', (route) => route.fulfill({ status: 404 }));
  await bubble.openAt(shop.url);
  await bubble.send('hi');
  await expect(bubble.message('Sent')).toBeVisible();
});

test('it works on the sample shop page, which is on no listed domain', async ({
  bubble,
  server,
  site,
  team,
}) => {
  const { url } = await server.call<SignedLink>('POST', `/sites/${site.id}/trial-link`, {
    token: team.token,
  });
  await bubble.openAt(url);
  await bubble.send('hi');
  await team.reply('Hello');
  await expect(texts(bubble)).toHaveText(['hi', 'Hello']);
});

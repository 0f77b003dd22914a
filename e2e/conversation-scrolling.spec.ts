import type { Card, Conversation } from '@live-chat/protocol';
import type { Locator, Page } from '@playwright/test';
import { setTimeout as pause } from 'node:timers/promises';
import type { ApiClient, TestUser } from '../apps/server/test/support/api-client';
import { AppPage } from './support/app-page';
import { expect, test as base } from './support/fixtures';
import type { ScriptedVisitor } from './support/scripted-visitor';

const shirts: Card[] = ['Sand', 'Sage', 'Clay', 'Slate', 'Chalk'].map((colour) => ({
  type: 'product',
  title: `${colour} shirt`,
  price: '49.00',
  currency: 'EUR',
  stock: 4,
  inStock: true,
  imageUrl: null,
  pageUrl: 'https://shop.test/shirt',
}));

const PIXEL =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

const test = base.extend({
  async visitor({ newVisitor }, use) {
    await use(await newVisitor({ name: 'Lucía' }));
  },

  /** The same visitor, on a site whose agent answers with the shirts. */
  async shopper({ server, owner, site, visitor }, use) {
    await server.setPlan(owner, 'creator');
    await server.setAgent(site.id, true);
    await use(visitor);
  },
});

test.use({
  serverOptions: {
    agent: { answer: async () => ({ type: 'reply', text: 'We have these.', cards: shirts }) },
  },
});

async function sendLines(visitor: ScriptedVisitor, from: number, to: number) {
  for (let line = from; line <= to; line++) {
    await visitor.send(`Line ${line}`);
    if (line % 7 === 0) await visitor.send('A longer thought that wraps. '.repeat(1 + (line % 5)));
  }
}

async function unreadOf(server: ApiClient, { sessionToken: token }: TestUser) {
  const { items } = await server.call<{ items: Conversation[] }>('GET', '/conversations', {
    token,
  });
  return items[0]?.unreadForTeam;
}

const topOf = async (locator: Locator) => Math.round((await locator.boundingBox())?.y ?? NaN);

/** Scrolls by wheel, and resolves when the list has stood still for some frames. */
async function wheel(page: Page, distance: number) {
  await page.getByRole('log').hover();
  await page.mouse.wheel(0, distance);
  await page.getByRole('log').evaluate(async (list) => {
    for (let still = 0, last = NaN; still < 15; last = list.scrollTop) {
      await new Promise(requestAnimationFrame);
      still = list.scrollTop === last ? still + 1 : 0;
    }
  });
}

/** The text of a numbered line near the middle of the screen. */
function lineBeingRead(page: Page) {
  return page.getByText(/^Line \d+$/).evaluateAll((lines) => {
    const distance = (line: Element) => Math.abs(line.getBoundingClientRect().y - innerHeight / 2);
    return lines.sort((a, b) => distance(a) - distance(b))[0]?.textContent ?? '';
  });
}

test('opens at the first unread message, even pages back, and reads only what shows', async ({
  app,
  page,
  server,
  owner,
  visitor,
}) => {
  await sendLines(visitor, 1, 3);
  await app.openConversation('Lucía');
  const unread = () => unreadOf(server, owner);
  await expect.poll(unread).toBe(0);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(app.replyBox).toBeHidden();

  await page.goto('about:blank');
  await sendLines(visitor, 4, 120);
  await page.goBack();
  await expect(app.row('Line 120')).toBeVisible();
  await app.openConversation('Lucía');

  await expect(app.message('new')).toBeInViewport();
  await expect(app.message('Line 4')).toBeInViewport();
  await expect.poll(unread).toBeLessThan(130);
  expect(await unread()).toBeGreaterThan(100);

  await page.getByRole('button', { name: /^Jump to latest, \d+ new messages/ }).click();
  await expect(app.message('Line 120')).toBeInViewport();
  await expect.poll(unread).toBe(0);
});

test('the line being read stays put as history and a new message arrive', async ({
  app: deskApp,
  newPage,
  server,
  owner,
  shopper: visitor,
}) => {
  const photo = new File([Buffer.from(PIXEL, 'base64')], 'photo.png', { type: 'image/png' });
  for (let line = 1; line < 140; line += 20) {
    const { key } = await server.upload(visitor.token, photo);
    const { conversationId } = await visitor.send('', [{ key, width: 400, height: 300 }]);
    // The agent cannot see a photo, and hands over.
    await expect.poll(() => visitor.received.at(-1)?.stateChange?.to).toBe('needs_human');
    await server.call('POST', `/conversations/${conversationId}/return-to-agent`, {
      token: owner.sessionToken,
    });
    await sendLines(visitor, line, line + 19);
    await expect.poll(() => visitor.received.at(-1)?.sender).toBe('agent');
  }
  await deskApp.openConversation('Lucía');
  await deskApp.reply('One moment');
  await expect.poll(() => unreadOf(server, owner)).toBe(0);

  // Another device, which has only the newest page.
  const page = await newPage({ viewport: { width: 390, height: 844 }, serviceWorkers: 'block' });
  let releaseHistory = () => {};
  const history = new Promise<void>((resolve) => (releaseHistory = resolve));
  await page.route(/before=/, (route) => history.then(() => route.continue()));
  const app = new AppPage(page);
  await app.signInToInbox(server, owner.email);
  await app.openConversation('Lucía');
  await expect(app.message('One moment')).toBeInViewport();
  const loading = page.getByRole('log').getByRole('progressbar');
  while (!(await loading.isVisible())) await wheel(page, -600);
  const line = app.message(await lineBeingRead(page));
  const top = await topOf(line);
  // FlashList takes row heights within a pixel of each other for equal.
  const shift = async () => Math.abs((await topOf(line)) - top);

  releaseHistory();
  await expect(loading).toBeHidden();
  await wheel(page, 0);
  expect(await shift()).toBeLessThanOrEqual(2);

  await visitor.send('Still there?');
  await visitor.send('Hello?');
  await expect(page.getByRole('button', { name: 'Jump to latest, 2 new messages' })).toBeVisible();
  expect(await shift()).toBeLessThanOrEqual(2);

  await app.reply('Yes');
  await expect(app.message('Yes')).toBeInViewport();
  await expect(page.getByRole('button', { name: /^Jump to latest/ })).toBeHidden();
});

test('at the bottom, a burst that ends in a tall card shows all of the card', async ({
  app,
  page,
  shopper: visitor,
}) => {
  await visitor.send('Hello');
  await app.openConversation('Lucía');
  await expect(app.message('Chalk shirt')).toBeVisible();

  await Promise.all(Array.from({ length: 30 }, (_, line) => visitor.send(`Line ${line}`)));
  await expect.poll(() => visitor.received.at(-1)?.sender).toBe('agent');

  const answer = page.getByRole('article', { name: 'Agent' }).last();
  await expect(answer).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole('button', { name: /^Jump to latest/ })).toBeHidden();
});

test('a slow device draws a long stream to its end while the owner types', async ({
  app,
  page,
  visitor,
}) => {
  await visitor.send('Hello');
  await app.openConversation('Lucía');
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Emulation.setCPUThrottlingRate', { rate: 6 });

  const typed = 'It is on its way and should reach you tomorrow.';
  const typing = app.replyBox.pressSequentially(typed, { delay: 50, timeout: 90_000 });
  for (let line = 1; line <= 150; line++)
    await Promise.all([visitor.send(`Line ${line}`), pause(30)]);
  await typing;

  await expect(app.message('Line 150')).toBeInViewport();
  await expect(app.replyBox).toHaveValue(typed);
});

test('the document holds the messages in reading order after scrolling', async ({
  app,
  page,
  visitor,
}) => {
  await sendLines(visitor, 1, 80);
  await app.openConversation('Lucía');
  for (const distance of [1500, 1500, -900]) {
    await wheel(page, distance);
    const texts = await page
      .getByRole('log')
      .getByText(/^Line \d+$/)
      .allTextContents();
    const numbers = texts.map((text) => Number(text.slice('Line '.length)));
    expect(numbers.length).toBeGreaterThan(10);
    expect(numbers).toEqual(numbers.toSorted((a, b) => a - b));
  }
});

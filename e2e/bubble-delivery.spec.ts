import { button, expect, setTabVisible, test, texts } from './bubble/fixtures';

const numbers = (count: number) => Array.from({ length: count }, (_, i) => String(i + 1));

test('replies missed while the link was cut arrive in order, with no tap', async ({
  chat,
  team,
  link,
}) => {
  link.cut();
  await expect(chat.page.getByRole('status')).toContainText('Offline');
  await team.reply('A');
  await team.reply('B');
  link.restore();

  await expect(texts(chat)).toHaveText(['hi', 'A', 'B']);
  await expect(chat.page.getByText('Offline')).toBeHidden();
});

test('after a server restart, a message each way arrives within 3 s of reconnecting', async ({
  chat,
  team,
  server,
}) => {
  await server.stop();
  await expect(chat.page.getByRole('status')).toContainText('Offline');
  await chat.send('Are you there?');
  const socketAnswered = new Promise<number>((resolve) => {
    chat.page.on('websocket', (socket) => socket.once('framereceived', () => resolve(Date.now())));
  });
  await server.restart();
  team.reconnect();
  const reconnectedAt = await socketAnswered;

  await expect.poll(() => team.visitorTexts()).toEqual(['hi', 'Are you there?']);
  await team.reply('Yes');
  await expect(texts(chat)).toHaveText(['hi', 'Are you there?', 'Yes']);
  expect(Date.now() - reconnectedAt).toBeLessThan(3000);
});

test('a lost acknowledgement and a reload double nothing', async ({ chat, team, link }) => {
  link.drop('to-client');
  await chat.send('1');
  await expect.poll(() => team.visitorTexts()).toEqual(['hi', '1']);
  link.cut();
  await chat.send('2');
  await chat.send('3');
  await expect(chat.message('Queued')).toHaveCount(3);

  const { page } = chat;
  const url = page.url();
  await page.goto('about:blank');
  link.restore();
  await page.goto(url);
  await expect.poll(() => team.visitorTexts()).toEqual(['hi', '1', '2', '3']);
  await chat.launcher.click();
  await expect(texts(chat)).toHaveText(['hi', '1', '2', '3']);
  await expect(chat.message('Queued')).toHaveCount(0);
});

test('ten quick messages keep their order with a slow clock', async ({ chat, team }) => {
  await chat.page.clock.setSystemTime(Date.now() - 5 * 60_000);
  await chat.input.focus();
  await chat.page.keyboard.type(`${numbers(10).join('\n')}\n`);

  await expect.poll(() => team.visitorTexts()).toEqual(['hi', ...numbers(10)]);
  await expect(texts(chat)).toHaveText(['hi', ...numbers(10)]);
  await chat.openAt(chat.page.url());
  await expect(texts(chat)).toHaveText(['hi', ...numbers(10)]);
});

test('typing shows both ways, and ends when the tab closes', async ({ chat, team }) => {
  const signals: boolean[] = [];
  team.socket.on('typing', ({ sender, active }) => sender === 'visitor' && signals.push(active));
  await team.type();
  await expect(chat.message('Typing…')).toBeVisible();
  await team.reply('Hello');
  await expect(chat.message('Typing…')).toBeHidden();

  await chat.input.press('a');
  await expect.poll(() => signals.at(-1)).toBe(true);
  await chat.page.close();
  await expect.poll(() => signals.at(-1)).toBe(false);
});

test('a reply is seen only in an open panel of a visible tab', async ({ chat, team }) => {
  const seenSeq = async () => (await team.conversation()).seenByVisitorSeq;
  await button(chat, 'Close chat').click();
  const first = await team.reply('closed');
  await expect(chat.page.locator('.badge')).toHaveText('1');
  expect(await seenSeq()).toBeLessThan(first.seq);

  await setTabVisible(chat.page, false);
  await chat.launcher.click();
  const second = await team.reply('hidden');
  await expect(chat.message('hidden')).toBeVisible();
  // Typing travels on the same socket, so a wrong "seen" would have arrived before it.
  const typed = new Promise((resolve) => team.socket.once('typing', resolve));
  await chat.input.press('a');
  await typed;
  expect(await seenSeq()).toBeLessThan(first.seq);

  await setTabVisible(chat.page, true);
  await expect.poll(seenSeq).toBe(second.seq);
  await button(chat, 'Close chat').click();
  await expect(chat.page.locator('.badge')).toBeHidden();
});

test('Sent turns to Seen when the team reads', async ({ chat, team }) => {
  await team.read();
  await expect(chat.message('Seen')).toBeVisible();
  await chat.send('more');
  await expect(chat.page.locator('.own .meta')).toHaveText([/Seen/, /Sent/]);
});

test('a refused message keeps its text, and can be retried or removed', async ({
  chat,
  team,
  server,
  owner,
}) => {
  // On Free, only the oldest site can be written to.
  await server.setPlan(owner, 'creator');
  const { id } = await server.createSite(owner, { domains: ['other.test'] });
  const older = { ordinal: -1 };
  await server.context.db.updateTable('sites').set(older).where('id', '=', id).execute();
  await server.setPlan(owner, 'free');
  await chat.send('keep');
  await chat.send('drop');
  await expect(chat.page.getByText('This chat is unavailable')).toHaveCount(2);

  await server.setPlan(owner, 'creator');
  await button(chat, 'Remove').last().click();
  await button(chat, 'Retry').click();
  await expect.poll(() => team.visitorTexts()).toEqual(['hi', 'keep']);
  await expect(texts(chat)).toHaveText(['hi', 'keep']);
});

test('text that is too long, or that storage will not take, stays in the field', async ({
  chat,
}) => {
  await chat.send('x'.repeat(4001));
  await expect(chat.page.getByRole('alert')).toContainText('4,000');
  await expect(chat.input).toHaveValue('x'.repeat(4001));

  await chat.page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await chat.send('no room');
  await expect(chat.page.getByRole('alert')).toContainText('Try again');
  await expect(chat.input).toHaveValue('no room');
});

test('history and new replies leave the line being read where it is', async ({ chat, team }) => {
  for (const n of numbers(110)) await team.reply(`line ${n}`);
  await chat.openAt(chat.page.url());
  await expect(chat.message('line 110')).toBeInViewport();

  const older = chat.page.waitForRequest(/before=/);
  let release = () => {};
  const held = new Promise<void>((resolve) => (release = resolve));
  await chat.page.route(/before=/, (route) => held.then(() => route.continue()));
  await chat.page.getByRole('log').evaluate((log) => (log.scrollTop = 100));
  await older;
  // Measured from the top of the list, because the panel may still be sliding in.
  const topOfLine = () =>
    chat
      .message('line 66')
      .evaluate(
        (line) =>
          line.getBoundingClientRect().y - line.closest('[role=log]').getBoundingClientRect().y,
      );
  const before = await topOfLine();
  release();
  await expect(chat.message('line 11')).toBeAttached();
  const unseen = await team.reply('news');

  await expect(button(chat, 'Unread: 1')).toBeVisible();
  expect(Math.abs((await topOfLine()) - before)).toBeLessThanOrEqual(1);
  expect((await team.conversation()).seenByVisitorSeq).toBeLessThan(unseen.seq);
  await button(chat, 'Unread: 1').click();
  await expect(chat.message('news')).toBeInViewport();
});

import { LIMITS } from '@live-chat/protocol';
import type { Locator } from '@playwright/test';
import { button, QUESTION, test } from './composer/open-chat';
import { expectAccessible } from './support/accessibility';
import { expect } from './support/fixtures';

const heightOf = async (element: Locator) => (await element.boundingBox())?.height;

test.describe('on a small touch screen', () => {
  test.use({ viewport: { width: 320, height: 568 }, hasTouch: true });

  test('five lines leave the header, the last message and Send in view', async ({
    app,
    page,
    visitor,
  }) => {
    for (let line = 1; line <= 15; line++) await visitor.send(`Line ${line}`);
    await expect(app.message('Line 15')).toBeInViewport({ ratio: 1 });
    await app.replyBox.tap();
    // What an open keyboard leaves.
    await page.setViewportSize({ width: 320, height: 350 });

    const lines = 'One\nTwo\nThree\nFour\nFive';
    await app.replyBox.fill(lines);

    await expect.poll(() => heightOf(app.replyBox)).toBe(120);
    for (const part of [button(app, 'Back'), app.message('Line 15'), app.sendButton]) {
      await expect(part).toBeInViewport({ ratio: 1 });
    }
    await app.sendButton.tap();
    await expect.poll(() => visitor.replies()).toEqual([lines]);
    await expect(app.replyBox).toBeFocused();
    await expect.poll(() => heightOf(app.replyBox)).toBe(44);
  });
});

test('Enter sends, Shift+Enter breaks the line', async ({ app, page, visitor }) => {
  await app.replyBox.press('Enter');
  await page.keyboard.type('Yes');
  await page.keyboard.press('Shift+Enter');
  await page.keyboard.type('In sand\nAnd sage\n');

  await expect.poll(() => visitor.replies()).toEqual(['Yes\nIn sand', 'And sage']);
  await expect(app.replyBox).toHaveValue('');
  await expect(app.replyBox).toBeFocused();
});

test('the Enter that accepts an IME candidate sends nothing', async ({ app, page, visitor }) => {
  const ime = await page.context().newCDPSession(page);
  const enter = { type: 'rawKeyDown', key: 'Enter', code: 'Enter' } as const;
  await app.replyBox.click();

  await ime.send('Input.imeSetComposition', { text: 'にほん', selectionStart: 3, selectionEnd: 3 });
  await ime.send('Input.dispatchKeyEvent', { ...enter, windowsVirtualKeyCode: 13 });
  await ime.send('Input.insertText', { text: '日本' });
  // Safari's order: the composition has ended by the time its Enter arrives.
  await ime.send('Input.dispatchKeyEvent', { ...enter, windowsVirtualKeyCode: 229 });
  await expect(app.replyBox).toHaveValue('日本');

  await page.keyboard.press('Enter');
  await expect.poll(() => visitor.replies()).toEqual(['日本']);
});

test('a draft stays with its conversation across a restart', async ({ app, page, newVisitor }) => {
  await (await newVisitor({ name: 'Tom' })).send('Hello');
  await app.replyBox.fill('We can swap it for a');
  await button(app, 'Back').click();
  await app.openConversation('Tom');

  await page.reload();
  await expect(app.message('Hello')).toBeVisible();
  await expect(app.replyBox).toHaveValue('');
  await button(app, 'Back').click();
  await expect(app.row('Lucía')).toContainText('Draft');
  await app.openConversation('Lucía');
  await expect(app.replyBox).toHaveValue('We can swap it for a');
});

test('typing is signalled by a keystroke, not by the focus', async ({ app, visitor }) => {
  const signals: boolean[] = [];
  visitor.socket.on('typing', ({ active }) => signals.push(active));
  await app.replyBox.click();
  await visitor.send('Still there?');
  await expect(app.message('Still there?')).toBeVisible();
  expect(signals).toEqual([]);

  await app.replyBox.press('Y');
  await app.replyBox.press('Backspace');
  await expect.poll(() => signals).toEqual([true, false]);
});

test('text over the limit is kept whole, and can go once shortened', async ({
  app,
  page,
  visitor,
}) => {
  const longest = 'word '.repeat(LIMITS.messageText / 5 - 1) + 'ends.';
  await app.replyBox.fill(`${longest}!`);
  await app.replyBox.press('Enter');

  await expect(page.getByText('Too long to send: 4001 of 4000 characters.')).toBeVisible();
  await expect(app.replyBox).toHaveValue(`${longest}!`);
  await app.replyBox.press('Backspace');
  await app.sendButton.click();
  await expect.poll(() => visitor.replies()).toEqual([longest]);
});

test('when storage is full the text stays, with an error', async ({ app, page, visitor }) => {
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // The next, smaller piece may still fit.
      }
    }
  });
  await app.reply('It ships today');

  await expect(page.getByText('this device could not save the reply')).toBeVisible();
  await expect(app.replyBox).toHaveValue('It ships today');
  await expect(app.message('It ships today')).toBeHidden();

  await page.evaluate(() => localStorage.removeItem('filler'));
  await app.sendButton.click();
  await expect.poll(() => visitor.replies()).toEqual(['It ships today']);
  await expect(page.getByText('this device could not save the reply')).toBeHidden();
});

test('an emoji lands at the cursor, and typing goes on behind it', async ({ app, page }) => {
  await app.replyBox.pressSequentially('Hi Lucía');
  for (let step = 0; step < ' Lucía'.length; step++) await page.keyboard.press('ArrowLeft');

  await button(app, 'Emoji').click();
  await expectAccessible(page);
  await button(app, '👋').click();
  await button(app, '😊').click();
  await page.keyboard.type(',!');

  await expect(app.replyBox).toHaveValue('Hi👋😊,! Lucía');
});

test('the icons fold behind one button when the text needs their room', async ({ app }) => {
  const photo = button(app, 'Attach a photo');
  expect(await photo.boundingBox()).toMatchObject({ width: 44, height: 44 });

  await app.replyBox.fill('We have it in sand and sage');
  await expect(photo).toBeHidden();
  expect(await heightOf(app.replyBox)).toBe(44);
  await button(app, 'Emoji and attachments').click();
  await expect(photo).toBeVisible();
  await expect(app.replyBox).toBeFocused();
});

test('the ring cycles on focus, and is still under reduced motion', async ({ app, page }) => {
  const ringAnimations = () =>
    app.replyBox.evaluate((box) => box.parentElement?.getAnimations({ subtree: true }).length);
  await app.replyBox.click();
  await expect.poll(ringAnimations).toBe(2);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.reload();
  await expect(app.message(QUESTION)).toBeVisible();
  await app.replyBox.click();
  await expect(app.replyBox.locator('..')).toHaveCSS('border-top-color', 'rgb(239, 160, 78)');
  expect(await ringAnimations()).toBe(0);
});

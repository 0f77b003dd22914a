import { BUBBLE_STYLES, type Card } from '@live-chat/protocol';
import type { Agent } from '../apps/server/src/agent/agent';
import { button, DESKTOP, expect, test, texts } from './bubble/fixtures';
import { expectAccessible } from './support/accessibility';
import { BubblePage } from './support/bubble-page';

const product = (title: string): Card => ({
  type: 'product',
  title,
  price: '49.00',
  currency: 'EUR',
  stock: 4,
  inStock: true,
  imageUrl: null,
  pageUrl: 'https://shop.test/linen',
});

const salesAgent: Agent = {
  answer: () =>
    Promise.resolve({
      type: 'reply',
      text: 'Yes, size **M** is <b>in stock</b>.',
      cards: [
        product('Linen shirt'),
        product('Linen trousers'),
        { type: 'button', label: 'Size guide', url: 'https://shop.test/sizes' },
        { type: 'quick_replies', options: ['Other colours', 'Delivery times'] },
      ],
    }),
};

test.describe('with the agent on', () => {
  test.use({ serverOptions: { agent: salesAgent } });
  test.beforeEach(async ({ server, owner, site }) => {
    await server.setPlan(owner, 'creator');
    await server.setAgent(site.id, true);
  });

  test('its answer is labelled plain text, with cards wholly in view', async ({ chat, team }) => {
    await chat.page.setViewportSize({ width: 375, height: 560 });
    await expect(chat.message('Yes, size **M** is <b>in stock</b>.')).toBeAttached();
    await expect(chat.message('AI agent')).toBeAttached();
    await expect(chat.page.locator('.product').first()).toHaveText(/Linen shirt€49.004 in stock/);
    await expect(chat.page.getByRole('link', { name: 'Size guide' })).toHaveAttribute(
      'href',
      'https://shop.test/sizes',
    );

    await button(chat, 'Other colours').click();
    await expect.poll(() => team.visitorTexts()).toEqual(['hi', 'Other colours']);
    await expect(chat.page.locator('.product')).toHaveCount(4);
    await expect(chat.page.locator('.product').last()).toBeInViewport({ ratio: 1 });
    await expect(button(chat, 'Delivery times')).toBeInViewport({ ratio: 1 });
  });

  test('a handover is told once, with a field for an email', async ({ chat, team }) => {
    await chat.send('I want a human');
    await chat.page.getByLabel('Email', { exact: true }).fill('lucia@example');
    await button(chat, 'Save').click();
    await expect(chat.page.getByRole('alert')).toHaveText('Check the email address.');
    await chat.page.getByLabel('Email', { exact: true }).fill('lucia@example.com');
    await button(chat, 'Save').click();
    await chat.send('A human, please');

    await expect(
      chat.message('If you leave, we will email our reply to lucia@example.com.'),
    ).toBeVisible();
    await expect.poll(() => team.visitorTexts()).toHaveLength(3);
    await expect(chat.message('A person will answer you here.')).toHaveCount(1);
    expect((await team.conversation()).visitor.email).toBe('lucia@example.com');
  });

  for (const bubbleStyle of BUBBLE_STYLES) {
    test(`${bubbleStyle} has no serious accessibility finding`, async ({
      bubble,
      shop,
      server,
      site,
      team,
    }) => {
      const body = { bubbleStyle, color: '#7a7a7a', welcomeMessage: 'Ask us about linen.' };
      await server.call('PATCH', `/sites/${site.id}`, { token: team.token, body });
      await bubble.page.goto(shop.url);
      await bubble.launcher.waitFor();
      await expectAccessible(bubble.page);

      await bubble.launcher.click();
      await expect(bubble.message('Ask us about linen.')).toBeVisible();
      await bubble.send('Size M?');
      await button(bubble, 'Other colours').waitFor();
      await expectAccessible(bubble.page);

      await bubble.page.setViewportSize(DESKTOP);
      await bubble.send('I want a human');
      await button(bubble, 'Save').waitFor();
      await button(bubble, 'Emoji').click();
      await expectAccessible(bubble.page);
    });
  }
});

test('a visitor may give a name and an email before writing', async ({ bubble, shop, team }) => {
  await bubble.openAt(shop.url);
  await button(bubble, 'Add your name and email').click();
  await bubble.page.getByLabel('Name', { exact: true }).fill('Lucía');
  await bubble.page.getByLabel('Email', { exact: true }).fill('lucia@example.com');
  await button(bubble, 'Save').click();
  await expect(button(bubble, 'Save')).toBeHidden();
  await bubble.send('hi');

  expect((await team.conversation()).visitor).toMatchObject({
    name: 'Lucía',
    email: 'lucia@example.com',
  });
});

test('Enter sends, except with Shift or to accept an IME candidate', async ({ chat, team }) => {
  const devtools = await chat.page.context().newCDPSession(chat.page);
  await chat.input.focus();
  await devtools.send('Input.imeSetComposition', {
    text: 'にほん',
    selectionStart: 3,
    selectionEnd: 3,
  });
  await chat.input.dispatchEvent('keydown', { key: 'Enter', isComposing: true });
  await devtools.send('Input.insertText', { text: '日本' });
  // As Safari does it: after the composition has ended.
  await chat.input.dispatchEvent('keydown', { key: 'Enter', keyCode: 229 });
  await chat.input.press('Shift+Enter');
  await button(chat, 'Emoji').click();
  await button(chat, '👍').click();
  await chat.page.keyboard.press('Enter');

  await expect.poll(() => team.visitorTexts()).toEqual(['hi', '日本\n👍']);
});

test('at 375 × 350 it works by keyboard alone, and in Arabic', async ({ bubble, shop, team }) => {
  const { page } = bubble;
  await page.setViewportSize({ width: 375, height: 350 });
  await page.goto(shop.url);
  await bubble.launcher.waitFor();
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');
  await expect(bubble.input).toBeFocused();
  await page.keyboard.type('مرحبا\n');
  await team.reply('أهلا وسهلا!');
  await bubble.input.fill('1\n2\n3\n4\n5');

  const header = page.getByRole('heading', { name: 'Linen & Co' });
  for (const part of [header, bubble.message('أهلا وسهلا!'), bubble.input, bubble.sendButton]) {
    await expect(part).toBeInViewport({ ratio: 0.99 });
  }
  await expect(bubble.input).toHaveCSS('font-size', '16px');
  await expect(bubble.message('أهلا وسهلا!')).toHaveCSS('direction', 'rtl');
  await expect(page.getByRole('log')).toHaveAttribute('aria-live', 'polite');
  await page.keyboard.press('Escape');
  await expect(bubble.launcher).toBeFocused();
});

test('text stays text, and web addresses become links', async ({ chat, team }) => {
  await team.reply('<img src=x> see https://shop.test/a?b=1.');
  await expect(texts(chat).last()).toHaveText('<img src=x> see https://shop.test/a?b=1.');
  await expect(chat.page.getByRole('link')).toHaveAttribute('href', 'https://shop.test/a?b=1');
});

test('a Spanish visitor gets Spanish, with the original a tap away', async ({
  newPage,
  shop,
  team,
  server,
}) => {
  const bubble = new BubblePage(await newPage({ locale: 'es-MX' }));
  await bubble.page.goto(shop.url);
  await button(bubble, 'Abrir chat').click();
  await bubble.page.getByRole('textbox', { name: 'Mensaje' }).fill('Hola');
  await button(bubble, 'Enviar').click();
  const { id } = await team.reply('Good morning');
  const translations = JSON.stringify({ es: 'Buenos días' });
  await server.context.db
    .updateTable('messages')
    .set({ translations })
    .where('id', '=', id)
    .execute();
  await bubble.page.reload();
  await button(bubble, 'Abrir chat').click();

  await expect(texts(bubble)).toHaveText(['Hola', 'Buenos días']);
  await button(bubble, 'Traducido · Ver original').click();
  await expect(texts(bubble)).toHaveText(['Hola', 'Good morning']);
});

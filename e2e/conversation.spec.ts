import type { Conversation } from '@live-chat/protocol';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { AppPage } from './support/app-page';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

/** The texts that match, from the top of the thread down. */
const inOrder = (page: Page, texts: RegExp) => page.getByTestId('thread').getByText(texts);

function setTabVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('acceptance 4: Typing… shows as the visitor types, and Seen once they view the reply', async ({
  app,
  page,
  bubble,
  shop,
}) => {
  await bubble.openAt(shop.url);
  await bubble.send('Do you ship to Spain?');
  await app.openConversation('Do you ship to Spain?');

  await bubble.input.pressSequentially('And');
  await expect(app.message('Typing…')).toBeInViewport();

  await setTabVisibility(bubble.page, 'hidden');
  await app.reply('We do.');
  await expect(bubble.message('We do.')).toBeVisible();
  await expect(app.message('Sent')).toBeVisible();
  await expect(app.message('Seen')).toBeHidden();

  await setTabVisibility(bubble.page, 'visible');
  await expect(app.message('Seen')).toBeVisible();
  await expectAccessible(page);
});

test('typing clears when the visitor leaves mid-word', async ({ app, newVisitor }) => {
  const visitor = await newVisitor();
  await visitor.send('Hello');
  await app.openConversation('Hello');
  visitor.typing();
  await expect(app.message('Typing…')).toBeVisible();
  visitor.leave();
  await expect(app.message('Typing…')).toBeHidden();
});

test('a message is not read while the tab is hidden', async ({
  app,
  page,
  server,
  owner,
  newVisitor,
}) => {
  const visitor = await newVisitor();
  const { conversationId } = await visitor.send('Hello');
  const fetchConversation = () =>
    server.call<Conversation>('GET', `/conversations/${conversationId}`, {
      token: owner.sessionToken,
    });
  await app.openConversation('Hello');
  await expect.poll(fetchConversation).toMatchObject({ unreadForTeam: 0 });

  await setTabVisibility(page, 'hidden');
  await visitor.send('Anyone?');
  await expect(app.message('Anyone?')).toBeVisible();
  // Typing travels on the same socket, so a Seen would have come before it.
  const typed = new Promise((resolve) => visitor.socket.once('typing', resolve));
  await app.replyBox.pressSequentially('Y');
  await typed;
  expect(await fetchConversation()).toMatchObject({ unreadForTeam: 1 });

  await setTabVisibility(page, 'visible');
  await expect.poll(fetchConversation).toMatchObject({ unreadForTeam: 0 });
});

test('the open thread catches up after a cut, and says why it cannot change state', async ({
  app,
  page,
  link,
  server,
  owner,
  site,
  newVisitor,
}) => {
  const visitor = await newVisitor();
  await visitor.send('Hello');
  await app.openConversation('Hello');
  await expect(app.message('Hello')).toBeVisible();
  await server.setAgent(site.id, true);
  await server.setPlan(owner, 'creator');
  await expect(button(page, 'Return to agent')).toBeEnabled();

  link.cut();
  const banner = page.getByText('Offline. Replies send').filter({ visible: true });
  await expect(banner).toBeVisible();
  await expect(button(page, 'Return to agent')).toBeDisabled();
  await button(page, 'Conversation menu').click();
  await expect(button(page, 'Close conversation')).toBeDisabled();
  await expect(page.getByRole('dialog').getByText('Reconnect to change this')).toBeVisible();
  await button(page, 'Close').click();
  await visitor.send('A');
  await visitor.send('B');

  link.restore();
  await expect(inOrder(page, /^[AB]$/)).toHaveText(['A', 'B']);
  await expect(banner).toBeHidden();
  await expect(button(page, 'Return to agent')).toBeEnabled();
});

test('a message goes each way after the server restarts', async ({ app, server, newVisitor }) => {
  const visitor = await newVisitor();
  await visitor.send('Hello');
  await app.openConversation('Hello');

  await server.restart();
  await app.reply('Still here');
  await expect.poll(() => visitor.socket.connected).toBe(true);
  await visitor.send('Me too');

  await expect(app.message('Me too')).toBeInViewport();
  await expect.poll(() => visitor.replies()).toEqual(['Still here']);
});

test('ten quick replies keep their order under a clock five minutes slow', async ({
  app,
  page,
  newVisitor,
}) => {
  const visitor = await newVisitor();
  await visitor.send('Count for me');
  await page.clock.setSystemTime(Date.now() - 5 * 60_000);
  await app.openConversation('Count for me');

  const numbers = Array.from({ length: 10 }, (_, index) => String(index + 1));
  for (const number of numbers) {
    await app.replyBox.fill(number);
    await app.replyBox.press('Enter');
  }

  const shown = inOrder(page, /^(\d+|Count for me)$/);
  await expect(shown).toHaveText(['Count for me', ...numbers]);
  await expect.poll(() => visitor.replies()).toEqual(numbers);
  await page.reload();
  await expect(shown).toHaveText(['Count for me', ...numbers]);
});

test('the header follows the visitor’s page, and the menu closes the conversation', async ({
  app,
  page,
  newVisitor,
}) => {
  const visitor = await newVisitor({ name: 'Lucía', email: 'lucia@example.com' });
  await visitor.send('See **this**: https://shop.test/a_b_c.');
  await app.openConversation('Lucía');
  await expect(app.message('See **this**: https://shop.test/a_b_c.')).toBeVisible();
  await expect(page.getByRole('log').getByRole('link')).toHaveAttribute(
    'href',
    'https://shop.test/a_b_c',
  );

  await visitor.update({ pageUrl: 'http://localhost/cart' });
  await expect(page.getByText('Linen & Co · /cart')).toBeVisible();

  await expect(button(page, 'Return to agent')).toBeHidden();

  await button(page, 'Conversation menu').click();
  await expect(page.getByRole('dialog').getByText('lucia@example.com')).toBeVisible();
  await button(page, 'Close conversation').click();
  await expect(app.message('you closed it')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('with the agent on', () => {
  const text = 'It is **in stock**. ![x](https://shop.test/x.png) [Call](tel:123)';
  test.use({
    serverOptions: {
      agent: {
        async answer({ burst }, signal) {
          if (burst[0]?.text === 'A hard question') {
            await new Promise((resolve) => signal.addEventListener('abort', resolve));
          }
          return { type: 'reply', text, cards: [{ type: 'quick_replies', options: ['Sizes'] }] };
        },
      },
    },
  });

  test.beforeEach(async ({ server, owner, site }) => {
    await server.setPlan(owner, 'studio');
    await server.setAgent(site.id, true);
  });

  test('the owner takes over after a handover, and gives the conversation back', async ({
    app,
    page,
    newVisitor,
  }) => {
    const visitor = await newVisitor({ name: 'Lucía' });
    await visitor.send('Is the shirt in stock?');
    await app.openConversation('Lucía');
    await expect(page.getByText('The agent is answering')).toBeVisible();
    await expect(app.message('in stock')).toBeVisible();
    await expect(app.message('Sizes')).toBeVisible();
    await expect(page.getByRole('log').locator('img, a')).toHaveCount(0);

    await visitor.send('I want a human');
    await expect(page.getByText(/^Asked for a person · /)).toBeVisible();
    await expect(app.message('agent handed over')).toBeVisible();
    await expectAccessible(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expectAccessible(page);

    await button(page, 'Take over').click();
    await expect(page.getByText('You are replying · agent paused')).toBeVisible();
    await expect(app.message('you took over')).toBeVisible();

    await button(page, 'Return to agent').click();
    await expect(page.getByText('The agent is answering')).toBeVisible();
  });

  test('a reply while the agent is thinking silences it', async ({ app, page, newVisitor }) => {
    const visitor = await newVisitor({ name: 'Lucía' });
    const thinking = new Promise((resolve) => visitor.socket.once('typing', resolve));
    await visitor.send('A hard question');
    await thinking;
    await app.openConversation('Lucía');

    await app.reply('Let me check');
    await expect(app.message('you took over')).toBeVisible();
    await visitor.send('Thanks');
    await expect(app.message('Thanks')).toBeVisible();
    await expect(page.getByRole('article', { name: 'Agent' })).toHaveCount(0);
  });

  test('a teammate shows by name, until they lose the site', async ({
    app,
    page,
    server,
    owner,
    site,
    newVisitor,
    newPage,
  }) => {
    const tom = await server.signIn('tom@example.com');
    await server.setMember(owner, tom, [site.id]);
    await (await newVisitor({ name: 'Lucía' })).send('I want a human');
    const toms = new AppPage(await newPage());
    await toms.signIn(server, tom.email);
    await toms.tab('Inbox').click();
    await toms.openConversation('Lucía');
    await app.openConversation('Lucía');

    await toms.replyBox.pressSequentially('On it');
    await expect(page.getByRole('log').getByText(/^tom is typing…$/i)).toBeVisible();
    await toms.sendButton.click();
    await expect(page.getByText(/^tom is replying/i)).toBeVisible();
    await expect(page.getByRole('article', { name: 'tom' })).toContainText(/On it\s*tom/i);

    await server.setMember(owner, tom, []);
    await expect(toms.page.getByText('This conversation is gone')).toBeVisible();
    await expect(toms.message('On it')).toBeHidden();
  });
});

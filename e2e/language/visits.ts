import { expect, type Page } from '@playwright/test';
import type { TestServer } from '../../apps/server/test/support/test-server';
import { MINUTE_MS } from '../../apps/server/src/time';
import type { AppPage } from '../support/app-page';
import { BubblePage } from '../support/bubble-page';

export const ADDRESS = 'lucia@example.com';
export const QUESTION = 'Do you have this shirt in blue?';
export const REPLY = 'Yes, two are left.';

interface Scene {
  app: AppPage;
  bubble: BubblePage;
  server: TestServer;
}

/** Checks that the owner reads a line in translation, with its original a tap away. */
export async function expectTranslated(
  app: AppPage,
  original: string,
  translation: string | RegExp,
): Promise<void> {
  const translated = app.page.getByTestId('thread').getByText(translation);
  await expect(translated).toBeVisible();
  await expect(app.page.getByText(/Translated from Spanish/)).toBeVisible();
  await expect(app.message(original)).toBeHidden();
  await app.page.getByRole('button', { name: 'Show original' }).click();
  await expect(app.message(original)).toBeVisible();
  await app.page.getByRole('button', { name: 'Show translation' }).click();
  await expect(translated).toBeVisible();
}

/** A visitor asks, gives an address and closes the browser. Minutes later the owner replies. */
export async function replyToGoneVisitor(
  { app, bubble, server }: Scene,
  url: string,
): Promise<void> {
  const { page } = bubble;
  await bubble.openAt(url);
  await page.getByRole('button', { name: 'Add your name and email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(ADDRESS);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('button', { name: 'Save' })).toBeHidden();
  await bubble.send(QUESTION);
  await app.openConversation(QUESTION);
  await page.close();
  const online = server.context.db
    .selectFrom('visitors')
    .select('id')
    .where('nodeIds', 'is not', null);
  await expect.poll(() => online.execute()).toEqual([]);

  server.advanceClock(3 * MINUTE_MS);
  await app.reply(REPLY);
  await expect(app.page.getByTestId('thread').getByText(/Sent/)).toBeVisible();
  // Past the wait for a second reply.
  server.advanceClock(MINUTE_MS);
  await expect(app.page.getByText(/Emailed/)).toBeVisible();
}

/** Checks that a clean browser, on following the link, is back in the same conversation. */
export async function expectResumed(app: AppPage, page: Page, link: string): Promise<void> {
  const bubble = new BubblePage(page);
  await page.goto(link);
  await expect(bubble.message(QUESTION)).toBeVisible();
  await expect(bubble.message(REPLY)).toBeVisible();
  expect(page.url()).toBe(link.split('#')[0]);
  await bubble.send('I will take one');
  await expect(app.message('I will take one')).toBeVisible();
}

import type { Page } from '@playwright/test';
import { AppPage } from '../support/app-page';
import { test as base } from '../support/fixtures';
import type { ScriptedVisitor } from '../support/scripted-visitor';

export const QUESTION = 'Do you have the linen shirt in M?';

interface Fixtures {
  /** Lucía, who has asked her question. `app` shows her conversation. */
  visitor: ScriptedVisitor;
  /** Starts the app in another tab of the same browser, on Lucía's conversation. */
  openTab: () => Promise<AppPage>;
}

export const test = base.extend<Fixtures>({
  visitor: [
    async ({ app, newVisitor }, use) => {
      const visitor = await newVisitor({ name: 'Lucía' });
      await visitor.send(QUESTION);
      await app.openConversation('Lucía');
      await app.message(QUESTION).waitFor();
      await use(visitor);
    },
    { auto: true },
  ],

  async openTab({ context, link, server }, use) {
    // As on a phone, the app itself starts without the network.
    const install = (page: Page) =>
      page.route(`${link.url}/app/**`, async (route) => {
        const url = route.request().url().replace(link.url, server.url);
        await route.fulfill({ response: await route.fetch({ url }) });
      });
    await use(async () => {
      const tab = new AppPage(await context.newPage());
      await install(tab.page);
      await tab.page.goto(`${link.url}/app/`);
      await tab.openConversation('Lucía');
      return tab;
    });
  },
});

export const queuedMarks = ({ page }: AppPage) => page.getByTestId('thread').getByText('Queued');
export const offlineBanner = ({ page }: AppPage) =>
  page.getByText('Offline. Replies send when you are back.').filter({ visible: true });
export const button = ({ page }: AppPage, name: string) =>
  page.getByRole('button', { name, exact: true });

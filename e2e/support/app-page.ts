import type { Locator, Page } from '@playwright/test';
import type { ApiClient } from '../../apps/server/test/support/api-client';

/** The app's web build, as a member of the team uses it. */
export class AppPage {
  readonly replyBox: Locator;
  readonly sendButton: Locator;

  constructor(readonly page: Page) {
    this.replyBox = page.getByRole('textbox', { name: 'Reply', exact: true });
    this.sendButton = page.getByRole('button', { name: 'Send', exact: true });
  }

  async signIn(server: ApiClient, email: string): Promise<void> {
    await server.call('POST', '/auth/email/start', { body: { email } });
    await this.followSignInMail(server, email);
  }

  async signInToInbox(server: ApiClient, email: string): Promise<void> {
    await this.signIn(server, email);
    await this.tab('Inbox').click();
  }

  async followSignInMail(server: ApiClient, email: string): Promise<void> {
    await this.page.goto((await server.signInMail(email)).link);
    await this.page.getByText('Continue in browser').click();
    await this.tab('Inbox').waitFor();
  }

  tab(name: 'Inbox' | 'Sites'): Locator {
    return this.page.getByRole('tab', { name });
  }

  /** The Inbox row that holds a visitor's name or last message. */
  row(text: string | RegExp): Locator {
    return this.page.getByTestId('inbox-row').filter({ hasText: text });
  }

  async openConversation(rowText: string | RegExp): Promise<void> {
    await this.row(rowText).click();
    await this.replyBox.waitFor();
  }

  async reply(text: string): Promise<void> {
    await this.replyBox.fill(text);
    await this.sendButton.click();
  }

  /** All that the app keeps in this browser, as one string. */
  storedText(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify({ ...localStorage }));
  }

  /** Returns the sheet that asks for confirmation. */
  async openSignOut(): Promise<Locator> {
    await this.page.getByRole('button', { name: 'Menu', exact: true }).click();
    await this.page.getByRole('button', { name: 'Sign out', exact: true }).click();
    return this.page.getByRole('dialog');
  }

  /** A message in the open conversation. */
  message(text: string): Locator {
    return this.page.getByTestId('thread').getByText(text, { exact: true });
  }
}

import type { Locator, Page } from '@playwright/test';

/** The bubble on a shop's page, as a visitor uses it. */
export class BubblePage {
  readonly launcher: Locator;
  readonly input: Locator;
  readonly sendButton: Locator;

  constructor(readonly page: Page) {
    this.launcher = page.getByRole('button', { name: 'Open chat' });
    this.input = page.getByRole('textbox', { name: 'Message', exact: true });
    this.sendButton = page.getByRole('button', { name: 'Send', exact: true });
  }

  /** Goes to a page of the shop and opens the chat. */
  async openAt(url: string): Promise<void> {
    await this.page.goto(url);
    await this.launcher.click();
    await this.input.waitFor();
  }

  async send(text: string): Promise<void> {
    await this.input.fill(text);
    await this.sendButton.click();
  }

  message(text: string): Locator {
    return this.page.getByRole('log').getByText(text, { exact: true });
  }
}

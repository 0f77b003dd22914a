import type { Page } from '@playwright/test';
import type { BubblePage } from '../support/bubble-page';
import { expect, test as base } from '../support/fixtures';
import { ScriptedTeam } from './scripted-team';

export const DESKTOP = { width: 1360, height: 780 };

interface Fixtures {
  team: ScriptedTeam;
  /** The bubble, open, after the visitor's "hi" has been stored. */
  chat: BubblePage;
}

export const test = base.extend<Fixtures>({
  async team({ server, owner, site: _site }, use) {
    const team = new ScriptedTeam(server, owner.sessionToken);
    await new Promise<void>((resolve) => team.socket.once('connect', resolve));
    await use(team);
    team.socket.close();
  },

  async chat({ bubble, shop }, use) {
    await bubble.openAt(shop.url);
    await bubble.send('hi');
    await expect(bubble.message('Sent')).toBeVisible();
    await use(bubble);
  },
});

export const button = ({ page }: BubblePage, name: string) =>
  page.getByRole('button', { name, exact: true });

/** The texts in the thread after the welcome message, in order. */
export const texts = ({ page }: BubblePage) => page.locator('.row:not(.welcome) .text');

/** Headless Chromium keeps every tab visible, so the page is told otherwise. */
export async function setTabVisible(page: Page, isVisible: boolean) {
  await page.evaluate((visible) => {
    Object.defineProperties(document, {
      visibilityState: { value: visible ? 'visible' : 'hidden', configurable: true },
      hidden: { value: !visible, configurable: true },
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, isVisible);
}

/** A PNG of noise, which takes about 3.4 bytes a pixel. */
export async function noisyPng(page: Page, width: number, height: number) {
  const url = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const image = new ImageData(size.width, size.height);
      image.data.forEach((_, i) => (image.data[i] = i % 4 === 3 ? 255 : Math.random() * 256));
      canvas.getContext('2d')?.putImageData(image, 0, 0);
      return canvas.toDataURL();
    },
    { width, height },
  );
  return Buffer.from(url.slice(url.indexOf(',')), 'base64');
}

export { expect };

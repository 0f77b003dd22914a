import type { Page } from '@playwright/test';

interface Raised {
  title: string;
  body?: string;
  isClosed: boolean;
  onclick?: () => void;
}

declare global {
  interface Window {
    raisedNotifications: Raised[];
  }
}

/** Stands in for the desktop's notifications, which a headless browser cannot show or click. */
export class NotificationTray {
  constructor(private readonly page: Page) {}

  /** Takes effect from the next page load. A prompt is always answered with Allow. */
  async install(permission: NotificationPermission): Promise<void> {
    await this.page.addInitScript((initial) => {
      window.raisedNotifications = [];
      class Recorded implements Raised {
        static permission = initial;
        readonly title: string;
        readonly body?: string;
        isClosed = false;

        constructor(title: string, { body }: NotificationOptions) {
          this.title = title;
          this.body = body;
          window.raisedNotifications.push(this);
        }

        static requestPermission(): Promise<NotificationPermission> {
          return Promise.resolve((Recorded.permission = 'granted'));
        }

        close(): void {
          this.isClosed = true;
        }
      }
      Object.assign(window, { Notification: Recorded });
    }, permission);
  }

  /** Every notification so far, as "title: body". */
  raised(): Promise<string[]> {
    return this.page.evaluate(() =>
      window.raisedNotifications.map(({ title, body = '' }) => `${title}: ${body}`),
    );
  }

  openCount(): Promise<number> {
    return this.page.evaluate(
      () => window.raisedNotifications.filter(({ isClosed }) => !isClosed).length,
    );
  }

  tapNewest(): Promise<void> {
    return this.page.evaluate(() => window.raisedNotifications.at(-1)?.onclick?.());
  }
}

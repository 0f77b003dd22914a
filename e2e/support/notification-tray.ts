import type { Page } from '@playwright/test';

declare global {
  interface Window {
    raisedNotifications: string[];
  }
}

/** Reads and taps the browser's real notifications, which a headless browser does not draw. */
export class NotificationTray {
  constructor(private readonly page: Page) {}

  /** Takes effect from the next page load. A prompt is always answered with Allow. */
  async install(permission: NotificationPermission): Promise<void> {
    await this.page.context().grantPermissions(['notifications']);
    await this.page.addInitScript((initial) => {
      // As in Android's browsers, it cannot be constructed.
      const asOnAndroid = {
        permission: initial,
        requestPermission: () => Promise.resolve((asOnAndroid.permission = 'granted')),
      };
      Object.assign(window, { Notification: asOnAndroid, raisedNotifications: [] });
      if (!isSecureContext) return;
      const { prototype } = ServiceWorkerRegistration;
      prototype.showNotification = new Proxy(prototype.showNotification, {
        async apply(show, worker, [title, options]: [string, NotificationOptions]) {
          await show.call(worker, title, options);
          window.raisedNotifications.push(`${title}: ${options.body ?? ''}`);
        },
      });
    }, permission);
  }

  /** Every notification since the page loaded, as "title: body". */
  raised(): Promise<string[]> {
    return this.page.evaluate(() => window.raisedNotifications);
  }

  /** Takes its turn with the app, since listing can lose a notification that is being shown. */
  openCount(): Promise<number> {
    return this.page.evaluate(async () => {
      const worker = await navigator.serviceWorker.ready;
      const open = await navigator.locks.request('live-chat-notifications', () =>
        worker.getNotifications(),
      );
      return open.length;
    });
  }

  /** Resolves with the addresses that the service worker opened in new tabs. */
  async tapNewest(): Promise<string[]> {
    const [worker] = this.page.context().serviceWorkers();
    if (!worker) throw new Error('No service worker is running');
    // Without a real tap, a worker may not focus or open a tab, nor prolong the event.
    return worker.evaluate<string[]>(`(async () => {
      const opened = [];
      clients.openWindow = async (url) => opened.push(url);
      WindowClient.prototype.focus = async () => {};
      const shown = await registration.getNotifications();
      const notification = shown.sort((a, b) => a.timestamp - b.timestamp).at(-1);
      const tap = new NotificationEvent('notificationclick', { notification });
      await new Promise((waitUntil) => dispatchEvent(Object.assign(tap, { waitUntil })));
      return opened;
    })()`);
  }
}

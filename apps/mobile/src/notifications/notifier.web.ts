import { HAS_SERVICE_WORKER } from '../config/offline-copy.web';
import type { Notifier } from './notifier-types';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

/** What a notification carries, and what public/service-worker.js posts when it is tapped. */
interface Target {
  conversationId: string;
}

const IS_SUPPORTED = HAS_SERVICE_WORKER && 'Notification' in window;

/**
 * Notifications go through the service worker, because `new Notification` throws on Android. Calls
 * take turns, across tabs: Chromium loses track of one that is shown while they are being listed.
 */
async function withWorker(
  use: (worker: ServiceWorkerRegistration) => Promise<void>,
): Promise<void> {
  const worker = await navigator.serviceWorker.ready;
  await navigator.locks.request('live-chat-notifications', () => use(worker));
}

export const notifier: Notifier = {
  prepare: () => Promise.resolve(),

  readPermission() {
    return Promise.resolve(IS_SUPPORTED ? PERMISSIONS[Notification.permission] : 'unsupported');
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  show({ id, conversationId, title, body }) {
    const data: Target = { conversationId };
    // Under one tag, the browser shows a message once however many tabs report it.
    return withWorker((worker) => worker.showNotification(title, { body, tag: id, data }));
  },

  async dismiss(isStale) {
    if (!IS_SUPPORTED) return;
    await withWorker(async (worker) => {
      for (const notification of await worker.getNotifications()) {
        if (isStale((notification.data as Target).conversationId)) notification.close();
      }
    });
  },

  onTap(handler) {
    if (!IS_SUPPORTED) return () => {};
    const follow = ({ data }: MessageEvent<Target>): void => handler(data.conversationId);
    navigator.serviceWorker.addEventListener('message', follow);
    return () => navigator.serviceWorker.removeEventListener('message', follow);
  },

  async showUnreadCount(count) {
    const title = document.title.replace(/^\(\d+\) /, '');
    document.title = count > 0 ? `(${count}) ${title}` : title;
    if ('setAppBadge' in navigator) await navigator.setAppBadge(count);
  },
};

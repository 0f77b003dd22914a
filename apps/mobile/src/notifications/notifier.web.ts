import type { Notifier } from './notifier-types';

const PERMISSIONS = { granted: 'granted', default: 'askable', denied: 'denied' } as const;

/** The newest notification of each conversation. */
const shown = new Map<string, Notification>();
const tapHandlers = new Set<(conversationId: string) => void>();

// Android's browsers have the constructor, but it throws: they notify from service workers only.
const isSupported = (): boolean =>
  'Notification' in window && window.isSecureContext && !/Android/.test(navigator.userAgent);

export const notifier: Notifier = {
  prepare: () => Promise.resolve(),

  readPermission() {
    return Promise.resolve(isSupported() ? PERMISSIONS[Notification.permission] : 'unsupported');
  },

  async requestPermission() {
    await Notification.requestPermission();
  },

  show({ id, conversationId, title, body }) {
    // Under one tag, the browser shows a message once however many tabs report it.
    const notification = new Notification(title, { body, tag: id });
    notification.onclick = () => {
      window.focus();
      tapHandlers.forEach((handler) => handler(conversationId));
    };
    shown.get(conversationId)?.close();
    shown.set(conversationId, notification);
    return Promise.resolve();
  },

  dismiss(isStale) {
    for (const [conversationId, notification] of shown) {
      if (!isStale(conversationId)) continue;
      notification.close();
      shown.delete(conversationId);
    }
    return Promise.resolve();
  },

  onTap(handler) {
    tapHandlers.add(handler);
    return () => tapHandlers.delete(handler);
  },

  async showUnreadCount(count) {
    const title = document.title.replace(/^\(\d+\) /, '');
    document.title = count > 0 ? `(${count}) ${title}` : title;
    if ('setAppBadge' in navigator) await navigator.setAppBadge(count);
  },
};

// Serves the copy kept by src/config/offline-copy.web.ts, only when the server fails to answer.
globalThis.addEventListener('fetch', (event) => {
  const { request } = event;
  const { scope } = globalThis.registration;
  if (!request.url.startsWith(scope)) return;
  event.respondWith(answer(request, request.mode === 'navigate' ? scope : request.url));
});

async function answer(request, copyUrl) {
  const response = await fetch(request).catch(() => Response.error());
  if (response.type !== 'error' && response.status < 400) return response;
  return (await globalThis.caches.match(copyUrl, { ignoreVary: true })) ?? response;
}

// The worker holds no state, so a new one need not wait for the tabs of the old one to close.
globalThis.addEventListener('install', () => globalThis.skipWaiting());

// The notifications are raised by src/notifications/notifier.web.ts.
globalThis.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(openConversation(event.notification.data.conversationId));
});

/** In the app's most recently focused tab, or else in a new one. */
async function openConversation(conversationId) {
  const { clients, registration } = globalThis;
  const tabs = await clients.matchAll({ type: 'window', includeUncontrolled: true });
  const tab = tabs.find(({ url }) => url.startsWith(registration.scope));
  // A channel's notification belongs to no conversation.
  const path = conversationId === 'channels' ? 'developer' : `inbox/${conversationId}`;
  if (!tab) return clients.openWindow(registration.scope + path);
  tab.postMessage({ conversationId });
  return tab.focus();
}

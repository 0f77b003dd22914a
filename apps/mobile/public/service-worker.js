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

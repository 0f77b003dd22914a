/**
 * Served as it is written. It counts each change of path as a page view, and each name pushed to
 * `window.liveChatEvents`, before or after it loads, as an event. It stores nothing in the browser.
 */
export const TRACKING_SCRIPT = `(() => {
  const { src, dataset } = document.currentScript;
  const queue = (window.liveChatEvents = window.liveChatEvents || []);
  if (queue.isCounted) return;
  queue.isCounted = true;

  const count = (kind, name) =>
    fetch(new URL('track', src), {
      method: 'POST',
      keepalive: true,
      credentials: 'omit',
      referrerPolicy: 'origin',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ publicKey: dataset.site, kind, name: String(name).slice(0, 200) }),
    }).catch(() => {});

  queue.push = (...names) => names.forEach((name) => count('event', name));
  queue.push(...queue.splice(0));

  let path;
  const countPage = () => path !== location.pathname && count('page', (path = location.pathname));
  for (const method of ['pushState', 'replaceState']) {
    const original = history[method];
    history[method] = (...args) => {
      original.apply(history, args);
      countPage();
    };
  }
  addEventListener('popstate', countPage);
  countPage();
})();
`;

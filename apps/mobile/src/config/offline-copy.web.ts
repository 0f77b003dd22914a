import { WEBSITE_PATH } from './website-path';

/** Keeps the files of this build, so that the website opens without a network. */
export function keepOfflineCopy(): void {
  // Browsers offer service workers on HTTPS and localhost only.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  copyThisBuild().catch(console.warn);
}

async function copyThisBuild(): Promise<void> {
  const home = `${location.origin}${WEBSITE_PATH}/`;
  // Scripts are named by their content, so their names identify the build.
  const scripts = [...document.scripts].map(({ src }) => src).filter((src) => src.startsWith(home));
  const build = scripts.find((src) => src.includes('/index-')) ?? home;
  const cache = await caches.open(build);
  await cache.addAll([home, ...scripts]);
  const others = (await caches.keys()).filter((name) => name.startsWith(home) && name !== build);
  await Promise.all(others.map((name) => caches.delete(name)));

  new PerformanceObserver((loaded) => {
    for (const { name: url } of loaded.getEntries()) {
      if (url.startsWith(home)) addOnce(cache, url).catch(console.warn);
    }
  }).observe({ type: 'resource', buffered: true });
  await navigator.serviceWorker.register(`${home}service-worker.js`);
}

const seen = new Set<string>();

/** Adding a file loads it, which the observer reports in turn. */
async function addOnce(cache: Cache, url: string): Promise<void> {
  if (seen.has(url)) return;
  seen.add(url);
  if (!(await cache.match(url))) await cache.add(url);
}

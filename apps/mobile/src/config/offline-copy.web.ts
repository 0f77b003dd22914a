import { WEBSITE_PATH } from './website-path';

/** Browsers offer service workers on HTTPS and localhost only. */
export const HAS_SERVICE_WORKER = !__DEV__ && 'serviceWorker' in navigator;

/** Keeps the files of this build, so that the website opens without a network. */
export function keepOfflineCopy(): void {
  if (!HAS_SERVICE_WORKER) return;
  const home = `${location.origin}${WEBSITE_PATH}/`;
  copyThisBuild(home)
    // The worker also shows notifications, so it is needed even if there is no room for the copy.
    .finally(() => navigator.serviceWorker.register(`${home}service-worker.js`))
    .catch(console.warn);
}

async function copyThisBuild(home: string): Promise<void> {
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
}

const seen = new Set<string>();

/** Adding a file loads it, which the observer reports in turn. */
async function addOnce(cache: Cache, url: string): Promise<void> {
  if (seen.has(url)) return;
  seen.add(url);
  if (!(await cache.match(url))) await cache.add(url);
}

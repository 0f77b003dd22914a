import type { Download } from './download';

/** Unlike a new window, a download is not blocked when it starts some time after the click. */
export const download: Download = (url, name) => {
  const link = { href: url, download: name, target: '_blank', rel: 'noopener' };
  Object.assign(document.createElement('a'), link).click();
  return Promise.resolve();
};

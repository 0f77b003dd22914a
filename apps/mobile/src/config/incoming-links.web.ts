import type { IncomingLink } from './incoming-link';
import { DEFAULT_SERVER } from './server-address';
import { WEBSITE_PATH } from './website-path';

/** Reads `/app/sign-in#token=…` and `/app/invite/…`. */
function linkInAddressBar(server: string): IncomingLink | null {
  const signIn = new URLSearchParams(location.hash.slice(1)).get('token');
  if (signIn) return { kind: 'sign-in', server, token: signIn };
  const invite = /\/invite\/([\w-]+)$/.exec(location.pathname)?.[1];
  return invite ? { kind: 'invite', server, token: invite } : null;
}

/** Reports a link, and takes its token out of the address and history. */
export function watchLinks(onLink: (link: IncomingLink) => void): () => void {
  const take = (): void => {
    const link = DEFAULT_SERVER && linkInAddressBar(DEFAULT_SERVER);
    if (!link) return;
    clearAddressBar();
    onLink(link);
  };
  take();
  addEventListener('hashchange', take);
  return () => removeEventListener('hashchange', take);
}

export function clearAddressBar(): void {
  history.replaceState(null, '', `${WEBSITE_PATH}/`);
}

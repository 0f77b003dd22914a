import { DEFAULT_SERVER } from './server-address';
import type { SignInLink } from './sign-in-link';
import { WEBSITE_PATH } from './website-path';

/** Reports the token of `/app/sign-in#token=…`, and takes it out of the address and history. */
export function watchSignInLinks(onLink: (link: SignInLink) => void): () => void {
  const take = (): void => {
    const token = new URLSearchParams(location.hash.slice(1)).get('token');
    if (!token || !DEFAULT_SERVER) return;
    clearAddressBar();
    onLink({ server: DEFAULT_SERVER, token });
  };
  take();
  addEventListener('hashchange', take);
  return () => removeEventListener('hashchange', take);
}

export function clearAddressBar(): void {
  history.replaceState(null, '', `${WEBSITE_PATH}/`);
}

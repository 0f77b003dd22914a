import type { GoogleAttempt, GoogleProof, GoogleStartInput } from '@live-chat/protocol';
import { clearAddressBar } from '../../config/incoming-links';

const TICKET_KEY = 'google-ticket';

export const RETURN_TO: GoogleStartInput['returnTo'] = 'website';

/** Leaves in this tab, since browsers block a pop-up that opens after a network call. */
export function visitGoogle({ url, ticket }: GoogleAttempt): Promise<null> {
  sessionStorage.setItem(TICKET_KEY, ticket);
  location.assign(url);
  return Promise.resolve(null);
}

/** Null unless this tab went to Google and has come back with a token. */
export function takeReturnedProof(): GoogleProof | null {
  const idToken = new URLSearchParams(location.hash.slice(1)).get('google');
  if (idToken === null) return null;
  const ticket = sessionStorage.getItem(TICKET_KEY);
  sessionStorage.removeItem(TICKET_KEY);
  clearAddressBar();
  return idToken && ticket ? { idToken, ticket } : null;
}

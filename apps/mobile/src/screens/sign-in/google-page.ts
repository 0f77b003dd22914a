import type { GoogleAttempt, GoogleProof, GoogleStartInput } from '@live-chat/protocol';
import { openAuthSessionAsync } from 'expo-web-browser';

export const RETURN_TO: GoogleStartInput['returnTo'] = 'app';

/** Null if the user closes the page or declines. */
export async function visitGoogle({ url, ticket }: GoogleAttempt): Promise<GoogleProof | null> {
  const result = await openAuthSessionAsync(url, 'livechat://google');
  const idToken = result.type === 'success' && result.url.split('#google=')[1];
  return idToken ? { idToken, ticket } : null;
}

/** A phone stays in the app meanwhile, and has its answer from `visitGoogle`. */
export function takeReturnedProof(): GoogleProof | null {
  return null;
}

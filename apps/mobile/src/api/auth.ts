import type {
  EmailVerifyInput,
  GoogleAttempt,
  GoogleOutcome,
  GoogleProof,
  GoogleStartInput,
  Locale,
  Me,
  Page,
  SignInOptions,
  Site,
  TokenPair,
} from '@live-chat/protocol';
import { request, signedWith } from './request';
import type { ActiveSession } from './session';

async function post<Body>(baseURL: string, url: string, data: object): Promise<Body> {
  return (await request<Body>({ method: 'POST', baseURL, url, data })).data;
}

export async function fetchSignInOptions(server: string): Promise<SignInOptions> {
  return (await request<SignInOptions>({ baseURL: server, url: '/auth/options' })).data;
}

export async function sendSignInEmail(
  server: string,
  email: string,
  locale: Locale,
): Promise<void> {
  await post(server, '/auth/email/start', { email, locale });
}

export function verifyEmail(server: string, proof: EmailVerifyInput): Promise<TokenPair> {
  return post(server, '/auth/email/verify', proof);
}

export function startGoogleSignIn(
  server: string,
  returnTo: GoogleStartInput['returnTo'],
): Promise<GoogleAttempt> {
  return post(server, '/auth/google/start', { returnTo });
}

export function verifyGoogle(server: string, proof: GoogleProof): Promise<GoogleOutcome> {
  return post(server, '/auth/google', proof);
}

/** Whose tokens these are, asked before they become the app's session. */
export async function identify(
  server: string,
  tokens: TokenPair,
): Promise<{ me: Me; hasSites: boolean }> {
  const [me, sites] = await Promise.all([
    request<Me>(signedWith(server, tokens, { url: '/me' })),
    request<Page<Site>>(signedWith(server, tokens, { url: '/sites' })),
  ]);
  return { me: me.data, hasSites: sites.data.items.length > 0 };
}

export function refreshTokens({ server, tokens }: ActiveSession): Promise<TokenPair> {
  return post(server, '/auth/refresh', { refreshToken: tokens.refreshToken });
}

/** Does not wait or fail: signing out must work offline, and the tokens are forgotten either way. */
export function revokeTokens({ server, tokens }: ActiveSession): void {
  post(server, '/auth/sign-out', { refreshToken: tokens.refreshToken }).catch(() => undefined);
}

import type { GoogleAttempt, Me, TokenPair } from '@live-chat/protocol';
import { UnsecuredJWT, decodeJwt } from 'jose';
import { afterEach, beforeEach, expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../src/settings';
import { MINUTE_MS } from '../src/time';
import { GoogleKeys, IOS_CLIENT_ID, WEB_CLIENT_ID } from './support/google-keys';
import { startTestServer, type TestServer } from './support/test-server';

const MAYA = { sub: '1', email: 'maya@gmail.com' };
const OUTSIDER = { sub: '2', email: 'maya@example.com' };

let keys: GoogleKeys;
let server: TestServer;
beforeEach(async () => {
  keys = await GoogleKeys.open();
  server = await startTestServer({ env: { ...keys.env, LOG_LEVEL: 'silent' } });
});
afterEach(async () => {
  await server.close();
  keys.close();
});

async function proofOf(claims: Record<string, unknown>, signer = keys) {
  const body = { returnTo: 'app' };
  const { url, ticket } = await server.call<GoogleAttempt>('POST', '/auth/google/start', { body });
  return { ticket, idToken: await signer.idToken(url, claims) };
}
const present = (body: object) => server.request<TokenPair>('POST', '/auth/google', { body });
const signInAs = async (claims: Record<string, unknown>) => present(await proofOf(claims));
const userOf = async ({ body }: { body: TokenPair }) =>
  (await server.call<Me>('GET', '/me', { token: body.sessionToken })).user;

it('creates a user in the language of the device, and fetches the keys once', async () => {
  const first = await userOf(await present({ ...(await proofOf(MAYA)), locale: 'de' }));
  const again = await userOf(
    await signInAs({ ...MAYA, iss: 'accounts.google.com', aud: IOS_CLIENT_ID }),
  );

  expect(first).toMatchObject({ email: MAYA.email, locale: 'de' });
  expect(again.id).toBe(first.id);
  expect(keys.fetches).toBe(1);
});

it.for([
  { sub: '1', email: 'Maya@Gmail.com' },
  { sub: '1', email: 'maya@linen.example', hd: 'linen.example' },
])('joins the account of $email, which Google vouches for', async (claims) => {
  const existing = await server.signIn(claims.email.toLowerCase());

  expect((await userOf(await signInAs(claims))).id).toBe(existing.id);
});

it('follows the Google account when its address changes', async () => {
  const { id } = await userOf(await signInAs(MAYA));

  expect((await userOf(await signInAs({ ...MAYA, email: 'new@example.com' }))).id).toBe(id);
});

it.for(['token', 'code'] as const)('joins any other address by the emailed %s', async (kind) => {
  const { email } = OUTSIDER;
  const existing = await server.signIn(email);

  expect((await signInAs(OUTSIDER)).body).toEqual({ confirmEmail: email });
  const { token, code, text } = await server.signInMail(email);
  expect(text).toContain('only if you just chose Google');
  await server.call('POST', '/auth/email/verify', {
    body: kind === 'token' ? { token } : { email, code },
  });

  expect((await userOf(await signInAs(OUTSIDER))).id).toBe(existing.id);
});

it('is not confirmed by an ordinary sign-in, and makes no account before that', async () => {
  await signInAs(OUTSIDER);
  expect(await server.context.db.selectFrom('users').select('id').execute()).toEqual([]);
  await server.signIn(OUTSIDER.email);

  expect((await signInAs(OUTSIDER)).body).toEqual({ confirmEmail: OUTSIDER.email });
});

it('takes no lookalike for Gmail', async () => {
  const email = 'maya@notgmail.com';

  expect((await signInAs({ ...MAYA, email })).body).toEqual({ confirmEmail: email });
});

it.for([
  { aud: 'other.apps.googleusercontent.com' },
  { aud: undefined },
  { iss: 'https://accounts.example' },
  { exp: 1 },
  { exp: undefined },
  { nonce: 'another' },
  { nonce: undefined },
  { email_verified: false },
  { email: undefined },
  { sub: undefined },
])('refuses a token with %o', async (fault) => {
  expect((await signInAs({ ...MAYA, ...fault })).error?.code).toBe('invalid_sign_in');
});

it('refuses a token that Google did not sign', async () => {
  const otherKeys = await GoogleKeys.open();
  onTestFinished(() => otherKeys.close());
  const { ticket, idToken } = await proofOf(MAYA, otherKeys);

  for (const token of [idToken, new UnsecuredJWT(decodeJwt(idToken)).encode(), 'junk'])
    expect((await present({ ticket, idToken: token })).error?.code).toBe('invalid_sign_in');
});

it('takes a token once, with its own ticket, for 15 minutes', async () => {
  const [proof, late] = [await proofOf(MAYA), await proofOf(MAYA)];
  expect((await present({ ...proof, ticket: late.ticket })).status).toBe(400);

  const answers = await Promise.all([present(proof), present(proof)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);

  server.advanceClock(16 * MINUTE_MS);
  expect((await present(late)).status).toBe(400);
});

it('spends nothing while the keys cannot be fetched', async () => {
  const proof = await proofOf(MAYA);
  keys.isDown = true;
  expect((await present(proof)).error?.code).toBe('unavailable');

  keys.isDown = false;
  expect((await present(proof)).status).toBe(200);
});

it.for([
  ['state=app&id_token=a.b.c', 'livechat://google#google=a.b.c'],
  ['state=website&error=access_denied', '/app/sign-in#google='],
  ['state=https://elsewhere.example&id_token=a.b.c', null],
] as const)('hands the answer %s on to %s', async ([form, location]) => {
  const { headers } = await fetch(`${server.url}/auth/google/callback`, {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });

  expect(headers.get('location')).toBe(location);
});

it('is offered only with a client id', async () => {
  const plain = await startTestServer();
  onTestFinished(() => plain.close());

  expect(await server.call('GET', '/auth/options')).toHaveProperty('googleClientId', WEB_CLIENT_ID);
  expect(await plain.call('GET', '/auth/options')).not.toHaveProperty('googleClientId');
  expect((await plain.request('POST', '/auth/google', { body: {} })).status).toBe(404);
});

it('refuses settings that would publish a secret', () => {
  expect(() => readSettings({ GOOGLE_CLIENT_IDS: 'GOCSPX-secret' })).toThrow('GOOGLE_CLIENT_IDS');
  expect(() => readSettings({ SENTRY_DSN: 'https://key:secret@sentry.example/1' })).toThrow(
    'SENTRY_DSN',
  );
});

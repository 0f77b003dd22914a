import { randomUUID } from 'node:crypto';
import type { Me, TokenPair } from '@live-chat/protocol';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/time';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function askForMail(email = `${randomUUID()}@example.com`, locale?: string) {
  await server.call('POST', '/auth/email/start', { body: { email, locale } });
  const mail = await server.signInMail(email);
  const wrongCode = String((Number(mail.code) + 1) % 1e8).padStart(8, '0');
  return { email, wrongCode, ...mail };
}
const verify = (body: object) => server.request<TokenPair>('POST', '/auth/email/verify', { body });
const me = (token: string) => server.call<Me>('GET', '/me', { token });
const times = <T>(count: number, act: () => Promise<T>) =>
  Promise.all(Array.from({ length: count }, act));

describe('the emailed link', () => {
  it('makes an empty account on Free, in the language of the mail', async () => {
    const { email, token, text } = await askForMail(undefined, 'fr');
    const { sessionToken } = (await verify({ token })).body;

    expect(text).toContain('Ouvrez ce lien');
    expect(await me(sessionToken)).toMatchObject({
      user: { email, locale: 'fr' },
      account: { plan: 'free', agentRepliesUsed: 0 },
    });
    expect(await server.call('GET', '/sites', { token: sessionToken })).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  it('opens a page that offers the browser and the app, and spends nothing', async () => {
    const { link, token } = await askForMail();
    const page = await server.call<string>('GET', link);

    expect(page).toContain('Continue in browser');
    expect(page).toContain(`href="/app/sign-in#token=${token}"`);
    expect(page).toContain(
      `livechat://sign-in?token=${token}&amp;server=${encodeURIComponent(server.url)}`,
    );
    expect(
      await server.call('GET', link, { headers: { 'accept-language': 'de-AT,en;q=0.5' } }),
    ).toContain('Im Browser fortfahren');
    expect((await verify({ token })).status).toBe(200);
  });

  it('works once, even when used several times at the same moment', async () => {
    const { email, token, code } = await askForMail();
    const answers = await times(5, () => verify({ token }));

    expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400, 400]);
    expect((await verify({ email, code })).error?.code).toBe('invalid_sign_in');
  });

  it('works for 15 minutes', async () => {
    const [early, late] = [await askForMail(), await askForMail()];
    server.advanceClock(14 * MINUTE_MS);
    expect((await verify({ token: early.token })).status).toBe(200);
    server.advanceClock(MINUTE_MS);
    expect((await verify({ token: late.token })).error?.code).toBe('invalid_sign_in');
    expect((await verify({ email: late.email, code: late.code })).error?.code).toBe(
      'invalid_sign_in',
    );
  });

  it('makes one user when two first sign-ins finish together', async () => {
    const first = await askForMail();
    const second = await askForMail(first.email);
    const pairs = await Promise.all([first, second].map(({ token }) => verify({ token })));
    const [one, other] = await Promise.all(pairs.map(({ body }) => me(body.sessionToken)));

    expect(one).toEqual(other);
  });
});

describe('the typed code', () => {
  it('is read as people type it, and belongs to its address', async () => {
    const { email, code } = await askForMail();
    const neighbour = await askForMail();

    expect((await verify({ email: neighbour.email, code })).error?.code).toBe('invalid_sign_in');
    const typed = {
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 4)} ${code.slice(4)}`,
    };
    expect((await verify(typed)).status).toBe(200);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong guesses at once is answered %i', async (guesses, status) => {
    const { email, code, wrongCode } = await askForMail();
    await times(guesses, () => verify({ email, code: wrongCode }));

    expect((await verify({ email, code })).status).toBe(status);
  });

  it('is shut for a day after 20 wrong guesses, while the link still works', async () => {
    const email = 'guessed@example.com';
    for (let round = 0; round < 4; round += 1) {
      const { wrongCode } = await askForMail(email);
      await times(5, () => verify({ email, code: wrongCode }));
    }
    const { code, token } = await askForMail(email);

    expect((await verify({ email, code })).error?.code).toBe('rate_limited');
    expect((await verify({ token })).status).toBe(200);
    server.advanceClock(DAY_MS + MINUTE_MS);
    expect((await verify({ email, code: (await askForMail(email)).code })).status).toBe(200);
  });
});

it('answers alike for addresses with and without an account', async () => {
  const answersFor = async (email: string) => {
    const start = await server.request('POST', '/auth/email/start', { body: { email } });
    const guess = await verify({ email, code: (await askForMail(email)).wrongCode });
    return [start.status, start.body, guess.status, guess.body];
  };
  const { email } = await server.signIn();

  expect(await answersFor(email)).toEqual(await answersFor('stranger@example.com'));
});

it('keeps no link, code or token in the database', async () => {
  const { token, code } = await askForMail();
  const { sessionToken, refreshToken } = (await verify({ token })).body;
  const { db } = server.context;
  const stored = JSON.stringify([
    await db.selectFrom('signIns').selectAll().execute(),
    await db.selectFrom('sessions').selectAll().execute(),
  ]);

  for (const secret of [token, `"${code}"`, sessionToken, refreshToken])
    expect(stored).not.toContain(secret);
});

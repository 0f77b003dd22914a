import { stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { readSettings } from '../../src/settings';
import { startTestServer } from '../support/test-server';

async function serve(env?: Record<string, string>) {
  const server = await startTestServer({ env });
  onTestFinished(() => server.close());
  return server;
}

describe('settings', () => {
  it('default to this machine alone, with rate limits, and treat an empty one as unset', () => {
    expect(readSettings({ PORT: '', SMTP_URL: '' })).toMatchObject({
      host: '127.0.0.1',
      port: 3000,
      rateLimits: true,
      trustedProxies: [],
      smtpUrl: undefined,
    });
  });

  it.each([
    ['PORT', 'eighty'],
    ['PUBLIC_URL', 'chat.shop.test'],
    ['PUBLIC_URL', 'https://shop.test/chat'],
    ['DATABASE_URL', 'mysql://user:hunter2@db/chat'],
    ['SMTP_URL', 'user:hunter2@mail'],
    ['SECRET', 'hunter2'],
    ['TRUSTED_PROXIES', '10.0.0.0/8, everyone'],
    ['RATE_LIMITS', 'false'],
  ])('name a bad %s without repeating it', (name, value) => {
    expect(() => readSettings({ [name]: value })).toThrow(`${name}: `);
    expect(() => readSettings({ [name]: value })).not.toThrow(value);
  });

  it('put PUBLIC_URL in links and snippets', async () => {
    const server = await serve({ PUBLIC_URL: 'https://Chat.Shop.test/' });
    const owner = await server.signIn();

    expect((await server.signInMail(owner.email)).link).toContain(
      'https://chat.shop.test/auth/link?',
    );
    expect((await server.createSite(owner)).snippet).toContain(
      '"https://chat.shop.test/bubble.js"',
    );
  });
});

it('keeps the generated secret from other users of the machine', async () => {
  const server = await serve();

  expect((await stat(join(server.dataDir, 'secret'))).mode & 0o077).toBe(0);
});

it('sorts text by its bytes on either database', async () => {
  const server = await serve();
  const emails = ['a-z@example.com', 'a.c@example.com', 'a_b@example.com', 'aa@example.com'];
  await Promise.all(emails.map((email) => server.signIn(email)));
  const users = await server.context.db
    .selectFrom('users')
    .select('email')
    .orderBy('email')
    .execute();

  expect(users.map(({ email }) => email)).toEqual(emails);
});

it('refuses a database that a newer version has migrated', async () => {
  const server = await serve();
  await sql`insert into kysely_migration values ('999-future', '2999-01-01T00:00:00.000Z')`.execute(
    server.context.db,
  );

  await expect(server.restart()).rejects.toMatchObject({
    cause: { message: expect.stringContaining('999-future') },
  });
});

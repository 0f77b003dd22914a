import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { expect, it, onTestFinished, vi } from 'vitest';
import { MINUTE_MS } from '../../src/time';
import { startTestServer, type TestServer, type TestServerOptions } from '../support/test-server';

async function serve(options: TestServerOptions) {
  const server = await startTestServer(options);
  onTestFinished(() => server.close());
  return server;
}

async function startMailServer() {
  const mailbox = { letters: [] as string[], isFull: false };
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, done) {
      const letter = await text(stream);
      if (!mailbox.isFull) mailbox.letters.push(letter);
      done(mailbox.isFull ? new Error('Full') : null);
    },
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtp.close());
  return { mailbox, SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}` };
}

const start = (server: TestServer, email = 'ana@example.com', headers = {}) =>
  server.request('POST', '/auth/email/start', { body: { email }, headers });

it('prints the link and code when there is no mail server', async () => {
  const terminal = vi.fn();
  const server = await serve({ terminal });
  await start(server);
  const { link, code } = await server.signInMail('ana@example.com');

  expect(terminal.mock.calls.join()).toContain(link);
  expect(terminal.mock.calls.join()).toContain(code);
  expect(await server.call('GET', '/auth/options')).toEqual({ mailDelivery: 'terminal' });
});

it('sends over SMTP, and then neither prints nor saves', async () => {
  const { mailbox, SMTP_URL } = await startMailServer();
  const terminal = vi.fn();
  const server = await serve({ terminal, env: { SMTP_URL, MAIL_FROM: 'chat@shop.test' } });
  await start(server);
  const [letter] = mailbox.letters;
  const body = { email: 'ana@example.com', code: /^\d{8}/m.exec(letter)?.[0] };

  expect(letter).toContain('From: chat@shop.test');
  expect((await server.request('POST', '/auth/email/verify', { body })).status).toBe(200);
  expect(await server.call('GET', '/auth/options')).toEqual({ mailDelivery: 'smtp' });
  expect(terminal).not.toHaveBeenCalled();
  expect(existsSync(join(server.dataDir, 'mail'))).toBe(false);
});

it('says when the mail was not sent, and does not count it against the address', async () => {
  const { mailbox, SMTP_URL } = await startMailServer();
  const server = await serve({ env: { SMTP_URL, RATE_LIMITS: 'on', LOG_LEVEL: 'silent' } });
  mailbox.isFull = true;
  for (let attempt = 0; attempt < 5; attempt += 1)
    expect((await start(server)).error?.code).toBe('unavailable');
  mailbox.isFull = false;

  expect((await start(server)).status).toBe(204);
});

it('sends an address at most five unused mails at a time', async () => {
  const server = await serve({ env: { RATE_LIMITS: 'on' } });
  for (let mail = 0; mail < 5; mail += 1) expect((await start(server)).status).toBe(204);

  expect((await start(server)).error).toMatchObject({
    code: 'rate_limited',
    retryAfterMs: expect.any(Number),
  });
  server.advanceClock(15 * MINUTE_MS);
  expect((await start(server)).status).toBe(204);
});

it.each([
  ['ignores', '', 429],
  ['believes, from a trusted proxy,', '127.0.0.1', 204],
])('limits each network address, and %s a forwarded one', async (_, TRUSTED_PROXIES, status) => {
  const server = await serve({ env: { RATE_LIMITS: 'on', TRUSTED_PROXIES } });
  await Promise.all(Array.from({ length: 20 }, (_, n) => start(server, `${n}@example.com`)));
  const refused = await start(server);

  expect(refused.error?.code).toBe('rate_limited');
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await start(server, undefined, { 'x-forwarded-for': '192.0.2.7' })).status).toBe(status);
});

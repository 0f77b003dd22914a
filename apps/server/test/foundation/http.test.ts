import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import type { SignedLink } from '@live-chat/protocol';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createApp, installPlugins } from '../../src/http/app';
import { startTestServer, type TestServer } from '../support/test-server';

const WEBSITE_SCRIPT = `_expo/index-${'0a'.repeat(16)}.js`;
const BUILT_FILES = [
  'bubble/bubble.js',
  'bubble/chat.js',
  'bubble/chat-AB12CD34.js',
  'website/index.html',
  `website/${WEBSITE_SCRIPT}`,
  'private.txt',
];
const contentOf = (file: string) => `${file}\n`.repeat(200);

const logLines: string[] = [];
let folder: string;
let server: TestServer;
beforeAll(async () => {
  folder = await mkdtemp(join(tmpdir(), 'live-chat-assets-'));
  for (const file of BUILT_FILES) {
    await mkdir(dirname(join(folder, file)), { recursive: true });
    await writeFile(join(folder, file), contentOf(file));
  }
  server = await startTestServer({
    assets: { bubble: join(folder, 'bubble'), website: join(folder, 'website') },
    env: { LOG_LEVEL: 'debug' },
    logStream: { write: (line) => logLines.push(line) },
  });
});
afterAll(async () => {
  await server.close();
  await rm(folder, { recursive: true });
});

describe('built files', () => {
  it.each([
    ['/bubble.js', 'bubble/bubble.js', 'public, max-age=300'],
    ['/bubble/chat.js', 'bubble/chat.js', 'public, max-age=0'],
    ['/bubble/chat-AB12CD34.js', 'bubble/chat-AB12CD34.js', 'public, max-age=31536000, immutable'],
    ['/app/', 'website/index.html', 'public, max-age=0'],
    ['/app/conversations/42', 'website/index.html', 'public, max-age=0'],
    [`/app/${WEBSITE_SCRIPT}`, `website/${WEBSITE_SCRIPT}`, 'public, max-age=31536000, immutable'],
  ])('serves %s compressed, to any origin', async (path, file, caching) => {
    const { body, headers } = await server.request('GET', path, {
      headers: { 'accept-encoding': 'gzip' },
    });

    expect(body).toBe(contentOf(file));
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': caching,
      'content-encoding': 'gzip',
      'access-control-allow-origin': '*',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it("lets the website run this server's scripts alone", async () => {
    const policy = (await server.request('GET', '/app/')).headers.get('content-security-policy');

    expect(policy).toContain(`default-src 'self' ${server.url};`);
    expect(policy).toContain("frame-ancestors 'none'");
  });

  it.each([
    '/bubble/chat-00000000.js',
    '/bubble/',
    '/app/missing.js',
    '/bubble/..%2Fprivate.txt',
    '/app/..%2Fprivate.txt',
    '/app/a%00.js',
    '/app/%E0%A4%A',
    '/nowhere',
  ])('refuses %s, and no cache keeps the refusal', async (path) => {
    const { error, headers } = await server.request('GET', path);

    expect(['not_found', 'invalid_input']).toContain(error?.code);
    expect(headers.get('cache-control') ?? 'no-store').toBe('no-store');
  });

  it.each(['/', '/app'])('leads from %s to the website', async (path) => {
    expect((await server.request('GET', path)).headers.get('location')).toBe('/app/');
  });
});

describe('the API', () => {
  it('reports its health', async () => {
    expect(await server.call('GET', '/health')).toEqual({ status: 'ok' });
  });

  it('describes its routes and who may call them', async () => {
    expect(await server.call('GET', '/openapi.json')).toMatchObject({
      paths: {
        '/sites': {
          post: { security: [{ user: [] }, { key: [] }], requestBody: expect.anything() },
        },
      },
    });
  });

  it('refuses a route that does not say who may call it', async () => {
    const app = createApp({ ...server.context.settings, logLevel: 'silent' });
    await installPlugins(app, server.context);

    expect(() => app.get('/forgotten', () => 'open')).toThrow('must say who may call it');
  });

  it("answers a shop's preflight", async () => {
    const { status, headers } = await server.request('OPTIONS', '/uploads', {
      headers: {
        origin: 'https://shop.test',
        'access-control-request-method': 'POST',
        'access-control-request-headers': 'authorization',
      },
    });

    expect([status, headers.get('access-control-allow-headers')]).toEqual([204, 'authorization']);
  });

  it.each([
    ['broken JSON', '{"email":', 'application/json', 'invalid_input'],
    ['null', 'null', 'application/json', 'invalid_input'],
    ['a wrong type', '{"email":["a@b.co"]}', 'application/json', 'invalid_input'],
    [
      'a line break in an address',
      '{"email":"a@b.co\\nBcc: c@d.co"}',
      'application/json',
      'invalid_input',
    ],
    ['another format', '<email/>', 'application/xml', 'invalid_input'],
    ['a huge body', `"${'x'.repeat(2 ** 20)}"`, 'application/json', 'too_large'],
  ])('refuses %s', async (_, body, type, code) => {
    const response = await fetch(`${server.url}/auth/email/start`, {
      method: 'POST',
      body,
      headers: { 'content-type': type },
    });

    expect(await response.json()).toEqual({ error: { code, message: expect.any(String) } });
  });
});

describe('the log', () => {
  it('holds no token from a header, a body or an address', async () => {
    const user = await server.signIn();
    const token = user.sessionToken;
    const mail = await server.signInMail(user.email);
    const { url } = await server.call<SignedLink>(
      'GET',
      `/uploads/${(await server.upload(token)).key}`,
      { token },
    );
    for (const address of [mail.link, url, `/nowhere?token=${mail.token}`])
      await server.request('GET', address);

    expect(logLines.join()).toContain('/auth/link');
    for (const secret of [token, user.refreshToken, mail.token, url.split('=')[1]])
      expect(logLines.join()).not.toContain(secret);
  });

  it('holds where an error came from, and none of the text that it quotes', () => {
    const err = Object.assign(new Error('Bad value "first line\n    at my door"'), {
      code: '22P02',
      detail: 'my door',
    });
    server.context.log.error({ err }, 'A query failed');

    expect(logLines.at(-1)).toMatch(/22P02.*http\.test\.ts/);
    expect(logLines.at(-1)).not.toMatch(/first line|my door/);
  });
});

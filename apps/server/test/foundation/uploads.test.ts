import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import { Agent, request } from 'node:http';
import { join } from 'node:path';
import { LIMITS, type SignedLink, type Site } from '@live-chat/protocol';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { transact } from '../../src/db/transaction';
import { signVisitorToken } from '../../src/identity/callers';
import { DAY_MS, HOUR_MS } from '../../src/time';
import { attachUploads } from '../../src/uploads/attach';
import type { TestUser } from '../support/api-client';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let owner: TestUser;
let site: Site;
let token: string;
beforeEach(async () => {
  server = await startTestServer();
  owner = await server.signIn();
  site = await server.createSite(owner);
  token = owner.sessionToken;
});
afterEach(() => server.close());

const PART_HEAD = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a.bin"\r\n\r\n';
const storedFiles = () => readdir(join(server.dataDir, 'uploads'));
const askForLink = (key: string, holder = token) =>
  server.request<SignedLink>('GET', `/uploads/${key}`, { token: holder });
const download = async (key: string) => fetch((await askForLink(key)).body.url);
const attach = (key: string, uploaderId: string, visitorId: string) =>
  transact(server.context.db, (tx) =>
    attachUploads(tx, { uploaderId, siteId: site.id, visitorId }, [{ key, width: 4, height: 3 }]),
  );

async function newVisitor() {
  const visitorId = randomUUID();
  return {
    id: visitorId,
    token: await signVisitorToken(server.context, { visitorId, siteId: site.id }),
  };
}

/** An upload that declares no length, whose body the test writes. */
function openUpload(agent?: Agent) {
  const headers = {
    authorization: `Bearer ${token}`,
    'content-type': 'multipart/form-data; boundary=edge',
  };
  const upload = request(`${server.url}/uploads`, { method: 'POST', headers, agent });
  const status = new Promise((resolve) =>
    upload.on('response', (answer) => resolve(answer.resume().statusCode)).on('error', resolve),
  );
  upload.write(PART_HEAD);
  return { upload, status };
}

describe('storing', () => {
  it('keeps a file of exactly 10 MB, byte for byte, across a restart', async () => {
    const bytes = randomBytes(LIMITS.attachmentBytes);
    const stored = await server.upload(
      token,
      new File([bytes], 'big.pdf', { type: 'application/pdf' }),
    );
    await server.restart();

    expect(stored).toEqual({
      key: expect.any(String),
      mime: 'application/pdf',
      size: bytes.length,
      name: 'big.pdf',
    });
    expect(bytes.equals(Buffer.from(await (await download(stored.key)).arrayBuffer()))).toBe(true);
  });

  it.each([1, 2 ** 20])(
    'refuses a file that is %i bytes over, naming the limit',
    async (excess) => {
      const file = new File([Buffer.alloc(LIMITS.attachmentBytes + excess)], 'big.pdf');

      await expect(server.upload(token, file)).rejects.toThrow(/413.*too_large.*10 MB/);
      expect(await storedFiles()).toEqual([]);
    },
  );

  it('leaves the connection usable after a refusal part way', async () => {
    const agent = new Agent({ keepAlive: true, maxSockets: 1 });
    onTestFinished(() => agent.destroy());
    const { upload, status } = openUpload(agent);
    upload.end(Buffer.alloc(2 * LIMITS.attachmentBytes));
    const [health] = await once(request(`${server.url}/health`, { agent }).end(), 'response');

    expect([await status, health.statusCode]).toEqual([413, 200]);
  });

  it('refuses a stream as soon as it passes the limit', async () => {
    const { upload, status } = openUpload();
    upload.write(Buffer.alloc(LIMITS.attachmentBytes + 1024));

    expect(await status).toBe(413);
    upload.destroy();
    expect(await storedFiles()).toEqual([]);
  });

  it.each(['destroy', 'end'] as const)(
    'keeps nothing of an upload cut short by %s',
    async (cut) => {
      const { upload } = openUpload();
      upload.write(Buffer.alloc(100_000));
      await expect.poll(storedFiles).toHaveLength(1);
      upload[cut]();

      await expect.poll(storedFiles).toEqual([]);
      expect(await server.context.db.selectFrom('uploads').selectAll().execute()).toEqual([]);
    },
  );

  it.each([
    ['JSON', { file: 'x' }],
    ['an empty form', new FormData()],
    ['no body', undefined],
  ])('refuses %s', async (_, body) => {
    expect((await server.request('POST', '/uploads', { token, body })).error?.code).toBe(
      'invalid_input',
    );
  });

  it.each([
    ['guía 尺寸 📏.pdf', 'guía 尺寸 📏.pdf'],
    ['C:\\docs\\../bill\u202Efdp\0.exe', 'billfdp.exe'],
    [`${'é'.repeat(300)}.pdf`, `${'é'.repeat(196)}.pdf`],
    ['', 'file'],
  ])('takes name %# from the name field', async (given, name) => {
    const body = new FormData();
    body.set('name', given);
    body.set('file', new File(['x'], 'other.bin'));

    expect(await server.call('POST', '/uploads', { token, body })).toMatchObject({ name });
  });
});

describe('downloading', () => {
  it('keeps a name in any script', async () => {
    const { key, name } = await server.upload(token, new File(['x'], 'guía 尺寸.txt'));

    expect(name).toBe('guía 尺寸.txt');
    expect((await download(key)).headers.get('content-disposition')).toContain(
      `filename*=UTF-8''${encodeURIComponent(name)}`,
    );
  });

  it.each([
    ['image/png', 'image/png', 'inline'],
    ['text/html', 'application/octet-stream', 'attachment'],
    ['image/svg+xml', 'application/octet-stream', 'attachment'],
    ['text/javascript', 'application/octet-stream', 'attachment'],
  ])('serves %s as %s, %s, where nothing can run', async (type, servedType, disposition) => {
    const { key } = await server.upload(token, new File(['<p>Hello</p>'], 'page', { type }));

    expect(Object.fromEntries((await download(key)).headers)).toMatchObject({
      'content-type': servedType,
      'content-disposition': expect.stringMatching(`^${disposition};`),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('ends a link after an hour', async () => {
    const { url } = (await askForLink((await server.upload(token)).key)).body;
    expect(await server.call('GET', url)).toBe('hello');
    server.advanceClock(HOUR_MS);
    expect((await server.request('GET', url)).status).toBe(404);
  });
});

describe('who may use a key', () => {
  it("is its uploader, and once it is attached, its conversation's people", async () => {
    const [visitor, otherVisitor] = [await newVisitor(), await newVisitor()];
    const stranger = await server.signIn();
    const upload = await server.upload(visitor.token);
    const statuses = () =>
      Promise.all(
        [visitor.token, token, otherVisitor.token, stranger.sessionToken, ''].map(
          async (holder) => (await askForLink(upload.key, holder)).status,
        ),
      );

    expect(await statuses()).toEqual([200, 404, 404, 404, 401]);
    expect(await attach(upload.key, visitor.id, visitor.id)).toEqual([
      { ...upload, width: 4, height: 3 },
    ]);
    expect(await statuses()).toEqual([200, 200, 404, 404, 401]);
  });

  it('is no longer a member who has lost the site', async () => {
    const member = await server.signIn();
    await server.setPlan(owner, 'studio');
    await server.setMember(owner, member, [site.id]);
    const { key } = await server.upload(member.sessionToken);
    await attach(key, member.id, randomUUID());
    await server.setMember(owner, member, []);

    expect((await askForLink(key, member.sessionToken)).status).toBe(404);
  });

  it('is nobody else when attaching, and never a second conversation', async () => {
    const [first, second] = [randomUUID(), randomUUID()];
    const { key } = await server.upload(token);
    const missing = { code: 'attachment_missing' };

    await expect(attach(key, first, first)).rejects.toMatchObject(missing);
    await expect(attach('unknown', owner.id, first)).rejects.toMatchObject(missing);
    await attach(key, owner.id, first);
    await expect(attach(key, owner.id, second)).rejects.toMatchObject(missing);
  });
});

it('sweeps away after a day the uploads that were never attached', async () => {
  const [kept, forgotten] = [await server.upload(token), await server.upload(token)];
  await attach(kept.key, owner.id, randomUUID());
  server.advanceClock(DAY_MS);

  await expect.poll(() => server.context.db.selectFrom('jobs').selectAll().execute()).toEqual([]);
  expect(await storedFiles()).toEqual([kept.key]);
  await expect(attach(forgotten.key, owner.id, randomUUID())).rejects.toMatchObject({
    code: 'attachment_missing',
  });
});

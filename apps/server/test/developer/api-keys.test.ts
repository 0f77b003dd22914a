import { randomUUID } from 'node:crypto';
import { DEVELOPER_LIMITS } from '@live-chat/protocol/schemas';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createKey } from '../support/api-keys';
import { openShop, transcript } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('an API key', () => {
  it('is shown once, and stored as a hash', async () => {
    const user = await server.signIn();
    const { secret, ...key } = await createKey(server, user);
    const rows = await server.context.db.selectFrom('apiKeys').selectAll().execute();

    expect(secret).toMatch(new RegExp(`^${key.prefix}[\\da-f]{40}$`));
    expect(await server.call('GET', '/api-keys', { token: user.sessionToken })).toEqual({
      items: [key],
      nextCursor: null,
    });
    expect(JSON.stringify(rows)).not.toContain(secret.slice(key.prefix.length));
  });

  it("replies in the owner's name, once for each client id", async () => {
    const { user, owner, visitor } = await openShop(server);
    const { conversationId } = await visitor.send('Where is my order?');
    const { secret: token } = await createKey(server, user);
    const body = { clientId: randomUUID(), text: 'On its way' };
    const reply = () =>
      server.call('POST', `/conversations/${conversationId}/messages`, { token, body });

    expect(await reply()).toEqual(await reply());
    await visitor.settle();
    expect(transcript(visitor.received('message:new')).at(-1)).toBe('member: On its way');
    expect(await owner.messages(conversationId)).toMatchObject([{}, { memberId: user.id }]);
  });

  it('stops working once revoked, and leaves the list', async () => {
    const user = await server.signIn();
    const { id, secret } = await createKey(server, user);
    const token = user.sessionToken;
    const revoke = () => server.request('DELETE', `/api-keys/${id}`, { token });
    await server.call('GET', '/conversations', { token: secret });

    expect([(await revoke()).status, (await revoke()).status]).toEqual([204, 204]);
    expect((await server.request('GET', '/conversations', { token: secret })).status).toBe(401);
    expect(await server.call('GET', '/api-keys', { token })).toMatchObject({ items: [] });
  });

  it('is not accepted by its prefix alone', async () => {
    const { prefix } = await createKey(server, await server.signIn());

    expect((await server.request('GET', '/conversations', { token: prefix })).status).toBe(401);
  });

  it('is refused past the limit, even when all are asked for at once', async () => {
    const { sessionToken: token } = await server.signIn();
    const answers = await Promise.all(
      Array.from({ length: DEVELOPER_LIMITS.keys + 3 }, () =>
        server.request('POST', '/api-keys', { token, body: { name: 'Script' } }),
      ),
    );

    expect(answers.flatMap(({ error }) => error?.code ?? [])).toEqual(Array(3).fill('conflict'));
  });
});

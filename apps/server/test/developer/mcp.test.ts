import type { Site } from '@live-chat/protocol';
import { Client, StreamableHTTPClientTransport } from '@modelcontextprotocol/client';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { createKey } from '../support/api-keys';
import { addTeammate, openShop } from '../support/shop';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe.each([
  ['2025', 'legacy'],
  ['2026', { pin: '2026-07-28' }],
] as const)('the official client, on the %s protocol', (_year, mode) => {
  async function connect(secret: string) {
    const client = new Client({ name: 'test', version: '1' }, { versionNegotiation: { mode } });
    onTestFinished(() => client.close());
    await client.connect(
      new StreamableHTTPClientTransport(new URL('/mcp', server.url), {
        requestInit: { headers: { authorization: `Bearer ${secret}` } },
      }),
    );
    const call = async (name: string, input: Record<string, unknown> = {}) => {
      const { content, isError } = await client.callTool({ name, arguments: input });
      const text = content[0]?.type === 'text' ? content[0].text : '';
      return isError ? { failure: text } : JSON.parse(text);
    };
    return { client, call };
  }

  it('lists the tools, and says which only read', async () => {
    const { client } = await connect((await createKey(server, await server.signIn())).secret);
    const { tools } = await client.listTools();

    expect(tools.map(({ name, annotations }) => [name, annotations?.readOnlyHint])).toEqual([
      ['list_sites', true],
      ['create_site', false],
      ['add_domain', false],
      ['get_snippet', true],
      ['list_conversations', true],
      ['read_conversation', true],
    ]);
  });

  it('creates a site, adds domains side by side and gets the snippet', async () => {
    const user = await server.signIn();
    const { call } = await connect((await createKey(server, user)).secret);
    const { id: siteId } = await call('create_site', { name: 'Bakery' });
    const typed = ['https://A.test/page', 'b.test', 'c.test', 'a.test'];
    await Promise.all(typed.map((domain) => call('add_domain', { siteId, domain })));
    const site = await server.call<Site>('GET', `/sites/${siteId}`, { token: user.sessionToken });

    expect(site.domains.toSorted()).toEqual(['a.test', 'b.test', 'c.test']);
    expect(await call('list_sites')).toMatchObject({ items: [{ id: siteId, name: 'Bakery' }] });
    expect(await call('get_snippet', { siteId })).toMatchObject({
      snippet: site.snippet,
      steps: expect.arrayContaining([expect.stringContaining('</body>')]),
      lovablePrompt: expect.stringContaining(site.snippet),
    });
    expect((await call('create_site', { name: 'Second' })).failure).toContain('plan_limit');
    expect((await call('add_domain', { siteId, domain: 'no such' })).failure).toContain('shop.com');
  });

  it('lists and reads conversations, a page at a time', async () => {
    const { user, visitor } = await openShop(server);
    await visitor.send('First');
    const { conversationId } = await visitor.send('Second');
    const { call } = await connect((await createKey(server, user)).secret);
    const latest = await call('read_conversation', { conversationId, limit: 1 });

    expect(await call('list_conversations')).toMatchObject({ items: [{ id: conversationId }] });
    expect(latest.messages).toMatchObject([{ text: 'Second' }]);
    expect(
      await call('read_conversation', { conversationId, before: latest.nextCursor }),
    ).toMatchObject({ messages: [{ text: 'First' }], nextCursor: null });
  });

  it("reaches nothing of an account in which the key's owner is a member", async () => {
    const shop = await openShop(server);
    const { conversationId } = await shop.visitor.send('Private');
    const { mateUser } = await addTeammate(server, shop);
    const { call } = await connect((await createKey(server, mateUser)).secret);
    const input = { siteId: shop.site.id, conversationId, domain: 'other.test' };

    expect((await call('list_sites')).items).toEqual([]);
    expect((await call('list_conversations')).items).toEqual([]);
    for (const name of ['add_domain', 'get_snippet', 'list_conversations', 'read_conversation'])
      expect((await call(name, input)).failure, name).toContain('not_found');
  });

  it('is refused from the moment its key is revoked', async () => {
    const user = await server.signIn();
    const { id, secret } = await createKey(server, user);
    const { call } = await connect(secret);
    await server.call('DELETE', `/api-keys/${id}`, { token: user.sessionToken });

    await expect(call('list_sites')).rejects.toThrow(/unauthorized/i);
  });
});

it("refuses another site's page, and an oversized call", async () => {
  const { secret: token } = await createKey(server, await server.signIn());
  const headers = { origin: 'https://other.test' };
  const body = { padding: 'x'.repeat(2 ** 20) };

  expect((await server.request('POST', '/mcp', { token, headers, body: {} })).status).toBe(403);
  expect((await server.request('POST', '/mcp', { token, body })).status).toBe(413);
});

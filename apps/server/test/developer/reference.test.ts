import { afterAll, beforeAll, expect, it } from 'vitest';
import type { ApiDescription } from '../../src/pages/api-description';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let reference: string;
beforeAll(async () => {
  server = await startTestServer();
  reference = await server.call('GET', '/api.md');
});
afterAll(() => server.close());

it('gives the address and the shape of failures in the OpenAPI document', async () => {
  expect(await server.call('GET', '/openapi.json')).toMatchObject({
    servers: [{ url: server.url }],
    paths: { '/conversations': { get: { responses: { 200: {}, default: {} } } } },
    components: { responses: { Failure: {} }, securitySchemes: { key: { scheme: 'bearer' } } },
  });
});

it('has a section with a summary for every described call', async () => {
  const { paths } = await server.call<ApiDescription>('GET', '/openapi.json');
  for (const [path, operations] of Object.entries(paths)) {
    for (const [method, { summary }] of Object.entries(operations)) {
      expect(summary, path).toBeTruthy();
      expect(reference).toContain(`### ${method.toUpperCase()} ${path}\n\n${summary}.`);
    }
  }
});

it('writes fields as types, with their defaults and limits', () => {
  expect(reference).toContain('  filter?: "all" | "unread" | "needs_human"; // default "all"\n');
  expect(reference).toContain('  name: string; // at most 80 characters\n');
  expect(reference).toContain('translations: Record<string, string | null>;');
});

it("indexes a key's calls in llms.txt, and no others", async () => {
  const index = await server.call<string>('GET', '/llms.txt');

  expect(index).toMatch(/^# Live Chat\n\n> .+\n/);
  expect(index).toContain(
    `- [POST /conversations/{id}/messages](${server.url}/api.md#post-conversationsidmessages): Reply.`,
  );
  expect(index).not.toContain('/api-keys');
});

import { ApiError } from '@live-chat/protocol';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ZodError } from 'zod';
import { readPayload } from '../../src/channels/read-payload';
import type { ApiDescription } from '../../src/pages/api-description';
import type { TestServer } from '../support/test-server';
import { junk, JUNK, spoilersOf } from './junk';
import type { Outcome } from './rules';
import { routeOf, startServerWithAllRoutes, TABLE } from './table';
import { buildWorld, PERSONAS } from './world';

const SEED = 7;

let server: TestServer;
let api: ApiDescription;
beforeAll(async () => {
  server = await startServerWithAllRoutes();
  api = await server.call('GET', '/openapi.json');
});
afterAll(() => server.close());

const isAdmitted = (outcome: Outcome) => outcome === 'sees' || outcome < 400;

describe.each(Object.entries(TABLE))('junk in a call of %s', (_feature, rules) => {
  // OPTIONS reaches no handler.
  const calls = Object.entries(rules).filter(([name]) => !name.startsWith('OPTIONS'));

  it.for(calls)('%s never fails the server', async ([name, [outcomes, prepare]]) => {
    const world = await buildWorld(server);
    const route = routeOf(name);
    const [method = '', pattern = ''] = route.split(' ');
    const token =
      world.tokens[PERSONAS.find((persona) => isAdmitted(outcomes[persona])) ?? 'nobody'];
    const valid = { path: pattern, ...(await prepare?.(world)) };

    // Few enough to try every one, which no sample would beat.
    const faults: string[] = [];
    for (const [place, spoil] of spoilersOf(route, valid, api)) {
      for (const value of JUNK) {
        const { path, body, headers } = spoil(valid, value);
        const { status } = await server.request(method, path, { token, body, headers });
        if (status >= 500) faults.push(`${place} = ${JSON.stringify(value).slice(0, 40)}`);
      }
    }
    expect(faults).toEqual([]);
  });
});

it('reads any Slack-style payload as text that can be stored, or refuses it', () => {
  const field = fc.constantFrom(
    'text',
    'blocks',
    'attachments',
    'elements',
    'fields',
    'type',
    'fallback',
  );
  const markup = fc
    .array(fc.constantFrom('<', '>', '|', '!', '@', 'https:', '&amp;', 'a'))
    .map((parts) => parts.join(''));
  const { node } = fc.letrec((tie) => ({
    value: fc.oneof(
      { maxDepth: 6 },
      junk,
      markup,
      fc.array(tie('value'), { maxLength: 3 }),
      tie('node'),
    ),
    node: fc.dictionary(field, tie('value'), { maxKeys: 3 }),
  }));

  fc.assert(
    fc.property(node, (payload) => {
      try {
        expect(readPayload(JSON.stringify(payload))).toMatch(/^[^\0\p{Surrogate}]+$/u);
      } catch (error) {
        if (!(error instanceof ApiError || error instanceof ZodError)) throw error;
      }
    }),
    { seed: SEED, numRuns: 2000 },
  );
});
